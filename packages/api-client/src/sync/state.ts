import type { TeamData } from '@hlm/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Http } from '../http';
import type { DeviceLog } from '../logs/deviceLog';
import type { VersionedStorage, StorageHealth } from '../storage/versionedStorage';
import type { KeptSeason } from './keptSeason';
import type { Outbox } from './writes';

export interface SyncState extends Outbox, StorageHealth {
  /** Each team as the server last told it. */
  confirmed: Record<string, TeamData>;
  /** What screens show: the confirmed copy with the queue applied on top. */
  teams: Record<string, TeamData>;
  /** By game: the logs that are running or unsent, and those loaded since launch. */
  logs: Record<string, DeviceLog>;
  /** Seasons that the confirmed copy has lost, and that unsent work or a log still needs. */
  keptSeasons: KeptSeason[];
  connection: 'connecting' | 'online' | 'offline' | 'signedOut';
  /** Why something won't sync although the server can be reached, in words for the coach. */
  problem?: string;
}

export const EMPTY_SYNC_STATE: SyncState = {
  confirmed: {},
  teams: {},
  queue: [],
  refused: [],
  logs: {},
  keptSeasons: [],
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
  deviceId: string;
  newId: () => string;
  retryDelayMs: (failures: number) => number;
  isClosed: () => boolean;
}

export function omit<T>(record: Record<string, T>, key: string): Record<string, T> {
  return Object.fromEntries(Object.entries(record).filter(([other]) => other !== key));
}
