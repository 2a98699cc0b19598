import { may, type TeamData } from '@hlm/shared';
import { useAccount } from '../stores/account/account';
import { useSyncInView } from './useSyncInView';
import { roleOf } from './useTeam';

/** The teams of which the account is an owner or an editor. */
export function useEditableTeams(): TeamData[] {
  const userId = useAccount(({ user }) => user?.id);
  const teams = useSyncInView((state) => state.teams);
  return Object.values(teams).filter((data) => may(roleOf(data, userId), 'edit'));
}
