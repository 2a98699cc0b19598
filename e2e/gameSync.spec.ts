import { clientOf } from '../apps/api/test/support/client';
import { button, field, goBack, OFFLINE_BANNER, signIn, tap, text } from './support/app';
import {
  endGame,
  expectSummaryRow,
  expectTotals,
  expectUploaded,
  freezeTime,
  gameClock,
  goOffline,
  openBench,
  openTodaysGame,
  sendLine,
  wait,
} from './support/bench';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a game completed offline, across a reload, reaches the other staff in one request', async ({
  page,
  context,
  server,
  sample,
  newDevice,
}) => {
  await openTodaysGame(page, server.url, sample.coach);
  await goOffline(page);
  await tap(page, 'Start game mode');
  await freezeTime(page);
  await tap(page, 'Start clock');
  await wait(page, 60);
  await sendLine(page, 'F2');
  await page.reload();
  await expect(gameClock(page)).toHaveText('19:00');
  await wait(page, 30);
  await expect(text(page, OFFLINE_BANNER)).toBeVisible();
  await expect(text(page, 'On device')).toBeVisible();
  await endGame(page);
  await tap(page, 'Enter the score');
  await field(page, 'Our goals').fill('3');
  await field(page, 'Their goals').fill('1');
  await tap(page, 'Save score');
  await page.reload();
  await expectSummaryRow(page, 9, '1:00, 1 shift, average 1:00');

  const uploads: string[] = [];
  server.switchboard.set(({ method, url }) => void (method === 'PUT' && uploads.push(url)));
  await context.setOffline(false);
  await expectUploaded(page);
  expect(uploads).toHaveLength(1);

  const colleague = await newDevice();
  await openTodaysGame(colleague, server.url, sample.assistant);
  await tap(colleague, 'Ice time summary');
  await expect(colleague.getByRole('heading', { name: '3–1 vs Hawks' })).toBeVisible();
  await expectSummaryRow(colleague, 9, '1:00, 1 shift, average 1:00');
  await expectSummaryRow(colleague, 11, '0:30, 1 shift, average 0:30');
});

test('two devices record one game offline: one counts, both are kept, and an editor can switch', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const second = await newDevice();
  await openTodaysGame(page, server.url, sample.coach);
  await openTodaysGame(second, server.url, sample.assistant);
  for (const device of [page, second]) {
    await goOffline(device);
    await device.clock.install();
  }
  const faceoff = Date.now() + 60_000;
  for (const [device, seconds] of [
    [page, 60],
    [second, 55],
  ] as const) {
    await device.clock.pauseAt(faceoff);
    await tap(device, 'Start game mode');
    await tap(device, 'Start clock');
    await wait(device, seconds);
    await sendLine(device, 'F2');
    await wait(device, 90 - seconds);
    await endGame(device);
  }
  for (const device of [page, second]) {
    await device.context().setOffline(false);
    await expectUploaded(device);
  }
  await expectSummaryRow(page, 9, '1:00, 1 shift, average 1:00');
  await expectSummaryRow(second, 9, '1:00, 1 shift, average 1:00');

  await goBack(second);
  await tap(second, /^Recorded by Alex Morgan/);
  await tap(second, 'Count this recording instead');
  await expectSummaryRow(page, 9, '0:55, 1 shift, average 0:55');
});

test('a 401, a failing server and a full disk never interrupt a game', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  server.switchboard.set(() => ({ refuse: 500 }));
  await tap(page, 'Start clock');
  await wait(page, 20);
  await expect(text(page, 'On device')).toBeVisible();

  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    addEventListener('freed', () => (Storage.prototype.setItem = setItem));
  });
  await sendLine(page, 'F2');
  await expect(text(page, 'Not saved')).toBeVisible();
  await page.evaluate(() => dispatchEvent(new Event('freed')));
  await sendLine(page, 'D2');
  await wait(page, 20);
  await expect(text(page, 'On device')).toBeVisible();

  server.switchboard.set(({ headers }) => (headers.authorization ? { refuse: 401 } : undefined));
  await wait(page, 20);
  await expect(text(page, 'Sign in after the game to sync')).toBeVisible();
  await page.reload();
  await expectTotals(page, [11], '0:40');
  await endGame(page);
  await expect(button(page, 'Sign in')).toBeVisible();

  server.switchboard.clear();
  await page.clock.resume();
  await signIn(page, sample.coach);
  const api = clientOf(server.url, sample.coach.token);
  await expect
    .poll(async () => (await api.get(`/games/${sample.todayGameId}`)).status)
    .toBe('final');
});

test('a colleague’s edit to the saved lines, or deleting the game, never alters a running game', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  const api = clientOf(server.url, sample.assistant.token);
  await api.patch(`/line-configs/${sample.lineConfigId}`, { slots: { F2C: sample.slots.F4C } });
  await api.delete(`/games/${sample.todayGameId}`);
  await wait(page, 10);
  await page.reload();
  await sendLine(page, 'F2');
  await wait(page, 15);
  await endGame(page);
  await expectSummaryRow(page, 19, '0:15, 1 shift, average 0:15');
});
