import type { Db } from '../../db/tables';
import { digest } from './tokens';

/** Who is trying to sign in. */
export interface Applicant {
  email: string;
  deviceKey?: string;
}

/** Differs for each account, so that the table doesn't show who shares a device. */
const hashOf = (userId: string, deviceKey: string) => digest(`${userId} ${deviceKey}`);

export async function rememberDevice(db: Db, userId: string, deviceKey?: string): Promise<void> {
  if (!deviceKey) return;
  await db
    .insertInto('knownDevices')
    .values({ userId, hash: hashOf(userId, deviceKey) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A device that has signed in to this account has its tries counted apart from strangers'. */
export async function isKnownDevice(db: Db, { email, deviceKey }: Applicant): Promise<boolean> {
  if (!deviceKey) return false;
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  // Asked even with no account, so that the time taken doesn't reveal who has one.
  const userId = user?.id ?? '';
  const found = await db
    .selectFrom('knownDevices')
    .select('hash')
    .where('userId', '=', userId)
    .where('hash', '=', hashOf(userId, deviceKey))
    .executeTakeFirst();
  return found !== undefined;
}
