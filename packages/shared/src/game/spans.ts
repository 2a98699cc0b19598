export interface ClockReading {
  period: number;
  clockMs: number;
}

/** A stretch of one period. The clock counts down, so it starts at the higher reading. Past 0:00, readings are negative. */
export interface Span {
  period: number;
  startClockMs: number;
  endClockMs: number;
}

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const lengthOf = (span: Span): number => span.startClockMs - span.endClockMs;

export const inPlayingOrder = (a: Span, b: Span): number =>
  a.period - b.period || b.startClockMs - a.startClockMs;

/** What is left of a span outside the cuts, which are in playing order. */
export function without<T extends Span>(span: T, cuts: readonly Span[]): T[] {
  const pieces: T[] = [];
  let startClockMs = span.startClockMs;
  for (const cut of cuts) {
    if (cut.period !== span.period || cut.endClockMs >= startClockMs) continue;
    if (cut.startClockMs <= span.endClockMs) break;
    if (cut.startClockMs < startClockMs)
      pieces.push({ ...span, startClockMs, endClockMs: cut.startClockMs });
    startClockMs = cut.endClockMs;
  }
  if (startClockMs === span.startClockMs) return [span];
  return startClockMs > span.endClockMs ? [...pieces, { ...span, startClockMs }] : pieces;
}

/** The fewest spans that cover the same time, in playing order. */
export function unionOf(spans: readonly Span[]): Span[] {
  const union: Span[] = [];
  for (const { period, startClockMs, endClockMs } of [...spans].sort(inPlayingOrder)) {
    const last = union.at(-1);
    if (last?.period === period && startClockMs >= last.endClockMs)
      last.endClockMs = Math.min(last.endClockMs, endClockMs);
    else union.push({ period, startClockMs, endClockMs });
  }
  return union;
}

/** How many of a sorted list's items come before the first for which `isLater` holds. */
export function countBefore<T>(sorted: readonly T[], isLater: (item: T) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isLater(sorted[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export const overlapMs = (a: Span, b: Span): number =>
  a.period === b.period
    ? Math.max(0, Math.min(a.startClockMs, b.startClockMs) - Math.max(a.endClockMs, b.endClockMs))
    : 0;

export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items)
    if (!groups.get(keyOf(item))?.push(item)) groups.set(keyOf(item), [item]);
  return groups;
}

/** Totals and averages round down, as in the NHL's reports. */
export const wholeSeconds = (ms: number): number => Math.floor(ms / 1000);
