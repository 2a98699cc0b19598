import { LIMITS } from '../../limits';
import { mustFit, Refusal } from '../../refusal';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import type { Shift } from '../../schemas/shift';

type Timed = Omit<Shift, 'id' | 'sessionId'>;

function mustLieInPeriod(shift: Timed, format: GameFormat): void {
  const lengthMs = periodLengthMs(format, shift.period);
  if (lengthMs === 0) throw new Refusal(422, `This game has no period ${shift.period}`, 'period');
  if (shift.startClockMs > lengthMs) {
    throw new Refusal(422, 'A shift can’t start before its period does', 'startClockMs');
  }
  if (shift.endClockMs !== null && shift.endClockMs >= shift.startClockMs) {
    throw new Refusal(
      422,
      'The clock counts down, so a shift ends at a lower time than it starts',
      'endClockMs',
    );
  }
}

/** Each of a session's shifts lies within its period, and one player's never overlap. */
export function mustBeSoundShifts(shifts: readonly Timed[], format: GameFormat): void {
  mustFit(shifts.length, LIMITS.shiftsPerSession, 'shifts in a game');
  const offSince = new Map<string, number>();
  for (const shift of [...shifts].sort((a, b) => b.startClockMs - a.startClockMs)) {
    mustLieInPeriod(shift, format);
    const key = `${shift.playerId} ${shift.period}`;
    if (shift.startClockMs > (offSince.get(key) ?? Infinity)) {
      throw new Refusal(409, 'This overlaps another of the player’s shifts', 'startClockMs');
    }
    offSince.set(key, shift.endClockMs ?? 0);
  }
}
