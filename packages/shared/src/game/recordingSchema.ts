import { z } from 'zod';
import { GROUPS, LINE_KEYS } from '../lines/slots';
import { gameFormatSchema } from '../schemas/format';
import { slotsSchema } from '../schemas/lineConfig';
import { benchSchema, shiftSchema } from '../schemas/session';

const playerId = z.string();
const action = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), at: z.number(), ...shape });

const tapSchema = z.discriminatedUnion('type', [
  action('start', {}),
  action('pause', {}),
  action('line', { line: z.enum(LINE_KEYS) }),
  action('sub', { playerId, replaces: playerId }),
  /** Without a spot, the player takes the group's first open one, or goes on as an extra. */
  action('on', { playerId, group: z.enum(GROUPS), spot: z.int().optional() }),
  action('off', { playerId }),
  action('sit', { playerId }),
  action('back', { playerId }),
  action('clock', { clockMs: z.int() }),
  action('earlier', { byMs: z.int() }),
  /** `runOut` first gives the rest of the period to the players on the ice. */
  action('next', { runOut: z.boolean().optional() }),
  action('end', { runOut: z.boolean().optional() }),
  action('lines', { slots: slotsSchema }),
]);
export type Tap = z.infer<typeof tapSchema>;

type Untimed<T> = T extends unknown ? Omit<T, 'at'> : never;
export type BenchAction = Untimed<Tap>;

/** The state that a recording inherits when it takes over or resumes another. */
const handoverSchema = benchSchema.pick({ onIce: true, sitting: true }).extend({
  period: z.int(),
  clockMs: z.int(),
  onIceForward: z.int(),
  onIceDefense: z.int(),
  shifts: z.array(shiftSchema.omit({ id: true, sessionId: true })),
});
export type Handover = z.infer<typeof handoverSchema>;

/** All that a device saves of a game. The clock and every shift are derived from it. */
export const recordingSchema = z.object({
  id: z.string(),
  gameId: z.string(),
  deviceId: z.string(),
  continues: z.string().nullable(),
  opening: z.object({
    at: z.number(),
    format: gameFormatSchema,
    slots: slotsSchema,
    handover: handoverSchema.optional(),
  }),
  taps: z.array(tapSchema),
  /** The latest time seen, from which the game carries on if the wall clock is set back. */
  seenAt: z.number(),
  /** How far the wall clock has been set back. Every `at` is wall time plus this. */
  setBackMs: z.number(),
});
export type Recording = z.infer<typeof recordingSchema>;
