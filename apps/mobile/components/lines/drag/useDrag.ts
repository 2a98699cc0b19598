import type { Spots } from '@hlm/shared';
import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatest } from '../../../hooks/useLatest';
import { createPressGuard, DOUBLE_TAP_MS } from '../../../platform/doubleTaps';
import { useDragGuard } from '../../../platform/dragGuard';
import { hapticTick } from '../../../platform/haptics';
import { TILE_GAP } from '../board/drawerLayout';
import { centreOf, distance, nearestFrame, type Point } from '../board/frames';
import {
  dropAt,
  homeOf,
  liftedFrom,
  piecesIn,
  type Lifted,
  type Piece,
  type Scene,
} from './pieces';
import type { ActiveTouch, BoardTouch, Touchdown } from './touch';
import { useScroller } from './useScroller';

/** A slow or shaky tap starts a drag. Let go this soon and this near, it is still a tap. */
const TAP = { withinMs: 300, withinDistance: 16 };
const SPRING_BACK = { duration: 180, dampingRatio: 0.9 };

export interface Carried {
  lifted: Lifted;
  /** Where the finger came down, on the board. */
  from: Point;
  liftedAt: number;
}

interface DragOptions {
  scene: Scene;
  readOnly: boolean;
  onDrop: (patch: Spots) => void;
  onTap: (piece: Piece) => void;
}

function pieceUnder({ area, within }: Touchdown, scene: Scene): Piece | undefined {
  const pieces = piecesIn(area, scene);
  const frames = pieces.map(({ frame }) => frame);
  return pieces[nearestFrame(frames, within, TILE_GAP)]?.piece;
}

/** React hears of a lift and a release. All between them happens on the UI thread. */
export function useDrag(options: DragOptions) {
  const latest = useLatest(options);
  const rinkScroller = useScroller('y');
  const drawerScroller = useScroller(options.scene.drawer.axis);
  const active = useSharedValue<ActiveTouch | null>(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const boardRef = useRef<View>(null);
  const claimPointer = useDragGuard(boardRef);
  const [pressCounts] = useState(createPressGuard);
  const [carried, setCarried] = useState<Carried>();
  /** Unlike `carried`, this is up to date at once, and empty while a piece springs back. */
  const held = useRef<Carried>(undefined);

  const showHeld = () => setCarried(held.current);

  const onLift: BoardTouch['onLift'] = (down) => {
    const { scene } = latest.current;
    const piece = pieceUnder(down, scene);
    const lifted = piece && liftedFrom(piece, scene.placement.spots);
    if (!lifted) return;
    claimPointer();
    hapticTick();
    held.current = { lifted, from: down.at, liftedAt: Date.now() };
    showHeld();
  };

  const onRelease: BoardTouch['onRelease'] = (down, point) => {
    const { scene, onDrop, onTap } = latest.current;
    claimPointer();
    const released = held.current;
    held.current = undefined;
    const isBrief = !released || Date.now() - released.liftedAt < TAP.withinMs;
    if (point && isBrief && distance(down.at, point) < TAP.withinDistance) {
      showHeld();
      const piece = pieceUnder(down, scene);
      return piece && pressCounts(DOUBLE_TAP_MS) && onTap(piece);
    }
    if (!released) return;
    const scrolled = { rink: rinkScroller.offset.get(), drawer: drawerScroller.offset.get() };
    const patch = point ? dropAt(point, released.lifted, scene, scrolled.rink) : {};
    if (Object.keys(patch).length > 0) {
      showHeld();
      hapticTick();
      return onDrop(patch);
    }
    const home = homeOf(released.lifted, scene, scrolled);
    if (!home) return showHeld();
    finger.set(withSpring(centreOf(home), SPRING_BACK, () => scheduleOnRN(showHeld)));
  };

  const press = (piece: Piece) => {
    if (!held.current) latest.current.onTap(piece);
  };

  // A drag ends when the device turns, the page or the role changes, or its player leaves the roster.
  const { scene, readOnly } = options;
  const { viewport, formations } = scene.rink;
  const firstLabel = formations[0]?.label;
  const lifted = carried?.lifted;
  const hasLeft =
    lifted?.kind === 'player' &&
    !scene.placement.roster.some(({ id, archived }) => id === lifted.playerId && !archived);
  useEffect(
    () => () => {
      active.set(null);
      held.current = undefined;
      setCarried(undefined);
    },
    [active, viewport.width, firstLabel, readOnly, hasLeft],
  );

  const touch: BoardTouch = { active, finger, onLift, onRelease };
  return { boardRef, touch, rinkScroller, drawerScroller, carried, press };
}
