import type { LineKey } from '../lines/slots';
import { periodLengthMs } from '../schemas/format';
import {
  bringBack,
  moveLatestChange,
  moveShifts,
  putOn,
  sendLine,
  sit,
  substitute,
  takeOff,
  USUAL_SPOTS,
} from './changesOnIce';
import { closeShifts, hasNextPeriod, nextPeriod, openShifts, setClock } from './clockChanges';
import { advance, mapGroups, type GameState } from './gameState';
import type { Handover, Recording, Tap } from './recordingSchema';

/** Returns `state` itself when the tap changes nothing. */
export function applyTap(state: GameState, tap: Tap): GameState {
  if (state.endedAt !== null) return state;
  switch (tap.type) {
    case 'start':
      return { ...state, running: state.clockMs > 0 };
    case 'pause':
      return { ...state, running: false };
    case 'line':
      return sendLine(state, tap.line);
    case 'sub':
      return substitute(state, tap.playerId, tap.replaces);
    case 'on':
      return putOn(state, tap.playerId, tap.group, tap.spot);
    case 'off':
      return takeOff(state, tap.playerId);
    case 'sit':
      return sit(state, tap.playerId);
    case 'back':
      return bringBack(state, tap.playerId);
    case 'clock':
      return setClock(state, tap.clockMs);
    case 'earlier':
      return moveLatestChange(state, tap.byMs);
    case 'next':
      return hasNextPeriod(state) ? nextPeriod(tap.runOut ? setClock(state, 0) : state) : state;
    case 'end':
      return { ...closeShifts(tap.runOut ? setClock(state, 0) : state), endedAt: tap.at };
    case 'lines':
      return { ...state, slots: tap.slots };
  }
}

function inherit(
  empty: GameState,
  { shifts, onIceForward, onIceDefense, ...bench }: Handover,
): GameState {
  let state = empty;
  const periodEndsMs = Array.from({ length: bench.period - 1 }, (_, index) =>
    periodLengthMs(empty.format, index + 1),
  );
  for (const { playerId, period, startClockMs, endClockMs } of shifts) {
    const endMs = endClockMs ?? startClockMs;
    state = moveShifts(
      moveShifts({ ...state, period }, [], [playerId], startClockMs),
      [playerId],
      [],
      endMs,
    );
    if (period < bench.period)
      periodEndsMs[period - 1] = Math.min(endMs, periodEndsMs[period - 1] ?? endMs);
  }
  const numbers = { F: onIceForward, D: onIceDefense, G: 1 };
  const sent = mapGroups((group) => ({
    line: `${group}${numbers[group]}` as LineKey,
    clockMs: bench.clockMs,
  }));
  return openShifts({ ...state, ...bench, periodEndsMs, sent });
}

function openingState({ at, format, slots, handover }: Recording['opening']): GameState {
  const clockMs = periodLengthMs(format, 1);
  const empty: GameState = {
    at,
    format,
    slots,
    clockMs,
    period: 1,
    running: false,
    endedAt: null,
    periodEndsMs: [],
    onIce: mapGroups((group) => Array<null>(USUAL_SPOTS[group]).fill(null)),
    sitting: [],
    sent: mapGroups((group) => ({ line: `${group}1` as const, clockMs })),
    stints: {},
    nextSerial: 0,
  };
  if (handover) return inherit(empty, handover);
  return { ...(['F1', 'D1', 'G1'] as const).reduce(sendLine, empty), latestChange: undefined };
}

// Remembering the state after each tap leaves one step to compute for a new tap or an undo.
const openings = new WeakMap<Recording['opening'], GameState>();
const steps = new WeakMap<Tap, { before: GameState; after: GameState }>();
const results = new WeakMap<Tap[], { opening: Recording['opening']; state: GameState }>();

/** The game just after the recording's last tap. The same taps give the same object. */
export function replay({ opening, taps }: Recording): GameState {
  const known = results.get(taps);
  if (known?.opening === opening) return known.state;
  let state = openings.get(opening) ?? openingState(opening);
  openings.set(opening, state);
  for (const tap of taps) {
    let step = steps.get(tap);
    if (step?.before !== state) {
      step = { before: state, after: applyTap(advance(state, tap.at), tap) };
      steps.set(tap, step);
    }
    state = step.after;
  }
  results.set(taps, { opening, state });
  return state;
}
