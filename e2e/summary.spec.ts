import { countOf, formatDuration } from '@hlm/shared';
import { clientOf } from '../apps/api/test/support/client';
import { button, expectAccessible, field, goBack, openSampleTeam, tap, text } from './support/app';
import {
  endGame,
  expectSummaryRow,
  expectTotals,
  expectUploaded,
  gameClock,
  goOffline,
  matchRink,
  openBench,
  openTodaysGame,
  sendLine,
  wait,
} from './support/bench';
import { expect, test } from './support/fixtures';
import { sharedBy } from './support/games';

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
  await expect(page.getByRole('combobox', { name: 'Period' }).getByRole('option')).toHaveText([
    '1st period',
  ]);
  await saveShift('18:50', '18:00');
  await expect(text(page, 'The 1st period stopped at 18:30')).toBeVisible();
  await saveShift('18:50', '18:30');
  await tap(page, 'Close');
  await tap(page, /^11 Emil Larsen: /);
  await tap(page, /^19:00 to 18:30/);
  await tap(page, 'Delete shift');
  await tap(page, 'Delete');
  await tap(page, 'Close');

  await context.setOffline(false);
  await expectUploaded(page);
  const colleague = await newDevice();
  await openTodaysGame(colleague, server.url, sample.assistant);
  await tap(colleague, 'Ice time summary');
  for (const device of [page, colleague]) {
    await expectSummaryRow(device, 9, '1:10, 2 shifts, average 0:35');
    await expectSummaryRow(device, 11, '0:00, 0 shifts, average –');
  }

  await goBack(colleague);
  await tap(colleague, 'Resume the game');
  await tap(colleague, 'Resume');
  await expectTotals(colleague, [9], '1:10');
});

test('the end of a game can be undone ten minutes later, or the game resumed', async ({
  page,
  server,
  sample,
}) => {
  await playShortGame(page, server.url, sample.coach);
  await wait(page, 600);
  await expect(button(page, 'Enter the score')).toBeInViewport();
  await tap(page, 'Undo end of game');
  await expect(gameClock(page)).toHaveText('18:30');
  await tap(page, 'Start clock');
  await wait(page, 10);
  await endGame(page);
  await expectSummaryRow(page, 11, '0:40, 1 shift, average 0:40');
  await tap(page, 'Enter the score');
  await field(page, 'Our goals').fill('3');
  await field(page, 'Their goals').fill('1');
  await tap(page, 'Save score');
  await expect(page.getByRole('heading', { name: '3–1 vs Hawks' })).toBeVisible();
  await goBack(page);
  await tap(page, 'Resume the game');
  await tap(page, 'Resume');
  await expect(gameClock(page)).toHaveText('18:20');
});

test('a deleted player is a removed player, on the screen and in the shared text', async ({
  page,
  server,
  sample,
}) => {
  await clientOf(server.url, sample.coach.token).delete(`/players/${sample.slots.G1}`);
  await openFinishedSummary(page, server.url, sample.coach);
  await expect(button(page, 'Removed player: 60:00, 3 shifts, average 20:00')).toBeVisible();
  const shared = await sharedBy(page, 'Share');
  expect(shared).toMatch(/^Wolves U14 4–2 Bears, .*\nIce time over 60:00 played\n\nForwards/);
  expect(shared).toContain(
    'In net\nRemoved player: 60:00 (3 shifts, avg 20:00)\n35 Jun Park: did not play',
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
  const fetching = page.waitForResponse(/\/log$/);
  await tap(page, /vs Bears/);
  await (await fetching).finished();
  await context.setOffline(true);
  await tap(page, 'Ice time summary');
  await expect(page.getByRole('heading', { name: '4–2 vs Bears' })).toBeVisible();
  await expectSummaryRow(page, 30, '60:00, 3 shifts, average 20:00');
});

test('a shift that exactly fills the time between two joins them', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 4.6);
  await sendLine(page, 'F2');
  await wait(page, 3.7);
  await sendLine(page, 'F1');
  await wait(page, 10);
  await endGame(page);
  await tap(page, /^9 Ana Novak: /);
  await expect(button(page, /^20:00 to 19:56/)).toBeVisible();
  await expect(button(page, /^19:52 to /)).toBeVisible();
  await tap(page, 'Add a shift');
  await field(page, 'On at').fill('19:56');
  await field(page, 'Off at').fill('19:52');
  await tap(page, 'Save shift');
  await tap(page, 'Close');
  await expectSummaryRow(page, 9, '0:18, 1 shift, average 0:18');
});

test('a colleague’s correction stands when the offline coach undoes the end and ends again', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  await playShortGame(page, server.url, sample.coach);
  await expectUploaded(page);
  await goOffline(page);
  const colleague = await newDevice();
  await openTodaysGame(colleague, server.url, sample.assistant);
  await tap(colleague, 'Ice time summary');
  await expect(text(colleague, 'Recorded by Sam Rivera.')).toBeVisible();
  await expect(button(colleague, 'Undo end of game')).toBeHidden();
  await tap(colleague, /^9 Ana Novak: /);
  await tap(colleague, /^20:00 to 19:00/);
  await field(colleague, 'Off at').fill('1915');
  await tap(colleague, 'Save shift');
  await tap(colleague, 'Close');

  await tap(page, 'Undo end of game');
  await endGame(page);
  await expect(text(page, 'On device')).toBeVisible();
  await page.context().setOffline(false);
  await expectUploaded(page);
  for (const device of [page, colleague])
    await expectSummaryRow(device, 9, '0:45, 1 shift, average 0:45');
});

test('a correction made offline is said to be on the device until it is uploaded', async ({
  page,
  server,
  sample,
}) => {
  await openFinishedSummary(page, server.url, sample.coach);
  await expect(text(page, 'Uploaded')).toBeVisible();
  await goOffline(page);
  await tap(page, /^30 Elsa Lund: /);
  await button(page, /^20:00 to 0:00/)
    .first()
    .tap();
  await field(page, 'Off at').fill('100');
  await tap(page, 'Save shift');
  await tap(page, 'Close');
  await expect(text(page, 'On device')).toBeVisible();
  await page.context().setOffline(false);
  await expectUploaded(page);
});

test('a played game keeps the numbers and lines that it was played with', async ({
  page,
  server,
  sample,
}) => {
  const api = clientOf(server.url, sample.coach.token);
  const { F1LW, F4LW } = sample.slots;
  await api.patch(`/players/${F1LW}`, { jersey: 91 });
  await api.patch(`/line-configs/${sample.lineConfigId}`, { slots: { F1LW: F4LW, F4LW: F1LW } });
  await openSampleTeam(page, server.url, sample.coach, 'Schedule');
  await tap(page, /vs Bears/);
  await expect(page.getByRole('img', { name: /^Line 1 left wing: 9 Ana Novak/ })).toBeVisible();
  await expect(text(page, 'Recordings')).toBeHidden();
  await tap(page, 'Ice time summary');
  await expect(button(page, /^9 Ana Novak: /)).toBeVisible();
});

test('the summary and its text say that a game is fitted or partial, and who was away', async ({
  page,
  server,
  sample,
}) => {
  await clientOf(server.url, sample.coach.token).patch(`/games/${sample.todayGameId}`, {
    absent: { [sample.slots.F2C]: true },
  });
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 180);
  await matchRink(page, '1830');
  await endGame(page);
  const notes = [
    'Partial: the recording ends at 18:30 in the 1st period.',
    'Fitted to the rink’s clock in the 1st period, so times are estimates.',
  ];
  for (const note of notes) await expect(page.getByText(note)).toBeVisible();
  await expect(button(page, /^19 Wen Chen: .*, absent$/)).toBeVisible();
  const shared = await sharedBy(page, 'Share');
  expect(shared).toContain(notes.join('\n'));
  expect(shared).toContain('19 Wen Chen: absent');
});

test('with no positions there is one table, behind is the measure, and spares are in the lines', async ({
  page,
  server,
  sample,
}) => {
  const api = clientOf(server.url, sample.coach.token);
  await api.patch(`/games/${sample.todayGameId}`, { settings: { rotation: 'pool' } });
  await api.patch(`/line-configs/${sample.lineConfigId}`, {
    slots: { D3R: null },
    spareSpots: { S1: sample.slots.D3R },
  });
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 360);
  await endGame(page);
  await expect(page.getByRole('heading', { name: /· avg/ })).toHaveText(['Skaters · avg 1:40']);
  await expect(button(page, /^7 .*, 1:40 behind$/)).toBeAttached();

  await tap(page, 'Changes');
  await tap(page, 'Add a missed change');
  await field(page, 'Time on the clock').fill('1500');
  for (const jersey of [3, 5, 6, 7, 11])
    await page.getByRole('checkbox', { name: new RegExp(`^${jersey} `) }).tap();
  await tap(page, 'Add change');
  await goBack(page);
  const shared = await sharedBy(page, 'Share');
  expect(shared).toMatch(/\n7 .*: 1:00 \(1 shift, avg 1:00\)\n/);
  expect(shared).toContain('2 Ida Berg: no shift recorded, 1:40 behind');
  expect(shared).not.toMatch(/%|Defence/);
  await goBack(page);
  await expect(page.getByRole('img', { name: /^Spare: 7 / })).toBeAttached();
});

test('with text twice the size, a row’s figures stay apart', async ({ page, server, sample }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openFinishedSummary(page, server.url, sample.coach);
  const row = button(page, /^30 Elsa Lund: /);
  // A phone enlarges the letters, and leaves the columns as they are.
  await page.addStyleTag({ content: 'button span { font-size: 28px !important }' });
  const [total, shifts, average] = await Promise.all(
    ['60:00', '3', '20:00'].map((figure) =>
      row.getByText(figure, { exact: true }).evaluate((span) => {
        const letters = document.createRange();
        letters.selectNodeContents(span);
        return letters.getBoundingClientRect().toJSON();
      }),
    ),
  );
  expect(shifts.left - total.right).toBeGreaterThanOrEqual(8);
  expect(average.left - shifts.right).toBeGreaterThanOrEqual(7.9);
});
