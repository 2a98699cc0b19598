import {
  gameInput,
  idsOf,
  inSeason,
  recordingsOf,
  Refusal,
  replayAlone,
  withIdsReplaced,
  withPlayersReplaced,
  type Entry,
  type Game,
  type GameInput,
  type GameLog,
  type TeamData,
} from '@hlm/shared';
import type { SyncContext } from '../sync/state';
import type { GameLogs } from './gameLogs';

/** The game as `data`'s team can take it: without lines that it lacks, and in a season that it has. */
export function gameInputFor(data: TeamData, game: Game | GameInput): GameInput {
  const season =
    data.seasons.find(({ id }) => id === game.seasonId) ??
    data.seasons.find(({ isCurrent }) => isCurrent);
  const seasonId = season?.id ?? game.seasonId;
  const lineIds = idsOf(inSeason(data.lineConfigs, seasonId));
  const lineConfigId = lineIds.find((id) => id === game.lineConfigId) ?? null;
  return gameInput.parse({ ...game, seasonId, lineConfigId });
}

/** Each player of a log, with whoever wears their number in a season. A log holds no names. */
export function matchByJersey(log: GameLog, data: TeamData, seasonId: string) {
  const roster = inSeason(data.players, seasonId).filter(({ archived }) => !archived);
  const jerseys = new Map<string, number | undefined>();
  for (const { sessionId } of recordingsOf(log)) {
    const dressed = replayAlone(log, sessionId)?.bench.lineup.players ?? {};
    for (const [playerId, { jersey }] of Object.entries(dressed)) jerseys.set(playerId, jersey);
  }
  const taken = new Set<string>();
  return [...jerseys].map(([playerId, jersey]) => {
    const wearer = roster.find((player) => player.jersey === jersey && !taken.has(player.id));
    if (wearer) taken.add(wearer.id);
    return { playerId, jersey, wearerId: wearer?.id };
  });
}

/** A log's entries for another team: new sessions, and that team's players. */
function movedEntries(
  log: GameLog,
  matches: ReturnType<typeof matchByJersey>,
  newId: () => string,
): readonly Entry[] {
  const players = matches.map(({ playerId, wearerId }) => [playerId, wearerId ?? newId()]);
  const read = Object.values(log.sessions).flatMap((session) => session.read);
  const entries = withPlayersReplaced(read, Object.fromEntries(players));
  // A shift's id begins as its session's does, and ends as its entry's does, so only heads change.
  const heads = new Map(
    Object.keys(log.sessions).map((id) => [id.slice(0, 8), newId().slice(0, 8)]),
  );
  const moved = (id: string) => (heads.get(id.slice(0, 8)) ?? id.slice(0, 8)) + id.slice(8);
  return withIdsReplaced(entries, moved);
}

/** Queues the game's creation in a team, and gives it the log. The log is sent once the game lands. */
export function moveLog(
  { store, storage, newId }: SyncContext,
  logs: GameLogs,
  gameId: string,
  teamId: string,
  createGame: (input: GameInput) => void,
): void {
  const held = logs.get(gameId);
  const data = store.getState().teams[teamId];
  if (!held || !data) throw new Refusal(404, 'This game is no longer on this device');
  const isOwnTeam = teamId === held.teamId;
  const input = { ...gameInputFor(data, held.game), id: isOwnTeam ? gameId : newId() };
  createGame(input);
  if (isOwnTeam) {
    held.refusal = undefined;
    return logs.publish(held);
  }
  const entries = movedEntries(held.log, matchByJersey(held.log, data, input.seasonId), newId);
  void logs.add(logs.hold(teamId, { ...held.game, ...input }), entries, 'device');
  // The original leaves storage only if the copy got there.
  void storage.saved().then(async () => {
    if (store.getState().unsaved.length === 0) await logs.remove(held);
  });
}
