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

/** Milliseconds since 1970, by the server's clock as far as the device knows it. */
const instant = (label: string) => integerBetween(label, Date.UTC(1900, 0), Date.UTC(3000, 0) - 1);

const stampSchema = z.object({
  id: idField('id'),
  sessionId: idField('sessionId'),
  userId: idField('userId'),
  deviceId: z.string().regex(/^[^\p{Cc}\p{Cs}]{1,100}$/u, 'deviceId must be 1 to 100 characters'),
  at: instant('at'),
  /** Orders entries of one millisecond. */
  serial: integerBetween('serial', 0, 1_000_000_000),
  /** The first entry of the same action. They are undone together. */
  partOf: idField('partOf').optional(),
  /** Who uploaded it, if that was not its author. Only the server sets it. */
  sentBy: idField('sentBy').optional(),
});

const entry = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  stampSchema.extend({ type: z.literal(type), ...shape });

const entryId = idField('A named entry');
const ids = (label: string, max: number) => z.array(idField(label)).max(max);
const entryIds = ids('A named entry', LIMITS.entriesPerGame);
const taps = z.array(tapSchema).min(1).max(LIMITS.tapsPerChange);
const clockMs = clockReading('clockMs');
const offsetMs = (label: string) => integerBetween(label, -LONGEST_PERIOD_MS, LONGEST_PERIOD_MS);
const plainShift = shiftSchema.omit({ sessionId: true });

/** The moment meant, in an entry that was made afterwards. */
const when = instant('when').optional();

/** What a fit decided: pairs of how long ago, and how much had been played by then, oldest first. */
const spreadSchema = z
  .array(
    z.tuple([
      integerBetween('A spread’s time', 0, Number.MAX_SAFE_INTEGER),
      clockReading('A spread’s play'),
    ]),
  )
  .min(1)
  .max(LIMITS.pointsPerSpread);
export type Spread = z.infer<typeof spreadSchema>;
const spread = spreadSchema.optional();

/** How a period with time left, or run past 0:00, is closed. Left out, it ends as it stands. */
const closing = { finish: z.enum(['fit', 'runOut']).optional(), spread, when };

/** A point of a period, counted from its beginning. With `when`, it moves as the taps around it do. */
const pointSchema = z.object({ period, playedMs: clockReading('playedMs'), when });
export type Point = z.infer<typeof pointSchema>;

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

  entry('start', { when }),
  entry('pause', {}),
  entry('set', { clockMs, when }),
  /** Positive puts time back on the clock. */
  entry('nudge', { byMs: offsetMs('byMs') }),
  entry('fit', { clockMs, spread, when }),
  entry('next', closing),
  entry('end', closing),
  entry('change', { taps }),
  entry('claim', {
    duties: z.array(z.enum(DUTIES)).min(1).max(DUTIES.length),
    /** Where a takeover finds the game. */
    rink: z
      .object({ period, clockMs, onIce: onIceSchema, running: z.boolean().optional() })
      .optional(),
  }),

  entry('format', { format: gameFormatSchema }),
  entry('missed', { ...pointSchema.shape, taps }),
  /** Each offset is from where the entry was tapped, so that the same mend made twice is one. */
  entry('retime', {
    moves: z.array(z.object({ entryId, earlierMs: offsetMs('earlierMs'), when })).max(200),
  }),
  entry('replace', { entryId, taps }),
  entry('remove', { entryIds }),
  /** A player was, or was not, on the ice. A later mend of one of `changeIds` overrides it. */
  entry('correct', {
    playerId: idField('playerId'),
    was: z.enum(['on', 'inNet', 'off']),
    from: pointSchema,
    to: pointSchema,
    changeIds: ids('A named entry', 2),
  }),
  /** With `keepsEnd`, a shift that the taps made still ends where they end it. */
  entry('saveShift', { shift: plainShift.extend({ endClockMs: clockMs }), keepsEnd: z.boolean() }),
  entry('deleteShift', { shiftId: idField('shiftId') }),
  /** With `onlyOwn`, it takes this device's part, and otherwise the whole session. */
  entry('discard', { onlyOwn: z.boolean().optional() }),
  entry('undo', { entryIds }),
]);
export type Entry = z.infer<typeof entrySchema>;
export type EntryOf<Type extends Entry['type']> = Extract<Entry, { type: Type }>;

type Unstamped<T> = T extends unknown ? Omit<T, keyof typeof stampSchema.shape> : never;
/** What an entry says, without who said it and when. */
export type Action = Unstamped<Entry>;
export type ActionOf<Type extends Entry['type']> = Extract<Action, { type: Type }>;
