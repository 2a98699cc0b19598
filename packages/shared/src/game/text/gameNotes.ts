import { periodLengthMs, type GameFormat } from '../../schemas/format';
import { gapsOf, type PlayedGame } from '../corrections/playedGame';
import { groupBy, lengthOf, sum, type Span } from '../spans';
import { untrackedMs } from '../totals/summary';
import { formatClock } from './clockText';
import { doorName, inWords } from './entryText';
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
  const { format, periods, isLive } = game;
  const played = periods.filter((period) => lengthOf(period) > 0);
  const last = played.at(-1);
  const reached = last && describeReading(format, { ...last, clockMs: last.endClockMs });
  const stop =
    last?.endClockMs === 0 ? `after the ${periodName(format, last.period)}` : `at ${reached}`;
  const gaps = [...groupBy(gapsOf(game), ({ door }) => door)].map(([door, spans]) => {
    const isAll = sum(spans.map(lengthOf)) === sum(played.map(lengthOf));
    const where = isAll
      ? `the ${isLive ? 'game so far' : 'whole game'}`
      : inWords(spans.map((span) => describeStretch(format, span)));
    return door
      ? `Partial: no record of the ${doorName(door)} has arrived for ${where}.`
      : `Partial: nobody recorded ${where}.`;
  });
  const fitted = played
    .filter(({ isFitted }) => isFitted)
    .map(({ period }) => `the ${periodName(format, period)}`);
  const fittedIn =
    fitted.length > 1 && fitted.length === played.length ? '' : ` in ${inWords(fitted)}`;
  return [
    !isCounted && 'This is not the recording that counts for the game.',
    isLive && `Live: ${reached ? `totals up to ${reached}` : 'no time has been played yet'}.`,
    ...gaps,
    untrackedMs(game) > 0 && `Partial: the recording ends ${stop}.`,
    !isLive && !last && 'Partial: no record of the clock has arrived.',
    fitted.length > 0 && `Fitted to the rink’s clock${fittedIn}, so times are estimates.`,
  ].filter((note) => typeof note === 'string');
}
