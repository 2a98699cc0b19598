import {
  entriesOf,
  gameInput,
  idsOf,
  inSeason,
  Refusal,
  replaysOf,
  withIdsReplaced,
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
  for (const { bench } of replaysOf(log)) {
    for (const playerId of Object.keys(bench.lineup.players))
      jerseys.set(playerId, bench.lineup.players[playerId]?.jersey);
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
): Entry[] {
  const players = new Map(matches.map(({ playerId, wearerId }) => [playerId, wearerId ?? newId()]));
  const sessionHeads = new Map(
    Object.keys(log.sessions).map((id) => [id.slice(0, 8), newId().slice(0, 8)]),
  );
  const middleOf = (playerId: string) => `${playerId.slice(-8, -4)}-${playerId.slice(-4)}`;
  const middles = new Map([...players].map(([from, to]) => [middleOf(from), middleOf(to)]));
  // A shift's id is made of its session's and its player's, and corrections name shifts by it.
  const moved = (id: string) => {
    const head = sessionHeads.get(id.slice(0, 8));
    if (!head) return players.get(log.mergedIds[id] ?? id) ?? id;
    const middle = id.slice(9, 18);
    return `${head}-${middles.get(middle) ?? middle}${id.slice(18)}`;
  };
  return withIdsReplaced(entriesOf(log), moved);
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
