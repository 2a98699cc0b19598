import { GROUPS, type Group, type LineKey } from '../lines/slots';
import type { Bench } from '../schemas/session';
import type { ClockReading, Stint } from './stints';

export type OnIce = Bench['onIce'];

/** A game just after one of its taps. */
export interface GameState extends Bench, ClockReading {
  /** When the clock read `clockMs`. */
  at: number;
  running: boolean;
  endedAt: number | null;
  /** The clock's last reading in each finished period. */
  periodEndsMs: number[];
  /** The line sent last in each group, and the reading in this period since which it counts. */
  sent: Record<Group, { line: LineKey; clockMs: number }>;
  stints: Record<string, Stint | undefined>;
  nextSerial: number;
  /** This period's latest change of who is on the ice. */
  latestChange?: { clockMs: number; outgoing: string[]; incoming: string[]; sentGroup?: Group };
}

export const playersOnIce = (onIce: OnIce): string[] =>
  GROUPS.flatMap((group) => onIce[group]).filter((playerId) => playerId !== null);

export const mapGroups = <T>(valueOf: (group: Group) => T): Record<Group, T> => ({
  F: valueOf('F'),
  D: valueOf('D'),
  G: valueOf('G'),
});

const clockMsAt = (state: GameState, at: number): number =>
  state.running ? Math.max(0, state.clockMs - Math.max(0, at - state.at)) : state.clockMs;

/** The game at a later time with no tap between. The clock stops by itself at 0:00. */
export function advance(state: GameState, at: number): GameState {
  const clockMs = clockMsAt(state, at);
  return { ...state, at, clockMs, running: state.running && clockMs > 0 };
}
