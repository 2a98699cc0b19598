import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { clamp, type RinkLayout } from '../board/layout';
import type { Scroller } from '../board/Viewport';
import { edgeSpeed, type Point } from './aim';

/** A drag that only crosses an edge, as from the drawer, leaves the rink where it is. */
const LINGER_MS = 150;
const LONGEST_FRAME_MS = 50;

/** Scrolls the rink while `aim`, a point of the board, stays near its top or bottom. */
export function useEdgeScroll(
  aim: DerivedValue<Point | null>,
  { ref, offset }: Scroller,
  { viewport, contentHeight }: RinkLayout,
): void {
  const lingeredMs = useSharedValue(0);
  const end = contentHeight - viewport.height;
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = aim.get();
    const speed = point ? edgeSpeed(viewport, point) : 0;
    const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    lingeredMs.set(speed === 0 ? 0 : lingeredMs.get() + elapsedMs);
    if (lingeredMs.get() < LINGER_MS) return;
    const next = clamp(offset.get() + Math.round(speed * elapsedMs), 0, end);
    if (next === offset.get()) return;
    offset.set(next);
    scrollTo(ref, 0, next, false);
  });
}
