import { Refusal, type Changes, type ChangeSet } from '@hlm/shared';
import { storeChanges } from '../../db/records';
import type { Transaction } from '../../db/storage';
import type { Db } from '../../db/tables';
import { shareTurn } from '../../turns';
import type { Context } from '../context';
import { enterToWrite, readTeam, type Access, type TeamScope } from './teamAccess';
import type { Caller } from '../accounts/tokens';

export interface Writer {
  caller: Caller;
  idempotencyKey?: string;
}

export type Outcome = Changes & {
  /** Moves rows that the changes would otherwise delete at once. */
  setAside?(db: Db): Promise<void>;
  /** Stores what devices don't hold, once the records that it refers to exist. */
  storeDetail?(db: Db): Promise<void>;
};

/** Stores changes as the team's next revision, and announces them. The team must be locked. */
export async function commitChanges(
  { db, announce }: Transaction,
  { team, member, revision: previous }: TeamScope,
  { setAside, storeDetail, ...changes }: Outcome,
): Promise<ChangeSet> {
  const revision = previous + 1;
  await db.updateTable('teams').set({ revision }).where('id', '=', team.id).execute();
  await setAside?.(db);
  await storeChanges(db, team.id, revision, changes);
  await storeDetail?.(db);
  const author = { id: member.userId, displayName: member.displayName };
  const changeSet = { teamId: team.id, revision, author, ...changes };
  announce({ changeSet });
  return changeSet;
}

async function keepReceipt(db: Db, key: string, changeSet: ChangeSet, createdAt: string) {
  const { teamId, revision, author, skipped = null } = changeSet;
  await db
    .insertInto('receipts')
    .values({ userId: author.id, key, teamId, revision, skipped, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirstOrThrow(() => new Refusal(409, 'This change was already made'));
}

async function findRepeat(db: Db, caller: Caller, key: string): Promise<ChangeSet | undefined> {
  const receipt = await db
    .selectFrom('receipts')
    .select(['teamId', 'revision', 'skipped'])
    .where('userId', '=', caller.id)
    .where('key', '=', key)
    .executeTakeFirst();
  if (!receipt) return undefined;
  const { teamId, revision, skipped } = receipt;
  const author = { id: caller.id, displayName: caller.displayName };
  return { teamId, revision, author, repeated: true, ...(skipped && { skipped }) };
}

/**
 * A repeat is always refused, by a rule or else by its receipt, and rolled back. Looking for the
 * receipt only then also covers a repeat that arrives while the first write is still running.
 */
export async function writeOnce(
  context: Context,
  { caller, idempotencyKey: key }: Writer,
  write: (transaction: Transaction, now: string) => Promise<ChangeSet>,
): Promise<ChangeSet> {
  try {
    return await context.storage.transact(async (transaction) => {
      const now = context.now();
      const changeSet = await write(transaction, now);
      if (key) await keepReceipt(transaction.db, key, changeSet, now);
      return changeSet;
    });
  } catch (error) {
    if (!key || !(error instanceof Refusal)) throw error;
    const repeat = await findRepeat(context.storage.db, caller, key);
    if (!repeat) throw error;
    return repeat;
  }
}

type Change = (scope: TeamScope) => Outcome | Promise<Outcome>;

export const writeToTeam = (
  context: Context,
  access: Access & Writer,
  change: Change,
): Promise<ChangeSet> =>
  writeOnce(context, access, async (transaction, now) => {
    const scope = await enterToWrite(transaction.db, access, now);
    return commitChanges(transaction, scope, await change(scope));
  });

/**
 * Works out a change that only reads, before any lock is taken, so that no other write waits for it.
 * The result stands, a refusal too, unless the team has changed since. Then it is worked out again.
 */
export async function draft(context: Context, access: Access, change: Change): Promise<Change> {
  let drafted: { scope: TeamScope; outcome: ReturnType<Change> } | undefined;
  await readTeam(context, access, (scope) => {
    drafted = { scope, outcome: change(scope) };
    return drafted.outcome;
  }).catch((error: unknown) => {
    // The write meets the same refusal, and can tell whether it is a repeat's.
    if (!(error instanceof Refusal)) throw error;
  });
  await shareTurn();
  return (scope) =>
    drafted?.scope.team.id === scope.team.id && drafted.scope.revision === scope.revision
      ? drafted.outcome
      : change(scope);
}
