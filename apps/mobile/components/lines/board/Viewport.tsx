import { createContext, memo, use, useEffect, useMemo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedRef,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type { Axis, Frame } from './layout';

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

interface ScrollingProps {
  testID: string;
  scroller: Scroller;
  frame: Frame;
  axis: Axis;
  overflows: boolean;
}

/** Content goes round the scroll view, which is slow to render and needn't on each drop. */
const Content = createContext<ReactNode>(null);
const Outlet = () => use(Content);

const Scrolling = memo(function Scrolling(props: ScrollingProps) {
  const {
    testID,
    scroller: { ref, offset },
    frame,
    axis,
    overflows,
  } = props;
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
      <Outlet />
    </Animated.ScrollView>
  );
});

type ViewportProps = ScrollingProps & { content: ViewStyle; children: ReactNode };

/** A scrolling part of the board, whose offset the UI thread can read. */
export function Viewport({ content, children, ...scrolling }: ViewportProps) {
  const pans = scrolling.overflows ? PANS[scrolling.axis] : 'web:touch-none';
  return (
    <Content
      value={
        <View className={pans} style={content}>
          {children}
        </View>
      }
    >
      <Scrolling {...scrolling} />
    </Content>
  );
}
