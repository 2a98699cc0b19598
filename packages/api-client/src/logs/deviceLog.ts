import type { Game, GameLog } from '@hlm/shared';
import { z } from 'zod';

export const logRefusalSchema = z.object({
  cause: z.enum(['gameDeleted', 'teamGone', 'roleLost', 'other']),
  /** In words for the coach. */
  reason: z.string(),
});
export type LogRefusal = z.infer<typeof logRefusalSchema>;

/** A game's log, as this device holds it. */
export interface DeviceLog {
  teamId: string;
  /** A copy, so that the bench carries on if a colleague deletes the game. */
  game: Game;
  log: GameLog;
  /** It has entries that the server is not known to hold. */
  hasUnsent: boolean;
  /** Why the server won't take them. */
  refusal?: LogRefusal;
}

/** Each session's digest, in one string that two sides can compare. */
export const gameDigestOf = (sessions: readonly { id: string; digest: string }[]): string =>
  sessions
    .map(({ id, digest }) => `${id}:${digest}`)
    .sort()
    .join();

/** Whether the server's session has entries that the log can't have. A digest begins with their count. */
export function isMissingFrom(
  log: GameLog,
  { id, digest }: { id: string; digest: string },
): boolean {
  const held = log.sessions[id];
  return !held || (held.digest !== digest && held.entries.length <= parseInt(digest, 16));
}

export const digestOfLog = ({ sessions }: GameLog): string =>
  gameDigestOf(Object.entries(sessions).map(([id, { digest }]) => ({ id, digest })));
