import { splitSpots, SPOT_SETS, spotsOf, type SpotFields, type Spots } from '../lines/spots';
import { remembered } from '../remembered';
import type { Player } from '../schemas/player';

type Identified = Pick<Player, 'id' | 'formerIds'>;

export const allIdsOf = ({ id, formerIds }: Identified): string[] => [id, ...formerIds];

/** Each id that a player once had, with the one that they have now. */
export const mergedIdsOf = remembered(
  (players: readonly Identified[]): Readonly<Record<string, string>> =>
    Object.fromEntries(players.flatMap(({ id, formerIds }) => formerIds.map((was) => [was, id]))),
);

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
export function withPlacedIds<Lines extends SpotFields & { was?: Spots }>(
  lines: Lines,
  replace: Replace,
): Lines {
  const replaced = splitSpots(replaceHolders(spotsOf(lines), replace));
  return {
    ...lines,
    ...(lines.slots && { slots: replaced.slots }),
    ...(lines.spareSpots && { spareSpots: replaced.spareSpots }),
    ...(lines.units && { units: replaced.units }),
    ...(lines.was && { was: replaceHolders(lines.was, replace) }),
  };
}

type Marks = Partial<Record<'absent' | 'callUps', Record<string, unknown>>>;

/** A game, or an edit to one, with each player whom it marks or calls up passed through `replace`. */
export function withMarkedIds<Patch extends Marks>(
  patch: Patch,
  replace: (id: string) => string,
): Patch {
  const replaced = (marks: Record<string, unknown>) =>
    Object.fromEntries(Object.entries(marks).map(([id, mark]) => [replace(id), mark]));
  return {
    ...patch,
    ...(patch.absent && { absent: replaced(patch.absent) }),
    ...(patch.callUps && { callUps: replaced(patch.callUps) }),
  };
}
