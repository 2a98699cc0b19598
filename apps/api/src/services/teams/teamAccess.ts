import { expressionBuilder } from 'kysely';
import {
  mustBeAllowed,
  Refusal,
  type Membership,
  type Permission,
  type Stamp,
  type Team,
} from '@hlm/shared';
import { loadRecords, type Collection, type Match, type RecordOf } from '../../db/records';
import { sessionsNearShift } from '../../db/shiftIds';
import type { Db, Tables } from '../../db/tables';
import { shareTurn } from '../../turns';
import type { Context } from '../context';
import type { Caller } from '../accounts/tokens';

const NOUNS = {
  teams: 'team',
  memberships: 'staff member',
  invites: 'invite',
  seasons: 'season',
  players: 'player',
  lineConfigs: 'line configuration',
  games: 'game',
  /** A game, even one that has been deleted. */
  gameLogs: 'game',
  sessions: 'recording',
  shifts: 'shift',
} as const;

/** The record that a request names, which leads to its team. */
export interface Anchor {
  table: keyof typeof NOUNS;
  id: string;
}

export const gone = (table: Anchor['table']) =>
  new Refusal(404, `This ${NOUNS[table]} no longer exists`);

export interface Access {
  caller: Caller;
  anchor: Anchor;
  needs: Permission;
}

/** A member's way into one team's data. Services get it from this file alone, after the check. */
export interface TeamScope {
  db: Db;
  team: Team;
  revision: number;
  member: Membership;
  stamp: Stamp;
  /** The team's records that fit any of `matches`, or all of them. */
  load<C extends Collection>(collection: C, ...matches: Match<C>[]): Promise<RecordOf<C>[]>;
  find<C extends Collection>(collection: C, id: string): Promise<RecordOf<C>>;
}

/** A shift is looked for only in the teams of `userId`. */
function teamIdOf({ table, id }: Anchor, userId = '') {
  const { selectFrom, fn } = expressionBuilder<Tables>();
  if (table === 'teams') return id;
  // The id of a player who was merged into another still leads to their team.
  if (table === 'players')
    return fn.coalesce(
      selectFrom('players').select('teamId').where('id', '=', id),
      selectFrom('deletedPlayers').select('teamId').where('id', '=', id).limit(1),
    );
  if (table === 'gameLogs')
    return fn.coalesce(
      // A deleted season's games lie in a deleted team until they are erased.
      selectFrom('games')
        .innerJoin('teams', 'teams.id', 'games.teamId')
        .select('games.teamId')
        .where('games.id', '=', id)
        .where('teams.deletedAt', 'is', null),
      selectFrom('deletedGames').select('teamId').where('id', '=', id),
    );
  if (table === 'shifts') return sessionsNearShift(id, userId).select('sessions.teamId').limit(1);
  return selectFrom(table).select('teamId').where('id', '=', id);
}

export function scopeOf(
  db: Db,
  { revision, ...team }: Tables['teams'],
  member: Membership,
  now: string,
): TeamScope {
  const load: TeamScope['load'] = async (collection, ...matches) => {
    const records = await loadRecords(db, team.id, collection, matches);
    await shareTurn();
    return records;
  };
  return {
    db,
    team,
    revision,
    member,
    stamp: { userId: member.userId, now },
    load,
    async find(collection, id) {
      const [record] = await load(collection, { id } as Match<typeof collection>);
      if (!record) throw gone(collection);
      return record;
    },
  };
}

/** Makes the team's other writers wait for this transaction, on both engines. */
export const lockTeam = (db: Db, anchor: Anchor, userId?: string) =>
  db
    .updateTable('teams')
    .set(({ ref }) => ({ revision: ref('revision') }))
    .where('id', '=', teamIdOf(anchor, userId))
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

export async function scopeOfMember(
  db: Db,
  team: Tables['teams'] | undefined,
  userId: string,
  now: string,
): Promise<TeamScope | undefined> {
  if (!team) return undefined;
  const [member] = await loadRecords(db, team.id, 'memberships', [{ userId }]);
  return member && scopeOf(db, team, member, now);
}

/** The one check of membership and role. To an outsider, a team's records don't exist. */
async function admit(db: Db, team: Tables['teams'] | undefined, access: Access, now: string) {
  const scope = await scopeOfMember(db, team, access.caller.id, now);
  if (!scope) throw gone(access.anchor.table);
  mustBeAllowed(scope.member.role, access.needs);
  return scope;
}

export const enterToWrite = async (db: Db, access: Access, now: string): Promise<TeamScope> =>
  admit(db, await lockTeam(db, access.anchor, access.caller.id), access, now);

/** All that `read` loads is of one revision. */
export const readTeam = <T>(
  context: Context,
  access: Access,
  read: (scope: TeamScope) => T | Promise<T>,
): Promise<T> =>
  context.storage.read(async (db) => {
    const team = await db
      .selectFrom('teams')
      .selectAll()
      .where('id', '=', teamIdOf(access.anchor, access.caller.id))
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    return read(await admit(db, team, access, context.now()));
  });
