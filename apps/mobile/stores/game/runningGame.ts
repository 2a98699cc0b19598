import type { DeviceLog, SyncState } from '@hlm/api-client';
import { isRecordedBy, remembered, replayOf } from '@hlm/shared';
import { deviceId } from '../account/device';
import { useSync } from '../sync/sync';

const openedAt = ({ log, game }: DeviceLog) => replayOf(log, game.sessionId)?.opening.at ?? 0;

// Every screen that is mounted asks at each tap.
const recordedAmong = remembered((logs: SyncState['logs']) =>
  Object.values(logs)
    .filter(({ log, game }) => isRecordedBy(log, game.sessionId, deviceId()))
    .sort((a, b) => openedAt(b) - openedAt(a)),
);

/** The latest game in which this device holds a duty, if any. */
export const selectRunningGame = ({ logs, teams }: SyncState): DeviceLog | undefined =>
  recordedAmong(logs).find(({ teamId }) => teamId in teams);

export const useIsRecording = (gameId: string): boolean =>
  useSync((state) => selectRunningGame(state)?.game.id === gameId);
