import {
  numberAndName,
  offPositionSlots,
  shortName,
  slotTitle,
  type Player,
  type SpotKey,
  type Spots,
} from '@hlm/shared';

/** Who is where, with the season's players. */
export interface Placement {
  spots: Spots;
  roster: readonly Player[];
  offPosition: readonly SpotKey[];
  /** Players who can't play now. They keep their spots. */
  outIds: readonly string[];
  /** In a game everyone without a slot is a spare, so the drawer is the spares' row. */
  isForGame?: boolean;
}

export const placementOf = (
  spots: Spots,
  roster: readonly Player[],
  outIds: readonly string[] = [],
): Placement => ({ spots, roster, outIds, offPosition: offPositionSlots(spots, roster) });

export const withoutSlotTitle = ({ isForGame }: Placement): string =>
  isForGame ? 'Spare' : 'Unassigned';

/** What is shown of a player. */
export interface Face {
  player?: Player;
  /** Their short name. */
  name?: string;
  isOffPosition?: boolean;
  isOut?: boolean;
}

export function faceOf({ roster, outIds }: Placement, playerId: string | null | undefined): Face {
  const player = roster.find(({ id }) => id === playerId);
  return player
    ? { player, name: shortName(player, roster), isOut: outIds.includes(player.id) }
    : {};
}

/** A spot whose player has left the roster shows as empty. */
export const faceAt = (placement: Placement, spot: SpotKey): Face => ({
  ...faceOf(placement, placement.spots[spot]),
  isOffPosition: placement.offPosition.includes(spot),
});

export function spokenSpot(spot: SpotKey, { player, isOffPosition, isOut }: Face): string {
  if (!player) return `${slotTitle(spot)}: empty`;
  const notes = `${isOffPosition ? ', off position' : ''}${isOut ? ', out' : ''}`;
  return `${slotTitle(spot)}: ${numberAndName(player)}${notes}`;
}
