import { countOf, formatDuration } from '@hlm/shared';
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
import {
  endGame,
  expectSummaryRow,
  expectTotals,
  gameClock,
  openBench,
  openTodaysGame,
  sendLine,
  wait,
} from './support/bench';
import { expect, test } from './support/fixtures';

async function openFinishedSummary(page, url, person) {
  await openSampleTeam(page, url, person, 'Schedule');
  await tap(page, /vs Bears/);
  await tap(page, 'Ice time summary');
}

async function playShortGame(page, url, person) {
  await openBench(page, url, person);
  await tap(page, 'Start clock');
  await wait(page, 60);
  await sendLine(page, 'F2');
  await wait(page, 30);
  await endGame(page);
}

test('acceptance check 11: totals, shift counts and averages match the recorded shifts', async ({
  page,
  server,
  sample,
}) => {
  const api = clientOf(server.url, sample.coach.token);
  const [{ shifts }] = await api.get(`/games/${sample.finishedGameId}/sessions`);
  await openFinishedSummary(page, server.url, sample.coach);
  for (const { id, jersey } of await api.get(`/players?seasonId=${sample.seasonId}`)) {
    const own = shifts.filter(({ playerId }) => playerId === id);
    const totalMs = own.reduce((total, shift) => total + shift.startClockMs - shift.endClockMs, 0);
    await expectSummaryRow(
      page,
      jersey,
      `${formatDuration(totalMs)}, ${countOf(own.length, 'shift')}, average ${formatDuration(own.length ? totalMs / own.length : null)}`,
    );
  }
  await expect(page.getByTestId('figure-Played')).toHaveText('60:00');
  await expectAccessible(page);
  await tap(page, /^9 Ana Novak: /);
  await expectAccessible(page);
});

test('an editor retimes, adds and deletes shifts offline, and overlaps are refused', async ({
  page,
  context,
  server,
  sample,
  newDevice,
}) => {
  await playShortGame(page, server.url, sample.coach);
  await page.clock.resume();
  await context.setOffline(true);
  const saveShift = async (on, off) => {
    await field(page, 'On at').fill(on);
    await field(page, 'Off at').fill(off);
    await tap(page, 'Save shift');
  };
  await tap(page, /^9 Ana Novak: /);
  await tap(page, /^20:00 to 19:00/);
  await saveShift('20:00', '1910');
  await tap(page, 'Add a shift');
  await saveShift('19:20', '18:50');
  await expect(text(page, 'This overlaps another of the player’s shifts')).toBeVisible();
  await saveShift('21:00', '20:30');
  await expect(text(page, 'A shift can’t start before its period does')).toBeVisible();
  await saveShift('18:50', '18:30');
  await tap(page, 'Close');
  await tap(page, /^11 Emil Larsen: /);
  await tap(page, /^19:00 to 18:30/);
  await tap(page, 'Delete shift');
  await tap(page, 'Delete');
  await tap(page, 'Close');
  await expect(button(page, 'Undo end of game')).toBeHidden();

  await context.setOffline(false);
  await queueEmptied(page);
  const colleague = await newDevice();
  await openTodaysGame(colleague, server.url, sample.assistant);
  await tap(colleague, 'Ice time summary');
  for (const device of [page, colleague]) {
    await expectSummaryRow(device, 9, '1:10, 2 shifts, average 0:35');
    await expectSummaryRow(device, 11, '0:00, 0 shifts, average –');
  }

  await goBack(colleague);
  await tap(colleague, 'Resume the game');
  await tap(colleague, 'Record on this device');
  await expectTotals(colleague, [9], '1:10');
});

test('the end of a game can be undone, ten minutes later', async ({ page, server, sample }) => {
  await playShortGame(page, server.url, sample.coach);
  await wait(page, 600);
  await tap(page, 'Undo end of game');
  await expect(gameClock(page)).toHaveText('18:30');
  await tap(page, 'Start clock');
  await wait(page, 10);
  await endGame(page);
  await expectSummaryRow(page, 11, '0:40, 1 shift, average 0:40');
});

test('a deleted player is a removed player, on the screen and in the shared text', async ({
  page,
  context,
  server,
  sample,
}) => {
  await context.grantPermissions(['clipboard-read']);
  await clientOf(server.url, sample.coach.token).delete(`/players/${sample.slots.G1}`);
  await openFinishedSummary(page, server.url, sample.coach);
  await expect(button(page, 'Removed player: 60:00, 3 shifts, average 20:00')).toBeVisible();
  await tap(page, 'Share');
  await expect(text(page, 'Copied. Paste it into a message.')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(/^Wolves U14 4–2 Bears, .*\nIce time over 60:00 played\n\nForwards/);
  expect(shared).toContain(
    'Goalies\nRemoved player: 60:00 (3 shifts, avg 20:00)\n35 Jun Park: did not play',
  );
});

test('offline, a summary never opened here says so, and shows once connected', async ({
  page,
  context,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await context.setOffline(true);
  await tap(page, /vs Bears/);
  await tap(page, 'Ice time summary');
  await expect(text(page, 'This summary isn’t on this device')).toBeVisible();
  await context.setOffline(false);
  await expectSummaryRow(page, 30, '60:00, 3 shifts, average 20:00');
});

test('a played game that was opened online shows its summary with no signal', async ({
  page,
  context,
  server,
  sample,
}) => {
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  const fetching = page.waitForResponse(/\/sessions$/);
  await tap(page, /vs Bears/);
  await (await fetching).finished();
  await context.setOffline(true);
  await tap(page, 'Ice time summary');
  await expect(page.getByRole('heading', { name: '4–2 vs Bears' })).toBeVisible();
  await expectSummaryRow(page, 30, '60:00, 3 shifts, average 20:00');
});
