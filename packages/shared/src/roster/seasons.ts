import type { Player } from '../schemas/player';
import type { Season } from '../schemas/season';
import { looseSpelling } from './names';
import { monthsOfLabel, seasonLabelOn, shiftedLabel } from './seasonLabels';

type Dated = Pick<Season, 'label' | 'startDate' | 'createdAt'>;

/** "2023–24" began in 2023–24, even if it was only added today. */
function beginning({ label, startDate, createdAt }: Dated): number {
  if (startDate) return Date.parse(startDate);
  const { from = -Infinity, until = Infinity } = monthsOfLabel(label) ?? {};
  return Math.min(Math.max(Date.parse(createdAt), from), until);
}

/** Oldest first: by start date, else by creation, within the years that the label names. */
export const sortSeasons = <T extends Dated>(seasons: readonly T[]): T[] =>
  [...seasons].sort(
    (a, b) => beginning(a) - beginning(b) || Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );

export const seasonLabelled = (seasons: readonly Season[], label: string): Season | undefined =>
  seasons.find((season) => looseSpelling(season.label) === looseSpelling(label));

/** The season as it is now. Two of one label become one, under the id that arrived first. */
export const sameSeasonIn = (
  seasons: readonly Season[],
  { id, label }: Pick<Season, 'id' | 'label'>,
) => seasons.find((season) => season.id === id) ?? seasonLabelled(seasons, label);

export function wouldBeLatest(seasons: readonly Season[], label: string, now: Date): boolean {
  const added = { label, startDate: null, createdAt: now.toISOString() };
  return sortSeasons<Dated>([...seasons, added]).at(-1) === added;
}

/** An unused label for the season after the team's latest, or before its earliest. */
export function suggestSeasonLabel(
  seasons: readonly Season[],
  side: 'next' | 'previous',
  today: Date,
): string {
  const step = side === 'next' ? 1 : -1;
  const withYears = sortSeasons(seasons).filter(({ label }) => monthsOfLabel(label));
  let label: string | undefined =
    withYears.at(side === 'next' ? -1 : 0)?.label ?? seasonLabelOn(today);
  while (label && seasonLabelled(seasons, label)) label = shiftedLabel(label, step);
  return label ?? '';
}

/** The latest earlier season, or else the nearest later one. Empty seasons come last. */
export function seasonToImportFrom(
  seasons: readonly Season[],
  players: readonly Player[],
  intoId: string,
): Season | undefined {
  const sorted = sortSeasons(seasons);
  const at = sorted.findIndex(({ id }) => id === intoId);
  const nearestFirst = [...sorted.slice(0, at).reverse(), ...sorted.slice(at + 1)];
  const peopled = new Set(players.map(({ seasonId }) => seasonId));
  return nearestFirst.find(({ id }) => peopled.has(id)) ?? nearestFirst[0];
}
