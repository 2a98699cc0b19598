import { deleteInput, lineConfigInput, lineConfigPatch } from '@hlm/shared';
import {
  createLineConfig,
  updateLineConfig,
  deleteLineConfig,
} from '../services/seasons/lineConfigs';
import { bySeasonId, type TeamRouter } from './teamRouter';

export function lineConfigRoutes(team: TeamRouter): void {
  team.write('POST', '/line-configs', {
    summary: 'Add a line configuration',
    needs: 'edit',
    body: lineConfigInput,
    anchor: ({ body }) => bySeasonId(body),
    status: 201,
    run: (scope, { body }) => createLineConfig(scope, body),
  });

  team.write('PATCH', '/line-configs/:id', {
    summary: 'Change a line configuration',
    needs: 'edit',
    anchor: 'lineConfigs',
    body: lineConfigPatch,
    run: (scope, { id, body }) => updateLineConfig(scope, id, body),
  });

  team.write('DELETE', '/line-configs/:id', {
    summary: 'Delete a line configuration',
    needs: 'edit',
    anchor: 'lineConfigs',
    body: deleteInput,
    isDrafted: true,
    run: (scope, { id, body }) => deleteLineConfig(scope, id, body?.covers),
  });
}
