import type { ReactNode } from 'react';
import { Box } from '../kit';

export interface SlicePlace {
  isFirst: boolean;
  isLast: boolean;
}

export const placeIn = (rows: readonly unknown[], index: number): SlicePlace => ({
  isFirst: index === 0,
  isLast: index === rows.length - 1,
});

/** One row's part of a card, for lists that draw only the rows in view. */
export function CardSlice({ isFirst, isLast, children }: SlicePlace & { children: ReactNode }) {
  const top = isFirst ? 'rounded-t-lg' : 'border-t-raised';
  const bottom = isLast ? 'rounded-b-lg border-b' : '';
  return (
    <Box className={`overflow-hidden border-x border-t border-edge bg-card ${top} ${bottom}`}>
      {children}
    </Box>
  );
}
