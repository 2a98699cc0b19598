import { accountEndpoints, isRefusal } from '@hlm/api-client';
import { retiredTokens } from '../../platform/tokenVault';
import { deviceKey } from './device';
import { server } from './server';

/** Tried at sign-out, at launch, on waking and at the next sign-in, until the server has heard. */
export async function revokeRetiredTokens(): Promise<void> {
  try {
    for (const token of await retiredTokens.read()) {
      await accountEndpoints(server())
        .revokeToken(token, await deviceKey())
        .catch((error: unknown) => isRefusal(error, 401) || Promise.reject(error));
      await retiredTokens.write((await retiredTokens.read()).filter((other) => other !== token));
    }
  } catch {
    // Still no connection. The rest wait for the next try.
  }
}

export async function retireToken(token: string): Promise<void> {
  await retiredTokens.write([...(await retiredTokens.read()), token]);
  void revokeRetiredTokens();
}
