import type { Player } from '@hlm/shared';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHasPainted } from '../../hooks/useHasPainted';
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

interface GripProps {
  player: Player;
  offset: SharedValue<number>;
  setIsSwiping: (isSwiping: boolean) => void;
}

function Grip({ player, offset, setIsSwiping }: GripProps) {
  const area = useRef<View>(null);
  const claimPointer = useDragGuard(area);
  const pan = useMemo(() => {
    const archive = () => void attempt(() => archivePlayer(player));
    const begin = () => {
      claimPointer();
      setIsSwiping(true);
    };
    return Gesture.Pan()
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
  }, [claimPointer, offset, player, setIsSwiping]);
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View ref={area} collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}

interface SwipeToArchiveProps {
  player: Player;
  drawRow: (grip?: ReactNode) => ReactNode;
}

/**
 * A row that archives when it is pulled to the left and let go. The library's own swipeable
 * mounts six animated views a row, which a whole roster appearing at once can't afford.
 */
export function SwipeToArchive({ player, drawRow }: SwipeToArchiveProps) {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const grip = useHasPainted() && (
    <Grip player={player} offset={offset} setIsSwiping={setIsSwiping} />
  );
  return (
    <>
      {drawRow(grip)}
      {isSwiping && <SlidingCopy offset={offset}>{drawRow()}</SlidingCopy>}
    </>
  );
}
