import { clashQuery, deleteInput, seasonInput, seasonPatch } from '@hlm/shared';
import { addSeason, editSeason, removeSeason } from '../services/seasons/seasons';
import { byTeamId, withClashQuery, type TeamRouter } from './teamRouter';

export function seasonRoutes(team: TeamRouter): void {
  team.write('POST', '/seasons', {
    summary: 'Add a season',
    needs: 'edit',
    body: seasonInput,
    query: clashQuery,
    anchor: ({ body }) => byTeamId(body),
    status: 201,
    run: (scope, { body, query }) => addSeason(withClashQuery(scope, query), body),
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
    body: deleteInput,
    isDrafted: true,
    run: (scope, { id, body }) => removeSeason(scope, id, body ?? {}),
  });
}
