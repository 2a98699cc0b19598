import { z } from 'zod';
import { ACCOUNTS, formerAccountIds, prefixOfAccount, type Heir } from './accounts';
import { STORED } from './names';
import { VersionedStorage, type KeyValueStorage } from './versionedStorage';

/** An account whose teams or unsent work a device holds. */
export interface HeldAccount {
  id: string;
  /** Enough of its email for its owner to know it by. Format 1 kept none. */
  hint?: string;
}

/** "co•••@example.com". */
export const hintOf = (email: string): string => email.replace(/^([^@]{1,2})[^@]*/u, '$1•••');

/** It only counts, since an account's outbox is migrated when that account opens. */
const anyOutboxSchema = z.object({ queue: z.unknown().array(), refused: z.unknown().array() });

async function holdsAnything(account: VersionedStorage): Promise<boolean> {
  const outbox = await account.read(STORED.outbox, anyOutboxSchema);
  if (outbox?.queue.length || outbox?.refused.length) return true;
  // Teams and games lie in folders. The rest is bookkeeping, which stays behind after a sign-out.
  return (await account.names()).some((name) => name.includes('/'));
}

export function heldAccounts(storage: KeyValueStorage) {
  const storageOf = (id: string) => new VersionedStorage(storage, prefixOfAccount(id));

  /** The account must not be open. */
  async function erase(id: string): Promise<void> {
    const account = storageOf(id);
    const held = (await account.names()).filter((name) => name !== STORED.email);
    for (const name of [...held, STORED.email]) await account.remove(name);
  }

  return {
    async list(): Promise<HeldAccount[]> {
      const names = await new VersionedStorage(storage, ACCOUNTS).names();
      const held: HeldAccount[] = [];
      for (const id of new Set(names.map((name) => name.slice(0, name.indexOf('/'))))) {
        const account = storageOf(id);
        if (!(await holdsAnything(account))) continue;
        const email = await account.readCache(STORED.email, z.string());
        held.push({ id, hint: email && hintOf(email) });
      }
      return held;
    },

    erase,

    /** Comes before an account opens, which would otherwise inherit from a deleted one. */
    async eraseDeletedBefore(user: Heir, wasDeleted: (id: string) => Promise<boolean>) {
      for (const id of await formerAccountIds(storage, user))
        if (await wasDeleted(id)) await erase(id);
    },
  };
}
