import { remembered } from '../../remembered';
import { settingsOf } from '../../schemas/format';
import { isUsualCount, ownGroup } from '../bench/availability';
import type { PlayedShift } from '../bench/benchState';
import type { Gap } from '../corrections/gaps';
import { gapsOf, shiftsByPlayer, type PlayedGame } from '../corrections/playedGame';
import { groupBy, inPlayingOrder, lengthOf, overlapMs, type Span } from '../spans';

export type LikelyMistake = Span &
  (
    | { kind: 'longShift'; shifts: PlayedShift[] }
    | { kind: 'headCount'; skaters: number; strength: number }
    | { kind: 'unrecorded'; door?: Gap['door'] }
  );

/** Fewer shifts than this say little about how long they usually are. */
const ENOUGH_SHIFTS = 12;
/** Players come and go one by one, and are tapped so. */
const CHANGE_TAKES_MS = 10_000;

function longShifts(game: PlayedGame): LikelyMistake[] {
  const { shifts, lineup, format } = game;
  const defenceIds = new Set(
    [...shiftsByPlayer(game).keys()].filter((id) => ownGroup(lineup, id) === 'D'),
  );
  const bySpan = new Map<string, PlayedShift[]>();
  for (const defence of [false, true]) {
    const own = shifts.filter(
      (shift) => !shift.inNet && defenceIds.has(shift.playerId) === defence,
    );
    const medianMs = own.map(lengthOf).sort((a, b) => a - b)[own.length >> 1] ?? 0;
    const usualMs = own.length < ENOUGH_SHIFTS ? settingsOf(format).shiftSec * 1000 : medianMs;
    for (const shift of own.filter((each) => lengthOf(each) > 2 * usualMs)) {
      const key = [defence, shift.period, shift.startClockMs, shift.endClockMs].join();
      bySpan.set(key, [...(bySpan.get(key) ?? []), shift]);
    }
  }
  return [...bySpan.values()].map((together) => {
    const { period, startClockMs, endClockMs } = together[0] as PlayedShift;
    return { kind: 'longShift', period, startClockMs, endClockMs, shifts: together };
  });
}

function wrongHeadCounts(game: PlayedGame): LikelyMistake[] {
  const found: Extract<LikelyMistake, { kind: 'headCount' }>[] = [];
  const phasesOf = groupBy(game.phases, ({ period }) => period);
  for (const [period, shifts] of groupBy(game.shifts, (shift) => shift.period)) {
    const phases = phasesOf.get(period) ?? [];
    const ends = [...shifts, ...phases].flatMap((span) => [span.startClockMs, span.endClockMs]);
    const [first = 0, ...cuts] = [...new Set(ends)].sort((a, b) => b - a);
    const starting = groupBy(shifts, (shift) => shift.startClockMs);
    let [startClockMs, on] = [first, [] as PlayedShift[]];
    for (const endClockMs of cuts) {
      const span = { period, startClockMs, endClockMs };
      on = [...on, ...(starting.get(startClockMs) ?? [])].filter((shift) => overlapMs(shift, span));
      const strength = phases.find((phase) => overlapMs(phase, span))?.squad.strength ?? 5;
      const [skaters, last] = [on.filter(({ inNet }) => !inNet).length, found.at(-1)];
      const isKnown = on.length === 0 || gapsOf(game).some((gap) => overlapMs(gap, span));
      const goesOn = last?.period === period && last.endClockMs === startClockMs;
      startClockMs = endClockMs;
      if (isKnown || isUsualCount(skaters, on.length - skaters, strength)) continue;
      if (goesOn && last.skaters === skaters) last.endClockMs = endClockMs;
      else found.push({ kind: 'headCount', ...span, skaters, strength });
    }
  }
  return found.filter((span) => lengthOf(span) > CHANGE_TAKES_MS);
}

/** What is worth a second look. Nothing is changed unasked. */
export const likelyMistakes = remembered((game: PlayedGame): LikelyMistake[] =>
  [
    ...longShifts(game),
    ...wrongHeadCounts(game),
    ...gapsOf(game).map((span): LikelyMistake => ({ ...span, kind: 'unrecorded' })),
  ].sort(inPlayingOrder),
);
