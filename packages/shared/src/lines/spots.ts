import {
  EMPTY_SLOTS,
  groupOfLine,
  SLOT_KEYS,
  type Group,
  type SlotKey,
  type Slots,
  type SlotsPatch,
} from './slots';
import { UNIT_KEYS, UNIT_SPOTS, type UnitKey, type Units, type UnitSpotKey } from './units';

/** One of the 20 slots, or a place in a unit. */
export type SpotKey = SlotKey | UnitSpotKey;

/** Who holds some spots. As a patch, null empties a spot and a missing one stays as it is. */
export type Spots = Partial<Record<SpotKey, string | null>>;

/** Everything that a line configuration places. */
export interface Lineup {
  slots: Slots;
  units: Units;
}

export const spotsOfUnit = (unit: UnitKey): UnitSpotKey[] => [
  ...UNIT_SPOTS[unit].F,
  ...UNIT_SPOTS[unit].D,
];

export const isUnitFilled = (units: Units, unit: UnitKey): boolean =>
  spotsOfUnit(unit).some((spot) => units[spot]);

/** A player holds at most one spot of each set: the 20 slots, and each unit. */
export const SPOT_SETS: SpotKey[][] = [SLOT_KEYS, ...UNIT_KEYS.map(spotsOfUnit)];
export const SPOT_KEYS: SpotKey[] = SPOT_SETS.flat();

export const unitOfSpot = (spot: SpotKey): UnitKey | undefined =>
  UNIT_KEYS.find((unit) => spot.startsWith(unit));

export const isSlot = (spot: SpotKey): spot is SlotKey => spot in EMPTY_SLOTS;

export const setOfSpot = (spot: SpotKey): SpotKey[] =>
  SPOT_SETS.find((set) => set.includes(spot)) ?? [];

export const groupOfSpot = (spot: SpotKey): Group =>
  isSlot(spot) ? groupOfLine(spot) : (spot.at(-2) as Group);

export const spotsOf = ({ slots, units }: { slots?: Spots; units?: Spots }): Spots => ({
  ...slots,
  ...units,
});

/** Every slot, and the units' filled spots. */
export const lineupOf = (spots: Spots): Lineup => ({
  slots: Object.fromEntries(SLOT_KEYS.map((slot) => [slot, spots[slot] ?? null])) as Slots,
  units: Object.fromEntries(
    SPOT_KEYS.filter((spot) => !isSlot(spot) && spots[spot]).map((spot) => [spot, spots[spot]]),
  ),
});

export const spotsHeldBy = (lineup: Lineup, playerId: string): SpotKey[] => {
  const spots = spotsOf(lineup);
  return SPOT_KEYS.filter((spot) => spots[spot] === playerId);
};

/** A patch as it is written: the slots apart from the units. */
export function splitSpots(patch: Spots): { slots: SlotsPatch; units: Units } {
  const entries = Object.entries(patch) as [SpotKey, string | null][];
  return {
    slots: Object.fromEntries(entries.filter(([spot]) => isSlot(spot))),
    units: Object.fromEntries(entries.filter(([spot]) => !isSlot(spot))),
  };
}
