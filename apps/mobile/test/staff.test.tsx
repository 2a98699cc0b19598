import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Share } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { pushService, type LocalPushService } from '../platform/pushService';
import { retiredTokens, tokenVault } from '../platform/tokenVault';
import { useAccount } from '../stores/account/account';
import { revokeRetiredTokens } from '../stores/account/retiredTokens';
import { server } from '../stores/account/server';
import { launchOnPhone, press, type } from './support/phone';

const localPush = pushService as LocalPushService;

/** Answers one route. The phone has no signal for the rest. */
function answer(method: string, url: string, answerOf: (data) => unknown) {
  const { request } = server();
  return jest
    .spyOn(server(), 'request')
    .mockImplementation(async (schema, config) =>
      config.method === method && config.url === url
        ? schema.parse(answerOf(config.data))
        : request(schema, config),
    );
}

const answerAccountPatches = () =>
  answer('PATCH', '/account', (patch) => ({
    ...useAccount.getState().user,
    hasPassword: true,
    purchases: [],
    ...patch,
  }));

async function openSettings() {
  await launchOnPhone();
  // The system's back gesture.
  fireEvent(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
  await press('Settings');
}

const switchNotifications = async (isOn: boolean) => {
  const toggle = await screen.findByLabelText('Notifications');
  await act(async () => fireEvent(toggle, 'valueChange', isOn));
};

afterEach(() => {
  jest.restoreAllMocks();
  localPush.isPermitted = true;
});

test('an invite goes to the system’s share sheet', async () => {
  const { team } = await launchOnPhone('Staff');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  answer('POST', '/invites', (input) => ({
    ...input,
    id: 'invite',
    code: 'ACDE3467',
    createdBy: team.ownerId,
    expiresAt: team.createdAt,
    status: 'open',
  }));
  await press('Invite staff');
  await press('Create invite');
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await press('Share invite');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/Wolves U14.*http.*#invite=ACDE3467/),
  });
});

test('with no signal, a team can be renamed', async () => {
  await launchOnPhone('Staff');
  await press('Edit team');
  await type('Team name', 'Wolves U15');
  await press('Save');
  expect(await screen.findByText('Wolves U15 · Youth')).toBeOnTheScreen();
});

test('a push message shows as a toast only while notifications are on', async () => {
  await openSettings();
  answerAccountPatches();
  await switchNotifications(true);
  expect(useAccount.getState().user?.pushToken).toBe('local-push-token');
  act(() => localPush.deliver({ text: 'Lines are up' }));
  expect(screen.getByText('Lines are up')).toBeOnTheScreen();

  await switchNotifications(false);
  expect(useAccount.getState().user?.pushToken).toBeNull();
  act(() => localPush.deliver({ text: 'Game moved' }));
  expect(screen.queryByText('Game moved')).toBeNull();
});

test('a denied permission says so, and stores no token', async () => {
  await openSettings();
  answerAccountPatches();
  localPush.isPermitted = false;
  await switchNotifications(true);
  expect(await screen.findByText(/^Notifications are blocked/)).toBeOnTheScreen();
  expect(useAccount.getState().user?.pushToken).toBeNull();
});

test('a token signed out of with no signal waits in the keychain until it is revoked', async () => {
  await openSettings();
  await screen.findByText('Offline – changes will sync');
  await press('Sign out');
  await press('Sign out anyway');
  await waitFor(async () => expect(await retiredTokens.read()).toEqual(['token']));
  expect(await tokenVault.read()).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  const request = answer('POST', '/auth/logout', () => ({}));
  await revokeRetiredTokens();
  expect(request.mock.lastCall?.[1].headers).toEqual({ Authorization: 'Bearer token' });
  expect(await retiredTokens.read()).toEqual([]);
});
