import { deviceStorage } from './deviceStorage';

const KEY = 'hlm/token';

/** A browser has no keychain. */
export const tokenVault = {
  read: (): Promise<string | null> => deviceStorage.getItem(KEY),
  write: (token: string): Promise<void> => deviceStorage.setItem(KEY, token),
  clear: (): Promise<void> => deviceStorage.removeItem(KEY),
};

let retired: string[] = [];

/** Kept in memory only, since the next person at this browser could read them from its storage. */
export const retiredTokens = {
  read: async (): Promise<string[]> => retired,
  write: async (tokens: string[]): Promise<void> => void (retired = tokens),
};
