import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { openPool } from '../src/db/postgresPool';
import { openSqlite } from '../src/db/sqlite';
import { clientOf } from './support/client';
import { POSTGRES_URL } from './support/database';
import { startStandIn } from './support/standIn';
import { storedFormat } from './support/storedFormat';
import { byNumber, STORED_GAMES } from './support/storedGames';

const { token, teamId } = STORED_GAMES[POSTGRES_URL ? 'postgres' : 'sqlite'];

const place = storedFormat('format2Games');
let server;
afterEach(() => server.close());

/** Upgrades the fixture, after `alter` has changed it in format 2's tables. */
async function upgrade(alter) {
  const storage = place.databaseUrl ? undefined : openSqlite(place.dataDir);
  const db = storage?.db ?? openPool(place.databaseUrl);
  await alter(db);
  const { revision } = await db
    .selectFrom('teams')
    .selectAll()
    .where('id', '=', teamId)
    .executeTakeFirst();
  await (storage ? storage.close() : db.destroy());
  server = await startStandIn(place);
  const snapshot = await clientOf(server.url, token).get(`/teams/${teamId}/snapshot`);
  const gameOf = (name: string) => snapshot.games.find(({ opponent }) => opponent === name);
  return { gameOf, written: byNumber(snapshot.players), isRevised: snapshot.revision > revision };
}

/** Changes the opening of the game's one session. */
async function alterOpening(db, opponent: string, alter) {
  const { sessionId } = await db
    .selectFrom('games')
    .selectAll()
    .where('opponent', '=', opponent)
    .executeTakeFirst();
  const rows = await db
    .selectFrom('entries')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .execute();
  const { entry, arrival } = rows.find((row) => row.entry.type === 'open');
  alter(entry);
  await db
    .updateTable('entries')
    .set({ entry })
    .where('sessionId', '=', sessionId)
    .where('arrival', '=', arrival)
    .execute();
}

test('totals that are right stay, and no device has to fetch them again', async () => {
  expect((await upgrade(() => undefined)).isRevised).toBe(false);
});

test('a status and totals that were wrong are put right, with merged players’ present ids', async () => {
  const { gameOf, written, isRevised } = await upgrade((db) =>
    sql`update games set status = 'live', totals = '[]' where "sessionId" is not null`.execute(db),
  );
  for (const [opponent, { status, totals }] of Object.entries(STORED_GAMES.games)) {
    const game = gameOf(opponent);
    expect([opponent, game.status, written.totals(game.totals)]).toEqual([
      opponent,
      status,
      totals,
    ]);
  }
  expect(isRevised).toBe(true);
});

test('a game whose last period was never tracked says how much has no record', async () => {
  const { gameOf } = await upgrade((db) =>
    alterOpening(db, 'Penalties', ({ format }) => format.periodsSec.push(777)),
  );
  expect(new Set(gameOf('Penalties').totals.map((row) => row.unrecordedSec))).toEqual(
    new Set([777]),
  );
});

test('a log that is past the limits keeps its totals', async () => {
  const crowd = Array.from({ length: 200 }, () => randomUUID());
  const { gameOf, written } = await upgrade((db) =>
    alterOpening(db, 'Penalties', ({ lineup }) => (lineup.spares = crowd)),
  );
  expect(written.totals(gameOf('Penalties').totals)).toEqual(STORED_GAMES.games.Penalties.totals);
});
