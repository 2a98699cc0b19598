import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { openPool } from '../src/db/postgresPool';
import { MINUTE_MS } from '../src/time';
import { POSTGRES_URL } from './support/database';
import { newTeam, refusal } from './support/team';
import { testServer } from './support/testServer';

const server = testServer({ logLevel: 'silent' });
const health = () => server.anonymous.send('GET', '/health');
const run = (statement) => sql.raw(statement).execute(server.context.storage.db);
const CANNOT_SAVE = refusal(503, 'The database can’t save');

/** On PostgreSQL, each of the pool's ten connections is told. */
async function setReadOnly(isOn) {
  if (!POSTGRES_URL) return run(`pragma query_only = ${isOn}`);
  const statement = `select set_config('default_transaction_read_only', '${isOn}', false), pg_sleep(0.5)`;
  return Promise.all(Array.from({ length: 10 }, () => run(statement)));
}

beforeEach(() => server.wait(MINUTE_MS));

test('a read-only database is unhealthy until it can save again', async () => {
  await setReadOnly(true);
  expect(await health()).toMatchObject(CANNOT_SAVE);
  await setReadOnly(false);
  server.wait(1000);
  expect(await health()).toMatchObject({ status: 200, body: { status: 'ok' } });
});

(POSTGRES_URL ? test.skip : test)(
  'a disk with room for small writes only is unhealthy',
  async () => {
    const team = await newTeam(await server.signUp());
    await run('pragma max_page_count = 1');
    const fill = async () => {
      for (let jersey = 0; ; jersey++) await team.addPlayer(jersey, { notes: 'é'.repeat(2000) });
    };
    await expect(fill()).rejects.toThrow('answered 500');
    expect(await health()).toMatchObject(CANNOT_SAVE);

    await run('pragma max_page_count = 1000000');
    await team.addPlayer(99, { notes: 'é'.repeat(2000) });
    server.wait(MINUTE_MS);
    expect((await health()).status).toBe(200);
  },
);

test('a transaction that the database ends by itself fails with the cause', async () => {
  const [statement, cause] = POSTGRES_URL
    ? ['select pg_terminate_backend(pg_backend_pid())', /terminating connection/]
    : [`insert or rollback into "deletedAccounts" values (null)`, /NOT NULL/];
  const failure = await server.context.storage
    .transact(({ db }) => sql.raw(statement).execute(db))
    .catch((error) => error.message);
  expect(failure).toMatch(cause);
});

(POSTGRES_URL ? describe : describe.skip)('PostgreSQL’s pool', () => {
  test('has a time limit on each query', async () => {
    expect((await run('show statement_timeout')).rows).toEqual([{ statement_timeout: '15s' }]);
  });

  test('lets a transaction of many short queries outlast that limit', async () => {
    const db = openPool(POSTGRES_URL, 500);
    const answered = await db.transaction().execute(async (transaction) => {
      for (let query = 0; query < 24; query++)
        await sql`select pg_sleep(0.05)`.execute(transaction);
      return sql`select 1 as one`.execute(transaction);
    });
    expect(answered.rows).toEqual([{ one: 1 }]);
    await db.destroy();
  });

  test('hangs up on a connection that has gone silent, and opens another', async () => {
    const url = new URL(POSTGRES_URL);
    const [port, host] = [Number(url.port), url.hostname];
    const lines = [];
    const relay = createServer((near) => {
      const far = connect(port, host);
      near.on('error', () => undefined).on('close', () => far.destroy());
      near.pipe(far).pipe(near);
      lines.push(far);
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    url.host = `127.0.0.1:${relay.address().port}`;
    const db = openPool(url.href, 500);
    const ask = () => sql`select 1 as one`.execute(db);

    await ask();
    lines[0].unpipe();
    await expect(ask()).rejects.toThrow(/terminated/);
    expect((await ask()).rows).toEqual([{ one: 1 }]);
    await db.destroy();
    relay.close();
  });
});
