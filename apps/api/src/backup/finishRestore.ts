import { mustExist, sqliteFileIn } from '../db/dataDir';
import { openStorage, visitDatabase, type StoragePlace } from '../db/open';
import type { Db } from '../db/tables';
import { carryOver, mustFollowBackup, readAccess, type Access } from './carryOver';

/** Past any revision that a device saw after the backup, so that none mistakes its copy for current. */
const REVISION_LEAP = 1_000_000;

/** The database that the backup takes the place of. */
export interface Replaced extends StoragePlace {
  /** The operator named it, so the restore stops if it can't be used. */
  isRequired?: boolean;
}

export interface RestoreOutcome {
  /** Why passwords, staff and deleted accounts are as they were at the backup, if they are. */
  notCarriedOver?: string;
}

export async function finishRestoreIn(db: Db, latest?: Access): Promise<void> {
  await db.updateTable('users').set({ passwordInDoubt: true }).execute();
  if (latest) await carryOver(db, latest);
  await db
    .updateTable('teams')
    .set((eb) => ({ revision: eb('revision', '+', REVISION_LEAP), staffUnconfirmed: true }))
    .execute();
  // A backup holds sign-ins, codes and invites that may have been revoked or used since.
  await db.deleteFrom('tokens').execute();
  await db.deleteFrom('signInCodes').execute();
  await db.updateTable('invites').set({ status: 'revoked' }).where('status', '=', 'open').execute();
}

async function readReplaced(
  restored: Db,
  replaced?: Replaced,
): Promise<RestoreOutcome & { latest?: Access }> {
  if (!replaced) return { notCarriedOver: 'The replaced database was not named' };
  try {
    const latest = await visitDatabase(replaced, readAccess);
    mustFollowBackup(latest, await readAccess(restored));
    return { latest };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const reason = `The replaced database can’t be used: ${message || code}`;
    if (replaced.isRequired) throw new Error(reason);
    return { notCarriedOver: reason };
  }
}

/** Makes a database that was put back from a backup safe to serve. */
export async function finishRestore(
  place: StoragePlace,
  replaced?: Replaced,
): Promise<RestoreOutcome> {
  if (!place.databaseUrl) mustExist(sqliteFileIn(place.dataDir));
  const storage = await openStorage(place);
  try {
    if (storage.isNew) throw new Error('This database was empty, so no backup is in it');
    const { latest, ...outcome } = await readReplaced(storage.db, replaced);
    await storage.transact(({ db }) => finishRestoreIn(db, latest));
    return outcome;
  } finally {
    await storage.close();
  }
}
