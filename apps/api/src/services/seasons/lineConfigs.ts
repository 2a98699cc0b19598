import * as rules from '@hlm/shared';
import {
  idsOf,
  playerIdResolver,
  spotsOf,
  withPlacedIds,
  type LineConfigInput,
  type LineConfigPatch,
} from '@hlm/shared';
import type { TeamScope } from '../teams/teamAccess';

const placedIn = (lines: LineConfigPatch) => [
  ...new Set(
    [...Object.values(spotsOf(lines)), ...Object.values(lines.was ?? {})].filter(
      (id) => typeof id === 'string',
    ),
  ),
];

/** The players that a write names, any of whom may have been deleted or merged while it waited. */
async function loadPlaced<Lines extends LineConfigPatch>(
  { db, team, load }: TeamScope,
  seasonId: string | undefined,
  lines: Lines,
) {
  const ids = placedIn(lines);
  const found = await load('players', { id: ids });
  if (found.length === ids.length) return { lines, players: found, deletedPlayerIds: [] };
  const players = await load('players', { seasonId }, { id: ids });
  const deleted = await db
    .selectFrom('deletedPlayers')
    .select('id')
    .where('teamId', '=', team.id)
    .where('id', 'in', ids)
    .execute();
  return {
    lines: withPlacedIds(lines, playerIdResolver(players)),
    players,
    deletedPlayerIds: idsOf(deleted),
  };
}

export async function createLineConfig(scope: TeamScope, input: LineConfigInput) {
  const { id, seasonId } = input;
  const { lines, ...placed } = await loadPlaced(scope, seasonId, input);
  const data = {
    ...placed,
    seasons: await scope.load('seasons', { id: seasonId }),
    lineConfigs: await scope.load('lineConfigs', { seasonId }, { id }),
  };
  return rules.createLineConfig(data, lines, scope.stamp);
}

export async function updateLineConfig(scope: TeamScope, id: string, patch: LineConfigPatch) {
  const lineConfigs = await scope.load('lineConfigs', { id });
  const { lines, ...placed } = await loadPlaced(scope, lineConfigs[0]?.seasonId, patch);
  return rules.updateLineConfig({ ...placed, lineConfigs }, id, lines, scope.stamp);
}

export async function deleteLineConfig({ load }: TeamScope, id: string, covers?: string[]) {
  const data = {
    lineConfigs: await load('lineConfigs', { id }),
    games: await load('games', { lineConfigId: id }),
  };
  return rules.deleteLineConfig(data, id, covers);
}
