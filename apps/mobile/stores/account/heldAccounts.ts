import { accountEndpoints, heldAccounts, hintOf, type HeldAccount } from '@hlm/api-client';
import { create } from 'zustand';
import { deviceStorage } from '../../platform/deviceStorage';
import { onWake } from '../../platform/wakeEvents';
import { forgetAccount, useAccount, whenSignedOut } from './account';
import { server } from './server';

export type { HeldAccount };

interface HeldAccountsState {
  accounts: HeldAccount[];
  /** One that turned out to be deleted, and was cleared. */
  deleted?: HeldAccount;
}

/** What the sign-in screen knows of the accounts on this device. */
export const useHeldAccounts = create<HeldAccountsState>(() => ({ accounts: [] }));

async function loadHeldAccounts(): Promise<HeldAccount[]> {
  await whenSignedOut();
  const { user } = useAccount.getState();
  const others = (await heldAccounts(deviceStorage).list()).filter(({ id }) => id !== user?.id);
  const accounts = user ? [{ id: user.id, hint: hintOf(user.email) }, ...others] : others;
  useHeldAccounts.setState({ accounts });
  return accounts;
}

export async function forgetHeldAccount(id: string): Promise<void> {
  await forgetAccount(id);
  await loadHeldAccounts();
}

/** Only the server's "deleted" clears an account. One that it doesn't know may yet be restored. */
async function clearDeletedAccounts(): Promise<void> {
  try {
    for (const account of await loadHeldAccounts()) {
      if (!(await accountEndpoints(server()).wasDeleted(account.id))) continue;
      useHeldAccounts.setState({ deleted: account });
      await forgetHeldAccount(account.id);
    }
  } catch {
    // No connection. The next waking asks again.
  }
}

/** Runs while the sign-in screen shows. Returns the function that stops. */
export function watchHeldAccounts(): () => void {
  void clearDeletedAccounts();
  const stopListening = onWake(clearDeletedAccounts);
  return () => {
    stopListening();
    useHeldAccounts.setState({ accounts: [] }, true);
  };
}
