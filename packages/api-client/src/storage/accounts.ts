import { z } from 'zod';
import { STORED } from './names';
import { VersionedStorage, type KeyValueStorage } from './versionedStorage';

export const ACCOUNTS = 'hlm/user/';

export const prefixOfAccount = (userId: string): string => `${ACCOUNTS}${userId}/`;

export interface Heir {
  id: string;
  email: string;
}

/** The other accounts that the device holds under this one's address. */
export async function formerAccountIds(device: KeyValueStorage, user: Heir): Promise<string[]> {
  const accounts = new VersionedStorage(device, ACCOUNTS);
  const ids: string[] = [];
  for (const name of await accounts.names()) {
    const id = name.slice(0, name.indexOf('/'));
    if (id === user.id || name !== `${id}/${STORED.email}`) continue;
    if ((await accounts.readCache(name, z.string())) === user.email) ids.push(id);
  }
  return ids;
}

/**
 * A server that lost its data gives a coach who signs up again a new id. What the device holds
 * under their address may be the last copy, so the new account inherits it.
 */
export async function inheritStorage(device: KeyValueStorage, user: Heir): Promise<void> {
  const namesOf = (id: string) => new VersionedStorage(device, prefixOfAccount(id)).names();
  for (const formerId of await formerAccountIds(device, user)) {
    const own = await namesOf(user.id);
    const held = (await namesOf(formerId)).filter((name) => name !== STORED.email);
    // The address goes last, so that a move that is cut short is finished at the next launch.
    for (const name of [...held, STORED.email]) {
      const key = prefixOfAccount(formerId) + name;
      const text = await device.getItem(key);
      if (text !== null && !own.includes(name))
        await device.setItem(prefixOfAccount(user.id) + name, text);
      await device.removeItem(key);
    }
  }
}
