import type { SlotsPatch } from '@hlm/shared';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatest } from '../../../hooks/useLatest';
import { useDragGuard } from '../../../platform/dragGuard';
import { hapticTick } from '../../../platform/haptics';
import type { Size } from '../board/layout';
import { useScroller, type Scroller } from '../board/Viewport';
import { distance, SLOP, type Point } from './aim';
import type { Hand, Touchdown } from './gesture';
import { dropAt, homeOf, liftedFrom, type Lifted, type Piece, type Scene } from './pieces';

/** A slow or shaky tap lifts its piece. Let go this soon and this near, it is still a tap. */
const TAP = { withinMs: 300, withinDistance: 2 * SLOP };
const SPRING_BACK = { duration: 180, dampingRatio: 0.9 };
const NOWHERE = { x: 0, y: 0 };

export interface Carried extends Touchdown {
  piece: Piece;
  lifted: Lifted;
  size: Size;
  liftedAt: number;
}

/** The same object for the board's whole life, so that pieces needn't redraw. */
export interface DragControls {
  hand: Hand;
  rink: Scroller;
  drawer: Scroller;
  /** The board's top left in the window. */
  origin: SharedValue<Point>;
  press: (piece: Piece) => void;
  /** Sends the piece home, if it is the one that is held. */
  abandon: (pieceId: string | null) => void;
}

interface DragOptions {
  board: RefObject<View | null>;
  scene: Scene;
  onDrop: (patch: SlotsPatch) => void;
  onTap: (piece: Piece) => void;
}

/** React hears of a lift and a release. All between them happens on the UI thread. */
export function useDrag({ board, ...options }: DragOptions) {
  const latest = useLatest(options);
  const claimPointer = useDragGuard(board);
  const rink = useScroller();
  const drawer = useScroller();
  const holding = useSharedValue<string | null>(null);
  const touchdown = useSharedValue<Touchdown>({ at: NOWHERE, grip: NOWHERE });
  const finger = useSharedValue(NOWHERE);
  const origin = useSharedValue(NOWHERE);
  const [carried, setCarried] = useState<Carried>();
  const held = useRef<Carried>(undefined);
  const boardTop = useRef(0);

  const putDown = useCallback(() => setCarried(held.current), []);

  const drag = useMemo((): DragControls => {
    const scrolled = () => ({ rink: rink.offset.get(), drawer: drawer.offset.get() });

    const onLift: Hand['onLift'] = (piece, corner, down) => {
      const { scene } = latest.current;
      const lifted = liftedFrom(piece, scene.lineup.slots);
      const home = lifted && homeOf(lifted, scene, scrolled());
      if (!home) return;
      claimPointer();
      hapticTick();
      // Taken from the touch itself, since gestures and views can disagree about the status bar.
      origin.set({ x: corner.x - home.left, y: corner.y - home.top });
      board.current?.measureInWindow((_, top) => (boardTop.current = top));
      const size = { width: home.width, height: home.height };
      held.current = { ...down, piece, lifted, size, liftedAt: Date.now() };
      setCarried(held.current);
    };

    const onRelease: Hand['onRelease'] = (point) => {
      const released = held.current;
      if (!released) return;
      held.current = undefined;
      const { piece, lifted, at, grip, liftedAt } = released;
      const { scene, onDrop, onTap } = latest.current;
      const home = homeOf(lifted, scene, scrolled());
      if (!home) return putDown();
      if (
        point &&
        distance(at, point) < TAP.withinDistance &&
        Date.now() - liftedAt < TAP.withinMs
      ) {
        putDown();
        return onTap(piece);
      }
      const { x, y } = origin.get();
      const patch = point
        ? dropAt({ x: point.x - x, y: point.y - y }, lifted, scene, scrolled())
        : {};
      if (Object.keys(patch).length > 0) {
        putDown();
        hapticTick();
        return onDrop(patch);
      }
      const rest = { x: x + home.left + grip.x, y: y + home.top + grip.y };
      finger.set(withSpring(rest, SPRING_BACK, () => scheduleOnRN(putDown)));
    };

    return {
      hand: { holding, touchdown, finger, onLift, onRelease },
      rink,
      drawer,
      origin,
      press(piece) {
        if (!held.current) latest.current.onTap(piece);
      },
      abandon(pieceId) {
        if (held.current?.piece.id !== pieceId) return;
        holding.set(null);
        onRelease();
      },
    };
  }, [board, claimPointer, drawer, finger, holding, latest, origin, putDown, rink, touchdown]);

  // Once the device has turned, the finger is no longer over what it was aiming at.
  const { layout } = options.scene;
  const { width } = layout.rink.viewport;
  useEffect(() => drag.abandon(holding.get()), [drag, holding, width]);

  // A notice that appears mid-drag pushes the board down.
  useEffect(() => {
    if (!held.current) return;
    board.current?.measureInWindow((_, top) => {
      const { x, y } = origin.get();
      origin.set({ x, y: y + top - boardTop.current });
      boardTop.current = top;
    });
  }, [board, layout, origin]);

  return { drag, carried };
}
