import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

const CLOSING_DISTANCE = 80;

/** `handle` goes on the view that is dragged, and `offset` is how far down the sheet is pulled. */
export function useDragToClose(onClose: () => void) {
  const [offset] = useState(() => new Animated.Value(0));
  const startY = useRef(0);
  const pulled = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - startY.current);
  const handle: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => void (startY.current = nativeEvent.pageY),
    onResponderMove: (event) => offset.setValue(pulled(event)),
    onResponderTerminate: () => offset.setValue(0),
    onResponderRelease(event) {
      // It goes back first, since closing may only ask a question.
      offset.setValue(0);
      if (pulled(event) >= CLOSING_DISTANCE) onClose();
    },
  };
  return { offset, handle };
}
