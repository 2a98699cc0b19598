import { sortByJersey } from '../roster/jerseys';
import type { Player } from '../schemas/player';
import {
  groupOfLine,
  LINE_KEYS,
  LINE_SLOTS,
  positionOfSlot,
  SLOT_KEYS,
  slotOfPlayer,
  type LineKey,
  type SlotKey,
  type Slots,
  type SlotsPatch,
} from './slots';

/** The slots to which a patch, or another set of slots, gives a different player. */
export const changedSlots = (slots: Slots, next: SlotsPatch): SlotKey[] =>
  SLOT_KEYS.filter((key) => next[key] !== undefined && next[key] !== slots[key]);

export const pickSlots = (slots: SlotsPatch, keys: readonly SlotKey[]): SlotsPatch =>
  Object.fromEntries(keys.map((key) => [key, slots[key]]));

/** Last write wins per slot, so naming a slot that stays the same could revert a colleague's edit. */
const onlyChanges = (slots: Slots, patch: SlotsPatch) =>
  pickSlots(patch, changedSlots(slots, patch));

/** Sends a player to a slot, or out of the lines. The slot's occupant goes where the player was. */
export function placePlayer(slots: Slots, playerId: string, target: SlotKey | null): SlotsPatch {
  const origin = slotOfPlayer(slots, playerId);
  const patch: SlotsPatch = {};
  if (origin) patch[origin] = target && slots[target];
  if (target) patch[target] = playerId;
  return onlyChanges(slots, patch);
}

/** The other lines, or pairs, that one can trade places with. */
export const siblingLines = (line: LineKey): LineKey[] =>
  LINE_KEYS.filter((other) => other !== line && groupOfLine(other) === groupOfLine(line));

export function tradeLines(slots: Slots, line: LineKey, other: LineKey): SlotsPatch {
  if (!siblingLines(line).includes(other)) return {};
  const patch: SlotsPatch = {};
  LINE_SLOTS[line].forEach((slot, index) => {
    const opposite = LINE_SLOTS[other][index] as SlotKey;
    patch[slot] = slots[opposite];
    patch[opposite] = slots[slot];
  });
  return onlyChanges(slots, patch);
}

export const unassignedPlayers = (slots: Slots, roster: readonly Player[]): Player[] =>
  sortByJersey(roster.filter(({ id, archived }) => !archived && !slotOfPlayer(slots, id)));

export const isOffPosition = ({ position }: Player, slot: SlotKey): boolean =>
  position !== positionOfSlot(slot);

/** Who could take a slot: those of its position, then the rest, and in each the unassigned first. */
export function candidatesFor(slot: SlotKey, slots: Slots, roster: readonly Player[]) {
  const placed = roster.filter(({ id, archived }) => !archived && slotOfPlayer(slots, id));
  const ordered = [...unassignedPlayers(slots, roster), ...sortByJersey(placed)];
  return {
    ofPosition: ordered.filter((player) => !isOffPosition(player, slot)),
    others: ordered.filter((player) => isOffPosition(player, slot)),
  };
}
