export { accountEndpoints } from './endpoints/account';
export { staffEndpoints } from './endpoints/staff';
export { createHttp, isRefusal, Unreachable, type Http } from './http';
export { STORED } from './storage/names';
export { Shelf, type KeyValueStorage } from './storage/shelf';
export { sessionsOfGame } from './sync/gameSessions';
export { EMPTY_SYNC_STATE, isUploaded, type DeviceRecording, type SyncState } from './sync/state';
export type { Edit, QueuedWrite, RefusedWrite, Write } from './sync/writes';
export { Workspace } from './workspace';
