import { format1Snapshot, type Entry, type Game } from '@hlm/shared';
import { z } from 'zod';
import type { GameLogs } from '../../logs/gameLogs';
import type { SyncContext } from '../../sync/state';
import { outboxSchema, type Outbox } from '../../sync/writes';
import { STORED } from '../names';
import { entriesOfRecording, entriesOfWrite } from './entries';
import {
  cachedSessionsSchema,
  queuedSchema,
  recordingSchema,
  type Format1Queued,
  type GameWrite,
} from './schemas';

/** Format 1 moved a sound recording under `unreadable/` after a single failed read. */
const RECORDING = /^(unreadable\/\d+\/)?recording\//;
const CACHE = /^shifts\/|^shift-cache$/;

const eitherOutboxSchema = z.object({
  queue: queuedSchema.array(),
  refused: outboxSchema.shape.refused.element
    .extend({ write: queuedSchema.shape.write, dependants: queuedSchema.array() })
    .array(),
});

const isGameWrite = (queued: Format1Queued): queued is Format1Queued & { write: GameWrite } =>
  ['putShift', 'deleteShift', 'uploadRecording'].includes(queued.write.type);

/**
 * Reads the outbox, and turns whatever format 1 stored of games into logs. The old values go only
 * once the logs are saved. Running it twice makes the same entries.
 */
export async function migrateFormat1(
  { storage, store, user, deviceId }: SyncContext,
  logs: GameLogs,
): Promise<Outbox> {
  const names = await storage.names();
  const { queue = [], refused = [] } =
    (await storage.read(STORED.outbox, eitherOutboxSchema)) ?? {};
  const teams = Object.values(store.getState().confirmed);
  const rosterOf = (teamId: string) => store.getState().confirmed[teamId]?.players ?? [];
  const add = (teamId: string, game: Game, entries: Entry[], isSent: boolean) =>
    logs.add(logs.hold(teamId, game), entries, isSent ? 'server' : 'device');
  const findGame = (gameId: string) =>
    logs.get(gameId) ??
    teams
      .flatMap(({ team, games }) => games.map((game) => ({ teamId: team.id, game })))
      .find(({ game }) => game.id === gameId);
  const migrated = names.filter((name) => CACHE.test(name));

  for (const name of names.filter((other) => RECORDING.test(other))) {
    const local = await storage.read(name, recordingSchema.optional().catch(undefined));
    if (!local) continue;
    migrated.push(name);
    if (local.version === 0) continue;
    const entries = entriesOfRecording(local, user.id, rosterOf(local.teamId));
    const isSent =
      local.uploadedVersion >= local.version && local.recording.taps.at(-1)?.type === 'end';
    await add(local.teamId, local.game, entries, isSent);
  }

  for (const name of names.filter((other) => other.startsWith('shifts/'))) {
    for (const session of (await storage.readCache(name, cachedSessionsSchema)) ?? []) {
      const found = findGame(session.gameId);
      if (found)
        await add(
          found.teamId,
          found.game,
          [format1Snapshot(session, rosterOf(found.teamId))],
          true,
        );
    }
  }

  const gameWrites = [...refused.flatMap((entry) => [entry, ...entry.dependants]), ...queue].filter(
    isGameWrite,
  );
  for (const [serial, queued] of gameWrites.entries()) {
    const found = findGame(queued.write.gameId);
    const entries = entriesOfWrite(queued, queued.write, { userId: user.id, deviceId }, serial);
    if (found && entries.length > 0) await add(found.teamId, found.game, entries, false);
  }

  const isEdit = (queued: Format1Queued) => !isGameWrite(queued);
  const freed = refused.filter(isGameWrite).flatMap(({ dependants }) => dependants);
  const outbox = {
    queue: [...freed, ...queue].filter(isEdit),
    refused: refused
      .filter(isEdit)
      .map((entry) => ({ ...entry, dependants: entry.dependants.filter(isEdit) })),
  } as Outbox;
  await storage.saved();
  if (store.getState().unsaved.length === 0) {
    if (gameWrites.length > 0) await storage.write(STORED.outbox, outbox);
    await Promise.all(migrated.map((name) => storage.remove(name)));
  }
  return outbox;
}
