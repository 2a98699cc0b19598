import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export interface Rate {
  max: number;
  timeWindow: number;
}

/** A rink's Wi-Fi puts everyone behind one network address, so the tight limits are per person. */
export const RATES = {
  /** For each account, or each network address before sign-in. */
  requests: { max: 12_000, timeWindow: MINUTE_MS },
  signInsFromNetwork: { max: 600, timeWindow: MINUTE_MS },
  codesFromNetwork: { max: 300, timeWindow: HOUR_MS },
  wrongPasswordsFromNetwork: { max: 10, timeWindow: 15 * MINUTE_MS },
  wrongPasswords: { max: 100, timeWindow: HOUR_MS },
  codes: { max: 5, timeWindow: 15 * MINUTE_MS },
  codesADay: { max: 20, timeWindow: DAY_MS },
  wrongInvites: { max: 20, timeWindow: 15 * MINUTE_MS },
} satisfies Record<string, Rate>;

export type Rates = typeof RATES;
