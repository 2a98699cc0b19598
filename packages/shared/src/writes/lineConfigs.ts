import { LIMITS } from '../limits';
import { EMPTY_SLOTS, patchSlots, SLOT_KEYS, type SlotsPatch } from '../lines/slots';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import type { LineConfig, LineConfigInput, LineConfigPatch } from '../schemas/lineConfig';
import type { Changes, TeamData } from '../schemas/sync';
import { inSeason, patched, type Stamp } from './changes';

type Lines = Pick<TeamData, 'players' | 'lineConfigs'> & {
  /** Only the server can tell a deleted player from a stranger. A device assumes the first. */
  deletedPlayerIds?: readonly string[];
};

/** A player who was archived or deleted while the edit waited leaves their slot empty. */
function withoutDeparted(data: Lines, seasonId: string, patch: SlotsPatch): SlotsPatch {
  const kept = { ...patch };
  for (const slot of SLOT_KEYS) {
    const playerId = patch[slot];
    if (!playerId) continue;
    const player = data.players.find(({ id }) => id === playerId);
    const belongs = player
      ? player.seasonId === seasonId
      : (data.deletedPlayerIds?.includes(playerId) ?? true);
    if (!belongs)
      throw new Refusal(
        422,
        `The player for ${slot} is not on this season’s roster`,
        `slots.${slot}`,
      );
    if (!player || player.archived) kept[slot] = null;
  }
  return kept;
}

function saveLineConfig(
  data: Lines,
  before: Omit<LineConfig, 'updatedAt' | 'updatedBy'>,
  patch: LineConfigPatch,
  stamp: Stamp,
): Changes {
  const slots = patchSlots(before.slots, withoutDeparted(data, before.seasonId, patch.slots ?? {}));
  const config = {
    ...patched(before, { ...patch, slots }),
    updatedAt: stamp.now,
    updatedBy: stamp.userId,
  };
  return { changed: { lineConfigs: [config] } };
}

export function createLineConfig(
  data: Lines & Pick<TeamData, 'seasons'>,
  input: LineConfigInput,
  stamp: Stamp,
): Changes {
  mustFind(data.seasons, input.seasonId, 'season');
  mustBeNew(data.lineConfigs, input.id);
  mustFit(
    inSeason(data.lineConfigs, input.seasonId).length + 1,
    LIMITS.lineConfigsPerSeason,
    'line configurations in a season',
  );
  return saveLineConfig(data, { ...input, slots: EMPTY_SLOTS }, { slots: input.slots }, stamp);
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
  const games = data.games
    .filter((game) => game.lineConfigId === id)
    .map((game) => ({ ...game, lineConfigId: null }));
  return { changed: { games }, removed: { lineConfigs: [id] } };
}
