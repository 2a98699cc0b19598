import { Readable } from 'node:stream';
import { LRUCache } from 'lru-cache';
import {
  countBefore,
  EMPTY_LOG,
  entriesOf,
  inLogOrder,
  LIMITS,
  refusalOfLog,
  sizeOfEntry,
  sizeOfLog,
  sum,
  withEntries,
  type Entry,
  type GameLog,
  type GameSession,
} from '@hlm/shared';
import { HOUR_MS } from '../time';
import { shareTurn } from '../turns';
import type { Db } from './tables';
import { batchesOf } from './upsert';

type SessionDigest = Pick<GameSession, 'id' | 'digest'>;

export interface LoadedLog {
  log: GameLog;
  /** False for a log that was stored before the limits and is past them. Only its beginning is here. */
  isWhole: boolean;
}

/** Few, since one entry can hold thousands of shifts. */
const ENTRIES_A_PAGE = 50;
const KEPT_BYTES = 64_000_000;

/** Roughly what a log and its replay take up in memory. */
function heapBytesOf({ log }: LoadedLog): number {
  const { bytes, steps, breadth } = sizeOfLog(entriesOf(log));
  return Math.ceil(1000 + 3 * bytes + 100 * steps * breadth);
}

/** Replayed games, so that a tap costs the same late in a game as early. */
const recent = new LRUCache<string, LoadedLog & { digests: string }>({
  maxSize: KEPT_BYTES,
  sizeCalculation: heapBytesOf,
  ttl: HOUR_MS,
});

/** A deleted game's id may come back in another team. */
const keyOf = (teamId: string, gameId: string) => `${teamId} ${gameId}`;

const digestsOf = (sessions: readonly SessionDigest[]) =>
  sessions
    .map(({ id, digest }) => id + digest)
    .sort()
    .join();

/** A session's entries in the order that they arrived, from the `first`. */
async function* pagesOf(db: Db, sessionId: string, first = 0): AsyncGenerator<Entry[]> {
  for (let from = first; ; from += ENTRIES_A_PAGE) {
    const rows = await db
      .selectFrom('entries')
      .select('entry')
      .where('sessionId', '=', sessionId)
      .where('arrival', '>=', from)
      .orderBy('arrival')
      .limit(ENTRIES_A_PAGE)
      .execute();
    if (rows.length > 0) yield rows.map(({ entry }) => entry);
    if (rows.length < ENTRIES_A_PAGE) return;
    await shareTurn();
  }
}

async function* logAsText(db: Db, records: readonly SessionDigest[]) {
  let separator = '';
  yield '{"entries":[';
  for (const { id } of records) {
    for await (const page of pagesOf(db, id)) {
      yield separator + JSON.stringify(page).slice(1, -1);
      separator = ',';
    }
  }
  yield ']}';
}

/** A log of any size as JSON. It takes no transaction, so other requests have their turn between pages. */
export const streamLog = (db: Db, records: readonly SessionDigest[]): Readable =>
  Readable.from(logAsText(db, records), { objectMode: false });

/** The entries that `known` lacks. It stops reading once they are more than any game may hold. */
async function readNewEntries(db: Db, records: readonly SessionDigest[], known: GameLog) {
  const entries: Entry[] = [];
  let bytes = 0;
  for (const { id, digest } of records) {
    const held = known.sessions[id];
    if (held?.digest === digest) continue;
    for await (const page of pagesOf(db, id, held?.entries.length)) {
      entries.push(...page);
      bytes += sum(page.map((entry) => sizeOfEntry(entry).bytes));
      if (entries.length > LIMITS.entriesPerGame || bytes > LIMITS.megabytesPerGame * 1e6)
        return entries;
    }
  }
  return entries;
}

const sessionsOf = ({ sessions }: GameLog): SessionDigest[] =>
  Object.entries(sessions).map(([id, { digest }]) => ({ id, digest }));

/** Memory is trusted only where it leads to the stored digests: it may be of a write that failed. */
export async function readLog(
  db: Db,
  records: readonly SessionDigest[],
  known = EMPTY_LOG,
): Promise<LoadedLog> {
  const log = withEntries(known, await readNewEntries(db, records, known));
  if (known !== EMPTY_LOG && digestsOf(sessionsOf(log)) !== digestsOf(records))
    return readLog(db, records);
  const entries = entriesOf(log);
  if (!refusalOfLog(entries)) return { log, isWhole: true };

  const inOrder = [...entries].sort(inLogOrder);
  const counts = inOrder.map((_, index) => index + 1);
  const fitting = countBefore(counts, (count) => !!refusalOfLog(inOrder.slice(0, count)));
  return { log: withEntries(EMPTY_LOG, inOrder.slice(0, fitting)), isWhole: false };
}

export async function loadLog(
  db: Db,
  teamId: string,
  gameId: string,
  records: readonly SessionDigest[],
): Promise<LoadedLog> {
  const [kept, digests] = [recent.get(keyOf(teamId, gameId)), digestsOf(records)];
  if (kept?.digests === digests) return kept;
  const loaded = await readLog(db, records, kept?.isWhole ? kept.log : EMPTY_LOG);
  recent.set(keyOf(teamId, gameId), { ...loaded, digests });
  return loaded;
}

/** `log` is the game's, with `added` in it. They are all of one session. */
export async function storeEntries(
  db: Db,
  teamId: string,
  gameId: string,
  log: GameLog,
  added: readonly Entry[],
): Promise<void> {
  const rows = added.map((entry, index) => ({
    sessionId: entry.sessionId,
    arrival: (log.sessions[entry.sessionId]?.entries.length ?? 0) - added.length + index,
    entry,
  }));
  for (const batch of batchesOf(rows)) await db.insertInto('entries').values(batch).execute();
  recent.set(keyOf(teamId, gameId), { log, isWhole: true, digests: digestsOf(sessionsOf(log)) });
}
