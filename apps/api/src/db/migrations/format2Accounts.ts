import { sql, type Migration } from 'kysely';

const EARLIEST = '1900-01-01T00:00:00.000Z';
const LATEST = '2999-12-31T23:59:59.999Z';

export const format2Accounts: Migration = {
  async up(db) {
    await sql`create table "deletedAccounts" (hash text not null primary key)`.execute(db);
    // Format 1 left a former owner's invites open when they deleted their account.
    await sql`
      update invites set status = 'revoked'
      where status = 'open' and "createdBy" not in (select id from users)
    `.execute(db);
    // It also let a zone carry a session's moments out of the years that devices can read.
    for (const at of [sql.ref('startedAt'), sql.ref('endedAt')]) {
      await sql`update sessions set ${at} = ${EARLIEST} where ${at} < ${EARLIEST}`.execute(db);
      await sql`update sessions set ${at} = ${LATEST} where ${at} > ${LATEST}`.execute(db);
    }
  },
};
