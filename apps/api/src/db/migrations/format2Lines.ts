import type { Migration } from 'kysely';

/** Special-teams units, and the game that a configuration was made for. */
export const format2Lines: Migration = {
  async up(db) {
    const table = () => db.schema.alterTable('lineConfigs');
    await table()
      .addColumn('units', 'json', (column) => column.notNull().defaultTo('{}'))
      .execute();
    await table().addColumn('madeForGameId', 'text').execute();
  },
};
