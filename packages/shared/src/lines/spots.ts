import {
  EMPTY_SLOTS,
  groupOfLine,
  SLOT_KEYS,
  type Group,
  type SlotKey,
  type Slots,
  type SlotsPatch,
} from './slots';
import { isSpare, SPARE_KEYS, type SpareKey, type SpareSpots } from './spares';
import {
  UNIT_KEYS,
  UNIT_SPOT_KEYS,
  UNIT_SPOTS,
  type UnitKey,
  type Units,
  type UnitSpotKey,
} from './units';

/** One of the 20 slots, a spare's place, or a place in a unit. */
export type SpotKey = SlotKey | SpareKey | UnitSpotKey;

/** Who holds some spots. As a patch, null empties a spot and a missing one stays as it is. */
export type Spots = Partial<Record<SpotKey, string | null>>;

/** The slots and the units. */
export interface Lineup {
  slots: Slots;
  units: Units;
}

/** Everything that a line configuration places. */
export interface Lines extends Lineup {
  spareSpots: SpareSpots;
}

export const spotsOfUnit = (unit: UnitKey): UnitSpotKey[] => [
  ...UNIT_SPOTS[unit].F,
  ...UNIT_SPOTS[unit].D,
];

export const isUnitFilled = (units: Units, unit: UnitKey): boolean =>
  spotsOfUnit(unit).some((spot) => units[spot]);

export const SLOTS_AND_SPARES: SpotKey[] = [...SLOT_KEYS, ...SPARE_KEYS];

/** A player holds at most one spot of each set: the slots with the spares, and each unit. */
export const SPOT_SETS: SpotKey[][] = [SLOTS_AND_SPARES, ...UNIT_KEYS.map(spotsOfUnit)];
export const SPOT_KEYS: SpotKey[] = SPOT_SETS.flat();

export const unitOfSpot = (spot: SpotKey): UnitKey | undefined =>
  UNIT_KEYS.find((unit) => spot.startsWith(unit));

export const isSlot = (spot: SpotKey): spot is SlotKey => spot in EMPTY_SLOTS;

export const setOfSpot = (spot: SpotKey): SpotKey[] =>
  SPOT_SETS.find((set) => set.includes(spot)) ?? [];

/** A spare may be of any group. */
export function groupOfSpot(spot: SpotKey): Group | undefined {
  if (isSpare(spot)) return undefined;
  return isSlot(spot) ? groupOfLine(spot) : (spot.at(-2) as Group);
}

/** Lines, or a patch to them, as they are written: each kind of spot in a field of its own. */
export type SpotFields = Partial<Record<keyof Lines, Spots>>;

export const fieldOfSpot = (spot: SpotKey): keyof Lines =>
  isSlot(spot) ? 'slots' : isSpare(spot) ? 'spareSpots' : 'units';

export const spotsOf = ({ slots, spareSpots, units }: SpotFields): Spots => ({
  ...slots,
  ...spareSpots,
  ...units,
});

const filledOf = (spots: Spots, keys: readonly SpotKey[]): Spots =>
  Object.fromEntries(keys.filter((spot) => spots[spot]).map((spot) => [spot, spots[spot]]));

/** Every slot, and the units' filled spots. */
export const lineupOf = (spots: Spots): Lineup => ({
  slots: { ...EMPTY_SLOTS, ...filledOf(spots, SLOT_KEYS) },
  units: filledOf(spots, UNIT_SPOT_KEYS),
});

/** The same with the spares, as a configuration stores them. */
export const linesOf = (spots: Spots): Lines => ({
  ...lineupOf(spots),
  spareSpots: filledOf(spots, SPARE_KEYS),
});

export const spareIdsOf = (spots: Spots): string[] =>
  SPARE_KEYS.flatMap((spot) => spots[spot] ?? []);

export const spotsHeldBy = (lines: SpotFields, playerId: string): SpotKey[] => {
  const spots = spotsOf(lines);
  return SPOT_KEYS.filter((spot) => spots[spot] === playerId);
};

/** A patch as it is written. */
export function splitSpots(patch: Spots): Omit<Lines, 'slots'> & { slots: SlotsPatch } {
  const only = (field: keyof Lines): Spots =>
    Object.fromEntries(
      Object.entries(patch).filter(([spot]) => fieldOfSpot(spot as SpotKey) === field),
    );
  return { slots: only('slots'), spareSpots: only('spareSpots'), units: only('units') };
}
