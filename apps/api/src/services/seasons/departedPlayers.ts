import { sql } from 'kysely';
import { idsOf, type Player } from '@hlm/shared';
import type { TeamScope } from '../teams/teamAccess';

/** Those of `ids` that the team once had: deleted, or merged into another. */
export async function departedIds({ db, team }: TeamScope, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('deletedPlayers')
    .select('id')
    .where('teamId', '=', team.id)
    .where('id', 'in', ids)
    .execute();
  return idsOf(rows);
}

/** The players whom any of `ids` was merged into. Of the others, only lists of ids are read. */
export async function loadMergedInto(
  { db, team, load }: TeamScope,
  ids: string[],
): Promise<Player[]> {
  if (ids.length === 0) return [];
  const merged = await db
    .selectFrom('players')
    .select(['id', 'formerIds'])
    .where('teamId', '=', team.id)
    // Written as the index of merged players is, so that it is used.
    .where((eb) => eb(eb.cast<string>('formerIds', 'text'), '!=', sql.lit('[]')))
    .execute();
  const wanted = new Set(ids);
  const holders = merged.filter(({ formerIds }) => formerIds.some((id) => wanted.has(id)));
  return load('players', { id: idsOf(holders) });
}
