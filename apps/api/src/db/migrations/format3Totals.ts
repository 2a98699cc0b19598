import { sql, type Migration } from 'kysely';
import { gameFromLog, mergedIdsOf, withMergedPlayers } from '@hlm/shared';
import { readLog } from '../logs';
import type { Db } from '../tables';

/** Each game's status and totals, worked out again by this release's engine. */
export const format3Totals: Migration = {
  async up(db: Db) {
    const games = await db
      .selectFrom('games')
      .selectAll()
      .where('id', 'in', db.selectFrom('sessions').select('gameId'))
      .execute();
    for (const game of games) {
      const sessions = await db
        .selectFrom('sessions')
        .select(['id', 'digest'])
        .where('gameId', '=', game.id)
        .orderBy('sortKey')
        .execute();
      const stored = await readLog(db, sessions);
      // One that is past the limits can't be replayed whole, so it keeps what it had.
      if (!stored.isWhole) continue;
      const roster = await db
        .selectFrom('players')
        .select(['id', 'formerIds'])
        .where('seasonId', '=', game.seasonId)
        .execute();
      const current = gameFromLog(game, withMergedPlayers(stored.log, mergedIdsOf(roster)));
      if (current === game) continue;
      const { sessionId, status, totals } = current;
      await db
        .updateTable('games')
        .set({ sessionId, status, totals: totals && sql`${JSON.stringify(totals)}` })
        .where('id', '=', game.id)
        .execute();
      // Devices fetch a team again once its revision has moved.
      await db
        .updateTable('teams')
        .set((eb) => ({ revision: eb('revision', '+', 1) }))
        .where('id', '=', game.teamId)
        .execute();
    }
  },
};
