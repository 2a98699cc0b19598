import { periodLengthMs, settingsOf, type GameFormat } from '../../schemas/format';
import type { Mark } from './marks';

/** A clock that runs this long without a tap is no longer following the play. */
export const quietMs = (format: GameFormat): number => 3 * settingsOf(format).shiftSec * 1000;

/** The next period's starters are all tapped within this. */
const STARTERS_MS = 30_000;

/**
 * When the horn went, for a period that is ended at `now`. If the changes past 0:00 stopped long
 * before, the clock ran on into the intermission, and any last few are the next period's starters.
 */
export function hornAt(marks: readonly Mark[], now: Mark, format: GameFormat): number {
  const lengthMs = periodLengthMs(format, now.period);
  const late = marks.filter(
    ({ period, playedMs, taps }) => taps && period === now.period && playedMs >= lengthMs,
  );
  const startersFrom = (late.at(-1)?.at ?? 0) - STARTERS_MS;
  const lastOfPlay = late.find((mark, index) => {
    const following = late[index + 1] ?? now;
    const isQuiet = following.playedMs - mark.playedMs > quietMs(format);
    return isQuiet && following.at >= startersFrom;
  });
  return lastOfPlay ? lastOfPlay.at + settingsOf(format).shiftSec * 1000 : now.at;
}

/** The marks up to where the clock was left to run, if no change was ever tapped again. */
export function attendedMarks(marks: readonly Mark[], format: GameFormat): readonly Mark[] {
  let count = marks.length;
  for (let index = marks.length - 1; index > 0 && !marks[index]?.taps; index--) {
    const [before, mark] = [marks[index - 1], marks[index]] as [Mark, Mark];
    if (before.running && mark.at - before.at > quietMs(format)) count = index;
  }
  return marks.slice(0, count);
}
