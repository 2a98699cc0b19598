import { z } from 'zod';
import { entrySchema } from './entry';
import { gameSchema } from './game';
import { lineConfigSchema } from './lineConfig';
import { playerSchema } from './player';
import { seasonSchema } from './season';
import { sessionSchema } from './session';
import { membershipSchema, teamSchema } from './team';

const collectionsSchema = z.object({
  memberships: z.array(membershipSchema),
  seasons: z.array(seasonSchema),
  players: z.array(playerSchema),
  lineConfigs: z.array(lineConfigSchema),
  games: z.array(gameSchema),
  sessions: z.array(sessionSchema),
});
export const COLLECTIONS = collectionsSchema.keyof().options;

/** All of a team but its logs and invites: the answer of `GET /teams/:id/snapshot`. */
export const teamDataSchema = collectionsSchema.extend({ revision: z.int(), team: teamSchema });
export type TeamData = z.infer<typeof teamDataSchema>;

const idsByCollection = Object.fromEntries(
  COLLECTIONS.map((name) => [name, z.array(z.string())]),
) as Record<(typeof COLLECTIONS)[number], z.ZodArray<z.ZodString>>;

const changesSchema = z.object({
  changed: collectionsSchema.extend({ team: teamSchema }).partial().optional(),
  removed: z.object(idsByCollection).partial().optional(),
  /** After an import: each id that was not used, with the id of the player who was already there. */
  skipped: z.record(z.string(), z.string()).optional(),
  /** After an upload: what the game's log gained. A big upload leaves `added` out. */
  entries: z.object({ gameId: z.string(), added: z.array(entrySchema).optional() }).optional(),
});
export type Changes = z.infer<typeof changesSchema>;

/** A write's answer, and the push that tells the team's other devices. */
export const changeSetSchema = changesSchema.extend({
  teamId: z.string(),
  revision: z.int(),
  author: z.object({ id: z.string(), displayName: z.string() }),
  /** The idempotency key was seen before. `revision` is the first write's, and no records follow. */
  repeated: z.boolean().optional(),
});
export type ChangeSet = z.infer<typeof changeSetSchema>;

/** Sent once a socket's token is accepted, and then every `HEARTBEAT_MS`. */
const heartbeatSchema = z.object({ type: z.literal('heartbeat'), revision: z.int() });
export const HEARTBEAT_MS = 15_000;

/** Every answer carries the server's time in this header, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'server-time';

export const socketHelloSchema = z.object({ token: z.string().max(200) });
export const socketPushSchema = z.union([changeSetSchema, heartbeatSchema]);
export type SocketPush = z.infer<typeof socketPushSchema>;

export const SOCKET_CLOSE = { badMessage: 4400, signedOut: 4401, notMember: 4404 } as const;
