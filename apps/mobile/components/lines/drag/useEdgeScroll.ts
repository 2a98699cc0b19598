import { useFrameCallback, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { clamp, type Area, type Frame, type Point } from '../board/frames';
import type { Scroller } from './useScroller';

const EDGE_BAND = 36;
/** How far a finger must have come toward an edge, so that a drag along it scrolls nothing. */
const APPROACH = 24;
/** A drag that only crosses an edge, as to the drawer, leaves the rink where it is. */
const LINGER_MS = 250;
const TOP_SPEED_PER_MS = 0.6;
const LONGEST_FRAME_MS = 50;

/** Points to scroll each millisecond: faster nearer an edge, and none over the drawer. */
function edgeSpeed(viewport: Frame, { x, y }: Point, highest: number, lowest: number): number {
  'worklet';
  const bottom = viewport.top + viewport.height;
  if (x >= viewport.left + viewport.width || y >= bottom) return 0;
  const depth = (gap: number, approach: number) =>
    approach < APPROACH ? 0 : clamp(1 - gap / EDGE_BAND, 0, 1);
  return (depth(bottom - y, y - highest) - depth(y - viewport.top, lowest - y)) * TOP_SPEED_PER_MS;
}

/** Scrolls the rink while `aim`, a point of the board that set out `from`, presses on its top or bottom. */
export function useEdgeScroll(
  aim: DerivedValue<Point | null>,
  from: Point,
  { offset, goal }: Scroller,
  { viewport, maxScroll }: Area,
): void {
  const lingeredMs = useSharedValue(0);
  const highest = useSharedValue(from.y);
  const lowest = useSharedValue(from.y);
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = aim.get();
    if (!point || maxScroll === 0) return;
    highest.set(Math.min(highest.get(), point.y));
    lowest.set(Math.max(lowest.get(), point.y));
    const speed = edgeSpeed(viewport, point, highest.get(), lowest.get());
    const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    lingeredMs.set(speed === 0 ? 0 : lingeredMs.get() + elapsedMs);
    if (lingeredMs.get() < LINGER_MS) goal.set(offset.get());
    else goal.set(clamp(goal.get() + speed * elapsedMs, 0, maxScroll));
  });
}
