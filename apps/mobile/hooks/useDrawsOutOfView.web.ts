import { useDeferredValue } from 'react';

/** False for the first frame, which then has only what is in view to lay out. */
export const useDrawsOutOfView = (): boolean => useDeferredValue(true, false);
