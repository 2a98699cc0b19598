// Taps that overlap all count. React Native has one responder at a time, so a second Pressable is
// never asked (ResponderEventPlugin), and Android sends every finger's events to the view under the
// first (JSTouchDispatcher.kt). So while two are down, controls are found by their place.
import type { NativeTouchEvent } from 'react-native';

/** The part of React Native's element API that is used here. */
export interface NativeElement {
  children: Iterable<NativeElement>;
  getBoundingClientRect(): { left: number; top: number; right: number; bottom: number };
}

export interface Control {
  /** Screens that another covers stay mounted, in the same place. */
  isInView(): boolean;
  press(): void;
}

type Finger = Pick<NativeTouchEvent, 'identifier' | 'pageX' | 'pageY'>;

/** In points. Fingers that travel further are scrolling. */
const LONGEST_SLIDE = 24;

export const controls = new WeakMap<object, Control>();
const taps = new Map<Finger['identifier'], { from: Finger; element?: NativeElement }>();

/** The topmost control under a finger. What has scrolled out of its parent is not under it. */
function controlUnder(finger: Finger, element: NativeElement): NativeElement | undefined {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  const { pageX, pageY } = finger;
  if (pageX < left || pageX >= right || pageY < top || pageY >= bottom) return undefined;
  if (controls.get(element)?.isInView()) return element;
  for (const child of [...element.children].reverse()) {
    const found = controlUnder(finger, child);
    if (found) return found;
  }
  return undefined;
}

/** Returns whether the fingers that are down are now followed here, and no Pressable should be. */
export function thumbsLanded({ touches, changedTouches }: NativeTouchEvent, root: NativeElement) {
  if (touches.length < 2) taps.clear();
  if (touches.length < 2 || !changedTouches.some((finger) => controlUnder(finger, root)))
    return false;
  for (const from of touches) {
    if (!taps.has(from.identifier))
      taps.set(from.identifier, { from, element: controlUnder(from, root) });
  }
  return true;
}

export function thumbLifted({ identifier, pageX, pageY }: Finger): void {
  const tap = taps.get(identifier);
  taps.delete(identifier);
  if (!tap?.element) return;
  if (Math.hypot(pageX - tap.from.pageX, pageY - tap.from.pageY) < LONGEST_SLIDE)
    controls.get(tap.element)?.press();
}
