import type { z } from 'zod';
import type { Player, playerFields, PlayerPatch } from '../schemas/player';
import { changedFields } from '../writes/changes';

export type PlayerFields = z.infer<typeof playerFields>;

/**
 * Only what was changed, stat by stat, and what the notes and stats were, so that saving never
 * reverts a colleague's edit.
 */
export function changedPlayerFields(before: Player, after: PlayerPatch): PlayerPatch {
  const { stats: typedStats = {}, ...details } = after;
  const patch: PlayerPatch = changedFields(before, details);
  if (patch.notes !== undefined) patch.was = { notes: before.notes };
  const stats = changedFields(before.stats, typedStats);
  const seen = Object.entries(before.stats).filter(([name]) => name in stats);
  if (seen.length === 0) return patch;
  return { ...patch, stats, was: { ...patch.was, stats: Object.fromEntries(seen) } };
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
