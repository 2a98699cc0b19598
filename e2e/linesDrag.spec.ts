import { queueEmptied, tap, text, OFFLINE_BANNER } from './support/app';
import { PHONE, TABLET } from './support/browser';
import { centreOf, drag, drawer, pointerOn, slot, spare } from './support/drag';
import { expect, test } from './support/fixtures';
import { addTryouts, expectChanges, openLines, savedLines, shownLines } from './support/lines';

const scrolled = (page, id, side = 'scrollTop') =>
  page.getByTestId(id).evaluate((element, name) => element[name], side);

const leftToScroll = (page) =>
  page
    .getByTestId('rink')
    .evaluate((rink) => Math.round(rink.scrollHeight - rink.clientHeight - rink.scrollTop));

/** Too short for the whole rink. */
const TINY_PHONE = { width: 320, height: 540 };

const SCREENS = {
  'a phone': { viewport: PHONE, async arrange() {} },
  'a small phone, scrolled': {
    viewport: TINY_PHONE,
    async arrange(page) {
      await tap(page, 'Scroll the rink down');
      await expect(slot(page, 'G2')).toBeInViewport({ ratio: 1 });
      await expect.poll(() => leftToScroll(page)).toBe(0);
    },
  },
  'a tablet, after rotating': {
    viewport: { width: TABLET.height, height: TABLET.width },
    async arrange(page) {
      await page.setViewportSize(TABLET);
      await expect.poll(async () => (await drawer(page).boundingBox()).x).toBeGreaterThan(700);
    },
  },
};

for (const pointer of ['touch', 'mouse'] as const) {
  test.describe(`by ${pointer}`, () => {
    if (pointer === 'mouse') test.use({ isMobile: false });

    for (const [name, { viewport, arrange }] of Object.entries(SCREENS)) {
      test(`every kind of drop on ${name}`, async ({ page, server, sample }) => {
        await page.setViewportSize(viewport);
        await openLines(page, server.url, sample.coach);
        await arrange(page);
        const changes = {};
        const drop = async (kind, from, to, change) =>
          test.step(kind, async () => {
            await drag(page, from, to, pointer);
            await expectChanges(page, Object.assign(changes, change));
            await expect(page.getByRole('dialog')).toHaveCount(0);
            await expect.poll(() => savedLines(server.url, sample)).toEqual(await shownLines(page));
          });
        const at = (key) => slot(page, key);
        const label = (key) => page.getByTestId(`line-${key}`);

        await drop('drawer to empty slot', spare(page, 3), at('D2L'), { D2L: 3 });
        await drop('slot to empty slot', at('D1R'), at('D2R'), { D1R: null, D2R: 4 });
        await drop('slot to occupied slot', at('D1L'), at('D2L'), { D1L: 3, D2L: 2 });
        await drop('drawer to occupied slot', spare(page, 5), at('D2R'), { D2R: 5 });
        await expect(spare(page, 4)).toBeVisible();
        await drop('slot to drawer', at('D2L'), drawer(page), { D2L: null });
        await expect(spare(page, 2)).toBeVisible();
        await drop('pair to pair', label('D1'), label('D2'), {
          D1L: null,
          D1R: 5,
          D2L: 3,
          D2R: null,
        });
        await drop('slot to nowhere', at('D2L'), label('F4'), {});
        await drop('drawer to drawer', spare(page, 2), spare(page, 6), {});
        await drop('pair to line', label('D1'), label('F4'), {});
        await queueEmptied(page);
        await expect(text(page, 'Saved')).toBeVisible();
        await page.reload();
        await expectChanges(page, changes);
      });
    }

    test('a drag needs no hold, and a tap is no drag', async ({ page, server, sample }) => {
      await openLines(page, server.url, sample.coach);
      const hand = await pointerOn(page, pointer);
      await hand.flick(slot(page, 'F1C'), slot(page, 'F3C'));
      await hand.release();
      await hand.flick(spare(page, 3), slot(page, 'F4C'));
      await hand.release();
      await hand.lift(slot(page, 'G1'));
      await hand.moveTo(slot(page, 'G2'), 1);
      await hand.release();
      await expectChanges(page, { F1C: null, F3C: 17, F4C: 3, G1: null, G2: 30 });
      await expect(page.getByRole('dialog')).toHaveCount(0);

      await (pointer === 'touch' ? slot(page, 'F3C').tap() : slot(page, 'F3C').click());
      await expect(page.getByRole('heading', { name: '17 Léo Tremblay' })).toBeVisible();
    });

    test('a drag near the edge scrolls the rink', async ({ page, server, sample }) => {
      await page.setViewportSize({ width: 844, height: 390 });
      await openLines(page, server.url, sample.coach);
      const hand = await pointerOn(page, pointer);
      await hand.lift(slot(page, 'F2C'));
      await hand.moveTo({ x: 250, y: 385 });
      await expect(slot(page, 'G2')).toBeInViewport({ ratio: 1 });
      await expect.poll(async () => (await centreOf(slot(page, 'G2'))).y).toBeLessThan(356);
      await hand.moveTo(slot(page, 'G2'));
      await hand.release();
      await expectChanges(page, { F2C: null, G2: 19 });
    });
  });
}

test('acceptance check 4: a player dragged from F1C to F2C leaves F1C empty', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  await drag(page, slot(page, 'F2C'), drawer(page));
  await drag(page, slot(page, 'F1C'), slot(page, 'F2C'));
  await expect(slot(page, 'F1C')).toHaveAccessibleName('Line 1 centre: empty');
  await expect(slot(page, 'F2C')).toHaveAccessibleName('Line 2 centre: 17 Léo Tremblay');
});

test('the copy follows the finger and lights its target, even when a notice shifts the board', async ({
  page,
  context,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  await expect(slot(page, 'G2')).toBeInViewport({ ratio: 1 });
  await expect(spare(page, 5)).toBeInViewport({ ratio: 1 });
  const hand = await pointerOn(page);
  const expectOver = async (key) => {
    await hand.moveTo(slot(page, key));
    const box = await slot(page, key).boundingBox();
    await expect.poll(() => page.getByTestId('target-light').boundingBox()).toEqual(box);
    const { x, y } = await centreOf(slot(page, key));
    await expect
      .poll(() => centreOf(page.getByTestId('lifted')))
      .toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  };
  await hand.lift(slot(page, 'F1C'));
  await expect(slot(page, 'F1C').getByTestId('ghost')).toBeVisible();
  await expectOver('F4RW');

  const { y } = await centreOf(slot(page, 'F1C'));
  await context.setOffline(true);
  server.switchboard.dropSockets();
  await expect(text(page, OFFLINE_BANNER)).toBeVisible();
  await expect.poll(async () => (await centreOf(slot(page, 'F1C'))).y).toBeGreaterThan(y + 15);
  await expectOver('F3LW');
  await hand.release();
  await expectChanges(page, { F1C: null, F3LW: 17 });
});

test('an interrupted drag, or one that a rotation cuts short, changes nothing', async ({
  page,
  server,
  sample,
}) => {
  await openLines(page, server.url, sample.coach);
  const hand = await pointerOn(page);
  for (const interrupt of [hand.interrupt, () => page.setViewportSize(TABLET)]) {
    await hand.lift(slot(page, 'F1C'));
    await hand.moveTo(slot(page, 'F3C'));
    await interrupt();
    await expect(page.getByTestId('lifted')).toHaveCount(0);
  }
  await hand.release();
  await expectChanges(page, {});
  await drag(page, slot(page, 'F1C'), slot(page, 'F3C'));
  await expectChanges(page, { F1C: null, F3C: 17 });
});

test('with 40 in the drawer, a swipe scrolls and a drag from far along it lands', async ({
  page,
  server,
  sample,
}) => {
  await addTryouts(server.url, sample, 29);
  await page.setViewportSize(TINY_PHONE);
  await openLines(page, server.url, sample.coach);
  const hand = await pointerOn(page);

  await hand.flick(spare(page, 6), spare(page, 3));
  await hand.release();
  await expect.poll(() => scrolled(page, 'spares', 'scrollLeft')).toBeGreaterThan(100);
  const bareIce = { ...(await centreOf(slot(page, 'D1L'))), x: 12 };
  await hand.flick(bareIce, { ...bareIce, y: bareIce.y - 120 });
  await hand.release();
  await expect.poll(() => scrolled(page, 'rink')).toBeGreaterThan(40);
  await expect.poll(() => leftToScroll(page)).toBe(0);
  await expectChanges(page, {});
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await expect(async () => {
    const { y } = await centreOf(page.getByTestId('spares'));
    await hand.flick({ x: 300, y }, { x: 20, y });
    await hand.release();
    await expect(spare(page, 78)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
  await drag(page, spare(page, 78), slot(page, 'D2L'));
  await hand.flick(slot(page, 'D1L'), slot(page, 'D1R'));
  await hand.release();
  await expectChanges(page, { D2L: 78, D1L: 4, D1R: 2 });
  await tap(page, 'Undo');
  await expectChanges(page, { D2L: 78 });
});
