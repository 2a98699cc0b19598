import type { Entry, EntryOf } from '../../schemas/entry';
import { inLogOrder } from './standing';

export type Snapshot = EntryOf<'snapshot'>;

/** The newest snapshot, with all the shifts that the uploads leave. */
export function combinedSnapshot(entries: readonly Entry[]): Snapshot | undefined {
  const snapshots = entries
    .filter((entry) => entry.type === 'snapshot')
    .sort((a, b) => a.version - b.version || inLogOrder(a, b));
  const shifts = new Map<string, Snapshot['shifts'][number]>();
  for (const snapshot of snapshots) {
    if (snapshot.whole) shifts.clear();
    for (const shiftId of snapshot.removedShiftIds) shifts.delete(shiftId);
    for (const shift of snapshot.shifts) shifts.set(shift.id, shift);
  }
  const newest = snapshots.at(-1);
  const players = Object.assign({}, ...snapshots.map((snapshot) => snapshot.players));
  return newest && { ...newest, players, shifts: [...shifts.values()], whole: true };
}
