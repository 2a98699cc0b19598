import { listOf } from '../chain';
import type { Replay } from '../log/replay';
import { leadingReplay } from '../log/sessions';
import type { ClockReading } from '../spans';
import { shiftsAt } from './shiftChart';

/** The joined sessions that had anyone on the ice at a reading. The first of them counts there. */
export function replaysRecording(replays: readonly Replay[], reading: ClockReading): Replay[] {
  const leading = leadingReplay(replays);
  return replays.filter((replay) => {
    const { period, clockMs, closedShifts, openShifts } = replay.bench;
    const isPastLastTap = (reading.period - period || clockMs - reading.clockMs) >= 0;
    if (replay === leading && isPastLastTap) return true;
    return shiftsAt([...listOf(closedShifts), ...openShifts], reading).length > 0;
  });
}

/** The session in which a mend at a reading counts. */
export const replayAt = (replays: readonly Replay[], reading: ClockReading): Replay =>
  replaysRecording(replays, reading)[0] ?? (leadingReplay(replays) as Replay);
