import type { KeyValueStorage } from '@hlm/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from './ids';

const ACTIVE_TAB = 'hlm/active-tab';
const tabId = newId();

// Checked at every write, because a frozen tab can wake before it hears that it lost the claim.
const isActive = () => (localStorage.getItem(ACTIVE_TAB) ?? tabId) === tabId;

export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: async (key, value) => (isActive() ? AsyncStorage.setItem(key, value) : undefined),
  removeItem: async (key) => (isActive() ? AsyncStorage.removeItem(key) : undefined),
};

/** Makes this the one tab that uses the storage, so that two never overwrite each other's queue. */
export function claimStorage(onClaimedElsewhere: () => void): () => void {
  localStorage.setItem(ACTIVE_TAB, tabId);
  const check = () => isActive() || onClaimedElsewhere();
  const events = ['storage', 'pageshow', 'focus'];
  events.forEach((event) => addEventListener(event, check));
  return () => events.forEach((event) => removeEventListener(event, check));
}
