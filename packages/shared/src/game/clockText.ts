import { z } from 'zod';
import { gameFormatSchema, type GameFormat } from '../schemas/format';
import type { ClockReading } from './stints';

const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The game clock rounds up, so it shows 0:00 only when time has run out. */
export const formatClock = (ms: number): string => minutesAndSeconds(Math.ceil(ms / 1000));

/** Totals and averages round down, as in the NHL's reports. */
export const wholeSeconds = (ms: number): number => Math.floor(ms / 1000);

export const formatDuration = (ms: number | null): string =>
  ms === null ? '–' : minutesAndSeconds(wholeSeconds(ms));

/** Reads `12:34`, `12.34`, `12 34` and `1234`. As on a scoreboard, `45` is 45 seconds. */
export function parseClock(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  const [, minutes, seconds] =
    /^(\d{0,2})\s*[:.,\s]\s*([0-5]\d)$/.exec(text) ?? /^(\d{0,2}?)([0-5]\d|^\d)$/.exec(text) ?? [];
  return seconds === undefined ? null : (Number(minutes) * 60 + Number(seconds)) * 1000;
}

/** A typed clock reading, in milliseconds. */
export const clockField = z
  .string()
  .transform(parseClock)
  .pipe(z.int({ error: 'Enter minutes and seconds, such as 12:34' }));

/** A period's typed length, in seconds: whole minutes, or minutes and seconds. */
export const periodLengthField = z
  .string()
  .transform((typed) =>
    /^\s*\d{1,3}\s*$/.test(typed) ? Number(typed) * 60 : (parseClock(typed) ?? NaN) / 1000,
  )
  .pipe(z.int({ error: 'Enter minutes, such as 15' }))
  .pipe(gameFormatSchema.shape.periodsSec.element);

export const periodLengthText = (seconds: number): string =>
  minutesAndSeconds(seconds).replace(/:00$/, '');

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
