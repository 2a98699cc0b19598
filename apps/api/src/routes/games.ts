import { deleteInput, gameInput, gamePatch } from '@hlm/shared';
import { addGame, editGame, removeGame } from '../services/games/games';
import { bySeasonId, type TeamRouter } from './teamRouter';

export function gameRoutes(team: TeamRouter): void {
  team.write('POST', '/games', {
    summary: 'Add a game',
    needs: 'edit',
    body: gameInput,
    anchor: ({ body }) => bySeasonId(body),
    status: 201,
    run: (scope, { body }) => addGame(scope, body),
  });

  team.write('PATCH', '/games/:id', {
    summary: 'Change a game',
    needs: 'edit',
    anchor: 'games',
    body: gamePatch,
    isDrafted: true,
    run: (scope, { id, body }) => editGame(scope, id, body),
  });

  team.write('DELETE', '/games/:id', {
    summary: 'Delete a game',
    needs: 'edit',
    anchor: 'games',
    body: deleteInput,
    run: (scope, { id, body }) => removeGame(scope, id, body?.covers),
  });
}
