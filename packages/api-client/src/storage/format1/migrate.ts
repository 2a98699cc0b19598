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
/** Corrections whose game is not on the device, as after a sign-out. */
const WAITING = 'format1/corrections';

const eitherOutboxSchema = z.object({
  queue: queuedSchema.array(),
  refused: outboxSchema.shape.refused.element
    .extend({ write: queuedSchema.shape.write, dependants: queuedSchema.array() })
    .array(),
});

type QueuedGameWrite = Format1Queued & { write: GameWrite };

const isGameWrite = (queued: Format1Queued): queued is QueuedGameWrite =>
  ['putShift', 'deleteShift', 'uploadRecording'].includes(queued.write.type);

/**
 * Turns whatever format 1 stored of games into logs. The old values go only once the logs are
 * saved, and running it twice makes the same entries.
 */
export class Format1Migration {
  private waiting: QueuedGameWrite[] = [];

  constructor(
    private readonly context: SyncContext,
    private readonly logs: GameLogs,
  ) {}

  /** Returns the outbox, of either format, without its writes to games. */
  async run(): Promise<Outbox> {
    const { storage } = this.context;
    const names = await storage.names();
    const { queue = [], refused = [] } =
      (await storage.read(STORED.outbox, eitherOutboxSchema)) ?? {};
    const gameWrites = [
      ...refused.flatMap((entry) => [entry, ...entry.dependants]),
      ...queue,
    ].filter(isGameWrite);
    const waited = names.includes(WAITING) ? await storage.read(WAITING, queuedSchema.array()) : [];
    this.waiting = [...(waited ?? []), ...gameWrites]
      .filter(isGameWrite)
      .filter(({ write }) => write.type !== 'uploadRecording');

    const migrated = names.filter((name) => CACHE.test(name));
    for (const name of names.filter((other) => RECORDING.test(other)))
      if (await this.takeRecording(name)) migrated.push(name);
    for (const name of names.filter((other) => other.startsWith('shifts/')))
      await this.takeCachedSessions(name);
    await this.takeCorrections();

    const isEdit = (queued: Format1Queued) => !isGameWrite(queued);
    const freed = refused.filter(isGameWrite).flatMap(({ dependants }) => dependants);
    const outbox = {
      queue: [...freed, ...queue].filter(isEdit),
      refused: refused
        .filter(isEdit)
        .map((entry) => ({ ...entry, dependants: entry.dependants.filter(isEdit) })),
    } as Outbox;
    if (await this.isAllSaved()) {
      if (gameWrites.length > 0) await storage.write(STORED.outbox, outbox);
      await Promise.all(migrated.map((name) => storage.remove(name)));
    }
    return outbox;
  }

  /** Call it again whenever teams have been fetched. */
  async takeCorrections(): Promise<void> {
    const { storage, user, deviceId } = this.context;
    if (this.waiting.length === 0) return;
    const left: QueuedGameWrite[] = [];
    for (const [serial, queued] of this.waiting.entries()) {
      const found = this.findGame(queued.write.gameId);
      const entries = entriesOfWrite(queued, queued.write, { userId: user.id, deviceId }, serial);
      if (found) await this.add(found, entries, 'device');
      else left.push(queued);
    }
    if (await this.isAllSaved()) this.waiting = left;
    await (this.waiting.length > 0
      ? storage.write(WAITING, this.waiting)
      : storage.remove(WAITING));
  }

  private async takeRecording(name: string): Promise<boolean> {
    const { storage, user } = this.context;
    const local = await storage.read(name, recordingSchema.optional().catch(undefined));
    // One of version 0 was only looked at.
    if (!local || local.version === 0) return !!local;
    const entries = entriesOfRecording(local, user.id, this.rosterOf(local.teamId));
    const hasEnded = local.recording.taps.at(-1)?.type === 'end';
    await this.add(
      local,
      entries,
      hasEnded && local.uploadedVersion >= local.version ? 'server' : 'device',
    );
    return true;
  }

  private async takeCachedSessions(name: string): Promise<void> {
    for (const session of (await this.context.storage.readCache(name, cachedSessionsSchema)) ??
      []) {
      const found = this.findGame(session.gameId);
      if (found)
        await this.add(found, [format1Snapshot(session, this.rosterOf(found.teamId))], 'server');
    }
  }

  private add(
    { teamId, game }: { teamId: string; game: Game },
    entries: Entry[],
    from: 'device' | 'server',
  ) {
    return this.logs.add(this.logs.hold(teamId, game), entries, from);
  }

  private findGame(gameId: string) {
    return (
      this.logs.get(gameId) ??
      Object.values(this.context.store.getState().confirmed)
        .flatMap(({ team, games }) => games.map((game) => ({ teamId: team.id, game })))
        .find(({ game }) => game.id === gameId)
    );
  }

  private rosterOf(teamId: string) {
    return this.context.store.getState().confirmed[teamId]?.players ?? [];
  }

  private async isAllSaved(): Promise<boolean> {
    await this.context.storage.saved();
    return this.context.store.getState().unsaved.length === 0;
  }
}
