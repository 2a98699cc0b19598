import type { Action, Entry } from '../../schemas/entry';
import { periodLengthMs } from '../../schemas/format';
import type { Replay } from '../bench/replay';
import { lastOf, playedAt } from '../clock/marks';
import { isBackdated, isLive, momentOf } from '../standing/entryKinds';

/** A start this fresh is taken for a stray tap, not for a game under way. */
const STRAY_START_MS = 10_000;

const isClockButton = (entry: Entry) =>
  (entry.type === 'start' || entry.type === 'pause') && !isBackdated(entry);

function isUndoable(entry: Entry): boolean {
  if (entry.type === 'change') return entry.taps.some(({ type }) => type !== 'lineup');
  return (
    !entry.partOf && !isClockButton(entry) && !['open', 'snapshot', 'undo'].includes(entry.type)
  );
}

function latestOwn({ entries }: Replay, deviceId: string, counts: (entry: Entry) => boolean) {
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index] as Entry;
    if (entry.deviceId === deviceId && isUndoable(entry) && counts(entry)) return entry;
  }
  return undefined;
}

/**
 * The device's own latest action, a mend included. Starts and pauses stay as they happened, unless
 * they are all there is and the game is not under way.
 */
export function entryToUndo(replay: Replay, deviceId: string, now: number): Entry | undefined {
  const { entries, marks, opening } = replay;
  const latest = latestOwn(replay, deviceId, () => true);
  const last = lastOf(marks);
  const isUnderWay = last.running && playedAt(last, now) > STRAY_START_MS;
  if (latest || isUnderWay || opening.upload || entries.some(isUndoable)) return latest;
  return entries.find((entry) => entry.type === 'start' && entry.deviceId === deviceId);
}

/** The device's latest mend or correction, however many taps have followed it. */
export const latestMend = (replay: Replay, deviceId: string): Entry | undefined =>
  latestOwn(
    replay,
    deviceId,
    (entry) => !isLive(entry) && entry.type !== 'claim' && entry.type !== 'discard',
  );

/** A period's end leaves a pause behind. A clock that was running past 0:00 runs on instead. */
export function restartAfter({ marks, format }: Replay, entry: Entry): Action[] {
  const index = marks.findIndex((mark) => mark.entry.id === entry.id);
  const [before, closing] = [marks[index - 1], marks[index]];
  if (!before?.running || !closing || (entry.type !== 'next' && entry.type !== 'end')) return [];
  const hadRunOut =
    entry.finish !== 'runOut' && closing.playedMs >= periodLengthMs(format, closing.period);
  return hadRunOut ? [{ type: 'start', when: momentOf(entry) }] : [];
}

/** Takes back an entry, with any starts and pauses that make no sense without it. */
export function undoOf(replay: Replay, entry: Entry): Action[] {
  const later = replay.entries.slice(replay.entries.indexOf(entry) + 1);
  const along = isClockButton(entry) ? later.filter(isClockButton) : [];
  const entryIds = [entry, ...along].map(({ id }) => id);
  return [{ type: 'undo', entryIds }, ...restartAfter(replay, entry)];
}

/** Removes a clock setting, or a period's end. Unlike an undo, it can be taken back. */
export const removeEntry = (replay: Replay, entry: Entry): Action[] => [
  { type: 'remove', entryIds: [entry.id] },
  ...restartAfter(replay, entry),
];
