import { z } from 'zod';
import { LIMITS } from '../limits';
import { idField, integerBetween, moment } from './fields';
import { gameFormatSchema } from './format';
import {
  benchSchema,
  clockReading,
  LONGEST_PERIOD_MS,
  onIceSchema,
  period,
  shiftSchema,
} from './shift';
import { dressedSchema, lineupSchema, tapSchema } from './tap';

/** The clock goes with the periods, the goalie and penalties. F and D are the two doors. */
export const DUTIES = ['clock', 'F', 'D'] as const;
export type Duty = (typeof DUTIES)[number];

const stampSchema = z.object({
  id: idField('id'),
  sessionId: idField('sessionId'),
  userId: idField('userId'),
  deviceId: z.string().regex(/^[^\p{Cc}\p{Cs}]{1,100}$/u, 'deviceId must be 1 to 100 characters'),
  /** Milliseconds since 1970, by the server's clock as far as the device knows it. */
  at: integerBetween('at', Date.UTC(1900, 0), Date.UTC(3000, 0) - 1),
  /** Orders entries of one millisecond. */
  serial: integerBetween('serial', 0, 1_000_000_000),
});

const entry = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  stampSchema.extend({ type: z.literal(type), ...shape });

const entryId = idField('A named entry');
const ids = (label: string, max: number) => z.array(idField(label)).max(max);
const entryIds = ids('A named entry', LIMITS.entriesPerSession);
const taps = z.array(tapSchema).min(1).max(LIMITS.tapsPerChange);
const clockMs = clockReading('clockMs');
const offsetMs = (label: string) => integerBetween(label, -LONGEST_PERIOD_MS, LONGEST_PERIOD_MS);
const plainShift = shiftSchema.omit({ sessionId: true });

/** How a period with time left, or run past 0:00, is closed. Left out, it ends as it stands. */
const finish = z.enum(['fit', 'runOut']).optional();

/** One line of a game's log. docs/ice-time.md gives the meaning of each type. */
export const entrySchema = z.discriminatedUnion('type', [
  entry('open', {
    format: gameFormatSchema,
    lineup: lineupSchema,
    absentIds: ids('An absent player', LIMITS.playersPerSeason),
  }),
  /** A session uploaded as plain shifts. Snapshots apply in the order of their versions. */
  entry('snapshot', {
    version: integerBetween('version', 0, 1_000_000_000),
    period,
    clockMs,
    running: z.boolean(),
    onIceForward: integerBetween('onIceForward', 1, 4),
    onIceDefense: integerBetween('onIceDefense', 1, 3),
    startedAt: moment('startedAt'),
    endedAt: moment('endedAt').nullable(),
    continues: idField('continues').nullable(),
    bench: benchSchema,
    players: dressedSchema,
    shifts: z.array(plainShift).max(LIMITS.shiftsPerSession),
    removedShiftIds: ids('A removed shift', LIMITS.shiftsPerSession),
    whole: z.boolean(),
  }),

  entry('start', {}),
  entry('pause', {}),
  entry('set', { clockMs }),
  /** Positive puts time back on the clock. */
  entry('nudge', { byMs: offsetMs('byMs') }),
  entry('fit', { clockMs }),
  entry('next', { finish }),
  entry('end', { finish }),
  entry('change', { taps }),
  entry('claim', {
    duties: z.array(z.enum(DUTIES)).min(1).max(DUTIES.length),
    /** Where a takeover finds the game. */
    rink: z.object({ period, clockMs, onIce: onIceSchema }).optional(),
  }),

  entry('format', { format: gameFormatSchema }),
  /** `playedMs` counts from the period's beginning, so that it outlasts a change of length. */
  entry('missed', { period, playedMs: clockReading('playedMs'), taps }),
  /** Each offset is from where the entry was tapped, so that the same mend made twice is one. */
  entry('retime', {
    moves: z.array(z.object({ entryId, earlierMs: offsetMs('earlierMs') })).max(200),
  }),
  entry('replace', { entryId, taps }),
  entry('remove', { entryIds }),
  /** With `keepsEnd`, a shift that the taps made still ends where they end it. */
  entry('saveShift', { shift: plainShift.extend({ endClockMs: clockMs }), keepsEnd: z.boolean() }),
  entry('deleteShift', { shiftId: idField('shiftId') }),
  entry('discard', {}),
  entry('undo', { entryIds }),
]);
export type Entry = z.infer<typeof entrySchema>;
export type EntryOf<Type extends Entry['type']> = Extract<Entry, { type: Type }>;

type Unstamped<T> = T extends unknown ? Omit<T, keyof typeof stampSchema.shape> : never;
/** What an entry says, without who said it and when. */
export type Action = Unstamped<Entry>;
