import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, contains, inContent, type Frame, type Point, type Viewport } from '../board/frames';
import type { AreaName, BoardTouch, Touchdown } from './touch';
import type { Scroller } from './useScroller';

const HOLD_MS = 250;
/** In points. A finger that moves less is tapping or holding. */
const SLOP = 5;
/** A swipe along the drawer may stray this far out of it and still be a swipe. */
const STRAY = 44;
const { KEY } = PointerType;
const NOWHERE = { x: 0, y: 0 };

export interface AreaGestureOptions extends Viewport {
  name: AreaName;
  scroller: Scroller;
  touch: BoardTouch;
  /** Where in the area's content something can be picked up, and the furthest that it scrolls. */
  contents: SharedValue<{ movable: Frame[]; maxScroll: number }>;
}

/**
 * Takes every drag in an area. One that starts on a player or a handle carries it, in any
 * direction, and any other scrolls. The drawer has no bare ground, so a swipe along it scrolls,
 * and picks its player up if it then heads for the rink.
 */
export function useAreaGesture(options: AreaGestureOptions) {
  const { name, viewport, axis, scroller, touch, contents } = options;
  const { active, finger, onLift, onRelease } = touch;
  const { offset, goal } = scroller;
  const down = useSharedValue<Touchdown>({ area: name, at: NOWHERE, within: NOWHERE });
  const scrolledFrom = useSharedValue(0);

  const pointOf = ({ x, y }: Point): Point => {
    'worklet';
    return { x: viewport.left + x, y: viewport.top + y };
  };
  const isOnPiece = () => {
    'worklet';
    return contents.get().movable.some((frame) => contains(frame, down.get().within));
  };
  const lift = () => {
    'worklet';
    active.set({ area: name, mode: 'carrying' });
    scheduleOnRN(onLift, down.get());
  };

  const follow = (pan: PanGesture, isHold: boolean) =>
    pan
      .maxPointers(1)
      .onBegin((event) => {
        'worklet';
        if (active.get()?.area === name) return;
        const at = pointOf(event);
        cancelAnimation(goal);
        scrolledFrom.set(offset.get());
        down.set({ area: name, at, within: inContent({ viewport, axis }, offset.get(), at) });
      })
      .onStart((event) => {
        'worklet';
        if (active.get() || event.pointerType === KEY) return;
        const [from, to] = [down.get().at, pointOf(event)];
        const heading = Math.abs(to.x - from.x) > Math.abs(to.y - from.y) ? 'x' : 'y';
        const isSwipe =
          name === 'drawer' && contents.get().maxScroll > 0 && !isHold && heading === axis;
        finger.set(to);
        if (isOnPiece() && !isSwipe) lift();
        else active.set({ area: name, mode: 'scrolling' });
      })
      .onUpdate((event) => {
        'worklet';
        const current = active.get();
        if (current?.area !== name) return;
        const point = pointOf(event);
        finger.set(point);
        if (current.mode === 'carrying') return;
        if (event[axis === 'x' ? 'y' : 'x'] < -STRAY && isOnPiece()) return lift();
        const wanted = scrolledFrom.get() + down.get().at[axis] - point[axis];
        goal.set(clamp(wanted, 0, contents.get().maxScroll));
      })
      .onEnd((event, wasLetGo) => {
        'worklet';
        const current = active.get();
        if (current?.area !== name) return;
        active.set(null);
        const velocity = -(axis === 'x' ? event.velocityX : event.velocityY);
        // A finger that stops as it lifts can report a speed in the other direction.
        const isFling =
          current.mode === 'scrolling' && velocity * (goal.get() - scrolledFrom.get()) > 0;
        if (isFling) goal.set(withDecay({ velocity, clamp: [0, contents.get().maxScroll] }));
        scheduleOnRN(onRelease, down.get(), wasLetGo ? pointOf(event) : undefined);
      });

  const hold = Gesture.Pan()
    .withTestId(`hold-${name}`)
    .activateAfterLongPress(HOLD_MS)
    .failOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP]);
  const slide = Gesture.Pan().withTestId(`slide-${name}`).minDistance(SLOP);
  return Gesture.Race(follow(hold, true), follow(slide, false));
}
