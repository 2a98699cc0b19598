import { sessionsOfGame } from '@hlm/api-client';
import { mustBeSoundShifts, type SessionDetail, type Shift } from '@hlm/shared';
import { newId } from '../platform/ids';
import { editTeam, openTeamData } from './openTeam';
import { syncClient } from './sync';

export { sessionsOfGame };

export const loadShifts = async (gameId: string): Promise<void> =>
  syncClient().loadShifts(openTeamData().team.id, gameId);

export function correctShift(
  session: SessionDetail,
  fields: Omit<Shift, 'id' | 'sessionId'>,
  id = newId(),
): void {
  const body = { ...fields, id, sessionId: session.id };
  mustBeSoundShifts(
    [...session.shifts.filter((other) => other.id !== id), body],
    session.bench.format,
  );
  editTeam({ type: 'putShift', gameId: session.gameId, body });
}

export const removeShift = (session: SessionDetail, id: string): void =>
  editTeam({ type: 'deleteShift', gameId: session.gameId, sessionId: session.id, id });
