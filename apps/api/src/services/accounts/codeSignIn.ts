import { randomInt } from 'node:crypto';
import {
  displayNameField,
  LIMITS,
  Refusal,
  type CodeSent,
  type CodeSignInInput,
  type SignIn,
} from '@hlm/shared';
import type { Transaction } from '../../db/storage';
import { MINUTE_MS, shifted } from '../../time';
import { limitSuccesses } from './attempts';
import type { Context } from '../context';
import { CODE_MINUTES } from './mail';
import { digest, issueToken, revokeTokens } from './tokens';
import { addUser, lockUser, toUser } from './users';

const TRIES_A_CODE = 5;

const hashOf = (email: string, code: string) => digest(`${email} ${code}`);

/** The last code stands until its replacement is really on its way. */
async function sendNewCode(context: Context, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await context.mailer.sendCode(email, code).catch((error: Error) => {
    const message = 'The code could not be emailed. Check the address, or try again later';
    // The cause is logged, and a mail server may quote the address.
    const cause = new Error(error.message.replace(/\S+@\S+/g, '<address>'));
    throw Object.assign(new Refusal(503, message), { cause });
  });
  const fresh = {
    hash: hashOf(email, code),
    triesLeft: TRIES_A_CODE,
    expiresAt: shifted(context.now(), CODE_MINUTES * MINUTE_MS),
  };
  await context.storage.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
}

/** Does the same whether or not the address has an account. */
export async function requestCode(context: Context, email: string): Promise<CodeSent> {
  await limitSuccesses(context, 'codes', email, () =>
    limitSuccesses(context, 'codesADay', email, () => sendNewCode(context, email)),
  );
  return { delivery: context.mailer.delivery };
}

async function spendCode({ db }: Transaction, { email, code }: CodeSignInInput, now: string) {
  const issued = await db
    .updateTable('signInCodes')
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where('email', '=', email)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning('hash')
    .executeTakeFirst();
  if (issued?.hash !== hashOf(email, code)) return false;
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
}

/** Whoever signed up under this address may not own it, so all that they set up for access goes. */
async function proveAddress(transaction: Transaction, userId: string, now: string) {
  await revokeTokens(transaction, userId);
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
    if (!(await spendCode(transaction, input, now))) return undefined;
    const found = await findOrAddUser(transaction, input, now);
    if (!found) return undefined;
    const unproved = found.emailProvedAt === null;
    if (unproved && input.mayVoidPassword === false) {
      throw new Refusal(409, 'This code would void the account’s password', 'mayVoidPassword');
    }
    const user = unproved ? await proveAddress(transaction, found.id, now) : found;
    const grant = { userId: user.id, byCode: true, createdAt: now };
    const token = await issueToken(transaction.db, grant);
    return { token, user: toUser(user), ...(unproved && { passwordVoided: true }) };
  });
  if (!signIn) throw new Refusal(401, 'This code is wrong or has expired', 'code');
  return signIn;
}
