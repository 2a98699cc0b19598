import { useEffect, useState, type RefObject } from 'react';
import { AccessibilityInfo, type View, type ViewStyle } from 'react-native';

const claimPointer = () => undefined;

/** On a phone, a gesture that activates takes the touch from scrolling and pressing by itself. */
export const useDragGuard = (_area: RefObject<View | null>): (() => void) => claimPointer;

/**
 * Whether a scroll view under a drag gesture may scroll by itself, which only a screen reader needs.
 * iOS gives a touch to the first recogniser that begins, and a finger that moves fast passes the
 * scroll view's threshold in the same event as the drag's (RNPanHandler.m, interactionsMoved).
 */
export function useScrollsByItself(): boolean {
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
    const listener = AccessibilityInfo.addEventListener('screenReaderChanged', setHasScreenReader);
    return () => listener.remove();
  }, []);
  return hasScreenReader;
}

export const MOVING_LAYER: ViewStyle = {};
