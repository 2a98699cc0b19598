export interface ClockReading {
  period: number;
  clockMs: number;
}

/** A stretch of one period. The clock counts down, so it starts at the higher reading. */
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

/** What is left of a span outside the cuts. */
export function without<T extends Span>(span: T, cuts: readonly Span[]): T[] {
  let pieces = [span];
  for (const { period, startClockMs, endClockMs } of cuts) {
    if (
      period !== span.period ||
      endClockMs >= span.startClockMs ||
      startClockMs <= span.endClockMs
    )
      continue;
    pieces = pieces.flatMap((piece) =>
      [
        { ...piece, endClockMs: Math.max(piece.endClockMs, startClockMs) },
        { ...piece, startClockMs: Math.min(piece.startClockMs, endClockMs) },
      ].filter((part) => lengthOf(part) > 0),
    );
  }
  return pieces;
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
