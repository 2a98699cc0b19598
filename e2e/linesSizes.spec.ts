import { clientOf } from '../apps/api/test/support/client';
import { text } from './support/app';
import { TABLET } from './support/browser';
import { centreOf, drawer, pointerOn, slot, spare } from './support/drag';
import { expect, test } from './support/fixtures';
import { addTryouts, expectChanges, goOffline, openLines, shownLines } from './support/lines';

/** Width, height, and the safe areas at the top and bottom. */
const PHONES = [
  [390, 844, 47, 34],
  [393, 852, 59, 34],
  [375, 812, 50, 34],
  [360, 800, 24, 48],
  [375, 667, 20, 0],
];

async function resize(page, [width, height, top, bottom]: number[]) {
  await page.setViewportSize({ width, height });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
}

const hiddenHeight = (page) =>
  page.getByTestId('rink').evaluate((rink) => rink.scrollHeight - rink.clientHeight);

/** Swaps players down, up, right and left, never pausing on one first. */
async function swapEachWay(page) {
  const finger = await pointerOn(page);
  for (const [from, to] of [
    ['F1C', 'F2C'],
    ['F3LW', 'F1LW'],
    ['D2L', 'D2R'],
    ['F2RW', 'F2LW'],
  ]) {
    const before = await shownLines(page);
    await finger.flick(slot(page, from), slot(page, to));
    await finger.release();
    await expect
      .poll(() => shownLines(page))
      .toEqual({ ...before, [from]: before[to], [to]: before[from] });
  }
}

for (const size of [...PHONES, [TABLET.width, TABLET.height, 24, 20]]) {
  test(`at ${size[0]}×${size[1]} the rink fits and unheld drags land, on and off line`, async ({
    page,
    server,
    sample,
  }) => {
    await resize(page, size);
    await openLines(page, server.url, sample.coach, 'Game lines');
    expect(await hiddenHeight(page)).toBe(0);
    await swapEachWay(page);
    await goOffline(page, server);
    await expect.poll(() => hiddenHeight(page)).toBe(0);
    await swapEachWay(page);
  });
}

test('where the rink scrolls, a drag still lands, and one along its edge scrolls nothing', async ({
  page,
  server,
  sample,
}) => {
  await resize(page, [320, 548, 20, 0]);
  await openLines(page, server.url, sample.coach, 'Game lines');
  expect(await hiddenHeight(page)).toBeGreaterThan(40);
  await swapEachWay(page);

  const before = await shownLines(page);
  const finger = await pointerOn(page);
  const [from, to] = [await centreOf(slot(page, 'D3L')), await centreOf(slot(page, 'D3R'))];
  await finger.flick(from, { ...to, y: to.y + 6 });
  // Longer than a finger must linger at an edge.
  await page.waitForTimeout(600);
  await finger.release();
  await expect
    .poll(() => shownLines(page))
    .toEqual({ ...before, D3L: before.D3R, D3R: before.D3L });
});

for (const size of [PHONES[4], [TABLET.width, TABLET.height, 24, 20]]) {
  test(`at ${size[0]} wide, a drag from a full drawer lands even if it sets off along the drawer`, async ({
    page,
    server,
    sample,
  }) => {
    await addTryouts(server.url, sample, 45);
    await resize(page, size);
    await openLines(page, server.url, sample.coach);
    const finger = await pointerOn(page);
    const { x, y } = await centreOf(spare(page, 3));
    await finger.flick({ x, y }, size[0] > 700 ? { x: x - 5, y: y + 40 } : { x: x + 40, y: y - 5 });
    await finger.moveTo(slot(page, 'D3R'));
    await finger.release();
    await expectChanges(page, { D3R: 3 });
  });
}

test('team-mates of one surname are told apart at 320 px', async ({ page, server, sample }) => {
  const api = clientOf(server.url, sample.coach.token);
  const namesakes = { F1LW: 'Alexandre', F1C: 'Alexis', F1RW: 'Maya' };
  for (const [key, firstName] of Object.entries(namesakes))
    await api.patch(`/players/${sample.slots[key]}`, { firstName, lastName: 'Villeneuve-Roy' });
  await resize(page, [320, 568, 20, 0]);
  await openLines(page, server.url, sample.coach, 'Game lines');
  for (const [key, start] of Object.entries({ F1LW: 'Alexa', F1C: 'Alexi', F1RW: 'M. Vi' })) {
    const name = slot(page, key).getByText(new RegExp(`^${start}`));
    const shownShare = await name.evaluate((span) => span.clientWidth / span.scrollWidth);
    expect(shownShare * (await name.innerText()).length).toBeGreaterThan(8);
  }
});

test('a toast leaves the drawer in view', async ({ page, server, sample }) => {
  await openLines(page, server.url, sample.coach);
  await clientOf(server.url, sample.assistant.token).patch(
    `/line-configs/${sample.practiceLinesId}`,
    {
      slots: { G1: null },
    },
  );
  const toast = await text(page, /^Updated by/).boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await drawer(page).boundingBox()).y);
});
