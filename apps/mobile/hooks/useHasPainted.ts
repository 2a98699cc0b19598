import { useDeferredValue } from 'react';

/** False for a component's first frame, so that gestures and what is out of view can follow it. */
export const useHasPainted = (): boolean => useDeferredValue(true, false);
