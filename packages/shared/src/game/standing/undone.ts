import { idsNamedIn } from '../../namedIds';
import type { Entry, EntryOf } from '../../schemas/entry';
import { isBackdated } from './entryKinds';

/**
 * The entries, in order, that nothing later has undone, removed or overridden. An undo can itself
 * be undone.
 */
export function withoutUndone(entries: readonly Entry[]): Entry[] {
  const voided = new Set<string>();
  const retimed = new Set<string>();
  const replaced = new Map<string, Entry>();
  const isOverridden = ({ changeIds, playerId }: EntryOf<'correct'>) =>
    changeIds.some((id) => {
      const replacement = replaced.get(id);
      const dropsPlayer = replacement && !idsNamedIn(replacement).includes(playerId);
      return voided.has(id) || retimed.has(id) || dropsPlayer;
    });

  const standing: Entry[] = [];
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index] as Entry;
    if (voided.size > 0 && (voided.has(entry.id) || voided.has(entry.partOf ?? ''))) {
      // The clock did stop there, and the coach has been starting and pausing it since.
      const stoppedClock = (entry.type === 'next' || entry.type === 'end') && !isBackdated(entry);
      if (stoppedClock) standing.push({ ...entry, type: 'pause' });
      continue;
    }
    if (entry.type === 'undo' || entry.type === 'remove')
      for (const entryId of entry.entryIds) voided.add(entryId);
    else if (entry.type === 'retime') for (const { entryId } of entry.moves) retimed.add(entryId);
    else if (entry.type === 'replace' && !replaced.has(entry.entryId))
      replaced.set(entry.entryId, entry);
    if (entry.type !== 'correct' || !isOverridden(entry)) standing.push(entry);
  }
  return standing.reverse();
}
