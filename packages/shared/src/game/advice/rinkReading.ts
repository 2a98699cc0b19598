import type { ActionOf } from '../../schemas/entry';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import type { Replay } from '../bench/replay';
import { lastOf, markAt } from '../clock/marks';
import { stretchesToFit } from '../clock/stretches';
import { clockAt } from '../clock/timeline';
import { sum } from '../spans';
import { holdsWholeShift, spreadOf } from './spread';

const ONE_STOPPAGE_MS = 60_000;

export type Matching = ActionOf<'set' | 'fit'>;

/** Shares the difference over the time since the two clocks last agreed. */
export function fitTo(replay: Replay, clockMs: number, at: number): Matching {
  const lengthMs = periodLengthMs(replay.format, lastOf(replay.marks).period);
  return { type: 'fit', clockMs, spread: spreadOf(replay, Math.max(0, lengthMs - clockMs), at) };
}

/** How far the phone's clock is ahead of a reading of the rink's. */
export function aheadOfRinkMs(replay: Replay, clockMs: number, at: number): number {
  const shown = clockAt(replay, at);
  return clockMs - shown.clockMs + shown.overrunMs;
}

/** A difference of about one stoppage arose just now, unless that would lose a shift or ignore a pause. */
export function matchingFor(replay: Replay, clockMs: number, at: number): Matching {
  const { marks, history } = replay;
  const now = markAt(marks, at);
  const aheadMs = aheadOfRinkMs(replay, clockMs, at);
  const playedMs = now.playedMs - aheadMs;
  const undone = history.moves.filter(
    (m) => m.period === now.period && m.mark.playedMs >= playedMs,
  );
  const pauses = stretchesToFit([...marks, now], playedMs).filter(
    ({ from }) => !from.running && (from.playedMs > 0 || !!from.taps),
  );
  const hasStood = sum(pauses.map(({ wallMs }) => wallMs)) >= -aheadMs;
  const aroseNow = aheadMs >= 0 ? !holdsWholeShift(undone) : !hasStood;
  return aroseNow && Math.abs(aheadMs) <= ONE_STOPPAGE_MS
    ? { type: 'set', clockMs }
    : fitTo(replay, clockMs, at);
}

/** Periods differ by whole minutes, and a clock that stood for less says nothing of their length. */
const SHORTER_BY_AT_LEAST_MS = 105_000;

/** The format in which the rink could show `clockMs` now, if its periods may be shorter than ours. */
export function shorterFormat(replay: Replay, clockMs: number, now: number) {
  const { format } = replay;
  const shown = clockAt(replay, now);
  const lengthSec = periodLengthMs(format, shown.period) / 1000;
  const missingMs = shown.clockMs - clockMs;
  const shorterSec = Math.round((lengthSec - missingMs / 1000) / 60) * 60;
  if (missingMs < SHORTER_BY_AT_LEAST_MS || shorterSec * 1000 < Math.max(clockMs, 1)) return;
  const key = shown.period > format.periodsSec.length ? 'overtimesSec' : 'periodsSec';
  const lengths = format[key].map((each) => (each === lengthSec ? shorterSec : each));
  return { ...format, [key]: lengths } satisfies GameFormat;
}
