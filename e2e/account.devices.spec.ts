import { finishRestoreIn } from '../apps/api/src/db/backup';
import { signUp } from '../apps/api/test/support/client';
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

test('after a restore, a device signs in again and sends what it kept', async ({
  page,
  server,
  sample,
}) => {
  await editOffline(page, server, sample);
  await finishRestoreIn(server.context.storage);
  const asked = page.waitForResponse(/\/deleted$/);
  await page.context().setOffline(false);
  await asked;
  await expect(text(page, /^You were signed out.*send 1 change/)).toBeVisible();
  await signIn(page, sample.coach);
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
