import {
  gameOfOwnLines,
  inSeason,
  linesText,
  lineupForGame,
  matchup,
  rosterForGame,
  sparesToList,
  spotsOf,
  type Game,
  type LineConfig,
} from '@hlm/shared';
import { share } from '../../stores/shell/feedback';
import { openTeamData } from '../../stores/team/openTeam';
import { formatMoment } from '../kit';

/** The absent are left out, and call-ups have the numbers that they wear. */
export function shareGameLines(game: Game) {
  const data = openTeamData();
  const lineup = lineupForGame(data, game);
  const here = rosterForGame(data, game).filter(({ id }) => !lineup.absentIds.includes(id));
  const title = `Lines ${matchup(game)}, ${formatMoment(game.startsAt, 'date')}`;
  return share(linesText(title, spotsOf(lineup), here, sparesToList(game, lineup)));
}

export function shareLines(config: LineConfig) {
  const { games, players } = openTeamData();
  const game = gameOfOwnLines(config, games);
  if (game) return shareGameLines(game);
  return share(linesText(config.name, spotsOf(config), inSeason(players, config.seasonId)));
}
