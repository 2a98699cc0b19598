import { sameSeasonIn } from '@hlm/shared';
import { showToast } from '../shell/feedback';
import { openSeason, seasonShown, useOpenTeam } from '../team/openTeam';
import { useSync } from '../sync/sync';

/**
 * Keeps the screens on the season that they show, when a colleague makes another one current or
 * turns out to have started the same one, and says so when it is deleted. Returns the function that stops.
 */
export const holdShownSeason = (): (() => void) =>
  useSync.subscribe(({ teams, confirmed }, before) => {
    const { teamId = '', seasonId } = useOpenTeam.getState();
    const [seasons, earlier] = [teams[teamId]?.seasons, before.teams[teamId]?.seasons];
    if (!seasons || !earlier || confirmed === before.confirmed) return;
    const shown = seasonShown(earlier, seasonId);
    const held = shown && sameSeasonIn(seasons, shown);
    const next = seasonShown(seasons, seasonId);
    if (shown && !held) return showToast(`${shown.label} was deleted. Showing ${next?.label}`);
    if (!held || !next || held.id === next.id) return;
    if (seasonId === shown.id) return openSeason(held.id);
    // Not stored, so the next launch opens on the current season.
    useOpenTeam.setState({ seasonId: held.id });
    showToast(`${next.label} is now the current season`, {
      label: 'Open',
      onPress: () => useOpenTeam.getState().teamId === teamId && openSeason(next.id),
    });
  });
