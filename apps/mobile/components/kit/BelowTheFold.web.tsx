import { useDeferredValue, type ReactNode } from 'react';

/** Drawn just after the part that is in view. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
