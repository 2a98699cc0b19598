import { seasonInput, seasonPatch } from '@hlm/shared';
import { addSeason, editSeason, removeSeason } from '../services/seasons';
import { byTeamId, type TeamRouter } from './teamRouter';

export function seasonRoutes(team: TeamRouter): void {
  team.write('POST', '/seasons', {
    summary: 'Add a season',
    needs: 'edit',
    body: seasonInput,
    anchor: ({ body }) => byTeamId(body),
    status: 201,
    run: (scope, { body }) => addSeason(scope, body),
  });

  team.write('PATCH', '/seasons/:id', {
    summary: 'Change a season',
    needs: 'edit',
    anchor: 'seasons',
    body: seasonPatch,
    run: (scope, { id, body }) => editSeason(scope, id, body),
  });

  team.write('DELETE', '/seasons/:id', {
    summary: 'Delete a season',
    needs: 'edit',
    anchor: 'seasons',
    run: (scope, { id }) => removeSeason(scope, id),
  });
}
