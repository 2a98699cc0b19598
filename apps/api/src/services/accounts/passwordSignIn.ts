import { Refusal, type PasswordSignInInput, type SignIn, type SignUpInput } from '@hlm/shared';
import { limitWrongGuesses } from './attempts';
import type { Context } from '../context';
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

async function tryPassword(
  context: Context,
  input: PasswordSignInInput,
  passwordHash: string | null | undefined,
): Promise<SignIn> {
  if (!(await context.passwords.matches(passwordHash, input.password))) throw wrongCredentials();
  return context.storage.transact(async ({ db }) => {
    // The password may have been changed or voided while it was being checked.
    const user = await lockUser(db, 'email', input.email);
    if (!user || user.passwordHash !== passwordHash) throw wrongCredentials();
    const token = await issueToken(db, {
      userId: user.id,
      byCode: false,
      createdAt: context.now(),
    });
    return { token, user: toUser(user) };
  });
}

export async function signInByPassword(
  context: Context,
  input: PasswordSignInInput,
  guesser: string,
): Promise<SignIn> {
  const user = await context.storage.db
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', input.email)
    .executeTakeFirst();
  // Guesses are counted against one password, so a new one starts every count afresh.
  const target = user?.passwordHash ?? input.email;
  return limitWrongGuesses(context, 'wrongPasswordsFromNetwork', `${target} ${guesser}`, () =>
    limitWrongGuesses(context, 'wrongPasswords', target, () =>
      tryPassword(context, input, user?.passwordHash),
    ),
  );
}

export const signOut = ({ storage }: Context, caller: Caller): Promise<void> =>
  storage.transact((transaction) =>
    revokeTokens(transaction, caller.id, { only: caller.tokenHash }),
  );
