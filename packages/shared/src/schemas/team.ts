import { z } from 'zod';
import { LIMITS } from '../limits';
import { choice, idField, requiredLine } from './fields';
import { gameFormatSchema } from './format';
import { seasonLabel } from './season';

export const LEVELS = ['youth', 'high_school', 'competitive', 'other'] as const;
export type Level = (typeof LEVELS)[number];

export const ROLES = ['owner', 'editor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  level: z.enum(LEVELS),
  ownerId: z.string(),
  /** The period lengths chosen last, which a new game starts from. */
  lastFormat: gameFormatSchema,
  /** From a restore of the server until the owner has checked who is on the staff. */
  staffUnconfirmed: z.boolean().default(false),
  createdAt: z.string(),
  deletedAt: z.string().nullable(),
});
export type Team = z.infer<typeof teamSchema>;

/** An entry of `GET /teams`. */
export const listedTeamSchema = teamSchema.extend({ role: z.enum(ROLES), revision: z.int() });

const teamFields = z.object({
  name: requiredLine('Team name', LIMITS.nameLength),
  level: choice('Level', LEVELS),
});
export const teamInput = teamFields.extend({
  id: idField('id'),
  seasonId: idField('seasonId'),
  seasonLabel,
});
export const teamPatch = teamFields.partial();
export type TeamInput = z.infer<typeof teamInput>;
export type TeamPatch = z.infer<typeof teamPatch>;

export const membershipSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  joinedAt: z.string(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** Giving a member the owner role transfers the team, and makes the former owner an editor. */
export const membershipPatch = z.object({ role: choice('Role', ROLES) });
