import type { GameLineup } from '../../schemas/tap';
import { ownGroup } from '../bench/availability';
import type { PlayedShift } from '../bench/benchState';
import type { Replay } from '../log/replay';
import { inLogOrder } from '../log/standing';
import { lengthOf, without, type Span } from '../spans';

/** What is left of a shift outside the cuts. A later piece takes an id of its own. */
export const cutShift = (shift: PlayedShift, cuts: readonly Span[]): PlayedShift[] =>
  without(shift, cuts).map((piece, index) => {
    if (index === 0) return piece;
    const serial = (index % 256).toString(16).padStart(2, '0');
    return { ...piece, id: `${shift.id.slice(0, 19)}f${serial}${shift.id.slice(22)}` };
  });

/** A corrected shift stands, and the player's other shifts give way where they overlap it. */
export function withCorrections(
  recorded: PlayedShift[],
  replays: readonly Replay[],
  lineup: GameLineup,
): PlayedShift[] {
  const corrections = replays.flatMap((replay) => replay.corrections).sort(inLogOrder);
  return corrections.reduce((shifts, correction) => {
    if (correction.type === 'deleteShift')
      return shifts.filter(({ id }) => id !== correction.shiftId);
    const { shift, keepsEnd, sessionId } = correction;
    const was = shifts.find(({ id }) => id === shift.id);
    const isSame = was?.playerId === shift.playerId && was.period === shift.period;
    const saved: PlayedShift = {
      ...shift,
      sessionId,
      endClockMs: isSame && keepsEnd ? was.endClockMs : shift.endClockMs,
      inNet: isSame ? was.inNet : ownGroup(lineup, shift.playerId) === 'G',
    };
    const others = shifts
      .filter((other) => other !== was)
      .flatMap((other) => (other.playerId === saved.playerId ? cutShift(other, [saved]) : other));
    return lengthOf(saved) > 0 ? [...others, saved] : others;
  }, recorded);
}
