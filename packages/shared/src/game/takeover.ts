import { Refusal } from '../refusal';
import { periodLengthMs } from '../schemas/format';
import type { RecordedGame } from '../schemas/session';
import { formatClock, periodName } from './clockText';
import { openRecording, type RecordingIds } from './recording';
import type { Recording } from './recordingSchema';
import type { ClockReading } from './stints';

/** The furthest point that a recording has reached. A corrected shift may lie past its clock. */
export function furthestReading(game: RecordedGame): ClockReading {
  const period = Math.max(game.period, ...game.shifts.map((shift) => shift.period));
  const ends = game.shifts
    .filter((shift) => shift.period === period)
    .map((shift) => shift.endClockMs ?? game.clockMs);
  return { period, clockMs: Math.min(period === game.period ? game.clockMs : Infinity, ...ends) };
}

/**
 * A new recording that carries on from another at the rink's period and clock. Within one period
 * this is a clock setting. Across periods nobody knows who played the gap, so nobody gets it.
 */
export function takeOver(
  ids: RecordingIds,
  earlier: RecordedGame,
  rink: ClockReading,
  wallMs: number,
): Recording {
  const { format, slots, onIce, sitting } = earlier.bench;
  if (rink.period < furthestReading(earlier).period) {
    throw new Refusal(422, 'The recording is already past that period', 'period');
  }
  const lengthMs = periodLengthMs(format, rink.period);
  if (rink.clockMs > lengthMs) {
    throw new Refusal(
      422,
      `The ${periodName(format, rink.period)} is ${formatClock(lengthMs)} long`,
      'clockMs',
    );
  }
  const shifts = earlier.shifts
    .map(({ playerId, period, startClockMs, endClockMs }) => {
      const samePeriod = period === rink.period;
      const endMs = endClockMs ?? (samePeriod ? rink.clockMs : earlier.clockMs);
      return {
        playerId,
        period,
        startClockMs,
        endClockMs: samePeriod ? Math.max(endMs, rink.clockMs) : endMs,
      };
    })
    .filter((shift) => shift.startClockMs > shift.endClockMs)
    .sort((a, b) => a.period - b.period || b.startClockMs - a.startClockMs);
  const { onIceForward, onIceDefense } = earlier;
  const fresh = openRecording(ids, format, slots, wallMs);
  const handover = { ...rink, onIce, sitting, onIceForward, onIceDefense, shifts };
  return { ...fresh, continues: earlier.id, opening: { ...fresh.opening, handover } };
}
