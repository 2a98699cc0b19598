import { randomUUID } from 'node:crypto';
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
import { apiAs } from './support/staff';

const DAY_MS = 86_400_000;

const addGame = (server, sample, opponent: string, daysAhead: number, fields = {}) =>
  apiAs(server, sample.coach).post('/games', {
    id: randomUUID(),
    seasonId: sample.seasonId,
    opponent,
    homeAway: 'home',
    startsAt: new Date(Date.now() + daysAhead * DAY_MS).toISOString(),
    ...fields,
  });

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
  await tap(page, 'Save game');
  await expect(text(page, 'Enter both teams’ goals, or neither')).toBeVisible();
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

test('each new game starts a week after the last, and two slips are pointed out', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await tap(page, 'New game');
  await field(page, 'Opponent').fill('Otters');
  await field(page, 'Date and time').fill('2040-03-06T17:30');
  await expect(text(page, 'Check the year: this game is set for Mar 6, 2040.')).toBeInViewport();
  await tap(page, 'Save game');

  await tap(page, 'New game');
  // The clocks go forward in that week.
  await expect(field(page, 'Date and time')).toHaveValue('2040-03-13T17:30');
  await field(page, 'Opponent').fill(' otters');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveCount(0);
  await field(page, 'Date and time').fill('2040-03-06T17:30');
  await expect(text(page, 'This game is already on the schedule.')).toBeInViewport();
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

test('“Up next” passes over a game that has a score, and half a score shows as such', async ({
  page,
  server,
  sample,
}) => {
  for (let day = 1; day <= 5; day++) await addGame(server, sample, `Past ${day}`, -10 - day);
  await addGame(server, sample, 'Half', -30, { scoreFor: 3 });
  await addGame(server, sample, 'Otters', 1);
  await apiAs(server, sample.coach).patch(`/games/${sample.todayGameId}`, {
    scoreFor: 1,
    scoreAgainst: 0,
  });
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await expect(text(page, /^Up next/)).toBeVisible();
  await expect(button(page, /(vs|at) \w/).first()).toContainText('vs Otters');
  await expect(button(page, /vs Half/)).toContainText('3–?');
});

test('a new game is brought into view, wherever it falls in a long schedule', async ({
  page,
  server,
  sample,
}) => {
  for (let week = 1; week <= 60; week++) await addGame(server, sample, `Week ${week}`, week * 7);
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  for (const [opponent, daysAhead] of [
    ['Last', 500],
    ['First', -50],
    ['Middle', 200],
  ] as const) {
    await tap(page, 'New game');
    await field(page, 'Opponent').fill(opponent);
    const startsAt = new Date(Date.now() + daysAhead * DAY_MS).toISOString().slice(0, 16);
    await field(page, 'Date and time').fill(startsAt);
    await tap(page, 'Save game');
    await expect(button(page, new RegExp(`vs ${opponent}`))).toBeInViewport({ ratio: 1 });
  }
});

test('a new game saves without the lines that a colleague deleted meanwhile', async ({
  page,
  server,
  sample,
}) => {
  const api = apiAs(server, sample.assistant);
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await tap(page, 'New game');
  await field(page, 'Opponent').fill('Otters');
  const lines = page.getByRole('combobox', { name: 'Lines' });
  await expect(lines).toHaveValue(sample.lineConfigId);
  await api.delete(`/line-configs/${sample.lineConfigId}`);
  await expect(lines).toHaveValue('');
  await tap(page, 'Save game');
  await expect
    .poll(() => api.get(`/games?seasonId=${sample.seasonId}`))
    .toContainEqual(expect.objectContaining({ opponent: 'Otters', lineConfigId: null }));
});

test('after a change of time zone, the list and the game’s page agree', async ({
  server,
  sample,
  newDevice,
}) => {
  await addGame(server, sample, 'Otters', 0, { startsAt: '2040-02-01T04:00:00Z' });
  const page = await newDevice({ timezoneId: '' });
  const browser = await page.context().newCDPSession(page);
  const flyTo = (timezoneId: string) =>
    browser.send('Emulation.setTimezoneOverride', { timezoneId });
  await flyTo('America/Toronto');
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await expect(button(page, /vs Otters/)).toContainText(/31.*11:00\sPM/);
  await flyTo('Europe/Helsinki');
  await tap(page, /vs Otters/);
  await expect(text(page, /Feb 1, 6:00\sAM/)).toBeVisible();
  await goBack(page);
  await expect(button(page, /vs Otters/)).toContainText(/6:00\sAM/);
  await expect(text(page, 'February 2040')).toBeVisible();
});
