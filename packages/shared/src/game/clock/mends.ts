import type { EntryOf } from '../../schemas/entry';
import { countBefore } from '../spans';
import { lastOf, onTheSecond, playedAt, pointAt, rangeOf, type Mark } from './marks';

type Placed = Omit<Mark, 'at' | 'running'>;

/** Puts a change among a period's marks, as though it had been tapped there. */
function place(marks: Mark[], change: Placed, now: number): void {
  const [start, end] = rangeOf(marks, change.period);
  if (start === end) return;
  const [first, last] = [marks[start], marks[end - 1]] as [Mark, Mark];
  const endMs = last === lastOf(marks) ? playedAt(last, now) : last.playedMs;
  const wantedMs = Math.min(Math.max(change.playedMs, first.playedMs), endMs);

  // Within one second of the clock, changes keep the order in which they were entered.
  const comesLater = (mark: Mark) =>
    (onTheSecond(mark.playedMs) - onTheSecond(wantedMs) || mark.entry.at - change.entry.at) > 0;
  const isEarlier = ({ period, playedMs }: Mark) =>
    (period - change.period || playedMs - onTheSecond(wantedMs)) < 0;
  let index = Math.max(
    start + 1,
    countBefore(marks, (mark) => !isEarlier(mark)),
  );
  while (index < end && !comesLater(marks[index] as Mark)) index++;
  const [before, after] = [marks[index - 1] as Mark, index < end ? marks[index] : undefined];
  const playedMs = Math.min(Math.max(wantedMs, before.playedMs), after?.playedMs ?? endMs);
  const wallPerMs = after ? (after.at - before.at) / (after.playedMs - before.playedMs || 1) : 1;
  const at = before.at + Math.round((playedMs - before.playedMs) * wallPerMs);
  const isFitted = after?.isFitted;
  marks.splice(index, 0, { ...change, at, playedMs, running: before.running, isFitted });
}

/** Puts a change at a moment, which needs no knowledge of the clock. */
function placeAt(marks: Mark[], change: Omit<Placed, 'period' | 'playedMs'>, when: number): void {
  const { period, playedMs } = pointAt(marks, when);
  const index = Math.max(
    1,
    countBefore(marks, ({ at }) => at > when),
  );
  const { running, at } = marks[index - 1] as Mark;
  const isFitted = marks[index]?.isFitted;
  marks.splice(index, 0, {
    ...change,
    at: Math.max(at, when),
    period,
    playedMs,
    running,
    isFitted,
  });
}

const indexOfChange = (marks: readonly Mark[], entryId: string) =>
  marks.findIndex(
    ({ entry }) => entry.id === entryId && (entry.type === 'change' || entry.type === 'missed'),
  );

export function addMissed(marks: Mark[], entry: EntryOf<'missed'>): void {
  const { period, playedMs, when, taps } = entry;
  if (when === undefined) place(marks, { entry, period, playedMs, taps }, entry.at);
  else placeAt(marks, { entry, taps }, Math.min(when, entry.at));
}

export function retime(marks: Mark[], entry: EntryOf<'retime'>): void {
  for (const { entryId, earlierMs, when } of entry.moves) {
    const index = indexOfChange(marks, entryId);
    const mark = marks[index];
    if (!mark) continue;
    marks.splice(index, 1);
    const playedMs = mark.playedMs - earlierMs + (mark.earlierMs ?? 0);
    if (when === undefined) place(marks, { ...mark, playedMs, earlierMs }, entry.at);
    else placeAt(marks, { ...mark, earlierMs }, Math.min(when, entry.at));
  }
}

export function replace(marks: Mark[], { entryId, taps }: EntryOf<'replace'>): void {
  const index = indexOfChange(marks, entryId);
  const mark = marks[index];
  if (mark) marks[index] = { ...mark, taps };
}
