import type { Closing } from '../advice/periodEnd';
import { aheadOfRinkMs, type Matching } from '../advice/rinkReading';
import type { Replay } from '../bench/replay';
import { clockAt } from '../clock/timeline';
import { formatClock, formatDuration } from './clockText';
import { periodName } from './periodNames';

/** What matching the rink's clock at `at` does to the game so far. */
export function describeMatching(replay: Replay, { type, clockMs }: Matching, at: number): string {
  const aheadMs = aheadOfRinkMs(replay, clockMs, at);
  if (Math.abs(aheadMs) < 1000) return 'The clocks agree';
  const length = formatDuration(Math.abs(aheadMs));
  if (type === 'set')
    return aheadMs > 0 ? `Took ${length} off this shift` : `Added ${length} to this shift`;
  return aheadMs > 0
    ? `Spread ${length} over the period`
    : `Added the ${length} that the clock missed`;
}

/** What closing the period at `at` does to it. */
export function describeClosing(replay: Replay, { finish }: Closing, at: number): string {
  const { period, clockMs } = clockAt(replay, at);
  const name = `The ${periodName(replay.format, period)}`;
  if (finish === 'fit') return `${name} was fitted to the horn`;
  return `${name} ended at ${formatClock(finish ? 0 : clockMs)}`;
}
