import { changeSetSchema, type Refusal } from '@hlm/shared';
import { isFinal } from '../errors';
import type { ConfirmedCopy } from './confirmedCopy';
import type { Recordings } from './recordings';
import { tryEach } from './retryLoop';
import type { ShiftCache } from './shiftCache';
import type { SyncContext } from './state';
import type { WriteQueue } from './writeQueue';
import { requestOf } from './writeRoutes';
import type { QueuedWrite, Write } from './writes';

export interface SenderParts {
  queue: WriteQueue;
  confirmed: ConfirmedCopy;
  recordings: Recordings;
  shiftCache: ShiftCache;
  onPlayersSkipped: (replacements: Record<string, string>) => void;
}

/** What a game needs. These overwrite nothing, so they may go ahead of a write that is stuck. */
const MAY_OVERTAKE: Write['type'][] = ['createLineConfig', 'createGame', 'uploadRecording'];

/** Sends each team's writes in order, one request at a time. */
export class Sender {
  constructor(
    private readonly context: SyncContext,
    private readonly parts: SenderParts,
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
    const { queue, confirmed, recordings, shiftCache, onPlayersSkipped } = this.parts;
    const { http, storage, isClosed } = this.context;
    const { key, teamId, write } = queued;
    await storage.saved();
    if (isClosed()) return;
    if (write.type === 'uploadRecording') {
      await recordings.upload(write.recordingKey, (answer) => confirmed.takeAnswer(queued, answer));
      if (!recordings.needsUpload(write.recordingKey)) queue.settle(queued);
    } else {
      const answer = await http.request(changeSetSchema, {
        ...requestOf(write),
        headers: { 'Idempotency-Key': key },
      });
      await confirmed.takeAnswer(queued, answer);
      if ('gameId' in write) await shiftCache.fetch(teamId, write.gameId);
      if (answer.skipped) {
        onPlayersSkipped(answer.skipped);
        recordings.replacePlayerIds(answer.skipped);
      }
      queue.settle(queued, answer.skipped);
    }
  }

  private async takeRefusal(queued: QueuedWrite, refusal: Refusal): Promise<void> {
    const { queue, confirmed } = this.parts;
    // What is set aside, and how it can be fixed, depends on what the team holds now.
    await confirmed.fetch(queued.teamId);
    // If the team is still there, somebody else deleted it first, which is all that was asked.
    const isDone =
      refusal.status === 404 &&
      queued.write.type.startsWith('delete') &&
      queued.teamId in this.context.store.getState().confirmed;
    if (isDone) queue.settle(queued);
    else queue.setAside(queued, refusal);
  }
}
