import { isUploaded, STORED, type SyncState } from '@hlm/api-client';
import {
  changeFormat,
  hasEnded,
  observe,
  openRecording,
  takeOver,
  undo,
  type ClockReading,
  type Game,
  type GameFormat,
  type GamePatch,
  type LineConfig,
  type SessionDetail,
} from '@hlm/shared';
import { newId } from '../platform/ids';
import { deviceId } from './device';
import { changeRunningGame, tapBench } from './liveGame';
import { openTeamData } from './openTeam';
import { selectRunningGame } from './runningGame';
import { changeGame } from './schedule';
import { useSync, syncClient, type SaveStatus } from './sync';

export const hasPlayers = (lines: LineConfig | undefined): lines is LineConfig =>
  !!lines && Object.values(lines.slots).some(Boolean);

const newIds = (game: Game) => ({ id: newId(), gameId: game.id, deviceId: deviceId() });

/** False if this device is recording the game already, as after a double tap. */
function isFreeToRecord(game: Game): boolean {
  const running = selectRunningGame(useSync.getState())?.game;
  if (running && running.id !== game.id) throw new Error(`End the ${running.opponent} game first`);
  return !running;
}

export function startGameMode(game: Game): void {
  const { team, lineConfigs } = openTeamData();
  const lines = lineConfigs.find(({ id }) => id === game.lineConfigId);
  if (!hasPlayers(lines)) throw new Error('Attach lines with players in them first');
  if (isFreeToRecord(game))
    syncClient().beginRecording(
      team.id,
      game,
      openRecording(newIds(game), game.format, lines.slots, Date.now()),
    );
}

/** Takes over a live recording, or resumes an ended one. */
export function continueRecording(game: Game, earlier: SessionDetail, rink: ClockReading): void {
  if (isFreeToRecord(game))
    syncClient().beginRecording(
      openTeamData().team.id,
      game,
      takeOver(newIds(game), earlier, rink, Date.now()),
    );
}

export function leaveGameMode(): void {
  const running = selectRunningGame(useSync.getState());
  if (running) syncClient().leaveRecording(running.key);
}

/** A game that a colleague deleted is still recorded, but has no record left to change. */
function changeGameIfThere(game: Game, patch: GamePatch): void {
  if (openTeamData().games.some(({ id }) => id === game.id)) changeGame(game, patch);
}

export function changePeriodLengths(game: Game, format: GameFormat): void {
  changeRunningGame((recording, wallMs) => changeFormat(recording, format, wallMs));
  changeGameIfThere(game, { format });
}

export function endGame(game: Game, score: GamePatch, runOut: boolean): void {
  tapBench({ type: 'end', runOut });
  changeGameIfThere(game, score);
}

/** This device's taps for a session, if they still are all there is to it. */
export const selectOwnTaps = ({ recordings }: SyncState, session: SessionDetail) =>
  Object.values(recordings).find(
    ({ recording, version }) => recording.id === session.id && version === session.version,
  );

export function undoEndOfGame(session: SessionDetail): void {
  const local = selectOwnTaps(useSync.getState(), session);
  if (local && hasEnded(local.recording) && isFreeToRecord(local.game)) {
    syncClient().saveRecording(local.key, undo(observe(local.recording, Date.now())));
  }
}

export function selectRecordingStatus(
  { recordings, unsaved }: SyncState,
  gameId: string,
): SaveStatus {
  const unsent = Object.values(recordings).filter(
    (local) => local.game.id === gameId && (!isUploaded(local) || local.version === 0),
  );
  if (unsent.length === 0) return 'uploaded';
  return unsent.some(({ key }) => unsaved.includes(STORED.recording(key))) ? 'unsaved' : 'onDevice';
}
