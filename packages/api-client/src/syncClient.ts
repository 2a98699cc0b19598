import { type ChangeSet, type Game, type Recording, type SocketPush } from '@hlm/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Http } from './http';
import { cachesYieldingTo } from './storage/eviction';
import { STORED } from './storage/names';
import { loadTeams } from './storage/storedTeams';
import { VersionedStorage, type KeyValueStorage } from './storage/versionedStorage';
import { ConfirmedCopy } from './sync/confirmedCopy';
import { setAndOverlay } from './sync/overlay';
import { Recordings } from './sync/recordings';
import { RetryLoop } from './sync/retryLoop';
import { Sender } from './sync/sender';
import { ShiftCache } from './sync/shiftCache';
import {
  deviceRecordingSchema,
  EMPTY_SYNC_STATE,
  isUploaded,
  type Author,
  type SyncContext,
  type SyncState,
} from './sync/state';
import { TeamSocket } from './sync/teamSocket';
import { WriteQueue } from './sync/writeQueue';
import { withIdsReplaced } from './sync/recordingIds';
import { outboxSchema, type Edit } from './sync/writes';

export interface SyncClientOptions {
  http: Http;
  storage: KeyValueStorage;
  user: Author;
  newId: () => string;
  WebSocket: typeof WebSocket;
  /** The client fills this store while it is open, and empties it on closing. */
  store: StoreApi<SyncState>;
  retryDelayMs?: (failures: number) => number;
}

const backOff = (failures: number) =>
  Math.min(10_000, 500 * 2 ** failures) * (0.75 + Math.random() / 2);

/** Lets an edit paint before it is sent, and before the server's answer has to be stored. */
const PAINT_FIRST_MS = 100;

/** One account's teams, queue and games on one device, kept in step with the server. */
export class SyncClient {
  private readonly context: SyncContext;
  private readonly queue: WriteQueue;
  private readonly recordings: Recordings;
  private readonly shiftCache: ShiftCache;
  private readonly confirmed: ConfirmedCopy;
  private readonly sending: RetryLoop;
  private readonly fetching: RetryLoop;
  /** Players whom an import turned out not to create. An open screen may still hold their ids. */
  private readonly replacedIds: Record<string, string> = {};
  private socket?: TeamSocket;
  private isClosing = false;
  private isClosed = false;

  private constructor(private readonly options: SyncClientOptions) {
    const { http, user, newId, store: sharedStore } = options;
    // A request still in flight at closing must not write into the next account's state.
    const store = {
      ...sharedStore,
      setState: (change: never) => (this.isClosed ? undefined : sharedStore.setState(change)),
    } as StoreApi<SyncState>;
    const storage = new VersionedStorage(options.storage, `hlm/user/${user.id}/`, {
      onHealthChange: (health) => store.setState(health),
      yieldingTo: (name, stored) => cachesYieldingTo(name, stored, this.teamIdsInUse()),
    });
    const retryDelayMs = options.retryDelayMs ?? backOff;
    const isClosed = () => this.isClosing;
    const onBehind = () => void this.fetching.run();
    this.context = { store, storage, http, user, newId, retryDelayMs, isClosed };
    this.queue = new WriteQueue(this.context);
    this.recordings = new Recordings(this.context, this.queue);
    this.shiftCache = new ShiftCache(this.context);
    this.confirmed = new ConfirmedCopy(this.context, {
      onTeamGone: (teamId) => this.forgetGamesOf(teamId),
      onBehind,
    });
    const sender = new Sender(this.context, {
      queue: this.queue,
      confirmed: this.confirmed,
      recordings: this.recordings,
      shiftCache: this.shiftCache,
      onPlayersSkipped: (replacements) => Object.assign(this.replacedIds, replacements),
    });
    // Only a fetch ends an outage, since colleagues may have written meanwhile.
    const fetchIfOffline = () => store.getState().connection === 'offline' && onBehind();
    this.sending = new RetryLoop(this.context, () => sender.sendQueue().finally(fetchIfOffline));
    this.fetching = new RetryLoop(this.context, () => this.confirmed.refresh());
  }

  /** Loads what the device holds before anything can write. It never waits for the network. */
  static async open(options: SyncClientOptions): Promise<SyncClient> {
    const syncClient = new SyncClient(options);
    await syncClient.load();
    void syncClient.refresh();
    return syncClient;
  }

  /** Shows the edit at once and queues it, or throws the `Refusal` of the rule it breaks. */
  edit(teamId: string, edit: Edit): void {
    this.queue.add(teamId, edit);
    this.sending.runIn(PAINT_FIRST_MS);
  }

  retryRefused(key: string, fixed?: Edit): void {
    this.queue.retry(key, fixed);
    void this.sending.run();
  }

  /** A recording goes only when its own upload is discarded. One that was waiting is tried alone. */
  discardRefused(key: string): void {
    const write = this.queue.discard(key)?.write;
    if (write?.type === 'uploadRecording') void this.recordings.remove(write.recordingKey);
    this.recordings.queueUnsent();
    void this.sending.run();
  }

  beginRecording(teamId: string, game: Game, recording: Recording): void {
    this.recordings.begin(teamId, game, recording);
    this.sending.runAfterLull();
  }

  saveRecording(key: string, recording: Recording): void {
    this.recordings.update(key, withIdsReplaced(recording, this.replacedIds));
    this.sending.runAfterLull();
  }

  leaveRecording(key: string): void {
    this.recordings.removeIfUntapped(key);
  }

  /** Makes a game's shifts available to `sessionsOfGame`. Rejects if they need fetching and can't be. */
  loadShifts(teamId: string, gameId: string): Promise<void> {
    return this.shiftCache.load(teamId, gameId);
  }

  /** Takes in the answer of a call that was not queued. */
  accept(changeSet: ChangeSet): Promise<void> {
    return this.confirmed.catchUp(changeSet);
  }

  /** The name that a team made offline shows for its owner. */
  renameUser(displayName: string): void {
    this.context.user = { ...this.context.user, displayName };
  }

  /** Listens to one team's pushes, or to none. */
  watchTeam(teamId: string | undefined): void {
    if (this.socket?.options.teamId === teamId) return;
    this.socket?.close();
    this.socket = undefined;
    if (!teamId || this.isClosing) return;
    this.socket = new TeamSocket({
      ...this.options,
      teamId,
      retryDelayMs: this.context.retryDelayMs,
      onPush: (push) => void this.receive(teamId, push),
      onLost: () => void this.fetching.run(),
    });
  }

  /** Sends and fetches now: at launch, on return to the foreground, and when the network is back. */
  async refresh(): Promise<void> {
    this.context.storage.retryUnsaved();
    await this.sending.run();
    await this.fetching.run();
    if (this.context.store.getState().connection === 'online') this.socket?.connect();
  }

  /** Carries on after a 401, once the same account has a new token. */
  resume(): Promise<void> {
    this.context.store.setState({ connection: 'connecting' });
    return this.refresh();
  }

  /** `cache` keeps the queue and unsent games for this account. `everything` keeps nothing. */
  async close(forget?: 'cache' | 'everything'): Promise<void> {
    const { storage, store } = this.context;
    this.isClosing = true;
    this.sending.stop();
    this.fetching.stop();
    this.watchTeam(undefined);
    if (forget) {
      const teamIds = Object.keys(store.getState().confirmed);
      for (const teamId of teamIds) await this.confirmed.forget(teamId);
    }
    if (forget === 'everything')
      for (const name of await storage.names()) await storage.remove(name);
    store.setState(EMPTY_SYNC_STATE);
    this.isClosed = true;
    await storage.close();
  }

  private async load(): Promise<void> {
    const { storage, store } = this.context;
    store.setState(EMPTY_SYNC_STATE);
    const names = (await storage.names()).filter((name) => name.startsWith(STORED.recording('')));
    const [outbox, confirmed, recordings] = await Promise.all([
      storage.read(STORED.outbox, outboxSchema),
      loadTeams(storage),
      Promise.all(names.map((name) => storage.read(name, deviceRecordingSchema))),
      this.shiftCache.open(),
    ]);
    setAndOverlay(this.context, {
      ...outbox,
      confirmed,
      recordings: Object.fromEntries(
        recordings.flatMap((local) => (local ? [[local.key, local]] : [])),
      ),
    });
    this.recordings.queueUnsent();
  }

  private async receive(teamId: string, push: SocketPush): Promise<void> {
    const { confirmed, connection } = this.context.store.getState();
    const isInStep =
      'type' in push
        ? push.revision === confirmed[teamId]?.revision
        : await this.confirmed.apply(push);
    if (connection === 'offline') await this.refresh();
    else if (!isInStep) await this.fetching.run();
  }

  private teamIdsInUse(): string[] {
    const { queue, recordings } = this.context.store.getState();
    const unsent = Object.values(recordings).filter((local) => !isUploaded(local));
    const watched = this.socket ? [this.socket.options] : [];
    return [...queue, ...unsent, ...watched].map(({ teamId }) => teamId);
  }

  private async forgetGamesOf(teamId: string): Promise<void> {
    await this.shiftCache.forgetTeam(teamId);
    await this.recordings.removeFinished((local) => local.teamId === teamId);
  }
}
