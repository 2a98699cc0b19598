import { randomInt } from 'node:crypto';
import { Refusal, type CodeRequestInput, type CodeSent } from '@hlm/shared';
import type { Db } from '../../db/tables';
import { MINUTE_MS, shifted } from '../../time';
import type { Context } from '../context';
import { limitSuccesses } from './attempts';
import { isKnownDevice, type Applicant } from './knownDevices';
import { CODE_MINUTES } from './mail';
import { digest } from './tokens';

const TRIES_A_CODE = 5;

/** An account's known devices have a code of their own, which no stranger can replace or use up. */
interface Holder {
  email: string;
  forKnownDevice: boolean;
}

const hashOf = (email: string, code: string) => digest(`${email} ${code}`);

const newCode = () => String(randomInt(1_000_000)).padStart(6, '0');

export const wrongCode = () => new Refusal(401, 'This code is wrong or has expired', 'code');

async function storeCode(db: Db, holder: Holder, code: string, now: string): Promise<void> {
  const fresh = {
    hash: hashOf(holder.email, code),
    triesLeft: TRIES_A_CODE,
    expiresAt: shifted(now, CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('signInCodes')
    .values({ ...holder, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'forKnownDevice']).doUpdateSet(fresh))
    .execute();
}

/** The last code stands until its replacement is really on its way. */
async function sendNewCode(context: Context, holder: Holder): Promise<void> {
  const code = newCode();
  await context.mailer.sendCode(holder.email, code).catch((error: Error) => {
    const message = 'The code could not be emailed. Check the address, or try again later';
    // The cause is logged, and a mail server may quote the address.
    const cause = new Error(error.message.replace(/\S+@\S+/g, '<address>'));
    throw Object.assign(new Refusal(503, message), { cause });
  });
  await storeCode(context.storage.db, holder, code, context.now());
}

/** Does the same whether or not the address has an account. */
export async function requestCode(
  context: Context,
  input: CodeRequestInput,
  isForThisMachineAlone: boolean,
): Promise<CodeSent> {
  const { delivery } = context.mailer;
  // Whoever reads a shared server's log could otherwise sign in as anyone.
  if (delivery === 'console' && !isForThisMachineAlone) return { delivery: 'operator' };
  const forKnownDevice = await isKnownDevice(context.storage.db, input);
  const subject = `${input.email} ${forKnownDevice}`;
  await limitSuccesses(context, 'codes', subject, () =>
    limitSuccesses(context, 'codesADay', subject, () =>
      sendNewCode(context, { email: input.email, forKnownDevice }),
    ),
  );
  return { delivery };
}

/** For the operator to pass on. It works on any device. */
export async function issueCode(db: Db, email: string, now: string): Promise<string> {
  const code = newCode();
  for (const forKnownDevice of [false, true])
    await storeCode(db, { email, forKnownDevice }, code, now);
  return code;
}

/** Spends a try, and the code too if it is right. */
export async function spendCode(db: Db, applicant: Applicant, code: string, now: string) {
  const { email } = applicant;
  const issued = await db
    .updateTable('signInCodes')
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where('email', '=', email)
    .where('forKnownDevice', '=', await isKnownDevice(db, applicant))
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning('hash')
    .executeTakeFirst();
  if (issued?.hash !== hashOf(email, code)) return false;
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
}
