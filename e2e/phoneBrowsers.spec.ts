// Chromium, made to behave as Safari does where the two differ.
import { button, field, openSampleTeam, tap } from './support/app';
import { gameClock, openBench } from './support/bench';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';

test('a wake lock that was refused after a reload is asked for again at the next tap', async ({
  page,
  server,
  sample,
}) => {
  await page.addInitScript(`
    window.locks = [];
    WakeLock.prototype.request = async () => {
      if (!/touchend|click/.test(window.event?.type)) throw new DOMException('', 'NotAllowedError');
      const lock = { released: false, release: async () => (lock.released = true) };
      locks.push(lock);
      return lock;
    };`);
  const heldLocks = () => page.evaluate('locks.filter(({ released }) => !released).length');
  await openBench(page, server.url, sample.coach);
  await page.clock.resume();
  await tap(page, 'Start clock');
  await page.reload();
  await expect(gameClock(page)).toBeVisible();
  expect(await heldLocks()).toBe(0);

  await tap(page, 'Pause clock');
  await tap(page, 'Start clock');
  expect(await heldLocks()).toBe(1);
  await tap(page, 'Back');
  await expect.poll(heldLocks).toBe(0);
});

test('a sheet’s field and buttons stay above a keyboard that only covers the page', async ({
  page,
  server,
  sample,
}) => {
  const KEYBOARD_TOP = PHONE.height - 400;
  await openSampleTeam(page, server.url, sample.coach);
  await tap(page, 'Add player');
  await field(page, 'Notes').focus();
  await page.evaluate((height) => {
    Object.defineProperty(visualViewport, 'height', { value: height });
    visualViewport!.dispatchEvent(new Event('resize'));
  }, KEYBOARD_TOP);

  const [save, notes] = [
    await button(page, 'Save').boundingBox(),
    await field(page, 'Notes').boundingBox(),
  ];
  expect(save!.y + save!.height).toBeLessThanOrEqual(KEYBOARD_TOP);
  expect(notes!.y + notes!.height).toBeLessThanOrEqual(save!.y);
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
});

test('an iPhone’s Safari tab is led to the Home Screen, and the installed app is not', async ({
  page,
  server,
}) => {
  const advice = page.getByText(/Add to Home Screen/);
  await page.addInitScript('navigator.standalone = location.hash === "#installed"');
  await page.goto(server.url);
  await expect(advice).toBeVisible();

  await page.goto(`${server.url}/?again#installed`);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(advice).toHaveCount(0);
});

test('once signed in, the browser is asked to keep what the app stores', async ({
  page,
  server,
  sample,
}) => {
  await page.addInitScript('navigator.storage.persist = async () => (window.wasAsked = true)');
  await openSampleTeam(page, server.url, sample.coach);
  expect(await page.evaluate('window.wasAsked')).toBe(true);
});

test('Back stays on the bench when the app was opened straight into a running game', async ({
  page,
  context,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await page.clock.resume();
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(server.url);
  await expect(button(reopened, 'Pause clock')).toBeVisible();

  await reopened.goBack();
  await expect(reopened.getByText(/to leave game mode/)).toBeVisible();
  await expect(reopened).toHaveURL(/screen=GameMode/);
  await tap(reopened, 'Back');
  await expect(button(reopened, 'Return to game mode')).toBeVisible();
});
