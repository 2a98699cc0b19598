/**
 * A player's latest shift, linked to their earlier ones. The chain is never mutated, so a tap
 * costs the same late in a game as early. It holds no closed shift of no length, and no two
 * shifts that touch.
 */
export interface Stint {
  serial: number;
  period: number;
  startMs: number;
  endMs: number | null;
  previous: Stint | undefined;
  /** The length of all earlier shifts together. */
  earlierMs: number;
}

export interface ClockReading {
  period: number;
  clockMs: number;
}

/** Ice time up to `clockMs`, which matters only while the latest shift is open. */
export const iceTimeMs = (stint: Stint | undefined, clockMs: number): number =>
  stint ? stint.earlierMs + stint.startMs - (stint.endMs ?? clockMs) : 0;

export function stepOn(
  latest: Stint | undefined,
  { period, clockMs }: ClockReading,
  serial: number,
): Stint {
  if (latest?.period === period && latest.endMs === clockMs) return { ...latest, endMs: null };
  return {
    serial,
    period,
    startMs: clockMs,
    endMs: null,
    previous: latest,
    earlierMs: iceTimeMs(latest, clockMs),
  };
}

export const stepOff = (latest: Stint, clockMs: number): Stint | undefined =>
  latest.startMs === clockMs ? latest.previous : { ...latest, endMs: clockMs };

/** Closes the chain as though nothing had happened after the reading. */
export function cutAt(
  latest: Stint | undefined,
  { period, clockMs }: ClockReading,
): Stint | undefined {
  let stint = latest;
  while (stint?.period === period && stint.startMs <= clockMs) stint = stint.previous;
  if (stint?.period !== period) return stint;
  return { ...stint, endMs: Math.max(stint.endMs ?? clockMs, clockMs) };
}

/** Each chain's stints after the last one that both hold, oldest first. */
export function sinceParting(one: Stint | undefined, other: Stint | undefined): [Stint[], Stint[]] {
  const [ones, others]: [Stint[], Stint[]] = [[], []];
  while (one !== other) {
    if (one && one.serial >= (other?.serial ?? 0)) {
      ones.push(one);
      one = one.previous;
    } else if (other) {
      others.push(other);
      other = other.previous;
    }
  }
  return [ones.reverse(), others.reverse()];
}
