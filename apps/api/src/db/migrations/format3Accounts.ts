import { sql, type Migration } from 'kysely';

const SCHEMA = `
  alter table users add column "passwordInDoubt" boolean not null default false;
  alter table users add column "isBeingErased" boolean not null default false;
  alter table teams add column "staffUnconfirmed" boolean not null default false;

  create table "knownDevices" (
    "userId" text not null references users on delete cascade,
    hash text not null,
    primary key ("userId", hash)
  );

  alter table "signInCodes" rename to "formerSignInCodes";
  create table "signInCodes" (
    email text not null,
    "forKnownDevice" boolean not null,
    hash text not null,
    "triesLeft" integer not null,
    "expiresAt" text not null,
    primary key (email, "forKnownDevice")
  );
  insert into "signInCodes"
    select email, false, hash, "triesLeft", "expiresAt" from "formerSignInCodes";
  drop table "formerSignInCodes"
`;

export const format3Accounts: Migration = {
  async up(db) {
    for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
  },
};
