import {
  benchSchema,
  gameFormatSchema,
  gameSchema,
  GROUPS,
  LINE_KEYS,
  sessionDetailSchema,
  shiftSchema,
  slotsSchema,
} from '@hlm/shared';
import { z } from 'zod';
import { outboxSchema, writeSchema } from '../../sync/writes';

const id = z.string();
const typed = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });
const at = z.number();

const tapSchema = z.discriminatedUnion('type', [
  typed('start', { at }),
  typed('pause', { at }),
  typed('line', { at, line: z.enum(LINE_KEYS) }),
  typed('sub', { at, playerId: id, replaces: id }),
  typed('on', { at, playerId: id, group: z.enum(GROUPS), spot: z.int().optional() }),
  typed('off', { at, playerId: id }),
  typed('sit', { at, playerId: id }),
  typed('back', { at, playerId: id }),
  typed('clock', { at, clockMs: z.int() }),
  typed('earlier', { at, byMs: z.int() }),
  typed('next', { at, runOut: z.boolean().optional() }),
  typed('end', { at, runOut: z.boolean().optional() }),
  typed('lines', { at, slots: slotsSchema }),
]);
export type Format1Tap = z.infer<typeof tapSchema>;

const handoverSchema = benchSchema.pick({ onIce: true, sitting: true }).extend({
  period: z.int(),
  clockMs: z.int(),
  onIceForward: z.int(),
  onIceDefense: z.int(),
  shifts: z.array(shiftSchema.omit({ id: true, sessionId: true })),
});
export type Handover = z.infer<typeof handoverSchema>;

/** Under `recording/<key>`. */
export const recordingSchema = z.object({
  teamId: id,
  game: gameSchema,
  version: z.int(),
  uploadedVersion: z.int(),
  recording: z.object({
    id,
    deviceId: z.string(),
    continues: id.nullable(),
    opening: z.object({
      at,
      format: gameFormatSchema,
      slots: slotsSchema,
      handover: handoverSchema.optional(),
    }),
    taps: z.array(tapSchema),
    /** How far the wall clock was set back. Every `at` is wall time plus this. */
    setBackMs: z.number(),
  }),
});
export type Format1Recording = z.infer<typeof recordingSchema>;

/** Under `shifts/<game id>`. */
export const cachedSessionsSchema = sessionDetailSchema.array();

const gameWriteSchema = z.discriminatedUnion('type', [
  typed('putShift', { gameId: id, body: shiftSchema }),
  typed('deleteShift', { gameId: id, sessionId: id, id }),
  typed('uploadRecording', { gameId: id }),
]);
export const queuedSchema = outboxSchema.shape.queue.element.extend({
  write: z.union([writeSchema, gameWriteSchema]),
});
export type Format1Queued = z.infer<typeof queuedSchema>;
export type GameWrite = z.infer<typeof gameWriteSchema>;
