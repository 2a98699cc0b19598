import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type { Axis, Frame, Size } from './layout';

export interface Scroller {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
}

export function useScroller(): Scroller {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(ref);
  return useMemo(() => ({ ref, offset }), [ref, offset]);
}

/** In a browser, a touch that runs across the axis is then left to the drag. */
const PANS = { x: 'web:touch-pan-x', y: 'web:touch-pan-y' };

interface ViewportProps {
  testID: string;
  scroller: Scroller;
  frame: Frame;
  content: Partial<Size>;
  axis: Axis;
  overflows: boolean;
  children: ReactNode;
}

/** A scrolling part of the board, whose offset the UI thread can read. */
export function Viewport({
  testID,
  scroller: { ref, offset },
  frame,
  content,
  axis,
  overflows,
  children,
}: ViewportProps) {
  // A change of axis starts a new scroll view, at its beginning.
  useEffect(() => offset.set(0), [axis, offset]);
  return (
    <Animated.ScrollView
      key={axis}
      ref={ref}
      testID={testID}
      horizontal={axis === 'x'}
      scrollEnabled={overflows}
      indicatorStyle="white"
      style={{ position: 'absolute', ...frame }}
    >
      <View className={overflows ? PANS[axis] : 'web:touch-none'} style={content}>
        {children}
      </View>
    </Animated.ScrollView>
  );
}
