import { idsNamedIn } from '../../namedIds';
import { resumed } from '../../resumed';
import type { Entry, EntryOf } from '../../schemas/entry';
import { isBackdated } from './entryKinds';

/** From the last entry back, since an undo can itself be undone. */
function standingAmong(entries: readonly Entry[]): Entry[] {
  const voided = new Set<string>();
  const retimed = new Set<string>();
  const replaced = new Map<string, Entry>();
  const isOverridden = ({ changeIds, playerId }: EntryOf<'correct'>) =>
    changeIds.some((id) => {
      const replacement = replaced.get(id);
      const dropsPlayer = replacement && !idsNamedIn(replacement).includes(playerId);
      return voided.has(id) || retimed.has(id) || dropsPlayer;
    });

  const kept: Entry[] = [];
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index] as Entry;
    if (voided.size > 0 && (voided.has(entry.id) || voided.has(entry.partOf ?? ''))) {
      // The clock did stop there, and the coach has been starting and pausing it since.
      const stoppedClock = (entry.type === 'next' || entry.type === 'end') && !isBackdated(entry);
      if (stoppedClock) kept.push({ ...entry, type: 'pause' });
      continue;
    }
    if (entry.type === 'undo' || entry.type === 'remove')
      for (const entryId of entry.entryIds) voided.add(entryId);
    else if (entry.type === 'retime') for (const { entryId } of entry.moves) retimed.add(entryId);
    else if (entry.type === 'replace' && !replaced.has(entry.entryId))
      replaced.set(entry.entryId, entry);
    if (entry.type !== 'correct' || !isOverridden(entry)) kept.push(entry);
  }
  return kept.reverse();
}

const LOOKS_BACK: Entry['type'][] = ['undo', 'remove', 'retime', 'replace'];

const standing = resumed(
  (added: readonly Entry[], before: Entry[] | undefined, all: readonly Entry[]) =>
    before && !added.some(({ type }) => LOOKS_BACK.includes(type))
      ? before.concat(added)
      : standingAmong(all),
);

/** The entries, in order, that nothing later has undone, removed or overridden. */
export const withoutUndone = (entries: readonly Entry[]): Entry[] => standing(entries, entries);
