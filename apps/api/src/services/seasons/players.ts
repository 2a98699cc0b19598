import {
  createPlayer,
  deletePlayer,
  mergePlayers,
  updatePlayer,
  type Cover,
  type MergeInput,
  type Player,
  type PlayerInput,
  type PlayerPatch,
} from '@hlm/shared';
import { gone, type TeamScope } from '../teams/teamAccess';
import { loadMergedInto } from './departedPlayers';

export async function addPlayer({ load, stamp }: TeamScope, input: PlayerInput) {
  const { id, seasonId } = input;
  const data = {
    seasons: await load('seasons', { id: seasonId }),
    players: await load('players', { seasonId }, { id }),
  };
  return createPlayer(data, input, stamp);
}

/** Also finds a player by an id that was merged into theirs while a write waited. */
async function findPlayer(scope: TeamScope, id: string) {
  const [own] = await scope.load('players', { id });
  const [player] = own ? [own] : await loadMergedInto(scope, [id]);
  if (!player) throw gone('players');
  return player;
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
export async function removePlayer(scope: TeamScope, id: string, cover?: Cover) {
  const player = await (cover?.covers ? findPlayer(scope, id) : scope.find('players', id));
  const lineConfigs = await scope.load('lineConfigs', { seasonId: player.seasonId });
  return deletePlayer({ players: [player], lineConfigs }, player.id, scope.stamp, cover);
}

/** The two, and whoever refers to the first. No index finds those, so it takes a season at a time. */
async function loadTouchedByMerge({ load }: TeamScope, id: string, keptId: string) {
  const matches = [
    { id: [id, keptId] },
    { namesakeId: id },
    { sourcePlayerId: id },
    { lineageId: id },
  ];
  const players: Player[] = [];
  for (const { id: seasonId } of await load('seasons'))
    players.push(...(await load('players', ...matches.map((match) => ({ ...match, seasonId })))));
  return players;
}

export async function mergePlayer(scope: TeamScope, id: string, input: MergeInput) {
  const [merged, kept] = [await findPlayer(scope, id), await findPlayer(scope, input.intoId)];
  const { seasonId } = merged;
  const data = {
    players: await loadTouchedByMerge(scope, merged.id, kept.id),
    lineConfigs: await scope.load('lineConfigs', { seasonId }),
    games: await scope.load('games', { seasonId }),
  };
  return mergePlayers(data, merged.id, { ...input, intoId: kept.id }, scope.stamp);
}
