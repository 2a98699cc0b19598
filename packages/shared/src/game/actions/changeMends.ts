import { dequal } from 'dequal/lite';
import { Refusal } from '../../refusal';
import type { Action } from '../../schemas/entry';
import { LONGEST_PERIOD_MS } from '../../schemas/shift';
import type { Tap } from '../../schemas/tap';
import type { Move } from '../bench/benchState';
import { replayOfStanding, type Replay } from '../bench/replay';
import { lastOf, onTheSecond, pointAt, tiedPoint, type Mark } from '../clock/marks';
import { playedAsOf, type PlayedGame } from '../corrections/playedGame';
import { changesOf, movesPlayers, type Change } from '../review/changes';
import type { ClockReading } from '../spans';
import { dutiesOf } from '../standing/duties';
import { inLogOrder } from '../standing/gameLog';
import { playedAtTapped } from './checks';

/** A reading of the game clock or, for a door that may not know the period, a moment. */
export type ChangeTime = ClockReading | { when: number };

/** The device runs one door of a live game, and no clock. With no signal, its readings may be stale. */
export function isOffTheClock(replay: Replay, deviceId: string): boolean {
  const doors = dutiesOf(replay, deviceId).filter((duty) => duty !== 'clock');
  return !replay.end && doors.length === 1 && replay.holders.clock?.deviceId !== deviceId;
}

export function missedChange(replay: Replay, time: ChangeTime, taps: Tap[], now: number): Action {
  const point =
    'when' in time
      ? { ...pointAt(replay.marks, time.when), playedMs: 0 }
      : tiedPoint(replay.marks, time.period, playedAtTapped(replay, time, now));
  return { type: 'missed', ...point, taps };
}

/** The game just before an earlier time, from which to choose who went on then. */
export function playedUpTo(
  replay: Replay,
  time: ChangeTime,
  now: number,
  without?: Change,
): PlayedGame {
  const { period, playedMs } =
    'when' in time
      ? pointAt(replay.marks, time.when)
      : { period: time.period, playedMs: playedAtTapped(replay, time, now) };
  const isEarlier = (mark: Mark) =>
    'when' in time
      ? mark.at <= time.when
      : (mark.period - period || onTheSecond(mark.playedMs) - playedMs) <= 0;
  const isEdited = ({ entry }: Mark) =>
    without?.moves.some(({ mark }) => mark.entry.id === entry.id);
  const marks = replay.marks.filter(
    (mark, index) => index === 0 || (isEarlier(mark) && !isEdited(mark)),
  );
  marks.push({ ...lastOf(marks), period, playedMs, running: false, taps: undefined });
  return playedAsOf(
    replayOfStanding({ ...replay, entries: [] }, { format: replay.format, marks, end: undefined }),
    now,
  );
}

/** Moves all of a change by the same amount, of game clock or else of the day's. */
const moveChange = ({ moves }: Change, earlierMs: number, byMoment: boolean): Action => ({
  type: 'retime',
  moves: moves.map(({ mark }) => ({
    entryId: mark.entry.id,
    earlierMs: (mark.earlierMs ?? 0) + earlierMs,
    ...(byMoment && { when: mark.at - earlierMs }),
  })),
});

/** The change that the device tapped last in this period, and how much earlier it can move. */
export function latestChange(replay: Replay, deviceId: string) {
  const changes = changesOf(replay, replay.bench.period);
  const tappedLast = (change: Change) => (change.moves.at(-1) as Move).mark.entry;
  const change = changes
    .filter((each) => tappedLast(each).deviceId === deviceId && tappedLast(each).type === 'change')
    .filter(movesPlayers)
    .sort((a, b) => inLogOrder(tappedLast(a), tappedLast(b)))
    .at(-1);
  if (!change) return undefined;
  const timeOf = ({ mark }: Move) =>
    isOffTheClock(replay, deviceId) ? mark.at : onTheSecond(mark.playedMs);
  // It stops where an outgoing player came on, or an incoming one came off.
  const earlier = changes.slice(0, changes.indexOf(change)).flatMap(({ moves }) => moves);
  const roomsMs = change.moves.map((move) => {
    const players = [...move.incoming, ...move.outgoing];
    const limit = earlier.filter((other) =>
      [...other.incoming, ...other.outgoing].some((id) => players.includes(id)),
    );
    return timeOf(move) - Math.max(0, ...limit.map(timeOf));
  });
  return { change, roomMs: Math.max(0, Math.min(...roomsMs)) };
}

/** Nothing if there is no change to move, or no room. */
export function lateTap(replay: Replay, deviceId: string, byMs: number): Action[] {
  const latest = latestChange(replay, deviceId);
  const earlierMs = Math.min(byMs, latest?.roomMs ?? 0);
  return latest && earlierMs > 0
    ? [moveChange(latest.change, earlierMs, isOffTheClock(replay, deviceId))]
    : [];
}

/** A change as a coach has rewritten it. `taps` matches the change's own, with null for one dropped. */
export interface ChangeEdit {
  time: ChangeTime;
  taps: readonly (Tap | null)[];
}

/** The mends that make a change read as edited. Throws a `Refusal` for a time that can't be so. */
export function mendsOfChange(
  replay: Replay,
  change: Change,
  edit: ChangeEdit,
  now: number,
): Action[] {
  const actions: Action[] = [];
  const removedIds: string[] = [];
  const edited = [...edit.taps];
  for (const { mark } of change.moves) {
    const taps = edited.splice(0, mark.taps?.length).filter((tap) => tap !== null);
    if (taps.length === 0) removedIds.push(mark.entry.id);
    else if (!dequal(taps, mark.taps))
      actions.push({ type: 'replace', entryId: mark.entry.id, taps });
  }
  const { time } = edit;
  const isMoved = 'when' in time ? time.when !== change.at : time.clockMs !== change.clockMs;
  if (isMoved && removedIds.length < change.moves.length) {
    const earlierMs =
      'when' in time
        ? change.at - time.when
        : onTheSecond(change.moves[0].mark.playedMs) - playedAtTapped(replay, time, now);
    if (Math.abs((change.moves[0].mark.earlierMs ?? 0) + earlierMs) > LONGEST_PERIOD_MS)
      throw new Refusal(422, 'That is too far from when it was tapped', 'clockMs');
    actions.push(moveChange(change, earlierMs, 'when' in time));
  }
  return removedIds.length > 0 ? [...actions, { type: 'remove', entryIds: removedIds }] : actions;
}
