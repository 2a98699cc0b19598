import type { Kysely } from 'kysely';
import { idInUse } from '@hlm/shared';
import type { Db, Tables } from './tables';

type AnyRow = Record<string, unknown>;

/** For queries that several tables share, which Kysely's types can't follow. */
export const untyped = (db: Db) => db as unknown as Kysely<Record<string, AnyRow>>;

/** Keeps a statement well under both engines' limits on parameters. */
const ROWS_A_STATEMENT = 500;

/** `pg` would send a list as one of PostgreSQL's own arrays. */
const withListsAsJson = (row: AnyRow): AnyRow =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      Array.isArray(value) ? JSON.stringify(value) : value,
    ]),
  );

/** Adds or replaces rows by id. An id that belongs to another `parent` refuses the whole write. */
export async function upsert(
  db: Db,
  table: keyof Tables,
  parent: 'teamId' | 'sessionId',
  columns: readonly string[],
  rows: readonly AnyRow[],
): Promise<void> {
  const replaced = columns.filter((column) => column !== 'id' && column !== parent);
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_A_STATEMENT);
    const { numInsertedOrUpdatedRows } = await untyped(db)
      .insertInto(table)
      .values(batch.map(withListsAsJson))
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(replaced.map((column) => [column, ref(`excluded.${column}`)])),
          )
          .whereRef(`${table}.${parent}`, '=', `excluded.${parent}`),
      )
      .executeTakeFirstOrThrow();
    if (Number(numInsertedOrUpdatedRows) < batch.length) throw idInUse();
  }
}
