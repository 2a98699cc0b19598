import { replay, shiftChanges, type SessionDetail } from '@hlm/shared';
import { sessionOfRecording } from './overlay';
import { isUploaded, type SyncState } from './state';
import type { Write } from './writes';

function corrected(detail: SessionDetail, write: Write): SessionDetail {
  const without = (shiftId: string) => detail.shifts.filter(({ id }) => id !== shiftId);
  const version = detail.version + 1;
  if (write.type === 'deleteShift' && write.sessionId === detail.id)
    return { ...detail, version, shifts: without(write.id) };
  if (write.type === 'putShift' && write.body.sessionId === detail.id) {
    return { ...detail, version, shifts: [...without(write.body.id), write.body] };
  }
  return detail;
}

/** A game's recordings with their shifts: the server's, this device's, and queued corrections on top. */
export function sessionsOfGame(
  {
    fetchedSessions,
    recordings,
    queue,
  }: Pick<SyncState, 'fetchedSessions' | 'recordings' | 'queue'>,
  gameId: string,
  userId: string,
): SessionDetail[] {
  const byId = new Map(fetchedSessions[gameId]?.map((detail) => [detail.id, detail]));
  for (const local of Object.values(recordings).filter(({ game }) => game.id === gameId)) {
    const fetched = byId.get(local.recording.id);
    if (!fetched || !isUploaded(local) || fetched.version <= local.version) {
      const { shifts } = shiftChanges(local.recording.id, replay(local.recording));
      byId.set(local.recording.id, { ...sessionOfRecording(local, userId), shifts });
    }
  }
  return [...byId.values()].map((detail) =>
    queue.reduce((shown, { write }) => corrected(shown, write), detail),
  );
}
