import { dequal } from 'dequal/lite';
import { LIMITS } from '../limits';
import { gamesUsing } from '../lines/gameLines';
import { mergeSpots } from '../lines/merge';
import { fieldOfSpot, linesOf, spareIdsOf, SPOT_KEYS, spotsOf, type Spots } from '../lines/spots';
import { reverseChange } from '../lines/undo';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import type { LineConfig, LineConfigInput, LineConfigPatch } from '../schemas/lineConfig';
import type { Changes, TeamData } from '../schemas/sync';
import { idsOf, inSeason, mustBeCovered, patched, type Stamp } from './changes';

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
        `${fieldOfSpot(spot)}.${spot}`,
      );
    if (!player || player.archived) kept[spot] = null;
  }
  return kept;
}

export const stampLineConfig = (config: LineConfig, { now, userId }: Stamp): LineConfig => ({
  ...config,
  updatedAt: now,
  updatedBy: userId,
  earlierEdit:
    config.updatedBy === userId
      ? config.earlierEdit
      : { at: config.updatedAt, by: config.updatedBy },
});

function saveLineConfig(
  data: Lines,
  before: LineConfig,
  { slots, spareSpots, units, was, undo, ...fields }: LineConfigPatch,
  stamp: Stamp,
): Changes {
  const held = spotsOf(before);
  const spare = spareIdsOf(spareSpots ?? {});
  if (Object.values(slots ?? {}).some((playerId) => playerId && spare.includes(playerId)))
    throw new Refusal(422, 'A player can’t both fill a slot and be a spare', 'spareSpots');
  const patch = withoutDeparted(data, before.seasonId, spotsOf({ slots, spareSpots, units }));
  const merged = undo
    ? mergeSpots(held, reverseChange(held, { before: patch, after: was ?? {} }, data.players))
    : mergeSpots(held, patch, was);
  const config = { ...patched(before, fields), ...linesOf(merged) };
  if (undo && dequal(config, before)) return {};
  return { changed: { lineConfigs: [stampLineConfig(config, stamp)] } };
}

export function createLineConfig(
  data: Lines & Pick<TeamData, 'seasons'>,
  input: LineConfigInput,
  stamp: Stamp,
): Changes {
  mustFind(data.seasons, input.seasonId, 'season');
  const { slots, spareSpots, units, madeForGameId = null, sourceId = null, ...fields } = input;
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
    { ...fields, ...made, madeForGameId, sourceId, ...linesOf({}) },
    { slots, spareSpots, units },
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
  covers?: readonly string[],
): Changes {
  mustFind(data.lineConfigs, id, 'line configuration');
  const users = gamesUsing(data.games, id);
  mustBeCovered(idsOf(users), covers, 'A colleague has since attached these lines to a game');
  const games = users.map((game) => ({ ...game, lineConfigId: null }));
  return { changed: { games }, removed: { lineConfigs: [id] } };
}
