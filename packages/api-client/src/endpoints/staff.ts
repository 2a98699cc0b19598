import { changeSetSchema, inviteSchema, type InviteRole, type Role } from '@hlm/shared';
import type { Http } from '../http';

/** These need the server's answer, so they are never queued. */
export const staffEndpoints = ({ request }: Http) => ({
  listInvites: (teamId: string) =>
    request(inviteSchema.array(), { url: '/invites', params: { teamId } }),
  createInvite: (teamId: string, role: InviteRole) =>
    request(inviteSchema, { method: 'POST', url: '/invites', data: { teamId, role } }),
  revokeInvite: (id: string) => request(inviteSchema, { method: 'DELETE', url: `/invites/${id}` }),
  /** Under the same key, a retry after a lost answer succeeds instead of finding the code used. */
  redeemInvite: (code: string, key: string) =>
    request(changeSetSchema, {
      method: 'POST',
      url: '/invites/redeem',
      data: { code },
      headers: { 'Idempotency-Key': key },
    }),
  setRole: (membershipId: string, role: Role) =>
    request(changeSetSchema, {
      method: 'PATCH',
      url: `/memberships/${membershipId}`,
      data: { role },
    }),
  removeMember: (membershipId: string) =>
    request(changeSetSchema, { method: 'DELETE', url: `/memberships/${membershipId}` }),
  confirmStaff: (teamId: string) =>
    request(changeSetSchema, { method: 'POST', url: `/teams/${teamId}/confirm-staff`, data: {} }),
  deleteTeam: (teamId: string) =>
    request(changeSetSchema, { method: 'DELETE', url: `/teams/${teamId}` }),
});
