import type { Page } from '@playwright/test';
import { button, expectAccessible, field, goBack, tap, text } from './support/app';
import {
  endGame,
  expectOnIce,
  expectSummaryRow,
  expectTotals,
  expectUploaded,
  freezeTime,
  fromMenu,
  gameClock,
  goOffline,
  matchRink,
  openBench,
  openTodaysGame,
  pick,
  putOn,
  sendLine,
  wait,
} from './support/bench';
import { expect, test } from './support/fixtures';
import { uploadGame } from './support/games';
import { scrollDownTo } from './support/lists';
import { apiAs } from './support/staff';

const openChanges = (page: Page) => tap(page, /^Fix/);
const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true }).tap();
const expectList = (page: Page, rows: string[]) =>
  expect
    .poll(() => page.getByTestId('period-event').evaluateAll((all) => all.map((b) => b.ariaLabel)))
    .toEqual(rows);

/** A number is seconds to wait, and a name a line to send. */
async function play(page: Page, ...steps: (number | string)[]) {
  for (const step of steps)
    await (typeof step === 'number' ? wait(page, step) : sendLine(page, step));
}

for (const isOffline of [false, true]) {
  test.describe(isOffline ? 'offline' : 'online', () => {
    test.beforeEach(async ({ page, server, sample }) => {
      await openBench(page, server.url, sample.coach, { isOffline });
      await tap(page, 'Start clock');
    });

    test('a late tap moves all five who were tapped together, and returns to the bench', async ({
      page,
    }) => {
      await play(page, 50, 'F2', 2, 'D2', 8);
      await openChanges(page);
      await tap(page, '10 seconds late');
      await expect(gameClock(page)).toHaveText('19:00');
      await expectTotals(page, [9, 17, 21], '0:40');
      await expectTotals(page, [11, 19, 27], '0:20');
      await expectTotals(page, [2, 4], '0:42');
      await expectTotals(page, [5, 6], '0:18');
    });

    test('a change missed five minutes ago is pointed at, and takes one entry', async ({
      page,
    }) => {
      await play(page, 40, 'F2', 20, 'D2', 60, 'D3', 50, 'F4', 10, 'D1', 50, 'F1', 10, 'D2');
      await play(page, 50, 'F2', 10, 'D3', 50, 'F3', 10, 'D1', 40);
      await tap(page, 'Pause clock');
      // The list draws its later rows on a timer.
      await page.clock.resume();
      await openChanges(page);
      await scrollDownTo(button(page, '19:20 F2 on for 2:10. Missed one?'));
      await tap(page, 'Add a change after 19:20');
      await expect(field(page, 'Time on the clock')).toHaveValue('18:15');
      await tap(page, 'Add change');
      await expect(text(page, 'Choose who went on')).toBeVisible();
      await tap(page, '5 seconds earlier');
      await choose(page, 'F3');
      await tap(page, 'Add change');
      await expect(text(page, /Missed one/)).toBeHidden();
      await goBack(page);
      await expectTotals(page, [11, 19, 27], '2:00');
      await expectTotals(page, [14, 8, 23], '2:00');
      await expectOnIce(page, [14, 8, 23, 2, 4, 30]);
    });
  });
}

test('a change is retimed, given another line or player, or removed, and Undo takes a mend back', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await play(page, 40, 'F2', 20);
  await pick(page, 2);
  await putOn(page, 5);
  await play(page, 20, 'F3', 20);
  await openChanges(page);
  await expectList(page, ['18:40 F3 on', '19:00 5 for 2', '19:20 F2 on']);

  await tap(page, '19:20 F2 on');
  await field(page, 'Time on the clock').fill('1000');
  await tap(page, 'Save change');
  await expect(text(page, 'The game didn’t get that far')).toBeVisible();
  await field(page, 'Time on the clock').fill('1930');
  await choose(page, 'F4');
  await tap(page, 'Save change');
  await tap(page, /^Undo /);
  await expectList(page, ['18:40 F3 on', '19:00 5 for 2', '19:20 F2 on']);
  await tap(page, '19:20 F2 on');
  await field(page, 'Time on the clock').fill('1930');
  await choose(page, 'F4');
  await tap(page, 'Save change');
  await tap(page, '19:00 5 for 2');
  await page.getByRole('checkbox', { name: /^7 / }).first().tap();
  await tap(page, 'Save change');
  await tap(page, '18:40 F3 on');
  await tap(page, 'Remove change');
  await expectList(page, ['19:00 7 for 2', '19:30 F4 on']);
  await tap(page, 'Undo removal');
  await expectList(page, ['18:40 F3 on', '19:00 7 for 2', '19:30 F4 on']);

  await goBack(page);
  await expectTotals(page, [9], '0:30');
  await expectTotals(page, [16], '0:50');
  await expectTotals(page, [11, 5], '0:00');
  await expectOnIce(page, [14, 8, 23, 7, 4, 30]);
});

test('a clock setting is taken the other way or removed, and a period’s length is undone whole', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await play(page, 40, 'F2', 40);
  await matchRink(page, '1900');
  await openChanges(page);
  await tap(page, '19:00 Clock matched, after one stoppage');
  await tap(page, 'The clocks drifted apart');
  await expect(button(page, /^19:[23]\d F2 on/)).not.toHaveAccessibleName(/^19:20/);
  await tap(page, '19:00 Clock matched, after drifting');
  await tap(page, 'Remove this clock setting');
  await tap(page, 'Change period lengths');
  await field(page, 'P1 minutes').fill('15');
  await tap(page, 'Save lengths');
  await expectList(page, ['14:20 F2 on']);
  await tap(page, 'Undo settings');
  await goBack(page);
  await expect(gameClock(page)).toHaveText('18:40');
  await expectTotals(page, [9], '0:40');
  await expectUploaded(page);
  const { format } = await apiAs(server, sample.coach).get(`/games/${sample.todayGameId}`);
  expect(format.periodsSec).toEqual([1200, 1200, 1200]);
});

test('changes past 0:00 are mended, and the period’s end is taken the other way', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await play(page, 1198, 'F2', 92, 'F3', 60, 'F4', 40);
  await openChanges(page);
  await expect(button(page, /^Shift chart/)).toContainText('+5:00');
  await tap(page, '+1:30 F3 on');
  await field(page, 'Time on the clock').fill('115');
  await tap(page, '5 seconds earlier');
  await expect(field(page, 'Time on the clock')).toHaveValue('+1:10');
  await tap(page, 'Save change');
  await tap(page, '0:02 F2 on');
  await tap(page, '5 seconds later');
  await tap(page, 'Save change');
  await goBack(page);
  await expectTotals(page, [9], '20:03');
  await expectTotals(page, [11], '1:07');
  await expectTotals(page, [14], '1:20');

  await tap(page, /^Next period/);
  await openChanges(page);
  await page.getByRole('tab', { name: '1st period' }).tap();
  await tap(page, '0:00 Period ended at the horn');
  await tap(page, 'The horn went at the phone’s 0:00');
  await tap(page, '0:00 Period ended');
  await expect(button(page, 'Play went on past the phone’s 0:00')).toBeVisible();
  await tap(page, 'Close');
  await goBack(page);
  await expectTotals(page, [9], '20:00');
  await expectTotals(page, [14], '0:00');
});

test('a forgotten Next period is put right from the change that began the period', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await play(page, 1140, 'F2', 660, 'F3', 50, 'F4', 10);
  await openChanges(page);
  await tap(page, '+10:00 F3 on');
  await tap(page, 'The next period began here');
  await expectList(page, ['19:10 F4 on', '20:00 F3 on']);
  await goBack(page);
  await expect(gameClock(page)).toHaveText('19:00');
  await expectTotals(page, [11], '1:00');
  await expectTotals(page, [14], '0:50');
});

test('a missed change can be a penalty or a pulled goalie', async ({ page, server, sample }) => {
  async function addMissed(kind: string, time: string, who: RegExp) {
    await tap(page, 'Add a missed change');
    await field(page, 'Time on the clock').fill(time);
    await page.getByRole('radio', { name: kind }).tap();
    await choose(page, who);
    await expectAccessible(page);
    await tap(page, 'Add change');
  }
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await play(page, 200);
  await tap(page, 'Pause clock');
  await page.clock.resume();
  await openChanges(page);
  await addMissed('Penalty', '1930', /^17 /);
  await addMissed('Goalie', '1700', /^9 /);
  await expect(text(page, '9 was already on then')).toBeVisible();
  await choose(page, /^11 /);
  await tap(page, 'Add change');
  await goBack(page);
  await expectTotals(page, [17], '1:20');
  await expectTotals(page, [11], '0:20');
  await expectOnIce(page, [9, 17, 21, 11, 2, 4]);
});

test('a door with no signal mends by how long ago, and it lands in the period that was meant', async ({
  page,
  server,
  sample,
}) => {
  await openTodaysGame(page, server.url, sample.assistant);
  await goOffline(page);
  await tap(page, 'Start game mode');
  await freezeTime(page);
  await fromMenu(page, 'Run the defence');
  // The faceoff is now, and the 2nd period begins in half an hour.
  const faceoffAt = await page.evaluate(() => Date.now());
  await play(page, 1860, 'D2', 120, 'D1', 30);
  await openChanges(page);
  await expectList(page, ['0:30 ago D1 on', '2:30 ago D2 on']);
  await tap(page, '2:30 ago D2 on');
  await field(page, 'How long ago').fill('250');
  await tap(page, 'Save change');
  await tap(page, 'Add a missed change');
  await field(page, 'How long ago').fill('130');
  await choose(page, 'D3');
  await tap(page, 'Add change');
  await expectList(page, ['0:30 ago D1 on', '1:30 ago D3 on', '2:50 ago D2 on']);

  await uploadGame(server, sample, (entries) =>
    entries
      .map((entry) => ({ ...entry, at: entry.at - entries[0].at + faceoffAt }))
      .filter(({ type, at }) => type !== 'change' && at < faceoffAt + 2000_000),
  );
  await page.context().setOffline(false);
  await page.clock.resume();
  await goBack(page);
  await expectTotals(page, [5], '1:20');
  await expectTotals(page, [3], '1:00');
});

test('after the game, a colleague mends its first period from the chart', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await play(page, 300, 'F2', 300, 'F1', 600);
  await tap(page, /^Next period/);
  await tap(page, 'Start clock');
  await play(page, 30);
  await endGame(page);
  await expectUploaded(page);

  const colleague = await newDevice();
  await openTodaysGame(colleague, server.url, sample.assistant);
  await tap(colleague, 'Ice time summary');
  await tap(colleague, 'Changes');
  await colleague.getByRole('tab', { name: '1st period' }).tap();
  await expectAccessible(colleague);
  const chart = button(colleague, 'Shift chart of the 1st period');
  const { width } = (await chart.boundingBox())!;
  await chart.tap({ position: { x: width * 0.4, y: 65 } });
  await expect(colleague.getByRole('heading', { name: 'F2 on at 15:00' })).toBeVisible();
  await expectAccessible(colleague);
  await field(colleague, 'Time on the clock').fill('14:00');
  await tap(colleague, 'Save change');
  await chart.tap({ position: { x: width * 0.75, y: 65 } });
  await expect(field(colleague, 'Time on the clock')).toHaveValue(/^(4:5|5:0)\d$/);
  await field(colleague, 'Time on the clock').fill('500');
  await choose(colleague, 'Choose the forwards one by one');
  await choose(colleague, /^9 /);
  await choose(colleague, /^16 /);
  await tap(colleague, 'Add change');
  await goBack(colleague);
  for (const device of [colleague, page]) {
    await expectSummaryRow(device, 11, '4:00, 1 shift, average 4:00');
    await expectSummaryRow(device, 9, '11:00, 2 shifts, average 5:30');
    await expectSummaryRow(device, 16, '5:30, 2 shifts, average 2:45');
  }
});
