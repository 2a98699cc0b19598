import { mustBeSoundShifts, Refusal, type GameFormat, type Shift } from '@hlm/shared';
import { loadShifts, replaceShifts } from '../db/shifts';
import type { TeamScope } from './teamAccess';

export interface ShiftEdit {
  saved?: Shift[];
  removedIds?: string[];
  /** `saved` is the whole list. */
  whole?: boolean;
}

/** A player whom the server has never heard of is allowed: a game never waits for a roster edit. */
async function mustNotBeOthersPlayers({ db, team }: TeamScope, shifts: readonly Shift[]) {
  if (shifts.length === 0) return;
  const stranger = await db
    .selectFrom('players')
    .select('id')
    .where('id', 'in', [...new Set(shifts.map(({ playerId }) => playerId))])
    .where('teamId', '!=', team.id)
    .executeTakeFirst();
  if (stranger) throw new Refusal(422, 'A shift’s player is not on this team', 'playerId');
}

/** Checks an edit to a session's shifts, and answers the step that stores it. */
export async function planShiftEdit(
  scope: TeamScope,
  sessionId: string,
  format: GameFormat,
  { saved = [], removedIds = [], whole = false }: ShiftEdit,
): Promise<() => Promise<void>> {
  const savedIds = new Set(saved.map(({ id }) => id));
  if (savedIds.size < saved.length) throw new Refusal(422, 'Two shifts have one id', 'shifts');
  await mustNotBeOthersPlayers(scope, saved);
  const before = await loadShifts(scope.db, sessionId);
  const replacedIds = new Set([...savedIds, ...removedIds]);
  const after = [...(whole ? [] : before.filter(({ id }) => !replacedIds.has(id))), ...saved];
  mustBeSoundShifts(after, format);
  return () => replaceShifts(scope.db, before, after);
}
