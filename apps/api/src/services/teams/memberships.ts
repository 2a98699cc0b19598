import { mustBeAllowed, Refusal, type Changes, type Membership, type Role } from '@hlm/shared';
import { changeOpenInvitesOf } from './invites';
import type { TeamScope } from './teamAccess';
import type { Outcome } from './teamWrites';

const transferFirst = (field?: string) =>
  new Refusal(409, 'A team needs an owner. Transfer ownership to someone else first', field);

export async function changeRole(scope: TeamScope, id: string, role: Role): Promise<Changes> {
  const target = await scope.find('memberships', id);
  if (target.role === 'owner' && role !== 'owner') throw transferFirst('role');
  const changed = { ...target, role };
  if (role !== 'owner' || target.role === 'owner') return { changed: { memberships: [changed] } };
  // The former owner steps down first, since the database allows one owner at every moment.
  return {
    changed: {
      team: { ...scope.team, ownerId: target.userId },
      memberships: [{ ...scope.member, role: 'editor' }, changed],
    },
  };
}

export const endMembership = (scope: TeamScope, { id, userId }: Membership): Outcome => ({
  removed: { memberships: [id] },
  // A former owner's invites pass to the present one, unless they are removed: they know the codes.
  storeDetail: () =>
    changeOpenInvitesOf(
      scope,
      userId,
      id === scope.member.id ? { createdBy: scope.team.ownerId } : { status: 'revoked' },
    ),
});

/** Anyone but the owner can leave, and the owner can remove anyone else. */
export async function removeMember(scope: TeamScope, id: string): Promise<Outcome> {
  const { find, member } = scope;
  if (id !== member.id) mustBeAllowed(member.role, 'manage');
  const target = await find('memberships', id);
  if (target.role === 'owner') throw transferFirst();
  return endMembership(scope, target);
}

export const confirmStaff = ({ team }: TeamScope): Changes => ({
  changed: { team: { ...team, staffUnconfirmed: false } },
});
