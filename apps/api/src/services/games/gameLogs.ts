import { isDeepStrictEqual } from 'node:util';
import {
  entriesOf,
  gameFromLog,
  LIMITS,
  mergedIdsOf,
  mustFit,
  mustFitInGame,
  playedAsOf,
  Refusal,
  replayingAlone,
  replayingOf,
  sizeOfEntry,
  sizeOfLog,
  sum,
  tallyOf,
  withEntries,
  withMergedPlayers,
  type Entry,
  type Game,
  type GameLog,
  type GameSession,
} from '@hlm/shared';
import { loadLog, storeEntries } from '../../db/logs';
import { chosenIdsOf, storeShiftIds } from '../../db/shiftIds';
import { batchesOf } from '../../db/upsert';
import { inTurns, shareTurn } from '../../turns';
import { countedAfterUpload } from './plainSessions';
import { sessionRecordOf } from './sessionRecords';
import type { TeamScope } from '../teams/teamAccess';
import type { Outcome } from '../teams/teamWrites';

export interface StoredGame {
  game: Game;
  sessions: GameSession[];
  /** As it was written, before any players were merged. */
  log: GameLog;
}

/** Past this, a change set only says that the log has grown. */
const MOST_PUSHED_BYTES = 32 * 1024;

/** A caller gets this far only for a game that the team has, or once had. */
export async function loadGameToRead(scope: TeamScope, gameId: string) {
  const [game] = await scope.load('games', { id: gameId });
  if (!game) throw new Refusal(410, 'This game was deleted');
  const sessions = await scope.load('sessions', { gameId });
  const { log, isWhole } = await loadLog(scope.db, scope.team.id, gameId, sessions);
  return { game, sessions, log, isWhole };
}

export async function loadGame(scope: TeamScope, gameId: string): Promise<StoredGame> {
  const stored = await loadGameToRead(scope, gameId);
  if (stored.isWhole) return stored;
  throw new Refusal(422, 'This game’s log is past the limits, so it can be read but not changed');
}

/** The log as it reads with the players' present ids. It is `log` itself unless it names a former one. */
export async function readThroughRoster({ load }: TeamScope, { seasonId }: Game, log: GameLog) {
  const merges = Object.entries(mergedIdsOf(await load('players', { seasonId })));
  if (merges.length === 0) return log;
  const { playerIds, listedIds } = sizeOfLog(entriesOf(log));
  const named = merges.filter(([formerId]) => playerIds.has(formerId) || listedIds.has(formerId));
  return withMergedPlayers(log, Object.fromEntries(named));
}

/** The game with what follows from its log, as read through the roster. */
export async function upToDate(game: Game, read: GameLog): Promise<Game> {
  const replay = await inTurns(replayingOf(read, game.sessionId));
  // Each stage is remembered, so the next finds it done.
  if (replay?.end) {
    const played = playedAsOf(replay, 0);
    await shareTurn();
    tallyOf(played);
    await shareTurn();
  }
  return gameFromLog(game, read);
}

/** The game's session of this id, or none if it is new and there is room for it. */
export async function sessionToWrite(scope: TeamScope, { sessions }: StoredGame, id: string) {
  const stored = sessions.find((session) => session.id === id);
  if (stored) return stored;
  if ((await scope.load('sessions', { id })).length > 0)
    throw new Refusal(422, 'This recording is of another game', 'gameId');
  mustFit(sessions.length + 1, LIMITS.sessionsPerGame, 'recordings of a game');
  return undefined;
}

/** A player whom the server has never heard of is allowed: a game never waits for a roster edit. */
export async function hasOthersPlayer({ db, team }: TeamScope, playerIds: readonly string[]) {
  for (const ids of batchesOf([...new Set(playerIds)])) {
    const stranger = await db
      .selectFrom('players')
      .innerJoin('teams', 'teams.id', 'players.teamId')
      .select('players.id')
      .where('players.id', 'in', ids)
      .where('teams.id', '!=', team.id)
      .where('teams.deletedAt', 'is', null)
      .executeTakeFirst();
    if (stranger) return true;
  }
  return false;
}

/** Adds new entries to one session, and brings its record and the game up to date. */
export async function addToLog(
  scope: TeamScope,
  stored: StoredGame,
  sessionId: string,
  added: Entry[],
): Promise<Outcome> {
  const { team, stamp } = scope;
  await shareTurn();
  mustFitInGame(entriesOf(stored.log).concat(added));
  const log = withEntries(stored.log, added);
  const countedId = countedAfterUpload(stored, log, sessionId);
  const read = await readThroughRoster(scope, stored.game, log);
  const game = await upToDate({ ...stored.game, sessionId: countedId }, read);
  const alone = await inTurns(replayingAlone(read, sessionId));
  const shiftIds = alone && chosenIdsOf(alone);
  const isSmall = sum(added.map((entry) => sizeOfEntry(entry).bytes)) <= MOST_PUSHED_BYTES;
  return {
    changed: {
      sessions: [sessionRecordOf(game.id, read, sessionId, stamp.now)],
      games: isDeepStrictEqual(game, stored.game) ? [] : [game],
    },
    entries: { gameId: game.id, ...(isSmall && { added }) },
    async storeDetail(db) {
      await storeEntries(db, team.id, game.id, log, added);
      if (shiftIds) await storeShiftIds(db, sessionId, shiftIds);
    },
  };
}
