import { groupBy, inWords, type Entry } from '@hlm/shared';
import { useRecords } from '../../hooks/useTeam';

function useNames() {
  const staff = useRecords('memberships');
  const nameOf = (id: string | undefined) =>
    staff.find(({ userId }) => userId === id)?.displayName ?? 'a former member';
  return (userIds: readonly (string | undefined)[]) => inWords([...new Set(userIds)].map(nameOf));
}

/** The entries' authors: "Sam", or "Sam and Robin". */
export function useRecorders(entries: readonly Entry[]): string {
  return useNames()(entries.map(({ userId }) => userId));
}

/** A sentence for each author whose entries reached the server from someone else. */
export function useSenders(entries: readonly Entry[]): string {
  const namesOf = useNames();
  const byAuthor = groupBy(
    entries.filter(({ sentBy, userId }) => sentBy && sentBy !== userId),
    ({ userId }) => userId,
  );
  return [...byAuthor]
    .map(
      ([userId, sent]) =>
        `Entered as ${namesOf([userId])}, sent by ${namesOf(sent.map(({ sentBy }) => sentBy))}.`,
    )
    .join(' ');
}
