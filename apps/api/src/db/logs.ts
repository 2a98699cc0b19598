import { LruMap } from 'toad-cache';
import {
  EMPTY_LOG,
  withEntries,
  type Entry,
  type GameLog,
  type GameSession,
  type SessionLog,
} from '@hlm/shared';
import { HOUR_MS } from '../time';
import type { Db } from './tables';
import { batchesOf } from './upsert';

const KEPT_SESSIONS = 500;

/** Replayed sessions, so that a tap costs the same late in a game as early. */
const recent = new LruMap<SessionLog>(KEPT_SESSIONS, HOUR_MS);

/** A deleted session's id may come back in another team. */
const keyOf = (teamId: string, sessionId: string) => `${teamId} ${sessionId}`;

/** `known`, with the entries that arrived after as many as it has. */
async function readOn(db: Db, sessionId: string, known?: SessionLog) {
  const rows = await db
    .selectFrom('entries')
    .select('entry')
    .where('sessionId', '=', sessionId)
    .where('arrival', '>=', known?.entries.length ?? 0)
    .execute();
  const log = known ? { ...EMPTY_LOG, sessions: { [sessionId]: known } } : EMPTY_LOG;
  const entries = rows.map(({ entry }) => entry);
  return withEntries(log, entries).sessions[sessionId];
}

/** Memory is trusted only where it has the stored digest: it may be behind, or of a write that failed. */
async function loadSession(db: Db, teamId: string, { id, digest }: GameSession) {
  let session = recent.get(keyOf(teamId, id));
  if (session && session.digest !== digest) session = await readOn(db, id, session);
  if (session?.digest !== digest) session = await readOn(db, id);
  if (!session) throw new Error(`Session ${id} has no entries`);
  recent.set(keyOf(teamId, id), session);
  return session;
}

export async function loadLog(
  db: Db,
  teamId: string,
  records: readonly GameSession[],
): Promise<GameLog> {
  const sessions: Record<string, SessionLog> = {};
  for (const record of records) sessions[record.id] = await loadSession(db, teamId, record);
  return { ...EMPTY_LOG, sessions };
}

/** `session` is the log with `added` in it. */
export async function storeEntries(
  db: Db,
  teamId: string,
  session: SessionLog,
  added: readonly Entry[],
): Promise<void> {
  const first = session.entries.length - added.length;
  const rows = added.map((entry, index) => ({
    sessionId: entry.sessionId,
    arrival: first + index,
    entry,
  }));
  for (const batch of batchesOf(rows)) await db.insertInto('entries').values(batch).execute();
  if (added[0]) recent.set(keyOf(teamId, added[0].sessionId), session);
}
