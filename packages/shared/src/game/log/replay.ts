import type { Entry, EntryOf } from '../../schemas/entry';
import type { Tap } from '../../schemas/tap';
import { replayBench, unplayed, type BenchReplay } from '../bench/replayBench';
import { extendTimeline, isLiveEntry, type Timeline } from '../clock/timeline';
import { openingBench, type Opening } from './opening';
import { combinedSnapshot } from './snapshots';
import { standingEntries } from './standing';

export type Correction = EntryOf<'saveShift' | 'deleteShift'>;

/** What a session's entries come to, up to the last of them. */
export interface Replay extends BenchReplay {
  sessionId: string;
  opening: Opening;
  standing: Entry[];
  timeline: Timeline;
  corrections: Correction[];
  /** False while it holds only preparations, and once every tap is undone. */
  hasBegun: boolean;
  discard: Entry | undefined;
}

const PREPARATIONS: Tap['type'][] = ['lineup', 'sit', 'back', 'skaters'];

function beginsGame(entry: Entry): boolean {
  if (entry.type === 'change') return entry.taps.some(({ type }) => !PREPARATIONS.includes(type));
  return entry.type === 'claim' ? !!entry.rink : entry.type !== 'pause' && isLiveEntry(entry);
}

/** These change how earlier entries are read. */
const REACHES_BACK: Entry['type'][] = ['open', 'snapshot', 'format', 'undo', 'remove'];

export const canExtend = (entries: readonly Entry[]): boolean =>
  entries.every(({ type }) => !REACHES_BACK.includes(type));

/** Carries on with later standing entries. */
export function extendReplay(before: Replay, entries: readonly Entry[]): Replay {
  const timeline = extendTimeline(before.timeline, entries);
  let { discard, hasBegun, corrections } = before;
  for (const entry of entries) {
    if (entry.type === 'discard') discard = entry;
    else if (entry.type === 'saveShift' || entry.type === 'deleteShift')
      corrections = [...corrections, entry];
    // Whoever goes on recording hadn't heard of the discard, and their game must not vanish.
    else if (beginsGame(entry)) [discard, hasBegun] = [undefined, true];
  }
  const standing = [...before.standing, ...entries];
  return {
    ...before,
    ...replayBench(before, timeline.marks),
    standing,
    timeline,
    corrections,
    hasBegun,
    discard,
  };
}

/**
 * From a session's entries in log order. There is nothing to replay until its opening arrives.
 * An `earlier` replay of the session only saves work.
 */
export function replaySession(entries: readonly Entry[], earlier?: Replay): Replay | undefined {
  const opening = entries.find((entry) => entry.type === 'open') ?? combinedSnapshot(entries);
  if (!opening) return undefined;
  const standing = standingEntries(entries);
  const isPlain = opening.type === 'snapshot';
  const formatThen = isPlain ? opening.bench.format : opening.format;
  const format = standing.filter((entry) => entry.type === 'format').at(-1)?.format ?? formatThen;
  const bench = openingBench(opening, format);
  const { sessionId, deviceId, userId, at } = opening;
  const { period, playedMs } = bench;
  const holder = { deviceId, userId };
  const timeline: Timeline = {
    format,
    formatThen,
    // A snapshot is dated by its arrival, which may be long after the entries that follow it.
    marks: [
      { entry: opening, at: isPlain ? 0 : at, period, playedMs, running: false, agreed: true },
    ],
    holders: { clock: holder, F: holder, D: holder },
    endedAt: isPlain && opening.endedAt ? Date.parse(opening.endedAt) : null,
    uncounted: [],
  };
  const canReuse = earlier?.opening === opening && earlier.timeline.format === format;
  const opened: Replay = {
    ...(canReuse ? earlier : unplayed(bench)),
    sessionId,
    opening,
    standing: [],
    timeline,
    corrections: [],
    hasBegun: isPlain,
    discard: undefined,
  };
  return extendReplay(opened, standing);
}
