import {
  coveredIds,
  gameInput,
  gamePatch,
  importInput,
  lineConfigInput,
  lineConfigPatch,
  mergeInput,
  playerInput,
  playerPatch,
  seasonInput,
  seasonPatch,
  teamInput,
  teamPatch,
} from '@hlm/shared';
import { z } from 'zod';

const id = z.string();
const covers = coveredIds.optional();
const write = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

/** Every edit that can wait in the queue. */
export const writeSchema = z.discriminatedUnion('type', [
  write('createTeam', { body: teamInput }),
  write('updateTeam', { id, body: teamPatch }),
  write('createSeason', { body: seasonInput }),
  write('updateSeason', { id, body: seasonPatch }),
  write('deleteSeason', { id, covers }),
  write('importPlayers', { seasonId: id, body: importInput }),
  write('createPlayer', { body: playerInput }),
  write('updatePlayer', { id, body: playerPatch }),
  write('deletePlayer', { id, covers }),
  write('mergePlayers', { id, body: mergeInput }),
  write('createLineConfig', { body: lineConfigInput }),
  // `before` is not sent. It brings the lines back if a colleague has deleted them.
  write('updateLineConfig', { id, body: lineConfigPatch, before: lineConfigInput.optional() }),
  write('deleteLineConfig', { id, covers }),
  write('createGame', { body: gameInput }),
  write('updateGame', { id, body: gamePatch }),
  write('deleteGame', { id }),
]);
export type Write = z.infer<typeof writeSchema>;

const queuedWriteSchema = z.object({
  /** Sent as the Idempotency-Key. */
  key: z.string(),
  teamId: z.string(),
  at: z.string(),
  write: writeSchema,
  /** What the write's subject was called, for a card that outlives it. */
  subjectName: z.string().optional(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

const refusedWriteSchema = queuedWriteSchema.extend({
  reason: z.string(),
  /** The field that the server found at fault. */
  field: z.string().optional(),
  /** Later writes that need what this one would have created, or what it found deleted. */
  dependants: z.array(queuedWriteSchema),
});
export type RefusedWrite = z.infer<typeof refusedWriteSchema>;

export const outboxSchema = z.object({
  queue: z.array(queuedWriteSchema),
  refused: z.array(refusedWriteSchema),
});
export type Outbox = z.infer<typeof outboxSchema>;
