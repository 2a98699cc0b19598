import type { Page } from '@playwright/test';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { startStandIn } from '../apps/api/test/support/standIn';
import { button, field, openSampleTeam, queueEmptied, readyForOffline, tap } from './support/app';
import { endGame, gameClock, openTodaysGame } from './support/bench';
import { test as base, expect } from './support/fixtures';
import { addPlayerByHand, rosterApi } from './support/roster';

const test = base.extend<{ webDir: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async webDir({}, use, testInfo) {
    const webDir = testInfo.outputPath('web');
    cpSync('dist/web', webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    await use(webDir);
    rmSync(webDir, { recursive: true });
  },
  async server({ webDir }, use) {
    const server = await startStandIn({ webDir });
    await use(server);
    await server.close();
  },
});

/** Marks the page, and changes the service worker's record of it, as a build would. */
function upgradeServer(webDir: string) {
  const edit = (file: string, from: string | RegExp, to: string) =>
    writeFileSync(`${webDir}/${file}`, readFileSync(`${webDir}/${file}`, 'utf8').replace(from, to));
  edit('index.html', '<html', '<html data-new-release');
  edit('sw.js', /(?<=index\.html",revision:")\w+/, 'new');
}

const newRelease = (page: Page) => page.locator('html[data-new-release]');

const comeToTheFront = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

/** The release has been downloaded, and then a second return to the front has not taken it either. */
async function expectHeldBack(page: Page) {
  const isWaiting = () =>
    page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting);
  await comeToTheFront(page);
  await expect.poll(isWaiting).toBe(true);
  await comeToTheFront(page);
  await page.waitForTimeout(2000);
  expect(await isWaiting()).toBe(true);
  await expect(newRelease(page)).toHaveCount(0);
}

test('a new release is taken on coming to the front, and what was unsent is then sent', async ({
  page,
  server,
  sample,
  webDir,
}) => {
  await openSampleTeam(page, server.url, sample.coach);
  await readyForOffline(page);
  await page.route('**/players', (route) => route.abort());
  await addPlayerByHand(page, 'Ana', 'Quill', '98');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  upgradeServer(webDir);

  await comeToTheFront(page);
  await expect(newRelease(page)).toHaveCount(1);
  await expect(button(page, 'Add player')).toBeVisible();
  await page.unrouteAll();
  await comeToTheFront(page);
  await queueEmptied(page);
  const players = await rosterApi(server, sample).playersOf(sample.seasonId);
  expect(players).toContainEqual(expect.objectContaining({ lastName: 'Quill' }));
});

test('it waits for a game to end, also away from the bench', async ({
  page,
  server,
  sample,
  webDir,
}) => {
  await openTodaysGame(page, server.url, sample.coach);
  await readyForOffline(page);
  await tap(page, 'Start game mode');
  await tap(page, 'Start clock');
  upgradeServer(webDir);
  await expectHeldBack(page);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expectHeldBack(page);

  await tap(page, /Back to game$/);
  await expect(gameClock(page)).toBeVisible();
  await endGame(page);
  await expect(button(page, 'Share')).toBeVisible();
  await comeToTheFront(page);
  await expect(newRelease(page)).toHaveCount(1);
  await expect(button(page, 'Share')).toBeVisible();
});

test('it waits for what is being typed', async ({ page, server, sample, webDir }) => {
  await openSampleTeam(page, server.url, sample.coach);
  await readyForOffline(page);
  await tap(page, 'Add player');
  await field(page, 'First name').fill('Ana');
  upgradeServer(webDir);
  await expectHeldBack(page);
  await expect(field(page, 'First name')).toHaveValue('Ana');
});
