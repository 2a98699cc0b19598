import { dequal } from 'dequal/lite';
import { withIdsReplaced } from '../../namedIds';
import type { Entry } from '../../schemas/entry';
import { canExtend, extendReplay, replaySession, type Replay } from './replay';
import { inLogOrder } from './standing';

export interface SessionLog {
  /** In log order. */
  entries: readonly Entry[];
  /** Equal on two sides only if they hold the same entries. */
  digest: string;
  replay: Replay | undefined;
}

/** All of a game's entries, by session. It never changes: adding to it returns another. */
export interface GameLog {
  sessions: Readonly<Record<string, SessionLog>>;
  /** Players who were merged into others since. Entries stay as written, and are read through this. */
  mergedIds: Readonly<Record<string, string>>;
}

export const EMPTY_LOG: GameLog = { sessions: {}, mergedIds: {} };
export const EMPTY_DIGEST = '0-0-0';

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

function readThrough(entries: readonly Entry[], mergedIds: GameLog['mergedIds']): readonly Entry[] {
  if (Object.keys(mergedIds).length === 0) return entries;
  return withIdsReplaced(entries, (id) => mergedIds[id] ?? id);
}

function sessionWith(log: GameLog, sessionId: string, given: Entry[]): SessionLog {
  const before = log.sessions[sessionId] ?? {
    entries: [],
    digest: EMPTY_DIGEST,
    replay: undefined,
  };
  const last = before.entries.at(-1);
  const isLater = (entry: Entry) => !last || inLogOrder(last, entry) < 0;
  // Only an entry from the past can be one that is held already.
  const heldIds = new Set(given.every(isLater) ? [] : before.entries.map(({ id }) => id));
  const added = given.filter(({ id }) => !heldIds.has(id) && heldIds.add(id)).sort(inLogOrder);
  if (added.length === 0) return before;

  const isAppended = added.every(isLater);
  const entries = [...before.entries, ...added];
  if (!isAppended) entries.sort(inLogOrder);
  const addedIds = added.map(({ id }) => id);
  return {
    entries,
    digest: digestWith(before.digest, addedIds),
    replay:
      before.replay && isAppended && canExtend(added)
        ? extendReplay(before.replay, readThrough(added, log.mergedIds))
        : replaySession(readThrough(entries, log.mergedIds), before.replay),
  };
}

/** The union. Repeats and any order are harmless, and with nothing new it is `log` itself. */
export function withEntries(log: GameLog, entries: readonly Entry[]): GameLog {
  let { sessions } = log;
  for (const sessionId of new Set(entries.map((entry) => entry.sessionId))) {
    const own = entries.filter((entry) => entry.sessionId === sessionId);
    const session = sessionWith(log, sessionId, own);
    if (session !== sessions[sessionId]) sessions = { ...sessions, [sessionId]: session };
  }
  return sessions === log.sessions ? log : { ...log, sessions };
}

export const entriesOf = (log: GameLog): Entry[] =>
  Object.values(log.sessions).flatMap(({ entries }) => entries);

/** `mergedIds` maps each former id to the player's present one. */
export const withMergedPlayers = (log: GameLog, mergedIds: GameLog['mergedIds']): GameLog =>
  dequal(log.mergedIds, mergedIds) ? log : withEntries({ sessions: {}, mergedIds }, entriesOf(log));
