import type { ActionOf } from '../../schemas/entry';
import { periodLengthMs, settingsOf } from '../../schemas/format';
import type { Replay } from '../bench/replay';
import { hornAt } from '../clock/fit';
import { markAt, marksOf } from '../clock/marks';
import { clockAt } from '../clock/timeline';
import { quietMs } from '../standing/entryKinds';
import { holdsWholeShift, spreadOf } from './spread';

/** A clock this near 0:00 was only a little slow. */
const NEAR_THE_HORN_MS = 30_000;
/** A change this shortly before Next period is for the next period. */
const STARTERS_MS = 10_000;

export type Closing = ActionOf<'next' | 'end'>;

/** The horn went: all that was tapped up to it is fitted into the period. */
export function closingAtHorn(
  replay: Replay,
  type: Closing['type'],
  at: number,
  horn?: number,
): Closing {
  const { marks, format } = replay;
  const now = markAt(marks, at);
  const untilAt = horn ?? hornAt(marks, now, format);
  const spread = spreadOf(replay, periodLengthMs(format, now.period), at, untilAt);
  return { type, finish: 'fit', spread };
}

/** Changes past 0:00 are play if the phone was ahead, and the next period's starters if it was right. */
function wasPlayedPastZero({ marks, format, history }: Replay, at: number): boolean {
  const now = markAt(marks, at);
  const lengthMs = periodLengthMs(format, now.period);
  const moves = history.moves.filter(
    ({ period, incoming, outgoing }) =>
      period === now.period && incoming.length + outgoing.length > 0,
  );
  const late = moves.filter(({ mark }) => mark.playedMs >= lengthMs);
  const [first] = late;
  if (!first) return false;
  const tappingMs = (late.at(-1) ?? first).mark.playedMs - first.mark.playedMs;
  if (holdsWholeShift(late) || tappingMs > settingsOf(format).shiftSec * 1000) return true;
  const beforeMs = moves[moves.indexOf(first) - 1]?.mark.playedMs ?? 0;
  const followsPlay = first.mark.playedMs - beforeMs <= quietMs(format);
  return followsPlay && now.playedMs - first.mark.playedMs > STARTERS_MS;
}

/**
 * How Next period or End game closes the period. With time left it is undefined, since only the
 * coach knows whether the horn went or the period ended early.
 */
export function likelyClosing(replay: Replay, type: Closing['type'], at: number, horn?: number) {
  const { period, clockMs } = clockAt(replay, at);
  const atHorn = () => closingAtHorn(replay, type, at, horn);
  if (clockMs === 0) return wasPlayedPastZero(replay, at) ? atHorn() : ({ type } as Closing);
  const wasNeverStarted = marksOf(replay.marks, period).every(
    (m) => !m.running && m.playedMs === 0,
  );
  if (
    wasNeverStarted &&
    holdsWholeShift(replay.history.moves.filter((move) => move.period === period))
  )
    return atHorn();
  // A game can end on a goal, so its last seconds are not made up.
  const isOver = type === 'end' && (wasNeverStarted || period > replay.format.periodsSec.length);
  if (isOver) return { type } as Closing;
  if (clockMs > NEAR_THE_HORN_MS) return undefined;
  return (type === 'next' ? { type, finish: 'runOut' } : { type }) as Closing;
}
