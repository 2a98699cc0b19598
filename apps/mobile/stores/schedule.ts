import { changedFields, type Game, type GameInput, type GamePatch } from '@hlm/shared';
import { newId } from '../platform/ids';
import { editTeam } from './openTeam';

export const addGame = (fields: Omit<GameInput, 'id'>): void =>
  editTeam({ type: 'createGame', body: { ...fields, id: newId() } });

export function changeGame(before: Game, fields: GamePatch): void {
  const body = changedFields(before, fields);
  if (Object.keys(body).length > 0) editTeam({ type: 'updateGame', id: before.id, body });
}

export const removeGame = (id: string): void => editTeam({ type: 'deleteGame', id });
