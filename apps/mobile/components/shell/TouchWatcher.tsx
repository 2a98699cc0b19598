import type { ReactNode } from 'react';
import { View } from 'react-native';
import { touchLanded, touchLifted } from '../../platform/doubleTaps';

/** Sees every touch first, and keeps the second of a double tap for itself. */
export const TouchWatcher = ({ children }: { children: ReactNode }) => (
  <View
    testID="touch-watcher"
    className="flex-1"
    onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY, timestamp } }) =>
      touchLanded({ x: pageX, y: pageY, at: timestamp })
    }
    onTouchEnd={({ nativeEvent }) => touchLifted(nativeEvent.timestamp)}
  >
    {children}
  </View>
);
