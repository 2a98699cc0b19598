import { LIMITS } from '../limits';
import { linesOf, spotsHeldBy, spotsOf } from '../lines/spots';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import { jerseyTaken, withNamesake, withStandInJersey } from '../roster/clashes';
import { takenJerseys } from '../roster/jerseys';
import { gamesAfterMerge } from '../roster/mergedGames';
import { playerName } from '../roster/names';
import { allIdsOf, withPlacedIds } from '../roster/playerIds';
import type { LineConfig } from '../schemas/lineConfig';
import {
  NO_STATS,
  type Player,
  type PlayerInput,
  type PlayerPatch,
  type Stats,
} from '../schemas/player';
import type { Changes, TeamData } from '../schemas/sync';
import { inSeason, mustBeCovered, patched, type Stamp } from './changes';
import { stampLineConfig } from './lineConfigs';

type RostersAndLines = Pick<TeamData, 'players' | 'lineConfigs'>;

function withFreeJersey(
  players: readonly Player[],
  player: Player,
  { settlesClashes }: Stamp,
  formerJersey?: number,
): Player {
  const others = inSeason(players, player.seasonId).filter(({ id }) => id !== player.id);
  const taken = takenJerseys(others);
  if (player.archived || !taken.has(player.jersey)) return player;
  if (!settlesClashes) throw jerseyTaken(player.jersey);
  return withStandInJersey(player, taken, formerJersey);
}

export const mustHaveRoomForPlayers = (count: number): void =>
  mustFit(count, LIMITS.playersPerSeason, 'players in a season');

/** The lines that hold a player, with someone else in their spots, or nobody. */
const linesReplacing = (
  lineConfigs: readonly LineConfig[],
  playerId: string,
  replacementId: string | null,
  stamp: Stamp,
): LineConfig[] =>
  lineConfigs
    .filter((config) => spotsHeldBy(config, playerId).length > 0)
    .map((config) => ({
      ...stampLineConfig(config, stamp),
      ...linesOf(spotsOf(withPlacedIds(config, (id) => (id === playerId ? replacementId : id)))),
    }));

export function createPlayer(
  data: Pick<TeamData, 'seasons' | 'players'>,
  input: PlayerInput,
  stamp: Stamp,
): Changes {
  mustFind(data.seasons, input.seasonId, 'season');
  mustBeNew(data.players, input.id);
  const roster = inSeason(data.players, input.seasonId);
  mustHaveRoomForPlayers(roster.length + 1);
  const typed: Player = {
    ...input,
    shoots: input.shoots ?? null,
    notes: input.notes ?? null,
    stats: patched(NO_STATS, input.stats),
    archived: input.archived ?? false,
    callUp: input.callUp ?? false,
    sourcePlayerId: null,
    lineageId: input.id,
    formerIds: [],
    wantedJersey: null,
    namesakeId: null,
    updatedAt: stamp.now,
  };
  const player = withFreeJersey(roster, typed, stamp);
  return { changed: { players: [stamp.settlesClashes ? withNamesake(player, roster) : player] } };
}

export function updatePlayer(
  data: RostersAndLines,
  id: string,
  patch: PlayerPatch,
  stamp: Stamp,
): Changes {
  const before = mustFind(data.players, id, 'player');
  const isNumberDecided = patch.jersey !== undefined || patch.archived;
  const edited = patched(before, {
    ...patch,
    stats: patched(before.stats, patch.stats),
    wantedJersey: isNumberDecided ? null : undefined,
    updatedAt: stamp.now,
  });
  const player = withFreeJersey(data.players, edited, stamp, before.jersey);
  const lineConfigs = player.archived ? linesReplacing(data.lineConfigs, id, null, stamp) : [];
  return { changed: { players: [player], lineConfigs } };
}

/** `covers` holds the ids that the player had when the delete was confirmed. */
export function deletePlayer(
  data: RostersAndLines,
  id: string,
  stamp: Stamp,
  covers?: readonly string[],
): Changes {
  const player = mustFind(data.players, id, 'player');
  mustBeCovered(
    allIdsOf(player),
    covers,
    `A colleague has also added ${playerName(player)}, and the two are now one player`,
  );
  return {
    changed: { lineConfigs: linesReplacing(data.lineConfigs, id, null, stamp) },
    removed: { players: allIdsOf(player) },
  };
}

/** What `kept` says stands, and `merged` fills in what it leaves blank. */
function combined(kept: Player, merged: Player): Player {
  const { lineageId, sourcePlayerId } =
    kept.sourcePlayerId || !merged.sourcePlayerId ? kept : merged;
  const { jersey, wantedJersey, archived } = kept.archived ? merged : kept;
  const notes = [...new Set([kept.notes, merged.notes])].filter(Boolean).join('\n');
  const counted = Object.entries(kept.stats).filter(([, count]) => count !== 0);
  const formerIds = [...kept.formerIds, ...allIdsOf(merged)];
  return {
    ...kept,
    lineageId,
    sourcePlayerId,
    jersey,
    wantedJersey,
    archived,
    formerIds,
    shoots: kept.shoots ?? merged.shoots,
    notes: notes || null,
    stats: patched(merged.stats, Object.fromEntries(counted) as Partial<Stats>),
    callUp: kept.callUp && merged.callUp,
  };
}

/** Makes two players one. A game's log goes on naming the merged id, which `playerIdResolver` follows. */
export function mergePlayers(
  data: RostersAndLines & Pick<TeamData, 'games'>,
  id: string,
  intoId: string,
  stamp: Stamp,
): Changes {
  const merged = mustFind(data.players, id, 'player');
  const kept = mustFind(data.players, intoId, 'player');
  if (id === intoId) return {};
  if (merged.seasonId !== kept.seasonId)
    throw new Refusal(422, 'Only players of one season can be merged', 'intoId');
  const players = [{ ...combined(kept, merged), updatedAt: stamp.now }];
  return {
    changed: {
      players,
      games: gamesAfterMerge(data.games, players),
      lineConfigs: linesReplacing(data.lineConfigs, id, intoId, stamp),
    },
    removed: { players: [id] },
  };
}
