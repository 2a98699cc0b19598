import type { ReactNode } from 'react';
import { useHasPainted } from '../hooks/useHasPainted';

/** When the app opens deep in the stack, as during a game, the screens beneath can wait a frame. */
export function TopScreenFirst({ isTop, children }: { isTop: boolean; children: ReactNode }) {
  return useHasPainted() || isTop ? children : null;
}
