import { LIMITS } from '../limits';
import { gamesUsing } from '../lines/gameLines';
import { mergeSpots } from '../lines/merge';
import {
  isSlot,
  lineupOf,
  SPOT_KEYS,
  spotsHeldBy,
  spotsOf,
  withoutPlayer,
  type Spots,
} from '../lines/spots';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import type { LineConfig, LineConfigInput, LineConfigPatch } from '../schemas/lineConfig';
import type { Changes, TeamData } from '../schemas/sync';
import { inSeason, patched, type Stamp } from './changes';

type Lines = Pick<TeamData, 'players' | 'lineConfigs'> & {
  /** Only the server can tell a deleted player from a stranger. A device assumes the first. */
  deletedPlayerIds?: readonly string[];
};

/** A player who was archived or deleted while the edit waited leaves their spot empty. */
function withoutDeparted(data: Lines, seasonId: string, patch: Spots): Spots {
  const kept = { ...patch };
  for (const spot of SPOT_KEYS) {
    const playerId = patch[spot];
    if (!playerId) continue;
    const player = data.players.find(({ id }) => id === playerId);
    const belongs = player
      ? player.seasonId === seasonId
      : (data.deletedPlayerIds?.includes(playerId) ?? true);
    if (!belongs)
      throw new Refusal(
        422,
        `The player for ${spot} is not on this season’s roster`,
        `${isSlot(spot) ? 'slots' : 'units'}.${spot}`,
      );
    if (!player || player.archived) kept[spot] = null;
  }
  return kept;
}

const edited = (config: LineConfig, { now, userId }: Stamp): LineConfig => ({
  ...config,
  updatedAt: now,
  updatedBy: userId,
  earlierEdit:
    config.updatedBy === userId
      ? config.earlierEdit
      : { at: config.updatedAt, by: config.updatedBy },
});

/** The configurations that a departing player leaves. */
export const linesWithout = (configs: readonly LineConfig[], playerId: string, stamp: Stamp) =>
  configs
    .filter((config) => spotsHeldBy(config, playerId).length > 0)
    .map((config) => edited({ ...config, ...withoutPlayer(config, playerId) }, stamp));

function saveLineConfig(
  data: Lines,
  before: LineConfig,
  { slots, units, was, ...fields }: LineConfigPatch,
  stamp: Stamp,
): Changes {
  const patch = withoutDeparted(data, before.seasonId, spotsOf({ slots, units }));
  const config = {
    ...patched(before, fields),
    ...lineupOf(mergeSpots(spotsOf(before), patch, was)),
  };
  return { changed: { lineConfigs: [edited(config, stamp)] } };
}

export function createLineConfig(
  data: Lines & Pick<TeamData, 'seasons'>,
  input: LineConfigInput,
  stamp: Stamp,
): Changes {
  mustFind(data.seasons, input.seasonId, 'season');
  const { slots, units, madeForGameId = null, ...fields } = input;
  // Two staff who give one game its own lines arrive at one id, and their edits then merge.
  const twin = data.lineConfigs.find(({ id }) => id === input.id);
  if (madeForGameId && twin?.madeForGameId === madeForGameId) return {};
  mustBeNew(data.lineConfigs, input.id);
  mustFit(
    inSeason(data.lineConfigs, input.seasonId).length + 1,
    LIMITS.lineConfigsPerSeason,
    'line configurations in a season',
  );
  const made = { updatedAt: stamp.now, updatedBy: stamp.userId, earlierEdit: null };
  return saveLineConfig(
    data,
    { ...fields, ...made, madeForGameId, ...lineupOf({}) },
    { slots, units },
    stamp,
  );
}

export const updateLineConfig = (
  data: Lines,
  id: string,
  patch: LineConfigPatch,
  stamp: Stamp,
): Changes =>
  saveLineConfig(data, mustFind(data.lineConfigs, id, 'line configuration'), patch, stamp);

export function deleteLineConfig(
  data: Pick<TeamData, 'lineConfigs' | 'games'>,
  id: string,
): Changes {
  mustFind(data.lineConfigs, id, 'line configuration');
  const users = gamesUsing(data.games, id);
  const games = users.map((game) => ({ ...game, lineConfigId: null }));
  return { changed: { games }, removed: { lineConfigs: [id] } };
}
