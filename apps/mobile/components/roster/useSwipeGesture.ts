import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Far enough to uncover the whole label. */
const FULL_PULL = 110;
const SLOP = 12;

interface SwipeEvents {
  onBegin: () => void;
  onFullPull: () => void;
  /** The touch is over, whether or not it was a swipe. */
  onLeave: () => void;
  /** The row has slid back. */
  onRest: () => void;
}

/** A pull to the left. `offset` follows the finger. */
export function useSwipeGesture({ onBegin, onFullPull, onLeave, onRest }: SwipeEvents) {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .withTestId('swipe-roster')
    .activeOffsetX(-SLOP)
    .failOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(onBegin))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && translationX < -FULL_PULL) scheduleOnRN(onFullPull);
      offset.set(withTiming(0, { duration: 160 }, (isBack) => isBack && scheduleOnRN(onRest)));
    })
    .onFinalize(() => scheduleOnRN(onLeave));
  return { pan, offset };
}
