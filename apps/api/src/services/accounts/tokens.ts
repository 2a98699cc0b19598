import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '@hlm/shared';
import type { Transaction } from '../../db/storage';
import type { Db } from '../../db/tables';

/** Who is behind a request. */
export interface Caller {
  id: string;
  displayName: string;
  tokenHash: string;
}

export const digest = (text: string): string => createHash('sha256').update(text).digest('hex');

export const signedOut = () => new Refusal(401, 'Sign in to continue');

export async function identify(db: Db, token: string): Promise<Caller> {
  const caller = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['users.id', 'users.displayName', 'tokens.hash as tokenHash'])
    .where('tokens.hash', '=', digest(token))
    .executeTakeFirst();
  if (!caller) throw signedOut();
  return caller;
}

export async function issueToken(
  db: Db,
  grant: { userId: string; byCode: boolean; createdAt: string },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ ...grant, hash: digest(token) })
    .execute();
  return token;
}

/** Ends a user's sign-ins, and closes the sockets opened with them. */
export async function revokeTokens(
  { db, announce }: Transaction,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let revoke = db.deleteFrom('tokens').where('userId', '=', userId);
  if (only) revoke = revoke.where('hash', '=', only);
  if (except) revoke = revoke.where('hash', '!=', except);
  const revoked = await revoke.returning('hash').execute();
  announce({ revokedTokenHashes: revoked.map(({ hash }) => hash) });
}
