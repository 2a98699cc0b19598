import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type Expression } from 'kysely';
import type { Team } from '@hlm/shared';
import type { Db, Tables } from '../db/tables';
import { DAY_MS, shifted } from '../time';
import type { Context } from './context';

const DELETED_TEAM_DAYS = 30;

/** Each table that can grow large, with its key and the rows that one step takes. */
const TABLES = {
  // A recording takes its log along.
  sessions: { key: ['id'], rows: 2 },
  games: { key: ['id'], rows: 100 },
  lineConfigs: { key: ['id'], rows: 200 },
  players: { key: ['id'], rows: 200 },
  invites: { key: ['id'], rows: 500 },
  deletedGames: { key: ['id'], rows: 500 },
  deletedPlayers: { key: ['teamId', 'id'], rows: 500 },
  receipts: { key: ['userId', 'key'], rows: 500 },
} satisfies Partial<Record<keyof Tables, unknown>>;

/** Children come before their parents. */
const OF_A_TEAM = [
  'sessions',
  'games',
  'lineConfigs',
  'players',
  'invites',
  'deletedGames',
  'deletedPlayers',
] as const;

/** Deletes a few rows at a time, so that other requests get the database in between. */
export async function eraseInSteps(
  db: Db,
  name: keyof typeof TABLES,
  which: Expression<unknown>,
): Promise<void> {
  const { key, rows } = TABLES[name];
  const [table, columns] = [sql.table(name), sql.join(key.map((column) => sql.ref(column)))];
  const step = sql`
    delete from ${table}
    where (${columns}) in (select ${columns} from ${table} where ${which} limit ${rows})
  `;
  while ((await step.execute(db)).numAffectedRows) await nextTurn();
}

/** Long enough ago for a team to be due for erasing. */
const LONG_AGO = new Date(0).toISOString();

/**
 * A season's logs are too many to delete in one transaction. So all of the season moves to a
 * deleted team of their own, which nobody can open, and which `eraseDeleted` then takes in steps.
 */
export async function setSeasonAside(db: Db, team: Team, seasonId: string): Promise<void> {
  const aside = { teamId: randomUUID() };
  await db
    .insertInto('teams')
    .values({ ...team, id: aside.teamId, revision: 0, deletedAt: LONG_AGO })
    .execute();
  const games = db.selectFrom('games').select('id').where('seasonId', '=', seasonId);
  await db.updateTable('sessions').set(aside).where('gameId', 'in', games).execute();
  for (const table of ['games', 'lineConfigs', 'players'] as const)
    await db.updateTable(table).set(aside).where('seasonId', '=', seasonId).execute();
  await db.updateTable('seasons').set(aside).where('id', '=', seasonId).execute();
}

async function eraseTeam(db: Db, teamId: string): Promise<void> {
  for (const table of OF_A_TEAM) await eraseInSteps(db, table, sql`"teamId" = ${teamId}`);
  await db.deleteFrom('teams').where('id', '=', teamId).execute();
  await nextTurn();
}

/** Erases an account whose deletion has begun, with every team that it owns. */
export async function eraseAccount(db: Db, userId: string): Promise<void> {
  const teams = await db.selectFrom('teams').select('id').where('ownerId', '=', userId).execute();
  for (const { id } of teams) await eraseTeam(db, id);
  await eraseInSteps(db, 'receipts', sql`"userId" = ${userId}`);
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Erases the teams whose time is up, and finishes what a stopped server left half erased. */
export async function eraseDeleted({ storage: { db }, now }: Context): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('isBeingErased', '=', true)
    .execute();
  for (const { id } of users) await eraseAccount(db, id);
  const teams = await db
    .selectFrom('teams')
    .select('id')
    .where('deletedAt', '<', shifted(now(), -DELETED_TEAM_DAYS * DAY_MS))
    .execute();
  for (const { id } of teams) await eraseTeam(db, id);
}
