export { accountEndpoints } from './endpoints/account';
export { staffEndpoints } from './endpoints/staff';
export { createHttp, isRefusal, Unreachable, type Http } from './http';
export { STORED } from './storage/names';
export { VersionedStorage, type KeyValueStorage } from './storage/versionedStorage';
export { sessionsOfGame } from './sync/gameSessions';
export { EMPTY_SYNC_STATE, isUploaded, type DeviceRecording, type SyncState } from './sync/state';
export type { Edit, QueuedWrite, RefusedWrite, Write } from './sync/writes';
export { SyncClient } from './syncClient';
