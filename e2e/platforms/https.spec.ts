import { chromium, expect, test } from '@playwright/test';
import { join } from 'node:path';
import { seedSampleTeam } from '../../apps/api/src/demo/sampleTeam';
import { newSite } from '../../apps/api/test/support/serverProcess';
import { OFFLINE_BANNER, openSampleTeam, readyForOffline, tap, text } from '../support/app';
import { LAUNCH_OPTIONS, PHONE, TOUCH_DEVICE } from '../support/browser';
import { tapDeliberately } from '../support/phone';
import { rosterApi, rosterRow } from '../support/roster';
import { startCaddy } from './caddy';

const cleanups: (() => Promise<unknown>)[] = [];
test.afterEach(async () => {
  for (const cleanUp of cleanups.splice(0)) await cleanUp();
});

test('behind Caddy, the built app installs, hears its socket, and reopens with no signal', async () => {
  const site = await newSite('sqlite');
  cleanups.unshift(site.clear);
  const server = await site.start({ TRUST_PROXY: 'true' });
  const sample = await seedSampleTeam(server.url);
  const caddy = await startCaddy(site.folder, server.url);
  cleanups.unshift(caddy.stop);
  async function openBrowser() {
    const context = await chromium.launchPersistentContext(join(site.folder, 'profile'), {
      ...LAUNCH_OPTIONS,
      ...TOUCH_DEVICE,
      viewport: PHONE,
      args: caddy.browserArgs,
    });
    cleanups.unshift(() => context.close());
    await tapDeliberately(context);
    return context.newPage();
  }

  const page = await openBrowser();
  const frames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(`${socket.url()} ${payload}`)),
  );
  await openSampleTeam(page, caddy.url, sample.coach);
  await readyForOffline(page);
  const devtools = await page.context().newCDPSession(page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await expect.poll(() => frames.length).toBeGreaterThan(0);
  await rosterApi(server, sample).addPlayer(sample.seasonId, 0, 'Ada Quill');
  await expect(rosterRow(page, '0 Ada Quill')).toBeVisible();
  expect(frames.join('\n')).toMatch(/^wss:.*Quill/m);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Quill');
  await page.context().close();
  await caddy.stop();
  const atTheRink = await openBrowser();
  await atTheRink.goto(caddy.url);
  await tap(atTheRink, /^Wolves U14/);
  await expect(rosterRow(atTheRink, '0 Ada Quill')).toBeVisible();
  await expect(text(atTheRink, OFFLINE_BANNER)).toBeVisible();
});
