import { may, type TeamData } from '@hlm/shared';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../stores/account/account';
import { useSync } from '../stores/sync/sync';
import { roleOf } from './useTeam';

export const editableAmong = (teams: Record<string, TeamData>, userId?: string): TeamData[] =>
  Object.values(teams).filter((data) => may(roleOf(data, userId), 'edit'));

/** The teams of which the account is an owner or an editor. */
export function useEditableTeams(): TeamData[] {
  const userId = useAccount(({ user }) => user?.id);
  return useSync(useShallow(({ teams }) => editableAmong(teams, userId)));
}
