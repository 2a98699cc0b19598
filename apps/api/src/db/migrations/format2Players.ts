import type { Migration } from 'kysely';

/** Call-ups, and the ids that a player once had. */
export const format2Players: Migration = {
  async up(db) {
    const table = () => db.schema.alterTable('players');
    await table()
      .addColumn('callUp', 'boolean', (column) => column.notNull().defaultTo(false))
      .execute();
    await table()
      .addColumn('formerIds', 'json', (column) => column.notNull().defaultTo('[]'))
      .execute();
  },
};
