import type { EntryOf, Spread } from '../../schemas/entry';
import { periodLengthMs, settingsOf, type GameFormat } from '../../schemas/format';
import type { Tap } from '../../schemas/tap';
import { fit, hornAt } from './fit';
import { lastOf, markOf, rewind, type Mark } from './marks';

/** The period lengths that the game turned out to have, and those shown when an entry was made. */
export interface Formats {
  format: GameFormat;
  formatThen: GameFormat;
}

/** A reading is the rink's, so it goes by the true length, unless that could never have shown it. */
function playedAtReading({ format, formatThen }: Formats, period: number, clockMs: number): number {
  const lengthMs = periodLengthMs(format, period);
  const fromMs = clockMs > lengthMs ? periodLengthMs(formatThen, period) : lengthMs;
  return Math.max(0, fromMs - clockMs);
}

/** Adds `now`, with the clock brought to `playedMs`. 0:00 stops it. */
function match(marks: Mark[], now: Mark, playedMs: number, format: GameFormat, how?: Fitting) {
  const running = now.running && playedMs < periodLengthMs(format, now.period);
  marks.push(now);
  if (how) fit(marks, playedMs, how.spread);
  rewind(marks, playedMs);
  marks[marks.length - 1] = { ...now, playedMs, running, agreed: true, isFitted: !!how };
}
type Fitting = { spread?: Spread };

export function matchRink(
  marks: Mark[],
  entry: EntryOf<'set' | 'fit' | 'nudge'>,
  formats: Formats,
) {
  const now = markOf(marks, entry);
  const lengthMs = periodLengthMs(formats.format, now.period);
  const playedMs =
    entry.type === 'nudge'
      ? Math.min(Math.max(Math.min(now.playedMs, lengthMs) - entry.byMs, 0), lengthMs)
      : playedAtReading(formats, now.period, entry.clockMs);
  match(marks, now, playedMs, formats.format, entry.type === 'fit' ? entry : undefined);
}

export function closePeriod(marks: Mark[], entry: EntryOf<'next' | 'end'>, format: GameFormat) {
  const now = { ...markOf(marks, entry), running: false };
  if (!entry.finish) return void marks.push(now);
  const isFit = entry.finish === 'fit';
  const at = isFit && !entry.spread ? hornAt(marks, now, format) : now.at;
  for (let index = marks.length - 1; (marks[index]?.at ?? at) > at; index--)
    marks[index] = { ...(marks[index] as Mark), at };
  const lengthMs = periodLengthMs(format, now.period);
  match(marks, { ...now, at }, lengthMs, format, isFit ? entry : undefined);
}

export function beginNextPeriod(marks: Mark[], entry: Mark['entry']): void {
  const { at, period } = markOf(marks, entry);
  marks.push({ entry, at, period: period + 1, playedMs: 0, running: false, agreed: true });
}

const NOBODY_ON: Tap[] = [{ type: 'ice', onIce: { F: [], D: [], G: [] } }];

/**
 * Carries the clock from the last entry to where a takeover finds it. Those on the ice get a gap of
 * up to one shift. Nobody knows who played a longer one, so nobody gets it.
 */
export function takeOver(marks: Mark[], entry: EntryOf<'claim'>, formats: Formats): void {
  const { format } = formats;
  const { rink } = entry;
  if (!rink) return;
  const hasBegun = marks.some(({ running, playedMs }) => running || playedMs > 0);
  const skipTo = (playedMs: number) => {
    const last = lastOf(marks);
    const gapMs = playedMs - last.playedMs;
    if (gapMs > (hasBegun ? settingsOf(format).shiftSec * 1000 : 0)) {
      const { at, period } = last;
      marks.push({ entry, at, period, playedMs: last.playedMs, running: false, taps: NOBODY_ON });
    }
    const now = { ...markOf(marks, entry), running: false };
    // The first phone's clock may have run through whistles. A fit keeps every shift of it.
    if (gapMs < 0) match(marks, { ...now, at: last.at }, playedMs, format, {});
    else marks.push({ ...now, playedMs, agreed: true });
  };

  while (lastOf(marks).period < rink.period && periodLengthMs(format, lastOf(marks).period + 1)) {
    skipTo(periodLengthMs(format, lastOf(marks).period));
    beginNextPeriod(marks, entry);
  }
  if (lastOf(marks).period === rink.period)
    skipTo(playedAtReading(formats, rink.period, rink.clockMs));
  const taps: Tap[] = [{ type: 'ice', onIce: rink.onIce }];
  marks.push({ ...markOf(marks, entry), taps, ...(rink.running && { running: true }) });
}
