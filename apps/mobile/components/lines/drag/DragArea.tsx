import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import type { Frame } from '../board/frames';
import { useAreaGesture, type AreaGestureOptions } from './useAreaGesture';

interface DragAreaProps extends Omit<AreaGestureOptions, 'movable'> {
  testID: string;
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
  const { ref } = scroller;
  const movableFrames = useSharedValue(movable);
  useEffect(() => movableFrames.set(movable), [movable, movableFrames]);
  const gesture = useAreaGesture({ name, area, scroller, touch, movable: movableFrames });
  const width = viewport.width + (axis === 'x' ? maxScroll : 0);
  const height = viewport.height + (axis === 'y' ? maxScroll : 0);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute" style={viewport}>
        <Animated.ScrollView
          ref={ref}
          testID={testID}
          horizontal={axis === 'x'}
          scrollEnabled={maxScroll > 0}
          bounces={false}
        >
          <View className="web:touch-none" style={{ width, height }}>
            {children}
          </View>
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
}
