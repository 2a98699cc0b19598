import { groupBy, sum } from '@hlm/shared';
import type { GameScript, Totals } from './schema';

/** How close played totals come to the scripts' `truth`, over all of their skaters. */
export function accuracyOf(played: readonly { script: GameScript; totals: Totals }[]) {
  const skaters = played.flatMap(({ script, totals }) =>
    Object.entries(script.truth ?? {})
      .filter(([jersey]) => script.players[jersey] !== 'G')
      .map(([jersey, truth]) => ({ truth, got: totals[jersey] ?? { toiSec: 0, shifts: 0 } })),
  );
  const errorSec = sum(skaters.map(({ truth, got }) => Math.abs(got.toiSec - truth.toiSec)));
  const kept = sum(skaters.map(({ truth, got }) => Math.min(got.shifts, truth.shifts)));
  return {
    meanErrorSec: errorSec / skaters.length,
    shiftsKept: kept / sum(skaters.map(({ truth }) => truth.shifts)),
  };
}

/** For each group of a script's dressed skaters, the most ice time less the least. */
export function gapsSecOf(
  { lines, spares, players, rotation }: GameScript,
  totals: Totals,
): number[] {
  const dressed = [
    ...Object.entries(lines).map(([slot, jersey]) => ({ jersey, group: slot[0] })),
    ...spares.map((jersey) => ({ jersey, group: players[jersey] === 'D' ? 'D' : 'F' })),
  ].filter(({ jersey, group }) => jersey !== null && group !== 'G');
  return [...groupBy(dressed, ({ group }) => rotation === 'pool' || group).values()].map((own) => {
    const timesSec = own.map(({ jersey }) => totals[String(jersey)]?.toiSec ?? 0);
    return Math.max(...timesSec) - Math.min(...timesSec);
  });
}
