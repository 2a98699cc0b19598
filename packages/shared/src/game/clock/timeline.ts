import { remembered } from '../../remembered';
import { runTo, stopsWithin, type Run } from '../../resumed';
import type { Entry } from '../../schemas/entry';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import type { Sliced } from '../slices';
import type { ClockReading } from '../spans';
import { isBackdated, isLive, quietMs } from '../standing/entryKinds';
import type { Standing } from '../standing/standing';
import { beginNextPeriod, closePeriod, matchRink, takeOver, type Formats } from './clockEntries';
import { lastOf, markOf, playedAt, type Mark } from './marks';
import { addMissed, replace, retime } from './mends';

/** A game's entries, placed on the game clock. It knows nothing of players. */
export interface Timeline {
  format: GameFormat;
  marks: Mark[];
  /** The entry that ended the game. */
  end: Entry | undefined;
}

/** A timeline, with what it takes to go on with it. */
interface Fold extends Timeline, Formats {
  /** The sessions that have run the clock. */
  startedIds: readonly string[];
  lastNext: Entry | undefined;
}

/** Plain shifts leave the game where their upload did, unless other sessions tell it in taps. */
function openingFold({ opening, format, recordings }: Standing): Fold {
  const upload = recordings.length === 1 ? opening.upload : undefined;
  const period = upload?.period ?? 1;
  const playedMs = upload ? Math.max(0, periodLengthMs(format, period) - upload.clockMs) : 0;
  // An upload's own time may lie long after the entries that follow it.
  const at = upload ? 0 : Math.min(...recordings.map((each) => each.opening.at));
  return {
    format,
    formatThen: opening.format,
    marks: [{ entry: opening, at, period, playedMs, running: false, agreed: true }],
    end: upload?.endedAt ? { ...upload, at: Date.parse(upload.endedAt) } : undefined,
    startedIds: [],
    lastNext: undefined,
  };
}

/** A later session's first start may follow a false one, which got no further than its last tap. */
function noteStart(fold: Fold, { type, at, sessionId }: Entry): void {
  const { marks, startedIds, format } = fold;
  const last = lastOf(marks);
  if (startedIds.includes(sessionId)) return;
  fold.startedIds = [...startedIds, sessionId];
  if (type !== 'start' || startedIds.length === 0 || last.period > 1) return;
  fold.end = undefined;
  if (at - last.at > quietMs(format)) marks[marks.length - 1] = { ...last, running: false };
}

/** Two coaches who each tap Next period at one horn mean one period. */
const repeatsNext = ({ marks, format, lastNext }: Fold, entry: Entry) =>
  !!lastNext &&
  lastNext.deviceId !== entry.deviceId &&
  !isBackdated(entry) &&
  markOf(marks, entry).playedMs < Math.min(quietMs(format), periodLengthMs(format, 1) / 2);

function apply(fold: Fold, entry: Entry): void {
  const { marks, format } = fold;
  if (entry.type === 'start' || (entry.type === 'claim' && entry.rink)) noteStart(fold, entry);
  if (fold.end && (isLive(entry) || isBackdated(entry))) return;
  switch (entry.type) {
    case 'start':
    case 'pause':
      return void marks.push({ ...markOf(marks, entry), running: entry.type === 'start' });
    case 'change':
      return void marks.push({ ...markOf(marks, entry), taps: entry.taps });
    case 'set':
    case 'nudge':
    case 'fit':
      return matchRink(marks, entry, fold);
    case 'next':
      if (periodLengthMs(format, lastOf(marks).period + 1) === 0 || repeatsNext(fold, entry))
        return;
      fold.lastNext = entry;
      closePeriod(marks, entry, format);
      return beginNextPeriod(marks, entry);
    case 'end':
      fold.end = entry;
      return closePeriod(marks, entry, format);
    case 'claim':
      if (entry.duties.includes('clock')) [fold.end, fold.lastNext] = [undefined, undefined];
      return takeOver(marks, entry, fold);
    case 'format':
      return void (fold.formatThen = entry.format);
    case 'missed':
      return addMissed(marks, entry);
    case 'retime':
      return retime(marks, entry);
    case 'replace':
      return replace(marks, entry);
  }
}

/** Each game's latest timeline, by how many sessions it joins, which a new entry only extends. */
const runsOf = remembered((_: Entry) => new Map<number, Run<Entry, Fold>>());

export function* timelineOf(standing: Standing): Sliced<Timeline> {
  const { opening, told, overruled, format, recordings } = standing;
  const counts = ({ id }: Entry) => !overruled.get(id)?.includes('clock');
  const entries = overruled.size > 0 ? told.filter(counts) : told;
  const stops = stopsWithin(runsOf(opening).get(recordings.length), entries).filter(
    ({ total }) => total.format === format,
  );
  const from = stops.at(-1);
  const fold = from ? { ...from.total, marks: from.total.marks.slice() } : openingFold(standing);
  for (const entry of entries.slice(from?.count)) {
    apply(fold, entry);
    yield;
  }
  runsOf(opening).set(recordings.length, runTo(entries, fold, stops));
  return { format, marks: fold.marks, end: fold.end };
}

export interface Clock extends ClockReading {
  /** It stays true past 0:00, where the clock runs on until the period is ended. */
  running: boolean;
  /** How long it has run past 0:00. */
  overrunMs: number;
}

/** With its fractions. Nothing counts timer ticks, so a locked phone changes nothing. */
export function clockAt({ marks, format }: Timeline, now: number): Clock {
  const last = lastOf(marks);
  const leftMs = periodLengthMs(format, last.period) - playedAt(last, now);
  const { period, running } = last;
  return { period, running, clockMs: Math.max(0, leftMs), overrunMs: Math.max(0, -leftMs) };
}
