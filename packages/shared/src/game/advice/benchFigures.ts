import { groupOfLine, type Group, type LineKey } from '../../lines/slots';
import { periodLengthMs, settingsOf } from '../../schemas/format';
import { isAvailable, isUsualCount, playersOfLine, strengthOf } from '../bench/availability';
import type { BenchState } from '../bench/benchState';
import { groupOnIce, playersIn, skatersOnIce, spotsAt, type SkaterGroup } from '../bench/ice';
import { doorsOf, isPool } from '../bench/lines';
import type { GameSoFar } from '../corrections/gameSoFar';
import { sum } from '../spans';
import { behindMs, tallyOf } from '../totals/tally';

export const hasNextPeriod = ({ format, period }: BenchState): boolean =>
  periodLengthMs(format, period + 1) > 0;

/** A count that is not usual is shown, and never blocked. */
export function headCount(state: BenchState) {
  const skaters = skatersOnIce(state.onIce).length;
  const goalies = playersIn(state.onIce.G).length;
  const strength = strengthOf(state);
  return { skaters, goalies, strength, isUsual: isUsualCount(skaters, goalies, strength) };
}

/** It is on whole, or it was sent last and some of it still is. */
export function isLineOn(state: BenchState, line: LineKey): boolean {
  const group = groupOfLine(line);
  const on = playersOfLine(state.lineup.slots, line).filter((id) =>
    state.onIce[group].includes(id),
  );
  return on.length >= (state.sent[group].as === line ? 1 : spotsAt(strengthOf(state))[group]);
}

/** Game clock since the last of the line's waiting players came off. Null if none of them waits. */
export function lineRestMs(state: BenchState, line: LineKey): number | 'on' | null {
  if (isLineOn(state, line)) return 'on';
  const waiting = playersOfLine(state.lineup.slots, line).filter(
    (playerId) => !groupOnIce(state.onIce, playerId) && isAvailable(state, playerId),
  );
  if (waiting.length === 0) return null;
  return state.gameMs - Math.max(...waiting.map((playerId) => state.lastOnMs[playerId] ?? 0));
}

/** Since the group was sent, or less once all who went on with it have been replaced. */
export function shiftTimerMs(state: BenchState, group: Group): number {
  const { onIce, cameOn, sent, gameMs, format, period, clockMs } = state;
  const sinceMs = Math.min(...playersIn(onIce[group]).map((id) => cameOn[id]?.gameMs ?? 0));
  const inPeriodMs = periodLengthMs(format, period) - clockMs;
  return Math.max(0, Math.min(inPeriodMs, gameMs - Math.max(sent[group].gameMs, sinceMs)));
}

/** In shifts: the lead that is let pass, and the most by which a shift is cut. */
const LEAD_ALLOWED = 0.5;
const MOST_CUT = 0.25;

/** Two lines can only alternate, so under even time the one that is ahead is called in early. */
export function isShiftOver(game: GameSoFar, group: SkaterGroup): boolean {
  const { bench } = game;
  const { shiftSec, rotation } = settingsOf(bench.format);
  const shiftMs = shiftSec * 1000;
  const timerMs = shiftTimerMs(bench, group);
  const on = isPool(bench) ? skatersOnIce(bench.onIce) : playersIn(bench.onIce[group]);
  const alternates = on.length > 0 && doorsOf(bench)[group].length === 2 * on.length;
  if (rotation === 'position' || !alternates) return timerMs >= shiftMs;
  // They have gained half of this shift on their share, and their lead is twice what is left.
  const leadMs = (-2 * sum(on.map((id) => behindMs(tallyOf(game)[id])))) / on.length - timerMs;
  const cutMs = Math.max(0, Math.min(leadMs - LEAD_ALLOWED * shiftMs, MOST_CUT * shiftMs));
  return timerMs >= shiftMs - cutMs;
}
