import {
  clashQuery,
  deleteInput,
  importInput,
  mergeInput,
  playerInput,
  playerPatch,
  restoreInput,
} from '@hlm/shared';
import { addPlayer, editPlayer, mergePlayer, removePlayer } from '../services/seasons/players';
import { bringSeasonBack, importRoster } from '../services/seasons/rosterImport';
import { bySeasonId, byTeamId, withClashQuery, type TeamRouter } from './teamRouter';

/** Room for a season's limit of players and of lines. */
const IMPORT_BYTES = 2 * 1024 * 1024;

export function playerRoutes(team: TeamRouter): void {
  team.write('POST', '/players', {
    summary: 'Add a player',
    needs: 'edit',
    body: playerInput,
    query: clashQuery,
    anchor: ({ body }) => bySeasonId(body),
    status: 201,
    run: (scope, { body, query }) => addPlayer(withClashQuery(scope, query), body),
  });

  team.write('PATCH', '/players/:id', {
    summary: 'Change a player',
    needs: 'edit',
    anchor: 'players',
    body: playerPatch,
    query: clashQuery,
    isDrafted: true,
    run: (scope, { id, body, query }) => editPlayer(withClashQuery(scope, query), id, body),
  });

  team.write('DELETE', '/players/:id', {
    summary: 'Delete a player',
    needs: 'edit',
    anchor: 'players',
    body: deleteInput,
    isDrafted: true,
    run: (scope, { id, body }) => removePlayer(scope, id, body ?? {}),
  });

  team.write('POST', '/players/:id/merge', {
    summary: 'Make this player one with another of the season',
    needs: 'edit',
    anchor: 'players',
    body: mergeInput,
    isDrafted: true,
    run: (scope, { id, body }) => mergePlayer(scope, id, body),
  });

  team.write('POST', '/seasons/:id/import', {
    summary: 'Copy players into this season from any team that you can edit',
    needs: 'edit',
    anchor: 'seasons',
    body: importInput,
    query: clashQuery,
    status: 201,
    bodyLimit: IMPORT_BYTES,
    isDrafted: true,
    run: (scope, { id, body, query }) => importRoster(withClashQuery(scope, query), id, body),
  });

  team.write('POST', '/seasons/restore', {
    summary: 'Put back a season, or its players, from a device’s copy',
    needs: 'edit',
    anchor: ({ body }) => byTeamId(body.season),
    body: restoreInput,
    bodyLimit: IMPORT_BYTES,
    isDrafted: true,
    run: (scope, { body }) => bringSeasonBack(scope, body),
  });
}
