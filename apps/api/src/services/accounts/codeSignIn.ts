import { displayNameField, LIMITS, Refusal, type CodeSignInInput, type SignIn } from '@hlm/shared';
import type { Transaction } from '../../db/storage';
import type { Context } from '../context';
import { rememberDevice } from './knownDevices';
import { spendCode, wrongCode } from './signInCodes';
import { issueToken, revokeTokens } from './tokens';
import { addUser, lockUser, toUser } from './users';

/** Whoever signed up under this address may not own it, so all that they set up for access goes. */
async function proveAddress(transaction: Transaction, userId: string, now: string) {
  await revokeTokens(transaction, userId);
  await transaction.db.deleteFrom('knownDevices').where('userId', '=', userId).execute();
  return transaction.db
    .updateTable('users')
    .set({ emailProvedAt: now, passwordHash: null, pushToken: null })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function findOrAddUser({ db }: Transaction, input: CodeSignInInput, now: string) {
  const { email } = input;
  if (input.mayCreateAccount === false) {
    const user = await lockUser(db, 'email', email);
    if (!user) throw new Refusal(404, 'No account has this address', 'mayCreateAccount');
    return user;
  }
  const mailbox = [...email.slice(0, email.indexOf('@'))].slice(0, LIMITS.nameLength).join('');
  const added = await addUser(db, {
    email,
    displayName: input.displayName ?? displayNameField.catch('Coach').parse(mailbox),
    passwordHash: null,
    emailProvedAt: now,
    createdAt: now,
  });
  return added ?? lockUser(db, 'email', email);
}

export async function signInByCode(context: Context, input: CodeSignInInput): Promise<SignIn> {
  const now = context.now();
  // A wrong code is refused after the commit, so that its try stays spent. A right one that is
  // refused is rolled back, and works again once the coach has agreed.
  const signIn = await context.storage.transact(async (transaction) => {
    if (!(await spendCode(transaction.db, input, input.code, now))) return undefined;
    const found = await findOrAddUser(transaction, input, now);
    if (!found) return undefined;
    const unproved = found.emailProvedAt === null;
    if (unproved && input.mayVoidPassword === false) {
      throw new Refusal(409, 'This code would void the account’s password', 'mayVoidPassword');
    }
    const user = unproved ? await proveAddress(transaction, found.id, now) : found;
    await rememberDevice(transaction.db, user.id, input.deviceKey);
    const grant = { userId: user.id, byCode: true, createdAt: now };
    const token = await issueToken(transaction.db, grant);
    return { token, user: toUser(user), ...(unproved && { passwordVoided: true }) };
  });
  if (!signIn) throw wrongCode();
  return signIn;
}
