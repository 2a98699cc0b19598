import { changedSpots, spotsOf, type LineConfigPatch, type Spots } from '@hlm/shared';
import type { QueuedWrite, Write } from './writes';

const isSame = (one: Spots = {}, other: Spots = {}) => changedSpots(one, other).length === 0;

const reverses = (undo: LineConfigPatch, move: LineConfigPatch) =>
  !move.undo && isSame(spotsOf(undo), move.was) && isSame(undo.was, spotsOf(move));

/**
 * The queue without the move that `write` undoes, which would overwrite a colleague's for nothing.
 * The Undo is still sent, in case the move has landed and its answer was lost.
 */
export function withoutUndoneMove(queue: QueuedWrite[], write: Write): QueuedWrite[] {
  if (write.type !== 'updateLineConfig' || !write.body.undo) return queue;
  const undone = queue
    .filter(
      ({ write: move }) =>
        move.type === 'updateLineConfig' && move.id === write.id && reverses(write.body, move.body),
    )
    .at(-1);
  return queue.filter((queued) => queued !== undone);
}
