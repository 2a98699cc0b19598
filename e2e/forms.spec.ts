import { clientOf } from '../apps/api/test/support/client';
import {
  doubleTap,
  field,
  goBack,
  openSampleTeam,
  openTab,
  queueEmptied,
  tap,
} from './support/app';
import { expect, test } from './support/fixtures';

test('a double tap on a form’s button saves once', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await tap(page, 'New game');
  await field(page, 'Opponent').fill('Twins');
  await doubleTap(page, 'Save game');

  await openTab(page, 'Lines');
  await tap(page, 'New lines');
  await field(page, 'Name').fill('Twins');
  await doubleTap(page, 'Create lines');
  await goBack(page);

  await goBack(page);
  await tap(page, 'New team');
  await field(page, 'Team name').fill('Twins');
  await doubleTap(page, 'Create team');
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();
  await queueEmptied(page);

  const coach = clientOf(server.url, sample.coach.token);
  const { games, lineConfigs } = await coach.get(`/teams/${sample.teamId}/snapshot`);
  const twinsIn = (records) =>
    records.filter((one) => (one.name ?? one.opponent) === 'Twins').length;
  expect([games, lineConfigs, await coach.get('/teams')].map(twinsIn)).toEqual([1, 1, 1]);
});
