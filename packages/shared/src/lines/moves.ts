import { groupOfLine, LINE_KEYS, LINE_SLOTS, type LineKey } from './slots';
import {
  setOfSpot,
  SLOTS_AND_SPARES,
  splitSpots,
  SPOT_KEYS,
  spotsOfUnit,
  type SpotKey,
  type Spots,
} from './spots';
import { UNIT_KINDS, UNIT_SPOTS, type UnitKey } from './units';

/** Players who go on together, and so can trade places as one. */
export type LineOrUnit = LineKey | UnitKey;

export const isUnit = (line: LineOrUnit): line is UnitKey => line in UNIT_SPOTS;

export const spotsOfLine = (line: LineOrUnit): readonly SpotKey[] =>
  isUnit(line) ? spotsOfUnit(line) : LINE_SLOTS[line];

export const spotOfPlayer = (
  spots: Spots,
  playerId: string,
  set: readonly SpotKey[] = SLOTS_AND_SPARES,
): SpotKey | undefined => set.find((spot) => spots[spot] === playerId);

export const changedSpots = (before: Spots, after: Spots): SpotKey[] =>
  SPOT_KEYS.filter((spot) => (before[spot] ?? null) !== (after[spot] ?? null));

export const pickSpots = (spots: Spots, keys: readonly SpotKey[]): Spots =>
  Object.fromEntries(keys.map((spot) => [spot, spots[spot] ?? null]));

/** Last write wins per spot, so naming a spot that stays the same could revert a colleague's edit. */
const onlyChanges = (spots: Spots, patch: Spots) =>
  pickSpots(patch, changedSpots(spots, { ...spots, ...patch }));

/**
 * Sends a player to a spot, or with none takes them off. The spot's holder goes where the player
 * was. `from` tells which of a player's units is meant.
 */
export function placePlayer(
  spots: Spots,
  playerId: string,
  target: SpotKey | null,
  from?: SpotKey,
): Spots {
  const sets = [target, from].flatMap((spot) => (spot ? setOfSpot(spot) : []));
  const origin = spotOfPlayer(spots, playerId, sets.length > 0 ? sets : SLOTS_AND_SPARES);
  const holder = (target && spots[target]) ?? null;
  const patch: Spots = {};
  if (origin) {
    const holderAt = holder && spotOfPlayer(spots, holder, setOfSpot(origin));
    patch[origin] = holderAt && holderAt !== target ? null : holder;
  }
  if (target) patch[target] = playerId;
  return onlyChanges(spots, patch);
}

/** The other lines, pairs or units that one can trade places with. */
export function siblingLines(line: LineOrUnit): LineOrUnit[] {
  const kinds: (readonly LineOrUnit[])[] = Object.values(UNIT_KINDS);
  const family = isUnit(line)
    ? kinds.filter((units) => units.includes(line)).flat()
    : LINE_KEYS.filter((other) => groupOfLine(other) === groupOfLine(line));
  return family.filter((other) => other !== line);
}

export function tradeLines(spots: Spots, line: LineOrUnit, other: LineOrUnit): Spots {
  if (!siblingLines(line).includes(other)) return {};
  const patch: Spots = {};
  spotsOfLine(line).forEach((spot, index) => {
    const opposite = spotsOfLine(other)[index] as SpotKey;
    patch[spot] = spots[opposite];
    patch[opposite] = spots[spot];
  });
  return onlyChanges(spots, patch);
}

/** A move as it is saved: the spots that change, and who was in them. */
export const lineupPatch = (spots: Spots, patch: Spots) => ({
  ...splitSpots(patch),
  was: pickSpots(spots, Object.keys(patch) as SpotKey[]),
});
export type LineupPatch = ReturnType<typeof lineupPatch> & { undo?: true };
