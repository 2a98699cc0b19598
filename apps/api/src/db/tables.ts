import type { Kysely } from 'kysely';
import type {
  Bench,
  Game,
  GameSession,
  Invite,
  LineConfig,
  Membership,
  Player,
  Purchase,
  Season,
  Shift,
  Team,
  User,
} from '@hlm/shared';

/** `sortKey` keeps a team's records in the order they were made, which is a device's order too. */
type OfTeam<T> = T & { teamId: string; sortKey: number };

/** What the server keeps about a recording besides the record that devices hold. */
export interface UploadState {
  bench: Bench;
  uploadedVersion: number;
  corrected: boolean;
}

export interface Tables {
  users: User & { passwordHash: string | null; emailProvedAt: string | null };
  /** The hashes of their ids. */
  deletedAccounts: { hash: string };
  tokens: { hash: string; userId: string; byCode: boolean; createdAt: string };
  signInCodes: { email: string; hash: string; triesLeft: number; expiresAt: string };
  attempts: { hash: string; count: number; expiresAt: string };
  purchases: Purchase;
  receipts: {
    userId: string;
    key: string;
    teamId: string;
    revision: number;
    skipped: Record<string, string> | null;
    createdAt: string;
  };
  teams: Team & { revision: number };
  memberships: OfTeam<Membership>;
  invites: Invite;
  seasons: OfTeam<Season>;
  players: OfTeam<Player>;
  deletedPlayers: { teamId: string; id: string };
  lineConfigs: OfTeam<LineConfig>;
  games: OfTeam<Game>;
  sessions: OfTeam<GameSession>;
  uploads: UploadState & { sessionId: string };
  shifts: Shift;
}

export type Db = Kysely<Tables>;
