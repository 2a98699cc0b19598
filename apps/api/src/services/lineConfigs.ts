import {
  createLineConfig,
  deleteLineConfig,
  idsOf,
  spotsOf,
  updateLineConfig,
  type LineConfigInput,
  type LineConfigPatch,
  type Spots,
} from '@hlm/shared';
import type { TeamScope } from './teamAccess';

async function loadPlaced({ db, team, load }: TeamScope, spots: Spots) {
  const placedIds = [...new Set(Object.values(spots).filter((id) => id !== null))];
  const players = await load('players', { id: placedIds });
  if (players.length === placedIds.length) return { players, deletedPlayerIds: [] };
  const deleted = await db
    .selectFrom('deletedPlayers')
    .select('id')
    .where('teamId', '=', team.id)
    .where('id', 'in', placedIds)
    .execute();
  return { players, deletedPlayerIds: idsOf(deleted) };
}

export async function addLineConfig(scope: TeamScope, input: LineConfigInput) {
  const { id, seasonId } = input;
  const data = {
    ...(await loadPlaced(scope, spotsOf(input))),
    seasons: await scope.load('seasons', { id: seasonId }),
    lineConfigs: await scope.load('lineConfigs', { seasonId }, { id }),
  };
  return createLineConfig(data, input, scope.stamp);
}

export async function editLineConfig(scope: TeamScope, id: string, patch: LineConfigPatch) {
  const data = {
    ...(await loadPlaced(scope, spotsOf(patch))),
    lineConfigs: await scope.load('lineConfigs', { id }),
  };
  return updateLineConfig(data, id, patch, scope.stamp);
}

export async function removeLineConfig({ load }: TeamScope, id: string) {
  const data = {
    lineConfigs: await load('lineConfigs', { id }),
    games: await load('games', { lineConfigId: id }),
  };
  return deleteLineConfig(data, id);
}
