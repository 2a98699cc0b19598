import { Refusal, type Account, type AccountPatch } from '@hlm/shared';
import type { Transaction } from '../../db/storage';
import type { Db } from '../../db/tables';
import { MINUTE_MS, shifted } from '../../time';
import { limitWrongGuesses } from './attempts';
import type { Context } from '../context';
import { eraseAccount } from '../erasing';
import { endMembership } from '../teams/memberships';
import { lockTeam, scopeOfMember, type TeamScope } from '../teams/teamAccess';
import { commitChanges, type Outcome } from '../teams/teamWrites';
import { deleteTeam, listTeams } from '../teams/teams';
import { digest, revokeTokens, signedOut, type Caller } from './tokens';
import { lockCaller, toUser, type UserRow } from './users';

/** How long a code sign-in stands in for the current password. */
const RESET_WINDOW_MS = 30 * MINUTE_MS;

export async function readAccount({ storage: { db } }: Context, caller: Caller): Promise<Account> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow(signedOut);
  const purchases = await db
    .selectFrom('purchases')
    .selectAll()
    .where('userId', '=', caller.id)
    .orderBy('purchasedAt', 'desc')
    .execute();
  return { ...toUser(user), hasPassword: user.passwordHash !== null, purchases };
}

async function mustKnowPassword(context: Context, caller: Caller, given: string | undefined) {
  const { passwordHash, byCode, createdAt } = await context.storage.db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['users.passwordHash', 'tokens.byCode', 'tokens.createdAt'])
    .where('tokens.hash', '=', caller.tokenHash)
    .executeTakeFirstOrThrow(signedOut);
  const isReset = byCode && context.now() < shifted(createdAt, RESET_WINDOW_MS);
  if (!passwordHash || (isReset && given === undefined)) return;
  if (!given) throw new Refusal(403, 'Enter your current password', 'currentPassword');
  await limitWrongGuesses(context, 'wrongPasswords', `${passwordHash} ${caller.id}`, async () => {
    if (await context.passwords.matches(passwordHash, given)) return;
    throw new Refusal(403, 'This is not your current password', 'currentPassword');
  });
}

async function changeEachTeam(
  transaction: Transaction,
  caller: Caller,
  now: string,
  change: (scope: TeamScope) => Outcome,
) {
  const teamIds = (await listTeams(transaction.db, caller)).map(({ id }) => id);
  // Locks taken in one order can't deadlock.
  for (const id of teamIds.sort()) {
    const team = await lockTeam(transaction.db, { table: 'teams', id });
    const scope = await scopeOfMember(transaction.db, team, caller.id, now);
    if (scope) await commitChanges(transaction, scope, change(scope));
  }
}

export async function updateAccount(
  context: Context,
  caller: Caller,
  { displayName, pushToken, password, currentPassword }: AccountPatch,
): Promise<Account> {
  if (password) await mustKnowPassword(context, caller, currentPassword);
  const passwordHash = password && (await context.passwords.hash(password));
  await context.storage.transact(async (transaction) => {
    const before = await lockCaller(transaction.db, caller);
    const name = displayName ?? before.displayName;
    await transaction.db
      .updateTable('users')
      .set({
        displayName: name,
        pushToken,
        passwordHash,
        ...(password && { passwordInDoubt: false }),
      })
      .where('id', '=', caller.id)
      .execute();
    if (password) await revokeTokens(transaction, caller.id, { except: caller.tokenHash });
    if (name === before.displayName) return;
    await changeEachTeam(transaction, caller, context.now(), ({ member }) => ({
      changed: { memberships: [{ ...member, displayName: name }] },
    }));
  });
  return readAccount(context, caller);
}

/** Nobody can sign in to it from here on, and its address is free. */
export async function beginErasingAccount(db: Db, { id, email }: UserRow): Promise<void> {
  await db
    .updateTable('users')
    .set({ isBeingErased: true, email: id, displayName: '', passwordHash: null, pushToken: null })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await db
    .insertInto('deletedAccounts')
    .values({ hash: digest(id) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** With `agreedTeamIds`, no other team may go with the account. */
export async function deleteAccount(
  context: Context,
  caller: Caller,
  agreedTeamIds?: string[],
): Promise<void> {
  await context.storage.transact(async (transaction) => {
    const { db } = transaction;
    const user = await lockCaller(db, caller);
    await revokeTokens(transaction, caller.id);
    await changeEachTeam(transaction, caller, context.now(), (scope) => {
      const { member, team } = scope;
      if (member.role !== 'owner') return endMembership(scope, member);
      if (!agreedTeamIds || agreedTeamIds.includes(team.id)) return deleteTeam(scope);
      throw new Refusal(
        409,
        `You now own ${team.name} too, so nothing was deleted`,
        'ownedTeamIds',
      );
    });
    await beginErasingAccount(db, user);
  });
  await eraseAccount(context.storage.db, caller.id);
  await context.storage.scrub();
}

/** False for an account that is merely unknown, as after a restore, so that its devices keep their work. */
export async function wasAccountDeleted({ storage }: Context, userId: string): Promise<boolean> {
  const found = await storage.db
    .selectFrom('deletedAccounts')
    .select('hash')
    .where('hash', '=', digest(userId))
    .executeTakeFirst();
  return found !== undefined;
}
