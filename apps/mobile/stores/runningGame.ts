import type { DeviceRecording, SyncState } from '@hlm/api-client';
import { hasEnded } from '@hlm/shared';
import { useSync } from './sync';

/** The game that this device is recording, if any. */
export const selectRunningGame = ({ recordings, teams }: SyncState): DeviceRecording | undefined =>
  Object.values(recordings).find(
    ({ teamId, recording }) => teamId in teams && !hasEnded(recording),
  );

/** Another device got there first, or has taken over. */
export function selectIsNotCounted(state: SyncState): boolean {
  const running = selectRunningGame(state);
  const countedId =
    running &&
    state.teams[running.teamId]?.games.find(({ id }) => id === running.game.id)?.sessionId;
  return !!countedId && countedId !== running.recording.id;
}

export const useIsRecording = (gameId: string): boolean =>
  useSync((state) => selectRunningGame(state)?.game.id === gameId);
