import { splitSpots, spotsOf } from '@hlm/shared';
import { idsCreatedBy, idsNeededBy, subjectIdOf, type QueuedWrite } from './writes';

/** New lines go ahead without the missing players, so that no game ever waits on a player. */
function splitOffPlacements(
  queued: QueuedWrite,
  missingIds: ReadonlySet<string>,
  newKey: () => string,
): QueuedWrite[] {
  if (queued.write.type !== 'createLineConfig') return [queued];
  const fields = queued.write.body;
  const placed = Object.entries(spotsOf(fields));
  const isMissing = (id?: string | null) => !!id && missingIds.has(id);
  if (isMissing(fields.seasonId) || !placed.some(([, id]) => isMissing(id))) return [queued];
  const placing = (missing: boolean) =>
    splitSpots(Object.fromEntries(placed.filter(([, id]) => isMissing(id) === missing)));
  return [
    { ...queued, write: { type: 'createLineConfig', body: { ...fields, ...placing(false) } } },
    {
      ...queued,
      key: newKey(),
      write: { type: 'updateLineConfig', id: fields.id, body: placing(true) },
    },
  ];
}

/**
 * Divides `writes` into those that need a missing record, directly or not, and the rest. Records
 * that are `lost` with their season hold up only their own edits: an import carries what it copies.
 */
export function splitOffDependants(
  writes: readonly QueuedWrite[],
  missing: readonly string[],
  newKey: () => string,
  lost: readonly string[] = [],
) {
  const missingIds = new Set(missing);
  const dependants: QueuedWrite[] = [];
  const rest: QueuedWrite[] = [];
  for (const whole of writes) {
    for (const queued of splitOffPlacements(whole, missingIds, newKey)) {
      const depends =
        lost.includes(subjectIdOf(queued.write)) ||
        [queued.teamId, ...idsNeededBy(queued.write)].some((id) => missingIds.has(id));
      if (depends) for (const id of idsCreatedBy(queued.write)) missingIds.add(id);
      (depends ? dependants : rest).push(queued);
    }
  }
  return { dependants, rest };
}
