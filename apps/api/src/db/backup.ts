import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { sql } from 'kysely';
import Libsql from 'libsql';
import { OWNER_ONLY, sqliteFileIn } from './dataDir';
import { openStorage, type StoragePlace } from './open';
import type { Storage } from './storage';

/** Past any revision that a device saw after the backup, so that none mistakes its copy for current. */
const REVISION_LEAP = 1_000_000;

/** A backup holds sign-ins, codes and invites that may have been revoked or used since. */
const AFTER_RESTORE = [
  `update teams set revision = revision + ${REVISION_LEAP}`,
  'delete from tokens',
  'delete from "signInCodes"',
  `update invites set status = 'revoked' where status = 'open'`,
];

function mustExist(file: string): void {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}`);
}

function mustNotExist(file: string): void {
  if (existsSync(file)) throw new Error(`${file} already exists. Move it aside first`);
}

/** Gives `file` its name only once it is whole. */
function writeWhole(file: string, write: (draft: string) => void): void {
  const draft = `${file}.partial`;
  writeFileSync(draft, '', { mode: OWNER_ONLY });
  try {
    write(draft);
    renameSync(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
}

function withDatabase(file: string, work: (database: Libsql.Database) => void): void {
  const database = new Libsql(file);
  try {
    database.exec('pragma busy_timeout = 5000');
    work(database);
  } finally {
    database.close();
  }
}

/** Safe while the server runs. */
export function backUp(dataDir: string, file: string): void {
  const live = sqliteFileIn(dataDir);
  mustExist(live);
  mustNotExist(file);
  writeWhole(file, (draft) =>
    withDatabase(live, (database) => database.prepare('vacuum into ?').run([draft])),
  );
}

/** Never replaces a database. */
export function restore(file: string, dataDir: string): void {
  const live = sqliteFileIn(dataDir);
  mustExist(file);
  mustNotExist(live);
  // SQLite would replay another database's log into this one.
  mustNotExist(`${live}-wal`);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  writeWhole(live, (draft) => {
    copyFileSync(file, draft);
    chmodSync(draft, OWNER_ONLY);
    withDatabase(draft, (database) => {
      const [verdict] = database.prepare('pragma integrity_check').raw().all() as [string][];
      if (verdict?.[0] !== 'ok') throw new Error(`${file} is damaged: ${verdict}`);
      database.exec('pragma journal_mode = delete');
      for (const statement of AFTER_RESTORE) database.exec(statement);
    });
  });
}

export const finishRestoreIn = (storage: Storage): Promise<void> =>
  storage.transact(async ({ db }) => {
    for (const statement of AFTER_RESTORE) await sql.raw(statement).execute(db);
  });

/** Does what `restore` does last, for a database that was put back by other means. */
export async function finishRestore(place: StoragePlace): Promise<void> {
  if (!place.databaseUrl) mustExist(sqliteFileIn(place.dataDir));
  const storage = await openStorage(place);
  try {
    if (storage.isNew) throw new Error('This database was empty, so no backup is in it');
    await finishRestoreIn(storage);
  } finally {
    await storage.close();
  }
}
