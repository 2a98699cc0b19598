import { periodLengthMs, type GameFormat } from '../../schemas/format';
import type { PlayedGame } from '../played/playedGame';
import { lengthOf, type Span } from '../spans';
import { formatClock } from './clockText';
import { inWords } from './entryText';
import { describeReading, periodName } from './periodNames';

/** "18:26 to 13:26 in the 1st period", or "the 1st period" for all of it. */
export function describeStretch(format: GameFormat, span: Span): string {
  const period = `the ${periodName(format, span.period)}`;
  return lengthOf(span) === periodLengthMs(format, span.period)
    ? period
    : `${formatClock(span.startClockMs)} to ${formatClock(span.endClockMs)} in ${period}`;
}

/** What a reader must know before trusting a game's totals, a sentence each. */
export function gameNotes(game: PlayedGame, isCounted: boolean): string[] {
  const { format, periods, unrecorded, isLive } = game;
  const played = periods.filter((period) => lengthOf(period) > 0);
  const last = played.at(-1);
  const reached = last && describeReading(format, { ...last, clockMs: last.endClockMs });
  const gaps = unrecorded.map((span) => describeStretch(format, span));
  const fitted = played
    .filter(({ isFitted }) => isFitted)
    .map(({ period }) => `the ${periodName(format, period)}`);
  const endsEarly = !isLive && last && last.period < format.periodsSec.length;
  return [
    !isCounted && 'This is not the recording that counts for the game.',
    isLive && `Live: ${reached ? `totals up to ${reached}` : 'no time has been played yet'}.`,
    gaps.length > 0 && `Partial: nobody recorded ${inWords(gaps)}.`,
    endsEarly && `Partial: the recording ends at ${reached}.`,
    fitted.length > 0 &&
      `Fitted to the rink’s clock in ${inWords(fitted)}, so times are estimates.`,
  ].filter((note) => typeof note === 'string');
}
