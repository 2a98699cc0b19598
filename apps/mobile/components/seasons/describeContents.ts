import { contentsOfSeason, countOf, type TeamData } from '@hlm/shared';

/** "20 players, 2 line configurations and 3 games". Empty for a season with none. */
export function describeContents(data: TeamData, seasonId: string): string {
  const { players, lineConfigs, games } = contentsOfSeason(data, seasonId);
  return Object.entries({ player: players, 'line configuration': lineConfigs, game: games })
    .filter(([, ids]) => ids.length > 0)
    .map(([noun, ids]) => countOf(ids.length, noun))
    .join(', ')
    .replace(/, (?!.*,)/, ' and ');
}
