import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type { Axis } from '../board/frames';

export interface Scroller {
  ref: AnimatedRef<Animated.ScrollView>;
  /** Where it is, also after a mouse wheel or a screen reader has moved it. */
  offset: SharedValue<number>;
  /** Set or animate this to scroll. */
  goal: SharedValue<number>;
}

export function useScroller(axis: Axis): Scroller {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(ref);
  const goal = useSharedValue(0);
  useAnimatedReaction(
    () => goal.get(),
    (to, from) => {
      if (from !== null && to !== from)
        scrollTo(ref, axis === 'x' ? to : 0, axis === 'y' ? to : 0, false);
    },
  );
  return { ref, offset, goal };
}
