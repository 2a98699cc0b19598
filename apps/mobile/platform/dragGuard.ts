import type { RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

const claimPointer = () => undefined;

/** On a phone, a gesture that activates takes the touch from scrolling and pressing by itself. */
export const useDragGuard = (_area: RefObject<View | null>): (() => void) => claimPointer;

export const MOVING_LAYER: ViewStyle = {};
