import { openClashes } from '@hlm/shared';
import { useEditableTeams } from './useEditableTeams';

/** How many players wait for a decision that this account can make. */
export function useClashCount(): number {
  return useEditableTeams().flatMap(({ players }) => openClashes(players)).length;
}
