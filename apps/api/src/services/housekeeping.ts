import { sql } from 'kysely';
import { DAY_MS, shifted } from '../time';
import type { Context } from './context';
import { eraseDeleted, eraseInSteps } from './erasing';

const EXPIRED_INVITE_DAYS = 365;
/** A device may come back from a whole off-season with a write whose answer it never got. */
const RECEIPT_DAYS = 180;

/** Safe to run on every instance at once. */
export async function purgeExpired(context: Context): Promise<void> {
  const { db } = context.storage;
  const now = context.now();
  const daysAgo = (days: number) => shifted(now, -days * DAY_MS);
  await eraseDeleted(context);
  await eraseInSteps(db, 'invites', sql`"expiresAt" < ${daysAgo(EXPIRED_INVITE_DAYS)}`);
  await eraseInSteps(db, 'receipts', sql`"createdAt" < ${daysAgo(RECEIPT_DAYS)}`);
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('attempts').where('expiresAt', '<', now).execute();
  await context.storage.scrub();
}
