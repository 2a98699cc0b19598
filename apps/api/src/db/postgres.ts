import { EventEmitter } from 'node:events';
import { listen, notify } from './postgresNews';
import { connectionTo, openPool } from './postgresPool';
import { collectAnnouncements, type News, type Storage } from './storage';

const QUERY_TIMEOUT_MS = 15_000;

export async function openPostgres(connectionString: string): Promise<Storage> {
  const news = new EventEmitter<News>();
  const stopListening = await listen(connectionTo(connectionString), news);
  const db = openPool(connectionString, QUERY_TIMEOUT_MS);

  return {
    db,
    news,
    transact: (work) =>
      db.transaction().execute(async (transaction) => {
        const { result, announcements } = await collectAnnouncements(transaction, work);
        if (announcements.length > 0) await notify(transaction, announcements);
        return result;
      }),
    read: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
    // Autovacuum does this.
    scrub: () => Promise.resolve(),
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
