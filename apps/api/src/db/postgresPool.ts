import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type ClientConfig, type PoolClient } from 'pg';
import { ignoreFailedRollbacks } from './rollback';
import type { Db, Tables } from './tables';

export const connectionTo = (connectionString: string): ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Frees a team's lock when the instance that holds it has vanished.
  idle_in_transaction_session_timeout: 30_000,
});

class Dialect extends PostgresDialect {
  override createDriver() {
    return ignoreFailedRollbacks(super.createDriver());
  }
}

/** `pg`'s own `query_timeout` would put the silent connection back in the pool. */
function cutOffAfter(limitMs: number, pool: Pool): void {
  const deadlines = new WeakMap<PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) =>
    deadlines.set(
      client,
      setTimeout(() => client.end(), limitMs),
    ),
  );
  // A large team is read in many queries, and each answer shows that the connection is alive.
  pool.on('connect', (client) => client.on('drain', () => deadlines.get(client)?.refresh()));
  pool.on('release', (_error, client) => {
    clearTimeout(deadlines.get(client));
    deadlines.delete(client);
  });
}

/** The database cancels a query after `timeoutMs`. If it says nothing for twice that, we hang up. */
export function openPool(connectionString: string, timeoutMs?: number): Db {
  // A lost connection fails the query that was using it, and the pool opens another.
  const ignore = () => undefined;
  const pool = new Pool({ ...connectionTo(connectionString), statement_timeout: timeoutMs })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  if (timeoutMs) cutOffAfter(2 * timeoutMs, pool);
  return new Kysely<Tables>({ dialect: new Dialect({ pool }) });
}
