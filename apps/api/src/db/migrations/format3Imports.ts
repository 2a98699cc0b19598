import type { Migration } from 'kysely';

/** Imported lines name their source, so that a later import fills them. */
export const format3Imports: Migration = {
  async up(db) {
    await db.schema.alterTable('lineConfigs').addColumn('sourceId', 'text').execute();
  },
};
