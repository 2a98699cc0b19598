import {
  createPlayer,
  deletePlayer,
  importPlayers,
  updatePlayer,
  type ImportInput,
  type PlayerInput,
  type PlayerPatch,
} from '@hlm/shared';
import type { TeamScope } from './teamAccess';

export async function addPlayer({ load, stamp }: TeamScope, input: PlayerInput) {
  const { id, seasonId } = input;
  const data = {
    seasons: await load('seasons', { id: seasonId }),
    players: await load('players', { seasonId }, { id }),
  };
  return createPlayer(data, input, stamp);
}

export async function editPlayer({ find, load, stamp }: TeamScope, id: string, patch: PlayerPatch) {
  const { seasonId } = await find('players', id);
  const data = {
    players: await load('players', { seasonId }),
    lineConfigs: patch.archived ? await load('lineConfigs', { seasonId }) : [],
  };
  return updatePlayer(data, id, patch, stamp);
}

export async function removePlayer({ find, load, stamp }: TeamScope, id: string) {
  const player = await find('players', id);
  const lineConfigs = await load('lineConfigs', { seasonId: player.seasonId });
  return deletePlayer({ players: [player], lineConfigs }, id, stamp);
}

export async function importRoster(scope: TeamScope, seasonId: string, input: ImportInput) {
  const named = input.players.flatMap((pick) => [pick.id, pick.sourcePlayerId]);
  const data = {
    seasons: await scope.load('seasons', { id: seasonId }),
    players: await scope.load('players', { seasonId }, { id: named }),
  };
  return importPlayers(data, seasonId, input, scope.stamp);
}
