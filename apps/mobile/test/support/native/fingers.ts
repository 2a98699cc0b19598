// Touches, as each system delivers them (RCTSurfaceTouchHandler.mm and JSTouchDispatcher.kt).
import { Platform } from 'react-native';
import { ancestorsOf, axisOf, scrollRange, viewAt, type Point } from './screen';
import { emit, isScrollView, type NativeView } from './shadowTree';
import { drawn } from './system';

/** How far a finger moves before a scroll view takes it. */
const SCROLL_SLOP = 10;
const CONTACT_MS = 60;

interface Finger extends Point {
  identifier: number;
  target: NativeView;
}

let down: Finger[] = [];
let nowMs = 0;
afterEach(() => void (down = []));

function send(type: string, finger: Finger) {
  const asTouch = ({ identifier, x, y, target }: Finger) => ({
    identifier,
    pageX: x,
    pageY: y,
    target: target.tag,
    timestamp: nowMs,
  });
  const touch = asTouch(finger);
  emit(finger.target, type, { ...touch, changedTouches: [touch], touches: down.map(asTouch) });
}

function takesSlides(view: NativeView, axis: 'x' | 'y'): boolean {
  if (!isScrollView(view) || view.props.scrollEnabled === false || axisOf(view) !== axis)
    return false;
  const { bounces = true, alwaysBounceHorizontal, alwaysBounceVertical } = view.props;
  const alwaysBounces = bounces && (axis === 'x' ? alwaysBounceHorizontal : alwaysBounceVertical);
  return scrollRange(view) > 0 || (Platform.OS === 'ios' && alwaysBounces);
}

function putDown(point: Point, afterMs = 2000) {
  nowMs += afterMs;
  // Android looks for a view only under the first finger.
  const target = (Platform.OS === 'android' && down[0]?.target) || viewAt(point)!;
  const identifier = [0, 1, 2].find((id) => down.every((other) => other.identifier !== id))!;
  const finger = { ...point, identifier, target };
  down.push(finger);
  send('topTouchStart', finger);

  async function end(type: string) {
    if (!down.includes(finger)) return;
    nowMs += CONTACT_MS;
    down = down.filter((other) => other !== finger);
    send(type, finger);
    await drawn();
  }

  return {
    lift: () => end('topTouchEnd'),
    async slide({ x = 0, y = 0 }) {
      Object.assign(finger, { x: point.x + x, y: point.y + y });
      const axis = Math.abs(x) > Math.abs(y) ? 'x' : 'y';
      const scrolls =
        Math.hypot(x, y) > SCROLL_SLOP &&
        ancestorsOf(target).some((view) => takesSlides(view, axis));
      if (scrolls) return end('topTouchCancel');
      send('topTouchMove', finger);
      await drawn();
    },
  };
}

/** Puts a finger down, `afterMs` after the last thing that any finger did. */
export async function land(point: Point, afterMs?: number) {
  const finger = putDown(point, afterMs);
  await drawn();
  return finger;
}

/** It lifts at once, since a long press goes by real time, which a busy machine would give it. */
export const tapAt = (point: Point, afterMs?: number) => putDown(point, afterMs).lift();
