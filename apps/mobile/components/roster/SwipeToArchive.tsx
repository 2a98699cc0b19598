import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Text } from '../kit';

/** Far enough to uncover the whole label. */
const ARCHIVE_FROM = 110;
const SLOP = 12;

/**
 * A row that archives when it is pulled to the left and let go. The library's own swipeable
 * mounts six animated views a row, which a whole roster appearing at once can't afford.
 */
export function SwipeToArchive({
  onArchive,
  children,
}: {
  onArchive: () => void;
  children: ReactNode;
}) {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-SLOP)
        .failOffsetX(SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, wasReleased) => {
          if (wasReleased && translationX < -ARCHIVE_FROM) scheduleOnRN(onArchive);
          offset.set(withTiming(0, { duration: 160 }, () => scheduleOnRN(setIsSwiping, false)));
        }),
    [offset, onArchive],
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View className="absolute inset-0 flex-row items-center justify-end gap-2 bg-amber pr-4">
            <Icon name="archive" size={20} colour="page" />
            <Text variant="name" tone="page">
              Archive
            </Text>
          </View>
        )}
        {/* Out of reach during a swipe, or letting go of a mouse would also press the row. */}
        <Animated.View style={slide} pointerEvents={isSwiping ? 'none' : 'auto'}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
