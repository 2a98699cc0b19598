import { z } from 'zod';
import { LIMITS } from '../limits';
import { entrySchema } from './entry';
import { flag, idField, integerBetween, moment, requiredLine } from './fields';
import { benchSchema, clockReading, period, shiftSchema } from './shift';

/** Where a session stands. */
const progressSchema = z.object({
  gameId: idField('gameId'),
  deviceId: z.string(),
  period,
  clockMs: clockReading('clockMs'),
  running: flag('running'),
  onIceForward: integerBetween('onIceForward', 1, 4),
  onIceDefense: integerBetween('onIceDefense', 1, 3),
  startedAt: moment('startedAt'),
  endedAt: moment('endedAt').nullable(),
  version: integerBetween('version', 0, 1_000_000_000),
  /** The session that this one takes over or resumes. */
  continues: idField('continues').nullable(),
});

export const sessionSchema = progressSchema.extend({
  id: z.string(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  recordedBy: z.string(),
  updatedAt: z.string(),
  /** Of the entries that the server holds. It is empty in a copy from before there were logs. */
  digest: z.string().default(''),
});
export type GameSession = z.infer<typeof sessionSchema>;

/** An entry of `GET /games/:id/sessions`. */
export const sessionDetailSchema = sessionSchema.extend({
  bench: benchSchema,
  shifts: z.array(shiftSchema),
});
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

/** The answer of `GET /games/:id/log`. */
export const gameLogSchema = z.object({ entries: z.array(entrySchema) });

const ENTRY_LIMIT = `The limit is ${LIMITS.entriesPerGame} entries in a game`;

/** The body of `PUT /sessions/:id` from the app: any of the session's entries, in any order. */
export const logUpload = z.object({
  gameId: idField('gameId'),
  entries: z.array(entrySchema).min(1, 'Send an entry').max(LIMITS.entriesPerGame, ENTRY_LIMIT),
});
export type LogUpload = z.infer<typeof logUpload>;

const SHIFT_LIMIT = `The limit is ${LIMITS.shiftsPerSession} shifts in a game`;

/** The body of `PUT /sessions/:id` as plain shifts. */
export const plainUpload = progressSchema.extend({
  deviceId: requiredLine('deviceId', 100),
  endedAt: progressSchema.shape.endedAt.default(null),
  continues: progressSchema.shape.continues.default(null),
  version: progressSchema.shape.version.default(1),
  /** Left out, it stays as it was, or starts as the game's lines and format. */
  bench: benchSchema.optional(),
  shifts: z
    .array(shiftSchema.partial({ sessionId: true }))
    .max(LIMITS.shiftsPerSession, SHIFT_LIMIT)
    .default([]),
  removedShiftIds: z
    .array(idField('A removed shift'))
    .max(LIMITS.shiftsPerSession, SHIFT_LIMIT)
    .default([]),
  /** `shifts` is the whole list, so any other stored shift is removed. */
  whole: flag('whole').default(false),
});
export type PlainUpload = z.infer<typeof plainUpload>;
