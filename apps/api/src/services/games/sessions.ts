import type { Readable } from 'node:stream';
import {
  entriesOf,
  idsNamedIn,
  Refusal,
  replayingAlone,
  type Entry,
  type GameSession,
  type LogUpload,
  type SessionDetail,
} from '@hlm/shared';
import { inTurns, shareTurn } from '../../turns';
import {
  addToLog,
  hasOthersPlayer,
  loadGame,
  loadGameToRead,
  readThroughRoster,
  sessionToWrite,
} from './gameLogs';
import { sessionDetailOf } from './sessionRecords';
import type { TeamScope } from '../teams/teamAccess';
import type { Outcome } from '../teams/teamWrites';

export async function listSessions(scope: TeamScope, gameId: string): Promise<SessionDetail[]> {
  const { game, sessions, log } = await loadGameToRead(scope, gameId);
  const read = await readThroughRoster(scope, game, log);
  const details: SessionDetail[] = [];
  for (const record of sessions) {
    const replay = await inTurns(replayingAlone(read, record.id));
    if (replay) details.push(sessionDetailOf(record, replay));
  }
  await shareTurn();
  return details;
}

export type StreamLog = (sessions: readonly GameSession[]) => Readable;

/** A log that is past the limits is never held in memory. It is read as it is sent. */
export async function answerLog(scope: TeamScope, gameId: string, stream: StreamLog) {
  const { log, sessions, isWhole } = await loadGameToRead(scope, gameId);
  await shareTurn();
  return isWhole ? { entries: entriesOf(log) } : stream(sessions);
}

/** An entry never changes, so the first to arrive with an id stands. */
function notYetHeld(given: readonly Entry[], held: readonly Entry[]): Entry[] {
  const byId = new Map([...given].reverse().map((entry) => [entry.id, entry]));
  for (const { id } of held) byId.delete(id);
  return given.filter((entry) => byId.get(entry.id) === entry);
}

/** A second beginning would hide what the first one holds. */
function mustBeginOnce(added: readonly Entry[], held: readonly Entry[]): void {
  const isBeginning = ({ type }: Entry) => type === 'open' || type === 'snapshot';
  if (!added.some(isBeginning)) return;
  const beginnings = [...held, ...added].filter(isBeginning);
  if (beginnings.length > 1 && beginnings.some(({ type }) => type === 'open'))
    throw new Refusal(409, 'This recording has been opened already', 'entries');
}

/** A device may pass on its colleagues' entries, so an author is only a claim. The sender is known. */
function withSender({ sentBy: _, ...entry }: Entry, senderId: string): Entry {
  return entry.userId === senderId ? entry : { ...entry, sentBy: senderId };
}

/** Every id in what an entry says, which takes in its players wherever they are. */
function idsNamedBy({ id: _, sessionId: __, userId: ___, deviceId: ____, ...action }: Entry) {
  return idsNamedIn(action);
}

/** Stores the entries that the server lacks. What they mean is left to the engine. */
export async function uploadEntries(
  scope: TeamScope,
  id: string,
  { gameId, entries }: LogUpload,
): Promise<Outcome> {
  if (entries.some(({ sessionId }) => sessionId !== id))
    throw new Refusal(422, 'An entry belongs to another recording', 'entries');
  const stored = await loadGame(scope, gameId);
  const record = await sessionToWrite(scope, stored, id);
  const held = stored.log.sessions[id]?.entries ?? [];
  const added = notYetHeld(entries, held).map((entry) => withSender(entry, scope.stamp.userId));
  if (record && added.length === 0) return { changed: { sessions: [record] } };
  mustBeginOnce(added, held);
  if (await hasOthersPlayer(scope, added.flatMap(idsNamedBy)))
    throw new Refusal(422, 'An entry’s player is not on this team', 'entries');
  return addToLog(scope, stored, id, added);
}
