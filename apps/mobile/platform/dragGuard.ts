import type { RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

/** On a phone, a gesture that activates takes the touch from scrolling and pressing by itself. */
export const GESTURES_STOP_SCROLLING: boolean = true;

const claimPointer = () => undefined;

export const useDragGuard = (_area: RefObject<View | null>): (() => void) => claimPointer;

export const MOVING_LAYER: ViewStyle = {};
