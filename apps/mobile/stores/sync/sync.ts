import { EMPTY_SYNC_STATE, STORED, SyncClient, type SyncState } from '@hlm/api-client';
import type { User } from '@hlm/shared';
import { create } from 'zustand';
import { deviceStorage } from '../../platform/deviceStorage';
import { newId } from '../../platform/ids';
import { onSightChange } from '../../platform/wakeEvents';
import { deviceId } from '../account/device';
import { server } from '../account/server';

export { selectLogStatus, type DeviceLog, type SyncState } from '@hlm/api-client';

/** The signed-in account's teams, queue and games. */
export const useSync = create<SyncState>(() => EMPTY_SYNC_STATE);

let opened: SyncClient | undefined;
let stopWatchingSight: (() => void) | undefined;

export const isSyncOpen = (): boolean => !!opened;

export function syncClient(): SyncClient {
  if (!opened) throw new Error('Sign in first');
  return opened;
}

export async function openSyncClient(user: User): Promise<void> {
  opened = await SyncClient.open({
    http: server(),
    storage: deviceStorage,
    store: useSync,
    user,
    deviceId: deviceId(),
    newId,
    WebSocket,
  });
  stopWatchingSight = onSightChange((isInFront) => opened?.setInFront(isInFront));
}

export async function closeSyncClient(forget?: Parameters<SyncClient['close']>[0]): Promise<void> {
  const closing = opened;
  opened = undefined;
  stopWatchingSight?.();
  await closing?.close(forget);
}

export const refreshTeams = async (): Promise<void> => opened?.refresh();

export const watchTeam = (teamId: string | undefined): void => opened?.watchTeam(teamId);

export const OFFLINE_NOTICE = 'Offline – changes will sync';

export const SIGN_IN_LATER_NOTICE = 'Sign in after the game to sync';

/** Where the latest edits are: on the server, on this device only, or in memory only. */
export type SaveStatus = 'uploaded' | 'onDevice' | 'unsaved';

export function selectSaveStatus({ queue, refused, unsaved }: SyncState): SaveStatus {
  if (refused.length > 0) return 'unsaved';
  if (queue.length === 0) return 'uploaded';
  return unsaved.includes(STORED.outbox) ? 'unsaved' : 'onDevice';
}

export const dismissUnreadable = (): void => useSync.setState({ unreadable: [] });
