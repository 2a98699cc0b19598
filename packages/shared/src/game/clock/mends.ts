import type { EntryOf } from '../../schemas/entry';
import { lastOf, onTheSecond, playedAt, type Mark } from './marks';

type Placed = Omit<Mark, 'at' | 'running'>;

/** Puts a change among a period's marks, as though it had been tapped there. */
function place(marks: Mark[], change: Placed, now: number): void {
  const last = lastOf(marks);
  const inPeriod = marks.filter(({ period }) => period === change.period);
  const first = inPeriod[0];
  if (!first) return;
  const endMs = last.period === change.period ? playedAt(last, now) : lastOf(inPeriod).playedMs;
  const wantedMs = Math.min(Math.max(change.playedMs, first.playedMs), endMs);

  // Within one second of the clock, changes keep the order in which they were entered.
  const comesLater = (mark: Mark) =>
    (onTheSecond(mark.playedMs) - onTheSecond(wantedMs) || mark.entry.at - change.entry.at) > 0;
  const after = inPeriod.slice(1).find(comesLater);
  const index = after ? marks.indexOf(after) : marks.indexOf(lastOf(inPeriod)) + 1;
  const before = marks[index - 1] as Mark;
  const playedMs = Math.min(Math.max(wantedMs, before.playedMs), after?.playedMs ?? endMs);
  const wallPerMs = after ? (after.at - before.at) / (after.playedMs - before.playedMs || 1) : 1;
  const at = before.at + Math.round((playedMs - before.playedMs) * wallPerMs);
  marks.splice(index, 0, { ...change, at, playedMs, running: before.running });
}

const indexOfChange = (marks: readonly Mark[], entryId: string) =>
  marks.findIndex(
    ({ entry }) => entry.id === entryId && (entry.type === 'change' || entry.type === 'missed'),
  );

export function addMissed(marks: Mark[], entry: EntryOf<'missed'>): void {
  const { period, playedMs, taps } = entry;
  place(marks, { entry, period, playedMs, taps }, entry.at);
}

export function retime(marks: Mark[], entry: EntryOf<'retime'>): void {
  for (const { entryId, earlierMs } of entry.moves) {
    const index = indexOfChange(marks, entryId);
    const mark = marks[index];
    if (!mark) continue;
    marks.splice(index, 1);
    const playedMs = mark.playedMs - earlierMs + (mark.earlierMs ?? 0);
    place(marks, { ...mark, playedMs, earlierMs }, entry.at);
  }
}

export function replace(marks: Mark[], { entryId, taps }: EntryOf<'replace'>): void {
  const index = indexOfChange(marks, entryId);
  const mark = marks[index];
  if (mark) marks[index] = { ...mark, taps, duties: undefined };
}
