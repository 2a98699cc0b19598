import { remembered } from '../../remembered';
import { settingsOf } from '../../schemas/format';
import { isUsualCount, ownGroup } from '../bench/availability';
import type { PlayedShift } from '../bench/benchState';
import { inPlayingOrder, lengthOf, type Span } from '../spans';
import { shiftsByPlayer, type PlayedGame } from './playedGame';
import { slicesOf } from './slices';

export type LikelyMistake = Span &
  (
    | { kind: 'longShift'; shifts: PlayedShift[] }
    | { kind: 'headCount'; skaters: number; strength: number }
    | { kind: 'unrecorded' }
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
  for (const { period, startClockMs, endClockMs, skaterIds, goalieIds, squad } of slicesOf(game)) {
    const [skaters, { strength }, last] = [skaterIds.length, squad, found.at(-1)];
    if (isUsualCount(skaters, goalieIds.length, strength)) continue;
    if (last?.period === period && last.endClockMs === startClockMs && last.skaters === skaters)
      last.endClockMs = endClockMs;
    else found.push({ kind: 'headCount', period, startClockMs, endClockMs, skaters, strength });
  }
  return found.filter((span) => lengthOf(span) > CHANGE_TAKES_MS);
}

/** What is worth a second look. Nothing is changed unasked. */
export const likelyMistakes = remembered((game: PlayedGame): LikelyMistake[] =>
  [
    ...longShifts(game),
    ...wrongHeadCounts(game),
    ...game.unrecorded.map((span): LikelyMistake => ({ ...span, kind: 'unrecorded' })),
  ].sort(inPlayingOrder),
);
