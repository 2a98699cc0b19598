import { sql, type Migration } from 'kysely';

const OF_USER = '"userId" text not null references users on delete cascade';
const OF_TEAM = '"teamId" text not null references teams on delete cascade';
const OF_SEASON = '"seasonId" text not null references seasons on delete cascade';
const TEAM_RECORD = `id text not null primary key, ${OF_TEAM}, "sortKey" bigint not null`;

/** Only SQL that SQLite and PostgreSQL read alike. Moments are ISO 8601 text in UTC. */
const SCHEMA = `
  create table users (
    id text not null primary key,
    email text not null unique,
    "displayName" text not null,
    "passwordHash" text,
    "emailProvedAt" text,
    "pushToken" text,
    "createdAt" text not null
  );

  create table tokens (
    hash text not null primary key,
    ${OF_USER},
    "byCode" boolean not null,
    "createdAt" text not null
  );
  create index tokens_of_user on tokens ("userId");

  create table "signInCodes" (
    email text not null primary key,
    hash text not null,
    "triesLeft" integer not null,
    "expiresAt" text not null
  );

  create table attempts (
    hash text not null primary key,
    count integer not null,
    "expiresAt" text not null
  );

  create table purchases (
    id text not null primary key,
    ${OF_USER},
    "productId" text not null,
    "purchasedAt" text not null
  );
  create index purchases_of_user on purchases ("userId");

  create table receipts (
    ${OF_USER},
    key text not null,
    "teamId" text not null,
    revision integer not null,
    skipped json,
    "createdAt" text not null,
    primary key ("userId", key)
  );
  create index receipts_by_age on receipts ("createdAt");

  create table teams (
    id text not null primary key,
    name text not null,
    level text not null,
    "ownerId" text not null references users on delete cascade,
    "lastFormat" json not null,
    revision integer not null,
    "createdAt" text not null,
    "deletedAt" text
  );
  create index teams_of_owner on teams ("ownerId");

  create table memberships (
    ${TEAM_RECORD},
    ${OF_USER},
    "displayName" text not null,
    role text not null,
    "joinedAt" text not null,
    unique ("teamId", "userId")
  );
  create index memberships_of_user on memberships ("userId");
  create unique index one_owner on memberships ("teamId") where role = 'owner';

  create table invites (
    id text not null primary key,
    ${OF_TEAM},
    code text not null unique,
    role text not null,
    status text not null,
    "createdBy" text not null,
    "expiresAt" text not null
  );
  create index invites_of_team on invites ("teamId");

  create table seasons (
    ${TEAM_RECORD},
    label text not null,
    "startDate" text,
    "isCurrent" boolean not null,
    "createdAt" text not null
  );
  create index seasons_of_team on seasons ("teamId");
  create unique index one_current_season on seasons ("teamId") where "isCurrent";

  create table players (
    ${TEAM_RECORD},
    ${OF_SEASON},
    "firstName" text not null,
    "lastName" text not null,
    jersey integer not null,
    position text not null,
    shoots text,
    notes text,
    stats json not null,
    archived boolean not null,
    "sourcePlayerId" text,
    "lineageId" text not null,
    "updatedAt" text not null
  );
  create index players_of_team on players ("teamId");
  create index players_of_season on players ("seasonId");
  create unique index one_player_a_jersey on players ("seasonId", jersey) where not archived;

  create table "deletedPlayers" (
    ${OF_TEAM},
    id text not null,
    primary key ("teamId", id)
  );

  create table "lineConfigs" (
    ${TEAM_RECORD},
    ${OF_SEASON},
    name text not null,
    kind text not null,
    slots json not null,
    "updatedAt" text not null,
    "updatedBy" text not null
  );
  create index line_configs_of_team on "lineConfigs" ("teamId");
  create index line_configs_of_season on "lineConfigs" ("seasonId");

  create table games (
    ${TEAM_RECORD},
    ${OF_SEASON},
    "startsAt" text not null,
    opponent text not null,
    location text,
    "homeAway" text not null,
    "lineConfigId" text,
    format json not null,
    "sessionId" text,
    status text not null,
    "scoreFor" integer,
    "scoreAgainst" integer
  );
  create index games_of_team on games ("teamId");
  create index games_of_season on games ("seasonId");

  create table sessions (
    ${TEAM_RECORD},
    "gameId" text not null references games on delete cascade,
    "deviceId" text not null,
    period integer not null,
    "clockMs" integer not null,
    running boolean not null,
    "onIceForward" integer not null,
    "onIceDefense" integer not null,
    "startedAt" text not null,
    "endedAt" text,
    version integer not null,
    continues text,
    "recordedBy" text not null,
    "updatedAt" text not null
  );
  create index sessions_of_team on sessions ("teamId");
  create index sessions_of_game on sessions ("gameId");

  create table uploads (
    "sessionId" text not null primary key references sessions on delete cascade,
    bench json not null,
    "uploadedVersion" integer not null,
    corrected boolean not null
  );

  create table shifts (
    id text not null primary key,
    "sessionId" text not null references sessions on delete cascade,
    "playerId" text not null,
    period integer not null,
    "startClockMs" integer not null,
    "endClockMs" integer
  );
  create index shifts_of_session on shifts ("sessionId")
`;

export const format1: Migration = {
  async up(db) {
    for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
  },
};
