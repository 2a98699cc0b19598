import { isOfLog, STORED } from './names';

export interface StorageUse {
  /** Teams that are open, or have unsent changes. */
  teamIdsInUse: string[];
  /** Games whose logs the server has, the least recently used first. */
  cachedGameIds: string[];
}

const NEVER_YIELDS = Infinity;

/** Old seasons and idle teams' played games go first, then games' logs, and then idle teams. */
function rankOf(name: string, { teamIdsInUse, cachedGameIds }: StorageUse): number {
  const isInUse = teamIdsInUse.some((teamId) => name.endsWith(teamId));
  if (name.startsWith(STORED.oldSeasons(''))) return isInUse ? 1 : 0;
  if (name.startsWith(STORED.playedGames(''))) return isInUse ? NEVER_YIELDS : 0.5;
  if (name.startsWith(STORED.team(''))) return isInUse ? NEVER_YIELDS : 3;
  const age = cachedGameIds.findIndex((gameId) => isOfLog(name, gameId));
  return age < 0 ? NEVER_YIELDS : 2 + age / cachedGameIds.length;
}

/** The caches that make room for a value, in the order that they go. Each yields only to a higher rank. */
export function cachesYieldingTo(name: string, stored: string[], use: StorageUse): string[] {
  return stored
    .filter((other) => rankOf(other, use) < rankOf(name, use))
    .sort((a, b) => rankOf(a, use) - rankOf(b, use) || (a < b ? -1 : 1));
}
