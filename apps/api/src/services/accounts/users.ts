import { randomUUID } from 'node:crypto';
import type { User } from '@hlm/shared';
import type { Db, Tables } from '../../db/tables';
import { signedOut, type Caller } from './tokens';

export type UserRow = Tables['users'];

export const toUser = ({ id, email, displayName, createdAt, pushToken }: UserRow): User => ({
  id,
  email,
  displayName,
  createdAt,
  pushToken,
});

type NewUser = Pick<
  UserRow,
  'email' | 'displayName' | 'passwordHash' | 'emailProvedAt' | 'createdAt'
>;

/** Answers nothing when the address already has an account. */
export const addUser = (db: Db, fields: NewUser) =>
  db
    .insertInto('users')
    .values({
      ...fields,
      id: randomUUID(),
      pushToken: null,
      passwordInDoubt: false,
      isBeingErased: false,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

/** Makes other changes to the account wait for this transaction. Take it before any team's lock. */
export const lockUser = (db: Db, by: 'id' | 'email', value: string) =>
  db
    .updateTable('users')
    .set(({ ref }) => ({ createdAt: ref('createdAt') }))
    .where(by, '=', value)
    .returningAll()
    .executeTakeFirst();

/** Refuses a caller who was signed out while the request waited for the lock. */
export async function lockCaller(db: Db, caller: Caller): Promise<UserRow> {
  const user = await lockUser(db, 'id', caller.id);
  const token = await db
    .selectFrom('tokens')
    .select('hash')
    .where('hash', '=', caller.tokenHash)
    .executeTakeFirst();
  if (!user || !token) throw signedOut();
  return user;
}
