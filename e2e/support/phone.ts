import type { BrowserContext, Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

/** What the status bar, notch and home bar take from a screen of each size. */
const SAFE_AREAS = {
  '360x640': { top: 24 },
  '375x667': { top: 20 },
  '390x844': { top: 47, bottom: 34 },
  '844x390': { left: 47, right: 47, bottom: 21 },
  '412x915': { top: 24, bottom: 24 },
  '1180x820': { top: 24, bottom: 20 },
  '820x1180': { top: 24, bottom: 20 },
};

export const safeAreaOf = ({ width, height }) => ({
  ...{ top: 0, right: 0, bottom: 0, left: 0 },
  ...SAFE_AREAS[`${width}x${height}`],
});

/** Gives the page the safe areas of its size, now and whenever it is resized. */
export async function applySafeAreas(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const apply = (size) =>
    devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaOf(size) });
  const resize = page.setViewportSize.bind(page);
  page.setViewportSize = async (size) => {
    await apply(size);
    await resize(size);
  };
  await apply(page.viewportSize());
}

// A test taps faster than a person can, and the app would take that for double taps. So each touch
// is stamped two seconds later than the last, as if its maker had looked first. Sleeping instead
// would not do for a page whose clock is frozen.
const PAUSE_BEFORE_EACH_TOUCH = `{
  const realStamp = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp').get;
  let pausedMs = 0;
  for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'])
    addEventListener(type, (event) => {
      if (type === 'pointerdown' && !window.isHurried) pausedMs += 2000;
      Object.defineProperty(event, 'timeStamp', { value: realStamp.call(event) + pausedMs });
    }, true);
}`;

export const tapDeliberately = (context: BrowserContext) =>
  context.addInitScript(PAUSE_BEFORE_EACH_TOUCH);

const CONTACT_MS = 60;

/**
 * Two real touches at one point, the second landing `gapMs` after the first lifted. Each carries its
 * own time, so neither a busy machine nor `between` can part them.
 */
export async function touchTwice(
  page: Page,
  point: { x: number; y: number },
  { gapMs = 150, between = () => sleep(gapMs) as Promise<unknown> } = {},
) {
  const devtools = await page.context().newCDPSession(page);
  async function touch(atMs: number) {
    const send = (type, touchPoints, ms) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: ms / 1000 });
    await send('touchStart', [point], atMs);
    await send('touchEnd', [], atMs + CONTACT_MS);
  }
  const startMs = Date.now() - CONTACT_MS;
  await touch(startMs);
  await between();
  await page.evaluate('window.isHurried = true');
  await touch(startMs + CONTACT_MS + gapMs);
  await page.evaluate('window.isHurried = false');
  await devtools.detach();
}
