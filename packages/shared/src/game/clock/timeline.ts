import type { Entry } from '../../schemas/entry';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import type { ClockReading } from '../spans';
import { isBackdated, isLive, quietMs } from '../standing/entryKinds';
import type { Standing } from '../standing/standing';
import { beginNextPeriod, closePeriod, matchRink, takeOver } from './clockEntries';
import { lastOf, markOf, playedAt, type Mark } from './marks';
import { addMissed, replace, retime } from './mends';

/** A game's entries, placed on the game clock. It knows nothing of players. */
export interface Timeline {
  format: GameFormat;
  marks: Mark[];
  /** The entry that ended the game. */
  end: Entry | undefined;
}

/** Plain shifts leave the game where their upload did, unless other sessions tell it in taps. */
function openingTimeline({ opening, format, recordings }: Standing): Timeline {
  const upload = recordings.length === 1 ? opening.upload : undefined;
  const period = upload?.period ?? 1;
  const playedMs = upload ? Math.max(0, periodLengthMs(format, period) - upload.clockMs) : 0;
  const at = recordings.reduce((first, each) => Math.min(first, each.opening.at), opening.at);
  return {
    format,
    // An upload's own time may lie long after the entries that follow it.
    marks: [
      { entry: opening, at: upload ? 0 : at, period, playedMs, running: false, agreed: true },
    ],
    end: upload?.endedAt ? { ...upload, at: Date.parse(upload.endedAt) } : undefined,
  };
}

export function timelineOf(standing: Standing): Timeline {
  const timeline = openingTimeline(standing);
  const { format, marks } = timeline;
  const formats = { format, formatThen: standing.opening.format };
  const startedIds = new Set<string>();
  let lastNext: Entry | undefined;

  /** A session's first start follows a false one, which got no further than its last tap. */
  function dropFalseStart({ at, sessionId }: Entry): void {
    const last = lastOf(marks);
    if (startedIds.has(sessionId) || startedIds.add(sessionId).size === 1) return;
    if (last.period === 1) timeline.end = undefined;
    if (last.period === 1 && at - last.at > quietMs(format))
      marks[marks.length - 1] = { ...last, running: false };
  }

  /** Two coaches who each tap Next period at one horn mean one period. */
  const repeatsNext = (entry: Entry) =>
    lastNext?.deviceId !== entry.deviceId &&
    !!lastNext &&
    !isBackdated(entry) &&
    markOf(marks, entry).playedMs < Math.min(quietMs(format), periodLengthMs(format, 1) / 2);

  function apply(entry: Entry): void {
    switch (entry.type) {
      case 'start':
      case 'pause':
        return void marks.push({ ...markOf(marks, entry), running: entry.type === 'start' });
      case 'change':
        return void marks.push({ ...markOf(marks, entry), taps: entry.taps });
      case 'set':
      case 'nudge':
      case 'fit':
        return matchRink(marks, entry, formats);
      case 'next':
        if (periodLengthMs(format, lastOf(marks).period + 1) === 0 || repeatsNext(entry)) return;
        lastNext = entry;
        closePeriod(marks, entry, format);
        return beginNextPeriod(marks, entry);
      case 'end':
        timeline.end = entry;
        return closePeriod(marks, entry, format);
      case 'claim':
        if (entry.duties.includes('clock')) [timeline.end, lastNext] = [undefined, undefined];
        if (entry.rink) startedIds.add(entry.sessionId);
        return takeOver(marks, entry, formats);
      case 'format':
        return void (formats.formatThen = entry.format);
      case 'missed':
        return addMissed(marks, entry);
      case 'retime':
        return retime(marks, entry);
      case 'replace':
        return replace(marks, entry);
    }
  }

  for (const entry of standing.told) {
    if (standing.overruled.get(entry.id)?.includes('clock')) continue;
    if (entry.type === 'start') dropFalseStart(entry);
    if (!timeline.end || !(isLive(entry) || isBackdated(entry))) apply(entry);
  }
  return timeline;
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
