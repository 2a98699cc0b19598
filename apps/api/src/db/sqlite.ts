import { EventEmitter } from 'node:events';
import { Kysely, sql } from 'kysely';
import Libsql from 'libsql';
import { claimDataDir, sqliteFileIn } from './dataDir';
import { LibsqlDialect } from './sqliteDialect';
import { collectAnnouncements, type News, type Storage } from './storage';
import type { Db, Tables } from './tables';

export const IN_MEMORY = ':memory:';

export function connectSqlite(file: string): Db {
  const database = new Libsql(file);
  database.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
  `);
  return new Kysely<Tables>({ dialect: new LibsqlDialect(database) });
}

export function openSqlite(dataDir: string): Storage {
  const onDisk = dataDir !== IN_MEMORY;
  const release = onDisk ? claimDataDir(dataDir) : undefined;
  const db = connectSqlite(onDisk ? sqliteFileIn(dataDir) : IN_MEMORY);
  const news = new EventEmitter<News>();

  async function scrub() {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }

  return {
    db,
    news,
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
      await scrub();
      await db.destroy();
      release?.();
    },
  };
}
