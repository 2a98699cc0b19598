import {
  newTeamData,
  idInUse,
  LIMITS,
  mustFind,
  mustFit,
  type Changes,
  type ChangeSet,
  type TeamInput,
} from '@hlm/shared';
import type { Db } from '../../db/tables';
import type { Context } from '../context';
import { scopeOf, type TeamScope } from './teamAccess';
import { commitChanges, writeOnce, type Writer } from './teamWrites';
import type { Caller } from '../accounts/tokens';
import { lockCaller } from '../accounts/users';

export const listTeams = (db: Db, caller: Caller) =>
  db
    .selectFrom('memberships')
    .innerJoin('teams', 'teams.id', 'memberships.teamId')
    .selectAll('teams')
    .select('memberships.role')
    .where('memberships.userId', '=', caller.id)
    .where('teams.deletedAt', 'is', null)
    .orderBy('teams.createdAt')
    .orderBy('teams.id')
    .execute();

export async function mustHaveRoomForTeam(db: Db, caller: Caller): Promise<void> {
  const teams = await listTeams(db, caller);
  mustFit(teams.length + 1, LIMITS.teamsPerUser, 'teams for one account');
}

export const createTeam = (
  context: Context,
  writer: Writer,
  input: TeamInput,
): Promise<ChangeSet> =>
  writeOnce(context, writer, async (transaction, now) => {
    const { db } = transaction;
    const founder = await lockCaller(db, writer.caller);
    await mustHaveRoomForTeam(db, writer.caller);
    const stamp = { userId: founder.id, now };
    const { revision, team, memberships, seasons } = newTeamData(input, founder.displayName, stamp);
    const stored = await db
      .insertInto('teams')
      .values({ ...team, revision })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(idInUse);
    const scope = scopeOf(db, stored, mustFind(memberships, team.id, 'staff member'), now);
    return commitChanges(transaction, scope, { changed: { team, memberships, seasons } });
  });

export const deleteTeam = ({ team, stamp }: TeamScope): Changes => ({
  changed: { team: { ...team, deletedAt: stamp.now } },
});
