import { createHttp, type Http } from '@hlm/api-client';
import { create } from 'zustand';
import { defaultServerAddress } from '../../platform/serverAddress';
import { tokenVault } from '../../platform/tokenVault';

/** No token while an account is open means that the server ended the sign-in. */
export const useToken = create<{ token?: string }>(() => ({}));

let http: Http | undefined;

export function server(): Http {
  http ??= createHttp({
    baseUrl: (process.env.EXPO_PUBLIC_API_URL || defaultServerAddress()).trim().replace(/\/+$/, ''),
    getToken: () => useToken.getState().token,
    onTokenRefused() {
      useToken.setState({ token: undefined });
      // Or a relaunch with no signal would open the account again.
      tokenVault.clear().catch(console.warn);
    },
  });
  return http;
}
