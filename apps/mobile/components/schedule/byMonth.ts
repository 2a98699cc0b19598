import { resultOf, type Game } from '@hlm/shared';
import type { FormatMoment } from '../kit';

/** With more games than this before it, the next game is repeated at the top. */
const GAMES_IN_VIEW = 4;

type ScheduleRow = { key: string } & ({ label: string; count: number } | { game: Game });

/** Games in order, under the name of each month. A game's own row has its id as the key. */
export function scheduleRows(
  games: readonly Game[],
  today: number,
  formatMoment: FormatMoment,
): ScheduleRow[] {
  const sorted = [...games].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const months = new Map<string, Game[]>();
  for (const game of sorted) {
    const month = formatMoment(game.startsAt, 'month');
    months.set(month, [...(months.get(month) ?? []), game]);
  }
  const rows = [...months].flatMap(([label, inMonth]) => [
    { key: label, label, count: inMonth.length },
    ...inMonth.map((game) => ({ key: game.id, game })),
  ]);
  const next = sorted.find(
    (game) => game.status !== 'final' && !resultOf(game) && Date.parse(game.startsAt) >= today,
  );
  if (!next || sorted.indexOf(next) <= GAMES_IN_VIEW) return rows;
  const label = `Up next · ${formatMoment(next.startsAt, 'month')}`;
  return [{ key: 'up next', label, count: 1 }, { key: 'next game', game: next }, ...rows];
}
