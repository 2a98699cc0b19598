import { Refusal, type PasswordSignInInput, type SignIn, type SignUpInput } from '@hlm/shared';
import { limitWrongGuesses } from './attempts';
import type { Context } from './context';
import { issueToken, revokeTokens, type Caller } from './tokens';
import { addUser, lockUser, toUser } from './users';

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
    const token = await issueToken(db, { userId: user.id, byCode: false, createdAt });
    return { token, user: toUser(user) };
  });
}

const wrongCredentials = () => new Refusal(401, 'Wrong email or password');

async function tryPassword(context: Context, input: PasswordSignInInput): Promise<SignIn> {
  const { storage, passwords } = context;
  const checked = await storage.db
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', input.email)
    .executeTakeFirst();
  if (!(await passwords.matches(checked?.passwordHash, input.password))) throw wrongCredentials();
  return storage.transact(async ({ db }) => {
    // The password may have been changed or voided while it was being checked.
    const user = await lockUser(db, 'email', input.email);
    if (!user || user.passwordHash !== checked?.passwordHash) throw wrongCredentials();
    const token = await issueToken(db, {
      userId: user.id,
      byCode: false,
      createdAt: context.now(),
    });
    return { token, user: toUser(user) };
  });
}

export const signInByPassword = (context: Context, input: PasswordSignInInput, network: string) =>
  limitWrongGuesses(context, 'wrongPasswordsFromNetwork', `${input.email} ${network}`, () =>
    limitWrongGuesses(context, 'wrongPasswords', input.email, () => tryPassword(context, input)),
  );

export const signOut = ({ storage }: Context, caller: Caller): Promise<void> =>
  storage.transact((transaction) =>
    revokeTokens(transaction, caller.id, { only: caller.tokenHash }),
  );
