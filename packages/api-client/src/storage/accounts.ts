import { z } from 'zod';
import { STORED } from './names';
import { VersionedStorage, type KeyValueStorage } from './versionedStorage';

export const ACCOUNTS = 'hlm/user/';

export const prefixOfAccount = (userId: string): string => `${ACCOUNTS}${userId}/`;

/**
 * A server that lost its data gives a coach who signs up again a new id. What the device holds
 * under their address may be the last copy, so the new account inherits it.
 */
export async function inheritStorage(
  device: KeyValueStorage,
  user: { id: string; email: string },
): Promise<void> {
  const accounts = new VersionedStorage(device, ACCOUNTS);
  const names = await accounts.names();
  for (const emailName of names.filter((name) => name.endsWith(`/${STORED.email}`))) {
    const formerId = emailName.split('/')[0];
    if (formerId === user.id || (await accounts.readCache(emailName, z.string())) !== user.email)
      continue;
    // The address goes last, so that a move that is cut short is finished at the next launch.
    const held = names.filter((name) => name.startsWith(`${formerId}/`) && name !== emailName);
    for (const name of [...held, emailName]) {
      const heir = name.replace(`${formerId}/`, `${user.id}/`);
      const text = await device.getItem(ACCOUNTS + name);
      if (text !== null && !names.includes(heir)) await device.setItem(ACCOUNTS + heir, text);
      await device.removeItem(ACCOUNTS + name);
    }
  }
}
