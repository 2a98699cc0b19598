import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { MOVING_LAYER } from '../../../platform/dragGuard';
import { Box } from '../../kit';
import { contains, distance, SLOP, zoneAt } from './aim';
import { LiftedCopy } from './LiftedCopy';
import { targetsOf, type Scene } from './pieces';
import type { Carried, DragControls } from './useDrag';
import { useEdgeScroll } from './useEdgeScroll';

const MOVING = { position: 'absolute', left: 0, top: 0, ...MOVING_LAYER } as const;

interface DragLayerProps {
  drag: DragControls;
  carried: Carried;
  scene: Scene;
}

/** Lies over the board during a drag: the lifted copy, and the light on its target. */
export function DragLayer({ drag, carried, scene }: DragLayerProps) {
  const { origin } = drag;
  const { holding, finger } = drag.hand;
  const { offset } = drag.rink;
  const { at, grip, lifted, size } = carried;
  const { viewport } = scene.layout.rink;
  const { zones, drawer } = targetsOf(lifted, scene);

  // A piece that is only held aims at nothing, so lifting one near an edge scrolls nothing.
  const aim = useDerivedValue(() => {
    const { x, y } = finger.get();
    const isAiming = holding.get() !== null && distance(at, { x, y }) >= SLOP;
    return isAiming ? { x: x - origin.get().x, y: y - origin.get().y } : null;
  });
  useEdgeScroll(aim, drag.rink, scene.layout.rink);

  const onZone = useAnimatedStyle(() => {
    const point = aim.get();
    const frame = point && zoneAt(zones, viewport, offset.get(), point)?.frame;
    if (!frame) return { opacity: 0 };
    const transform = [{ translateX: frame.left }, { translateY: frame.top - offset.get() }];
    return { opacity: 1, transform };
  });
  const onDrawer = useAnimatedStyle(() => {
    const point = aim.get();
    return { opacity: point && drawer && contains(drawer, point) ? 1 : 0 };
  });
  const underFinger = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - origin.get().x - grip.x },
      { translateY: finger.get().y - origin.get().y - grip.y },
    ],
  }));

  const { width, height } = zones[0]?.frame ?? size;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <View className="absolute overflow-hidden" style={viewport}>
        <Animated.View testID="target-light" style={[MOVING, { width, height }, onZone]}>
          <Box className="absolute -inset-1 rounded-lg border-2 border-teal bg-teal/25" />
        </Animated.View>
      </View>
      <Animated.View testID="drawer-light" style={[MOVING, scene.layout.drawer.frame, onDrawer]}>
        <Box className="flex-1 rounded-xl border-2 border-teal bg-teal/15" />
      </Animated.View>
      <Animated.View testID="lifted" style={[MOVING, size, underFinger]}>
        <LiftedCopy lifted={lifted} lineup={scene.lineup} />
      </Animated.View>
    </View>
  );
}
