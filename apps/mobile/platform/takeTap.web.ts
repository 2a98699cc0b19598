import type { TouchEvent } from 'react';

/** A touch this soon after a scroll is there to stop it. */
const COASTING_MS = 150;

let scrolledAt = -Infinity;
let touch = { isPlain: false, isScroll: false };

const watch = (type: string, listener: (event: Event) => unknown) =>
  addEventListener(type, listener, { capture: true, passive: true });

watch('scroll', ({ timeStamp }) => (scrolledAt = timeStamp));
watch('touchstart', ({ timeStamp }) => {
  touch = { isPlain: timeStamp - scrolledAt > COASTING_MS, isScroll: false };
});
watch('touchmove', () => (touch.isPlain = false));
// A browser cancels the pointer of a touch that it takes for scrolling.
watch('pointercancel', () => (touch = { isPlain: false, isScroll: true }));

function isLiftedInside({ changedTouches, currentTarget }: TouchEvent): boolean {
  const { clientX = NaN, clientY = NaN } = changedTouches[0] ?? {};
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return clientX >= left && clientX <= right && clientY >= top && clientY <= bottom;
}

/**
 * Whether a touch that ends is surely a tap, which then needn't wait for the browser's mouse events
 * and click. As on a phone, a thumb that slides still taps, if it is within a `still` area.
 */
export function takeTap(event: TouchEvent): boolean {
  if (touch.isScroll || event.defaultPrevented) return false;
  const isTap =
    (touch.isPlain && event.cancelable && event.touches.length === 0) ||
    (!!event.currentTarget.closest('.still') && isLiftedInside(event));
  if (isTap && event.cancelable) event.preventDefault();
  return isTap;
}
