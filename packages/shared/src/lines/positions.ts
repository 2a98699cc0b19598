import { sortByJersey } from '../roster/jerseys';
import type { Player } from '../schemas/player';
import { spotOfPlayer } from './moves';
import { groupOfLine, groupOfPosition, positionOfSlot, SLOT_KEYS, type SlotKey } from './slots';
import { isSpare } from './spares';
import {
  groupOfSpot,
  isSlot,
  setOfSpot,
  SLOTS_AND_SPARES,
  type SpotKey,
  type Spots,
} from './spots';

export const isOffPosition = ({ position }: Player, slot: SlotKey): boolean =>
  position !== positionOfSlot(slot);

export const isOffGroup = ({ position }: Player, spot: SpotKey): boolean =>
  isSpare(spot) ? position === 'G' : groupOfPosition(position) !== groupOfSpot(spot);

const isOffInNet = (player: Player, slot: SlotKey) =>
  isOffGroup(player, slot) && (player.position === 'G' || groupOfLine(slot) === 'G');

const ALWAYS_MARKED = 4;

/**
 * The slots whose players are marked as off position. Where that would be many, the team evidently
 * rotates, and only the bigger departures are marked: from the group, or else into or out of the net.
 */
export function offPositionSlots(spots: Spots, roster: readonly Player[]): SlotKey[] {
  const placed = SLOT_KEYS.flatMap((slot) => {
    const player = roster.find(({ id }) => id === spots[slot]);
    return player ? [{ player, slot }] : [];
  });
  const most = Math.max(ALWAYS_MARKED, placed.length / 3);
  const isOffStaffedGroup = (player: Player, slot: SlotKey) =>
    isOffGroup(player, slot) && roster.some((other) => !isOffGroup(other, slot));
  const levels = [isOffPosition, isOffStaffedGroup, isOffInNet].map((isOff) =>
    placed.filter(({ player, slot }) => isOff(player, slot)).map(({ slot }) => slot),
  );
  return levels.find((slots) => slots.length <= most) ?? [];
}

export const unassignedPlayers = (
  spots: Spots,
  roster: readonly Player[],
  set: readonly SpotKey[] = SLOTS_AND_SPARES,
): Player[] =>
  sortByJersey(roster.filter(({ id, archived }) => !archived && !spotOfPlayer(spots, id, set)));

/** Who could take a spot: those of its position, then the rest, and in each the unassigned first. */
export function candidatesFor(spot: SpotKey, spots: Spots, roster: readonly Player[]) {
  const unassigned = unassignedPlayers(spots, roster, setOfSpot(spot));
  const placed = roster.filter((player) => !player.archived && !unassigned.includes(player));
  const ordered = [...unassigned, ...sortByJersey(placed)];
  const isOff = (player: Player) =>
    isSlot(spot) ? isOffPosition(player, spot) : isOffGroup(player, spot);
  return { ofPosition: ordered.filter((player) => !isOff(player)), others: ordered.filter(isOff) };
}
