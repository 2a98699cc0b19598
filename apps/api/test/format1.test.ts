import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { Client } from 'pg';
import { sqliteFileIn } from '../src/db/dataDir';
import { SAMPLE_COACH } from '../src/demo/sampleTeam';
import { clientOf } from './support/client';
import { newDatabase } from './support/database';
import { startStandIn } from './support/standIn';

// The fixtures are what release 0.1.0 stored and answered. They must never be made again.
const fixture = (name) => join(__dirname, 'fixtures', name);
const { token, answers, queued } = JSON.parse(readFileSync(fixture('format1.json'), 'utf8'));
const now = () => '2027-01-07T00:00:00.000Z';

let place, database;
beforeEach(async () => {
  database = await newDatabase();
  place = {
    dataDir: mkdtempSync(join(tmpdir(), 'hockey-')),
    databaseUrl: database.databaseUrl,
    now,
  };
  if (!place.databaseUrl) return copyFileSync(fixture('format1.db'), sqliteFileIn(place.dataDir));
  const client = new Client(place.databaseUrl);
  await client.connect();
  await client.query(readFileSync(fixture('format1.sql'), 'utf8')).finally(() => client.end());
});
afterEach(async () => {
  await database.drop();
  rmSync(place.dataDir, { recursive: true });
});

test('a format 1 database opens whole, with its sign-ins and idempotency keys', async () => {
  const server = await startStandIn(place);
  try {
    const coach = clientOf(server.url, token);
    for (const [path, answer] of Object.entries(answers)) {
      expect(await coach.get(path)).toMatchObject(answer);
    }
    expect((await coach.send('POST', '/auth/login', SAMPLE_COACH)).status).toBe(200);
    const [{ id: teamId }] = await coach.get('/teams');
    for (const player of await coach.get(`/players?teamId=${teamId}`))
      expect(player).toMatchObject({ callUp: false, formerIds: [] });
    const write = (key) => coach.patch(queued.path, queued.body, { 'idempotency-key': key });
    expect((await write(queued.key)).repeated).toBe(true);
    expect((await write('new')).changed.players).toMatchObject([queued.body]);
  } finally {
    await server.close();
  }
});

test('a database from a later release is refused', async () => {
  const server = await startStandIn(place);
  await sql`insert into kysely_migration values ('9999_later', '2999-01-01')`.execute(
    server.context.storage.db,
  );
  await server.close();
  await expect(startStandIn(place)).rejects.toThrow(/9999_later/);
});
