import type { Migration } from 'kysely';

/** Call-ups, the ids that a player once had, and the clashes that staff have yet to settle. */
export const format2Players: Migration = {
  async up(db) {
    const table = () => db.schema.alterTable('players');
    await table()
      .addColumn('callUp', 'boolean', (column) => column.notNull().defaultTo(false))
      .execute();
    await table()
      .addColumn('formerIds', 'json', (column) => column.notNull().defaultTo('[]'))
      .execute();
    await table().addColumn('wantedJersey', 'integer').execute();
    await table().addColumn('namesakeId', 'text').execute();
    await db.schema
      .createIndex('deleted_players_by_id')
      .on('deletedPlayers')
      .column('id')
      .execute();
  },
};
