import {
  dressedOf,
  entryFor,
  recordedByDevice,
  settingsOf,
  undoOf,
  type Action,
  type Entry,
  type Game,
  type GameFormat,
  type GamePatch,
  type LineConfig,
  type Skaters,
  type Tap,
} from '@hlm/shared';
import { hapticTick } from '../../platform/haptics';
import { clearPicked } from './benchView';
import { deviceId } from '../account/device';
import { attempt } from '../shell/feedback';
import { addEntries, signature } from './gameLog';
import { useLiveGame, type LiveGame } from './liveGame';
import { openTeamData } from '../team/openTeam';
import { selectRunningGame } from './runningGame';
import { changeGame } from '../season/schedule';
import { useSync } from '../sync/sync';

export const hasPlayers = (lines: LineConfig | undefined): lines is LineConfig =>
  !!lines && Object.values(lines.slots).some(Boolean);

/** Running one door holds nothing up: that game is a colleague's to end, and word may not have come. */
export function mustBeFreeToRecord(game: Game): void {
  const running = selectRunningGame(useSync.getState());
  if (!running || running.game.id === game.id) return;
  if (recordedByDevice(running.log, deviceId())?.timeline.holders.clock.deviceId === deviceId())
    throw new Error(`End or discard the ${running.game.opponent} game first`);
}

/** Call it before going to the bench. It records nothing, and throws if the game can't be played. */
export function openGameMode(game: Game): void {
  if (game.status !== 'scheduled') return;
  const lines = openTeamData().lineConfigs.find(({ id }) => id === game.lineConfigId);
  if (!hasPlayers(lines)) throw new Error('Attach lines with players in them first');
  mustBeFreeToRecord(game);
}

/** For actions. Components select from `useLiveGame`. */
export const liveGame = () => useLiveGame.getState().live as LiveGame;

/** Adds to the bench's session, and throws what the log refuses. `at` is the moment meant. */
export function enterOnBench(action: Action, at?: number): Entry | undefined {
  const { teamId, game, log, replay, draft } = liveGame();
  if (action.type === 'claim' || !replay.hasBegun) mustBeFreeToRecord(game);
  clearPicked();
  const entry = entryFor(log, replay.sessionId, action, signature(at));
  if (!entry) return undefined;
  hapticTick();
  addEntries(teamId, game, draft ? [draft, entry] : [entry]);
  return entry;
}

/** The same for a button, which has no form to show a refusal in. */
export const actOnBench = (action: Action, at?: number): void =>
  void attempt(() => enterOnBench(action, at));

/** The log learns the numbers of players who joined the roster after the game opened. */
function tapsToDress(taps: readonly Tap[]): Tap[] {
  const { bench, game } = liveGame();
  if (taps.every(({ type }) => type !== 'sub' && type !== 'on' && type !== 'lineup')) return [];
  const newcomers = openTeamData().players.filter(
    ({ id, seasonId }) => seasonId === game.seasonId && !bench.lineup.players[id],
  );
  return newcomers.length > 0 ? [{ type: 'lineup', players: dressedOf(newcomers) }] : [];
}

/** One change, which one Undo takes back. */
export const tapBench = (taps: Tap[], at?: number): void =>
  actOnBench({ type: 'change', taps: [...tapsToDress(taps), ...taps] }, at);

export const takeBack = (entry: Entry): void => actOnBench(undoOf(liveGame().replay, entry));

/** A game that a colleague deleted is still recorded, but has no record left to change. */
export function changeGameIfThere(game: Game, patch: GamePatch): void {
  if (openTeamData().games.some(({ id }) => id === game.id)) changeGame(game, patch);
}

/** Before the game, the format is the game's alone, and the bench follows it. */
export function changeFormat(format: GameFormat, at?: number): void {
  const { game, replay } = liveGame();
  if (replay.hasBegun) enterOnBench({ type: 'format', format }, at);
  changeGameIfThere(game, { format });
}

/** During the game it lasts until it is changed back, so the team's next game doesn't inherit it. */
export function changeSkaters(skaters: Skaters, at?: number): void {
  const { game, replay } = liveGame();
  if (replay.hasBegun) tapBench([{ type: 'skaters', skaters }], at);
  else changeGameIfThere(game, { format: { ...game.format, skaters } });
}

export function changeSettings(format: GameFormat): void {
  const { replay, bench } = liveGame();
  if (!replay.hasBegun) return changeFormat(format);
  changeFormat({ ...format, skaters: bench.format.skaters });
  changeSkaters(settingsOf(format).skaters);
}

/** Before the game it marks an absence, for all staff, and starts nothing. */
export function setAvailable(playerId: string, isAvailable: boolean): void {
  const { game, replay } = liveGame();
  if (replay.hasBegun) tapBench([{ type: isAvailable ? 'back' : 'sit', playerId }]);
  if (!replay.hasBegun || (isAvailable && game.absentIds.includes(playerId)))
    void attempt(() => changeGameIfThere(game, { absent: { [playerId]: !isAvailable } }));
}
