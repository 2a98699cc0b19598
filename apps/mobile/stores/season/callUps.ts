import {
  callUpPatch,
  freeLinesName,
  gamesUsing,
  inSeason,
  matchup,
  type Game,
  type Group,
} from '@hlm/shared';
import { showToast } from '../shell/feedback';
import { giveOwnLines, updateLineConfig } from './lines';
import { openTeamData } from '../team/openTeam';

/** Lines that weren't made for this game alone are first copied, and named for it with `date`. */
export function addCallUpToLines(game: Game, date: string, playerId: string, group: Group): void {
  const { games, lineConfigs } = openTeamData();
  const lines = lineConfigs.find(({ id }) => id === game.lineConfigId);
  if (!lines) return;
  const slots = callUpPatch(lines.slots, game.absentIds, playerId, group);
  if (Object.keys(slots).length === 0)
    return showToast('Added to the roster. The lines have no open spot for them.');
  const isOwn = lines.madeForGameId === game.id && gamesUsing(games, lines.id).length === 1;
  const taken = inSeason(lineConfigs, game.seasonId).map(({ name }) => name);
  const name = freeLinesName(matchup(game), `, ${date}`, taken);
  const ownId = isOwn ? lines.id : giveOwnLines(game, name);
  if (ownId) updateLineConfig(ownId, { slots });
}
