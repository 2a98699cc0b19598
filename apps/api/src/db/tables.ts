import type { Kysely } from 'kysely';
import type {
  Entry,
  Game,
  GameSession,
  Invite,
  LineConfig,
  Membership,
  Player,
  Purchase,
  Season,
  Team,
  User,
} from '@hlm/shared';

/** `sortKey` keeps a team's records in the order they were made, which is a device's order too. */
type OfTeam<T> = T & { teamId: string; sortKey: number };

export interface Tables {
  users: User & {
    passwordHash: string | null;
    emailProvedAt: string | null;
    /** A restore may have brought back a password that had been changed. */
    passwordInDoubt: boolean;
    /** A deleted account's row stays, nameless, until the teams that it owned are erased. */
    isBeingErased: boolean;
  };
  /** The hashes of the keys of the devices that have signed in to an account. */
  knownDevices: { userId: string; hash: string };
  /** The hashes of their ids. */
  deletedAccounts: { hash: string };
  tokens: { hash: string; userId: string; byCode: boolean; createdAt: string };
  signInCodes: {
    email: string;
    forKnownDevice: boolean;
    hash: string;
    triesLeft: number;
    expiresAt: string;
  };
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
  deletedGames: { teamId: string; id: string };
  /** A format 1 session that was corrected has `closedAfterVersion`, the last one it took. */
  sessions: OfTeam<GameSession> & { closedAfterVersion: number | null };
  /** `arrival` counts a session's entries from 0. */
  entries: { sessionId: string; arrival: number; entry: Entry };
  shiftIds: { sessionId: string; id: string };
}

export type Db = Kysely<Tables>;
