import type { Player } from '../schemas/player';
import { changedSlots, pickSlots } from './moves';
import {
  patchSlots,
  SLOT_KEYS,
  slotOfPlayer,
  type SlotKey,
  type Slots,
  type SlotsPatch,
} from './slots';

/** The slots that one edit changed, as it found them and as it left them. */
export interface SlotsChange {
  before: SlotsPatch;
  after: SlotsPatch;
}

export function changeOfPatch(slots: Slots, patch: SlotsPatch): SlotsChange {
  const patched = patchSlots(slots, patch);
  const keys = changedSlots(slots, patched);
  return { before: pickSlots(slots, keys), after: pickSlots(patched, keys) };
}

/** Splits a change into its moves: the groups of slots that passed players to one another. */
function movesOf({ before, after }: SlotsChange): SlotKey[][] {
  const passed = (from: SlotKey, to: SlotKey) => !!before[from] && before[from] === after[to];
  let moves: SlotKey[][] = [];
  for (const slot of SLOT_KEYS.filter((key) => key in after)) {
    const joined = moves.filter((move) => move.some((at) => passed(at, slot) || passed(slot, at)));
    moves = [...moves.filter((move) => !joined.includes(move)), [...joined.flat(), slot]];
  }
  return moves;
}

/**
 * The patch that takes a change back. A move that someone has since built on stays whole,
 * because half of a swap would drop a player from the lines.
 */
export function reverseChange(
  slots: Slots,
  change: SlotsChange,
  roster: readonly Player[],
): SlotsPatch {
  const mayReturn = (playerId: string, move: SlotKey[]) => {
    const held = slotOfPlayer(slots, playerId);
    if (held) return move.includes(held);
    return roster.some(({ id, archived }) => id === playerId && !archived);
  };
  const isIntact = (move: SlotKey[]) =>
    move.every((slot) => {
      const returning = change.before[slot];
      return slots[slot] === change.after[slot] && (!returning || mayReturn(returning, move));
    });
  return pickSlots(change.before, movesOf(change).filter(isIntact).flat());
}
