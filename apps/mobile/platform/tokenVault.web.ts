import { deviceStorage } from './deviceStorage';

const KEY = 'hlm/token';

/** A browser has no keychain. */
export const tokenVault = {
  read: (): Promise<string | null> => deviceStorage.getItem(KEY),
  write: (token: string): Promise<void> => deviceStorage.setItem(KEY, token),
  clear: (): Promise<void> => deviceStorage.removeItem(KEY),
};
