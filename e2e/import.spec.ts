import { NO_STATS } from '@hlm/shared';
import {
  button,
  expectAccessible,
  field,
  goBack,
  OFFLINE_BANNER,
  openSampleTeam,
  queueEmptied,
  readyForOffline,
  tap,
  text,
} from './support/app';
import { SMALL_PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { importRow, rosterApi, rosterRow, rosterRows } from './support/roster';

async function importTen(page) {
  await tap(page, 'Import from previous season');
  await expect(button(page, 'Import 15 players')).toBeEnabled();
  await tap(page, 'None');
  await expect(button(page, 'Import 0 players')).toBeDisabled();
  for (let index = 0; index < 10; index++) await page.getByRole('checkbox').nth(index).tap();
  await expectAccessible(page);
  await tap(page, 'Import 10 players');
}

const expectTenShown = (page) =>
  expect(rosterRows(page)).toHaveText(Array(10).fill(/\D0\sGP · 0\sG · 0\sA · 0\sPIM$/));

async function expectTenSaved(api, intoId, sources) {
  await expect.poll(() => api.playersOf(intoId)).toHaveLength(10);
  for (const copy of await api.playersOf(intoId)) {
    const { firstName, lastName, jersey, position, shoots } = sources.find(
      ({ id }) => id === copy.sourcePlayerId,
    );
    expect(copy).toMatchObject({
      firstName,
      lastName,
      jersey,
      position,
      shoots,
      notes: null,
      stats: NO_STATS,
    });
  }
  expect(await api.playersOf(sources[0].seasonId)).toEqual(sources);
}

test('acceptance check 3: 10 of 15 players arrive with zero stats', async ({
  page,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const { fromId, intoId } = await api.addSeasonPair(15);
  const sources = await api.playersOf(fromId);
  await openSampleTeam(page, server.url, sample.coach);
  await importTen(page);
  await expectTenShown(page);
  await expectTenSaved(api, intoId, sources);

  await tap(page, 'Import from season');
  await expect(text(page, 'Already imported')).toHaveCount(10);
  await expect(button(page, 'Import 5 players')).toBeEnabled();
});

test('acceptance check 3: offline, through a reload and a reconnect', async ({
  page,
  context,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const { fromId, intoId } = await api.addSeasonPair(15);
  const sources = await api.playersOf(fromId);
  await openSampleTeam(page, server.url, sample.coach);
  await readyForOffline(page);
  await context.setOffline(true);
  await importTen(page);
  await expectTenShown(page);
  await page.reload();
  await expect(text(page, OFFLINE_BANNER)).toBeVisible();
  await expectTenShown(page);
  expect(await api.playersOf(intoId)).toEqual([]);

  await context.setOffline(false);
  await queueEmptied(page);
  await expectTenSaved(api, intoId, sources);
  await expectTenShown(page);
});

test('clashes are settled on their rows before anything is saved', async ({
  page,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const { fromId, intoId } = await api.addSeasonPair(4);
  await api.addPlayer(fromId, 0, 'Jun Park');
  await api.addPlayer(fromId, 21, 'Old Timer', { archived: true });
  await api.addPlayer(intoId, 9, 'Noa Weiss');
  await api.addPlayer(intoId, 71, 'leo TREMBLAY');
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Import from season');

  await expect(importRow(page, '17 Léo Tremblay')).not.toBeChecked();
  await expect(importRow(page, '17 Léo Tremblay')).toContainText('Same name as number 71');
  await expect(importRow(page, '21 Old Timer')).not.toBeChecked();
  await expect(importRow(page, '9 Ana Novak')).toContainText('Number 9 is already taken');
  await expect(button(page, 'Import 4 players')).toBeDisabled();
  await expectAccessible(page);

  await tap(page, 'All');
  await expect(importRow(page, '17 Léo Tremblay')).not.toBeChecked();
  await expect(importRow(page, '21 Old Timer')).toContainText('Number 21 is already taken');
  await tap(page, 'Use 22 for Old Timer');
  await field(page, 'New number for Ana Novak').fill('0');
  await expect(importRow(page, '9 Ana Novak')).toContainText('Number 0 is already taken');
  await field(page, 'New number for Ana Novak').fill('#07');
  await tap(page, 'Import 5 players');

  await expect(rosterRows(page)).toHaveText([
    /^0Jun/,
    /^7Ana/,
    /^9Noa/,
    /^11Emil/,
    /^21Chidi/,
    /^22Old/,
    /^71leo/,
  ]);
});

test('the footer leads to a clash that is out of view', async ({ page, server, sample }) => {
  const api = rosterApi(server, sample);
  const { intoId } = await api.addSeasonPair(20);
  await api.addPlayer(intoId, 35, 'Noa Weiss');
  await page.setViewportSize(SMALL_PHONE);
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Import from season');
  await tap(page, /^Settle 1 number first/);
  await expect(button(page, 'Use 36 for Jun Park')).toBeInViewport({ ratio: 1 });
  await importRow(page, '35 Jun Park').tap();
  await expect(button(page, 'Import 19 players')).toBeEnabled();
});

test('a deleted copy is offered again, and an archived one is restored', async ({
  page,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  await api.delete(`/players/${sample.slots.D1L}`);
  await api.patch(`/players/${sample.slots.D3L}`, { archived: true });
  await api.patch(`/players/${sample.slots.D1R}`, { firstName: 'Matt' });
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Import from season');

  await expect(text(page, 'Already imported as 4 Matt Diaz')).toBeVisible();
  await tap(page, 'Restore Max Roy');
  await tap(page, 'Import 1 player');
  await expect(rosterRow(page, '2 Ida Berg')).toBeVisible();
  await expect(rosterRow(page, '3 Max Roy')).toHaveAccessibleName(/14\sGP/);
});

test('a namesake who is ticked keeps the warning, and isn’t asked about again', async ({
  page,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const { intoId } = await api.addSeasonPair(3);
  await api.addPlayer(intoId, 9, 'Ana Novak');
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Import from season');
  await importRow(page, '9 Ana Novak').tap();
  await expect(importRow(page, '9 Ana Novak')).toContainText(
    'Number 9 is already taken. Same name as number 9 on the roster',
  );
  await tap(page, 'Use 10 for Ana Novak');

  await goBack(page);
  await expect(text(page, 'Discard the numbers you typed?')).toBeVisible();
  await tap(page, 'Keep editing');
  await tap(page, 'Import 3 players');
  await expect(rosterRow(page, '10 Ana Novak')).toBeVisible();
  await queueEmptied(page);
  await expect(button(page, /to check/)).toHaveCount(0);
});

test('offline, a new team gets another team’s roster and lines in its name and six taps', async ({
  page,
  context,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  await openSampleTeam(page, server.url, sample.coach);
  await goBack(page);
  await context.setOffline(true);

  await tap(page, 'New team');
  await field(page, 'Team name').fill('Wolves U15');
  await tap(page, 'Create and import players');
  await expect(field(page, 'From season')).toHaveValue(sample.seasonId);
  // Choosing a season takes two taps. The likeliest needs none.
  await field(page, 'From season').selectOption(sample.seasonId);
  await page.getByRole('checkbox', { name: 'Bring the lines too' }).tap();
  await expectAccessible(page);
  await tap(page, 'Import 20 players and lines');
  await expect(rosterRow(page, '2 Ida Berg')).toHaveAccessibleName(/, 0\sGP/);

  await context.setOffline(false);
  await queueEmptied(page);
  const team = (await api.get('/teams')).find(({ name }) => name === 'Wolves U15');
  const { players, lineConfigs } = await api.get(`/teams/${team.id}/snapshot`);
  const sourceOf = (id) => players.find((player) => player.id === id).sourcePlayerId;
  const { name } = await api.get(`/line-configs/${sample.lineConfigId}`);
  const { slots } = lineConfigs.find((config) => config.name === name);
  expect(Object.values(slots).map(sourceOf)).toEqual(
    Object.keys(slots).map((slot) => sample.slots[slot]),
  );
});

test('an open import follows a lost role and a deleted season', async ({
  page,
  server,
  sample,
}) => {
  const api = rosterApi(server, sample);
  const { intoId } = await api.addSeasonPair(3);
  await openSampleTeam(page, server.url, sample.assistant);
  await tap(page, 'Import from previous season');
  await api.makeAssistantViewer();
  await expect(text(page, 'View only')).toBeVisible();
  await api.delete(`/seasons/${intoId}`);
  await expect(text(page, 'This season was deleted')).toBeVisible();
  await tap(page, 'Go back');
  await expect(rosterRows(page)).toHaveCount(3);
});
