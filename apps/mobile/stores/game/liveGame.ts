import {
  benchAt,
  benchTally,
  clockAt,
  entryToUndo,
  playersOnIce,
  settingsOf,
  shiftTimerMs,
  SKATER_GROUPS,
  unitKindFor,
  type BenchState,
  type Clock,
  type Entry,
  type Group,
  type Tally,
} from '@hlm/shared';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { hapticTick } from '../../platform/haptics';
import { onWake } from '../../platform/wakeEvents';
import {
  benchSessionOf,
  selectBenchSources,
  type BenchSession,
  type BenchSources,
} from './benchSession';
import { resetBenchView, showUnits } from './benchView';
import { deviceId } from '../account/device';
import { gameNow } from './gameLog';
import { useSync } from '../sync/sync';

const LONG_ABSENCE_MS = 90_000;

/** A bench's session, read at one moment. */
export interface LiveGame extends BenchSession {
  at: number;
  bench: BenchState;
  clock: Clock;
  onIceIds: ReadonlySet<string>;
  tally: Tally;
  undoable: Entry | undefined;
  /** How much clock ran while the app was last away for long, until the next entry. */
  ranUnseenMs: number;
}

/** The game on the bench, as of its latest entry or second. `live` is stale unless it is followed. */
export const useLiveGame = create<{ live?: LiveGame; followedId?: string }>(() => ({}));

export const isLongShift = (bench: BenchState, group: Group): boolean =>
  shiftTimerMs(bench, group) >= settingsOf(bench.format).shiftSec * 1000;

function readSession(session: BenchSession, before: LiveGame | undefined): LiveGame {
  const { log, game, replay } = session;
  const at = gameNow();
  const [bench, clock] = [benchAt(replay, at), clockAt(replay, at)];
  const isUnchanged = before?.replay === replay;
  const seenAt = Math.max(before?.at ?? 0, replay.standing.at(-1)?.at ?? 0);
  const ranMs = clockAt(replay, seenAt).clockMs - clock.clockMs;
  return {
    ...session,
    at,
    bench,
    clock,
    onIceIds: new Set(playersOnIce(bench.onIce)),
    tally: benchTally(log, game.sessionId, replay, bench, at),
    undoable: entryToUndo(replay, deviceId(), at),
    ranUnseenMs: ranMs >= LONG_ABSENCE_MS ? ranMs : isUnchanged ? before.ranUnseenMs : 0,
  };
}

/** The units come up when the strength calls for them, and a shift's end is felt. */
function announce(live: LiveGame, before: LiveGame | undefined): void {
  const unitKind = unitKindFor(live.bench);
  if (unitKind !== (before && unitKindFor(before.bench))) showUnits(unitKind);
  if (before?.replay !== live.replay) return;
  const isDue = (group: 'F' | 'D') =>
    live.duties.includes(group) &&
    isLongShift(live.bench, group) &&
    !isLongShift(before.bench, group);
  if (SKATER_GROUPS.some(isDue)) hapticTick();
}

/** Keeps `useLiveGame` on a game, and returns the function that stops it. */
function followGame(gameId: string): () => void {
  const openedAt = gameNow();
  let sources: BenchSources | undefined;
  let live: LiveGame | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publish(session: BenchSession | undefined = live): void {
    clearTimeout(timer);
    if (!session) return;
    const before = live;
    live = readSession(session, before);
    announce(live, before);
    useLiveGame.setState({ live, followedId: gameId });
    // Timers only say when to redraw. The reading always comes from the time of day.
    const { running, clockMs, overrunMs } = live.clock;
    if (running) timer = setTimeout(() => publish(), clockMs % 1000 || 1000 - (overrunMs % 1000));
  }

  function follow(): void {
    const latest = selectBenchSources(useSync.getState(), gameId);
    if (!latest || shallow(latest, sources)) return;
    sources = latest;
    publish(benchSessionOf(latest, openedAt));
  }

  follow();
  const stops = [useSync.subscribe(follow), onWake(() => publish())];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    resetBenchView();
    useLiveGame.setState({ followedId: undefined });
  };
}

let followed: { gameId: string; screens: number; stop: () => void } | undefined;

/** Follows the game for as long as any screen holds it. Returns the release. */
export function holdLiveGame(gameId: string): () => void {
  if (followed?.gameId !== gameId) {
    followed?.stop();
    followed = { gameId, screens: 0, stop: followGame(gameId) };
  }
  const own = followed;
  own.screens += 1;
  return () => {
    if (--own.screens > 0 || followed !== own) return;
    followed = undefined;
    own.stop();
  };
}
