import {
  gameFromLog,
  LIMITS,
  mergedIdsOf,
  mustFit,
  openingOf,
  Refusal,
  withEntries,
  withMergedPlayers,
  type Entry,
  type Game,
  type GameLog,
  type GameSession,
  type SessionLog,
} from '@hlm/shared';
import { loadLog, storeEntries } from '../../db/logs';
import { storeShiftIds } from '../../db/shiftIds';
import { batchesOf } from '../../db/upsert';
import { mustFitInSession } from './logLimits';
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
export async function loadGame(scope: TeamScope, gameId: string): Promise<StoredGame> {
  const [game] = await scope.load('games', { id: gameId });
  if (!game) throw new Refusal(410, 'This game was deleted');
  const sessions = await scope.load('sessions', { gameId });
  return { game, sessions, log: await loadLog(scope.db, scope.team.id, sessions) };
}

/** The log as it reads with the players' present ids. */
export const readThroughRoster = async ({ load }: TeamScope, { seasonId }: Game, log: GameLog) =>
  withMergedPlayers(log, mergedIdsOf(await load('players', { seasonId })));

/** The game with what follows from its log. Only its totals name players. */
export async function upToDate(scope: TeamScope, game: Game, log: GameLog): Promise<Game> {
  const current = gameFromLog(game, log);
  if (!current.totals) return current;
  const merged = await readThroughRoster(scope, game, log);
  return merged === log ? current : gameFromLog(game, merged);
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
  const { db, team, stamp } = scope;
  const before = stored.log.sessions[sessionId];
  mustFitInSession(before?.entries ?? [], added);
  const log = withEntries(stored.log, added);
  const session = log.sessions[sessionId] as SessionLog;
  const upload = openingOf(session)?.upload;
  if (upload) mustFit(upload.shifts.length, LIMITS.shiftsPerSession, 'shifts in a game');

  const takesOver = !(before && openingOf(before)) && upload?.continues === stored.game.sessionId;
  const game = await upToDate(scope, takesOver ? { ...stored.game, sessionId } : stored.game, log);
  const isSmall = JSON.stringify(added).length <= MOST_PUSHED_BYTES;
  return {
    changed: {
      sessions: [sessionRecordOf(game.id, log, sessionId, stamp.now)],
      games: game === stored.game ? [] : [game],
    },
    entries: { gameId: game.id, ...(isSmall && { added }) },
    async storeDetail() {
      await storeEntries(db, team.id, session, added);
      await storeShiftIds(db, sessionId, stored.log, log);
    },
  };
}
