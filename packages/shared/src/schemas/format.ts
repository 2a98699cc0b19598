import { z } from 'zod';
import { LIMITS } from '../limits';

const LENGTH_RULE = `A period lasts from 1 second to ${LIMITS.periodMinutes} minutes`;
const lengthSec = z
  .int({ error: LENGTH_RULE })
  .min(1, LENGTH_RULE)
  .max(LIMITS.periodMinutes * 60, LENGTH_RULE);
const PERIODS_RULE = `A game has from 1 to ${LIMITS.periods} periods`;
const OVERTIMES_RULE = `A game has from 0 to ${LIMITS.overtimes} overtimes`;

export const gameFormatSchema = z.object(
  {
    periodsSec: z
      .array(lengthSec, { error: PERIODS_RULE })
      .min(1, PERIODS_RULE)
      .max(LIMITS.periods, PERIODS_RULE),
    overtimesSec: z
      .array(lengthSec, { error: OVERTIMES_RULE })
      .max(LIMITS.overtimes, OVERTIMES_RULE),
  },
  { error: 'The format needs periodsSec and overtimesSec' },
);
export type GameFormat = z.infer<typeof gameFormatSchema>;

export const STANDARD_FORMAT: GameFormat = { periodsSec: [1200, 1200, 1200], overtimesSec: [300] };

/** Periods count from 1, and overtimes follow on. A period that the game lacks has no length. */
export const periodLengthMs = (format: GameFormat, period: number): number =>
  (format.periodsSec[period - 1] ??
    format.overtimesSec[period - 1 - format.periodsSec.length] ??
    0) * 1000;
