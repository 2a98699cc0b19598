import type { Entry, Point } from '../../schemas/entry';
import { periodLengthMs, settingsOf } from '../../schemas/format';
import type { BenchState } from '../bench/benchState';
import { SKATER_GROUPS, type SkaterGroup } from '../bench/ice';
import type { Replay } from '../bench/replay';
import { pointAt } from '../clock/marks';
import { lengthOf, sum, type Span } from '../spans';
import { isLive } from '../standing/entryKinds';
import { spansBetween } from './corrections';

/** Played, but not recorded: at one door, or at all. */
export interface Gap extends Span {
  door?: SkaterGroup;
}

const BEGINNING: Point = { period: 1, playedMs: 0 };
/** A door has fallen silent once the other has had this many changes, and shifts, without it. */
const SILENT_SHIFTS = 5;

/** A door that is someone else's, whose taps have stopped or never came. */
function silentDoor(replay: Replay, bench: BenchState, door: SkaterGroup): Gap[] {
  const { holders, told, marks, format, history } = replay;
  const deviceId = holders[door]?.deviceId;
  const isHeard = (entry?: Entry) =>
    entry?.deviceId === deviceId && (entry?.type === 'change' || entry?.type === 'claim');
  let index = told.length - 1;
  while (index >= 0 && !isHeard(told[index])) index--;
  const sinceAt = told[index]?.at ?? -Infinity;
  const since = pointAt(marks, sinceAt);
  const shiftMs = settingsOf(format).shiftSec * 1000;
  const from = { ...since, playedMs: since.playedMs && since.playedMs + shiftMs };
  const playedMs = periodLengthMs(format, bench.period) - bench.clockMs;
  const spans = spansBetween(format, from, { period: bench.period, playedMs });
  const changesSince = () =>
    history.moves.filter(({ mark, incoming }) => mark.at > sinceAt && incoming.length).length;
  const isSilent =
    sum(spans.map(lengthOf)) >= SILENT_SHIFTS * shiftMs && changesSince() >= SILENT_SHIFTS;
  return isSilent ? spans.map((span) => ({ ...span, door })) : [];
}

/** What a device recorded before anyone else did, once it has discarded its part. */
function leftPart({ leavers, told, marks, format }: Replay): Gap[] {
  const isOfStayer = (entry: Entry) =>
    !leavers.includes(entry.deviceId) && (isLive(entry) || entry.type === 'claim');
  const first = leavers.length > 0 ? told.find(isOfStayer) : undefined;
  return first ? spansBetween(format, BEGINNING, pointAt(marks, first.at)) : [];
}

/** Where the bench's last players would otherwise be credited with time that nobody saw. */
export function unwatchedSpans(replay: Replay, bench: BenchState): Gap[] {
  const { F, D } = replay.holders;
  const doors = F?.deviceId === D?.deviceId ? [] : SKATER_GROUPS;
  return [...leftPart(replay), ...doors.flatMap((door) => silentDoor(replay, bench, door))];
}
