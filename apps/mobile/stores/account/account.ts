import {
  accountEndpoints,
  heldAccounts,
  isRefusal,
  Unreachable,
  type SyncState,
} from '@hlm/api-client';
import {
  userSchema,
  type Account,
  type AccountPatch,
  type CodeSent,
  type CodeSignInInput,
  type PasswordSignInInput,
  type SignIn,
  type SignUpInput,
  type User,
} from '@hlm/shared';
import { create } from 'zustand';
import { deviceStorage } from '../../platform/deviceStorage';
import { tokenVault } from '../../platform/tokenVault';
import { setAwaitedCode } from './awaitedCode';
import { deviceKey, deviceValues } from './device';
import { clearOpenTeam } from '../team/openTeam';
import { retireToken, revokeRetiredTokens } from './retiredTokens';
import { server, useToken } from './server';
import { closeSyncClient, openSyncClient, refreshTeams, syncClient } from '../sync/sync';

const STORED_USER = 'user';

/** The account whose data is open. It stays open after a 401, so that a game can go on. */
export const useAccount = create<{ user?: User }>(() => ({}));

const endpoints = () => accountEndpoints(server());

const fromHere = async <Input>(input: Input) => ({ ...input, deviceKey: await deviceKey() });

/** Opens the account that was signed in last, with no need of the network. */
export async function restoreAccount(): Promise<void> {
  const [user, token] = await Promise.all([
    deviceValues.read(STORED_USER, userSchema),
    tokenVault.read(),
  ]);
  useToken.setState({ token: (user && token) ?? undefined });
  if (user) await openSyncClient(user);
  useAccount.setState({ user });
}

/** The latest sign-out's clearing up, which the next sign-in waits for. */
let leaving: Promise<unknown> = Promise.resolve();

export const whenSignedOut = (): Promise<unknown> => leaving;

async function leaveAccount(forget: 'cache' | 'everything'): Promise<void> {
  useAccount.setState({ user: undefined });
  useToken.setState({ token: undefined });
  clearOpenTeam();
  const steps = [closeSyncClient(forget), deviceValues.remove(STORED_USER), tokenVault.clear()];
  leaving = Promise.allSettled([leaving, ...steps]);
  await Promise.all(steps);
}

export async function enterAccount({ token, user }: SignIn): Promise<void> {
  const before = useAccount.getState().user;
  // The other account's queue must be closed before this token can be used.
  if (before && before.id !== user.id) await leaveAccount('cache');
  await leaving;
  await heldAccounts(deviceStorage).eraseDeletedBefore(user, endpoints().wasDeleted);
  setAwaitedCode(undefined);
  await tokenVault.write(token);
  await deviceValues.write(STORED_USER, user);
  useToken.setState({ token });
  if (before?.id === user.id) void syncClient().resume();
  else await openSyncClient(user);
  useAccount.setState({ user });
  void revokeRetiredTokens();
}

export const signUp = async (input: SignUpInput): Promise<void> =>
  enterAccount(await endpoints().signUp(await fromHere(input)));

export const signInWithPassword = async (input: PasswordSignInInput): Promise<void> =>
  enterAccount(await endpoints().signInWithPassword(await fromHere(input)));

export const requestCode = async (email: string): Promise<CodeSent> =>
  endpoints().requestCode(await fromHere({ email }));

/** Stops short of `enterAccount`, since a new password may be due first. */
export const verifyCode = async (input: CodeSignInInput): Promise<SignIn> =>
  endpoints().signInWithCode(await fromHere(input));

export async function enterWithNewPassword(signIn: SignIn, password: string): Promise<void> {
  await endpoints().choosePassword(signIn.token, password);
  await enterAccount(signIn);
}

async function keepUser(account: Account): Promise<Account> {
  // The answer may arrive after a sign-out.
  if (useAccount.getState().user?.id !== account.id) return account;
  const user = userSchema.parse(account);
  useAccount.setState({ user });
  syncClient().renameUser(user.displayName);
  await deviceValues.write(STORED_USER, user);
  return account;
}

export const loadAccount = async (): Promise<Account> => keepUser(await endpoints().read());

export async function changeAccount(patch: AccountPatch): Promise<void> {
  await keepUser(await endpoints().update(patch));
  if (patch.displayName) void refreshTeams();
}

/** How many of the account's changes and games exist on this device only. */
export const selectUnsentCount = ({ queue, refused, logs }: SyncState): number =>
  refused.reduce((count, { dependants }) => count + 1 + dependants.length, queue.length) +
  Object.values(logs).filter(({ hasUnsent }) => hasUnsent).length;

/** Works offline too. Unsent changes and games stay on the device, for this account only. */
export async function signOut(): Promise<void> {
  const { token } = useToken.getState();
  await leaveAccount('cache');
  if (token) await retireToken(token);
}

/** Removes all that the device holds of an account, unsent work included. */
export const forgetAccount = (id: string): Promise<void> =>
  useAccount.getState().user?.id === id
    ? leaveAccount('everything')
    : heldAccounts(deviceStorage).erase(id);

const UNSURE_OF_DELETION =
  'The connection was lost, so your account may have been deleted. If it was, this device clears itself once it reconnects.';

export async function deleteAccount(id: string, ownedTeamIds: string[]): Promise<void> {
  try {
    await endpoints().delete(ownedTeamIds);
  } catch (error) {
    // The answer may be all that was lost. A browser then repeats the request, and gets 401.
    if (!(error instanceof Unreachable || isRefusal(error, 401))) throw error;
    const wasDeleted = await endpoints()
      .wasDeleted(id)
      .catch(() => Promise.reject(new Error(UNSURE_OF_DELETION)));
    if (!wasDeleted) throw error;
  }
  await forgetAccount(id);
}
