export { accountEndpoints } from './endpoints/account';
export { heldAccounts, hintOf, type HeldAccount } from './storage/heldAccounts';
export { staffEndpoints } from './endpoints/staff';
export { isRefusal, Unreachable } from './errors';
export { createHttp, type Http } from './http';
export { STORED } from './storage/names';
export { VersionedStorage, type KeyValueStorage } from './storage/versionedStorage';
export { sessionsOfGame } from './sync/gameSessions';
export { wouldBeAccepted } from './sync/overlay';
export { gameName, linesName, nameOfRecord, seasonName } from './sync/recordNames';
export {
  EMPTY_SYNC_STATE,
  isUploaded,
  type Author,
  type DeviceRecording,
  type SyncState,
} from './sync/state';
export { seasonAddedTo, subjectIdOf } from './sync/writeIds';
export type { Edit, QueuedWrite, RefusedWrite, Write } from './sync/writes';
export { SyncClient } from './syncClient';
