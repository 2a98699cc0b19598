import { Migrator } from 'kysely';
import { format1 } from './migrations/format1';
import { format2Lines } from './migrations/format2Lines';
import { format2Players } from './migrations/format2Players';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Storage } from './storage';

/** They run in the order of their names. A released one never changes. */
const MIGRATIONS = {
  '0001_format1': format1,
  '0002_format2Lines': format2Lines,
  '0003_format2Players': format2Players,
};

export interface StoragePlace {
  dataDir: string;
  databaseUrl?: string;
}

export async function openStorage({ dataDir, databaseUrl }: StoragePlace): Promise<Storage> {
  const storage = databaseUrl ? await openPostgres(databaseUrl) : openSqlite(dataDir);
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: storage.db, provider }).migrateToLatest();
  if (!error) return storage;
  await storage.close();
  throw error;
}
