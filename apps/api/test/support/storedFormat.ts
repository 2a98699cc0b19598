import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { sqliteFileIn } from '../../src/db/dataDir';
import { newDatabase } from './database';

export const fixture = (name: string) => join(__dirname, '../fixtures', name);

/** The fixtures' tokens and invites are good at this moment. */
export const FIXTURE_TIME = '2027-01-07T00:00:00.000Z';

/** Gives each test around the call its own copy of a checked-in database, as a server's options. */
export function storedFormat(name: string) {
  const place = {
    dataDir: '',
    databaseUrl: undefined as string | undefined,
    now: () => FIXTURE_TIME,
  };
  let database: Awaited<ReturnType<typeof newDatabase>>;
  beforeEach(async () => {
    database = await newDatabase();
    place.dataDir = mkdtempSync(join(tmpdir(), 'hockey-'));
    place.databaseUrl = database.databaseUrl;
    if (!place.databaseUrl) return copyFileSync(fixture(`${name}.db`), sqliteFileIn(place.dataDir));
    const client = new Client(place.databaseUrl);
    await client.connect();
    await client.query(readFileSync(fixture(`${name}.sql`), 'utf8')).finally(() => client.end());
  });
  afterEach(async () => {
    await database.drop();
    rmSync(place.dataDir, { recursive: true });
  });
  return place;
}
