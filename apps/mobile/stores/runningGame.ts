import type { DeviceRecording, SyncState } from '@hlm/api-client';
import { hasEnded } from '@hlm/shared';

/** The game that this device is recording, if any. */
export const selectRunningGame = ({ recordings, teams }: SyncState): DeviceRecording | undefined =>
  Object.values(recordings).find(
    ({ teamId, recording }) => teamId in teams && !hasEnded(recording),
  );
