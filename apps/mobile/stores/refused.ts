import type { DeviceRecording, QueuedWrite, RefusedWrite, SyncState, Write } from '@hlm/api-client';
import { gameInput, idsOf, inSeason, type GameInput, type TeamData } from '@hlm/shared';
import { seasonShown } from './openTeam';
import { useSync, syncClient } from './sync';

export type { QueuedWrite, RefusedWrite, Write };

/** What can put a refused write right, beyond sending it again as it is. */
export type Remedy =
  | { type: 'editPlayer' | 'editImport'; seasonId: string }
  | { type: 'restoreGame'; game: GameInput };

/** The game without the lines or the season that have gone since. */
function fittedTo(data: TeamData, game: GameInput): GameInput {
  const seasonId = seasonShown(data.seasons, game.seasonId)?.id ?? game.seasonId;
  const lineIds = idsOf(inSeason(data.lineConfigs, seasonId));
  const lineConfigId = lineIds.find((id) => id === game.lineConfigId) ?? null;
  return gameInput.parse({ ...game, seasonId, lineConfigId });
}

export function remedyFor(
  write: Write,
  data: TeamData,
  recordings: SyncState['recordings'],
): Remedy | undefined {
  const editIn = (type: 'editPlayer' | 'editImport', seasonId: string | undefined) =>
    seasonId && idsOf(data.seasons).includes(seasonId) ? { type, seasonId } : undefined;
  switch (write.type) {
    case 'createPlayer':
      return editIn('editPlayer', write.body.seasonId);
    case 'updatePlayer':
      return editIn('editPlayer', data.players.find(({ id }) => id === write.id)?.seasonId);
    case 'importPlayers':
      return editIn('editImport', write.seasonId);
    case 'createGame': {
      const { seasonId, lineConfigId = null } = write.body;
      const game = fittedTo(data, write.body);
      const fits = game.seasonId === seasonId && game.lineConfigId === lineConfigId;
      return fits ? undefined : { type: 'restoreGame', game };
    }
    case 'uploadRecording': {
      const copy = recordings[write.recordingKey]?.game;
      if (!copy || idsOf(data.games).includes(copy.id)) return undefined;
      return { type: 'restoreGame', game: fittedTo(data, copy) };
    }
  }
}

export const useRefusedWrite = (key: string | undefined): RefusedWrite | undefined =>
  useSync(({ refused }) => refused.find((entry) => entry.key === key));

export const retryRefused = ({ key }: RefusedWrite): void => syncClient().retryRefused(key);

/** Puts the game on the schedule, with whatever was waiting for it queued behind. */
export function restoreGame({ key, teamId, write }: RefusedWrite, game: GameInput): void {
  const creation = { type: 'createGame', body: game } as const;
  if (write.type === 'createGame') return syncClient().retryRefused(key, creation);
  syncClient().edit(teamId, creation);
  syncClient().retryRefused(key);
}

/** The recording that discarding this write would erase from the device. */
export const recordingLostWith = ({ write }: RefusedWrite): DeviceRecording | undefined =>
  write.type === 'uploadRecording' ? useSync.getState().recordings[write.recordingKey] : undefined;

export const discardRefused = ({ key }: RefusedWrite): void => syncClient().discardRefused(key);
