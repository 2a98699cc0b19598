import type { z } from 'zod';
import type { Player, playerFields, PlayerPatch } from '../schemas/player';

export type PlayerFields = z.infer<typeof playerFields>;

const differences = <T extends object>(before: T, after: Partial<T>): Partial<T> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) => value !== undefined && value !== before[key as keyof T],
    ),
  ) as Partial<T>;

/** Only what was changed, stat by stat, so that saving never reverts a colleague's edit. */
export function changedPlayerFields(before: Player, after: PlayerPatch): PlayerPatch {
  const { stats = {}, ...details } = after;
  const changedStats = differences(before.stats, stats);
  return {
    ...differences<PlayerPatch>(before, details),
    ...(Object.keys(changedStats).length > 0 && { stats: changedStats }),
  };
}

/** "14 GP · 3 G · 5 A · 2 PIM · +4". A goalie's line leaves out what is zero. */
export function statsLine({ position, stats }: Pick<Player, 'position' | 'stats'>): string {
  const { plusMinus } = stats;
  const counts = (['GP', 'G', 'A', 'PIM'] as const)
    .filter((name) => position !== 'G' || name === 'GP' || stats[name] > 0)
    .map((name) => `${stats[name]}\u00a0${name}`);
  const rating = plusMinus ? [`${plusMinus > 0 ? '+' : '−'}${Math.abs(plusMinus)}`] : [];
  return [...counts, ...rating].join(' · ');
}
