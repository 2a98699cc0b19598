import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { MOVING_LAYER } from '../../../platform/dragGuard';
import { Box } from '../../kit';
import { contains, type Area } from '../board/frames';
import { LiftedCopy, shapeOf } from './LiftedCopy';
import { frameAimedAt, targetsOf, type Scene } from './pieces';
import type { BoardTouch } from './touch';
import type { Carried } from './useDrag';
import { useEdgeScroll } from './useEdgeScroll';
import type { Scroller } from './useScroller';

const MOVING = { position: 'absolute', left: 0, top: 0, ...MOVING_LAYER } as const;

interface DragLayerProps {
  touch: BoardTouch;
  scroller: Scroller;
  carried: Carried;
  scene: Scene;
}

/** Lies over the board during a drag: the lifted copy, and the light on its target. */
export function DragLayer({ touch, scroller, carried, scene }: DragLayerProps) {
  const { active, finger } = touch;
  const { offset } = scroller;
  const { lifted } = carried;
  const { viewport, axis, maxScroll } = scene.rink;
  const rink: Area = { viewport, axis, maxScroll };
  const frames = targetsOf(lifted, scene).map(({ frame }) => frame);
  const drawer = scene.drawer.frame;
  const mayTakeOff = lifted.kind === 'player' && !!lifted.from;
  const { x, y, ...size } = shapeOf(lifted);

  const aim = useDerivedValue(() => (active.get() ? finger.get() : null));
  useEdgeScroll(aim, carried.from, scroller, rink);

  const onTarget = useAnimatedStyle(() => {
    const point = aim.get();
    const frame = point && frames[frameAimedAt(frames, rink, offset.get(), point)];
    if (!frame) return { opacity: 0 };
    const transform = [{ translateX: frame.left }, { translateY: frame.top - offset.get() }];
    return { opacity: 1, transform };
  });
  const onDrawer = useAnimatedStyle(() => {
    const point = aim.get();
    return { opacity: point && mayTakeOff && contains(drawer, point) ? 1 : 0 };
  });
  const underFinger = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x - x }, { translateY: finger.get().y - y }],
  }));

  const { width, height } = frames[0] ?? size;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <View className="absolute overflow-hidden" style={viewport}>
        <Animated.View testID="target-light" style={[MOVING, { width, height }, onTarget]}>
          <Box className="absolute -inset-1.5 rounded-xl border-[3px] border-teal bg-teal/30" />
        </Animated.View>
      </View>
      <Animated.View testID="drawer-light" style={[MOVING, drawer, onDrawer]}>
        <Box className="flex-1 rounded-xl border-2 border-teal bg-teal/15" />
      </Animated.View>
      <Animated.View testID="lifted" style={[MOVING, size, underFinger]}>
        <LiftedCopy lifted={lifted} placement={scene.placement} />
      </Animated.View>
    </View>
  );
}
