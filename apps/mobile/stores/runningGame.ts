import type { DeviceLog, SyncState } from '@hlm/api-client';
import { recordedByDevice } from '@hlm/shared';
import { deviceId } from './device';
import { useSync } from './sync';

// Every screen that is mounted asks at each tap, so the answer is worked out once.
const recorded = new WeakMap<SyncState['logs'], DeviceLog[]>();

const openedAt = ({ log }: DeviceLog) => recordedByDevice(log, deviceId())?.opening.at ?? 0;

/** The latest game in which this device holds a duty, if any. */
export function selectRunningGame({ logs, teams }: SyncState): DeviceLog | undefined {
  const running =
    recorded.get(logs) ??
    Object.values(logs)
      .filter(({ log }) => recordedByDevice(log, deviceId()))
      .sort((a, b) => openedAt(b) - openedAt(a));
  recorded.set(logs, running);
  return running.find(({ teamId }) => teamId in teams);
}

export const useIsRecording = (gameId: string): boolean =>
  useSync((state) => selectRunningGame(state)?.game.id === gameId);
