import { accountEndpoints } from '@hlm/api-client';
import {
  userSchema,
  type PasswordSignInInput,
  type SignIn,
  type SignUpInput,
  type User,
} from '@hlm/shared';
import { create } from 'zustand';
import { tokenVault } from '../platform/tokenVault';
import { deviceShelf } from './device';
import { clearOpenTeam } from './openTeam';
import { server, useToken } from './server';
import { closeWorkspace, openWorkspace, workspace } from './sync';

const STORED_USER = 'user';

/** The account whose data is open. It stays open after a 401, so that a game can go on. */
export const useAccount = create<{ user?: User }>(() => ({}));

const endpoints = () => accountEndpoints(server());

/** Opens the account that was signed in last, with no need of the network. */
export async function restoreAccount(): Promise<void> {
  const [user, token] = await Promise.all([
    deviceShelf.read(STORED_USER, userSchema),
    tokenVault.read(),
  ]);
  useToken.setState({ token: (user && token) ?? undefined });
  if (user) await openWorkspace(user);
  useAccount.setState({ user });
}

async function leaveAccount(forget: 'cache' | 'everything'): Promise<void> {
  useAccount.setState({ user: undefined });
  useToken.setState({ token: undefined });
  clearOpenTeam();
  await Promise.all([closeWorkspace(forget), deviceShelf.remove(STORED_USER), tokenVault.clear()]);
}

async function enterAccount({ token, user }: SignIn): Promise<void> {
  const before = useAccount.getState().user;
  // The other account's queue must be closed before this token can be used.
  if (before && before.id !== user.id) await leaveAccount('cache');
  await tokenVault.write(token);
  await deviceShelf.write(STORED_USER, user);
  useToken.setState({ token });
  if (before?.id === user.id) void workspace().resume();
  else await openWorkspace(user);
  useAccount.setState({ user });
}

export const signUp = async (input: SignUpInput): Promise<void> =>
  enterAccount(await endpoints().signUp(input));

export const signInWithPassword = async (input: PasswordSignInInput): Promise<void> =>
  enterAccount(await endpoints().signInWithPassword(input));

/** Works offline too. Unsent changes and games stay on the device, for this account only. */
export async function signOut(): Promise<void> {
  const { token } = useToken.getState();
  await leaveAccount('cache');
  if (token)
    endpoints()
      .revokeToken(token)
      .catch(() => undefined);
}
