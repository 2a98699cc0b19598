import type { Migration } from 'kysely';

/** Special-teams units, the game that a configuration was made for, and its editor before the last. */
export const format2Lines: Migration = {
  async up(db) {
    const table = () => db.schema.alterTable('lineConfigs');
    await table()
      .addColumn('units', 'json', (column) => column.notNull().defaultTo('{}'))
      .execute();
    await table().addColumn('madeForGameId', 'text').execute();
    await table().addColumn('earlierEdit', 'json').execute();
  },
};
