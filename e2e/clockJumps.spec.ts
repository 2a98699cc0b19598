import { tap } from './support/app';
import { gameClock, openBench, wait } from './support/bench';
import { expect, test } from './support/fixtures';

test('the bench ignores a jump of the time, and counts a sleep', async ({
  page,
  server,
  sample,
}) => {
  const moveTime = async (seconds: number) =>
    page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
  const setHidden = (value: boolean) =>
    page.evaluate((hidden) => {
      Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, value);

  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 10);
  await moveTime(3600);
  await wait(page, 10);
  await expect(gameClock(page)).toHaveText('19:40');
  await moveTime(-7200);
  await wait(page, 10);
  await expect(gameClock(page)).toHaveText('19:30');

  // In sleep the time of day moves, and `performance.now()` stands.
  await setHidden(true);
  await moveTime(40);
  await setHidden(false);
  await expect(gameClock(page)).toHaveText('18:50');
});
