import { Migrator } from 'kysely';
import { mustExist, sqliteFileIn } from './dataDir';
import { format1 } from './migrations/format1';
import { format2Accounts } from './migrations/format2Accounts';
import { format2Lines } from './migrations/format2Lines';
import { format2Log } from './migrations/format2Log';
import { format2Players } from './migrations/format2Players';
import { format3Imports } from './migrations/format3Imports';
import { format3Lines } from './migrations/format3Lines';
import { format3Accounts } from './migrations/format3Accounts';
import { format3Totals } from './migrations/format3Totals';
import { format3Indexes } from './migrations/format3Indexes';
import { openPostgres } from './postgres';
import { openPool } from './postgresPool';
import { connectSqlite, openSqlite } from './sqlite';
import type { Storage } from './storage';
import type { Db } from './tables';

/** They run in the order of their names. A released one never changes. */
const MIGRATIONS = {
  '0001_format1': format1,
  '0002_format2Lines': format2Lines,
  '0003_format2Players': format2Players,
  '0004_format2Accounts': format2Accounts,
  '0005_format2Log': format2Log,
  '0006_format3Lines': format3Lines,
  '0007_format3Accounts': format3Accounts,
  '0008_format3Imports': format3Imports,
  '0009_format3Totals': format3Totals,
  '0010_format3Indexes': format3Indexes,
};

export interface StoragePlace {
  dataDir: string;
  databaseUrl?: string;
}

/** Resolves to whether the database was empty. */
async function migrate(db: Db): Promise<boolean> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error, results = [] } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  return results.length === Object.keys(MIGRATIONS).length;
}

export async function openStorage(place: StoragePlace): Promise<Storage & { isNew: boolean }> {
  if (place.databaseUrl) {
    // A migration may take longer than any request, so its pool has no time limit.
    const db = openPool(place.databaseUrl);
    const isNew = await migrate(db).finally(() => db.destroy());
    return { ...(await openPostgres(place.databaseUrl)), isNew };
  }
  const storage = openSqlite(place.dataDir);
  try {
    return { ...storage, isNew: await migrate(storage.db) };
  } catch (error) {
    await storage.close();
    throw error;
  }
}

/** Uses a database as it is, with no migration, and beside any server that is running on it. */
export async function visitDatabase<T>(
  { dataDir, databaseUrl }: StoragePlace,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  if (!databaseUrl) mustExist(sqliteFileIn(dataDir));
  const db = databaseUrl ? openPool(databaseUrl) : connectSqlite(sqliteFileIn(dataDir));
  return work(db).finally(() => db.destroy());
}
