import { sql, type Migration } from 'kysely';

const OF_TEAM = {
  players: 'players_of_team',
  lineConfigs: 'line_configs_of_team',
  games: 'games_of_team',
  sessions: 'sessions_of_team',
};

/** With these, neither a page of a team's records nor a merged player needs the whole team read. */
export const format3Indexes: Migration = {
  async up(db) {
    for (const [table, index] of Object.entries(OF_TEAM)) {
      await db.schema.dropIndex(index).execute();
      await db.schema.createIndex(index).on(table).columns(['teamId', 'sortKey', 'id']).execute();
    }
    await sql`
      create index merged_players_of_team on players ("teamId")
      where cast("formerIds" as text) != '[]'
    `.execute(db);
  },
};
