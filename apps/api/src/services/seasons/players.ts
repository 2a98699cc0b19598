import {
  createPlayer,
  deletePlayer,
  mergePlayers,
  mustFind,
  playerIdResolver,
  updatePlayer,
  type PlayerInput,
  type PlayerPatch,
} from '@hlm/shared';
import type { TeamScope } from '../teams/teamAccess';

export async function addPlayer({ load, stamp }: TeamScope, input: PlayerInput) {
  const { id, seasonId } = input;
  const data = {
    seasons: await load('seasons', { id: seasonId }),
    players: await load('players', { seasonId }, { id }),
  };
  return createPlayer(data, input, stamp);
}

/** Also finds a player by an id that was merged into theirs while a write waited. */
async function findPlayer({ load }: TeamScope, id: string) {
  const [player] = await load('players', { id });
  if (player) return player;
  const players = await load('players');
  return mustFind(players, playerIdResolver(players)(id), 'player');
}

export async function editPlayer(scope: TeamScope, givenId: string, patch: PlayerPatch) {
  const { id, seasonId } = await findPlayer(scope, givenId);
  const data = {
    players: await scope.load('players', { seasonId }),
    lineConfigs: patch.archived ? await scope.load('lineConfigs', { seasonId }) : [],
  };
  return updatePlayer(data, id, patch, scope.stamp);
}

/** A former id leads to the player only where `covers` says what was meant. */
export async function removePlayer(scope: TeamScope, id: string, covers?: string[]) {
  const player = await (covers ? findPlayer(scope, id) : scope.find('players', id));
  const lineConfigs = await scope.load('lineConfigs', { seasonId: player.seasonId });
  return deletePlayer({ players: [player], lineConfigs }, player.id, scope.stamp, covers);
}

export async function mergePlayer(scope: TeamScope, id: string, intoId: string) {
  const [merged, kept] = [await findPlayer(scope, id), await findPlayer(scope, intoId)];
  const { seasonId } = merged;
  const data = {
    players: [merged, kept],
    lineConfigs: await scope.load('lineConfigs', { seasonId }),
    games: await scope.load('games', { seasonId }),
  };
  return mergePlayers(data, merged.id, kept.id, scope.stamp);
}
