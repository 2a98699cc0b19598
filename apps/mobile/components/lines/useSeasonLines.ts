import { ownLinesName, withDistinctNames, type LineConfig } from '@hlm/shared';
import { useSeasonRecords } from '../../hooks/useTeam';
import { useFormatMoment } from '../kit';

/** A season's configurations, each under a name that no other has. A game's own show its date. */
export function useSeasonLines(seasonId?: string): LineConfig[] {
  const games = new Map(useSeasonRecords('games', seasonId).map((game) => [game.id, game]));
  const formatMoment = useFormatMoment();
  const dated = (config: LineConfig) => {
    const game = games.get(config.madeForGameId ?? '');
    if (!game || config.name !== ownLinesName(game)) return config;
    return { ...config, name: ownLinesName(game, `, ${formatMoment(game.startsAt, 'date')}`) };
  };
  return withDistinctNames(useSeasonRecords('lineConfigs', seasonId).map(dated));
}
