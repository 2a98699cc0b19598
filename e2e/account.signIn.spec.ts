import { clientOf } from '../apps/api/test/support/client';
import { button, expectAccessible, field, signIn, tap, text } from './support/app';
import { expect, test } from './support/fixtures';

async function enterCode(page, server, email: string) {
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codes.get(email));
  await tap(page, 'Continue');
}

const loginStatus = async (server, email: string, password: string) =>
  (await clientOf(server.url).send('POST', '/auth/login', { email, password })).status;

test('a wrong password is shown, and the address is read whatever its case', async ({
  page,
  server,
  sample,
}) => {
  await page.goto(server.url);
  await signIn(page, { ...sample.coach, password: 'not the one' });
  await expect(text(page, 'Wrong email or password')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, { ...sample.coach, email: ' Coach@Example.com ' });
  await expect(button(page, /^Wolves U14/)).toBeVisible();
});

test('a new coach signs up with a code, through a restart, and later signs in with another', async ({
  page,
  server,
}) => {
  const email = 'jo@example.com';
  await page.goto(server.url);
  await tap(page, 'Create an account');
  await field(page, 'Your name').fill('Jo Park');
  await field(page, 'Email').fill('Jo@Example.com');
  await tap(page, 'Use an email code');
  await expectAccessible(page);
  await tap(page, 'Send code');
  await expect(text(page, `We sent a 6-digit code to ${email}.`)).toBeVisible();
  await field(page, 'Code').fill(server.codes.get(email) === '000000' ? '111111' : '000000');
  await tap(page, 'Continue');
  await expect(text(page, 'This code is wrong or has expired')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Send a new code');
  await expect(field(page, 'Code')).toHaveValue('');
  await page.reload();
  await enterCode(page, server, email);

  await button(page, 'Create your first team').waitFor();
  await page.context().setOffline(true);
  await tap(page, 'Settings');
  await expect(text(page, 'Needs a connection')).toBeVisible();
  await expect(button(page, 'Change password')).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(text(page, 'Jo Park')).toBeVisible();
  await expect(button(page, 'Set a password')).toBeVisible();
  await tap(page, 'Sign out');
  await field(page, 'Email').fill(email);
  await tap(page, 'Use an email code');
  await tap(page, 'Send code');
  await enterCode(page, server, email);
  await expect(button(page, 'Create your first team')).toBeVisible();
});

test('a server that sends no email says where the code is', async ({ page, server }) => {
  server.context.mailer.delivery = 'console';
  await page.goto(server.url);
  await tap(page, 'Use an email code');
  await field(page, 'Email').fill('jo@example.com');
  await tap(page, 'Send code');
  await expect(text(page, /is in the server’s console/)).toBeVisible();
  server.context.isShared = true;
  await tap(page, 'Change email');
  await tap(page, 'Send code');
  await expect(text(page, /Ask whoever runs it to make a sign-in code/)).toBeVisible();
});

test('the first code sign-in voids the password, says why, and asks for a new one', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const { email, password } = sample.coach;
  const squatter = await newDevice();
  await squatter.goto(server.url);
  await signIn(squatter, sample.coach);
  await tap(squatter, /^Wolves U14/);

  await page.goto(server.url);
  await field(page, 'Email').fill(email);
  await tap(page, 'Use an email code');
  await tap(page, 'Send code');
  await enterCode(page, server, email);
  await expect(text(page, /the code ends the old password/)).toBeVisible();
  expect(await loginStatus(server, email, password)).toBe(200);
  await tap(page, 'Replace');
  await expect(text(page, /the old password no longer works/)).toBeVisible();
  await expect(text(squatter, /^You were signed out/)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'New password').fill('short');
  await tap(page, 'Save password');
  await expect(text(page, 'Password needs at least 8 characters')).toBeVisible();
  await field(page, 'New password').fill('a fresh password');
  await tap(page, 'Save password');
  await expect(button(page, /^Wolves U14/)).toBeVisible();
  expect(await loginStatus(server, email, password)).toBe(401);
  expect(await loginStatus(server, email, 'a fresh password')).toBe(200);
});

test('a forgotten password is reset with a code', async ({ page, server }) => {
  const email = 'jo@example.com';
  const anyone = clientOf(server.url);
  await anyone.post('/auth/code/request', { email });
  const { token } = await anyone.post('/auth/code/verify', {
    email,
    code: server.codes.get(email),
  });
  await clientOf(server.url, token).patch('/account', { password: 'long forgotten' });

  await page.goto(server.url);
  await field(page, 'Email').fill(email);
  await tap(page, 'Forgot password?');
  await tap(page, 'Send code');
  await enterCode(page, server, email);
  await field(page, 'New password').fill('a fresh password');
  await tap(page, 'Save password');
  await expect(button(page, 'Create your first team')).toBeVisible();
  expect(await loginStatus(server, email, 'long forgotten')).toBe(401);
  expect(await loginStatus(server, email, 'a fresh password')).toBe(200);
});

test('a coach who declines the first code keeps their password', async ({
  page,
  server,
  sample,
}) => {
  await page.goto(server.url);
  await field(page, 'Email').fill(sample.coach.email);
  await tap(page, 'Use an email code');
  await tap(page, 'Send code');
  await enterCode(page, server, sample.coach.email);
  await tap(page, 'Keep it');
  await signIn(page, sample.coach);
  await expect(button(page, /^Wolves U14/)).toBeVisible();
});

test('a reset for an unknown address asks before it makes an account', async ({ page, server }) => {
  const email = 'jo@example.com';
  const users = () => server.context.storage.db.selectFrom('users').select('displayName').execute();
  await page.goto(server.url);
  await field(page, 'Email').fill(email);
  await tap(page, 'Forgot password?');
  await tap(page, 'Send code');
  await enterCode(page, server, email);
  await expect(text(page, 'No account has this address')).toBeVisible();
  await expectAccessible(page);
  expect(await users()).toEqual([]);

  await field(page, 'Your name').fill('Jo Park');
  await tap(page, 'Create account');
  await field(page, 'New password').fill('a fresh password');
  await tap(page, 'Save password');
  await expect(button(page, 'Create your first team')).toBeVisible();
  expect(await users()).toEqual([{ displayName: 'Jo Park' }]);
});
