import type { Player } from '../schemas/player';
import { isOffPosition, unassignedPlayers } from './moves';
import { groupOfLine, SLOT_KEYS, type SlotKey, type Slots, type SlotsPatch } from './slots';

/** Best fit first: a defender's own side, then one whose side is unknown, then the off side. */
const PREFERENCES: ((player: Player, slot: SlotKey) => boolean)[] = [
  ({ shoots }, slot) => groupOfLine(slot) !== 'D' || shoots === slot.at(-1),
  ({ shoots }) => shoots === null,
  () => true,
];

/** Places unassigned players at their own position, from the top line down. It moves nobody. */
export function fillEmptySlots(slots: Slots, roster: readonly Player[]): SlotsPatch {
  let waiting = unassignedPlayers(slots, roster);
  const patch: SlotsPatch = {};
  for (const suits of PREFERENCES) {
    for (const slot of SLOT_KEYS.filter((key) => !slots[key] && !patch[key])) {
      const player = waiting.find((other) => !isOffPosition(other, slot) && suits(other, slot));
      if (!player) continue;
      patch[slot] = player.id;
      waiting = waiting.filter((other) => other !== player);
    }
  }
  return patch;
}
