import {
  expectAccessible,
  field,
  goBack,
  openSampleTeam,
  readyForOffline,
  signIn,
  tap,
  text,
  OFFLINE_BANNER,
  queueEmptied,
  button,
} from './support/app';
import { expect, test } from './support/fixtures';

test('a team made offline survives a reload, and reaches the server on reconnecting', async ({
  page,
  context,
  server,
  sample,
  newDevice,
}) => {
  await openSampleTeam(page, server.url, sample.coach);
  await readyForOffline(page);
  await goBack(page);
  await context.setOffline(true);
  await tap(page, 'New team');
  await field(page, 'Team name').fill('  Otters  U10 ');
  await expectAccessible(page);
  await tap(page, 'Create team');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Otters U10' })).toBeVisible();
  await expect(text(page, OFFLINE_BANNER)).toBeVisible();

  await context.setOffline(false);
  await queueEmptied(page);
  const other = await newDevice();
  await openSampleTeam(other, server.url, sample.coach);
  await other.goBack();
  await expect(button(other, /^Otters U10/)).toBeVisible();
});

test('only one tab is active, and the other offers to take over', async ({
  page,
  context,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach);
  const second = await context.newPage();
  await second.goto(server.url);
  await expect(button(second, /^Wolves U14/)).toBeVisible();
  await tap(page, 'Use it here');
  await expect(text(second, 'Open in another tab')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();
});

test('a device that holds no teams and can’t reach the server does not claim there are none', async ({
  page,
  server,
  sample,
}) => {
  server.switchboard.set(({ url }) => (url === '/teams' ? { drop: 'before' } : undefined));
  await page.goto(server.url);
  await signIn(page, sample.coach);
  await expect(text(page, 'Can’t load your teams')).toBeVisible();
  await expect(button(page, 'Create your first team')).toHaveCount(0);
  await expectAccessible(page);
  server.switchboard.clear();
  await expect(button(page, /^Wolves U14.*Youth.*Owner$/)).toBeVisible({ timeout: 20_000 });
});
