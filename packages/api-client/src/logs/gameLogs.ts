import { gameFromLog, mergedIdsOf, withMergedPlayers, type Entry, type Game } from '@hlm/shared';
import { STORED } from '../storage/names';
import { setAndOverlay } from '../sync/overlay';
import { omit, type SyncContext } from '../sync/state';
import { HeldLog } from './heldLog';
import { logHeaderSchema } from './storedLog';

/** Uploaded games that stay, so that they open with no signal and can refill a restored server. */
const OWN_GAMES_KEPT = 10;
const OTHER_GAMES_KEPT = 5;

/** The logs on this device. Those that are running or unsent are always loaded, and never evicted. */
export class GameLogs {
  private readonly held = new Map<string, HeldLog>();

  constructor(private readonly context: SyncContext) {}

  async open(): Promise<void> {
    const { storage } = this.context;
    const names = (await storage.names()).filter((name) => name.startsWith(STORED.log('')));
    for (const header of await Promise.all(names.map((n) => storage.read(n, logHeaderSchema))))
      if (header) this.held.set(header.game.id, new HeldLog(this.context, header, true));
    for (const held of this.all()) if (!held.isCache) await this.load(held);
  }

  all(): HeldLog[] {
    return [...this.held.values()];
  }

  get(gameId: string): HeldLog | undefined {
    return this.held.get(gameId);
  }

  isRecording(): boolean {
    return this.all().some((held) => held.refusal?.cause !== 'teamGone' && held.isBeingRecorded);
  }

  /** The game's log, begun empty if the device has none. */
  hold(teamId: string, game: Game): HeldLog {
    const held =
      this.get(game.id) ??
      new HeldLog(this.context, { teamId, game, isOwn: false, sentCount: 0 }, false);
    this.held.set(game.id, held);
    return held;
  }

  async load(held: HeldLog): Promise<void> {
    await held.load();
    this.publish(held);
  }

  /** Takes effect at once, unless the log must first be read from storage. */
  async add(held: HeldLog, entries: readonly Entry[], from: 'device' | 'server'): Promise<void> {
    if (!held.isLoaded) await held.load();
    held.add(entries, from);
    this.publish(held);
  }

  /** Saves and shows whatever has changed in a log, or in its game and its players. */
  publish(held: HeldLog): void {
    const { store } = this.context;
    const gameId = held.game.id;
    if (this.get(gameId) !== held || !held.isLoaded) return;
    const { teams, logs } = store.getState();
    const data = teams[held.teamId];
    const game = data?.games.find(({ id }) => id === gameId);
    if (data) held.log = withMergedPlayers(held.log, mergedIdsOf(data.players));
    if (game) held.game = game;
    const [before, after] = [logs[gameId], held.shown];
    const names = ['game', 'log', 'hasUnsent', 'refusal'] as const;
    const change = { logs: { ...logs, [gameId]: after } };
    held.save();
    if (names.every((name) => before?.[name] === after[name])) return;
    // Outside game mode only a game's status and totals show, so other taps redraw nothing there.
    const isAhead = after.hasUnsent || before?.hasUnsent;
    if (game && isAhead && (!after.hasUnsent || gameFromLog(game, after.log) !== game))
      setAndOverlay(this.context, change);
    else store.setState(change);
    if (held.isCache) this.evictOldest();
  }

  /** The games whose logs the server has, the least recently used first. */
  cached(): HeldLog[] {
    return this.all()
      .filter((held) => held.isCache && !held.isEmpty)
      .sort((a, b) => a.usedAt - b.usedAt);
  }

  remove(held: HeldLog): Promise<void> {
    const { store } = this.context;
    if (this.get(held.game.id) !== held) return Promise.resolve();
    this.held.delete(held.game.id);
    const change = { logs: omit(store.getState().logs, held.game.id) };
    if (held.isCache) store.setState(change);
    else setAndOverlay(this.context, change);
    return held.remove();
  }

  async removeCached(shouldGo: (held: HeldLog) => boolean): Promise<void> {
    const going = this.cached().filter(shouldGo);
    await Promise.all(going.map((held) => this.remove(held)));
  }

  private evictOldest(): void {
    const cached = this.cached();
    const surplus = [
      ...cached.filter(({ isOwn }) => isOwn).slice(0, -OWN_GAMES_KEPT),
      ...cached.filter(({ isOwn }) => !isOwn).slice(0, -OTHER_GAMES_KEPT),
    ];
    for (const held of surplus) void this.remove(held);
  }
}
