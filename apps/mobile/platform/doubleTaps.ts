// A double tap counts once. The first tap often puts another control under the finger, so the
// second is known by its place and time, whatever it lands on.

/** From the lift of one touch to the landing of the next. */
export const DOUBLE_TAP_MS = 350;
/** In points. It is less than the distance between the middles of two neighbouring controls. */
const DOUBLE_TAP_REACH = 40;

export interface Touch {
  x: number;
  y: number;
  /** By the event's own stamp, which a busy screen doesn't delay. */
  at: number;
}

let newest: (Touch & { isRepeat: boolean; hasPressed?: boolean }) | undefined;
/** The last touch that pressed a guarded control, or repeated one that did. */
let guarded: Touch | undefined;

/** Returns whether the touch repeats the last tap, and so must do nothing. */
export function touchLanded({ x, y, at }: Touch): boolean {
  const isRepeat =
    guarded !== undefined &&
    at - guarded.at < DOUBLE_TAP_MS &&
    Math.hypot(x - guarded.x, y - guarded.y) < DOUBLE_TAP_REACH;
  newest = { x, y, at, isRepeat };
  if (isRepeat) guarded = newest;
  return isRepeat;
}

export function touchLifted(at: number): void {
  if (newest) newest.at = at;
}

export function keyPressed(): void {
  newest = undefined;
}

/** Makes the guard of one control, which says whether a press of it counts. */
export function createPressGuard(): (guardMs: number) => boolean {
  let lastPress: Touch | undefined;
  return (guardMs) => {
    const touch = newest;
    // A keyboard or a screen reader presses with no touch.
    if (!touch || touch.hasPressed) return true;
    touch.hasPressed = true;
    if (touch.isRepeat || (lastPress && touch.at - lastPress.at < guardMs)) return false;
    lastPress = touch;
    guarded = guardMs > 0 ? touch : undefined;
    return true;
  };
}
