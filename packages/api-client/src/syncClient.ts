import { type ChangeSet, type Entry, type Game, type SocketPush } from '@hlm/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Http } from './http';
import { GameLogs } from './logs/gameLogs';
import { LogSync } from './logs/logSync';
import { moveLog } from './logs/movedLog';
import { inheritStorage, prefixOfAccount } from './storage/accounts';
import { cachesYieldingTo, type StorageUse } from './storage/eviction';
import { Format1Migration } from './storage/format1/migrate';
import { STORED } from './storage/names';
import { VersionedStorage, type KeyValueStorage } from './storage/versionedStorage';
import { ConfirmedCopy } from './sync/confirmedCopy';
import { lostSeason, type KeptSeason } from './sync/keptSeason';
import { setAndOverlay } from './sync/overlay';
import { RetryLoop } from './sync/retryLoop';
import { SeasonKeeper } from './sync/seasonKeeper';
import { Sender } from './sync/sender';
import { ServerClock } from './sync/serverClock';
import { EMPTY_SYNC_STATE, type Author, type SyncContext, type SyncState } from './sync/state';
import { TeamSocket } from './sync/teamSocket';
import { WriteQueue } from './sync/writeQueue';
import type { Write } from './sync/writes';

export interface SyncClientOptions {
  http: Http;
  storage: KeyValueStorage;
  user: Author & { email: string };
  deviceId: string;
  newId: () => string;
  WebSocket: typeof WebSocket;
  /** The client fills this store while it is open, and empties it on closing. */
  store: StoreApi<SyncState>;
  retryDelayMs?: (failures: number) => number;
  wallClock?: () => number;
  /** One that nobody can set. It may stop while the device sleeps. */
  steadyClock?: () => number;
}

const backOff = (failures: number) =>
  Math.min(10_000, 500 * 2 ** failures) * (0.75 + Math.random() / 2);

/** Lets an edit paint before it is sent, and before the server's answer has to be stored. */
const PAINT_FIRST_MS = 100;

/** One account's teams, queue and games on one device, kept in step with the server. */
export class SyncClient {
  private readonly context: SyncContext;
  private readonly queue: WriteQueue;
  private readonly logs: GameLogs;
  private readonly seasons: SeasonKeeper;
  private readonly migration: Format1Migration;
  private readonly clock: ServerClock;
  private readonly confirmed: ConfirmedCopy;
  private readonly logSync: LogSync;
  private readonly loops: Record<'writes' | 'teams' | 'logs', RetryLoop>;
  private unsubscribe?: () => void;
  private socket?: TeamSocket;
  private isClosing = false;
  private isClosed = false;

  private constructor(private readonly options: SyncClientOptions) {
    const { http, user, deviceId, newId, store: sharedStore } = options;
    const { retryDelayMs = backOff, wallClock = () => Date.now() } = options;
    const { steadyClock = () => performance.now() } = options;
    // A request still in flight at closing must not write into the next account's state.
    const store = {
      ...sharedStore,
      setState: (change: never) => (this.isClosed ? undefined : sharedStore.setState(change)),
    } as StoreApi<SyncState>;
    const storage = new VersionedStorage(options.storage, prefixOfAccount(user.id), {
      onHealthChange: (health) => store.setState(health),
      yieldingTo: (name, stored) => cachesYieldingTo(name, stored, this.storageUse()),
    });
    const isClosed = () => this.isClosing;
    const context = { store, storage, http, user, deviceId, newId, retryDelayMs, isClosed };
    const fetchTeams = () => void this.loops.teams.run();
    this.context = context;
    this.queue = new WriteQueue(context);
    this.logs = new GameLogs(context);
    this.seasons = new SeasonKeeper(context, this.queue, this.logs);
    this.migration = new Format1Migration(context, this.logs);
    this.clock = new ServerClock(storage, () => this.logs.isRecording(), wallClock, steadyClock);
    this.confirmed = new ConfirmedCopy(context, {
      onTeamLeft: (teamId) => this.logs.removeCached((held) => held.teamId === teamId),
      onBehind: fetchTeams,
      onReplaced: (before, after, isSnapshot) => {
        if (isSnapshot && this.seasons.refillPlayers(before, after)) void this.loops.writes.run();
        if (this.seasons.resumeWaiting(after)) void this.loops.writes.run();
        this.seasons.keepLost(before, after);
      },
    });
    this.logSync = new LogSync(context, this.logs, this.confirmed);
    const sender = new Sender(context, this.queue, this.confirmed);
    // Only a fetch ends an outage, since colleagues may have written meanwhile.
    const fetchIfOffline = () => store.getState().connection === 'offline' && fetchTeams();
    this.loops = {
      writes: new RetryLoop(context, () => sender.sendQueue().finally(fetchIfOffline)),
      teams: new RetryLoop(context, () =>
        this.confirmed.refresh(this.clock.beginMeasuring(), (teamId) => this.isInUse(teamId)),
      ),
      logs: new RetryLoop(context, async () => {
        await this.migration.takeCorrections();
        await this.logSync.syncAll(this.socket?.options.teamId).finally(fetchIfOffline);
      }),
    };
  }

  /** Loads what the device holds before anything can write. It never waits for the network. */
  static async open(options: SyncClientOptions): Promise<SyncClient> {
    await inheritStorage(options.storage, options.user);
    const client = new SyncClient(options);
    await client.load();
    void client.refresh();
    return client;
  }

  /** Shows the edit at once and queues it, or throws the `Refusal` of the rule it breaks. */
  edit(teamId: string, edit: Write): void {
    this.queue.add(teamId, edit);
    if (edit.type === 'deleteGame') this.discardLog(edit.id);
    // Which session counts decides the game's status and totals.
    if (edit.type === 'updateGame' && edit.body.sessionId) setAndOverlay(this.context, {});
    this.loops.writes.runIn(PAINT_FIRST_MS);
  }

  retryRefused(key: string, fixed?: Write): void {
    this.queue.retry(key, fixed);
    void this.loops.writes.run();
  }

  /** Puts back a season that a colleague deleted, and sends all that this device did in it. */
  bringSeasonBack(lost: KeptSeason): void {
    this.seasons.bringBack(lost);
    void this.loops.writes.run();
  }

  discardRefused(key: string): void {
    this.queue.discard(key);
  }

  /** The time to stamp an entry with, and to read a game's clock at. */
  now(): number {
    return this.clock.now();
  }

  /** Time out of sight goes by the time of day, and time in front by the steady clock. */
  setInFront(isInFront: boolean): void {
    this.clock.setInFront(isInFront);
  }

  /** Shows and saves the entries at once, and sends them after a lull in the taps. */
  addEntries(teamId: string, game: Game, entries: readonly Entry[]): void {
    void this.logs.add(this.logs.hold(teamId, game), entries, 'device');
    this.clock.catchUpTo(entries.at(-1)?.at ?? 0);
    this.loops.logs.runAfterLull();
  }

  /** Puts what the device has into `logs`, and then what the server has. Rejects if that can't be had. */
  async loadLog(teamId: string, gameId: string): Promise<void> {
    const game = this.context.store.getState().teams[teamId]?.games.find(({ id }) => id === gameId);
    const held = game ? this.logs.hold(teamId, game) : this.logs.get(gameId);
    if (!held) return;
    held.usedAt = Date.now();
    await this.logs.load(held);
    await this.logSync.catchUp(held);
    this.loops.logs.runAfterLull();
  }

  /** Schedules a kept game again: in its own team, or in another, whose players take it by number. */
  moveLogToTeam(gameId: string, teamId: string): void {
    const held = this.logs.get(gameId);
    const state = this.context.store.getState();
    const lost = held?.teamId === teamId && lostSeason(state, teamId, held.game.seasonId);
    if (lost) return this.bringSeasonBack(lost);
    moveLog(this.context, this.logs, gameId, teamId, (body) =>
      this.edit(teamId, { type: 'createGame', body }),
    );
  }

  /** Erases this device's copy, sent or not. */
  discardLog(gameId: string): void {
    const held = this.logs.get(gameId);
    if (held) void this.logs.remove(held);
  }

  /** Takes in the answer of a call that was not queued. */
  accept(changeSet: ChangeSet): Promise<void> {
    return this.confirmed.catchUp(changeSet);
  }

  /** The name that a team made offline shows for its owner. */
  renameUser(displayName: string): void {
    this.context.user = { ...this.context.user, displayName };
  }

  /** Listens to one team's pushes, or to none, and follows its live games. */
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
      onLost: () => void this.loops.teams.run(),
    });
    if (this.confirmed.isPartial(teamId)) void this.loops.teams.run();
    void this.loops.logs.run();
  }

  /** Sends and fetches now: at launch, on return to the foreground, and when the network is back. */
  async refresh(): Promise<void> {
    const { writes, teams, logs } = this.loops;
    this.context.storage.retryUnsaved();
    this.logSync.forgetRefusals();
    await Promise.all([writes.run().then(() => teams.run()), logs.run()]);
    await logs.run();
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
    this.unsubscribe?.();
    for (const loop of Object.values(this.loops)) loop.stop();
    this.watchTeam(undefined);
    if (forget) await this.clearCaches();
    if (forget === 'everything')
      for (const name of await storage.names()) await storage.remove(name);
    store.setState(EMPTY_SYNC_STATE);
    this.isClosed = true;
    await storage.close();
  }

  private async load(): Promise<void> {
    const { storage, store } = this.context;
    store.setState(EMPTY_SYNC_STATE);
    await Promise.all([this.confirmed.load(), this.clock.load(), this.seasons.load()]);
    await this.logs.open();
    const outbox = await this.migration.run();
    setAndOverlay(this.context, { ...outbox });
    void storage.writeCache(STORED.email, this.options.user.email);
    this.unsubscribe = store.subscribe((state, before) => {
      if (state.confirmed !== before.confirmed || state.refused !== before.refused)
        void this.loops.logs.run();
      if (state.refused !== before.refused || state.logs !== before.logs) this.seasons.dropUnused();
    });
  }

  private async clearCaches(): Promise<void> {
    const { confirmed, connection, queue, refused } = this.context.store.getState();
    // A server that is down, or ended the sign-in, may have lost the games recorded here.
    await this.logs.removeCached(({ isOwn }) => !isOwn || connection === 'online');
    for (const data of Object.values(confirmed)) {
      this.seasons.keepLost(data);
      await this.confirmed.forget(data.team.id);
    }
    const kept = [...queue, ...refused, ...this.logs.all().filter(({ isEmpty }) => !isEmpty)];
    if (kept.length === 0) await this.context.storage.remove(STORED.email);
  }

  private async receive(teamId: string, push: SocketPush): Promise<void> {
    const { confirmed, connection } = this.context.store.getState();
    if (!('type' in push)) this.logSync.takePush(push);
    const isInStep =
      'type' in push
        ? push.revision === confirmed[teamId]?.revision
        : await this.confirmed.apply(push);
    if (connection === 'offline') await this.refresh();
    else if (!isInStep) await this.loops.teams.run();
  }

  /** A log is synced against its team's games, and a refused write is judged by the whole team. */
  private isInUse(teamId: string): boolean {
    const held = [...this.context.store.getState().refused, ...this.logs.all()];
    return [...held.map((one) => one.teamId), ...this.storageUse().teamIdsInUse].includes(teamId);
  }

  private storageUse(): StorageUse {
    const kept = this.logs.all().filter(({ isCache }) => !isCache);
    const watched = this.socket ? [this.socket.options] : [];
    const inUse = [...this.context.store.getState().queue, ...kept, ...watched];
    return {
      teamIdsInUse: inUse.map(({ teamId }) => teamId),
      cachedGameIds: this.logs.cached().map(({ game }) => game.id),
    };
  }
}
