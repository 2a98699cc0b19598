import fc from 'fast-check';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
export const SEEDS = Array.from(
  { length: Number(process.env.SEEDS ?? 10) },
  (_, index) => FIRST_SEED + index,
);

const ROLLS = 4000;

/** Seeded choices. */
export function diceFor(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: ROLLS });
  let next = 0;
  const below = (limit: number) => rolls[next++ % ROLLS] % limit;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    oneOf: <T>(values: readonly T[]): T => values[below(values.length || 1)],
  };
}

export type Dice = ReturnType<typeof diceFor>;
