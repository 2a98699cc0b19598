import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { touchLanded, touchLifted } from '../../platform/doubleTaps';
import { thumbLifted, thumbsLanded, type NativeElement } from '../../platform/thumbs';

function lift({ nativeEvent }: GestureResponderEvent): void {
  for (const finger of nativeEvent.changedTouches) {
    touchLifted(finger.identifier, finger.timestamp);
    thumbLifted(finger);
  }
}

const cancel = ({ nativeEvent }: GestureResponderEvent): void =>
  nativeEvent.changedTouches.forEach(({ identifier, timestamp }) =>
    touchLifted(identifier, timestamp),
  );

/** Sees every touch first, and keeps for itself the second of a double tap, and taps that overlap. */
export function TouchWatcher({ children }: { children: ReactNode }) {
  const root = useRef<View & NativeElement>(null);
  const land = ({ nativeEvent }: GestureResponderEvent) => {
    const repeats = nativeEvent.changedTouches.map(({ identifier, pageX, pageY, timestamp }) =>
      touchLanded(identifier, { x: pageX, y: pageY, at: timestamp }),
    );
    const overlaps = root.current !== null && thumbsLanded(nativeEvent, root.current);
    return overlaps || (repeats.includes(true) && nativeEvent.touches.length === 1);
  };
  return (
    <View
      ref={root}
      className="flex-1"
      onStartShouldSetResponderCapture={land}
      // A view that already has the touches isn't asked about another.
      onResponderStart={land}
      onTouchEnd={lift}
      onTouchCancel={cancel}
    >
      {children}
    </View>
  );
}
