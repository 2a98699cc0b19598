import * as SecureStore from 'expo-secure-store';

const KEY = 'hlm.token';
const RETIRED_KEY = 'hlm.retired-tokens';

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};

/** Tokens that were signed out of, and that the server has yet to revoke. */
export const retiredTokens = {
  read: async (): Promise<string[]> =>
    JSON.parse((await SecureStore.getItemAsync(RETIRED_KEY)) ?? '[]'),
  write: (tokens: string[]): Promise<void> =>
    SecureStore.setItemAsync(RETIRED_KEY, JSON.stringify(tokens)),
};
