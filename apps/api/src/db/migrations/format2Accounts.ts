import { sql, type Migration } from 'kysely';

export const format2Accounts: Migration = {
  async up(db) {
    await sql`create table "deletedAccounts" (hash text not null primary key)`.execute(db);
    // Format 1 left a former owner's invites open when they deleted their account.
    await sql`
      update invites set status = 'revoked'
      where status = 'open' and "createdBy" not in (select id from users)
    `.execute(db);
  },
};
