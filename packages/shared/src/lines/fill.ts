import type { Player } from '../schemas/player';
import { pickSpots } from './moves';
import { isOffGroup, isOffPosition, unassignedPlayers } from './positions';
import { groupOfLine, GROUPS, groupOfPosition, LINE_SLOTS, SLOT_KEYS, type SlotKey } from './slots';
import type { Spots } from './spots';

type Suits = (player: Player, slot: SlotKey) => boolean;

/** Best fit first: a defender's own side, then one whose side is unknown, then the off side. */
const OWN_POSITION: Suits[] = [
  (player, slot) =>
    !isOffPosition(player, slot) && (groupOfLine(slot) !== 'D' || player.shoots === slot.at(-1)),
  (player, slot) => !isOffPosition(player, slot) && player.shoots === null,
  (player, slot) => !isOffPosition(player, slot),
];
const ANY_POSITION: Suits[] = [
  ...OWN_POSITION,
  (player, slot) => !isOffGroup(player, slot),
  (player, slot) => player.position !== 'G' && groupOfLine(slot) !== 'G',
];

/** The skaters' slots in the order that makes whole fives. */
const BY_FIVES = (['F1', 'D1', 'F2', 'D2', 'F3', 'D3', 'F4'] as const).flatMap(
  (line): readonly SlotKey[] => LINE_SLOTS[line],
);

const hasDefence = (roster: readonly Player[]) =>
  roster.some(({ position, archived }) => position === 'D' && !archived);

function fill(spots: Spots, roster: readonly Player[], slots: SlotKey[], fits: Suits[]): Spots {
  let waiting = unassignedPlayers(spots, roster);
  const patch: Spots = {};
  for (const suits of fits) {
    for (const slot of slots.filter((key) => !spots[key] && !patch[key])) {
      const player = waiting.find((other) => suits(other, slot));
      if (!player) continue;
      patch[slot] = player.id;
      waiting = waiting.filter((other) => other !== player);
    }
  }
  return patch;
}

/** Places unassigned players at their own position, from the top line down. It moves nobody. */
export const fillEmptySlots = (spots: Spots, roster: readonly Player[]): Spots =>
  fill(spots, roster, SLOT_KEYS, OWN_POSITION);

/** Places every unassigned player who fits, making whole lines first. Only goalies go in net. */
export function placeEveryone(spots: Spots, roster: readonly Player[]): Spots {
  const waiting = unassignedPlayers(spots, roster).map(({ position }) => groupOfPosition(position));
  const open = (slots: SlotKey[]) => slots.filter((slot) => !spots[slot]);
  const wanted = hasDefence(roster)
    ? GROUPS.flatMap((group) =>
        open(SLOT_KEYS)
          .filter((slot) => groupOfLine(slot) === group)
          .slice(0, waiting.filter((other) => other === group).length),
      )
    : open(BY_FIVES).slice(0, waiting.filter((group) => group !== 'G').length);
  const first = fill(spots, roster, wanted, ANY_POSITION);
  return { ...first, ...fill({ ...spots, ...first }, roster, SLOT_KEYS, ANY_POSITION) };
}

/** Two forward lines and two pairs. */
const isNeeded = (slot: SlotKey) => Number(slot[1]) <= 2;

/** Lines from nothing. A skater whose group is full is a spare, unless the other group is short. */
export function makeLines(roster: readonly Player[]): Spots {
  const placed = placeEveryone({}, roster);
  if (!hasDefence(roster)) return placed;
  const stays = (slot: SlotKey) =>
    roster.some(
      (player) => player.id === placed[slot] && (isNeeded(slot) || !isOffGroup(player, slot)),
    );
  return pickSpots(placed, SLOT_KEYS.filter(stays));
}
