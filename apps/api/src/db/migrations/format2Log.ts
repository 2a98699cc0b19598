import { sql, type Kysely, type Migration } from 'kysely';
import {
  EMPTY_LOG,
  format1Snapshot,
  gameFromLog,
  withEntries,
  type Bench,
  type Game,
  type Shift,
} from '@hlm/shared';
import type { Tables } from '../tables';

const OF_SESSION = '"sessionId" text not null references sessions on delete cascade';

const SCHEMA = `
  alter table games add column totals json;
  alter table games add column "absentIds" json not null default '[]';
  alter table sessions add column digest text not null default '';
  alter table sessions add column "closedAfterVersion" integer;

  create table entries (
    ${OF_SESSION},
    arrival integer not null,
    entry json not null,
    primary key ("sessionId", arrival)
  );

  create table "shiftIds" (
    ${OF_SESSION},
    id text not null,
    primary key ("sessionId", id)
  );
  create index shift_ids_by_id on "shiftIds" (id);
  insert into "shiftIds" ("sessionId", id) select "sessionId", id from shifts;

  create table "deletedGames" (
    id text not null primary key,
    "teamId" text not null references teams on delete cascade
  );
  create index deleted_games_of_team on "deletedGames" ("teamId")
`;

type Db = Kysely<
  Tables & {
    uploads: { sessionId: string; bench: Bench; uploadedVersion: number; corrected: boolean };
    shifts: Shift;
  }
>;

/** Each of the game's sessions becomes a log of one snapshot. */
async function moveToLog(db: Db, game: Game): Promise<void> {
  const roster = await db
    .selectFrom('players')
    .select(['id', 'jersey', 'position'])
    .where('seasonId', '=', game.seasonId)
    .execute();
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('uploads', 'uploads.sessionId', 'sessions.id')
    .selectAll()
    .where('gameId', '=', game.id)
    .execute();
  let log = EMPTY_LOG;
  for (const session of sessions) {
    const { id: sessionId, corrected, uploadedVersion } = session;
    const shifts = await db
      .selectFrom('shifts')
      .selectAll()
      .where('sessionId', '=', sessionId)
      .execute();
    const entry = format1Snapshot({ ...session, shifts }, roster);
    log = withEntries(log, [entry]);
    await db.insertInto('entries').values({ sessionId, arrival: 0, entry }).execute();
    await db
      .updateTable('sessions')
      .set({
        digest: log.sessions[sessionId]?.digest,
        closedAfterVersion: corrected ? uploadedVersion : null,
      })
      .where('id', '=', sessionId)
      .execute();
  }
  const { totals } = gameFromLog(game, log);
  if (!totals) return;
  await sql`update games set totals = ${JSON.stringify(totals)} where id = ${game.id}`.execute(db);
}

/** A game's log takes the place of its stored shifts. */
export const format2Log: Migration = {
  async up(db: Db) {
    for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
    for (const game of await db.selectFrom('games').selectAll().execute())
      await moveToLog(db, game);
    await db.schema.dropTable('shifts').execute();
    await db.schema.dropTable('uploads').execute();
  },
};
