import type { Entry, Point } from '../../schemas/entry';
import type { Tap } from '../../schemas/tap';
import { countBefore } from '../spans';
import { momentOf } from '../standing/entryKinds';

/** An entry, placed on the game clock. Between two marks the clock either runs or stands. */
export interface Mark {
  entry: Entry;
  /** The moment that it stands for, which for a mended change is not when it was entered. */
  at: number;
  period: number;
  /** Since the period began. It passes the period's length while the clock runs on past 0:00. */
  playedMs: number;
  /** Whether the clock runs from here on. */
  running: boolean;
  /** The clock is known to have matched the rink's here. */
  agreed?: boolean;
  /** A fit has moved it. */
  isFitted?: boolean;
  taps?: Tap[];
  /** How far it has been retimed. */
  earlierMs?: number;
}

export const lastOf = (marks: readonly Mark[]): Mark => marks.at(-1) as Mark;

export const playedAt = (mark: Mark, at: number): number =>
  mark.playedMs + (mark.running ? Math.max(0, at - mark.at) : 0);

/** The time played, to the second that the clock shows. */
export const onTheSecond = (playedMs: number): number => Math.floor(playedMs / 1000) * 1000;

/** Where the clock stands when the entry is made. */
export function markOf(marks: readonly Mark[], entry: Entry, moment = momentOf(entry)): Mark {
  const last = lastOf(marks);
  const { period, running } = last;
  const at = Math.max(moment, last.at);
  return { entry, at, period, playedMs: playedAt(last, at), running };
}

/** Where the clock stands at a moment, if nothing more is entered. */
export const markAt = (marks: readonly Mark[], at: number): Mark =>
  markOf(marks, lastOf(marks).entry, at);

/** Where a period's marks begin and end. */
export const rangeOf = (marks: readonly Mark[], period: number): [number, number] => [
  countBefore(marks, (mark) => mark.period >= period),
  countBefore(marks, (mark) => mark.period > period),
];

export const marksOf = (marks: readonly Mark[], period: number): Mark[] =>
  marks.slice(...rangeOf(marks, period));

/** Field by field, since a fit moves hundreds of marks and a spread costs ten times as much. */
export function movedTo(mark: Mark, playedMs: number, isByFit: boolean): Mark {
  const { entry, at, period, running, taps, earlierMs } = mark;
  const [agreed, isFitted] = isByFit ? [false, true] : [mark.agreed, mark.isFitted];
  return { entry, at, period, playedMs, running, agreed, isFitted, taps, earlierMs };
}

/** Time past `playedMs` never happened, so whatever was tapped in it moves there. */
export function rewind(marks: Mark[], playedMs: number): void {
  const { period } = lastOf(marks);
  for (let index = marks.length - 1; index >= 0; index--) {
    const mark = marks[index] as Mark;
    if (mark.period !== period || mark.playedMs <= playedMs) return;
    marks[index] = movedTo(mark, playedMs, false);
  }
}

/** How fast the game went on from one mark to the next. */
const paceOf = (from: Mark, to: Mark | undefined): number =>
  to?.isFitted ? (to.playedMs - from.playedMs) / (to.at - from.at || 1) : Number(from.running);

/** Where the game stood at a moment. */
export function pointAt(marks: readonly Mark[], when: number): Point {
  const index = Math.max(
    1,
    countBefore(marks, ({ at }) => at > when),
  );
  const from = marks[index - 1] as Mark;
  const to = marks[index]?.period === from.period ? marks[index] : undefined;
  const playedMs = from.playedMs + Math.round(Math.max(0, when - from.at) * paceOf(from, to));
  return { period: from.period, playedMs: Math.min(playedMs, to?.playedMs ?? playedMs), when };
}

/** Where a stored point lies now. */
export const placeOf = (marks: readonly Mark[], point: Point): Point =>
  point.when === undefined ? point : pointAt(marks, point.when);

/** A point to store, tied to its moment unless the clock jumped over it. */
export function tiedPoint(marks: readonly Mark[], period: number, playedMs: number): Point {
  const own = marksOf(marks, period);
  const index = countBefore(own, (mark) => mark.playedMs >= playedMs);
  const [from, to] = [own[index - 1], own[index]];
  const between = from && from.at + Math.ceil((playedMs - from.playedMs) / paceOf(from, to));
  // A point on a tap's own second must stay with that tap.
  const when = to && onTheSecond(to.playedMs) === playedMs ? to.at : between;
  const found = when !== undefined && Number.isFinite(when) ? pointAt(marks, when) : undefined;
  const isRight = found?.period === period && onTheSecond(found.playedMs) === playedMs;
  return { period, playedMs, ...(isRight && { when }) };
}
