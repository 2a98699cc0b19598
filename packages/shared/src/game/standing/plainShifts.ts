import { remembered } from '../../remembered';
import type { Entry, EntryOf } from '../../schemas/entry';
import { inLogOrder, type SessionLog } from './gameLog';

export type Snapshot = EntryOf<'snapshot'>;

/** How a session begins. One that was uploaded as plain shifts begins where the upload got to. */
export type Opening = EntryOf<'open'> & { upload?: Snapshot };

/** The newest snapshot, with all the shifts that the uploads leave. */
export function combinedSnapshot(entries: readonly Entry[]): Snapshot | undefined {
  const snapshots = entries
    .filter((entry) => entry.type === 'snapshot')
    .sort((a, b) => a.version - b.version || inLogOrder(a, b));
  const shifts = new Map<string, Snapshot['shifts'][number]>();
  const players: Snapshot['players'] = {};
  for (const snapshot of snapshots) {
    if (snapshot.whole) shifts.clear();
    for (const shiftId of snapshot.removedShiftIds) shifts.delete(shiftId);
    for (const shift of snapshot.shifts) shifts.set(shift.id, shift);
    Object.assign(players, snapshot.players);
  }
  const newest = snapshots.at(-1);
  return newest && { ...newest, players, shifts: [...shifts.values()], whole: true };
}

function openingOfUpload(upload: Snapshot): Opening {
  const { id, sessionId, userId, deviceId, serial, bench, players, shifts } = upload;
  // Plain shifts don't say who sat when. Someone sitting at the end who never played was absent.
  const playedIds = new Set(shifts.map(({ playerId }) => playerId));
  return {
    id,
    sessionId,
    userId,
    deviceId,
    serial,
    upload,
    type: 'open',
    at: Date.parse(upload.startedAt),
    format: bench.format,
    lineup: { slots: bench.slots, units: {}, players },
    absentIds: bench.sitting.filter((playerId) => !playedIds.has(playerId)),
  };
}

/** A session has none until its first entry arrives. */
export const openingOf = remembered(({ read }: SessionLog): Opening | undefined => {
  const open = read.find((entry) => entry.type === 'open');
  const upload = open ? undefined : combinedSnapshot(read);
  return upload ? openingOfUpload(upload) : open;
});
