import { isSpare } from './spares';
import { groupOfSpot, SPOT_SETS, type SpotKey, type Spots } from './spots';

const playersIn = (spots: Spots, set: readonly SpotKey[]) =>
  new Set(set.flatMap((spot) => spots[spot] ?? []));

const isSameSpot = (one: SpotKey, other: SpotKey) => one === other;
const isSamePosition = (one: SpotKey, other: SpotKey) =>
  groupOfSpot(one) === groupOfSpot(other) && one.slice(2) === other.slice(2);
const isSameGroup = (one: SpotKey, other: SpotKey) => groupOfSpot(one) === groupOfSpot(other);
const isAnywhere = () => true;
const isNoSpare = (spot: SpotKey) => !isSpare(spot);

/** The patch wins every spot that it names, and whoever it places or takes off leaves their own. */
function overwrite(set: readonly SpotKey[], held: Spots, patch: Spots, was: Spots): Spots {
  const leaving = new Set([...playersIn(patch, set), ...playersIn(was, set)]);
  const kept = (playerId?: string | null) => (playerId && !leaving.has(playerId) ? playerId : null);
  return Object.fromEntries(
    set
      .filter((spot) => spot in held || spot in patch)
      .map((spot) => [spot, patch[spot] === undefined ? kept(held[spot]) : patch[spot]]),
  );
}

/**
 * Finds a spot for each player whom a colleague had put where the patch's writer didn't see them.
 * Whoever finds no slot is a spare.
 */
function mergeSet(set: readonly SpotKey[], held: Spots, patch: Spots, was: Spots): Spots {
  const merged = overwrite(set, held, patch, was);
  const [before, after, seen] = [playersIn(held, set), playersIn(merged, set), playersIn(was, set)];
  const pushedFrom = new Set(
    set.filter((spot) => held[spot] && !after.has(held[spot]) && !seen.has(held[spot])),
  );

  const isOpen = (spot: SpotKey) => !merged[spot];
  const isEmptied = (spot: SpotKey) => isOpen(spot) && !!held[spot];
  const isVacated = (spot: SpotKey) => isEmptied(spot) && patch[spot] === undefined;
  /** The patch only moved this spot's player, whom a colleague has since replaced. */
  const holdsReplaced = (spot: SpotKey) =>
    !!merged[spot] && seen.has(merged[spot]) && !before.has(merged[spot]);

  const move = (from: SpotKey, to: SpotKey | undefined) => {
    if (!to) return;
    merged[to] = held[from];
    pushedFrom.delete(from);
  };

  for (const isFree of [isVacated, isEmptied, holdsReplaced, isOpen]) {
    const fits = [
      isSameSpot,
      isSamePosition,
      isSameGroup,
      ...(isFree === isOpen ? [] : [isAnywhere]),
    ];
    for (const suits of fits)
      for (const from of [...pushedFrom].filter(isNoSpare))
        move(
          from,
          set.find((spot) => isNoSpare(spot) && isFree(spot) && suits(from, spot)),
        );
  }
  for (const from of pushedFrom) move(from, set.filter(isSpare).find(isOpen));
  return merged;
}

/**
 * Last write wins per spot. With `was`, who the writer saw in the spots that they changed, only
 * those whom they took off are off.
 */
export const mergeSpots = (held: Spots, patch: Spots, was?: Spots): Spots =>
  Object.assign(
    {},
    held,
    ...SPOT_SETS.filter((set) => set.some((spot) => spot in patch)).map((set) =>
      was ? mergeSet(set, held, patch, was) : overwrite(set, held, patch, {}),
    ),
  );
