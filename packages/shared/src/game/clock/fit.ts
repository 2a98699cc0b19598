import { sum } from '../spans';
import { lastOf, type Mark } from './marks';
import { shrink, type Stretch } from './shrink';

/** The clock stood during play. Returns each stretch's length with the missing time added. */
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

/** Moves the marks so that the last lies at `playedMs`, sharing the difference since the two clocks last agreed. */
export function fit(marks: Mark[], playedMs: number): void {
  const now = lastOf(marks);
  // A reading with more time left than an earlier one says that the earlier one was wrong.
  const isStart = (mark: Mark, index: number) =>
    mark.period === now.period &&
    ((mark.agreed && mark.playedMs <= playedMs) || marks[index - 1]?.period !== now.period);
  let first = marks.length - 1;
  while (!isStart(marks[first] as Mark, first)) first--;
  const since = marks.slice(first);
  const stretches = since.slice(1).map((to, index): Stretch => {
    const from = since[index] as Mark;
    const wallMs = to.at - from.at;
    return { from, to, wallMs, playedMs: from.running ? wallMs : 0 };
  });

  const startMs = (since[0] as Mark).playedMs;
  const missingMs = playedMs - startMs - sum(stretches.map((stretch) => stretch.playedMs));
  const lengthsMs =
    missingMs >= 0
      ? grow(stretches, missingMs)
      : shrink(stretches, Math.max(0, playedMs - startMs));
  let reachedMs = startMs;
  stretches.forEach(({ to }, index) => {
    reachedMs += lengthsMs[index] ?? 0;
    marks[first + 1 + index] = { ...to, playedMs: Math.round(reachedMs), agreed: false };
  });
}
