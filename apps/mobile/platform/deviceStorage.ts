import type { KeyValueStorage } from '@hlm/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage: KeyValueStorage = AsyncStorage;

/** Makes this the one copy of the app that uses the storage. A phone runs no other. */
export function claimStorage(_onClaimedElsewhere: () => void): () => void {
  return () => undefined;
}
