import { expect, type Locator } from '@playwright/test';

/** Scrolls down to a row of a list that draws only what is near the view. */
export async function scrollDownTo(row: Locator) {
  const { mouse } = row.page();
  await mouse.move(100, 400);
  await expect
    .poll(async () => (await row.count()) || (await mouse.wheel(0, 300)), { intervals: [100] })
    .toBe(1);
}
