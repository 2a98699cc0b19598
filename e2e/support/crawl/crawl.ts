import type { Page } from '@playwright/test';
import { touchTwice } from '../phone';
import {
  fillFields,
  pointOn,
  scrollDown,
  settledView,
  takeEffects,
  type Control,
  type View,
} from './view';

export interface Territory {
  /** Opens the first screen on a new device, with new data. */
  open(): Promise<Page>;
  includes(screen: string, key: string): boolean;
}

/** The taps that lead to a control, ending with its own. */
type Trail = { state: string; key: string }[];

const REOPEN = 'the first screen’s address';

const CLOSES = /› (Close|Cancel|Discard)$/;
/** These may take away what leads to the other controls. */
const DESTROYS = /^[^›]*› (Delete|Leave|Remove|End) |› Sign out$/;

/** Only the length of the walk depends on this order. */
function chooseNext(keys: string[], { controls }: View): string {
  const cost = (key: string) =>
    (DESTROYS.test(key) && !CLOSES.test(key) ? 4 : 0) +
    (key.endsWith('› Back') ? 3 : 0) +
    (controls.some((control) => control.key === key) ? Number(CLOSES.test(key)) : 2);
  return keys.toReversed().sort((a, b) => cost(a) - cost(b))[0]!;
}

/** Without the detours that came back to a state it had already passed. */
function shortened(trail: Trail): Trail {
  const short: Trail = [];
  for (const step of trail) {
    const passed = short.findIndex(({ state }) => state === step.state);
    if (passed >= 0) short.length = passed;
    short.push(step);
  }
  return short;
}

/**
 * Double-taps each kind of control that it can find. The second touch is stamped as hurried, but is
 * held back until the first has had its whole effect, which is when it could do most harm.
 */
export async function doubleTapEverything(territory: Territory) {
  const toTap = new Map<string, Trail>();
  const tapped = new Map<string, { label: string; first: string[]; second: string[] }>();
  const missed: string[] = [];
  let page: Page, home: string, view: View, walked: Trail;

  async function look() {
    view = await settledView(page);
    for (const { key } of view.controls) {
      if (tapped.has(key) || toTap.has(key) || missed.includes(key)) continue;
      if (!territory.includes(view.screen, key)) continue;
      toTap.set(key, [...walked, { state: view.state, key }]);
    }
  }

  async function startAfresh() {
    await page?.context().close();
    page = await territory.open();
    walked = [];
    await look();
    home = page.url();
  }

  async function doubleTap(control: Control, point) {
    let first: string[] = [];
    const between = async () => {
      await settledView(page);
      first = await takeEffects(page);
    };
    await takeEffects(page);
    await touchTwice(page, point, { gapMs: tapped.size % 2 ? 120 : 250, between });
    tapped.set(control.key, { label: control.label, first, second: await takeEffects(page) });
    toTap.delete(control.key);
  }

  async function press(key: string): Promise<boolean> {
    if (key === REOPEN) return reopen();
    await fillFields(page);
    for (const control of view.controls.filter((each) => each.key === key)) {
      const point = await pointOn(page, control);
      if (!point) continue;
      await (toTap.has(key) ? doubleTap(control, point) : page.touchscreen.tap(point.x, point.y));
      walked.push({ state: view.state, key });
      await look();
      return true;
    }
    return false;
  }

  /** Joins the trail at the last of its controls that is in view. */
  async function follow(trail: Trail): Promise<boolean> {
    const from = trail.findLastIndex(({ key }) => view.controls.some((each) => each.key === key));
    return from >= 0 && walk(trail.slice(from));
  }

  async function walk(trail: Trail): Promise<boolean> {
    for (const { key } of trail) if (!(await press(key))) return false;
    return true;
  }

  async function reopen() {
    await page.goto(home);
    walked.push({ state: view.state, key: REOPEN });
    await look();
    return true;
  }

  /** A list may draw a far row while it measures itself, and then not again until the row is near. */
  async function scrollTo(key: string) {
    while (!view.controls.some((each) => each.key === key) && (await scrollDown(page)))
      view = await settledView(page);
    return press(key);
  }

  /** Closes what is open, which is quicker than loading the page again. */
  async function backOut() {
    for (let depth = 0; depth < 4; depth++) {
      const wayOut = view.controls.findLast(
        ({ key }) => CLOSES.test(key) || (page.url() !== home && key.endsWith('› Back')),
      );
      if (!wayOut || !(await press(wayOut.key))) return;
    }
  }

  await startAfresh();
  while (toTap.size > 0) {
    const key = chooseNext([...toTap.keys()], view!);
    const trail = toTap.get(key)!;
    const short = shortened(trail);
    // From the cheapest way there to the surest.
    const ways = [
      () => follow(short),
      () => backOut().then(() => follow(short)),
      () => reopen().then(() => follow(short)),
      () => startAfresh().then(() => walk(short)),
      () => startAfresh().then(() => walk(trail)),
      () => scrollTo(key),
    ];
    for (const way of ways) if (toTap.has(key)) await way();
    if (toTap.delete(key)) missed.push(key);
  }
  return { tapped, missed };
}
