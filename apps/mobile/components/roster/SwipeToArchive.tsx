import type { Player } from '@hlm/shared';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDragGuard } from '../../platform/dragGuard';
import { attempt } from '../../stores/feedback';
import { archivePlayer } from '../../stores/roster';
import { Box, Icon, Text } from '../kit';

/** Far enough to uncover the whole label. */
const ARCHIVE_FROM = 110;
const SLOP = 12;

/** Covers the row during a swipe, so that rows at rest hold nothing animated. */
function SlidingCopy({ offset, children }: { offset: SharedValue<number>; children: ReactNode }) {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 bg-amber">
      <Box className="absolute inset-0 flex-row items-center justify-end gap-2 pr-4">
        <Icon name="archive" size={20} colour="page" />
        <Text variant="name" tone="page">
          Archive
        </Text>
      </Box>
      <Animated.View style={slide}>{children}</Animated.View>
    </View>
  );
}

/**
 * A row that archives when it is pulled to the left and let go. ReanimatedSwipeable mounts two
 * gestures and six animated views a row, which makes a roster much slower to open.
 */
export function SwipeToArchive({ player, children }: { player: Player; children: ReactNode }) {
  const area = useRef<View>(null);
  const claimPointer = useDragGuard(area);
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const archive = () => void attempt(() => archivePlayer(player));
  const begin = () => {
    claimPointer();
    setIsSwiping(true);
  };
  const pan = Gesture.Pan()
    .withTestId(`swipe-${player.id}`)
    .activeOffsetX(-SLOP)
    .failOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(begin))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && translationX < -ARCHIVE_FROM) scheduleOnRN(archive);
      offset.set(
        withTiming(0, { duration: 160 }, (isBack) => isBack && scheduleOnRN(setIsSwiping, false)),
      );
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View ref={area} collapsable={false}>
        {children}
        {isSwiping && <SlidingCopy offset={offset}>{children}</SlidingCopy>}
      </View>
    </GestureDetector>
  );
}
