import * as rules from '@hlm/shared';
import {
  idsOf,
  spotsOf,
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

export async function createLineConfig(scope: TeamScope, input: LineConfigInput) {
  const { id, seasonId } = input;
  const data = {
    ...(await loadPlaced(scope, spotsOf(input))),
    seasons: await scope.load('seasons', { id: seasonId }),
    lineConfigs: await scope.load('lineConfigs', { seasonId }, { id }),
  };
  return rules.createLineConfig(data, input, scope.stamp);
}

export async function updateLineConfig(scope: TeamScope, id: string, patch: LineConfigPatch) {
  const data = {
    ...(await loadPlaced(scope, spotsOf(patch))),
    lineConfigs: await scope.load('lineConfigs', { id }),
  };
  return rules.updateLineConfig(data, id, patch, scope.stamp);
}

export async function deleteLineConfig({ load }: TeamScope, id: string) {
  const data = {
    lineConfigs: await load('lineConfigs', { id }),
    games: await load('games', { lineConfigId: id }),
  };
  return rules.deleteLineConfig(data, id);
}
