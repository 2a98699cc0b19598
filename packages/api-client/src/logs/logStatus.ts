import { remembered } from '@hlm/shared';
import { isOfLog } from '../storage/names';
import type { SyncState } from '../sync/state';
import type { QueuedWrite } from '../sync/writes';
import type { LogRefusal } from './deviceLog';

export const REFUSALS = {
  gameDeleted: { cause: 'gameDeleted', reason: 'This game was deleted.' },
  teamGone: {
    cause: 'teamGone',
    reason: 'This game’s team is no longer on the server, or you are no longer on its staff.',
  },
  roleLost: { cause: 'roleLost', reason: 'You now have view-only access to this team.' },
} satisfies Record<string, LogRefusal>;

/** Where a game's latest entries are. `unsaved` is in memory only. */
export interface LogStatus {
  state: 'uploaded' | 'onDevice' | 'unsaved' | 'refused';
  reason?: string;
}

const UPLOADED: LogStatus = { state: 'uploaded' };
const ON_DEVICE: LogStatus = { state: 'onDevice' };
const UNSAVED: LogStatus = { state: 'unsaved' };
const GAME_REFUSED: LogStatus = {
  state: 'refused',
  reason: 'The server didn’t accept this game.',
};
const statusOfRefusal = remembered(({ reason }: LogRefusal): LogStatus => ({
  state: 'refused',
  reason,
}));

/** Whether the write that creates a game is still on this device. */
export function creationOf({ queue, refused }: SyncState, gameId: string) {
  const creates = ({ write }: QueuedWrite) =>
    write.type === 'createGame' && write.body.id === gameId;
  if (queue.some(creates)) return 'queued';
  return refused.some((entry) => [entry, ...entry.dependants].some(creates))
    ? 'refused'
    : undefined;
}

/** Some of the log is not in this device's storage, whether or not the server has it. */
const selectIsLogUnsaved = ({ unsaved }: SyncState, gameId: string): boolean =>
  unsaved.some((name) => isOfLog(name, gameId));

/** An unchanged status keeps its identity, so it can be selected from a store. */
export function selectLogStatus(state: SyncState, gameId: string): LogStatus {
  const { hasUnsent, refusal } = state.logs[gameId] ?? {};
  if (!hasUnsent) return UPLOADED;
  if (selectIsLogUnsaved(state, gameId)) return UNSAVED;
  if (!refusal) return creationOf(state, gameId) === 'refused' ? GAME_REFUSED : ON_DEVICE;
  return statusOfRefusal(refusal);
}
