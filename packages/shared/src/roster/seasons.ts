import type { Season } from '../schemas/season';

const beginning = (season: Season) => Date.parse(season.startDate ?? season.createdAt);

/** Oldest first: by start date, or by creation for a season that has none. */
export const sortSeasons = (seasons: readonly Season[]): Season[] =>
  [...seasons].sort((a, b) => beginning(a) - beginning(b));

/** The season being played on `date`, such as "2025–26". A new one begins in June. */
export function seasonLabelOn(date: Date): string {
  const firstYear = date.getFullYear() - (date.getMonth() < 5 ? 1 : 0);
  return `${firstYear}–${String(firstYear + 1).slice(2)}`;
}
