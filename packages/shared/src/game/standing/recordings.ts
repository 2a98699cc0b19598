import { remembered } from '../../remembered';
import type { Entry } from '../../schemas/entry';
import { groupBy } from '../spans';
import { beginsGame, besideChanges } from './entryKinds';
import { inLogOrder, type GameLog } from './gameLog';
import { openingOf, type Opening } from './plainShifts';
import { withoutUndone } from './undone';

/** A session, as its standing entries leave it. */
export interface Recording {
  sessionId: string;
  opening: Opening;
  entries: Entry[];
  /** False while it holds only preparations, and once every tap is undone. */
  hasBegun: boolean;
  /** What sets all of it aside. */
  discard: Entry | undefined;
}

function recordingOf(opening: Opening, entries: Entry[]): Recording {
  const leavers = new Set<string>();
  const haveAllLeft = () =>
    entries.every((entry) => leavers.has(entry.deviceId) || !beginsGame(entry));
  let discard: Entry | undefined;
  for (const entry of besideChanges(entries).filter((each) => each.type === 'discard')) {
    leavers.add(entry.deviceId);
    if (!entry.onlyOwn || haveAllLeft()) discard = entry;
  }
  // Whoever goes on recording hadn't heard of the discard, and their game must not vanish.
  if (discard && entries.slice(entries.indexOf(discard)).some(beginsGame)) discard = undefined;
  const hasBegun = !!opening.upload || entries.some(beginsGame);
  return { sessionId: opening.sessionId, opening, entries, hasBegun, discard };
}

/** Every session that has an opening, oldest first. */
export const recordingsOf = remembered((log: GameLog): Recording[] => {
  const sessions = Object.values(log.sessions);
  const isAlone = sessions.length === 1;
  const all = Array<Entry>().concat(...sessions.map(({ read }) => read));
  const standing = withoutUndone(isAlone ? all : all.sort(inLogOrder));
  const bySession = isAlone ? undefined : groupBy(standing, ({ sessionId }) => sessionId);
  const entriesIn = (id: string) => (bySession ? (bySession.get(id) ?? []) : standing);
  return sessions
    .flatMap((session) => openingOf(session) ?? [])
    .sort(inLogOrder)
    .map((opening) => recordingOf(opening, entriesIn(opening.sessionId)));
});

/** It has begun and is not discarded, so it can count. */
export const isInForce = ({ hasBegun, discard }: Recording): boolean => hasBegun && !discard;

/** It was over before the other began the game afresh. */
function isEarlierAttempt(recording: Recording, other: Recording): boolean {
  const [end, first] = [recording.entries.at(-1), other.entries.find(beginsGame)];
  return end?.type === 'end' && !!first && first.type !== 'claim' && end.at < first.at;
}

/** The recordings that make up the game, the counted one first. Plain shifts join no other. */
export function joinedRecordings(log: GameLog, countedId: string | null): Recording[] {
  const inForce = recordingsOf(log).filter(isInForce);
  const counted = inForce.find(({ sessionId }) => sessionId === countedId) ?? inForce[0];
  if (!counted) return [];
  const joins = (other: Recording) =>
    other !== counted && !other.opening.upload && !isEarlierAttempt(other, counted);
  return [counted, ...inForce.filter(joins)];
}

/** Doors picked before the faceoff. They wait in sessions of their own, so that no game begins. */
export const earlyClaims = (log: GameLog): Entry[] =>
  recordingsOf(log)
    .filter(({ hasBegun, discard }) => !hasBegun && !discard)
    .flatMap(({ entries }) => entries.filter(({ type }) => type === 'claim'));
