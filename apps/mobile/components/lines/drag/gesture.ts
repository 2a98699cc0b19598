import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Axis } from '../board/layout';
import { intentOf, SLOP, type Point } from './aim';
import type { Piece } from './pieces';

const HOLD_MS = 250;

/** Where a finger came down: in the window, and within the piece. */
export interface Touchdown {
  at: Point;
  grip: Point;
  isMouse: boolean;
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

/** A piece lifts when it is held, or as soon as it moves in a way that can't be a scroll. */
export function dragGesture(piece: Piece, hand: Hand, scrollAxis: Axis | undefined) {
  const { holding, touchdown, finger, onLift, onRelease } = hand;
  const { KEY, MOUSE } = PointerType;

  const carry = (pan: PanGesture) =>
    pan
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY, x, y, pointerType }) => {
        'worklet';
        const at = { x: absoluteX, y: absoluteY };
        if (!holding.get()) touchdown.set({ at, grip: { x, y }, isMouse: pointerType === MOUSE });
      })
      .onStart(({ absoluteX, absoluteY, x, y, pointerType }) => {
        'worklet';
        if (holding.get() || pointerType === KEY) return;
        holding.set(piece.id);
        finger.set({ x: absoluteX, y: absoluteY });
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

  const slide = Gesture.Pan()
    .withTestId(`slide-${piece.id}`)
    .manualActivation(true)
    .onTouchesMove(({ allTouches: [touch] }, state) => {
      'worklet';
      if (!touch || holding.get()) return;
      const { at, isMouse } = touchdown.get();
      const to = { x: touch.absoluteX, y: touch.absoluteY };
      const intent = intentOf(at, to, isMouse ? undefined : scrollAxis);
      if (intent === 'drag') state.activate();
      if (intent === 'scroll') state.fail();
    });

  return Gesture.Race(carry(hold), carry(slide));
}
