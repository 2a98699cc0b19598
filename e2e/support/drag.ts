import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}
type Place = Locator | Point;
export type Pointer = 'touch' | 'mouse';

/** A slot of the line editor, such as `F1C`. */
export const slot = (page: Page, key: string) =>
  page.getByTestId(`slot-${key}`).filter({ visible: true });

/** A player in the drawer, by jersey number. */
export const spare = (page: Page, jersey: number) =>
  page
    .getByTestId('spares')
    .getByRole('button', { name: new RegExp(`^(Unassigned|Spare): ${jersey} `) });

export const drawer = (page: Page) => page.getByTestId('drawer').filter({ visible: true });

export async function centreOf(place: Place): Promise<Point> {
  if ('x' in place) return place;
  const { x, y, width, height } = (await place.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Gestures are mounted just after the first frame that shows their views. */
export const gesturesMounted = (page: Page) =>
  page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 })));

/** One finger, or the mouse, sending the same input to the browser as the real thing. */
export async function pointerOn(page: Page, pointer: Pointer = 'touch') {
  const devtools = await page.context().newCDPSession(page);
  await gesturesMounted(page);
  let at: Point;
  const touch = (type, ...touchPoints: Point[]) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const isTouch = pointer === 'touch';

  async function press(point: Point) {
    at = point;
    if (isTouch) return void (await touch('touchStart', at));
    await page.mouse.move(at.x, at.y);
    await page.mouse.down();
  }

  async function glide(to: Point, steps = 8) {
    const from = at;
    for (let step = 1; step <= steps; step++) {
      const part = step / steps;
      at = { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part };
      await (isTouch ? touch('touchMove', at) : page.mouse.move(at.x, at.y));
    }
  }

  return {
    press,
    moveTo: async (place: Place, steps?: number) => glide(await centreOf(place), steps),
    /** Holds a piece until it lifts. The page's clock must be running. */
    async lift(piece: Locator) {
      await expect(page.getByTestId('lifted')).toHaveCount(0);
      await piece.scrollIntoViewIfNeeded();
      await press(await centreOf(piece));
      await expect(page.getByTestId('lifted')).toBeVisible();
    },
    /** Lands and moves in one go, so that even a busy machine sees no hold. */
    async flick(from: Place, to: Place) {
      const [start, end] = [await centreOf(from), await centreOf(to)];
      const pressing = press(start);
      if (!isTouch) await pressing;
      await Promise.all([pressing, glide(end, 5)]);
    },
    release: () => (isTouch ? touch('touchEnd') : page.mouse.up()),
    /** The system takes the touch away, as for an incoming call. */
    interrupt: () => touch('touchCancel'),
  };
}

/** Holds `piece` until it lifts, carries it to `target`, which must be in view, and lets go. */
export async function drag(page: Page, piece: Locator, target: Place, pointer: Pointer = 'touch') {
  const hand = await pointerOn(page, pointer);
  await hand.lift(piece);
  await hand.moveTo(target);
  await hand.release();
  await expect(page.getByTestId('lifted')).toHaveCount(0);
}
