import { useState } from 'react';
import { createPressGuard, DOUBLE_TAP_MS } from '../platform/doubleTaps';

/** A press handler for which a double tap is one tap. The kit's `Touchable` has it built in. */
export function useGuardedPress(onPress: () => unknown, guardMs = DOUBLE_TAP_MS): () => void {
  const [counts] = useState(createPressGuard);
  return () => {
    if (counts(guardMs)) onPress();
  };
}
