import {
  progressOf,
  replayAlone,
  shiftRecordsOf,
  type Entry,
  type GameLog,
  type GameSession,
  type Replay,
  type SessionDetail,
  type SessionLog,
} from '@hlm/shared';
import { versionOf } from './plainSessions';

const HIGHEST_VERSION = 1_000_000_000;

/** A session whose opening has yet to arrive stands at the beginning. */
function progressBeforeOpening({ entries }: SessionLog) {
  const { deviceId, userId, at } = entries[0] as Entry;
  const clock = { period: 1, clockMs: 0, running: false, onIceForward: 1, onIceDefense: 1 };
  const [startedAt, endedAt, continues] = [new Date(at).toISOString(), null, null];
  return { ...clock, deviceId, recordedBy: userId, startedAt, endedAt, continues, bench: null };
}

/** The spec's record of one of a log's sessions. */
export function sessionRecordOf(
  gameId: string,
  log: GameLog,
  id: string,
  now: string,
): GameSession {
  const [session, replay] = [log.sessions[id] as SessionLog, replayAlone(log, id)];
  const { bench: _, ...progress } = replay
    ? progressOf(replay, Date.parse(now))
    : progressBeforeOpening(session);
  return {
    ...progress,
    id,
    gameId,
    version: Math.min(versionOf(session), HIGHEST_VERSION),
    updatedAt: now,
    digest: session.digest,
  };
}

/** A session with its bench and shifts. */
export function sessionDetailOf(record: GameSession, replay: Replay): SessionDetail {
  const { bench } = progressOf(replay, Date.parse(record.updatedAt));
  const shifts = shiftRecordsOf(replay).sort(
    (a, b) =>
      a.period - b.period || b.startClockMs - a.startClockMs || (a.playerId < b.playerId ? -1 : 1),
  );
  return { ...record, bench, shifts };
}
