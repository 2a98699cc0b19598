import { button, tap } from './support/app';
import { expectOnIce, openBench, wait } from './support/bench';
import { centreOf } from './support/drag';
import { test } from './support/fixtures';

test('taps on Next forwards and Next defence that overlap both count', async ({
  page,
  server,
  sample,
}) => {
  await openBench(page, server.url, sample.coach);
  await tap(page, 'Start clock');
  await wait(page, 40);
  const left = { id: 0, ...(await centreOf(button(page, /^Next forwards/))) };
  const right = { id: 1, ...(await centreOf(button(page, /^Next defence/))) };
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', left);
  await touch('touchStart', left, right);
  await touch('touchEnd', left);
  await touch('touchEnd', right);
  await expectOnIce(page, [11, 19, 27, 5, 6, 30]);
});
