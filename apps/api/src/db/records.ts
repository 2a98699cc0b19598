import { sql } from 'kysely';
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
import { shareTurn } from '../turns';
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

/** Beside a narrower condition, SQLite may still take the team's index and read every season. */
const UNINDEXED_TEAM_ID = sql<string>`"teamId" || ''`;
const INDEXED = ['id', 'seasonId', 'gameId'];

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

  const hasNarrowerIndex =
    matches.length > 0 && matches.every((match) => INDEXED.some((field) => field in match));
  const rows = await untyped(db)
    .selectFrom(collection as string)
    .select(COLUMNS[collection])
    .where(hasNarrowerIndex ? UNINDEXED_TEAM_ID : 'teamId', '=', teamId)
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

const RECORDS_A_PAGE = 200;

/** All of a team's or a season's records, oldest first. Other requests are served between one page and the next. */
export async function* pagesOfRecords<C extends Collection>(
  db: Db,
  collection: C,
  [parent, parentId]: ['teamId' | 'seasonId', string],
) {
  const first = untyped(db)
    .selectFrom(collection as string)
    .select([...COLUMNS[collection], 'sortKey'] as string[])
    .where(parent, '=', parentId)
    .orderBy('sortKey')
    .orderBy('id')
    .limit(RECORDS_A_PAGE);
  for (let page = first; ; await shareTurn()) {
    const rows = await page.execute();
    const last = rows.at(-1);
    if (last) yield rows.map(({ sortKey: _, ...record }) => record as unknown as RecordOf<C>);
    if (!last || rows.length < RECORDS_A_PAGE) return;
    page = first.where(sql<boolean>`("sortKey", id) > (${last.sortKey}, ${last.id})`);
  }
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
    await db
      .deleteFrom(collection)
      .where(UNINDEXED_TEAM_ID, '=', teamId)
      .where('id', 'in', ids)
      .execute();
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
