import { changeSetSchema, type Refusal } from '@hlm/shared';
import { isFinal } from '../errors';
import type { ConfirmedCopy } from './confirmedCopy';
import { tryEach } from './retryLoop';
import type { SyncContext } from './state';
import type { WriteQueue } from './writeQueue';
import { kindOf, requestOf, type QueuedWrite, type Write } from './writes';

/** What a game needs. These overwrite nothing, so they may go ahead of a write that is stuck. */
const MAY_OVERTAKE: Write['type'][] = ['createLineConfig', 'createGame'];

/** Sends each team's writes in order, one request at a time. */
export class Sender {
  constructor(
    private readonly context: SyncContext,
    private readonly queue: WriteQueue,
    private readonly confirmed: ConfirmedCopy,
  ) {}

  /** A write that fails for a reason of its own holds up no other team, and no game. */
  sendQueue(): Promise<void> {
    const stuck: QueuedWrite[] = [];
    return tryEach(this.sendable(stuck), async (queued) => {
      const isOvertaking = stuck.some(({ teamId }) => teamId === queued.teamId);
      try {
        await this.send(queued).catch((error: unknown) => {
          // Out of its turn, a write may be refused only for want of the one that it overtook.
          if (!isFinal(error) || isOvertaking) throw error;
          return this.takeRefusal(queued, error);
        });
      } catch (error) {
        stuck.push(queued);
        throw error;
      }
    });
  }

  private *sendable(stuck: readonly QueuedWrite[]): Generator<QueuedWrite> {
    const mayGo = ({ key, teamId, write }: QueuedWrite) =>
      stuck.every(
        (other) =>
          other.key !== key && (other.teamId !== teamId || MAY_OVERTAKE.includes(write.type)),
      );
    while (!this.context.isClosed()) {
      const next = this.context.store.getState().queue.find(mayGo);
      if (!next) return;
      yield next;
    }
  }

  /** A write leaves the queue only once the confirmed copy holds it, so it never blinks out. */
  private async send(queued: QueuedWrite): Promise<void> {
    const { http, storage, isClosed } = this.context;
    await storage.saved();
    if (isClosed()) return;
    const answer = await http.request(changeSetSchema, {
      ...requestOf(queued.write),
      headers: { 'Idempotency-Key': queued.key },
    });
    await this.confirmed.takeAnswer(answer, queued);
    this.queue.settle(queued, answer.skipped);
  }

  private async takeRefusal(queued: QueuedWrite, refusal: Refusal): Promise<void> {
    const { queue, confirmed } = this;
    // What is set aside, and how it can be fixed, depends on what the team holds now.
    await confirmed.fetch(queued.teamId);
    // If the team is still there, somebody else deleted it first, which is all that was asked.
    const isDone =
      refusal.status === 404 &&
      kindOf(queued.write).covers &&
      queued.teamId in this.context.store.getState().confirmed;
    if (isDone) queue.settle(queued);
    else queue.setAside(queued, refusal);
  }
}
