import { PASSWORD, signUp } from '../apps/api/test/support/client';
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
import { apiAs, joinWithCode, renameTeam, storedText } from './support/staff';

const CODE = /^[A-Z0-9]{8}$/;
const NO_LONGER_VALID = 'This invite is no longer valid';
const LOST_TEAM = /^You’re no longer on Wolves U14/;
const UNREACHABLE = /^Can’t reach the server/;

async function createInvite(page, role: string): Promise<string> {
  await tap(page, 'Invite staff');
  await page.getByRole('radio', { name: role }).tap();
  await tap(page, 'Create invite');
  return text(page.getByRole('dialog', { name: `${role} invite` }), CODE).innerText();
}

async function openAsNewcomer(page, server, name: string) {
  const { email } = await signUp(server.url, name);
  await page.goto(server.url);
  await signIn(page, { email, password: PASSWORD });
  await expect(button(page, 'Create your first team')).toBeVisible();
}

test('acceptance check 5: an editor invite adds the team for a second account, and then is invalid', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  const code = await createInvite(page, 'Editor');

  const second = await newDevice();
  await openAsNewcomer(second, server, 'Jo Park');
  await joinWithCode(second, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await expect(button(second, /^Wolves U14.*Editor$/)).toBeVisible();
  await expect(button(page, /^Jo Park.*Editor$/)).toBeVisible();
  await expect(text(page, code)).toHaveCount(0);

  const third = await newDevice();
  await openAsNewcomer(third, server, 'Kim Late');
  await joinWithCode(third, code);
  await expect(text(third, NO_LONGER_VALID)).toBeVisible();
  await expectAccessible(third);
});

test('an invite is shared with its code, and stops working once revoked', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  await page.addInitScript(() => {
    navigator.share = async (shared) => void Object.assign(window, { shared });
  });
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  const code = await createInvite(page, 'Viewer');
  await expectAccessible(page);
  await tap(page, 'Share invite');
  await expect
    .poll(() => page.evaluate('window.shared?.text'))
    .toMatch(new RegExp(`Wolves U14.*enter ${code}`, 's'));
  await tap(page, 'Close');
  await expectAccessible(page);
  await tap(page, new RegExp(`^${code}.*Viewer$`));
  await tap(page, 'Revoke invite');
  await expect(text(page, code)).toHaveCount(0);

  const other = await newDevice();
  await openAsNewcomer(other, server, 'Jo Park');
  await joinWithCode(other, code);
  await expect(text(other, NO_LONGER_VALID)).toBeVisible();
});

test('a change of role and a removal take effect at once on an open device', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const assistant = await newDevice();
  await openSampleTeam(assistant, server.url, sample.assistant, 'Staff');
  await expect(button(assistant, 'Edit team')).toBeVisible();
  await expect(button(assistant, /Invite staff|Delete team|^Sam Rivera/)).toHaveCount(0);

  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  await tap(page, /^Alex Morgan/);
  await expectAccessible(page);
  await tap(page, 'Make viewer');
  await expect(text(assistant, 'Viewer')).toBeVisible();
  await expect(button(assistant, 'Edit team')).toHaveCount(0);

  await tap(page, /^Alex Morgan.*Viewer$/);
  await tap(page, 'Remove from team');
  await tap(page, 'Remove');
  await expect(text(assistant, LOST_TEAM)).toBeVisible();
  await expect(button(assistant, 'Create your first team')).toBeVisible();
  await expect.poll(() => storedText(assistant)).not.toContain('Wolves');
  await expectAccessible(assistant);
  await tap(assistant, 'OK');
  await expect(text(assistant, LOST_TEAM)).toHaveCount(0);
});

test('the owner hands the team over and leaves, and the new owner deletes it', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const assistant = await newDevice();
  await openSampleTeam(assistant, server.url, sample.assistant, 'Staff');
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  await expect(button(page, 'Leave team')).toHaveCount(0);
  await tap(page, 'Transfer ownership');
  await tap(page, 'Alex Morgan');
  await tap(page, 'Transfer');
  await tap(page, 'Leave team');
  await tap(page, 'Leave');
  await expect(button(page, 'Create your first team')).toBeVisible();
  await expect(text(page, LOST_TEAM)).toHaveCount(0);

  await tap(assistant, 'Delete team');
  await tap(assistant, 'Delete');
  await expect(button(assistant, 'Create your first team')).toBeVisible();
  await expect(text(assistant, LOST_TEAM)).toHaveCount(0);
  expect(await apiAs(server, sample.assistant).get('/teams')).toEqual([]);
});

test('editing a team keeps a colleague’s change to another field', async ({
  page,
  server,
  sample,
}) => {
  const assistant = apiAs(server, sample.assistant);
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  await tap(page, 'Edit team');
  await assistant.patch(`/teams/${sample.teamId}`, { level: 'competitive' });
  await expect(text(page, 'Wolves U14 · Competitive')).toBeVisible();
  await field(page, 'Team name').fill('Wolves U15');
  await tap(page, 'Save');
  await queueEmptied(page);
  expect(await assistant.get(`/teams/${sample.teamId}`)).toMatchObject({
    name: 'Wolves U15',
    level: 'competitive',
  });
});

test('offline, staff changes say so, and a new team takes invites once it has synced', async ({
  page,
  context,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  await context.setOffline(true);
  await tap(page, 'Invite staff');
  await tap(page, 'Create invite');
  await expect(text(page.getByRole('dialog'), UNREACHABLE)).toBeVisible();
  await tap(page, 'Close');

  await goBack(page);
  await tap(page, 'New team');
  await field(page, 'Team name').fill('Otters');
  await tap(page, 'Create team');
  await openTab(page, 'Staff');
  await expect(text(page, /^This team is only on this device/)).toBeVisible();
  await renameTeam(page, 'Otters U10');
  await tap(page, 'Delete team');
  await tap(page, 'Delete');
  await expect(text(page, UNREACHABLE)).toBeVisible();

  await context.setOffline(false);
  expect(await createInvite(page, 'Editor')).toMatch(CODE);
});

test('a team joined just as the connection drops still appears', async ({
  page,
  server,
  sample,
}) => {
  const { code } = await apiAs(server, sample.coach).post('/invites', {
    teamId: sample.teamId,
    role: 'viewer',
  });
  await openAsNewcomer(page, server, 'Jo Park');
  server.switchboard.set(({ url }) => (url === '/invites/redeem' ? { drop: 'after' } : undefined));
  await joinWithCode(page, code);
  await expect(text(page, UNREACHABLE)).toBeVisible();
  server.switchboard.clear();
  await tap(page, 'Join team');
  await expect(text(page, 'You joined Wolves U14')).toBeVisible();
  await expect(button(page, /^Wolves U14.*Viewer$/)).toBeVisible();
});

test('two staff of one name are told apart when the team is handed over', async ({
  page,
  server,
  sample,
}) => {
  const owner = apiAs(server, sample.coach);
  const namesake = await signUp(server.url, 'alex morgan');
  const { code } = await owner.post('/invites', { teamId: sample.teamId, role: 'editor' });
  await namesake.post('/invites/redeem', { code });
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  await tap(page, 'Transfer ownership');
  await expect(button(page, 'Alex Morgan (1)')).toContainText('Joined');
  await tap(page, 'alex morgan (2)');
  await expect(text(page, 'Make alex morgan (2) the owner?')).toBeVisible();
  await tap(page, 'Transfer');
  await expect
    .poll(() => owner.get(`/teams/${sample.teamId}`))
    .toMatchObject({ ownerId: namesake.id });
});

async function assistantsMembership(server, sample): Promise<string> {
  const staff = await apiAs(server, sample.coach).get(`/memberships?teamId=${sample.teamId}`);
  return `/memberships/${staff.find(({ role }) => role === 'editor').id}`;
}

test('a member who is removed while on the Teams screen sees the team go', async ({
  page,
  server,
  sample,
}) => {
  await page.clock.install();
  await page.goto(server.url);
  await signIn(page, sample.assistant);
  await expect(button(page, /^Wolves U14/)).toBeVisible();
  await apiAs(server, sample.coach).delete(await assistantsMembership(server, sample));
  await page.clock.fastForward(5000);
  await expect(text(page, LOST_TEAM)).toBeVisible();
  await expect(button(page, /^Wolves U14/)).toHaveCount(0);
});

test('an editor who is made a viewer is told so, and keeps what they typed', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.assistant, 'Schedule');
  await tap(page, 'New game');
  await field(page, 'Opponent').fill('Otters');
  await apiAs(server, sample.coach).patch(await assistantsMembership(server, sample), {
    role: 'viewer',
  });
  await expect(text(page, /^The owner made you a viewer of Wolves U14/)).toBeVisible();
  await expect(button(page, 'Save game')).toBeDisabled();
  await expect(text(page, 'You now have view-only access to this team')).toBeVisible();
  await expect(field(page, 'Opponent')).toHaveValue('Otters');
});

test('leaving a team warns of its game that is being tracked', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.assistant, 'Schedule');
  await tap(page, /vs Hawks/);
  await tap(page, 'Start game mode');
  await tap(page, /^Start clock/);
  await goBack(page);
  await expect(button(page, 'Return to game mode')).toBeVisible();
  await goBack(page);
  await openTab(page, 'Staff');
  await tap(page, 'Leave team');
  await expect(text(page, /^The Hawks game is still being tracked\. Leaving stops/)).toBeVisible();
});
