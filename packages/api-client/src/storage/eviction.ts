import { STORED } from './names';

/**
 * The caches that make room for a value, in the order that they go: old seasons, the shifts of
 * played games, and then idle teams. A cache yields only to what outranks it, and a team that is in
 * use yields to nothing.
 */
export function cachesYieldingTo(name: string, stored: string[], teamIdsInUse: string[]): string[] {
  const ranks = [STORED.oldSeasons(''), STORED.shifts(''), STORED.team('')];
  const rankOf = (other: string) => {
    const rank = ranks.findIndex((prefix) => other.startsWith(prefix));
    if (rank < 0) return Infinity;
    const isInUse = teamIdsInUse.some((teamId) => other.endsWith(teamId));
    if (isInUse && other.startsWith(STORED.team(''))) return Infinity;
    return isInUse ? rank + 0.5 : rank;
  };
  return stored
    .filter((other) => rankOf(other) < rankOf(name))
    .sort((a, b) => rankOf(a) - rankOf(b));
}
