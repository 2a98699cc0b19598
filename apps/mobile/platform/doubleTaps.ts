// A double tap counts once. The first tap often puts another control under the finger, so the
// second is known by its place and time, whatever it lands on.

/** From the lift of one touch to the landing of the next. */
export const DOUBLE_TAP_MS = 350;
/** In points. It is less than the distance between the middles of two neighbouring controls. */
const DOUBLE_TAP_REACH = 40;

interface Landing {
  x: number;
  y: number;
  /** By the event's own stamp, which a busy screen doesn't delay. */
  at: number;
}

interface Touch extends Landing {
  isRepeat: boolean;
  /** By the device's clock. After this, a press is a keyboard's or a screen reader's. */
  pressesUntil: number;
}

const fingersDown = new Map<unknown, Touch>();
/** The touch that landed or lifted last, to which a press belongs. */
let newest: Touch | undefined;
/** The last touch that pressed a guarded control, or repeated one that did. */
let guarded: Touch | undefined;

/** Returns whether the touch repeats the last tap, and so must do nothing. */
export function touchLanded(finger: unknown, { x, y, at }: Landing): boolean {
  const isRepeat =
    guarded !== undefined &&
    at - guarded.at < DOUBLE_TAP_MS &&
    Math.hypot(x - guarded.x, y - guarded.y) < DOUBLE_TAP_REACH;
  newest = { x, y, at, isRepeat, pressesUntil: Infinity };
  fingersDown.set(finger, newest);
  if (isRepeat) guarded = newest;
  return isRepeat;
}

/** Also for a touch that a scroll or a drag took away. */
export function touchLifted(finger: unknown, at: number): void {
  newest = fingersDown.get(finger);
  fingersDown.delete(finger);
  if (!newest) return;
  newest.at = at;
  newest.pressesUntil = Math.min(newest.pressesUntil, performance.now() + DOUBLE_TAP_MS);
}

/** Makes the guard of one control, which says whether a press of it counts. */
export function createPressGuard(): (guardMs: number) => boolean {
  let lastPress: Touch | undefined;
  return (guardMs) => {
    const touch = newest;
    if (!touch || performance.now() > touch.pressesUntil) return true;
    touch.pressesUntil = -Infinity;
    if (touch.isRepeat || (lastPress && touch.at - lastPress.at < guardMs)) return false;
    lastPress = touch;
    guarded = guardMs > 0 ? touch : undefined;
    return true;
  };
}
