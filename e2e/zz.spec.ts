import { writeFileSync } from 'node:fs';
import { centreOf, drawer, slot, spare } from './support/drag';
import { test } from './support/fixtures';
import { addTryouts, openLines } from './support/lines';
test('prof', async ({ page, server, sample, browser }) => {
  test.setTimeout(200000);
  await addTryouts(server.url, sample, Number(process.env.N ?? 20));
  await openLines(page, server.url, sample.coach, 'Game lines');
  const cdp = await page.context().newCDPSession(page);
  const t = (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  await browser.startTracing(page, {
    path: '/tmp/lines-shots/t.json',
    categories: [
      'devtools.timeline',
      'toplevel',
      'disabled-by-default-v8.cpu_profiler',
      'blink.user_timing',
    ],
  });
  for (let i = 0; i < 10; i++) {
    const [a, b] = [await centreOf(slot(page, 'F1C')), await centreOf(slot(page, 'F4C'))];
    await t('touchStart', a);
    await page.waitForTimeout(500);
    await page.evaluate(() => performance.mark('move'));
    for (let s = 1; s <= 10; s++) await t('touchMove', { x: a.x, y: a.y + ((b.y - a.y) * s) / 10 });
    await page.evaluate(() => performance.mark('drop'));
    await t('touchEnd');
    await page.waitForTimeout(500);
  }
  await browser.stopTracing();
});
