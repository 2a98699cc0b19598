import { createContext, use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { useScrollsByItself } from '../../../platform/dragGuard';
import { Box } from '../../kit';
import type { Area, Frame } from '../board/frames';
import { useAreaGesture, type AreaGestureOptions } from './useAreaGesture';

/** Content goes round the gesture and the scroll view, so that a drop sets neither up again. */
const Content = createContext<ReactNode>(null);
const Outlet = () => use(Content);

function Scrolling({
  testID,
  name,
  viewport,
  axis,
  scroller,
  touch,
  contents,
}: AreaGestureOptions & { testID: string }) {
  const { ref } = scroller;
  const gesture = useAreaGesture({ name, viewport, axis, scroller, touch, contents });
  const scrollsByItself = useScrollsByItself();
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute" style={viewport}>
        <Animated.ScrollView
          ref={ref}
          testID={testID}
          horizontal={axis === 'x'}
          bounces={false}
          scrollEnabled={scrollsByItself}
        >
          <Outlet />
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
}

interface DragAreaProps extends Pick<AreaGestureOptions, 'name' | 'scroller' | 'touch'> {
  testID: string;
  area: Area;
  movable: Frame[];
  children: ReactNode;
}

/** A part of the board whose pieces can be dragged, and which scrolls if they don't fit. */
export function DragArea({
  testID,
  name,
  area,
  scroller,
  touch,
  movable,
  children,
}: DragAreaProps) {
  const { viewport, axis, maxScroll } = area;
  const contents = useSharedValue({ movable, maxScroll });
  useEffect(() => contents.set({ movable, maxScroll }), [movable, maxScroll, contents]);
  const width = viewport.width + (axis === 'x' ? maxScroll : 0);
  const height = viewport.height + (axis === 'y' ? maxScroll : 0);
  const content = (
    <Box className="dragged relative" style={{ width, height }}>
      {children}
    </Box>
  );
  return (
    <Content value={content}>
      <Scrolling
        testID={testID}
        name={name}
        viewport={viewport}
        axis={axis}
        scroller={scroller}
        touch={touch}
        contents={contents}
      />
    </Content>
  );
}
