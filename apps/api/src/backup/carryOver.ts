import { membershipSchema, userSchema } from '@hlm/shared';
import type { Db } from '../db/tables';
import { batchesOf } from '../db/upsert';
import { beginErasingAccount } from '../services/accounts/account';
import { digest } from '../services/accounts/tokens';

/** Who can sign in, and to which teams. It is read from a database of any format, as that stands. */
export async function readAccess(db: Db) {
  const tables = await db.introspection.getTables();
  const has = (table: string) => tables.some(({ name }) => name === table);
  const deleted = has('deletedAccounts')
    ? await db.selectFrom('deletedAccounts').select('hash').execute()
    : [];
  const deletedHashes = new Set(deleted.map(({ hash }) => hash));
  const users = await db.selectFrom('users').selectAll().execute();
  return {
    deletedHashes,
    users: users.filter(({ id }) => !deletedHashes.has(digest(id))),
    knownDevices: has('knownDevices')
      ? await db.selectFrom('knownDevices').select(['userId', 'hash']).execute()
      : [],
    teams: await db.selectFrom('teams').select(['id', 'ownerId', 'revision']).execute(),
    memberships: await db
      .selectFrom('memberships')
      .select([...membershipSchema.keyof().options, 'sortKey'])
      .execute(),
  };
}

export type Access = Awaited<ReturnType<typeof readAccess>>;

/** A folder left by an earlier restore, or another server's, would bring back older passwords still. */
export function mustFollowBackup(latest: Access, backup: Access): void {
  const userIds = new Set(latest.users.map(({ id }) => id));
  const revisions = new Map(latest.teams.map(({ id, revision }) => [id, revision]));
  const follows =
    backup.users.every(({ id }) => userIds.has(id) || latest.deletedHashes.has(digest(id))) &&
    backup.teams.every(({ id, revision }) => (revisions.get(id) ?? revision) >= revision);
  if (!follows) throw new Error('It is older than the backup, or of another server');
}

async function carryAccounts(db: Db, { users, knownDevices, deletedHashes }: Access) {
  // These go first, since a deleted account's address may have a new one.
  for (const user of await db.selectFrom('users').selectAll().execute())
    if (deletedHashes.has(digest(user.id))) await beginErasingAccount(db, user);
  for (const hashes of batchesOf([...deletedHashes])) {
    await db
      .insertInto('deletedAccounts')
      .values(hashes.map((hash) => ({ hash })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  for (const user of users) {
    const { passwordHash, emailProvedAt } = user;
    // An older format has no such column.
    const passwordInDoubt = Boolean(user.passwordInDoubt);
    const row = {
      ...userSchema.parse(user),
      passwordHash,
      emailProvedAt,
      passwordInDoubt,
      isBeingErased: false,
    };
    await db
      .insertInto('users')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  }
  await db.deleteFrom('knownDevices').execute();
  for (const rows of batchesOf(knownDevices))
    await db.insertInto('knownDevices').values(rows).execute();
}

async function carryStaff(db: Db, { users, teams, memberships }: Access) {
  const userIds = new Set(users.map(({ id }) => id));
  for (const { id, ownerId, revision } of teams) {
    if (!userIds.has(ownerId)) continue;
    const restored = await db
      .updateTable('teams')
      .set({ ownerId, revision })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (!restored) continue;
    const staff = memberships.filter(({ teamId, userId }) => teamId === id && userIds.has(userId));
    await db.deleteFrom('memberships').where('teamId', '=', id).execute();
    if (staff.length > 0) await db.insertInto('memberships').values(staff).execute();
  }
}

/** Gives the restored teams the accounts and staff that the replaced database ended with. */
export async function carryOver(db: Db, latest: Access): Promise<void> {
  await carryAccounts(db, latest);
  await carryStaff(db, latest);
  // Only now, since a team may have been handed over before its owner's account was deleted.
  await db.deleteFrom('users').where('isBeingErased', '=', true).execute();
}
