import type { Action, Entry } from '../../schemas/entry';
import { periodLengthMs } from '../../schemas/format';
import { lastOf, playedAt } from '../clock/marks';
import type { Replay } from '../log/replay';

/** A start this fresh is taken for a stray tap, not for a game under way. */
const STRAY_START_MS = 10_000;

const isStartOrPause = ({ type }: Entry) => type === 'start' || type === 'pause';

function isUndoable(entry: Entry): boolean {
  if (entry.type === 'change') return entry.taps.some(({ type }) => type !== 'lineup');
  return !isStartOrPause(entry) && !['open', 'snapshot', 'undo'].includes(entry.type);
}

/**
 * The device's own latest entry, a mend included. Starts and pauses stay as they happened, unless
 * they are all there is and the game is not under way.
 */
export function entryToUndo(replay: Replay, deviceId: string, now: number): Entry | undefined {
  const { standing, timeline, opening } = replay;
  for (let index = standing.length - 1; index >= 0; index--) {
    const entry = standing[index] as Entry;
    if (entry.deviceId !== deviceId || timeline.uncounted.includes(entry)) continue;
    if (isUndoable(entry)) return entry;
  }
  const last = lastOf(timeline.marks);
  const isUnderWay = last.running && playedAt(last, now) > STRAY_START_MS;
  if (isUnderWay || opening.type === 'snapshot' || standing.some(isUndoable)) return undefined;
  return standing.find((entry) => entry.type === 'start' && entry.deviceId === deviceId);
}

/** Whether the period had no time left when `next` closed it, so that no later play belongs to it. */
function hadRunOut({ timeline: { marks, format } }: Replay, next: Entry): boolean {
  const closing = marks.find(({ entry }) => entry.id === next.id);
  const wasFinished = 'finish' in next && next.finish !== undefined;
  return !!closing && !wasFinished && closing.playedMs >= periodLengthMs(format, closing.period);
}

/** Takes back an entry, and any starts and pauses that make no sense without it. */
export function undoOf(replay: Replay, entry: Entry): Action {
  const later = replay.standing.slice(replay.standing.indexOf(entry) + 1);
  // Changes tapped since show that the rink played on, and a fit needs the time between them.
  const hasPlayedOn = later.some(({ type }) => type === 'change');
  const takesClockAlong =
    entry.type === 'start' || (entry.type === 'next' && !hasPlayedOn && hadRunOut(replay, entry));
  const along = takesClockAlong ? later.filter(isStartOrPause) : [];
  return { type: 'undo', entryIds: [entry, ...along].map(({ id }) => id) };
}
