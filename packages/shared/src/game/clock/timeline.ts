import { DUTIES, type Duty, type Entry } from '../../schemas/entry';
import { periodLengthMs } from '../../schemas/format';
import { beginNextPeriod, closePeriod, matchRink, takeOver, type Formats } from './clockEntries';
import { lastOf, markOf, type Mark } from './marks';
import { addMissed, replace, retime } from './mends';

export type Holder = Pick<Entry, 'deviceId' | 'userId'>;

/** A session's entries, placed on the game clock. It knows nothing of players. */
export interface Timeline extends Formats {
  marks: Mark[];
  holders: Record<Duty, Holder>;
  endedAt: number | null;
  /** Taps of a device that held no duty for them. */
  uncounted: Entry[];
}

export const dutiesOf = ({ holders }: Pick<Timeline, 'holders'>, deviceId: string): Duty[] =>
  DUTIES.filter((duty) => holders[duty].deviceId === deviceId);

const CLOCK_TYPES: Entry['type'][] = ['start', 'pause', 'set', 'nudge', 'fit', 'next', 'end'];

/** Made as the game is played, so it takes a duty. Any editor can mend. */
export const isLiveEntry = ({ type }: Entry): boolean =>
  type === 'change' || CLOCK_TYPES.includes(type);

function apply(timeline: Timeline, entry: Entry): void {
  const { marks, format } = timeline;
  const duties = dutiesOf(timeline, entry.deviceId);
  if (isLiveEntry(entry)) {
    if (timeline.endedAt !== null) return;
    if (!(entry.type === 'change' ? duties.length > 0 : duties.includes('clock'))) {
      timeline.uncounted = [...timeline.uncounted, entry];
      return;
    }
  }
  switch (entry.type) {
    case 'start':
    case 'pause':
      marks.push({ ...markOf(marks, entry), running: entry.type === 'start' });
      return;
    case 'set':
    case 'nudge':
    case 'fit':
      return matchRink(marks, entry, timeline);
    case 'next':
      if (periodLengthMs(format, lastOf(marks).period + 1) === 0) return;
      closePeriod(marks, entry, format);
      return beginNextPeriod(marks, entry);
    case 'end':
      timeline.endedAt = entry.at;
      return closePeriod(marks, entry, format);
    case 'change':
      marks.push({ ...markOf(marks, entry), taps: entry.taps, duties });
      return;
    case 'claim': {
      const holder = { deviceId: entry.deviceId, userId: entry.userId };
      for (const duty of entry.duties) timeline.holders = { ...timeline.holders, [duty]: holder };
      if (entry.duties.includes('clock')) timeline.endedAt = null;
      return takeOver(marks, entry, timeline);
    }
    case 'format':
      timeline.formatThen = entry.format;
      return;
    case 'missed':
      return addMissed(marks, entry);
    case 'retime':
      return retime(marks, entry);
    case 'replace':
      return replace(marks, entry);
  }
}

/** The timeline after later entries. Marks that they don't move keep their identity. */
export function extendTimeline(before: Timeline, entries: readonly Entry[]): Timeline {
  const timeline = { ...before, marks: [...before.marks] };
  for (const entry of entries) apply(timeline, entry);
  return timeline;
}
