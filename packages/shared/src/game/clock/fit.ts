import type { Spread } from '../../schemas/entry';
import { periodLengthMs, settingsOf, type GameFormat } from '../../schemas/format';
import { countBefore } from '../spans';
import { quietMs } from '../standing/entryKinds';
import { lastOf, marksOf, movedTo, playedAt, type Mark } from './marks';
import { sharedOut, stretchesToFit } from './stretches';

function fitPlainly(marks: Mark[], playedMs: number): void {
  const stretches = stretchesToFit(marks, playedMs);
  let reachedMs = stretches[0]?.from.playedMs ?? 0;
  sharedOut(stretches, Math.max(0, playedMs - reachedMs)).forEach((lengthMs, index) => {
    reachedMs += lengthMs;
    const place = marks.length - stretches.length + index;
    marks[place] = movedTo(marks[place] as Mark, Math.round(reachedMs), true);
  });
}

/** How much a spread says had been played some time ago. */
function playedAgo(spread: Spread, agoMs: number): number {
  const index = countBefore(spread, ([ago]) => ago < agoMs);
  const [from = spread[0] as Spread[number], to = from] = [spread[index - 1], spread[index]];
  return from[1] + ((to[1] - from[1]) * (from[0] - agoMs)) / (from[0] - to[0] || 1);
}

/** A spread gives the shape alone, so it also places taps that arrive later, under any length. */
function fitBySpread(marks: Mark[], playedMs: number, spread: Spread): void {
  const now = lastOf(marks);
  const since = now.at - (spread[0]?.[0] ?? 0);
  const isStart = (mark: Mark, index: number) =>
    (mark.at <= since && mark.playedMs <= playedMs) || marks[index - 1]?.period !== now.period;
  let first = marks.length - 2;
  while (!isStart(marks[first] as Mark, first)) first--;
  const start = marks[first] as Mark;
  const startMs = Math.min(playedAt(start, since), playedMs);
  const shapeAt = (at: number) => playedAgo(spread, now.at - at);
  const shapeAtStart = shapeAt(start.at);
  const scale = (playedMs - startMs) / (shapeAt(now.at) - shapeAtStart || 1);
  for (let index = first + 1; index < marks.length; index++) {
    const mark = marks[index] as Mark;
    const reachedMs = startMs + Math.max(0, shapeAt(mark.at) - shapeAtStart) * scale;
    const inOrderMs = Math.max(Math.round(reachedMs), (marks[index - 1] as Mark).playedMs);
    marks[index] = movedTo(mark, inOrderMs, true);
  }
}

/** Moves the marks so that the last lies at `playedMs`. No change moves past another. */
export const fit = (marks: Mark[], playedMs: number, spread?: Spread): void =>
  spread ? fitBySpread(marks, playedMs, spread) : fitPlainly(marks, playedMs);

/** The next period's starters are all tapped within this. */
const STARTERS_MS = 30_000;

/**
 * When the horn went, for a period that is ended at `now`. If the changes past 0:00 stopped long
 * before, the clock ran on into the intermission, and any last few are the next period's starters.
 */
export function hornAt(marks: readonly Mark[], now: Mark, format: GameFormat): number {
  const lengthMs = periodLengthMs(format, now.period);
  const late = marksOf(marks, now.period).filter(
    ({ playedMs, taps }) => taps && playedMs >= lengthMs,
  );
  const startersFrom = (late.at(-1)?.at ?? 0) - STARTERS_MS;
  const lastOfPlay = late.find((mark, index) => {
    const following = late[index + 1] ?? now;
    const isQuiet = following.playedMs - mark.playedMs > quietMs(format);
    return isQuiet && following.at >= startersFrom;
  });
  return lastOfPlay ? lastOfPlay.at + settingsOf(format).shiftSec * 1000 : now.at;
}
