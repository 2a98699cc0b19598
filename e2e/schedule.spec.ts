import { clientOf } from '../apps/api/test/support/client';
import {
  button,
  expectAccessible,
  field,
  goBack,
  openSampleTeam,
  queueEmptied,
  tap,
  text,
} from './support/app';
import { expect, test } from './support/fixtures';

test('a game at 11 pm on the last of the month is added, scored and deleted in that month', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await expectAccessible(page);
  await tap(page, 'New game');
  await field(page, 'Date and time').fill('');
  await tap(page, 'Save game');
  await expect(text(page, 'Opponent is required')).toBeVisible();
  await expect(text(page, 'Choose a date and a time')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Opponent').fill('  Les <b>Étoiles</b> ');
  await field(page, 'Date and time').fill('2040-01-31T23:00');
  await page.getByRole('radio', { name: 'Away' }).tap();
  await tap(page, 'Save game');
  await expect(text(page, 'January 2040')).toBeVisible();
  await queueEmptied(page);
  const games = await clientOf(server.url, sample.coach.token).get(
    `/games?seasonId=${sample.seasonId}`,
  );
  expect(games).toContainEqual(
    expect.objectContaining({
      opponent: 'Les <b>Étoiles</b>',
      startsAt: '2040-02-01T04:00:00.000Z',
      lineConfigId: sample.lineConfigId,
    }),
  );

  await tap(page, /at Les <b>Étoiles<\/b>/);
  await expectAccessible(page);
  await tap(page, 'Edit game or score');
  await field(page, 'Our goals').fill('0');
  await field(page, 'Their goals').fill('02');
  await tap(page, 'Save game');
  await goBack(page);
  await tap(page, /Étoiles.*L 0–2/);
  await tap(page, 'Edit game or score');
  await tap(page, 'Delete game');
  await tap(page, 'Delete');
  await expect(button(page, /vs Hawks/)).toBeVisible();
  await expect(text(page, 'January 2040')).toBeHidden();
});

test('an edit leaves alone the field that a colleague changed meanwhile', async ({
  page,
  server,
  sample,
}) => {
  const api = clientOf(server.url, sample.assistant.token);
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await tap(page, /vs Hawks/);
  await tap(page, 'Edit game or score');
  await api.patch(`/games/${sample.todayGameId}`, { location: 'Pad B' });
  await expect(page.getByText(/Pad B/).first()).toBeAttached();
  await field(page, 'Opponent').fill('Hawks AA');
  await tap(page, 'Save game');
  await expect
    .poll(() => api.get(`/games/${sample.todayGameId}`))
    .toMatchObject({ opponent: 'Hawks AA', location: 'Pad B' });
});

test('a viewer can look at a game and its summary, and change nothing', async ({
  page,
  server,
  sample,
}) => {
  const api = clientOf(server.url, sample.coach.token);
  const staff = await api.get(`/memberships?teamId=${sample.teamId}`);
  await api.patch(`/memberships/${staff.find(({ role }) => role === 'editor').id}`, {
    role: 'viewer',
  });
  await openSampleTeam(page, server.url, sample.assistant, 'Schedule');
  await expect(button(page, 'New game')).toBeDisabled();
  await tap(page, /vs Hawks/);
  await expect(button(page, 'Start game mode')).toBeDisabled();
  await expect(button(page, 'Edit game or score')).toBeDisabled();
  await goBack(page);
  await tap(page, /vs Bears/);
  await tap(page, 'Ice time summary');
  await tap(page, /^9 Ana Novak: /);
  await expect(text(page, '1st period')).toBeVisible();
  await expect(button(page, 'Add a shift')).toBeHidden();
});
