import { periodLengthMs } from '../schemas/format';
import { moveShifts } from './changesOnIce';
import { mapGroups, playersOnIce, type GameState } from './gameState';
import { cutAt } from './stints';

/** The time since the reading never happened, and changes made in it move to the reading. */
function rewind(state: GameState, clockMs: number): GameState {
  const cut = Object.entries(state.stints).map(([playerId, latest]) => [
    playerId,
    cutAt(latest, { period: state.period, clockMs }),
  ]);
  const noLater = <T extends { clockMs: number }>(event: T): T => ({
    ...event,
    clockMs: Math.max(event.clockMs, clockMs),
  });
  return {
    ...moveShifts(
      { ...state, stints: Object.fromEntries(cut) },
      [],
      playersOnIce(state.onIce),
      clockMs,
    ),
    sent: mapGroups((group) => noLater(state.sent[group])),
    latestChange: state.latestChange && noLater(state.latestChange),
  };
}

export function setClock(state: GameState, wantedMs: number): GameState {
  const clockMs = Math.min(Math.max(wantedMs, 0), periodLengthMs(state.format, state.period));
  if (clockMs === state.clockMs) return state;
  return {
    ...(clockMs > state.clockMs ? rewind(state, clockMs) : state),
    clockMs,
    running: state.running && clockMs > 0,
  };
}

/** Stops the clock and closes every shift. The same players stay ready. */
export const closeShifts = (state: GameState): GameState => ({
  ...moveShifts(state, playersOnIce(state.onIce), [], state.clockMs),
  running: false,
  latestChange: undefined,
});

export const openShifts = (state: GameState): GameState => ({
  ...moveShifts(state, [], playersOnIce(state.onIce), state.clockMs),
  sent: mapGroups((group) => ({ ...state.sent[group], clockMs: state.clockMs })),
});

export const hasNextPeriod = ({ format, period }: GameState): boolean =>
  periodLengthMs(format, period + 1) > 0;

export const nextPeriod = (state: GameState): GameState =>
  openShifts({
    ...closeShifts(state),
    period: state.period + 1,
    clockMs: periodLengthMs(state.format, state.period + 1),
    periodEndsMs: [...state.periodEndsMs, state.clockMs],
  });
