import type { Tap } from '../../schemas/tap';
import { sum } from '../spans';
import type { Mark } from './marks';

/** The time between two marks. */
export interface Stretch {
  from: Mark;
  to: Mark;
  wallMs: number;
  playedMs: number;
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
  sub: 1,
  on: 1,
};

/** How much of each stretch looks like a stoppage that the clock ran through. */
function likelyStoppagesMs(stretches: readonly Stretch[]): number[] {
  const sentAt = new Map<number, number>();
  for (const { at, taps = [] } of stretches.map(({ to }) => to))
    sentAt.set(at, (sentAt.get(at) ?? 0) + sum(taps.map(({ type }) => PLAYERS_SENT[type] ?? 0)));
  return stretches.map(({ from, to, playedMs }) => {
    const lineChanges = [from, to].filter(({ at }) => (sentAt.get(at) ?? 0) >= A_LINE).length;
    const likelyMs = Math.max(0, playedMs - PLAY_MS) + lineChanges * HALF_STOPPAGE_MS;
    return Math.max(0, Math.min(likelyMs, playedMs - KEPT_MS));
  });
}

/** The clock ran too long. Returns each stretch's length, so that they add up to `totalMs`. */
export function shrink(stretches: readonly Stretch[], totalMs: number): number[] {
  const stoppagesMs = likelyStoppagesMs(stretches);
  const excessMs = sum(stretches.map(({ playedMs }) => playedMs)) - totalMs;
  const part = Math.min(1, excessMs / (sum(stoppagesMs) || 1));
  const leftMs = stretches.map(
    ({ playedMs }, index) => playedMs - part * (stoppagesMs[index] ?? 0),
  );
  // If the stoppages don't account for it all, every stretch gives the rest alike.
  const scale = totalMs / (sum(leftMs) || 1);
  return leftMs.map((lengthMs) => lengthMs * scale);
}
