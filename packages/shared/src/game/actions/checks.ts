import { Refusal } from '../../refusal';
import type { Action } from '../../schemas/entry';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import type { Replay } from '../bench/replay';
import { lastOf, marksOf, onTheSecond, playedAt } from '../clock/marks';
import type { ClockReading } from '../spans';
import { formatClock } from '../text/clockText';
import { periodName } from '../text/periodNames';

function mustBeOnTheClock(format: GameFormat, { period, clockMs }: ClockReading): void {
  const lengthMs = periodLengthMs(format, period);
  if (lengthMs === 0) throw new Refusal(422, `This game has no period ${period}`, 'period');
  if (clockMs > lengthMs) {
    const message = `The ${periodName(format, period)} is ${formatClock(lengthMs)} long`;
    throw new Refusal(422, message, 'clockMs');
  }
}

/** How much had been played at a reading. Throws unless the game's taps have reached it. */
export function playedAtTapped(
  { format, marks }: Replay,
  reading: ClockReading,
  now: number,
): number {
  mustBeOnTheClock(format, reading);
  const own = marksOf(marks, reading.period);
  const playedMs = onTheSecond(periodLengthMs(format, reading.period) - reading.clockMs);
  const last = own.at(-1);
  if (reading.period > lastOf(marks).period || (last && playedMs > playedAt(last, now)))
    throw new Refusal(422, 'The game didn’t get that far', 'clockMs');
  if (playedMs < (own[0]?.playedMs ?? Infinity))
    throw new Refusal(
      422,
      'That stretch has shifts but no changes. Correct the shifts.',
      'clockMs',
    );
  return playedMs;
}

/** Throws the `Refusal` to show if what a coach entered can't be so. Any stored entry is readable. */
export function mustBeSoundAction(replay: Replay, action: Action): void {
  const { format, bench } = replay;
  if ((action.type === 'set' || action.type === 'fit') && !action.when)
    mustBeOnTheClock(format, { period: bench.period, clockMs: action.clockMs });
  if (action.type === 'claim' && action.rink) {
    if (action.rink.period < bench.period)
      throw new Refusal(422, 'The recording is already past that period', 'period');
    mustBeOnTheClock(format, action.rink);
  }
  if (action.type === 'format' && periodLengthMs(action.format, bench.period) === 0)
    throw new Refusal(409, 'A period that has begun can’t be removed', 'format');
}
