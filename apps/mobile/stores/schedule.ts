import type { Game, GameInput, GamePatch } from '@hlm/shared';
import { dequal } from 'dequal/lite';
import { newId } from '../platform/ids';
import { editTeam } from './openTeam';

export const addGame = (fields: Omit<GameInput, 'id'>): void =>
  editTeam({ type: 'createGame', body: { ...fields, id: newId() } });

/** Sends only what differs from `before`, so that a colleague's edit to another field stands. */
export function changeGame(before: Game, fields: GamePatch): void {
  const changed = Object.entries(fields).filter(
    ([name, value]) => !dequal(value, before[name as keyof Game]),
  );
  if (changed.length > 0)
    editTeam({ type: 'updateGame', id: before.id, body: Object.fromEntries(changed) });
}

export const removeGame = (id: string): void => editTeam({ type: 'deleteGame', id });
