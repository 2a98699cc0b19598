import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { seedSampleTeam, type SampleTeam } from '../../apps/api/src/demo/sampleTeam';
import { startStandIn, type StandIn } from '../../apps/api/test/support/standIn';
import { applySafeAreas, tapDeliberately } from './phone';

interface Fixtures {
  /** The real server, in memory, for this test alone. */
  server: StandIn;
  /** The demo's team on that server, with a coach and an assistant. */
  sample: SampleTeam;
  /** Opens another device. */
  newDevice: (options?: object) => Promise<Page>;
  /** Fails the test if any device throws an uncaught error. */
  uncaughtErrors: string[];
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, use) => {
    await tapDeliberately(context);
    await use(context);
  },
  page: async ({ page }, use) => {
    await applySafeAreas(page);
    await use(page);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, use) => {
    const server = await startStandIn();
    await use(server);
    await server.close();
  },
  sample: async ({ server }, use) => use(await seedSampleTeam(server.url)),
  uncaughtErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, uncaughtErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (thrown) => uncaughtErrors.push(String(thrown.error().stack)));
      await tapDeliberately(context);
      const page = await context.newPage();
      await applySafeAreas(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
