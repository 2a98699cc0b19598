import type { Player } from '@hlm/shared';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useDragGuard } from '../../platform/dragGuard';
import { attempt } from '../../stores/shell/feedback';
import { archivePlayer } from '../../stores/season/roster';
import { Box, Icon, Text } from '../kit';
import { useSwipeGesture } from './useSwipeGesture';

interface Swipe {
  onTouch: (player: Player) => void;
  slidingId: string | undefined;
  offset: SharedValue<number>;
}

const SwipeContext = createContext<Swipe | undefined>(undefined);

/** One gesture for all the rows in it. A gesture for each makes a roster much slower to open. */
export function SwipeArea({ children }: { children: ReactNode }) {
  const area = useRef<View>(null);
  const claimPointer = useDragGuard(area);
  const touched = useRef<Player>(undefined);
  const pulled = useRef<Player>(undefined);
  const [slidingId, setSlidingId] = useState<string>();
  const onTouch = (player: Player) => void (touched.current = player);
  const { pan, offset } = useSwipeGesture({
    onBegin() {
      claimPointer();
      // A second finger takes no row from the first.
      pulled.current = touched.current;
      setSlidingId(pulled.current?.id);
    },
    onFullPull: () => void attempt(() => pulled.current && archivePlayer(pulled.current)),
    onLeave: () => (touched.current = undefined),
    onRest: () => setSlidingId(undefined),
  });
  return (
    <SwipeContext value={{ onTouch, slidingId, offset }}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View ref={area} collapsable={false} className="flex-1">
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}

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

/** A row of a `SwipeArea`, which archives when it is pulled to the left and let go. */
export function SwipeToArchive({ player, children }: { player: Player; children: ReactNode }) {
  const swipe = use(SwipeContext);
  return (
    <Box className="swiped relative" onPointerDown={() => swipe?.onTouch(player)}>
      {children}
      {swipe?.slidingId === player.id && (
        <SlidingCopy offset={swipe.offset}>{children}</SlidingCopy>
      )}
    </Box>
  );
}
