import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import Libsql from 'libsql';
import { mustExist, OWNER_ONLY, setAsideFolder, sqliteFileIn } from '../db/dataDir';
import { finishRestore, type Replaced, type RestoreOutcome } from './finishRestore';

function mustNotExist(file: string, advice: string): void {
  if (existsSync(file)) throw new Error(`${file} already exists. ${advice}`);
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

/** Safe while the server runs. `file` gets its name only once it is whole. */
export function backUp(dataDir: string, file: string): void {
  const live = sqliteFileIn(dataDir);
  mustExist(live);
  mustNotExist(file, 'Move it aside first');
  const draft = `${file}.partial`;
  writeFileSync(draft, '', { mode: OWNER_ONLY });
  try {
    withDatabase(live, (database) => database.prepare('vacuum into ?').run([draft]));
    renameSync(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
}

/** Never replaces a database. The backup is made ready in a folder of its own, and then copied in. */
export async function restore(
  file: string,
  dataDir: string,
  replaced?: Replaced,
): Promise<RestoreOutcome> {
  const live = sqliteFileIn(dataDir);
  mustExist(file);
  // SQLite would replay another database's log into this one.
  for (const inTheWay of [live, `${live}-wal`])
    mustNotExist(
      inTheWay,
      `Stop the server and move its folder to ${setAsideFolder(dataDir)} first`,
    );
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const draftDir = mkdtempSync(join(dataDir, 'restoring-'));
  try {
    const draft = sqliteFileIn(draftDir);
    copyFileSync(file, draft);
    chmodSync(draft, OWNER_ONLY);
    withDatabase(draft, (database) => {
      const [verdict] = database.prepare('pragma integrity_check').raw().all() as [string][];
      if (verdict?.[0] !== 'ok') throw new Error(`${file} is damaged: ${verdict}`);
    });
    const outcome = await finishRestore({ dataDir: draftDir }, replaced);
    backUp(draftDir, live);
    return outcome;
  } finally {
    rmSync(draftDir, { recursive: true, force: true });
  }
}
