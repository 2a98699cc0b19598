import type { Entry } from '../../schemas/entry';

export const inLogOrder = (a: Entry, b: Entry): number =>
  a.at - b.at || a.serial - b.serial || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

/** The entries, in order, that are neither undone nor removed. An undo can itself be undone. */
export function standingEntries(entries: readonly Entry[]): Entry[] {
  const voided = new Set<string>();
  const standing: Entry[] = [];
  for (const entry of [...entries].reverse()) {
    if (voided.has(entry.id)) {
      // The clock did stop there, and the coach has been starting and pausing it since.
      if (entry.type === 'next' || entry.type === 'end') standing.push({ ...entry, type: 'pause' });
      continue;
    }
    if (entry.type === 'undo' || entry.type === 'remove')
      for (const entryId of entry.entryIds) voided.add(entryId);
    standing.push(entry);
  }
  return standing.reverse();
}
