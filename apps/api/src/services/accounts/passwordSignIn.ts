import { Refusal, type PasswordSignInInput, type SignIn, type SignUpInput } from '@hlm/shared';
import type { Db } from '../../db/tables';
import { limitWrongGuesses } from './attempts';
import type { Context } from '../context';
import { isKnownDevice, rememberDevice, type Applicant } from './knownDevices';
import { spendCode, wrongCode } from './signInCodes';
import { issueToken, revokeTokens, type Caller } from './tokens';
import { addUser, lockCaller, lockUser, toUser, type UserRow } from './users';

async function admit(db: Db, user: UserRow, { deviceKey }: Applicant, createdAt: string) {
  await rememberDevice(db, user.id, deviceKey);
  const token = await issueToken(db, { userId: user.id, byCode: false, createdAt });
  return { token, user: toUser(user) };
}

export async function signUp(context: Context, input: SignUpInput): Promise<SignIn> {
  const { email, displayName } = input;
  const passwordHash = await context.passwords.hash(input.password);
  const createdAt = context.now();
  return context.storage.transact(async ({ db }) => {
    const user = await addUser(db, {
      email,
      displayName,
      passwordHash,
      emailProvedAt: null,
      createdAt,
    });
    if (!user)
      throw new Refusal(409, 'This email already has an account. Sign in instead', 'email');
    return admit(db, user, input, createdAt);
  });
}

const wrongCredentials = () => new Refusal(401, 'Wrong email or password');

/** The password stands again once whoever has the mailbox has signed in with it. */
async function settleDoubt(context: Context, db: Db, user: UserRow, input: PasswordSignInInput) {
  const now = context.now();
  const needsCode = context.mailer.delivery === 'email';
  if (needsCode) {
    const why = 'The server was restored from a backup, so this sign-in also needs an emailed code';
    if (!input.code) throw new Refusal(403, why, 'code');
    if (!(await spendCode(db, input, input.code, now))) return false;
  }
  await db
    .updateTable('users')
    .set({ passwordInDoubt: false, emailProvedAt: user.emailProvedAt ?? (needsCode ? now : null) })
    .where('id', '=', user.id)
    .execute();
  return true;
}

async function tryPassword(
  context: Context,
  input: PasswordSignInInput,
  passwordHash: string | null | undefined,
): Promise<SignIn> {
  if (!(await context.passwords.matches(passwordHash, input.password))) throw wrongCredentials();
  const signIn = await context.storage.transact(async ({ db }) => {
    // The password may have been changed or voided while it was being checked.
    const user = await lockUser(db, 'email', input.email);
    if (!user || user.passwordHash !== passwordHash) throw wrongCredentials();
    if (user.passwordInDoubt && !(await settleDoubt(context, db, user, input))) return undefined;
    return admit(db, user, input, context.now());
  });
  // Refused after the commit, so that the code's try stays spent.
  if (!signIn) throw wrongCode();
  return signIn;
}

export async function signInByPassword(
  context: Context,
  input: PasswordSignInInput,
  networkAddress: string,
): Promise<SignIn> {
  const { db } = context.storage;
  const user = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', input.email)
    .executeTakeFirst();
  const isKnown = await isKnownDevice(db, input);
  // Guesses are counted against one password, so a new one starts every count afresh.
  const target = `${user?.passwordHash ?? input.email} ${isKnown}`;
  const guesser = isKnown ? input.deviceKey : networkAddress;
  return limitWrongGuesses(context, 'wrongPasswordsFromNetwork', `${target} ${guesser}`, () =>
    limitWrongGuesses(context, 'wrongPasswords', target, () =>
      tryPassword(context, input, user?.passwordHash),
    ),
  );
}

/** A device that signed in before it had a key becomes known here. */
export const signOut = ({ storage }: Context, caller: Caller, deviceKey?: string): Promise<void> =>
  storage.transact(async (transaction) => {
    await lockCaller(transaction.db, caller);
    await rememberDevice(transaction.db, caller.id, deviceKey);
    await revokeTokens(transaction, caller.id, { only: caller.tokenHash });
  });
