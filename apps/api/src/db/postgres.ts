import { EventEmitter } from 'node:events';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { listen, notify } from './postgresNews';
import { collectAnnouncements, type News, type Storage } from './storage';
import type { Tables } from './tables';

export async function openPostgres(connectionString: string): Promise<Storage> {
  const config = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Frees a team's lock when the instance that holds it has vanished.
    idle_in_transaction_session_timeout: 30_000,
  };
  const news = new EventEmitter<News>();
  const stopListening = await listen(config, news);

  // A lost connection fails the query that was using it, and the pool opens another.
  const ignore = () => undefined;
  const pool = new Pool(config)
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    db,
    news,
    transact: (work) =>
      db.transaction().execute(async (transaction) => {
        const { result, announcements } = await collectAnnouncements(transaction, work);
        if (announcements.length > 0) await notify(transaction, announcements);
        return result;
      }),
    // Autovacuum does this.
    scrub: () => Promise.resolve(),
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
