import type { TeamInput, TeamPatch } from '@hlm/shared';
import { newId } from '../../platform/ids';
import { editTeam, openTeam } from './openTeam';
import { syncClient } from '../sync/sync';

export function startTeam(fields: Omit<TeamInput, 'id' | 'seasonId'>): void {
  const id = newId();
  syncClient().edit(id, { type: 'createTeam', body: { ...fields, id, seasonId: newId() } });
  openTeam(id);
}

export const changeTeam = (id: string, body: TeamPatch): void =>
  editTeam({ type: 'updateTeam', id, body });
