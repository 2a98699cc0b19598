import { SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import type Libsql from 'libsql';
import { ignoreFailedRollbacks } from './rollback';

/** SQLite has no booleans or JSON values, and binding a boolean aborts the process. */
function toStored(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

const READERS: Record<string, (stored: unknown) => unknown> = {
  boolean: Boolean,
  json: (stored) => JSON.parse(String(stored)),
};

function prepare(database: Libsql.Database, sql: string): SqliteStatement {
  const statement = database.prepare(sql);
  const columns = statement.columns().map(({ name, type }) => ({
    name,
    read: READERS[type?.toLowerCase() ?? ''],
  }));
  const reader = columns.length > 0;
  if (reader) statement.raw(true);

  function toRow(values: unknown[]) {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, read }, index) => {
      const stored = values[index];
      row[name] = read && stored !== null ? read(stored) : stored;
    });
    return row;
  }

  const all = (parameters: readonly unknown[]) =>
    (statement.all(parameters.map(toStored)) as unknown[][]).map(toRow);
  return {
    reader,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters.map(toStored)),
  };
}

/** Longer statements hold lists of values, so they come in too many shapes to keep. */
const LONGEST_KEPT_STATEMENT = 1000;

/** With this, a migration that is cut short leaves nothing half made. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Makes libsql read and write the same values as `pg` does. */
export class LibsqlDialect extends SqliteDialect {
  constructor(database: Libsql.Database) {
    const kept = new Map<string, SqliteStatement>();
    super({
      database: {
        close: () => database.close(),
        prepare(sql) {
          const statement = kept.get(sql) ?? prepare(database, sql);
          if (sql.length <= LONGEST_KEPT_STATEMENT) kept.set(sql, statement);
          return statement;
        },
      },
    });
  }

  override createDriver() {
    return ignoreFailedRollbacks(super.createDriver());
  }

  override createAdapter() {
    return new TransactionalAdapter();
  }
}
