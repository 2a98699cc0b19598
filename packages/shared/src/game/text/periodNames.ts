import type { GameFormat } from '../../schemas/format';
import type { ClockReading } from '../spans';
import { formatClock, minutesAndSeconds } from './clockText';

const ordinal = (count: number) => `${count}${['st', 'nd', 'rd'][count - 1] ?? 'th'}`;

/** "2nd period", "1st half", "overtime" or "2nd overtime". */
export function periodName({ periodsSec }: GameFormat, period: number): string {
  const overtime = period - periodsSec.length;
  if (overtime > 0) return overtime === 1 ? 'overtime' : `${ordinal(overtime)} overtime`;
  return `${ordinal(period)} ${periodsSec.length === 2 ? 'half' : 'period'}`;
}

/** "12:34 in the 2nd period". */
export const describeReading = (format: GameFormat, { period, clockMs }: ClockReading): string =>
  `${formatClock(clockMs)} in the ${periodName(format, period)}`;

/** "P2", "H1", "OT" or "OT2". */
export function periodShortName({ periodsSec }: GameFormat, period: number): string {
  const overtime = period - periodsSec.length;
  if (overtime > 0) return overtime === 1 ? 'OT' : `OT${overtime}`;
  return `${periodsSec.length === 2 ? 'H' : 'P'}${period}`;
}

/** Each of a game's periods, as a picker's options. */
export const periodOptions = (format: GameFormat) =>
  [...format.periodsSec, ...format.overtimesSec].map((_, index) => ({
    value: String(index + 1),
    label: periodName(format, index + 1),
  }));

/** "3 × 20:00, OT 5:00" or "12:00, 12:00, 15:00, no OT". */
export function describeFormat({ periodsSec, overtimesSec }: GameFormat): string {
  const describe = (lengths: number[]) => {
    const texts = lengths.map(minutesAndSeconds);
    return texts.length > 1 && new Set(texts).size === 1
      ? `${texts.length} × ${texts[0]}`
      : texts.join(', ');
  };
  return `${describe(periodsSec)}, ${overtimesSec.length ? `OT ${describe(overtimesSec)}` : 'no OT'}`;
}
