import type { Position } from '../schemas/player';

/** Forwards, defence and goalie: the parts of the ice that change independently. */
export const GROUPS = ['F', 'D', 'G'] as const;
export type Group = (typeof GROUPS)[number];

export const LINE_SLOTS = {
  F1: ['F1LW', 'F1C', 'F1RW'],
  F2: ['F2LW', 'F2C', 'F2RW'],
  F3: ['F3LW', 'F3C', 'F3RW'],
  F4: ['F4LW', 'F4C', 'F4RW'],
  D1: ['D1L', 'D1R'],
  D2: ['D2L', 'D2R'],
  D3: ['D3L', 'D3R'],
  G1: ['G1'],
  G2: ['G2'],
} as const;
export type LineKey = keyof typeof LINE_SLOTS;
export type SlotKey = (typeof LINE_SLOTS)[LineKey][number];

export const LINE_KEYS = Object.keys(LINE_SLOTS) as LineKey[];
export const SLOT_KEYS: SlotKey[] = Object.values(LINE_SLOTS).flat();

export type Slots = Record<SlotKey, string | null>;
export type SlotsPatch = Partial<Slots>;

export const EMPTY_SLOTS = Object.fromEntries(SLOT_KEYS.map((key) => [key, null])) as Slots;

export const groupOfLine = (key: LineKey | SlotKey): Group => key[0] as Group;

export const groupOfPosition = (position: Position): Group =>
  position === 'D' || position === 'G' ? position : 'F';

export function positionOfSlot(slot: SlotKey): Position {
  const group = groupOfLine(slot);
  return group === 'F' ? (slot.slice(2) as Position) : group;
}

export const slotOfPlayer = (slots: Slots, playerId: string): SlotKey | undefined =>
  SLOT_KEYS.find((key) => slots[key] === playerId);
