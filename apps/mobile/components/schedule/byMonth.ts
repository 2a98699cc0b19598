import type { Game } from '@hlm/shared';
import { formatMoment } from '../kit';

/** With more games than this before it, the next game is repeated at the top. */
const GAMES_IN_VIEW = 4;

export interface ScheduleSection {
  title: string;
  data: Game[];
}

/** Games in order, by month in the device's zone. */
export function scheduleSections(games: readonly Game[], today: Date): ScheduleSection[] {
  const sorted = [...games].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const months = new Map<number, ScheduleSection>();
  for (const game of sorted) {
    const start = new Date(game.startsAt);
    const month = start.getFullYear() * 12 + start.getMonth();
    const section = months.get(month) ?? { title: formatMoment(game.startsAt, 'month'), data: [] };
    section.data.push(game);
    months.set(month, section);
  }
  const midnight = new Date(today).setHours(0, 0, 0, 0);
  const next = sorted.find(
    (game) => game.status !== 'final' && Date.parse(game.startsAt) >= midnight,
  );
  const upNext =
    next && sorted.indexOf(next) > GAMES_IN_VIEW
      ? [{ title: `Up next · ${formatMoment(next.startsAt, 'month')}`, data: [next] }]
      : [];
  return [...upNext, ...months.values()];
}
