export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Moments are ISO 8601 text in UTC, so they compare as text. */
export const shifted = (moment: string, byMs: number): string =>
  new Date(Date.parse(moment) + byMs).toISOString();
