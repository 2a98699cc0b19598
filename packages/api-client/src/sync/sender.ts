import { changeSetSchema, Refusal } from '@hlm/shared';
import { isFinal, isRefusal } from '../http';
import type { ConfirmedCopy } from './confirmedCopy';
import type { Recordings } from './recordings';
import type { ShiftCache } from './shiftCache';
import type { SyncContext } from './state';
import type { WriteQueue } from './writeQueue';
import { requestOf, type QueuedWrite } from './writes';

export interface SenderParts {
  queue: WriteQueue;
  confirmed: ConfirmedCopy;
  recordings: Recordings;
  shiftCache: ShiftCache;
  retryDelayMs: (failures: number) => number;
  onPlayersSkipped: (replacements: Record<string, string>) => void;
}

// Bench taps come in bursts, such as a line and then its pair. An upload between them would slow one.
const LULL_MS = 1000;
const LONGEST_WAIT_MS = 4000;

/** Sends the queue in order, one request at a time, and retries an outage without end. */
export class Sender {
  private running?: Promise<void>;
  private timer?: ReturnType<typeof setTimeout>;
  private lullAwaitedSince?: number;
  private failures = 0;
  private wantsRefresh = false;
  private stopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly parts: SenderParts,
  ) {}

  /** Resolves when there is nothing left to do, or the attempt has failed. */
  send(): Promise<void> {
    clearTimeout(this.timer);
    this.lullAwaitedSince = undefined;
    // Started a moment later, so that `running` is set before the run can clear it.
    this.running ??= Promise.resolve().then(() => this.run());
    return this.running;
  }

  /** Waits for a lull, unless a retry is already due. */
  sendAfterLull(): void {
    if (this.failures > 0) return;
    this.lullAwaitedSince ??= Date.now();
    if (Date.now() - this.lullAwaitedSince < LONGEST_WAIT_MS) this.sendIn(LULL_MS);
  }

  refresh(): Promise<void> {
    this.wantsRefresh = true;
    return this.send();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  sendIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.send(), delayMs);
  }

  private async run(): Promise<void> {
    const { store } = this.context;
    try {
      while (!this.stopped && store.getState().connection !== 'signedOut') {
        const [next] = store.getState().queue;
        if (next) await this.sendWrite(next);
        else if (this.wantsRefresh) await this.refreshTeams();
        else break;
        this.failures = 0;
        if (store.getState().connection !== 'online') store.setState({ connection: 'online' });
      }
    } catch (error) {
      // A server that fails on one write can still tell what colleagues have changed.
      const isReachable = error instanceof Refusal && error.status >= 500;
      if (isReachable && !this.stopped) await this.refreshTeams().catch(() => undefined);
      this.wantsRefresh = true;
      store.setState({ connection: isRefusal(error, 401) ? 'signedOut' : 'offline' });
      this.sendIn(this.parts.retryDelayMs(this.failures++));
    } finally {
      this.running = undefined;
    }
  }

  private refreshTeams(): Promise<void> {
    this.wantsRefresh = false;
    return this.parts.confirmed.refresh();
  }

  /** A write leaves the queue only once the confirmed copy holds it, so it never blinks out. */
  private async sendWrite(queued: QueuedWrite): Promise<void> {
    const { queue, confirmed, recordings, shiftCache, onPlayersSkipped } = this.parts;
    const { key, teamId, write } = queued;
    await this.context.storage.saved();
    if (this.stopped) return;
    try {
      if (write.type === 'uploadRecording') {
        await recordings.upload(write.recordingKey, (answer) => confirmed.catchUp(answer));
        if (!recordings.needsUpload(write.recordingKey)) queue.settle(queued);
        return;
      }
      const answer = await this.context.http.request(changeSetSchema, {
        ...requestOf(write),
        headers: { 'Idempotency-Key': key },
      });
      await confirmed.catchUp(answer);
      if ('gameId' in write) await shiftCache.fetch(teamId, write.gameId);
      if (answer.skipped) {
        onPlayersSkipped(answer.skipped);
        recordings.replacePlayerIds(answer.skipped);
      }
      queue.settle(queued, answer.skipped);
    } catch (error) {
      if (!isFinal(error)) throw error;
      await confirmed.refresh();
      // If the team is still there, somebody else deleted it first, which is all that was asked.
      const isDone =
        error.status === 404 &&
        write.type.startsWith('delete') &&
        teamId in this.context.store.getState().confirmed;
      if (isDone) queue.settle(queued);
      else queue.setAside(queued, error.message);
    }
  }
}
