import { remembered } from '../../remembered';
import type { Game } from '../../schemas/game';
import { periodLengthMs, settingsOf } from '../../schemas/format';
import type { BenchState } from '../bench/benchState';
import { replayBench } from '../bench/replayBench';
import { lastOf } from '../clock/marks';
import { attendedMarks, quietMs } from '../clock/quiet';
import { dutiesOf } from '../clock/timeline';
import { sum } from '../spans';
import type { GameLog } from './gameLog';
import type { Replay } from './replay';

const startedAtMs = ({ opening }: Replay) =>
  opening.type === 'snapshot' ? Date.parse(opening.startedAt) : opening.at;

/** Every session that has an opening, oldest first. */
export const replaysOf = (log: GameLog): Replay[] =>
  Object.values(log.sessions)
    .flatMap(({ replay }) => replay ?? [])
    .sort((a, b) => startedAtMs(a) - startedAtMs(b) || (a.sessionId < b.sessionId ? -1 : 1));

/** It has begun and is not discarded, so it can count. */
export const isInForce = ({ hasBegun, discard }: Replay): boolean => hasBegun && !discard;

/**
 * The sessions that make up the game: the counted one, then any that fill what it lacks.
 * `countedId` is the game's `sessionId`. Plain uploads never fill in for another session.
 */
export function joinedReplays(log: GameLog, countedId: string | null): Replay[] {
  const inForce = replaysOf(log).filter(isInForce);
  const counted = inForce.find(({ sessionId }) => sessionId === countedId) ?? inForce[0];
  if (!counted) return [];
  return [
    counted,
    ...inForce.filter((other) => other !== counted && other.opening.type === 'open'),
  ];
}

/** Where a session stopped following the play. Ending it on a phone that had died adds nothing. */
export const lastAttendedBench = remembered(
  (replay: Replay): BenchState =>
    replayBench(replay, attendedMarks(replay.timeline.marks, replay.timeline.format)).bench,
);

/** How far into the game a session got. */
function reachMs(replay: Replay): number {
  const { format, period, clockMs } = lastAttendedBench(replay);
  const lengthsMs = Array.from({ length: period }, (_, index) => periodLengthMs(format, index + 1));
  return sum(lengthsMs) - clockMs;
}

/** The joined session in which the game goes on or ended: the counted one, unless it stopped short. */
export function leadingReplay(joined: readonly Replay[]): Replay | undefined {
  return joined.reduce<Replay | undefined>((leading, other) => {
    if (!leading) return other;
    const marginMs = settingsOf(leading.bench.format).shiftSec * 1000;
    const isOnlyOneEnded = other.timeline.endedAt !== null && leading.timeline.endedAt === null;
    return reachMs(other) > reachMs(leading) + (isOnlyOneEnded ? -marginMs : marginMs)
      ? other
      : leading;
  }, undefined);
}

/** A game's `sessionId` and `status`, given its log and the session that counted until now. */
export function gameStatusOf(
  log: GameLog,
  countedId: string | null,
): Pick<Game, 'sessionId' | 'status'> {
  const joined = joinedReplays(log, countedId);
  const leading = leadingReplay(joined);
  return {
    sessionId: joined[0]?.sessionId ?? null,
    status: !leading ? 'scheduled' : leading.timeline.endedAt === null ? 'live' : 'final',
  };
}

/** The session whose bench a device shows: one that it is recording, or else the game's. */
export function replayForDevice(
  log: GameLog,
  countedId: string | null,
  deviceId: string,
): Replay | undefined {
  return recordedByDevice(log, deviceId) ?? leadingReplay(joinedReplays(log, countedId));
}

/** The session fell silent, and the other carried the game on to its end. */
function isFinishedBy(replay: Replay, other: Replay): boolean {
  const { marks, format } = replay.timeline;
  const silentMs = (other.timeline.endedAt ?? 0) - lastOf(marks).at;
  return silentMs > quietMs(format) && reachMs(other) > reachMs(replay) + quietMs(format);
}

/**
 * The running session in which the device holds a duty. Of several, such as a false start that was
 * restored, it is the one that got furthest, and ending that ends them all.
 */
export function recordedByDevice(log: GameLog, deviceId: string): Replay | undefined {
  const inForce = replaysOf(log).filter(isInForce);
  const held = inForce.filter(({ timeline }) => dutiesOf(timeline, deviceId).length > 0);
  const lastEndAt = Math.max(...held.map(({ timeline }) => timeline.endedAt ?? -Infinity));
  const running = held
    .filter(({ timeline }) => timeline.endedAt === null && lastOf(timeline.marks).at >= lastEndAt)
    .filter((own) => !inForce.some((other) => isFinishedBy(own, other)));
  return leadingReplay(running.reverse());
}

/** A session that the device has made ready, with tonight's lines or a sit, but not begun. */
export const preparedByDevice = (log: GameLog, deviceId: string): Replay | undefined =>
  replaysOf(log)
    .filter(
      ({ hasBegun, discard, opening, standing }) =>
        !hasBegun &&
        !discard &&
        opening.deviceId === deviceId &&
        standing.some(({ type }) => type === 'change' || type === 'format'),
    )
    .at(-1);
