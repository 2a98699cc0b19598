/** The two clocks are never read at quite the same moment. */
const LEAST_JUMP_MS = 500;
/** A waking app may read the time this long before it hears that it is back in front. */
const WAKING_MS = 2000;

/**
 * Tells when the time of day was changed, by a clock that can't be set. That clock stops while a
 * phone sleeps, so any gain on it that was made out of sight is taken for time that really passed.
 */
export class ClockJumps {
  private last?: { wallMs: number; steadyMs: number };
  private gain = { byMs: 0, steadyMs: -Infinity };
  private isInFront = true;

  constructor(private readonly steadyClock: () => number) {}

  /** How far the time of day has jumped since the last call. */
  since(wallMs: number): number {
    const steadyMs = this.steadyClock();
    const last = this.last ?? { wallMs, steadyMs };
    this.last = { wallMs, steadyMs };
    const byMs = Math.round(wallMs - last.wallMs - (steadyMs - last.steadyMs));
    if (Math.abs(byMs) < LEAST_JUMP_MS || (byMs > 0 && !this.isInFront)) return 0;
    if (byMs > 0) this.gain = { byMs, steadyMs };
    return byMs;
  }

  /** Returns how much sleep was taken for a jump, when the app heard of it only on waking. */
  setInFront(isInFront: boolean): number {
    this.isInFront = isInFront;
    if (!isInFront) return 0;
    const { byMs, steadyMs } = this.gain;
    this.gain = { byMs: 0, steadyMs: -Infinity };
    return this.steadyClock() - steadyMs <= WAKING_MS ? byMs : 0;
  }
}
