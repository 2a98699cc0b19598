import { importInput, playerInput, playerPatch } from '@hlm/shared';
import { addPlayer, editPlayer, importRoster, removePlayer } from '../services/players';
import { bySeasonId, type TeamRouter } from './teamRouter';

export function playerRoutes(team: TeamRouter): void {
  team.write('POST', '/players', {
    summary: 'Add a player',
    needs: 'edit',
    body: playerInput,
    anchor: ({ body }) => bySeasonId(body),
    status: 201,
    run: (scope, { body }) => addPlayer(scope, body),
  });

  team.write('PATCH', '/players/:id', {
    summary: 'Change a player',
    needs: 'edit',
    anchor: 'players',
    body: playerPatch,
    run: (scope, { id, body }) => editPlayer(scope, id, body),
  });

  team.write('DELETE', '/players/:id', {
    summary: 'Delete a player',
    needs: 'edit',
    anchor: 'players',
    run: (scope, { id }) => removePlayer(scope, id),
  });

  team.write('POST', '/seasons/:id/import', {
    summary: 'Copy players from the team’s other seasons into this one',
    needs: 'edit',
    anchor: 'seasons',
    body: importInput,
    status: 201,
    run: (scope, { id, body }) => importRoster(scope, id, body),
  });
}
