import { z } from 'zod';
import { inviteCodeIn } from '../inviteCodes';
import { choice, cleaned, idField } from './fields';

export const INVITE_ROLES = ['editor', 'viewer'] as const;
export type InviteRole = (typeof INVITE_ROLES)[number];

export const inviteSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  code: z.string(),
  role: z.enum(INVITE_ROLES),
  createdBy: z.string(),
  expiresAt: z.string(),
  status: z.enum(['open', 'used', 'revoked', 'expired']),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteInput = z.object({
  teamId: idField('teamId'),
  role: choice('Role', INVITE_ROLES),
});

/** Room for the whole of a pasted invite. */
const INVITE_MESSAGE_LENGTH = 500;

export const redeemInput = z.object({
  code: cleaned(
    INVITE_MESSAGE_LENGTH,
    (typed) => inviteCodeIn(typed) ?? typed,
    z
      .string({ error: 'Invite code is required' })
      .regex(/^[A-Z0-9]{8}$/, 'An invite code has 8 letters and digits'),
  ),
});
