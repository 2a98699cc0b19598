import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Libsql from 'libsql';

export const OWNER_ONLY = 0o600;
const OPEN_TO_OTHERS = 0o077;

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'hockey.db');

/** Where a restore looks for the database that it replaces. */
export const setAsideFolder = (dataDir: string) => `${resolve(dataDir)}.old`;

export function mustExist(file: string): void {
  if (!existsSync(file)) throw new Error(`There is no database at ${resolve(file)}`);
}

/** SQLite gives the side files that it makes later the mode of their database. */
function makePrivate(database: string): void {
  if (!existsSync(database)) writeFileSync(database, '', { mode: OWNER_ONLY, flag: 'a' });
  for (const file of [database, `${database}-wal`, `${database}-shm`].filter(existsSync)) {
    const { mode } = statSync(file);
    if (mode & OPEN_TO_OTHERS) chmodSync(file, mode & OWNER_ONLY);
  }
}

/**
 * Takes the folder for this process alone, since a second server's sockets would miss this one's
 * writes. The system frees the lock when a process dies. Returns the function that frees it sooner.
 */
export function claimDataDir(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lockFile = join(dataDir, 'hockey.lock');
  makePrivate(lockFile);
  makePrivate(sqliteFileIn(dataDir));
  const lock = new Libsql(lockFile);
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new Error(
      `Another server is using ${resolve(dataDir)}. Stop it, or set another DATA_DIR`,
    );
  }
  return () => lock.close();
}
