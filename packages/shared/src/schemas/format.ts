import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Team } from './team';

const LENGTH_RULE = `A period lasts from 1 second to ${LIMITS.periodMinutes} minutes`;
const lengthSec = z
  .int({ error: LENGTH_RULE })
  .min(1, LENGTH_RULE)
  .max(LIMITS.periodMinutes * 60, LENGTH_RULE);
const PERIODS_RULE = `A game has from 1 to ${LIMITS.periods} periods`;
const OVERTIMES_RULE = `A game has from 0 to ${LIMITS.overtimes} overtimes`;
const SHIFT_RULE = 'A shift lasts from 10 seconds to 10 minutes';
const PENALTY_RULE = 'A penalty lasts from 10 seconds to 20 minutes';
const penaltySec = z.int({ error: PENALTY_RULE }).min(10, PENALTY_RULE).max(1200, PENALTY_RULE);

/** By position, even time, and no positions. */
export const ROTATIONS = ['position', 'even', 'pool'] as const;
export type Rotation = (typeof ROTATIONS)[number];

export const skatersSchema = z.literal([5, 4, 3], { error: 'A side has 5, 4 or 3 skaters' });
export type Skaters = z.infer<typeof skatersSchema>;

export const gameFormatSchema = z.object(
  {
    periodsSec: z
      .array(lengthSec, { error: PERIODS_RULE })
      .min(1, PERIODS_RULE)
      .max(LIMITS.periods, PERIODS_RULE),
    overtimesSec: z
      .array(lengthSec, { error: OVERTIMES_RULE })
      .max(LIMITS.overtimes, OVERTIMES_RULE),
    skaters: skatersSchema.optional(),
    rotation: z.enum(ROTATIONS, { error: 'The rotation is position, even or pool' }).optional(),
    shiftSec: z.int({ error: SHIFT_RULE }).min(10, SHIFT_RULE).max(600, SHIFT_RULE).optional(),
    minorSec: penaltySec.optional(),
    majorSec: penaltySec.optional(),
    misconductSec: penaltySec.optional(),
  },
  { error: 'The format needs periodsSec and overtimesSec' },
);
export type GameFormat = z.infer<typeof gameFormatSchema>;

export const STANDARD_FORMAT: GameFormat = { periodsSec: [1200, 1200, 1200], overtimesSec: [300] };

/** A format's settings, with the usual value for each that it leaves out. */
export const settingsOf = ({
  skaters = 5,
  rotation = 'position',
  shiftSec = 60,
  minorSec = 120,
  majorSec = 300,
  misconductSec = 600,
}: GameFormat) => ({ skaters, rotation, shiftSec, minorSec, majorSec, misconductSec });

/** The format that a game starts with. Until a rotation is chosen, a youth team's is even time. */
export const formatForTeam = (format: GameFormat, { level }: Pick<Team, 'level'>): GameFormat => ({
  ...format,
  rotation: format.rotation ?? (level === 'youth' ? 'even' : 'position'),
});

/** Periods count from 1, and overtimes follow on. A period that the game lacks has no length. */
export const periodLengthMs = (format: GameFormat, period: number): number =>
  (format.periodsSec[period - 1] ??
    format.overtimesSec[period - 1 - format.periodsSec.length] ??
    0) * 1000;
