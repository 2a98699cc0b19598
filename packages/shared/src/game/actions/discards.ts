import type { Entry } from '../../schemas/entry';
import { beginsGame } from '../standing/entryKinds';
import type { GameLog } from '../standing/gameLog';
import { isInForce, recordingsOf, type Recording } from '../standing/recordings';

const hasLeft = ({ entries }: Recording, { deviceId, at }: Entry) =>
  entries.some(
    (entry) => entry.type === 'discard' && entry.deviceId === deviceId && entry.at >= at,
  );

/** The entries that make up some device's part of a recording, while that part stands. */
export const partsOf = (recording: Recording): Entry[] =>
  recording.entries
    .filter((entry) => entry.type === 'snapshot' || beginsGame(entry))
    .filter((entry) => !hasLeft(recording, entry));

/** The discards of single devices' parts, in recordings that others keep in force. */
export const discardedParts = (log: GameLog): Entry[] =>
  recordingsOf(log)
    .filter(isInForce)
    .flatMap((recording) => {
      const standing = new Set(partsOf(recording).map(({ deviceId }) => deviceId));
      return recording.entries.filter(
        (entry) => entry.type === 'discard' && entry.onlyOwn && !standing.has(entry.deviceId),
      );
    });

/** A discard, with all that must be undone to restore what it took. */
export function discardsWith(log: GameLog, { sessionId, deviceId, at }: Entry): Entry[] {
  // One Discard is entered in several sessions, and two coaches may each have made one.
  return recordingsOf(log)
    .flatMap(({ entries }) => entries)
    .filter((entry) => entry.type === 'discard')
    .filter(
      (entry) =>
        (entry.deviceId === deviceId && entry.at === at) ||
        (entry.sessionId === sessionId && !entry.onlyOwn),
    );
}
