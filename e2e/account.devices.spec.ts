import { finishRestoreIn } from '../apps/api/src/backup/finishRestore';
import { PASSWORD, signUp } from '../apps/api/test/support/client';
import { newTeam } from '../apps/api/test/support/team';
import {
  button,
  expectAccessible,
  field,
  goBack,
  openSampleTeam,
  queueEmptied,
  signIn,
  tap,
  text,
} from './support/app';
import { expect, test } from './support/fixtures';
import { apiAs, renameTeam, storedText } from './support/staff';

const ANY_TRACE = /hlm\/user|hlm\/token|Wolves|Novak|@example/;
const DELETED =
  'The account co•••@example.com was deleted, so its data has been removed from this device.';
const FORGET = 'Forget co•••@example.com';

async function editOffline(page, server, sample) {
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  await page.context().setOffline(true);
  await renameTeam(page, 'Wolves U15');
}

async function signOutAnyway(page) {
  await goBack(page);
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out anyway');
}

test('an account’s other devices are cleared when it is deleted, and say so', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const signedOut = await newDevice();
  await editOffline(signedOut, server, sample);
  await signOutAnyway(signedOut);
  await expect(button(signedOut, FORGET)).toBeVisible();
  await openSampleTeam(page, server.url, sample.coach);

  await apiAs(server, sample.coach).delete('/account');
  await signedOut.context().setOffline(false);

  for (const device of [page, signedOut]) {
    await expect(text(device, DELETED)).toBeVisible();
    await expect.poll(() => storedText(device)).not.toMatch(ANY_TRACE);
    await expect(text(device, /^You were signed out/)).toHaveCount(0);
    await expect(button(device, FORGET)).toHaveCount(0);
    await expect(field(device, 'Email')).toHaveValue('');
  }
});

test('after a restore, a device signs in with a code too, sends what it kept, and confirms the staff', async ({
  page,
  server,
  sample,
}) => {
  await editOffline(page, server, sample);
  await finishRestoreIn(server.context.storage.db);
  const asked = page.waitForResponse(/\/deleted$/);
  await page.context().setOffline(false);
  await asked;
  await expect(text(page, /^You were signed out.*send 1 change/)).toBeVisible();
  await signIn(page, sample.coach);
  await expect(text(page, 'Confirm that it’s you')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await field(page, 'Code').fill(server.codes.get(sample.coach.email)!);
  await field(page, 'Password').fill(sample.coach.password);
  await tap(page, 'Continue');

  await tap(page, 'Check the staff of Wolves U15');
  await expect(button(page, /^Alex Morgan/)).toBeVisible();
  await tap(page, 'Confirm staff');
  await expect(text(page, /was restored from a backup/)).toHaveCount(0);
  await queueEmptied(page);
  const teams = await server.context.storage.db.selectFrom('teams').select('name').execute();
  expect(teams).toEqual([{ name: 'Wolves U15' }]);
});

test('a server that has lost the account leaves the device as it is, until it is told to forget', async ({
  page,
  server,
  sample,
}) => {
  await editOffline(page, server, sample);
  await server.context.storage.db.deleteFrom('users').execute();
  const asked = page.waitForResponse(/\/deleted$/);
  await page.context().setOffline(false);
  await asked;
  await expectAccessible(page);
  expect(await storedText(page)).toMatch(/Wolves U15/);

  await tap(page, FORGET);
  await tap(page, 'Forget');
  await expect(button(page, FORGET)).toHaveCount(0);
  expect(await storedText(page)).not.toMatch(ANY_TRACE);
});

test('the sign-in screen forgets the work that a signed-out account left', async ({
  page,
  server,
  sample,
}) => {
  await editOffline(page, server, sample);
  await signOutAnyway(page);
  await tap(page, FORGET);
  await tap(page, 'Forget');
  await expect(button(page, FORGET)).toHaveCount(0);
  expect(await storedText(page)).not.toMatch(ANY_TRACE);
});

test('a team that is handed over while the question is open is not deleted', async ({
  page,
  server,
  sample,
}) => {
  const coach = apiAs(server, sample.coach);
  const other = await newTeam(await signUp(server.url));
  await other.owner.patch(`/teams/${other.id}`, { name: 'Otters' });
  const { changed } = await coach.post('/invites/redeem', { code: (await other.invite()).code });
  await page.goto(server.url);
  await signIn(page, sample.coach);
  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('• Wolves U14');

  await other.owner.patch(`/memberships/${changed.memberships[0].id}`, { role: 'owner' });
  await tap(page, 'Delete');

  await expect(text(page, 'You now own Otters too, so nothing was deleted')).toBeVisible();
  expect(await coach.get('/teams')).toHaveLength(2);
  await tap(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('• Otters');
});

for (const [fate, teams] of [
  ['was deleted', 0],
  ['is unknown to the server', 1],
] as const) {
  test(`a new account inherits ${teams} teams from one of its address that ${fate}`, async ({
    page,
    server,
  }) => {
    const email = 'jo@example.com';
    const former = await signUp(server.url, 'Jo', email);
    await page.goto(server.url);
    await signIn(page, { email, password: PASSWORD });
    await tap(page, 'Create your first team');
    await field(page, 'Team name').fill('Otters');
    await page.context().setOffline(true);
    await tap(page, 'Create team');
    await signOutAnyway(page);
    await button(page, /^Forget/).waitFor();
    // The sign-in screen gets no answer about the account, and only the sign-up does.
    await page.route('**/deleted', (route) => route.abort());
    await page.context().setOffline(false);
    if (teams === 0) await former.delete('/account');
    else await server.context.storage.db.deleteFrom('users').execute();

    await tap(page, 'Create an account');
    await field(page, 'Your name').fill('Jo');
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(PASSWORD);
    await page.unroute('**/deleted');
    await tap(page, 'Create account');
    await expect(button(page, teams ? /^Otters/ : 'Create your first team')).toBeVisible();
    await queueEmptied(page);
    const stored = await server.context.storage.db.selectFrom('teams').select('id').execute();
    expect(stored).toHaveLength(teams);
    if (teams === 0) expect(await storedText(page)).not.toContain('Otters');
  });
}

test('an account whose deletion’s answer is lost is still said to be deleted', async ({
  page,
  server,
  sample,
}) => {
  await page.goto(server.url);
  await signIn(page, sample.coach);
  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  server.switchboard.set(({ method }) => (method === 'DELETE' ? { drop: 'after' } : undefined));
  await tap(page, 'Delete');
  await expect(text(page, /was deleted/).first()).toBeVisible();
  await expect(text(page, /Try again/)).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toMatch(ANY_TRACE);
});

test('a team that was left on another device is not said to be deleted', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.assistant);
  const elsewhere = apiAs(server, sample.assistant);
  const [, own] = await elsewhere.get(`/memberships?teamId=${sample.teamId}`);
  await elsewhere.delete(`/memberships/${own.id}`);
  await expect(text(page, 'You’re no longer on Wolves U14.')).toBeVisible();
});
