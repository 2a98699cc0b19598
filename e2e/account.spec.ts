import { clientOf, PASSWORD, signUp } from '../apps/api/test/support/client';
import {
  button,
  expectAccessible,
  field,
  goBack,
  openSampleTeam,
  openTab,
  queueEmptied,
  signIn,
  tap,
  text,
} from './support/app';
import { expect, test } from './support/fixtures';
import { apiAs, renameTeam, storedText } from './support/staff';

const deviceToken = (page) => page.evaluate(() => localStorage['hlm/token']);

const teamName = async (server, sample) =>
  (await apiAs(server, sample.assistant).get(`/teams/${sample.teamId}`)).name;

async function openSettings(page, server, person) {
  await page.goto(server.url);
  await signIn(page, person);
  await button(page, /^Wolves U14/).waitFor();
  await tap(page, 'Settings');
}

test('on a shared device, B sees none of A’s data, and A’s offline edit waits for A', async ({
  page,
  context,
  server,
  sample,
}) => {
  const b = await signUp(server.url, 'Jo Park');
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  const tokenOfA = await deviceToken(page);
  await context.setOffline(true);
  await renameTeam(page, 'Wolves U15');
  await goBack(page);
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await expect(text(page, /You have 1 unsent change\./)).toBeVisible();
  await tap(page, 'Sign out anyway');
  await expect(field(page, 'Email')).toHaveValue('');
  await expect
    .poll(() => storedText(page))
    .not.toMatch(new RegExp(`${tokenOfA}|Alex Morgan|Hawks`));

  const writes: string[] = [];
  server.switchboard.set(({ method, url }) => {
    if (method !== 'GET' && !url.startsWith('/auth/')) writes.push(`${method} ${url}`);
    return undefined;
  });
  await context.setOffline(false);
  await signIn(page, { email: b.email, password: PASSWORD });
  await expect(button(page, 'Create your first team')).toBeVisible();
  await expect
    .poll(async () => (await clientOf(server.url, tokenOfA).send('GET', '/account')).status)
    .toBe(401);
  await page.reload();
  await expect(button(page, 'Create your first team')).toBeVisible();
  await expect(page.getByText(/Wolves|didn’t sync/)).toHaveCount(0);
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await button(page, 'Sign in').waitFor();
  expect(writes).toEqual([]);

  await signIn(page, sample.coach);
  await expect(button(page, /^Wolves U15/)).toBeVisible();
  await queueEmptied(page);
  expect(await teamName(server, sample)).toBe('Wolves U15');
});

test('a 401 returns to sign-in, says why, and keeps the queue', async ({
  page,
  context,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  await context.setOffline(true);
  await renameTeam(page, 'Wolves U15');
  await clientOf(server.url, await deviceToken(page)).post('/auth/logout', {});
  await context.setOffline(false);
  const why = text(page, /^You were signed out.*send 1 change kept on this device/);
  await expect(why).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(why).toBeVisible();
  expect(await teamName(server, sample)).toBe('Wolves U14');

  await expect(field(page, 'Email')).toHaveValue(sample.coach.email);
  await signIn(page, sample.coach);
  await queueEmptied(page);
  expect(await teamName(server, sample)).toBe('Wolves U15');
});

test('settings change the name, the password and notifications, and list purchases', async ({
  page,
  context,
  server,
  sample,
}) => {
  const { user, email, password } = sample.coach;
  const purchase = {
    id: 'receipt',
    userId: user.id,
    productId: 'season-pass',
    purchasedAt: '2026-09-01T12:00:00.000Z',
  };
  await server.context.storage.db.insertInto('purchases').values(purchase).execute();
  await openSettings(page, server, sample.coach);
  await expect(text(page, email)).toBeVisible();
  await expect(text(page, 'season-pass')).toBeVisible();
  await expect(text(page, 'Sep 1, 2026')).toBeVisible();
  await expectAccessible(page);

  const pushToken = async () => (await apiAs(server, sample.coach).get('/account')).pushToken;
  await page.getByRole('switch', { name: 'Notifications' }).tap();
  await expect.poll(pushToken).toBe('local-push-token');
  await expect.poll(() => storedText(page)).toContain('local-push-token');
  await page.getByRole('switch', { name: 'Notifications' }).tap();
  await expect.poll(pushToken).toBeNull();

  await tap(page, 'Change password');
  await field(page, 'Current password').fill('not the one');
  await field(page, 'New password').fill('a fresh password');
  await tap(page, 'Save password');
  await expect(text(page, 'This is not your current password')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill(password);
  await tap(page, 'Save password');
  await expect(text(page, 'Password saved')).toBeVisible();
  await clientOf(server.url).post('/auth/login', { email, password: 'a fresh password' });

  await tap(page, 'Change name');
  await field(page, 'Your name').fill(' Samira  Rivera ');
  await tap(page, 'Save');
  await expect(text(page, 'Samira Rivera')).toBeVisible();
  await context.setOffline(true);
  await goBack(page);
  await tap(page, 'New team');
  await field(page, 'Team name').fill('Otters');
  await tap(page, 'Create team');
  await openTab(page, 'Staff');
  await expect(text(page, 'Samira Rivera (you)')).toBeVisible();
  expect(await page.evaluate(() => localStorage['hlm/device/user'])).toContain('Samira Rivera');
});

test('deleting an account names the owned teams, and leaves nothing on the device', async ({
  page,
  context,
  server,
  sample,
  newDevice,
}) => {
  const assistant = await newDevice();
  await openSampleTeam(assistant, server.url, sample.assistant);
  await openSettings(page, server, sample.coach);
  await context.setOffline(true);
  await tap(page, 'Delete account');
  await expect(text(page, /^Can’t reach the server/)).toHaveCount(2);
  await context.setOffline(false);

  await tap(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('• Wolves U14');
  await expectAccessible(page);
  await tap(page, 'Delete');
  await expect(text(page, 'Your account was deleted')).toBeVisible();
  await expect(text(assistant, /^You’re no longer on Wolves U14/)).toBeVisible();
  expect(await storedText(page)).not.toMatch(/hlm\/user|hlm\/token|Wolves|coach@/);
  await expect(field(page, 'Email')).toHaveValue('');
  await signIn(page, sample.coach);
  await expect(text(page, 'Wrong email or password')).toBeVisible();

  // The next account on the assistant's device is not told of the lost team.
  await tap(assistant, 'Settings');
  await tap(assistant, 'Sign out');
  await signIn(assistant, { email: (await signUp(server.url)).email, password: PASSWORD });
  await expect(button(assistant, 'Create your first team')).toBeVisible();
  await expect(assistant.getByText(/Wolves/)).toHaveCount(0);
});
