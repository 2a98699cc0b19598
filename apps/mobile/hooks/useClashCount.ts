import { openClashes } from '@hlm/shared';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../stores/account/account';
import { editableAmong } from './useEditableTeams';
import { useSyncInView } from './useSyncInView';

/** How many players wait for a decision that this account can make. */
export function useClashCount(): number {
  const userId = useAccount(({ user }) => user?.id);
  const rosters = useSyncInView(
    useShallow(({ teams }) => editableAmong(teams, userId).map(({ players }) => players)),
  );
  return rosters.flatMap(openClashes).length;
}
