import { inSeason, latestOtherSeason, type Season, type TeamData } from '@hlm/shared';
import { askToConfirm, attempt, showToast } from '../../stores/shell/feedback';
import { openTeamData } from '../../stores/team/openTeam';
import { removeSeason } from '../../stores/season/seasons';
import { describeContents } from './describeContents';

function consequencesOf(data: TeamData, { id, isCurrent }: Season): string {
  const contents = describeContents(data, id);
  const games = inSeason(data.games, id);
  const tracked = games.find(({ status }) => status === 'live');
  const iceTime = games.length > 0 ? ', with all their ice time' : '';
  return [
    tracked && `The ${tracked.opponent} game is being tracked right now.`,
    contents
      ? `This also deletes its ${contents}${iceTime}, for all staff. Other seasons keep their players. This can’t be undone.`
      : 'It has no players, lines or games.',
    isCurrent && `${latestOtherSeason(data, id)?.label} becomes the current season.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export async function confirmSeasonRemoval(season: Season): Promise<void> {
  const shown = openTeamData();
  const isSure = await askToConfirm({
    title: `Delete ${season.label}?`,
    message: consequencesOf(shown, season),
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (isSure && (await attempt(() => removeSeason(season.id, shown))))
    showToast(`Deleted ${season.label}`);
}
