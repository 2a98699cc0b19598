import { dequal } from 'dequal/lite';
import type { Action } from '../../schemas/entry';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import { withEntries, type GameLog } from '../log/gameLog';
import { benchAt, clockAt } from '../log/liveBench';
import type { Replay } from '../log/replay';
import { tallyOfBench } from '../played/slices';
import { joinSessions } from '../played/playedGame';
import { lengthOf, sum } from '../spans';
import { changesOf, type Change } from './changes';
import { entryFor, type Signature } from './record';

/** The session as an action would leave it. It throws what entering the action would. */
function preview(log: GameLog, replay: Replay, action: Action, signature: Signature): Replay {
  const entry = entryFor(log, replay.sessionId, action, signature);
  return (entry && withEntries(log, [entry]).sessions[replay.sessionId]?.replay) ?? replay;
}

/**
 * For a reading with more time left, the reading since which a fit would share the difference.
 * Undefined if setting the clock comes to the same.
 */
export function fitSinceMs(log: GameLog, replay: Replay, clockMs: number, signature: Signature) {
  const shown = clockAt(replay, signature.at);
  if (clockMs <= shown.clockMs - shown.overrunMs) return undefined;
  const [set, fitted] = (['set', 'fit'] as const).map((type) => {
    const bench = benchAt(preview(log, replay, { type, clockMs }, signature), signature.at);
    return Object.values(tallyOfBench(bench)).map(({ iceMs }) => iceMs);
  });
  if (dequal(set, fitted)) return undefined;
  const lengthMs = periodLengthMs(replay.timeline.format, shown.period);
  const agreed = replay.timeline.marks.filter(
    (mark) => mark.period === shown.period && mark.agreed && mark.playedMs <= lengthMs - clockMs,
  );
  return lengthMs - (agreed.at(-1)?.playedMs ?? 0);
}

/** Periods differ by whole minutes, and a clock that stood for less says nothing of their length. */
const SHORTER_BY_AT_LEAST_MS = 105_000;

/** The format in which the rink could show `clockMs` now, if its periods may be shorter than ours. */
export function shorterFormat(replay: Replay, clockMs: number, now: number) {
  const { format } = replay.timeline;
  const shown = clockAt(replay, now);
  const lengthSec = periodLengthMs(format, shown.period) / 1000;
  const missingMs = shown.clockMs - clockMs;
  const shorterSec = Math.round((lengthSec - missingMs / 1000) / 60) * 60;
  if (missingMs < SHORTER_BY_AT_LEAST_MS || shorterSec * 1000 < Math.max(clockMs, 1)) return;
  const key = shown.period > format.periodsSec.length ? 'overtimesSec' : 'periodsSec';
  const lengths = format[key].map((each) => (each === lengthSec ? shorterSec : each));
  return { ...format, [key]: lengths } satisfies GameFormat;
}

export type Finish = Extract<Action, { type: 'next' }>['finish'];

/** Anything shorter is a wrong line put right. */
const SHORTEST_SHIFT_MS = 15_000;

/** Someone went on in one of the changes, and came off in a later one. */
function holdsWholeShift(changes: readonly Change[]): boolean {
  const moves = changes.flatMap((change) => change.moves);
  return moves.some((on) =>
    moves.some(
      (off) =>
        off.mark.at - on.mark.at >= SHORTEST_SHIFT_MS &&
        off.outgoing.some((playerId) => on.incoming.includes(playerId)),
    ),
  );
}

/**
 * How the period ends at `now`, when the taps leave no doubt. A whole shift tapped at the present
 * reading shows that the rink played on, whereas changes alone may be the next period's starters.
 * With none past 0:00, the clock was right.
 */
export function likelyEnding(replay: Replay, now: number): 'fit' | 'asItStands' | undefined {
  const { period, clockMs } = benchAt(replay, now);
  const untimed = changesOf(replay).filter(
    (change) =>
      change.period === period && change.clockMs === clockMs && change.incoming.length > 0,
  );
  if (holdsWholeShift(untimed)) return 'fit';
  return clockMs === 0 && untimed.length === 0 ? 'asItStands' : undefined;
}

/** What a takeover does to the clock time recorded so far. */
export function takeoverEffect(log: GameLog, replay: Replay, claim: Action, signature: Signature) {
  const after = preview(log, replay, claim, signature);
  const unrecordedMs = (of: Replay) =>
    sum((joinSessions([of], signature.at)?.unrecorded ?? []).map(lengthOf));
  return {
    removedMs: Math.max(0, replay.bench.gameMs - after.bench.gameMs),
    unrecordedMs: Math.max(0, unrecordedMs(after) - unrecordedMs(replay)),
  };
}
