import { LIMITS } from '../limits';

/** The places of dressed players who have no slot: S1, S2 and so on. They differ only in order. */
export type SpareKey = `S${number}`;

export const SPARE_KEYS = Array.from(
  { length: LIMITS.spares },
  (_, index): SpareKey => `S${index + 1}`,
);

/** Who holds each. One that is missing or null is open. */
export type SpareSpots = Partial<Record<SpareKey, string | null>>;

export const isSpare = (spot: string): spot is SpareKey => spot.startsWith('S');
