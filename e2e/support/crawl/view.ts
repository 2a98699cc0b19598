import type { Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { SAMPLE_PLAYERS } from '../../../apps/api/src/demo/samplePlayers';

const CONTROLS =
  'button, a[href], [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
const DRAWING_MS = 250;
export const TYPED = { words: 'Extra', number: '7', email: 'extra@example.com' };

const NAMES = new RegExp(
  `\\b(${SAMPLE_PLAYERS.flatMap(({ fields }) => [fields.firstName, fields.lastName]).join('|')}|${TYPED.words})(?!\\p{L})`,
  'gu',
);

/** A label's first words, without what tells the rows of a list apart, so that one stands for all. */
const kindOf = (label: string) =>
  label
    .replace(/^[^\p{L}\d−+]+/u, '')
    .replace(NAMES, '#')
    .replace(/\b([A-Z\d]{4}-[A-Z\d]{4}|Game lines|Power play practice)\b|\d+/g, '#')
    .replace(/(?<=#).*|\n.*/s, '')
    .split(' ', 3)
    .join(' ');

export interface Control {
  label: string;
  /** Its screen, its sheet and its kind. */
  key: string;
  /** Among the elements that the page's last reading found. */
  index: number;
}

export interface View {
  screen: string;
  controls: Control[];
  /** Equal for two views that offer the same controls. */
  state: string;
}

function readPage(selector: string) {
  const dialog = document.querySelector('[aria-modal]');
  const elements = [...document.querySelectorAll<HTMLElement>(selector)];
  window['elementsRead'] = elements;
  const controls = elements.flatMap((element, index) =>
    element.checkVisibility() &&
    (dialog ?? document).contains(element) &&
    !element.closest('[inert], [aria-hidden=true], :disabled, [aria-disabled=true]')
      ? [{ label: element.ariaLabel ?? element.innerText, index }]
      : [],
  );
  const screen = localStorage['hlm/token']
    ? (new URLSearchParams(location.search).get('screen') ?? 'TeamList')
    : 'SignIn';
  return {
    screen,
    sheet: dialog?.ariaLabel ?? '',
    controls,
    isWaiting: window['openRequests'] > 0,
  };
}

/** The controls that can be tapped, once the page has stopped changing. */
export async function settledView(page: Page): Promise<View> {
  for (let before = ''; ; await sleep(30)) {
    const { screen, sheet, controls: found, isWaiting } = await page.evaluate(readPage, CONTROLS);
    const controls = found.map((control) => ({
      ...control,
      key: [screen, kindOf(sheet), kindOf(control.label)].join(' › '),
    }));
    const state = [...new Set(controls.map(({ key }) => key))].sort().join('\n');
    if (state && state === before && !isWaiting) return { screen, controls, state };
    before = state;
  }
}

/** Types into the empty fields in view, so that a form's buttons have something to save. */
export async function fillFields(page: Page) {
  await page.evaluate((typed) => {
    const setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')!.set!;
    for (const input of document.querySelectorAll('input')) {
      if (input.value || input.readOnly || /date|time/.test(input.type)) continue;
      const isNumber = /numeric|decimal/.test(input.inputMode);
      setValue.call(
        input,
        input.type === 'email' ? typed.email : isNumber ? typed.number : typed.words,
      );
      input.dispatchEvent(new Event('input', { bubbles: true }));
    }
  }, TYPED);
}

function bringIntoView(index: number) {
  const element: Element = window['elementsRead'][index];
  const before = element.getBoundingClientRect();
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  const point = { x: x + width / 2, y: y + height / 2 };
  return {
    point: element.contains(document.elementFromPoint(point.x, point.y)) ? point : null,
    hasScrolled: x !== before.x || y !== before.y,
  };
}

/** A point of the control that a finger can reach, or null if something covers it. */
export async function pointOn(page: Page, { index }: Control) {
  // A list that scrolls draws more rows, which push its footer away again.
  for (; ; await sleep(DRAWING_MS)) {
    const { point, hasScrolled } = await page.evaluate(bringIntoView, index);
    if (!hasScrolled) return point;
  }
}

/** Scrolls each list in view by half its height. False once none can go further. */
export async function scrollDown(page: Page): Promise<boolean> {
  const hasMoved = await page.evaluate(() =>
    [...document.querySelectorAll('[tabindex="0"]')]
      .map((list) => {
        const before = list.scrollTop;
        list.scrollTop += list.clientHeight / 2;
        return list.scrollTop > before;
      })
      .includes(true),
  );
  await sleep(DRAWING_MS);
  return hasMoved;
}

// `window.event` is set only while an event's handlers and their microtasks run, so a clock's tick
// or a server's answer is never taken for the effect of a touch.
export const WATCH_EFFECTS = `{
  window.effects = [];
  window.openRequests = 0;
  const note = (effect) => /^(pointer|touch|mouse|click)/.test(window.event?.type) && effects.push(effect);
  new MutationObserver(() => note('a change on the screen')).observe(document, {
    subtree: true, childList: true, characterData: true,
    attributeFilter: ['aria-label', 'aria-checked', 'aria-selected', 'aria-expanded', 'disabled'],
  });
  addEventListener('mousedown', (event) => setTimeout(() =>
    event.defaultPrevented || !event.target.closest('input, select, textarea') || effects.push('a field’s focus')), true);
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    note('a write to ' + key);
    setItem.call(this, key, value);
  };
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    note('a request');
    openRequests++;
    this.addEventListener('loadend', () => openRequests--);
    send.call(this, body);
  };
}`;

/** What touches have done since the last call. */
export const takeEffects = (page: Page): Promise<string[]> => page.evaluate('effects.splice(0)');
