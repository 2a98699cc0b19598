import { Refusal } from './refusal';
import type { Role } from './schemas/team';

export type Permission = 'read' | 'edit' | 'manage';

const GRANTS: Record<Role, readonly Permission[]> = {
  owner: ['read', 'edit', 'manage'],
  editor: ['read', 'edit'],
  viewer: ['read'],
};

export const may = (role: Role, permission: Permission): boolean =>
  GRANTS[role].includes(permission);

export function mustBeAllowed(role: Role, permission: Permission): void {
  if (may(role, permission)) return;
  throw new Refusal(
    403,
    permission === 'manage'
      ? 'Only the team’s owner can do this'
      : 'You have view-only access to this team',
  );
}
