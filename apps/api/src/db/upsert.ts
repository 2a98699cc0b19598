import type { Kysely } from 'kysely';
import { idInUse } from '@hlm/shared';
import type { Db, Tables } from './tables';

type AnyRow = Record<string, unknown>;

/** For queries that several tables share, which Kysely's types can't follow. */
export const untyped = (db: Db) => db as unknown as Kysely<Record<string, AnyRow>>;

/** Keeps a statement well under both engines' limits on parameters. */
const ROWS_A_STATEMENT = 500;

export const batchesOf = <T>(rows: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(rows.length / ROWS_A_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_A_STATEMENT, (index + 1) * ROWS_A_STATEMENT),
  );

/** `pg` would send a list as one of PostgreSQL's own arrays. */
const withListsAsJson = (row: AnyRow): AnyRow =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      Array.isArray(value) ? JSON.stringify(value) : value,
    ]),
  );

/** Adds or replaces rows by id. An id that belongs to another team refuses the whole write. */
export async function upsert(
  db: Db,
  table: keyof Tables,
  columns: readonly string[],
  rows: readonly AnyRow[],
): Promise<void> {
  const replaced = columns.filter((column) => column !== 'id' && column !== 'teamId');
  for (const batch of batchesOf(rows)) {
    const { numInsertedOrUpdatedRows } = await untyped(db)
      .insertInto(table)
      .values(batch.map(withListsAsJson))
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(replaced.map((column) => [column, ref(`excluded.${column}`)])),
          )
          .whereRef(`${table}.teamId`, '=', 'excluded.teamId'),
      )
      .executeTakeFirstOrThrow();
    if (Number(numInsertedOrUpdatedRows) < batch.length) throw idInUse();
  }
}
