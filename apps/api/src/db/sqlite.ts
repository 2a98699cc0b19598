import { EventEmitter } from 'node:events';
import { Kysely, sql } from 'kysely';
import Libsql from 'libsql';
import { claimDataDir, sqliteFileIn } from './dataDir';
import { LibsqlDialect } from './sqliteDialect';
import { collectAnnouncements, type News, type Storage } from './storage';
import type { Db, Tables } from './tables';

export const IN_MEMORY = ':memory:';

const BUSY_MS = 5000;
const SCRUB_AGAIN_MS = 1000;

export function connectSqlite(file: string): Db {
  const database = new Libsql(file);
  database.exec(`
    pragma busy_timeout = ${BUSY_MS};
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
  `);
  return new Kysely<Tables>({ dialect: new LibsqlDialect(database) });
}

/** False if a reader, such as a backup, still needs the log. Waiting for it would block the process. */
const emptyLog = (db: Db): Promise<boolean> =>
  db.connection().execute(async (connection) => {
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(
        connection,
      );
      return !rows[0]?.busy;
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(BUSY_MS)}`.execute(connection);
    }
  });

export function openSqlite(dataDir: string): Storage {
  const onDisk = dataDir !== IN_MEMORY;
  const release = onDisk ? claimDataDir(dataDir) : undefined;
  const db = connectSqlite(onDisk ? sqliteFileIn(dataDir) : IN_MEMORY);
  const news = new EventEmitter<News>();

  const idleReaders: Db[] = [];
  let nextScrub: NodeJS.Timeout | undefined;

  async function scrub() {
    const isEmptied = await emptyLog(db);
    clearTimeout(nextScrub);
    // If this fails, the hourly one reports why.
    if (!isEmptied) nextScrub = setTimeout(() => scrub().catch(() => undefined), SCRUB_AGAIN_MS);
  }

  async function read<T>(work: (db: Db) => Promise<T>): Promise<T> {
    if (!onDisk) return db.transaction().execute(work);
    const reader = idleReaders.pop() ?? connectSqlite(sqliteFileIn(dataDir));
    return reader
      .transaction()
      .execute(work)
      .finally(() => idleReaders.push(reader));
  }

  return {
    db,
    news,
    read,
    scrub,
    // Holding the only connection until the news is out keeps it in the order of commits.
    transact: (work) =>
      db.connection().execute(async (connection) => {
        const { result, announcements } = await connection
          .transaction()
          .execute((transaction) => collectAnnouncements(transaction, work));
        for (const announcement of announcements) news.emit('announcement', announcement);
        return result;
      }),
    async close() {
      clearTimeout(nextScrub);
      await emptyLog(db);
      for (const connection of [...idleReaders, db]) await connection.destroy();
      release?.();
    },
  };
}
