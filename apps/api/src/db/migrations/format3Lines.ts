import type { Migration } from 'kysely';

/** Spares, each game's call-ups, and the lines that a game with a score was played with. */
export const format3Lines: Migration = {
  async up(db) {
    await db.schema
      .alterTable('lineConfigs')
      .addColumn('spareSpots', 'json', (column) => column.notNull().defaultTo('{}'))
      .execute();
    const games = () => db.schema.alterTable('games');
    await games()
      .addColumn('callUps', 'json', (column) => column.notNull().defaultTo('{}'))
      .execute();
    await games().addColumn('playedLines', 'json').execute();

    const scored = await db
      .selectFrom('games')
      .innerJoin('lineConfigs', 'lineConfigs.id', 'games.lineConfigId')
      .select(['games.id', 'slots', 'units'])
      .where('scoreFor', 'is not', null)
      .where('scoreAgainst', 'is not', null)
      .execute();
    for (const { id, slots, units } of scored) {
      const playedLines = JSON.stringify({ slots, spareSpots: {}, units });
      await db.updateTable('games').set({ playedLines }).where('id', '=', id).execute();
    }
  },
};
