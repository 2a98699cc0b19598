import type { DeviceRecording } from '@hlm/api-client';
import {
  longestRested,
  observe,
  patchSlots,
  playersWellUnder,
  record,
  replay,
  stateAt,
  tapToUndo,
  undo,
  type BenchAction,
  type GameState,
  type LineKey,
  type Recording,
  type SlotsPatch,
  type UndoableTap,
} from '@hlm/shared';
import { create } from 'zustand';
import { hapticTick } from '../platform/haptics';
import { onWake } from '../platform/wakeEvents';
import { selectRunningGame } from './runningGame';
import { useSync, syncClient } from './sync';

const SAVE_TIME_EVERY_MS = 5000;
const LONG_ABSENCE_MS = 90_000;

export interface LiveGame {
  game: GameState;
  undoable: UndoableTap | undefined;
  nextLines: (LineKey | undefined)[];
  wellUnder: string[];
  /** How much clock ran while the app was last away for long, until the coach deals with it. */
  ranUnseenMs: number;
}

/** The running game as of its latest tap or second. It keeps its last value after the game ends. */
export const useLiveGame = create<Partial<LiveGame>>(() => ({}));

let followed: DeviceRecording | undefined;
/** The followed recording with the latest time seen, which is saved only every few seconds. */
let seen: Recording | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function publish(): void {
  clearTimeout(timer);
  if (!seen) return;
  const wallMs = Date.now();
  const before = stateAt(seen, seen.seenAt - seen.setBackMs);
  seen = observe(seen, wallMs);
  const game = stateAt(seen, wallMs);
  const wasAway = before.running && game.at - before.at >= LONG_ABSENCE_MS;
  useLiveGame.setState({
    game,
    undoable: tapToUndo(seen),
    nextLines: [longestRested(game, 'F'), longestRested(game, 'D')],
    wellUnder: playersWellUnder(game),
    ...(wasAway && { ranUnseenMs: before.clockMs - game.clockMs }),
  });
  // Timers only say when to redraw. The reading always comes from the wall clock.
  if (game.running) timer = setTimeout(tick, game.clockMs % 1000 || 1000);
}

function tick(): void {
  publish();
  if (!followed || !seen) return;
  const hasStopped = !useLiveGame.getState().game?.running;
  if (hasStopped || seen.seenAt - followed.recording.seenAt >= SAVE_TIME_EVERY_MS)
    syncClient().saveRecording(followed.key, seen);
}

function follow(local: DeviceRecording | undefined): void {
  const before = followed;
  followed = local;
  if (local?.recording === before?.recording) return;
  const isSameGame = local?.key === before?.key;
  if (!isSameGame) useLiveGame.setState({ ranUnseenMs: 0 });
  const { seenAt = 0, setBackMs = 0 } = (isSameGame && seen) || {};
  seen =
    local &&
    (seenAt > local.recording.seenAt ? { ...local.recording, seenAt, setBackMs } : local.recording);
  if (!local || !before || replay(local.recording) !== replay(before.recording)) publish();
}

/** Keeps `useLiveGame` ticking on every screen, and returns the function that stops it. */
export function followRunningGame(): () => void {
  const stops = [useSync.subscribe((state) => follow(selectRunningGame(state))), onWake(tick)];
  return () => {
    stops.forEach((stop) => stop());
    follow(undefined);
  };
}

export function changeRunningGame(
  change: (recording: Recording, wallMs: number) => Recording,
): void {
  if (!followed || !seen) return;
  syncClient().saveRecording(followed.key, change(seen, Date.now()));
}

export function tapBench(action: BenchAction): void {
  hapticTick();
  if (action.type === 'clock' || action.type === 'next') dismissAbsence();
  changeRunningGame((recording, wallMs) => record(recording, action, wallMs));
}

export function undoBenchTap(): void {
  hapticTick();
  changeRunningGame((recording, wallMs) => undo(observe(recording, wallMs)));
}

/** From the exact reading, not the whole second on show. */
export function nudgeClock(byMs: number): void {
  hapticTick();
  changeRunningGame((recording, wallMs) =>
    record(
      recording,
      { type: 'clock', clockMs: stateAt(recording, wallMs).clockMs + byMs },
      wallMs,
    ),
  );
}

export const changeTonightLines = (patch: SlotsPatch): void =>
  changeRunningGame((recording, wallMs) =>
    record(recording, { type: 'lines', slots: patchSlots(replay(recording).slots, patch) }, wallMs),
  );

export const dismissAbsence = (): void => useLiveGame.setState({ ranUnseenMs: 0 });
