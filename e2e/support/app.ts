import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { touchTwice } from './phone';

// Screens beneath the top one stay in the page, hidden, so these find only what is shown.
export const button = (page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, content: string | RegExp) =>
  page.getByText(content, { exact: true }).filter({ visible: true });

export const tap = (page, name: string | RegExp) => button(page, name).tap();
/** Two real touches on one spot, the second landing on whatever the first put there. */
export async function doubleTap(page: Page, target: string | RegExp | Locator, gapMs?: number) {
  const control =
    typeof target === 'string' || target instanceof RegExp ? button(page, target) : target;
  await control.scrollIntoViewIfNeeded();
  await expect(control).toBeEnabled();
  const { x, y, width, height } = (await control.boundingBox())!;
  await touchTwice(page, { x: x + width / 2, y: y + height / 2 }, { gapMs });
}
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();
export const goBack = (page: Page) => tap(page, 'Back');

export async function signIn(page: Page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
}

/** Signs in through the screen and opens the sample team. */
export async function openSampleTeam(page: Page, url: string, person, tab?: string) {
  await page.goto(url);
  await signIn(page, person);
  await tap(page, /^Wolves U14/);
  if (tab) await openTab(page, tab);
}

/** Resolves once a reload would work with no network. */
export const readyForOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

export const OFFLINE_BANNER = 'Offline – changes will sync';

/** Resolves once the device has nothing left to send. */
export const queueEmptied = (page: Page) =>
  expect
    .poll(
      () =>
        page.evaluate(
          () =>
            Object.keys(localStorage)
              .filter((key) => key.endsWith('/outbox'))
              .flatMap((key) => JSON.parse(localStorage[key]).value.queue).length,
        ),
      { timeout: 20_000 },
    )
    .toBe(0);

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    ),
  ).toEqual([]);
}
