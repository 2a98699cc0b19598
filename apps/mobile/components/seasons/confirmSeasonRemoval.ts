import { countOf, inSeason, type Season } from '@hlm/shared';
import { askToConfirm, attempt, showToast } from '../../stores/feedback';
import { openTeamData } from '../../stores/openTeam';
import { removeSeason } from '../../stores/seasons';

function whatGoesWith({ id }: Season): string {
  const { players, lineConfigs, games } = openTeamData();
  const counts = Object.entries({
    player: inSeason(players, id).length,
    'line configuration': inSeason(lineConfigs, id).length,
    game: inSeason(games, id).length,
  }).filter(([, count]) => count > 0);
  if (counts.length === 0) return 'It has no players, lines or games.';
  const list = counts
    .map(([noun, count]) => countOf(count, noun))
    .join(', ')
    .replace(/, (?!.*,)/, ' and ');
  const iceTime = counts.some(([noun]) => noun === 'game') ? ', with all their ice time' : '';
  return `This also deletes its ${list}${iceTime}, for all staff. Other seasons keep their players. This can’t be undone.`;
}

export async function confirmSeasonRemoval(season: Season): Promise<void> {
  const isSure = await askToConfirm({
    title: `Delete ${season.label}?`,
    message: whatGoesWith(season),
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (isSure && (await attempt(() => removeSeason(season.id))))
    showToast(`Deleted ${season.label}`);
}
