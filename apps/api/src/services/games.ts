import { createGame, deleteGame, updateGame, type GameInput, type GamePatch } from '@hlm/shared';
import type { TeamScope } from './teamAccess';

export async function addGame({ team, load }: TeamScope, input: GameInput) {
  const { id, seasonId, lineConfigId } = input;
  const data = {
    team,
    seasons: await load('seasons', { id: seasonId }),
    lineConfigs: await load('lineConfigs', { id: lineConfigId }),
    games: await load('games', { seasonId }, { id }),
  };
  return createGame(data, input);
}

export async function editGame({ team, load }: TeamScope, id: string, patch: GamePatch) {
  const data = {
    team,
    lineConfigs: await load('lineConfigs', { id: patch.lineConfigId }),
    games: await load('games', { id }),
    sessions: await load('sessions', { id: patch.sessionId }),
  };
  return updateGame(data, id, patch);
}

export async function removeGame({ load }: TeamScope, id: string) {
  const data = {
    games: await load('games', { id }),
    sessions: await load('sessions', { gameId: id }),
  };
  return deleteGame(data, id);
}
