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
import { departedIds, loadMergedInto } from './departedPlayers';

const placedIn = (lines: LineConfigPatch) => [
  ...new Set(
    [...Object.values(spotsOf(lines)), ...Object.values(lines.was ?? {})].filter(
      (id) => typeof id === 'string',
    ),
  ),
];

/** The players that a write names, any of whom may have been deleted or merged while it waited. */
async function loadPlaced<Lines extends LineConfigPatch>(scope: TeamScope, lines: Lines) {
  const ids = placedIn(lines);
  const found = await scope.load('players', { id: ids });
  const missing = ids.filter((id) => !idsOf(found).includes(id));
  const players = [...found, ...(await loadMergedInto(scope, missing))];
  return {
    lines: missing.length > 0 ? withPlacedIds(lines, playerIdResolver(players)) : lines,
    players,
    deletedPlayerIds: await departedIds(scope, missing),
  };
}

export async function createLineConfig(scope: TeamScope, input: LineConfigInput) {
  const { id, seasonId } = input;
  const { lines, ...placed } = await loadPlaced(scope, input);
  const data = {
    ...placed,
    seasons: await scope.load('seasons', { id: seasonId }),
    lineConfigs: await scope.load('lineConfigs', { seasonId }, { id }),
  };
  return rules.createLineConfig(data, lines, scope.stamp);
}

export async function updateLineConfig(scope: TeamScope, id: string, patch: LineConfigPatch) {
  const lineConfigs = await scope.load('lineConfigs', { id });
  const { lines, ...placed } = await loadPlaced(scope, patch);
  return rules.updateLineConfig({ ...placed, lineConfigs }, id, lines, scope.stamp);
}

export async function deleteLineConfig({ load }: TeamScope, id: string, covers?: string[]) {
  const lineConfigs = await load('lineConfigs', { id });
  const games = await load('games', { seasonId: lineConfigs[0]?.seasonId, lineConfigId: id });
  return rules.deleteLineConfig({ lineConfigs, games }, id, covers);
}
