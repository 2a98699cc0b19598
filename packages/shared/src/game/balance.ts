import {
  groupOfLine,
  LINE_KEYS,
  LINE_SLOTS,
  type Group,
  type LineKey,
  type Slots,
} from '../lines/slots';
import { periodLengthMs } from '../schemas/format';
import { playersOnIce, type GameState } from './gameState';
import { iceTimeMs, type ClockReading } from './stints';

export const LONG_SHIFT_MS = 60_000;

// The minute keeps lines that are merely waiting their turn from being marked.
const WELL_UNDER = { share: 0.2, atLeastMs: 60_000 };

/** The whole percent by which a total is well under the average, or null if it is not. */
export function percentUnder(totalMs: number, averageMs: number): number | null {
  const gapMs = averageMs - totalMs;
  const isWellUnder = gapMs >= Math.max(WELL_UNDER.atLeastMs, averageMs * WELL_UNDER.share);
  return isWellUnder ? Math.floor((100 * gapMs) / averageMs) : null;
}

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const playersOfLine = (slots: Slots, line: LineKey): string[] =>
  LINE_SLOTS[line].map((slot) => slots[slot]).filter((playerId) => playerId !== null);

export const filledLines = (slots: Slots, group: Group): LineKey[] =>
  LINE_KEYS.filter((line) => groupOfLine(line) === group && playersOfLine(slots, line).length > 0);

export const totalMs = (state: GameState, playerId: string): number =>
  iceTimeMs(state.stints[playerId], state.clockMs);

/** Since the line was sent, or less once all who went on with it have been replaced. */
export function shiftTimerMs(state: GameState, group: Group): number {
  const startsMs = state.onIce[group].map(
    (playerId) => (playerId && state.stints[playerId]?.startMs) || 0,
  );
  return Math.max(0, Math.min(state.sent[group].clockMs, Math.max(...startsMs)) - state.clockMs);
}

function clockRunMs(
  { format, periodEndsMs }: GameState,
  { period, clockMs }: ClockReading,
): number {
  const endsMs = [...periodEndsMs.slice(0, period - 1), clockMs];
  return sum(endsMs.map((endMs, index) => periodLengthMs(format, index + 1) - endMs));
}

/** Game clock since the last of the line's waiting players came off. Null if it is on, or all sit. */
export function lineRestMs(state: GameState, line: LineKey): number | null {
  const busy = [...playersOnIce(state.onIce), ...state.sitting];
  const waiting = playersOfLine(state.slots, line).filter((playerId) => !busy.includes(playerId));
  if (waiting.length === 0 || isLineOn(state, line)) return null;
  const cameOffMs = waiting.map((playerId) => {
    const stint = state.stints[playerId];
    return stint
      ? clockRunMs(state, { period: stint.period, clockMs: stint.endMs ?? state.clockMs })
      : 0;
  });
  return clockRunMs(state, state) - Math.max(...cameOffMs);
}

/** All of the line's available players are on, or it was sent last and some still are. */
export function isLineOn(state: GameState, line: LineKey): boolean {
  const group = groupOfLine(line);
  const available = playersOfLine(state.slots, line).filter(
    (playerId) => !state.sitting.includes(playerId),
  );
  const on = available.filter((playerId) => state.onIce[group].includes(playerId));
  return on.length > 0 && (on.length === available.length || state.sent[group].line === line);
}

export function longestRested(state: GameState, group: Group): LineKey | undefined {
  const lines = filledLines(state.slots, group);
  const restsMs = lines.map((line) => lineRestMs(state, line) ?? -1);
  return lines[restsMs.indexOf(Math.max(0, ...restsMs))];
}

/** Available skaters in the lines who are well under their group's average. */
export function playersWellUnder(state: GameState): string[] {
  return (['F', 'D'] as const).flatMap((group) => {
    const available = filledLines(state.slots, group)
      .flatMap((line) => playersOfLine(state.slots, line))
      .filter((playerId) => !state.sitting.includes(playerId));
    const averageMs = sum(available.map((playerId) => totalMs(state, playerId))) / available.length;
    return available.filter(
      (playerId) => percentUnder(totalMs(state, playerId), averageMs) !== null,
    );
  });
}

/** Whoever holds the goalie's spot is a skater, unless they are a goalie. */
export function headCount(
  { onIce }: Pick<GameState, 'onIce'>,
  isGoalie: (playerId: string) => boolean,
) {
  const goalies = onIce.G.filter((playerId) => playerId !== null && isGoalie(playerId)).length;
  const skaters = playersOnIce(onIce).length - goalies;
  return { skaters, goalies, isUsual: skaters === 5 && goalies === 1 };
}
