import type { z } from 'zod';
import type { Player, playerFields, PlayerPatch } from '../schemas/player';
import { changedFields } from '../writes/changes';

export type PlayerFields = z.infer<typeof playerFields>;

/** Only what was changed, stat by stat, so that saving never reverts a colleague's edit. */
export function changedPlayerFields(before: Player, after: PlayerPatch): PlayerPatch {
  const { stats = {}, ...details } = after;
  const changedStats = changedFields(before.stats, stats);
  return {
    ...changedFields(before, details),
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
