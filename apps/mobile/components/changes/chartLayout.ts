import {
  lengthOf,
  sum,
  type ChartRow,
  type ClockReading,
  type LikelyMistake,
  type Span,
} from '@hlm/shared';

export const ROW_HEIGHT = 15;
const BAR_HEIGHT = 12;
/** The bars are drawn this wide, and stretched to the screen. */
export const CHART_WIDTH = 1000;
const BETWEEN_PERIODS = 10;

const QUARTERS = 4;

/** A period's axis: its quarters, and as many more steps as it has run past 0:00. */
export function axisOf({ period, startClockMs, endClockMs }: Span) {
  const quarters = Math.ceil((QUARTERS * (startClockMs - Math.min(0, endClockMs))) / startClockMs);
  const perStep = quarters > QUARTERS + 1 ? 2 * Math.ceil(quarters / (2 * QUARTERS)) : 1;
  const readings = Array.from(
    { length: Math.ceil(quarters / perStep) + 1 },
    (_, index) => startClockMs - (index * perStep * startClockMs) / QUARTERS,
  );
  return { readings, span: { period, startClockMs, endClockMs: readings.at(-1) ?? 0 } };
}

/** Lays periods side by side, each as wide as it is long. */
export function timeScale(periods: readonly Span[]) {
  const perMs = (CHART_WIDTH - BETWEEN_PERIODS * (periods.length - 1)) / sum(periods.map(lengthOf));
  const columns = periods.map((span, index) => ({
    ...span,
    left: perMs * sum(periods.slice(0, index).map(lengthOf)) + BETWEEN_PERIODS * index,
    width: perMs * lengthOf(span),
  }));
  return {
    columns,
    perMs,
    /** A rectangle for a path, or nothing for a span of a period that is not drawn. */
    box(span: Span, top: number, height: number): string {
      const column = columns.find(({ period }) => period === span.period);
      if (!column) return '';
      const left = column.left + perMs * (column.startClockMs - span.startClockMs);
      const width = (perMs * lengthOf(span)).toFixed(1);
      return `M${left.toFixed(1)} ${top}h${width}v${height}h-${width}z`;
    },
    readingAt(x: number): ClockReading | undefined {
      const column = columns.filter(({ left }) => left <= Math.max(0, x)).at(-1);
      if (!column) return undefined;
      const elapsedMs = Math.min(Math.max(0, x - column.left), column.width) / perMs;
      return { period: column.period, clockMs: column.startClockMs - Math.round(elapsedMs) };
    },
  };
}
export type TimeScale = ReturnType<typeof timeScale>;

/** The whole chart as one path a colour, so that drawing it costs the same for any number of shifts. */
export function chartPaths(
  rows: readonly ChartRow[],
  mistakes: readonly LikelyMistake[],
  scale: TimeScale,
) {
  const long = new Set(mistakes.flatMap((each) => (each.kind === 'longShift' ? each.shifts : [])));
  const paths = { tracks: '', doubts: '', F: '', D: '', G: '', long: '' };
  rows.forEach(({ group, shifts }, index) => {
    const bar = (span: Span) => scale.box(span, index * ROW_HEIGHT + 1.5, BAR_HEIGHT);
    paths.tracks += scale.columns.map(bar).join('');
    for (const shift of shifts)
      paths[long.has(shift) ? 'long' : shift.inNet ? 'G' : group] += bar(shift);
  });
  for (const mistake of mistakes)
    if (mistake.kind !== 'longShift')
      paths.doubts += scale.box(mistake, 0, rows.length * ROW_HEIGHT);
  return paths;
}
