import { format1Snapshot, format1SnapshotId, type Entry, type Player } from '@hlm/shared';
import { Format1Game } from './replay';
import type { Format1Queued, Format1Recording, GameWrite } from './schemas';

/** A recording as a snapshot with the same session and shift ids. A clock that ran runs on. */
export function entriesOfRecording(
  { recording, version: savedVersion }: Format1Recording,
  userId: string,
  roster: readonly Player[],
): Entry[] {
  const { id: sessionId, deviceId, continues, opening, setBackMs } = recording;
  const { bench, stints, lines, period, clockMs, running, endedAt, ...last } = new Format1Game(
    recording,
  );
  const at = Math.round(last.at - setBackMs);
  // The server's copy of a running game read the clock when it was sent, so this one must outrank it.
  const version = savedVersion + (endedAt === null ? 1 : 0);
  const shifts = [...stints].flatMap(([playerId, own]) =>
    own.map((stint) => ({
      id: sessionId.slice(0, 28) + stint.serial.toString(16).padStart(8, '0'),
      sessionId,
      playerId,
      period: stint.period,
      startClockMs: stint.startMs,
      endClockMs: stint.endMs,
    })),
  );
  const snapshot = format1Snapshot(
    {
      id: sessionId,
      deviceId,
      version,
      period,
      clockMs,
      running,
      continues,
      bench,
      shifts,
      onIceForward: lines.F,
      onIceDefense: lines.D,
      startedAt: new Date(opening.at).toISOString(),
      endedAt: endedAt === null ? null : new Date(endedAt).toISOString(),
      recordedBy: userId,
      updatedAt: new Date(at).toISOString(),
    },
    roster,
  );
  if (!running) return [snapshot];
  // An id that no version reaches, and that a second run of the migration makes again.
  const id = format1SnapshotId(sessionId, -version - 2);
  return [snapshot, { type: 'start', id, sessionId, userId, deviceId, at, serial: 1 }];
}

/** A queued change to a shift as a correction. An upload was only a place in the queue. */
export function entriesOfWrite(
  { key: id, at }: Format1Queued,
  write: GameWrite,
  author: Pick<Entry, 'userId' | 'deviceId'>,
  serial: number,
): Entry[] {
  if (write.type === 'uploadRecording') return [];
  const stamp = { id, ...author, at: Date.parse(at), serial };
  if (write.type === 'deleteShift')
    return [{ ...stamp, type: 'deleteShift', sessionId: write.sessionId, shiftId: write.id }];
  const { sessionId, ...fields } = write.body;
  const shift = { ...fields, endClockMs: fields.endClockMs ?? fields.startClockMs };
  return [{ ...stamp, type: 'saveShift', sessionId, shift, keepsEnd: fields.endClockMs === null }];
}
