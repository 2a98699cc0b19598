import { DAY_MS, shifted } from '../time';
import type { Context } from './context';

const DELETED_TEAM_DAYS = 30;
const EXPIRED_INVITE_DAYS = 365;
/** A device may come back from a whole off-season with a write whose answer it never got. */
const RECEIPT_DAYS = 180;

/** Safe to run on every instance at once. */
export async function purgeExpired(context: Context): Promise<void> {
  const { db } = context.storage;
  const now = context.now();
  const daysAgo = (days: number) => shifted(now, -days * DAY_MS);
  await db.deleteFrom('teams').where('deletedAt', '<', daysAgo(DELETED_TEAM_DAYS)).execute();
  await db.deleteFrom('invites').where('expiresAt', '<', daysAgo(EXPIRED_INVITE_DAYS)).execute();
  await db.deleteFrom('receipts').where('createdAt', '<', daysAgo(RECEIPT_DAYS)).execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('attempts').where('expiresAt', '<', now).execute();
  await context.storage.scrub();
}
