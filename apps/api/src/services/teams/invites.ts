import { randomInt, randomUUID } from 'node:crypto';
import {
  idsOf,
  INVITE_CODE_CHARACTERS,
  LIMITS,
  mustFind,
  mustFit,
  patched,
  Refusal,
  type ChangeSet,
  type Invite,
  type InviteRole,
} from '@hlm/shared';
import { loadRecords } from '../../db/records';
import type { Transaction } from '../../db/storage';
import { batchesOf } from '../../db/upsert';
import { DAY_MS, shifted } from '../../time';
import { limitWrongGuesses } from '../accounts/attempts';
import type { Context } from '../context';
import { lockTeam, scopeOf, type TeamScope } from './teamAccess';
import { mustHaveRoomForTeam } from './teams';
import { commitChanges, writeOnce, type Writer } from './teamWrites';
import type { Caller } from '../accounts/tokens';
import { lockCaller } from '../accounts/users';

const LIFETIME_MS = 7 * DAY_MS;
const SPENT_INVITES_KEPT = 500;

const newCharacter = () => INVITE_CODE_CHARACTERS[randomInt(INVITE_CODE_CHARACTERS.length)];

const newCode = () => Array.from({ length: 8 }, newCharacter).join('');

const noLongerValid = (field?: string) => new Refusal(410, 'This invite is no longer valid', field);

export async function listInvites({ db, team, stamp }: TeamScope): Promise<Invite[]> {
  const invites = await db
    .selectFrom('invites')
    .selectAll()
    .where('teamId', '=', team.id)
    .orderBy('expiresAt')
    .orderBy('id')
    .execute();
  return invites.map((invite) =>
    invite.status === 'open' && invite.expiresAt <= stamp.now
      ? { ...invite, status: 'expired' }
      : invite,
  );
}

export const findInvite = async (scope: TeamScope, id: string): Promise<Invite> =>
  mustFind(await listInvites(scope), id, 'invite');

export async function addInvite(scope: TeamScope, role: InviteRole): Promise<Invite> {
  const { db, team, stamp } = scope;
  const invites = await listInvites(scope);
  const open = invites.filter(({ status }) => status === 'open');
  mustFit(open.length + 1, LIMITS.openInvitesPerTeam, 'open invites for a team');
  const oldest = invites.filter(({ status }) => status !== 'open').slice(0, -SPENT_INVITES_KEPT);
  for (const ids of batchesOf(idsOf(oldest)))
    await db.deleteFrom('invites').where('id', 'in', ids).execute();
  const added = await db
    .insertInto('invites')
    .values({
      id: randomUUID(),
      teamId: team.id,
      code: newCode(),
      role,
      createdBy: stamp.userId,
      expiresAt: shifted(stamp.now, LIFETIME_MS),
      status: 'open',
    })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();
  return added ?? addInvite(scope, role);
}

export async function editInvite(
  scope: TeamScope,
  id: string,
  patch: { role?: InviteRole; status?: 'revoked' },
): Promise<Invite> {
  const invite = await findInvite(scope, id);
  if (invite.status === 'used') throw new Refusal(409, 'This invite has already been used');
  if (invite.status !== 'open' && patch.role) throw noLongerValid();
  const edited = patched(invite, patch);
  const { role, status } = edited;
  await scope.db.updateTable('invites').set({ role, status }).where('id', '=', id).execute();
  return edited;
}

export async function changeOpenInvitesOf(
  { db, team }: TeamScope,
  userId: string,
  change: Partial<Pick<Invite, 'status' | 'createdBy'>>,
): Promise<void> {
  await db
    .updateTable('invites')
    .set(change)
    .where('teamId', '=', team.id)
    .where('createdBy', '=', userId)
    .where('status', '=', 'open')
    .execute();
}

async function join(transaction: Transaction, caller: Caller, code: string, now: string) {
  const { db } = transaction;
  const { id: userId, displayName } = await lockCaller(db, caller);
  const { teamId } = await db
    .selectFrom('invites')
    .select('teamId')
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal(404, 'No invite has this code', 'code'));
  const team = await lockTeam(db, { table: 'teams', id: teamId });
  if (!team) throw noLongerValid('code');
  // A refusal below rolls this back, and leaves the invite open.
  const { role } = await db
    .updateTable('invites')
    .set({ status: 'used' })
    .where('code', '=', code)
    .where('status', '=', 'open')
    .where('expiresAt', '>', now)
    .returning('role')
    .executeTakeFirstOrThrow(() => noLongerValid('code'));

  const staff = await loadRecords(db, teamId, 'memberships', []);
  if (staff.some((member) => member.userId === userId)) {
    throw new Refusal(409, 'You are already on this team', 'code');
  }
  mustFit(staff.length + 1, LIMITS.staffPerTeam, 'staff in a team');
  await mustHaveRoomForTeam(db, caller);
  const member = { id: randomUUID(), teamId, userId, displayName, role, joinedAt: now };
  const scope = scopeOf(db, team, member, now);
  return commitChanges(transaction, scope, { changed: { memberships: [member] } });
}

export const redeemInvite = (context: Context, writer: Writer, code: string): Promise<ChangeSet> =>
  limitWrongGuesses(context, 'wrongInvites', writer.caller.id, () =>
    writeOnce(context, writer, (transaction, now) => join(transaction, writer.caller, code, now)),
  );
