import {
  closingAtHorn,
  describeClosing,
  describeMatching,
  dressedOf,
  entriesFor,
  idsNamedIn,
  isOffTheClock,
  likelyClosing,
  lineupForGame,
  matchingFor,
  replayOf,
  settingsOf,
  undoOf,
  type Action,
  type Closing,
  type Game,
  type GameFormat,
  type GamePatch,
  type Skaters,
  type Tap,
} from '@hlm/shared';
import { dequal } from 'dequal/lite';
import { hapticTick } from '../../platform/haptics';
import { deviceId } from '../account/device';
import { changeGame } from '../season/schedule';
import { attempt, showToast } from '../shell/feedback';
import { useSync } from '../sync/sync';
import { openTeamData } from '../team/openTeam';
import { clearPicked, openBenchSheet } from './benchView';
import { addEntries, gameNow, signature } from './gameLog';
import { useLiveGame, type LiveGame } from './liveGame';
import { selectRunningGame } from './runningGame';

/** Running one door holds nothing up: that game is a colleague's to end, and word may not have come. */
export function mustBeFreeToRecord(game: Game): void {
  const running = selectRunningGame(useSync.getState());
  if (!running || running.game.id === game.id) return;
  const replay = replayOf(running.log, running.game.sessionId);
  if (replay && !isOffTheClock(replay, deviceId()))
    throw new Error(`End or discard the ${running.game.opponent} game first`);
}

/** Call it before going to the bench. It records nothing, and throws if the game can't be played. */
export function openGameMode(game: Game): void {
  if (game.status !== 'scheduled') return;
  if (!Object.values(lineupForGame(openTeamData(), game).slots).some(Boolean))
    throw new Error('Attach lines with players in them first');
  mustBeFreeToRecord(game);
}

/** For actions. Components select from `useLiveGame`. */
export const liveGame = () => useLiveGame.getState().live as LiveGame;

/** Logs what one Undo takes back, and throws what the log refuses. `at` is the moment meant. */
export function enterOnBench(actions: readonly Action[], at?: number): boolean {
  const { teamId, game, replay, draft } = liveGame();
  if (draft || actions[0]?.type === 'claim') mustBeFreeToRecord(game);
  clearPicked();
  const entries = entriesFor(replay, actions, signature(at));
  if (entries.length === 0) return false;
  hapticTick();
  addEntries(teamId, game, draft ? [draft, ...entries] : entries);
  return true;
}

/** The same for a button, which has no form to show a refusal in. */
export const actOnBench = (actions: readonly Action[], at?: number): void =>
  void attempt(() => enterOnBench(actions, at));

/** The log learns the number of a player who joined the game after it opened. */
function tapsToDress(taps: readonly Tap[]): Tap[] {
  const { bench, roster } = liveGame();
  const newcomers = roster.filter(
    ({ id }) => !bench.lineup.players[id] && idsNamedIn(taps).includes(id),
  );
  return newcomers.length > 0 ? [{ type: 'lineup', players: dressedOf(newcomers) }] : [];
}

export function tapBench(taps: readonly Tap[], at?: number): void {
  if (taps.length > 0) actOnBench([{ type: 'change', taps: [...tapsToDress(taps), ...taps] }], at);
}

export function undoOnBench(): void {
  const { replay, undoable } = liveGame();
  if (undoable) actOnBench(undoOf(replay, undoable));
}

/** A game that a colleague deleted is still recorded, but has no record left to change. */
export function changeGameIfThere(game: Game, patch: GamePatch): void {
  if (openTeamData().games.some(({ id }) => id === game.id)) changeGame(game, patch);
}

export function matchRink(clockMs: number, at: number): void {
  const { replay } = liveGame();
  const matching = matchingFor(replay, clockMs, at);
  enterOnBench([matching], at);
  showToast(describeMatching(replay, matching, at));
}

/** The team's next game starts from the settings that this one ended with. */
export function closePeriod(closing: Closing, at: number): void {
  const { game, replay, isCutOff } = liveGame();
  if (!enterOnBench([closing], at)) return;
  if (closing.type === 'next') showToast(describeClosing(replay, closing, at));
  else if (!isCutOff) changeGameIfThere(game, { format: replay.format });
}

export const closeAtHorn = (type: Closing['type'], at: number): void =>
  closePeriod(closingAtHorn(liveGame().replay, type, at), at);

/** Next period or End game. It asks only if time is left. A door that is cut off just stops. */
export function endPeriod(type: Closing['type']): void {
  const { replay, isCutOff } = liveGame();
  const at = gameNow();
  const closing = isCutOff && type === 'end' ? { type } : likelyClosing(replay, type, at);
  if (closing) void attempt(() => closePeriod(closing, at));
  else openBenchSheet({ name: 'timeLeft', type }, at);
}

/** During the game it lasts until it is changed back, so the team's next game doesn't inherit it. */
export function changeSkaters(skaters: Skaters, at?: number): void {
  const { game, draft } = liveGame();
  if (draft) changeGameIfThere(game, { format: { ...game.format, skaters } });
  else tapBench([{ type: 'skaters', skaters }], at);
}

/** Until the faceoff they are the game's settings. After it they go to the log alone. */
export function changeSettings(settings: GameFormat): void {
  const { game, bench, draft } = liveGame();
  if (draft) return changeGameIfThere(game, { format: settings });
  const { skaters } = settingsOf(settings);
  const format = { ...settings, skaters: settingsOf(bench.format).skaters };
  const inFull = (each: GameFormat) => ({ ...each, ...settingsOf(each) });
  const actions: Action[] = [];
  if (!dequal(inFull(format), inFull(bench.format))) actions.push({ type: 'format', format });
  if (skaters !== bench.skaters)
    actions.push({ type: 'change', taps: [{ type: 'skaters', skaters }] });
  enterOnBench(actions);
}
