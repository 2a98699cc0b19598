import { dequal } from 'dequal/lite';
import { withIdsReplaced } from '../../namedIds';
import { remembered } from '../../remembered';
import type { Entry } from '../../schemas/entry';
import { groupBy } from '../spans';

export interface SessionLog {
  /** In log order, as they were written. */
  entries: readonly Entry[];
  /** The same, with each player's present id. */
  read: readonly Entry[];
  /** Equal on two sides only if they hold the same entries. */
  digest: string;
}

/** All of a game's entries, by session. It never changes: adding to it returns another. */
export interface GameLog {
  sessions: Readonly<Record<string, SessionLog>>;
  /** Each former id of a player who was merged into another, with the present one. */
  mergedIds: Readonly<Record<string, string>>;
}

export const EMPTY_LOG: GameLog = { sessions: {}, mergedIds: {} };
export const EMPTY_DIGEST = '0-0-0';
const EMPTY_SESSION: SessionLog = { entries: [], read: [], digest: EMPTY_DIGEST };

export const inLogOrder = (a: Entry, b: Entry): number =>
  a.at - b.at || a.serial - b.serial || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

/** The count, and the ids' two ends folded by exclusive or, so that order doesn't matter. */
export function digestWith(digest: string, newIds: readonly string[]): string {
  let [count = 0, head = 0, tail = 0] = digest.split('-').map((part) => parseInt(part, 16));
  for (const id of newIds) {
    count += 1;
    head = (head ^ parseInt(id.slice(0, 8), 16)) >>> 0;
    tail = (tail ^ parseInt(id.slice(-8), 16)) >>> 0;
  }
  return [count, head, tail].map((part) => part.toString(16)).join('-');
}

/** The part of a shift's id that stands for its player. */
export const shiftIdPartOf = (playerId: string): string =>
  `${playerId.slice(-8, -4)}-${playerId.slice(-4)}`;

const byShiftIdPart = remembered(
  (ids: GameLog['mergedIds']) =>
    new Map(Object.entries(ids).map(([from, to]) => [shiftIdPartOf(from), to])),
);

/** Entries with some players' ids replaced, in the ids of their shifts too. */
export function withPlayersReplaced(entries: readonly Entry[], ids: GameLog['mergedIds']) {
  const parts = byShiftIdPart(ids);
  return withIdsReplaced(entries, (id) => {
    const playerId = parts.get(id.slice(9, 18));
    return ids[id] ?? (playerId ? id.slice(0, 9) + shiftIdPartOf(playerId) + id.slice(18) : id);
  });
}

const readings = new WeakMap<Entry, { mergedIds: GameLog['mergedIds']; read: Entry }>();

/** The same object for the same merges, so that a replay can go on from the last. */
function readWith(mergedIds: GameLog['mergedIds'], entry: Entry): Entry {
  const known = readings.get(entry);
  if (known && dequal(known.mergedIds, mergedIds)) return known.read;
  const read = withPlayersReplaced([entry], mergedIds)[0] as Entry;
  readings.set(entry, { mergedIds, read });
  return read;
}

function sessionWith({ sessions, mergedIds }: GameLog, sessionId: string, given: Entry[]) {
  const before = sessions[sessionId] ?? EMPTY_SESSION;
  const last = before.entries.at(-1);
  const isAppended = given.every((entry) => !last || inLogOrder(last, entry) < 0);
  // Only an entry from the past can be one that is held already.
  const heldIds = new Set(isAppended ? [] : before.entries.map(({ id }) => id));
  const added = given.filter(({ id }) => !heldIds.has(id) && heldIds.add(id)).sort(inLogOrder);
  if (added.length === 0) return before;

  const joined = (held: readonly Entry[], more: readonly Entry[]) =>
    isAppended ? held.concat(more) : held.concat(more).sort(inLogOrder);
  const entries = joined(before.entries, added);
  const hasMerges = Object.keys(mergedIds).length > 0;
  const read = hasMerges
    ? joined(
        before.read,
        added.map((entry) => readWith(mergedIds, entry)),
      )
    : entries;
  const addedIds = added.map(({ id }) => id);
  return { entries, read, digest: digestWith(before.digest, addedIds) };
}

/** The union. Repeats and any order are harmless, and with nothing new it is `log` itself. */
export function withEntries(log: GameLog, entries: readonly Entry[]): GameLog {
  let { sessions } = log;
  for (const [sessionId, own] of groupBy(entries, (entry) => entry.sessionId)) {
    const session = sessionWith(log, sessionId, own);
    if (session !== sessions[sessionId]) sessions = { ...sessions, [sessionId]: session };
  }
  return sessions === log.sessions ? log : { ...log, sessions };
}

export const entriesOf = (log: GameLog): Entry[] =>
  Array<Entry>().concat(...Object.values(log.sessions).map(({ entries }) => entries));

export const withMergedPlayers = (log: GameLog, mergedIds: GameLog['mergedIds']): GameLog =>
  dequal(log.mergedIds, mergedIds) ? log : withEntries({ sessions: {}, mergedIds }, entriesOf(log));
