import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GESTURES_STOP_SCROLLING } from '../../../platform/dragGuard';
import type { Axis } from '../board/layout';
import { runsAlong, SLOP, type Point } from './aim';
import type { Piece } from './pieces';

const HOLD_MS = 250;

/** Where a finger came down: in the window, and within the piece. */
export interface Touchdown {
  at: Point;
  grip: Point;
}

/** What every piece's gesture shares. Points are in the window. */
export interface Hand {
  /** The id of the piece that is held. There is one drag at a time. */
  holding: SharedValue<string | null>;
  touchdown: SharedValue<Touchdown>;
  finger: SharedValue<Point>;
  /** `corner` is the piece's top left. */
  onLift: (piece: Piece, corner: Point, touchdown: Touchdown) => void;
  /** With no point, the gesture was interrupted. */
  onRelease: (point?: Point) => void;
}

function slideAcross(scrollAxis: Axis | undefined): PanGesture {
  const across: [number, number] = [-SLOP, SLOP];
  const along: [number, number] = [-2 * SLOP, 2 * SLOP];
  if (scrollAxis === 'x') return Gesture.Pan().activeOffsetY(across).failOffsetX(along);
  if (scrollAxis === 'y') return Gesture.Pan().activeOffsetX(across).failOffsetY(along);
  return Gesture.Pan().minDistance(SLOP);
}

/** A piece lifts when it is held, or as soon as it moves in a way that can't be a scroll. */
export function dragGesture(piece: Piece, hand: Hand, scrollAxis: Axis | undefined) {
  const { holding, touchdown, finger, onLift, onRelease } = hand;
  const { MOUSE } = PointerType;

  const carry = (pan: PanGesture) =>
    pan
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY, x, y }) => {
        'worklet';
        if (!holding.get()) touchdown.set({ at: { x: absoluteX, y: absoluteY }, grip: { x, y } });
      })
      .onStart(({ absoluteX, absoluteY, x, y, pointerType }) => {
        'worklet';
        if (holding.get()) return;
        const now = { x: absoluteX, y: absoluteY };
        const mayScroll = !GESTURES_STOP_SCROLLING && pointerType !== MOUSE;
        if (mayScroll && runsAlong(scrollAxis, touchdown.get().at, now)) return;
        holding.set(piece.id);
        finger.set(now);
        scheduleOnRN(onLift, piece, { x: absoluteX - x, y: absoluteY - y }, touchdown.get());
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        if (holding.get() === piece.id) finger.set({ x: absoluteX, y: absoluteY });
      })
      .onEnd(({ absoluteX, absoluteY }, wasLetGo) => {
        'worklet';
        if (holding.get() !== piece.id) return;
        holding.set(null);
        scheduleOnRN(onRelease, wasLetGo ? { x: absoluteX, y: absoluteY } : undefined);
      });

  const hold = Gesture.Pan()
    .withTestId(`hold-${piece.id}`)
    .activateAfterLongPress(HOLD_MS)
    .failOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP]);

  const slide = slideAcross(GESTURES_STOP_SCROLLING ? scrollAxis : undefined).withTestId(
    `slide-${piece.id}`,
  );

  return Gesture.Race(carry(hold), carry(slide));
}
