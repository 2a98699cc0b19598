import type { ReactNode } from 'react';

/** The part of a long screen that is out of view when it opens. A phone draws it with the rest. */
export const BelowTheFold = ({ children }: { children: ReactNode }) => children;
