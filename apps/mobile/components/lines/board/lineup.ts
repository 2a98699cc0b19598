import {
  isOffPosition,
  numberAndName,
  shortName,
  slotTitle,
  type Player,
  type SlotKey,
  type Slots,
} from '@hlm/shared';

/** A set of lines with the season's players. */
export interface Lineup {
  slots: Slots;
  roster: readonly Player[];
}

/** What a tile shows of a player. A slot whose player has left the roster shows as empty. */
export function tileOf({ roster }: Lineup, playerId: string | null) {
  const player = roster.find(({ id }) => id === playerId);
  return { player, name: player && shortName(player, roster) };
}

export function spokenSlot(slot: SlotKey, player: Player | undefined): string {
  if (!player) return `${slotTitle(slot)}: empty`;
  const warning = isOffPosition(player, slot) ? ', off position' : '';
  return `${slotTitle(slot)}: ${numberAndName(player)}${warning}`;
}
