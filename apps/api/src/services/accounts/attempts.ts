import { Refusal } from '@hlm/shared';
import type { Rates } from '../../rates';
import { MINUTE_MS, shifted } from '../../time';
import type { Context } from '../context';
import { digest } from './tokens';

export class TooManyTries extends Refusal {
  constructor(
    readonly waitMs: number,
    /** Names the limit on its first refusal only, which is the one to log. */
    readonly justReached?: keyof Rates,
  ) {
    const minutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
    super(429, `Too many tries. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`);
  }
}

const counterOf = (rate: keyof Rates, subject: string) => digest(`${rate} ${subject}`);

/** Counted in the database, so that the limit holds across instances and restarts. */
async function spendAttempt(context: Context, rate: keyof Rates, subject: string): Promise<void> {
  const { db } = context.storage;
  const { max, timeWindow } = context.rates[rate];
  const hash = counterOf(rate, subject);
  const now = context.now();
  await db.deleteFrom('attempts').where('hash', '=', hash).where('expiresAt', '<=', now).execute();
  const { count, expiresAt } = await db
    .insertInto('attempts')
    .values({ hash, count: 1, expiresAt: shifted(now, timeWindow) })
    .onConflict((conflict) =>
      conflict.column('hash').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count <= max) return;
  const waitMs = Date.parse(expiresAt) - Date.parse(now);
  throw new TooManyTries(waitMs, count === max + 1 ? rate : undefined);
}

async function refundAttempt({ storage }: Context, rate: keyof Rates, subject: string) {
  await storage.db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('hash', '=', counterOf(rate, subject))
    .execute();
}

/** A guess is paid for first, so that parallel guesses can't outrun the count. A right one is refunded. */
export async function limitWrongGuesses<T>(
  context: Context,
  rate: keyof Rates,
  subject: string,
  guess: () => Promise<T>,
): Promise<T> {
  await spendAttempt(context, rate, subject);
  const result = await guess();
  await refundAttempt(context, rate, subject);
  return result;
}

/** The other way round: only what succeeds stays paid for. */
export async function limitSuccesses(
  context: Context,
  rate: keyof Rates,
  subject: string,
  action: () => Promise<void>,
): Promise<void> {
  await spendAttempt(context, rate, subject);
  await action().catch(async (error: unknown) => {
    await refundAttempt(context, rate, subject);
    throw error;
  });
}
