import {
  progressOf,
  shiftRecordsOf,
  type Entry,
  type GameSession,
  type SessionDetail,
  type SessionLog,
  type Snapshot,
} from '@hlm/shared';

const HIGHEST_VERSION = 1_000_000_000;

/** All that a session's uploads of plain shifts come to, if it began with one. */
export const uploadedOf = ({ replay }: SessionLog): Snapshot | undefined =>
  replay?.opening.type === 'snapshot' ? replay.opening : undefined;

/** The entries that are no upload: taps, mends and corrections. */
export const countOwnEntries = ({ entries }: SessionLog): number =>
  entries.reduce((count, { type }) => count + Number(type !== 'snapshot'), 0);

/** Until someone taps in it, a plain session reads exactly as it was uploaded. */
function progressOfSession(session: SessionLog, now: string) {
  const { replay, entries } = session;
  const uploaded = uploadedOf(session);
  if (!replay) {
    const { deviceId, userId, at } = entries[0] as Entry;
    const clock = { period: 1, clockMs: 0, running: false, onIceForward: 1, onIceDefense: 1 };
    const [startedAt, endedAt, continues] = [new Date(at).toISOString(), null, null];
    return { ...clock, deviceId, recordedBy: userId, startedAt, endedAt, continues, bench: null };
  }
  const progress = progressOf(replay, Date.parse(now));
  if (!uploaded || replay.timeline.marks.length > 1) return progress;
  const { clockMs, onIceForward, onIceDefense, bench } = uploaded;
  const { format } = progress.bench;
  return { ...progress, clockMs, onIceForward, onIceDefense, bench: { ...bench, format } };
}

/** The spec's record of a session. One whose opening has yet to arrive stands at the beginning. */
export function sessionRecordOf(gameId: string, session: SessionLog, now: string): GameSession {
  const { bench: _, ...progress } = progressOfSession(session, now);
  const version = (uploadedOf(session)?.version ?? 0) + countOwnEntries(session);
  return {
    ...progress,
    id: (session.entries[0] as Entry).sessionId,
    gameId,
    version: Math.min(version, HIGHEST_VERSION),
    updatedAt: now,
    digest: session.digest,
  };
}

/** A session with its bench and shifts, once its opening has arrived. */
export function sessionDetailOf(record: GameSession, session: SessionLog): SessionDetail[] {
  const { bench } = progressOfSession(session, record.updatedAt);
  if (!bench || !session.replay) return [];
  const shifts = shiftRecordsOf(session.replay).sort(
    (a, b) =>
      a.period - b.period || b.startClockMs - a.startClockMs || (a.playerId < b.playerId ? -1 : 1),
  );
  return [{ ...record, bench, shifts }];
}
