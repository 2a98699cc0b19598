import type { Slots } from '../lines/slots';
import { Refusal } from '../refusal';
import { periodLengthMs, type GameFormat } from '../schemas/format';
import { advance, type GameState } from './gameState';
import type { BenchAction, Recording, Tap } from './recordingSchema';
import { applyTap, replay } from './replay';

export type RecordingIds = Pick<Recording, 'id' | 'gameId' | 'deviceId'>;

export const openRecording = (
  ids: RecordingIds,
  format: GameFormat,
  slots: Slots,
  wallMs: number,
): Recording => ({
  ...ids,
  continues: null,
  opening: { at: wallMs, format, slots },
  taps: [],
  seenAt: wallMs,
  setBackMs: 0,
});

/** Notes the time. If the wall clock went back, the game carries on from the latest time seen. */
export function observe(recording: Recording, wallMs: number): Recording {
  const seenAt = Math.max(recording.seenAt, wallMs + recording.setBackMs);
  return { ...recording, seenAt, setBackMs: seenAt - wallMs };
}

export const stateAt = (recording: Recording, wallMs: number): GameState =>
  advance(replay(recording), observe(recording, wallMs).seenAt);

/** Nothing is recorded after an end. */
export const hasEnded = ({ taps }: Recording): boolean => taps.at(-1)?.type === 'end';

/** An action that changes nothing is not recorded, and so takes no undo step. */
export function record(recording: Recording, action: BenchAction, wallMs: number): Recording {
  const seen = observe(recording, wallMs);
  const tap: Tap = { ...action, at: seen.seenAt };
  const before = stateAt(seen, wallMs);
  return applyTap(before, tap) === before ? seen : { ...seen, taps: [...seen.taps, tap] };
}

export type UndoableTap = Exclude<Tap, { type: 'start' | 'pause' | 'lines' }>;

/** Undo reaches back to the start of the latest period in which the clock was started. */
export function tapToUndo({ taps }: Recording): UndoableTap | undefined {
  let startedSince = false;
  for (let index = taps.length - 1; index >= 0; index--) {
    const tap = taps[index] as Tap;
    if (tap.type === 'start') startedSince = true;
    else if (tap.type === 'next' && startedSince) return undefined;
    else if (tap.type !== 'pause' && tap.type !== 'lines') return tap;
  }
  return undefined;
}

export function undo(recording: Recording): Recording {
  const undone = tapToUndo(recording);
  if (!undone) return recording;
  const stoppedClock = undone.type === 'next' || undone.type === 'end';
  const inItsPlace: Tap[] = stoppedClock ? [{ type: 'pause', at: undone.at }] : [];
  return {
    ...recording,
    taps: recording.taps.flatMap((tap) => (tap === undone ? inItsPlace : tap)),
  };
}

/** Periods still to come can change, and so can one whose clock has not moved. */
export function changeFormat(recording: Recording, format: GameFormat, wallMs: number): Recording {
  const state = stateAt(recording, wallMs);
  const changed = { ...recording, opening: { ...recording.opening, format } };
  const after = stateAt(changed, wallMs);
  const isUntouched = (game: GameState) =>
    game.period === state.period &&
    !game.running &&
    game.clockMs === periodLengthMs(game.format, game.period);
  const lastBegun = isUntouched(state) && isUntouched(after) ? state.period - 1 : state.period;
  for (let period = 1; period <= lastBegun; period++) {
    if (periodLengthMs(format, period) !== periodLengthMs(state.format, period)) {
      throw new Refusal(409, 'A period that has begun keeps its length', 'format');
    }
  }
  return changed;
}
