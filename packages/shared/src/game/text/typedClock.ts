import { z } from 'zod';
import { gameFormatSchema } from '../../schemas/format';

const LONGEST_TYPED = 40;

/** A scoreboard's last minute: `45.3`, `9,0` or `0:08.4`. One digit after the point means tenths. */
const WITH_TENTHS = /^(?:(\d{0,2})\s*:\s*)?([0-5]?\d)[.,](\d)$/;
const WITH_SEPARATOR = /^(\d{0,2})\s*[:.,\s]\s*([0-5]\d)$/;
const DIGITS_ONLY = /^(\d{0,2}?)([0-5]\d|^\d)$/;

/** Reads `12:34`, `12.34`, `12 34`, `1234` and tenths. As on a scoreboard, `45` is 45 seconds. */
export function parseClock(typed: string): number | null {
  if (typed.length > LONGEST_TYPED) return null;
  const text = typed.normalize('NFKC').trim();
  const [, minutes = 0, seconds, tenths = 0] =
    WITH_TENTHS.exec(text) ?? WITH_SEPARATOR.exec(text) ?? DIGITS_ONLY.exec(text) ?? [];
  if (seconds === undefined) return null;
  return (Number(minutes) * 60 + Number(seconds)) * 1000 + Number(tenths) * 100;
}

/** Also reads `+3:10`, the time past 0:00, as a negative reading. */
export function parseReading(typed: string): number | null {
  const [, past, rest = ''] = /^\s*([+＋]?)(.*)$/s.exec(typed) ?? [];
  const clockMs = parseClock(rest);
  return past && clockMs ? -clockMs : clockMs;
}

/** A typed clock reading, in milliseconds. */
export const clockField = z
  .string()
  .transform(parseClock)
  .pipe(z.int({ error: 'Enter minutes and seconds, such as 12:34' }));

function parseLengthSec(typed: string): number {
  if (/^\d{1,3}$/.test(typed.trim())) return Number(typed) * 60;
  // Nobody gives a length in tenths of a second, and 12.5 could mean either.
  return WITH_TENTHS.test(typed.trim()) ? NaN : (parseClock(typed) ?? NaN) / 1000;
}

/** A period's typed length, in seconds: whole minutes, or minutes and seconds. */
export const periodLengthField = z
  .string()
  .transform(parseLengthSec)
  .pipe(z.int({ error: 'Enter minutes, such as 15' }))
  .pipe(gameFormatSchema.shape.periodsSec.element);
