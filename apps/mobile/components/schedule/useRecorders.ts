import { inWords, type Replay } from '@hlm/shared';
import { useRecords } from '../../hooks/useTeam';

/** Everyone who began or took on a part of the sessions: "Sam", or "Sam and Robin". */
export function useRecorders(replays: readonly Replay[]): string {
  const staff = useRecords('memberships');
  const userIds = replays.flatMap(({ opening, standing }) =>
    [opening, ...standing.filter(({ type }) => type === 'claim')].map(({ userId }) => userId),
  );
  return inWords(
    [...new Set(userIds)].map(
      (id) => staff.find(({ userId }) => userId === id)?.displayName ?? 'a former member',
    ),
  );
}
