import { Refusal } from '@hlm/shared';
import { AppOutdated, isOutage, isRefusal, stopsAllRequests } from '../errors';
import type { SyncContext } from './state';

// Bench taps come in bursts, such as a line and then its pair. An upload between them would slow one.
const LULL_MS = 1000;
const LONGEST_WAIT_MS = 4000;

function describeProblem(error: unknown): string {
  if (error instanceof AppOutdated) return error.message;
  if (error instanceof Refusal)
    return 'The server has a fault. Your changes are kept on this device, and will be sent again.';
  const cause = error instanceof Error ? error.message : String(error);
  return `The app has a fault, and can’t sync everything. Your changes are kept. (${cause})`;
}

/** Runs one job of syncing, never twice at once, and again after a failure until it succeeds. */
export class RetryLoop {
  private running?: Promise<void>;
  private timer?: ReturnType<typeof setTimeout>;
  private lullAwaitedSince?: number;
  private failures = 0;
  private problem?: string;
  private isWanted = false;

  constructor(
    private readonly context: SyncContext,
    private readonly job: () => Promise<void>,
  ) {}

  /** Resolves when a run that began after this call has succeeded or failed. */
  run(): Promise<void> {
    clearTimeout(this.timer);
    this.lullAwaitedSince = undefined;
    this.isWanted = true;
    // Started a moment later, so that `running` is set before the run can clear it.
    this.running ??= Promise.resolve().then(() => this.runWhileWanted());
    return this.running;
  }

  runIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.context.isClosed()) this.timer = setTimeout(() => void this.run(), delayMs);
  }

  /** Waits for a lull, unless a retry is already due. */
  runAfterLull(): void {
    if (this.failures > 0) return;
    this.lullAwaitedSince ??= Date.now();
    if (Date.now() - this.lullAwaitedSince < LONGEST_WAIT_MS) this.runIn(LULL_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private async runWhileWanted(): Promise<void> {
    const { store, http, isClosed } = this.context;
    while (this.isWanted && !isClosed() && store.getState().connection !== 'signedOut') {
      this.isWanted = false;
      const token = http.getToken();
      try {
        await this.job();
        this.failures = 0;
        this.report(undefined);
      } catch (error) {
        // What failed under an earlier sign-in says nothing of the one that replaced it.
        if ((http.getToken() ?? token) === token) this.noteFailure(error);
        this.runIn(this.context.retryDelayMs(this.failures++));
      }
    }
    this.running = undefined;
  }

  private noteFailure(error: unknown): void {
    const { store, isClosed } = this.context;
    if (isClosed()) return;
    if (isRefusal(error, 401)) return store.setState({ connection: 'signedOut' });
    if (isOutage(error)) return store.setState({ connection: 'offline' });
    const problem = describeProblem(error);
    if (problem !== this.problem && !(error instanceof Refusal)) console.error(error);
    this.report(problem);
  }

  /** A loop withdraws only its own problem. */
  private report(problem: string | undefined): void {
    const { store } = this.context;
    const shown = store.getState().problem;
    if (problem !== shown && (problem || shown === this.problem)) store.setState({ problem });
    this.problem = problem;
  }
}

/** Goes on past an item that fails for a reason of its own, and throws that reason at the end. */
export async function tryEach<Item>(
  items: Iterable<Item>,
  step: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await step(item);
    } catch (error) {
      if (stopsAllRequests(error)) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
