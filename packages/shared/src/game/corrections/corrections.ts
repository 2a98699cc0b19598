import type { EntryOf, Point } from '../../schemas/entry';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import { ownGroup } from '../bench/availability';
import type { PlayedShift } from '../bench/benchState';
import type { Replay } from '../bench/replay';
import { onTheSecond, placeOf } from '../clock/marks';
import { groupBy, lengthOf, without, type Span } from '../spans';
import { besideChanges } from '../standing/entryKinds';

/** What is left of a shift outside the cuts. The API names shifts, so each piece has an id. */
export const shiftWithout = (shift: PlayedShift, cuts: readonly Span[]): PlayedShift[] =>
  without(shift, cuts).map((piece, index) => {
    const serial = (index % 256).toString(16).padStart(2, '0');
    const id = `${shift.id.slice(0, 19)}f${serial}${shift.id.slice(22)}`;
    return index === 0 ? piece : { ...piece, id };
  });

/** From one point to another, which a period's late beginning may have put in different periods. */
export function spansBetween(format: GameFormat, from: Point, to: Point): Span[] {
  return Array.from({ length: Math.max(0, to.period - from.period + 1) }, (_, index) => {
    const period = from.period + index;
    const lengthMs = periodLengthMs(format, period);
    const startClockMs = lengthMs - (index === 0 ? onTheSecond(from.playedMs) : 0);
    const endClockMs = period === to.period ? lengthMs - onTheSecond(to.playedMs) : 0;
    return { period, startClockMs, endClockMs };
  }).filter((span) => lengthOf(span) > 0);
}

/** A stretch on the ice joins the shifts that it touches. */
function withStretchOn(shifts: readonly PlayedShift[], added: PlayedShift): PlayedShift[] {
  const joins = ({ period, inNet, startClockMs, endClockMs }: PlayedShift) =>
    period === added.period &&
    inNet === added.inNet &&
    startClockMs >= added.endClockMs &&
    endClockMs <= added.startClockMs;
  const joined = [...shifts.filter(joins), added];
  const startClockMs = Math.max(...joined.map((shift) => shift.startClockMs));
  const endClockMs = Math.min(...joined.map((shift) => shift.endClockMs));
  const whole = { ...(joined[0] as PlayedShift), startClockMs, endClockMs };
  return [...shifts.flatMap((shift) => shiftWithout(shift, [whole])), whole];
}

function corrected({ marks, format }: Replay, own: PlayedShift[], entry: EntryOf<'correct'>) {
  const { id, playerId, was, from, to } = entry;
  const spans = spansBetween(format, placeOf(marks, from), placeOf(marks, to));
  if (was === 'off') return own.flatMap((shift) => shiftWithout(shift, spans));
  return spans
    .map((span) => ({ ...span, id, playerId, inNet: was === 'inNet' }))
    .reduce(withStretchOn, own);
}

/** The shifts as their corrections leave them, in no order. The later of two wins. */
export function withCorrections(replay: Replay, recorded: PlayedShift[]): PlayedShift[] {
  const types = ['correct', 'saveShift', 'deleteShift'];
  const entries = besideChanges(replay.entries);
  if (!entries.some(({ type }) => types.includes(type))) return recorded;
  const byPlayer = groupBy(recorded, ({ playerId }) => playerId);
  let formatThen = replay.opening.format;

  /** An id begins as its session's does, and any session of the game may have given it. */
  function take(shiftId: string): PlayedShift | undefined {
    const [name, isShared] = [shiftId.slice(8), replay.recordings.length > 1];
    for (const own of byPlayer.values()) {
      const index = own.findIndex(({ id }) => id === shiftId || (isShared && id.endsWith(name)));
      if (index >= 0) return own.splice(index, 1)[0];
    }
    return undefined;
  }

  function save({ shift, keepsEnd }: EntryOf<'saveShift'>): void {
    const { playerId, period } = shift;
    const taken = take(shift.id);
    const was = taken?.playerId === playerId && taken.period === period ? taken : undefined;
    const lengthMs = periodLengthMs(replay.format, period);
    const longerMs = lengthMs - periodLengthMs(formatThen, period);
    const saved: PlayedShift = {
      ...shift,
      startClockMs: Math.min(lengthMs, shift.startClockMs + longerMs),
      endClockMs: was && keepsEnd ? was.endClockMs : Math.max(0, shift.endClockMs + longerMs),
      inNet: was?.inNet ?? ownGroup(replay.bench.lineup, playerId) === 'G',
    };
    const others = (byPlayer.get(playerId) ?? []).flatMap((other) => shiftWithout(other, [saved]));
    byPlayer.set(playerId, lengthOf(saved) > 0 ? [...others, saved] : others);
  }

  for (const entry of entries) {
    if (entry.type === 'format') formatThen = entry.format;
    else if (entry.type === 'saveShift') save(entry);
    else if (entry.type === 'deleteShift') take(entry.shiftId);
    else if (entry.type === 'correct')
      byPlayer.set(entry.playerId, corrected(replay, byPlayer.get(entry.playerId) ?? [], entry));
  }
  return [...byPlayer.values()].flat();
}
