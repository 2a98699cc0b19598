import { seasonLabelOn } from '@hlm/shared';
import { randomUUID } from 'node:crypto';
import { uploadOf } from '../apps/api/test/support/team';
import { button, expectAccessible, field, openSampleTeam, tap, text } from './support/app';
import { SMALL_PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import { openSeasons, rosterApi, rosterRow } from './support/roster';

function labelIn(years: number) {
  const now = new Date();
  return seasonLabelOn(new Date(now.getFullYear() + years, now.getMonth()));
}

test('from any tab, a new season with last year’s roster takes five taps', async ({
  page,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Lines');
  await openSeasons(page);
  await expectAccessible(page);
  await tap(page, 'New season');
  await expectAccessible(page);
  await tap(page, 'Create season');
  await tap(page, 'Import from previous season');
  await tap(page, 'Import 20 players');

  await expect(button(page, `Season ${labelIn(1)}`)).toBeVisible();
  await expect(rosterRow(page, '2 Ida Berg')).toHaveAccessibleName(/, 0\sGP/);
});

test('an older season added late keeps its place in time', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach);
  await openSeasons(page);
  await tap(page, 'New season');
  await field(page, 'Season').fill(labelIn(-1).replace('–', '-'));
  await tap(page, 'Create season');
  await expect(text(page, `There is already a season called ${labelIn(-1)}`)).toBeVisible();
  await field(page, 'Season').fill(labelIn(-2));
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await tap(page, 'Create season');

  await openSeasons(page);
  await expect(button(page, /players · \d+ games$/)).toContainText([
    labelIn(0),
    labelIn(-1),
    labelIn(-2),
  ]);
  await tap(page, 'New season');
  await expect(field(page, 'Season')).toHaveValue(labelIn(1));
  await tap(page, 'Create season');
  await tap(page, 'Import from previous season');
  await expect(field(page, 'From season')).toHaveValue(sample.seasonId);
  await field(page, 'From season').selectOption({ label: `${labelIn(-2)} · 0 players` });
  await expect(text(page, 'No players in that season')).toBeVisible();
});

test('a season is switched to, renamed and marked current', async ({ page, server, sample }) => {
  await openSampleTeam(page, server.url, sample.coach);
  await openSeasons(page);
  await tap(page, new RegExp(`^${labelIn(-1)}, `));
  await expect(rosterRow(page, '3 Max Roy')).toHaveAccessibleName(/32\sGP/);

  await tap(page, `Season ${labelIn(-1)}, not the current one`);
  await tap(page, `Options for ${labelIn(-1)}`);
  await tap(page, 'Rename');
  await field(page, 'Season').fill(' Cup  year ');
  await tap(page, 'Save');
  await tap(page, 'Options for Cup year');
  await tap(page, 'Mark as current');
  await expect
    .poll(() => rosterApi(server, sample).get(`/seasons/${sample.lastSeasonId}`))
    .toMatchObject({ label: 'Cup year', isCurrent: true });
});

test('deleting says what goes too, and the last season offers to add another', async ({
  page,
  server,
  sample,
}) => {
  await rosterApi(server, sample).put(`/sessions/${randomUUID()}`, uploadOf(sample.todayGameId));
  await openSampleTeam(page, server.url, sample.coach);
  await openSeasons(page);
  await tap(page, `Options for ${labelIn(0)}`);
  await tap(page, 'Delete season');
  await expect(text(page, /^The Hawks game is being tracked right now/)).toBeVisible();
  await expect(text(page, /20 players, 2 line configurations and 3 games/)).toBeVisible();
  await expect(text(page, new RegExp(`${labelIn(-1)} becomes the current season`))).toBeVisible();
  await tap(page, 'Delete');
  await tap(page, `Options for ${labelIn(-1)}`);
  await expect(button(page, 'Rename')).toBeVisible();
  await expect(button(page, 'Delete season')).toHaveCount(0);
  await tap(page, 'Close');
  await tap(page, 'Close');

  await tap(page, 'Import from season');
  await expect(text(page, 'No other season to import from')).toBeVisible();
  await tap(page, 'Add a season');
  await tap(page, 'Create season');
  await expect(button(page, `Season ${labelIn(0)}`)).toBeVisible();
  await expect(text(page, 'No players yet')).toBeVisible();
});

test('a long team name and a long label share a small header', async ({ page, server, sample }) => {
  const api = rosterApi(server, sample);
  const [name, label] = [
    'Wolves U14 AAA of the Northside Minor Hockey League',
    'Spring tournament and summer camp',
  ];
  await api.patch(`/teams/${sample.teamId}`, { name });
  await api.patch(`/seasons/${sample.seasonId}`, { label });
  await page.setViewportSize(SMALL_PHONE);
  await openSampleTeam(page, server.url, sample.coach);

  await expect(button(page, `Season ${label}`)).toBeInViewport({ ratio: 1 });
  const title = (await page.getByRole('heading', { name }).boundingBox())!;
  const picker = (await button(page, `Season ${label}`).boundingBox())!;
  expect(title.x + title.width).toBeLessThanOrEqual(picker.x);
  expect(title.width).toBeGreaterThan(120);
});
