import { playScript } from '../scripts/gameScript/play';
import { SAMPLE_PLAYERS } from '../apps/api/src/demo/samplePlayers';
import { clientOf } from '../apps/api/test/support/client';
import { countOf, formatDuration } from '@hlm/shared';
import { button, field, goBack, queueEmptied, tap, text } from './support/app';
import {
  endGame,
  expectSummaryRow,
  expectTotals,
  expectUploaded,
  fromMenu,
  gameClock,
  expectOnIce,
  matchRink,
  toggleTicks,
  openBench,
  openTodaysGame,
  pick,
  putOn,
  sendLine,
  wait,
} from './support/bench';
import { drag, slot } from './support/drag';
import { expect, test } from './support/fixtures';

const F1 = [9, 17, 21];
const F2 = [11, 19, 27];

test('acceptance check 8: after 60 s of line 1 and 30 s of line 2, they show 1:00 and 0:30', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 60);
  await sendLine(page, 'F2');
  await wait(page, 30);
  await expectTotals(page, F1, '1:00');
  await expectTotals(page, F2, '0:30');
  await expect(gameClock(page)).toHaveText('18:30');
  await expect(page.getByTestId('shift-F')).toHaveText('0:30');
  await expect(page.getByTestId('shift-D')).toHaveText('1:30');
  await expect(button(page, 'Next forwards: 14, 8, 23')).toBeVisible();
});

test('acceptance check 9: with the clock paused, nobody’s ice time increases', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 20);
  await tap(page, 'Pause clock');
  await expectTotals(page, F1, '0:20');
  const before = await page.getByTestId(/^total-/).allTextContents();
  await page.clock.runFor(30_000);
  await page.reload();
  await expect(page.getByTestId(/^total-/)).toHaveText(before);
});

/** Does one step of a game script through the screen. */
async function perform(page, step: string) {
  const [verb, first, second] = step.split(' ');
  const toggleTick = () => toggleTicks(page, Number(first));
  const steps = {
    start: () => tap(page, 'Start clock'),
    pause: () => tap(page, 'Pause clock'),
    wait: () => wait(page, Number(first)),
    restart: () => page.reload(),
    line: () =>
      first === 'G2' ? pick(page, 30).then(() => putOn(page, 35)) : sendLine(page, first),
    sub: () => pick(page, Number(first)).then(() => putOn(page, Number(second))),
    on: () => tap(page, /^Open (forward|defence) spot$/).then(() => putOn(page, Number(first))),
    off: () => pick(page, Number(first)).then(() => tap(page, 'Off nobody on')),
    sit: toggleTick,
    back: toggleTick,
    undo: () => tap(page, /^Undo /),
    end: () => endGame(page),
    rink: () => matchRink(page, first.replace(':', '')),
    async next() {
      const isOver = (await gameClock(page).textContent())!.startsWith('+');
      await tap(page, 'Next period');
      if (!isOver) await tap(page, 'It ended early');
    },
  };
  await steps[verb]();
}

test('a full game with every kind of step and a reload gives a colleague the right summary', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const steps =
    `start, wait 45, line F2, line D2, wait 30, line F4, wait 4, undo, line F3, wait 10, sub 8 10, wait 20,
    pause, wait 60, sit 14, start, wait 40, restart, wait 20, line F1, wait 30, back 14, off 5, wait 15, on 3, wait 70, rink 16:10, wait 2000,
    next, line G2, line D1, start, wait 50, pause, next, undo, start, wait 45, line F3, wait 33, next,
    start, wait 61, end`.split(/,\s+/);
  await openBench(page, server.url, sample.coach);
  for (const step of steps) await test.step(step, () => perform(page, step));
  await expectUploaded(page);

  const colleague = await newDevice();
  await openTodaysGame(colleague, server.url, sample.assistant);
  await tap(colleague, 'Ice time summary');
  const totals = playScript({
    periodsSec: [1200, 1200, 1200, 300],
    players: Object.fromEntries(
      SAMPLE_PLAYERS.map(({ fields }) => [fields.jersey, fields.position]),
    ),
    lines: Object.fromEntries(SAMPLE_PLAYERS.map(({ slot, fields }) => [slot, fields.jersey])),
    spares: [],
    steps,
  });
  expect([totals[30], totals[35]]).toEqual([
    { toiSec: 1200, shifts: 1, avgShiftSec: 1200 },
    { toiSec: 189, shifts: 2, avgShiftSec: 94 },
  ]);
  for (const [jersey, { toiSec, shifts, avgShiftSec }] of Object.entries(totals)) {
    await expectSummaryRow(
      colleague,
      Number(jersey),
      `${formatDuration(toiSec * 1000)}, ${countOf(shifts, 'shift')}, average ${formatDuration(avgShiftSec * 1000)}`,
    );
  }
  await expectSummaryRow(colleague, 16, '0:00, 0 shifts, average –, did not play');
});

test('an extra attacker is flagged, moves no target, and stays while the net is empty', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  const targets = () =>
    Promise.all(
      [/^Send F3:/, /^Send D3:/, 'Next both', 'Start clock'].map((name) =>
        button(page, name).boundingBox(),
      ),
    );
  const before = await targets();
  await tap(page, 'Extra attacker');
  await tap(page, 'Others');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Put on 16 / })
    .tap();
  await expect(text(page, '! 6 skaters, not 5')).toBeVisible();
  await pick(page, 30);
  await tap(page, 'Off nobody on');
  await expect(text(page, /^! /)).toBeHidden();
  await expect(text(page, 'Empty net')).toBeVisible();
  expect(await targets()).toEqual(before);
  await expect(button(page, 'Undo 30 off')).toBeEnabled();
  await sendLine(page, 'F2');
  await expectOnIce(page, [...F2, 16, 2, 4]);
});

test('a skater who trades places with the goalie stays in net when their old line is sent', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 20);
  await pick(page, 30);
  await tap(page, 'In net…');
  await tap(page.getByRole('dialog'), /^Put on 19 /);
  await tap(page, 'Send F2: 11 Larsen, 30 Lund, 27 Russo');
  await wait(page, 15);
  await expectOnIce(page, [11, 30, 27, 2, 4, 19]);
  await expectTotals(page, [19, 30], '0:15');
  await expect(text(page, /^! /)).toBeHidden();
});

test('after a long absence it offers to set the clock, and a wall clock set back loses nothing', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 200);
  await expect(text(page, 'The clock ran 3:20 while you were away')).toBeVisible();
  await sendLine(page, 'F2');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) - 3_600_000);
  await page.reload();
  await expect(gameClock(page)).toHaveText('16:40');
  await wait(page, 10);
  await expectTotals(page, F2, '0:10');
});

test('leaving keeps the game going, and only looking starts nothing', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await goBack(page);
  await tap(page, 'Start game mode');
  await tap(page, 'Start clock');
  await page.goBack();
  await expect(text(page, 'Use the arrow at the top to leave game mode')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Return to game mode')).toBeVisible();
  await goBack(page);
  await wait(page, 30);
  await tap(page, /Back to game$/);
  await expect(gameClock(page)).toHaveText('19:30');
  await expectUploaded(page);
  expect(
    await clientOf(server.url, sample.coach.token).get(`/games/${sample.todayGameId}/sessions`),
  ).toHaveLength(1);
});

test('period lengths are set per game, and the next game starts from them', async ({
  page,
  server,
  sample,
}) => {
  await openTodaysGame(page, server.url, sample.coach);
  await tap(page, 'Start game mode');
  await fromMenu(page, 'Game settings');
  await field(page, 'P1 minutes').fill('12');
  await field(page, 'P3 minutes').fill('fifteen');
  await field(page, 'Overtimes').selectOption('2');
  await field(page, 'OT minutes').fill('8');
  await tap(page, 'Save settings');
  await expect(text(page, 'Enter minutes, such as 15')).toBeVisible();
  await field(page, 'P3 minutes').fill(' 15 ');
  await tap(page, 'Save settings');
  await expect(gameClock(page)).toHaveText('12:00');
  await goBack(page);
  await goBack(page);
  await tap(page, 'New game');
  await expect(text(page, /12:00, 12:00, 15:00, OT 2 × 8:00/)).toBeVisible();
});

test('tonight’s lines are the game’s until the faceoff, and the log’s after it', async ({
  page,
  server,
  sample,
}) => {
  const swap = async (from: string, to: string) => {
    await fromMenu(page, 'Tonight’s lines');
    await drag(page, slot(page, from), slot(page, to));
    await goBack(page);
  };
  await openBench(page, server.url, sample.coach);
  await page.clock.resume();
  await swap('F2C', 'F3C');
  await tap(page, 'Start clock');
  await swap('F2LW', 'F3LW');
  await page.reload();
  await expect(button(page, 'Send F2: 14 Byrne, 8 Haddad, 27 Russo')).toBeVisible();
  await queueEmptied(page);
  const api = clientOf(server.url, sample.coach.token);
  const { lineConfigId } = await api.get(`/games/${sample.todayGameId}`);
  const { F2C, F3C } = sample.slots;
  expect((await api.get(`/line-configs/${lineConfigId}`)).slots).toEqual({
    ...sample.slots,
    F2C: F3C,
    F3C: F2C,
  });
  expect((await api.get(`/line-configs/${sample.lineConfigId}`)).slots).toEqual(sample.slots);
});

test('a setting changed by mistake is all undone, and one that stands reaches the next game', async ({
  page,
  server,
  sample,
}) => {
  const setPeriods = async (minutes: string) => {
    await fromMenu(page, 'Game settings');
    await field(page, 'P1 minutes').fill(minutes);
    await tap(page, 'Save settings');
  };
  const savedLengths = async () => {
    await queueEmptied(page);
    const game = await clientOf(server.url, sample.coach.token).get(`/games/${sample.todayGameId}`);
    return game.format.periodsSec;
  };
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 90);
  await setPeriods('1');
  await expect(gameClock(page)).toHaveText('+0:30');
  await tap(page, 'Undo settings');
  await expect(gameClock(page)).toHaveText('18:30');
  await setPeriods('15');
  await page.clock.resume();
  expect(await savedLengths()).toEqual([1200, 1200, 1200]);
  await endGame(page);
  await expect.poll(savedLengths).toEqual([900, 900, 900]);
});
