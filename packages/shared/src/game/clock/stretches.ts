import type { Tap } from '../../schemas/tap';
import { sum } from '../spans';
import { lastOf, type Mark } from './marks';

/** The time between two marks. */
export interface Stretch {
  from: Mark;
  to: Mark;
  wallMs: number;
  playedMs: number;
}

/** The stretches since the phone's clock and the rink's last agreed. */
export function stretchesToFit(marks: readonly Mark[], playedMs: number): Stretch[] {
  const { period } = lastOf(marks);
  // A reading with more time left than an earlier one says that the earlier one was wrong.
  const isStart = (mark: Mark, index: number) =>
    (mark.agreed && mark.playedMs <= playedMs) || marks[index - 1]?.period !== period;
  let first = marks.length - 1;
  while (!isStart(marks[first] as Mark, first)) first--;
  return marks.slice(first + 1).map((to, index) => {
    const from = marks[first + index] as Mark;
    const wallMs = to.at - from.at;
    return { from, to, wallMs, playedMs: from.running ? wallMs : 0 };
  });
}

/*
 * What follows decides the totals of every fit that carries no spread, so it never changes. A
 * better rule belongs in advice/spread.ts.
 */

/** The clock stood during play. The missing time comes from the end of the latest pause. */
function grow(stretches: readonly Stretch[], missingMs: number): number[] {
  let pauseMs = 0;
  let pauseEnd = stretches.length;
  for (let index = stretches.length - 1; index >= 0; index--) {
    const stretch = stretches[index] as Stretch;
    if (stretch.from.running) [pauseMs, pauseEnd] = [0, index];
    else pauseMs += stretch.wallMs;
    if (pauseMs < missingMs) continue;
    const addedMs = ({ wallMs }: Stretch, other: number) =>
      other < index || other >= pauseEnd ? 0 : wallMs - (other === index ? pauseMs - missingMs : 0);
    return stretches.map((each, other) => each.playedMs + addedMs(each, other));
  }
  const pausesMs = stretches.map(({ from, wallMs }) => (from.running ? 0 : wallMs));
  const weights = sum(pausesMs) >= missingMs ? pausesMs : stretches.map(({ wallMs }) => wallMs);
  const perMs = missingMs / (sum(weights) || 1);
  return stretches.map(({ playedMs }, index) => playedMs + perMs * (weights[index] ?? 0));
}

/** A stretch this short rarely holds a whole stoppage. */
const PLAY_MS = 20_000;
/** Lines tend to change at a whistle, with about this much of it on either side. */
const HALF_STOPPAGE_MS = 10_000;
const A_LINE = 3;
/** Enough to keep a shift. */
const KEPT_MS = 2000;

const PLAYERS_SENT: Partial<Record<Tap['type'], number>> = {
  line: A_LINE,
  unit: A_LINE,
  send: A_LINE,
  ice: A_LINE,
  sub: 1,
  on: 1,
};

/** How much of each stretch looks like a stoppage that the clock ran through. */
function likelyStoppagesMs(stretches: readonly Stretch[]): number[] {
  const sentAt = new Map<number, number>();
  for (const { at, taps = [], entry } of stretches.map(({ to }) => to))
    if (entry.type !== 'claim')
      sentAt.set(at, (sentAt.get(at) ?? 0) + sum(taps.map(({ type }) => PLAYERS_SENT[type] ?? 0)));
  return stretches.map(({ from, to, playedMs }) => {
    const lineChanges = [from, to].filter(({ at }) => (sentAt.get(at) ?? 0) >= A_LINE).length;
    const likelyMs = Math.max(0, playedMs - PLAY_MS) + lineChanges * HALF_STOPPAGE_MS;
    return Math.max(0, Math.min(likelyMs, playedMs - KEPT_MS));
  });
}

/** The clock ran too long. The excess comes from where stoppages are likely. */
function shrink(stretches: readonly Stretch[], excessMs: number, totalMs: number): number[] {
  const stoppagesMs = likelyStoppagesMs(stretches);
  const part = Math.min(1, excessMs / (sum(stoppagesMs) || 1));
  const leftMs = stretches.map(
    ({ playedMs }, index) => playedMs - part * (stoppagesMs[index] ?? 0),
  );
  // If the stoppages don't account for it all, every stretch gives the rest alike.
  const scale = totalMs / (sum(leftMs) || 1);
  return leftMs.map((lengthMs) => lengthMs * scale);
}

/** Each stretch's length, so that they add up to `totalMs`. */
export function sharedOut(stretches: readonly Stretch[], totalMs: number): number[] {
  const missingMs = totalMs - sum(stretches.map(({ playedMs }) => playedMs));
  return missingMs >= 0 ? grow(stretches, missingMs) : shrink(stretches, -missingMs, totalMs);
}
