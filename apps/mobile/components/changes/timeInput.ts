import {
  formatClock,
  formatDuration,
  parseClock,
  parseReading,
  periodLengthMs,
  type Change,
  type ChangeTime,
  type PlayedGame,
} from '@hlm/shared';
import { z } from 'zod';

/** How a coach says when a change was. On either scale, more is earlier. */
export interface TimeInput {
  label: string;
  hint: string;
  leastMs: number;
  mostMs: number;
  format(ms: number): string;
  parse(typed: string): number | null;
  msOf(change: Change): number;
  timeOf(ms: number): ChangeTime;
}

/** An open period goes on past 0:00. */
export const byTheClock = ({ format, periods }: PlayedGame, period: number): TimeInput => ({
  label: 'Time on the clock',
  hint: 'The clock counts down. Type 1234 for 12:34.',
  leastMs: Math.min(0, periods[period - 1]?.endClockMs ?? 0),
  mostMs: periodLengthMs(format, period),
  format: formatClock,
  parse: parseReading,
  msOf: ({ clockMs }) => clockMs,
  timeOf: (clockMs) => ({ period, clockMs }),
});

/** A game can last longer than any clock reads. */
function parseTimeAgo(typed: string): number | null {
  const [, hundreds = 0, rest = typed] = /^\s*(\d)(\d\d[:.,]?\d\d)\s*$/.exec(typed) ?? [];
  const ms = parseClock(rest);
  return ms === null ? null : ms + Number(hundreds) * 6_000_000;
}

/** For a door that may not know the period. `now` stays fixed while the sheet is open. */
export const byTimeAgo = ({ replay }: PlayedGame, now: number): TimeInput => ({
  label: 'How long ago',
  hint: 'Minutes and seconds. Type 130 for 1:30.',
  leastMs: 0,
  mostMs: now - (replay.marks[0]?.at ?? 0),
  format: formatDuration,
  parse: parseTimeAgo,
  msOf: ({ at }) => Math.max(0, now - at),
  timeOf: (ms) => ({ when: now - ms }),
});

export const timeSchema = ({ parse }: TimeInput) =>
  z.object({
    clockMs: z
      .string()
      .transform(parse)
      .pipe(z.int({ error: 'Enter minutes and seconds, such as 12:34' })),
  });
