import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { sql } from 'kysely';
import type { Db } from '../../src/db/tables';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database when TEST_DATABASE_URL is set. Otherwise it has no URL: use SQLite. */
export async function newDatabase() {
  if (!POSTGRES_URL) return { databaseUrl: undefined, drop: async () => undefined };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { databaseUrl: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Every row of every table, as one text to compare or search. */
export async function dump(db: Db, except: string[] = []): Promise<string> {
  const rows: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    if (except.includes(name)) continue;
    const found = await sql`select * from ${sql.table(name)}`.execute(db);
    rows.push(...found.rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return rows.sort().join('\n');
}
