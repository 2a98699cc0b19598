import { SPOT_SETS, type Spots } from '../lines/spots';
import type { Player } from '../schemas/player';

type Identified = Pick<Player, 'id' | 'formerIds'>;

export const allIdsOf = ({ id, formerIds }: Identified): string[] => [id, ...formerIds];

/** Each id that a player once had, with the one that they have now. */
export const mergedIdsOf = (players: readonly Identified[]): Record<string, string> =>
  Object.fromEntries(players.flatMap(({ id, formerIds }) => formerIds.map((was) => [was, id])));

/** Gives the id that a player has now for one that they once had. Any other id stays as it is. */
export function playerIdResolver(players: readonly Identified[]): (id: string) => string {
  const currentIds = new Map(Object.entries(mergedIdsOf(players)));
  return (id) => currentIds.get(id) ?? id;
}

type Replace = (id: string) => string | null;

/** Two who turn out to be one player keep the first of their spots. */
function replaceHolders(spots: Spots, replace: Replace): Spots {
  const replaced = { ...spots };
  for (const set of SPOT_SETS) {
    const placed = new Set<string | null>();
    for (const spot of set) {
      const holder = spots[spot];
      if (!holder) continue;
      const id = replace(holder);
      replaced[spot] = placed.has(id) ? null : id;
      placed.add(id);
    }
  }
  return replaced;
}

/** Lines, or an edit to them, with the id of each player passed through `replace`. */
export const withPlacedIds = <Lines extends { slots?: Spots; units?: Spots; was?: Spots }>(
  lines: Lines,
  replace: Replace,
): Lines => ({
  ...lines,
  ...(lines.slots && { slots: replaceHolders(lines.slots, replace) }),
  ...(lines.units && { units: replaceHolders(lines.units, replace) }),
  ...(lines.was && { was: replaceHolders(lines.was, replace) }),
});

/** An edit to a game, with the id of each player whom it marks passed through `replace`. */
export function withAbsentIds<Patch extends { absent?: Record<string, boolean> }>(
  patch: Patch,
  replace: (id: string) => string,
): Patch {
  if (!patch.absent) return patch;
  const marks = Object.entries(patch.absent).map(([id, isAbsent]) => [replace(id), isAbsent]);
  return { ...patch, absent: Object.fromEntries(marks) };
}
