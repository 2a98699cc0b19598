import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectRunningGame } from '../stores/game/runningGame';
import { showToast } from '../stores/shell/feedback';
import { useSync } from '../stores/sync/sync';
import { openTeam } from '../stores/team/openTeam';
import { acceptInvite, usePendingInvite } from '../stores/team/pendingInvite';
import { stackTo, type StackRoutes } from './routes';

/** Joins the team whose link was opened, and shows its roster. A game that is being tracked goes first. */
export function useInviteLink(navigation: NavigationContainerRef<StackRoutes>): void {
  const code = usePendingInvite((pending) => (pending.problem ? undefined : pending.code));
  const mayJoin = useSync(
    (state) => !!code && state.connection === 'online' && !selectRunningGame(state),
  );
  useEffect(() => {
    if (!code || !mayJoin) return;
    void acceptInvite(code).then((team) => {
      if (!team || !navigation.isReady()) return;
      openTeam(team.id);
      navigation.resetRoot(stackTo('Roster'));
      showToast(`You joined ${team.name}`);
    });
  }, [code, mayJoin, navigation]);
}
