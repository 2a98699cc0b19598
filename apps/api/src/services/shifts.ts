import { Refusal, type Shift } from '@hlm/shared';
import { loadUploadState, storeUploadState } from '../db/uploads';
import { planShiftEdit, type ShiftEdit } from './shiftEdits';
import { gone, type TeamScope } from './teamAccess';
import type { Outcome } from './teamWrites';

/** On an ended session this is a correction, which no later upload may overwrite. */
async function editShifts(
  scope: TeamScope,
  sessionId: string,
  edit: ShiftEdit,
  mustHaveEnded: boolean,
): Promise<Outcome> {
  const session = await scope.find('sessions', sessionId);
  const corrected = session.endedAt !== null;
  // The end was undone while the correction waited, and the recorder's next upload would erase it.
  if (mustHaveEnded && !corrected) {
    throw new Refusal(409, 'This game is being recorded again. Correct it once it has ended.');
  }
  if (corrected && edit.saved?.some(({ endClockMs }) => endClockMs === null)) {
    throw new Refusal(422, 'A shift of a finished game needs an end time', 'endClockMs');
  }
  const state = await loadUploadState(scope.db, sessionId);
  const storeShifts = await planShiftEdit(scope, sessionId, state.bench.format, edit);
  const version = session.version + (corrected ? 1 : 0);
  return {
    changed: { sessions: [{ ...session, version, updatedAt: scope.stamp.now }] },
    async storeDetail() {
      if (corrected) await storeUploadState(scope.db, sessionId, { ...state, corrected });
      await storeShifts();
    },
  };
}

export const saveShift = (
  scope: TeamScope,
  shift: Shift,
  mustHaveEnded: boolean,
): Promise<Outcome> => editShifts(scope, shift.sessionId, { saved: [shift] }, mustHaveEnded);

export async function removeShift(
  scope: TeamScope,
  id: string,
  mustHaveEnded: boolean,
): Promise<Outcome> {
  const { sessionId } = await scope.db
    .selectFrom('shifts')
    .select('sessionId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => gone('shifts'));
  return editShifts(scope, sessionId, { removedIds: [id] }, mustHaveEnded);
}
