/** A list that grows without being copied, so that a tap costs the same late in a game as early. */
export type Chain<T> = { latest: T; earlier: Chain<T> } | undefined;

export const append = <T>(earlier: Chain<T>, latest: T): Chain<T> => ({ latest, earlier });

/** Oldest first. With `since`, only what has been appended to that. */
export function listOf<T>(chain: Chain<T>, since?: Chain<T>): T[] {
  const items: T[] = [];
  for (let link = chain; link && link !== since; link = link.earlier) items.push(link.latest);
  return items.reverse();
}
