import { sum } from '../spans';
import type { Mark } from './marks';

/** The time between two marks. */
export interface Stretch {
  from: Mark;
  to: Mark;
  wallMs: number;
  playedMs: number;
}

export function shrink(stretches: readonly Stretch[], totalMs: number): number[] {
  const scale = totalMs / sum(stretches.map(({ playedMs }) => playedMs));
  return stretches.map(({ playedMs }) => playedMs * scale);
}
