import {
  gameInput,
  gamePatch,
  importInput,
  lineConfigInput,
  lineConfigPatch,
  playerInput,
  playerPatch,
  seasonInput,
  seasonPatch,
  shiftSchema,
  teamInput,
  teamPatch,
} from '@hlm/shared';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

const id = z.string();
const write = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

/** Every edit that can wait in the queue. */
export const writeSchema = z.discriminatedUnion('type', [
  write('createTeam', { body: teamInput }),
  write('updateTeam', { id, body: teamPatch }),
  write('createSeason', { body: seasonInput }),
  write('updateSeason', { id, body: seasonPatch }),
  write('deleteSeason', { id }),
  write('importPlayers', { seasonId: id, body: importInput }),
  write('createPlayer', { body: playerInput }),
  write('updatePlayer', { id, body: playerPatch }),
  write('deletePlayer', { id }),
  write('createLineConfig', { body: lineConfigInput }),
  write('updateLineConfig', { id, body: lineConfigPatch }),
  write('deleteLineConfig', { id }),
  write('createGame', { body: gameInput }),
  write('updateGame', { id, body: gamePatch }),
  write('deleteGame', { id }),
  write('putShift', { gameId: id, body: shiftSchema }),
  write('deleteShift', { gameId: id, sessionId: id, id }),
  // Only a place in the order: the body is made when it is sent, so a whole game is one request.
  write('uploadRecording', { gameId: id, recordingKey: id }),
]);
export type Write = z.infer<typeof writeSchema>;
export type Edit = Exclude<Write, { type: 'uploadRecording' }>;

const queuedWriteSchema = z.object({
  /** Sent as the Idempotency-Key. */
  key: z.string(),
  teamId: z.string(),
  at: z.string(),
  write: writeSchema,
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

const refusedWriteSchema = queuedWriteSchema.extend({
  reason: z.string(),
  /** Later writes that need what this one would have created. */
  dependants: z.array(queuedWriteSchema),
});
export type RefusedWrite = z.infer<typeof refusedWriteSchema>;

export const outboxSchema = z.object({
  queue: z.array(queuedWriteSchema),
  refused: z.array(refusedWriteSchema),
});
export type Outbox = z.infer<typeof outboxSchema>;

const PATHS = {
  Team: '/teams',
  Season: '/seasons',
  Player: '/players',
  LineConfig: '/line-configs',
  Game: '/games',
};

const correctionUrl = (shiftId: string) => `/shifts/${shiftId}?correction=true`;

export function requestOf(edit: Edit): AxiosRequestConfig {
  if (edit.type === 'importPlayers')
    return { method: 'POST', url: `/seasons/${edit.seasonId}/import`, data: edit.body };
  if (edit.type === 'putShift')
    return { method: 'PUT', url: correctionUrl(edit.body.id), data: edit.body };
  if (edit.type === 'deleteShift') return { method: 'DELETE', url: correctionUrl(edit.id) };
  const path = PATHS[edit.type.replace(/^[a-z]+/, '') as keyof typeof PATHS];
  if (!('id' in edit)) return { method: 'POST', url: path, data: edit.body };
  if ('body' in edit) return { method: 'PATCH', url: `${path}/${edit.id}`, data: edit.body };
  return { method: 'DELETE', url: `${path}/${edit.id}` };
}

function createdIds(write: Write): string[] {
  if (write.type === 'createTeam') return [write.body.id, write.body.seasonId];
  if (write.type === 'importPlayers') return write.body.players.map((pick) => pick.id);
  if (write.type === 'uploadRecording') return [write.recordingKey];
  return 'body' in write && 'id' in write.body ? [write.body.id] : [];
}

/** New lines go ahead without the missing players, so that no game ever waits on a player. */
function splitLines(
  queued: QueuedWrite,
  isMissing: (value: unknown) => boolean,
  newKey: () => string,
): QueuedWrite[] {
  if (queued.write.type !== 'createLineConfig') return [queued];
  const { slots = {}, ...fields } = queued.write.body;
  if (isMissing(fields) || !isMissing(slots)) return [queued];
  const slotsWhere = (missing: boolean) =>
    Object.fromEntries(
      Object.entries(slots).filter(([, playerId]) => isMissing(playerId) === missing),
    );
  return [
    {
      ...queued,
      write: { type: 'createLineConfig', body: { ...fields, slots: slotsWhere(false) } },
    },
    {
      ...queued,
      key: newKey(),
      write: { type: 'updateLineConfig', id: fields.id, body: { slots: slotsWhere(true) } },
    },
  ];
}

/** Parts the writes behind a refused one into those that need what it would create, and the rest. */
export function partByNeed(refused: Write, later: readonly QueuedWrite[], newKey: () => string) {
  const missingIds = createdIds(refused);
  const isMissing = (value: unknown) =>
    missingIds.some((missingId) => JSON.stringify(value).includes(missingId));
  const parts = { dependants: [] as QueuedWrite[], rest: [] as QueuedWrite[] };
  for (const whole of later) {
    for (const queued of splitLines(whole, isMissing, newKey)) {
      const depends = isMissing(queued);
      if (depends) missingIds.push(...createdIds(queued.write));
      parts[depends ? 'dependants' : 'rest'].push(queued);
    }
  }
  return parts;
}

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Swaps ids wherever they occur. A value that holds none of them keeps its identity. */
export function withIdsReplaced<T>(value: T, replacements: Record<string, string>): T {
  if (Object.keys(replacements).length === 0) return value;
  const text = JSON.stringify(value);
  const replaced = text.replace(UUID, (found) => replacements[found] ?? found);
  return replaced === text ? value : JSON.parse(replaced);
}
