import type { SharedValue } from 'react-native-reanimated';
import type { Point } from '../board/frames';

export type AreaName = 'rink' | 'drawer';

/** Where a finger came down. */
export interface Touchdown {
  area: AreaName;
  /** On the board. */
  at: Point;
  /** In the area's content. */
  within: Point;
}

/** The area whose gesture has the finger, and what it is doing with it. */
export interface ActiveTouch {
  area: AreaName;
  mode: 'carrying' | 'scrolling';
}

/** What the gestures of the rink and the drawer share. There is one drag at a time. */
export interface BoardTouch {
  active: SharedValue<ActiveTouch | null>;
  /** On the board. */
  finger: SharedValue<Point>;
  onLift: (down: Touchdown) => void;
  /** With no point, the gesture was interrupted. */
  onRelease: (down: Touchdown, point?: Point) => void;
}
