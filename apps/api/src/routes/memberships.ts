import { membershipPatch } from '@hlm/shared';
import { changeRole, confirmStaff, removeMember } from '../services/teams/memberships';
import type { TeamRouter } from './teamRouter';

export function membershipRoutes(team: TeamRouter): void {
  team.write('PATCH', '/memberships/:id', {
    summary: 'Change a member’s role, or transfer ownership to them',
    needs: 'manage',
    anchor: 'memberships',
    body: membershipPatch,
    run: (scope, { id, body }) => changeRole(scope, id, body.role),
  });

  team.write('POST', '/teams/:id/confirm-staff', {
    summary: 'Confirm that the staff is right after a restore',
    needs: 'manage',
    anchor: 'teams',
    run: confirmStaff,
  });

  team.write('DELETE', '/memberships/:id', {
    summary: 'Leave a team, or as its owner remove a member',
    needs: 'read',
    anchor: 'memberships',
    run: (scope, { id }) => removeMember(scope, id),
  });
}
