import {
  createGame,
  deleteGame,
  idsOf,
  isInForce,
  mustFind,
  playerIdResolver,
  recordingsOf,
  Refusal,
  updateGame,
  withMarkedIds,
  type GameInput,
  type GamePatch,
} from '@hlm/shared';
import { loadGame, readThroughRoster, upToDate } from './gameLogs';
import type { TeamScope } from '../teams/teamAccess';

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

export async function editGame(scope: TeamScope, id: string, patch: GamePatch) {
  const { team, load } = scope;
  const games = await load('games', { id });
  const linesId = patch.lineConfigId ?? games[0]?.lineConfigId;
  const data = {
    team,
    games,
    lineConfigs: await load(
      'lineConfigs',
      { id: linesId },
      { seasonId: games[0]?.seasonId, madeForGameId: id },
    ),
    sessions: await load('sessions', { id: patch.sessionId }),
  };
  const players =
    (patch.absent ?? patch.callUps)
      ? await load('players', { seasonId: data.games[0]?.seasonId })
      : [];
  const { changed } = updateGame(data, id, withMarkedIds(patch, playerIdResolver(players)));
  if (!patch.sessionId) return { changed };
  const { log } = await loadGame(scope, id);
  if (!recordingsOf(log).some((each) => each.sessionId === patch.sessionId && isInForce(each)))
    throw new Refusal(422, 'That recording is empty or discarded', 'sessionId');
  const edited = mustFind(changed?.games ?? [], id, 'game');
  const game = await upToDate(edited, await readThroughRoster(scope, edited, log));
  return { changed: { ...changed, games: [game] } };
}

export async function removeGame({ load }: TeamScope, id: string, covers?: string[]) {
  const seasonId = (await load('games', { id }))[0]?.seasonId;
  const lineConfigs = await load('lineConfigs', { seasonId, madeForGameId: id });
  const data = {
    lineConfigs,
    games: await load('games', { id }, { seasonId, lineConfigId: idsOf(lineConfigs) }),
    sessions: await load('sessions', { gameId: id }),
  };
  return deleteGame(data, id, covers);
}
