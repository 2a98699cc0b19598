import {
  COLLECTIONS,
  gameSchema,
  lineConfigSchema,
  membershipSchema,
  playerSchema,
  seasonSchema,
  sessionSchema,
  type Changes,
  type TeamData,
} from '@hlm/shared';
import type { Db } from './tables';
import { untyped, upsert } from './upsert';

export type Collection = (typeof COLLECTIONS)[number];
export type RecordOf<C extends Collection> = TeamData[C][number];

/** Each named field equals the value, or one of the list. */
export type Match<C extends Collection> = {
  [Field in keyof RecordOf<C>]?: string | null | readonly string[];
};

const COLUMNS: Record<Collection, string[]> = {
  memberships: membershipSchema.keyof().options,
  seasons: seasonSchema.keyof().options,
  players: playerSchema.keyof().options,
  lineConfigs: lineConfigSchema.keyof().options,
  games: gameSchema.keyof().options,
  sessions: sessionSchema.keyof().options,
};

/** A team's records that fit any of `matches`, or all of them, oldest first. */
export async function loadRecords<C extends Collection>(
  db: Db,
  teamId: string,
  collection: C,
  matches: readonly Match<C>[],
): Promise<RecordOf<C>[]> {
  const conditions = matches
    .map((match) => Object.entries(match).map(([field, given]) => [field, listOf(given)] as const))
    .filter((fields) => fields.every(([, values]) => values.length > 0));
  if (matches.length > 0 && conditions.length === 0) return [];

  const rows = await untyped(db)
    .selectFrom(collection as string)
    .select(COLUMNS[collection])
    .where('teamId', '=', teamId)
    .$if(conditions.length > 0, (query) =>
      query.where((eb) =>
        eb.or(
          conditions.map((fields) =>
            eb.and(fields.map(([field, values]) => eb(field, 'in', values))),
          ),
        ),
      ),
    )
    .orderBy('sortKey')
    .execute();
  return rows as unknown as RecordOf<C>[];
}

const listOf = (given: unknown): unknown[] => [given ?? []].flat();

/** More than the records that one write can add to a collection. */
const SORT_KEYS_A_REVISION = 1000;

export async function storeChanges(
  db: Db,
  teamId: string,
  revision: number,
  { changed, removed }: Changes,
): Promise<void> {
  // Removals go first, to free what a unique index would otherwise still see as taken.
  for (const collection of COLLECTIONS) {
    const ids = removed?.[collection];
    if (!ids?.length) continue;
    await db.deleteFrom(collection).where('teamId', '=', teamId).where('id', 'in', ids).execute();
  }
  if (removed?.players?.length) {
    await db
      .insertInto('deletedPlayers')
      .values(removed.players.map((id) => ({ teamId, id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  if (removed?.games?.length) {
    await db
      .insertInto('deletedGames')
      .values(removed.games.map((id) => ({ teamId, id })))
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ teamId }))
      .execute();
  }
  if (changed?.team) {
    const { id, ...fields } = changed.team;
    await db.updateTable('teams').set(fields).where('id', '=', id).execute();
  }
  for (const collection of COLLECTIONS) {
    const rows = (changed?.[collection] ?? []).map((record, index) => ({
      ...record,
      teamId,
      sortKey: revision * SORT_KEYS_A_REVISION + index,
    }));
    await upsert(db, collection, COLUMNS[collection], rows);
  }
}
