import { expressionBuilder } from 'kysely';
import { idInUse, idsOf, shiftRecordsOf, type Entry, type Replay } from '@hlm/shared';
import type { Db, Tables } from './tables';
import { batchesOf } from './upsert';

/*
 * `DELETE /shifts/:id` names no session. A shift that taps made has an id that begins as its
 * session's does. The ids that clients chose are listed in a table.
 */

const PREFIX_LENGTH = 8;

const NAMES_SHIFTS: Entry['type'][] = ['snapshot', 'saveShift', 'correct'];

/** Of a session that is replayed alone. */
export function chosenIdsOf(replay: Replay): Set<string> | undefined {
  const { log, sessionId } = replay;
  const { entries = [] } = log.sessions[sessionId] ?? {};
  if (!entries.some(({ type }) => NAMES_SHIFTS.includes(type))) return undefined;
  const [ids, prefix] = [idsOf(shiftRecordsOf(replay)), sessionId.slice(0, PREFIX_LENGTH)];
  return new Set(replay.opening.upload ? ids : ids.filter((id) => !id.startsWith(prefix)));
}

export async function storeShiftIds(db: Db, sessionId: string, has: Set<string>): Promise<void> {
  const rows = db.selectFrom('shiftIds').select('id').where('sessionId', '=', sessionId);
  const had = new Set(idsOf(await rows.execute()));
  for (const ids of batchesOf([...had].filter((id) => !has.has(id)))) {
    await db
      .deleteFrom('shiftIds')
      .where('sessionId', '=', sessionId)
      .where('id', 'in', ids)
      .execute();
  }
  for (const ids of batchesOf([...has].filter((id) => !had.has(id)))) {
    await db
      .insertInto('shiftIds')
      .values(ids.map((id) => ({ sessionId, id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function mustBeOwnShiftIds(db: Db, sessionId: string, shiftIds: readonly string[]) {
  for (const ids of batchesOf(shiftIds)) {
    const taken = await db
      .selectFrom('shiftIds')
      .select('id')
      .where('id', 'in', ids)
      .where('sessionId', '!=', sessionId)
      .executeTakeFirst();
    if (taken) throw idInUse();
  }
}

/** The sessions of a user's teams that may hold the shift. */
export const sessionsNearShift = (shiftId: string, userId: string) =>
  expressionBuilder<Tables>()
    .selectFrom('memberships')
    .innerJoin('teams', 'teams.id', 'memberships.teamId')
    .innerJoin('sessions', 'sessions.teamId', 'teams.id')
    .where('memberships.userId', '=', userId)
    .where('teams.deletedAt', 'is', null)
    .where(({ or, eb, selectFrom }) =>
      or([
        eb(
          'sessions.id',
          'in',
          selectFrom('shiftIds').select('sessionId').where('id', '=', shiftId),
        ),
        eb('sessions.id', 'like', `${shiftId.slice(0, PREFIX_LENGTH)}%`),
      ]),
    );
