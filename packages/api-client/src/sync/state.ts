import { gameSchema, recordingSchema, type SessionDetail, type TeamData } from '@hlm/shared';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Http } from '../http';
import type { VersionedStorage, StorageHealth } from '../storage/versionedStorage';
import type { Outbox } from './writes';

export const deviceRecordingSchema = z.object({
  /** The recording's first id. It outlasts a fork, which changes `recording.id`. */
  key: z.string(),
  teamId: z.string(),
  /** A copy, so that the bench carries on if a colleague deletes the game. */
  game: gameSchema,
  recording: recordingSchema,
  version: z.int(),
  uploadedVersion: z.int(),
});
export type DeviceRecording = z.infer<typeof deviceRecordingSchema>;

export const isUploaded = ({ version, uploadedVersion }: DeviceRecording): boolean =>
  uploadedVersion >= version;

export interface SyncState extends Outbox, StorageHealth {
  /** Each team as the server last told it. */
  confirmed: Record<string, TeamData>;
  /** What screens show: the confirmed copy with the queue applied on top. */
  teams: Record<string, TeamData>;
  recordings: Record<string, DeviceRecording>;
  /** Recordings with their shifts, by game, as the server last told them. */
  fetchedSessions: Record<string, SessionDetail[]>;
  connection: 'connecting' | 'online' | 'offline' | 'signedOut';
  /** Why something won't sync although the server can be reached, in words for the coach. */
  problem?: string;
}

export const EMPTY_SYNC_STATE: SyncState = {
  confirmed: {},
  teams: {},
  queue: [],
  refused: [],
  recordings: {},
  fetchedSessions: {},
  unsaved: [],
  unreadable: [],
  connection: 'connecting',
  problem: undefined,
};

export interface Author {
  id: string;
  displayName: string;
}

/** What the parts of one account's sync client share. */
export interface SyncContext {
  store: StoreApi<SyncState>;
  storage: VersionedStorage;
  http: Http;
  user: Author;
  newId: () => string;
  retryDelayMs: (failures: number) => number;
  isClosed: () => boolean;
}

export function omit<T>(record: Record<string, T>, key: string): Record<string, T> {
  return Object.fromEntries(Object.entries(record).filter(([other]) => other !== key));
}
