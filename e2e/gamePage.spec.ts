import { addEarlierGames } from '../apps/api/src/demo/sampleClub';
import { button, expectAccessible, field, goBack, openSampleTeam, tap, text } from './support/app';
import {
  expectOnIce,
  expectTotals,
  goOffline,
  openBench,
  openTodaysGame,
  sendLine,
  wait,
} from './support/bench';
import { expect, test } from './support/fixtures';
import { presenceOf } from './support/lines';
import { scrollDownTo } from './support/lists';
import { apiAs } from './support/staff';

test('three absences take 4 taps offline, merge with a colleague’s, and start nothing', async ({
  page,
  server,
  sample,
}) => {
  const api = apiAs(server, sample.assistant);
  const { F1LW, F2C, D1L, F4C } = sample.slots;
  await openTodaysGame(page, server.url, sample.coach);
  await goOffline(page);
  await tap(page, /^Who’s here/);
  for (const jersey of [9, 19, 2]) await presenceOf(page, jersey).tap();
  await expect(text(page, '3 absent')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Line 1 left wing: empty' })).toBeAttached();
  await expectAccessible(page);

  await api.patch(`/games/${sample.todayGameId}`, { absent: { [F4C]: true } });
  await page.context().setOffline(false);
  await expect(presenceOf(page, 10)).not.toBeChecked({ timeout: 20_000 });
  await expect
    .poll(async () => {
      const { status, absentIds } = await api.get(`/games/${sample.todayGameId}`);
      return [status, absentIds.sort()];
    })
    .toEqual(['scheduled', [F1LW, F2C, D1L, F4C].sort()]);
});

test('a game’s settings reach the bench, and the next game starts from them', async ({
  page,
  server,
  sample,
}) => {
  await openTodaysGame(page, server.url, sample.coach);
  await tap(page, 'Change game settings');
  await page.getByRole('radio', { name: '4' }).tap();
  await expect(page.getByRole('radio', { name: 'Even time' })).toBeChecked();
  await page.getByRole('radio', { name: 'By position' }).tap();
  await page.getByRole('combobox', { name: 'Minor' }).selectOption('1:30');
  await page.getByRole('combobox', { name: 'Shift length' }).selectOption('1:30');
  await expectAccessible(page);
  await tap(page, 'Save settings');
  await tap(page, 'Start game mode');
  await expectOnIce(page, [9, 17, 2, 4, 30]);
  await goBack(page);
  await goBack(page);
  await tap(page, 'New game');
  await expect(text(page, '4 skaters · By position · 1:30 shifts')).toBeVisible();
  await tap(page, 'Change game settings');
  await expect(page.getByRole('combobox', { name: 'Minor' })).toHaveValue('90');
});

test('a game that is given a score no longer leads with Start game mode', async ({
  page,
  server,
  sample,
}) => {
  await openTodaysGame(page, server.url, sample.coach);
  await tap(page, 'Enter the score');
  await field(page, 'Our goals').fill('3');
  await tap(page, 'Save score');
  await expect(text(page, 'Enter both teams’ goals, or neither')).toBeVisible();
  await field(page, 'Their goals').fill('1');
  await tap(page, 'Save score');
  await expect(text(page, 'W 3–1')).toBeVisible();
  await expect(button(page, 'Start game mode')).toBeHidden();
  await expect(button(page, 'Track it anyway')).toBeVisible();
});

test('a stray recording is discarded offline, frees the device, and can be restored', async ({
  page,
  server,
  sample,
}) => {
  const statusOnServer = async () =>
    (await apiAs(server, sample.coach).get(`/games/${sample.todayGameId}`)).status;
  const discard = async () => {
    await tap(page, 'Discard recording');
    await tap(page, 'Discard');
    await expect(button(page, 'Start game mode')).toBeVisible();
  };
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 30);
  await tap(page, 'Pause clock');
  await sendLine(page, 'F2');
  await page.clock.resume();
  await expect.poll(statusOnServer).toBe('live');
  await goOffline(page);
  await goBack(page);
  await discard();
  await tap(page, 'Restore recording');
  await expect(button(page, 'Return to game mode')).toBeVisible();
  await discard();
  await page.context().setOffline(false);
  await expect.poll(statusOnServer, { timeout: 20_000 }).toBe('scheduled');

  await goBack(page);
  await tap(page, /at Lynx/);
  await tap(page, 'Start game mode');
  await tap(page, 'Start clock');
  await goBack(page);
  await goBack(page);
  await tap(page, /vs Hawks/);
  await tap(page, 'Restore recording');
  await expect(text(page, 'End or discard the Lynx game first')).toBeVisible();
  await goBack(page);
  await tap(page, /at Lynx/);
  await discard();
  await goBack(page);
  await tap(page, /vs Hawks/);
  await tap(page, 'Restore recording');
  await tap(page, 'Return to game mode');
  await expectTotals(page, [9], '0:30');
});

test('the season’s table works offline, and a player’s text names no other child', async ({
  page,
  context,
  server,
  sample,
}) => {
  await context.grantPermissions(['clipboard-read']);
  await addEarlierGames(server.url, sample);
  const api = apiAs(server, sample.coach);
  const games = await api.get(`/games?seasonId=${sample.seasonId}`);
  let totalMs = 0;
  for (const { id } of games.filter(({ status }) => status === 'final')) {
    const [{ shifts }] = await api.get(`/games/${id}/sessions`);
    for (const { playerId, startClockMs, endClockMs } of shifts)
      if (playerId === sample.slots.F2LW) totalMs += startClockMs - endClockMs;
  }
  const averageSec = Math.floor(totalMs / 5000);
  const average = `${Math.floor(averageSec / 60)}:${String(averageSec % 60).padStart(2, '0')}`;

  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await goOffline(page);
  await page.reload();
  await tap(page, 'Season ice time');
  await expect(text(page, /^6 games tracked/)).toBeVisible();
  await expectAccessible(page);
  await scrollDownTo(button(page, /^11 Emil/));
  await tap(page, new RegExp(`^11 Emil Larsen: 5 games, average ${average} a game`));
  await expectAccessible(page);
  await tap(page, 'Share these games');
  await expect(text(page, 'Copied. Paste it into a message.')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(/^Emil Larsen, Wolves U14, /);
  expect(shared).toContain('at Falcons: absent');
  const roster = await api.get(`/players?seasonId=${sample.seasonId}`);
  expect(roster.map(({ lastName }) => lastName).filter((name) => shared.includes(name))).toEqual([
    'Larsen',
  ]);
});
