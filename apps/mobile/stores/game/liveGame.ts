import {
  clockAt,
  entryToUndo,
  gameSoFar,
  isAvailable,
  isPool,
  isShiftOver,
  NO_TIME,
  playersIn,
  playersOnIce,
  settingsOf,
  shiftTimerMs,
  shownBehindMs,
  SKATER_GROUPS,
  tallyOf,
  unitKindFor,
  type BenchState,
  type Clock,
  type Duty,
  type Entry,
  type GameSoFar,
  type SkaterGroup,
  type Tally,
} from '@hlm/shared';
import { dequal } from 'dequal/lite';
import { create } from 'zustand';
import { hapticTick } from '../../platform/haptics';
import { onWake } from '../../platform/wakeEvents';
import { offersOf, type Offers } from './benchOffers';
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
  /** The waiting skaters who are shown to be behind, and by how much. */
  behind: ReadonlyMap<string, number>;
  offers: Offers;
  shifts: Record<SkaterGroup, { timerMs: number; isOver: boolean }>;
  undoable: Entry | undefined;
  /** How much clock ran while the app was last away for long, until the next entry. */
  ranUnseenMs: number;
}

/** The game on the bench, as of its latest entry or second. `live` is stale unless it is followed. */
export const useLiveGame = create<{ live?: LiveGame; followedId?: string }>(() => ({}));

/** A door with no running clock to go by times its shifts by the time of day. */
function shiftOf(game: GameSoFar, group: SkaterGroup, timeOfDay: number | undefined) {
  const { bench, replay } = game;
  if (timeOfDay === undefined)
    return { timerMs: shiftTimerMs(bench, group), isOver: isShiftOver(game, group) };
  const entryIds = playersIn(bench.onIce[group]).map((id) => bench.cameOn[id]?.entryId);
  const sentAt = replay.marks.find(({ entry, taps }) => taps && entryIds.includes(entry.id))?.at;
  const timerMs = Math.max(0, timeOfDay - (sentAt ?? timeOfDay));
  return { timerMs, isOver: timerMs >= settingsOf(bench.format).shiftSec * 1000 };
}

/** A colleague's door may not have arrived, so it isn't judged. */
function behindOf(game: GameSoFar, duties: readonly Duty[], onIceIds: ReadonlySet<string>) {
  const { bench, format } = game;
  const tally = tallyOf(game);
  const judgesAll = duties.length === 0 || isPool(bench);
  const behind = new Map<string, number>();
  for (const playerId of bench.order) {
    const behindMs = shownBehindMs(tally[playerId] ?? NO_TIME, format);
    if (!behindMs || onIceIds.has(playerId) || !isAvailable(bench, playerId)) continue;
    if (judgesAll || duties.includes(bench.groups[playerId] as Duty))
      behind.set(playerId, behindMs);
  }
  return behind;
}

function readSession(session: BenchSession, before: LiveGame | undefined): LiveGame {
  const { replay, duties, roster, isCutOff } = session;
  const at = gameNow();
  const played = gameSoFar(replay, at);
  const clock = clockAt(replay, at);
  const { bench } = played;
  const onIceIds = new Set(playersOnIce(bench.onIce));
  const isUnchanged = before?.replay === replay;
  const timeOfDay = isCutOff && !clock.running ? at : undefined;
  const seenAt = Math.max(before?.at ?? 0, replay.entries.at(-1)?.at ?? 0);
  const ranMs = clockAt(replay, seenAt).clockMs - clock.clockMs;
  return {
    ...session,
    at,
    bench,
    clock,
    // Every tile is redrawn when the roster is another list.
    roster: before && dequal(before.roster, roster) ? before.roster : roster,
    onIceIds,
    tally: tallyOf(played),
    behind: behindOf(played, duties, onIceIds),
    offers: offersOf(played, duties, before?.offers),
    shifts: { F: shiftOf(played, 'F', timeOfDay), D: shiftOf(played, 'D', timeOfDay) },
    undoable: entryToUndo(replay, deviceId(), at),
    ranUnseenMs: ranMs >= LONG_ABSENCE_MS ? ranMs : isUnchanged ? before.ranUnseenMs : 0,
  };
}

const unitsCalledFor = ({ bench }: LiveGame) => (isPool(bench) ? undefined : unitKindFor(bench));

/** The units come up when the strength calls for them, and a shift's end is felt. */
function announce(live: LiveGame, before: LiveGame | undefined): void {
  const unitKind = unitsCalledFor(live);
  if (unitKind !== (before && unitsCalledFor(before))) showUnits(unitKind);
  if (before?.replay !== live.replay) return;
  const isDue = (group: SkaterGroup) =>
    live.duties.includes(group) && live.shifts[group].isOver && !before.shifts[group].isOver;
  if (SKATER_GROUPS.some(isDue)) hapticTick();
}

const isSame = (sources: BenchSources, earlier: BenchSources | undefined) =>
  (Object.keys(sources) as (keyof BenchSources)[]).every((key) => sources[key] === earlier?.[key]);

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
    const dueMs = running ? clockMs % 1000 || 1000 - (overrunMs % 1000) : 1000;
    if (running || live.isCutOff) timer = setTimeout(() => publish(), dueMs);
  }

  function follow(): void {
    const latest = selectBenchSources(useSync.getState(), gameId);
    if (!latest || isSame(latest, sources)) return;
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
