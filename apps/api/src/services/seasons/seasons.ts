import {
  createSeason,
  deleteSeason,
  idsOf,
  updateSeason,
  type Cover,
  type SeasonInput,
  type SeasonPatch,
} from '@hlm/shared';
import { setSeasonAside } from '../erasing';
import type { TeamScope } from '../teams/teamAccess';
import type { Outcome } from '../teams/teamWrites';

export const addSeason = async ({ load, stamp }: TeamScope, input: SeasonInput) =>
  createSeason({ seasons: await load('seasons') }, input, stamp);

export const editSeason = async ({ load }: TeamScope, id: string, patch: SeasonPatch) =>
  updateSeason({ seasons: await load('seasons') }, id, patch);

export async function removeSeason(
  { team, load }: TeamScope,
  seasonId: string,
  cover?: Cover,
): Promise<Outcome> {
  const games = await load('games', { seasonId });
  const data = {
    seasons: await load('seasons'),
    players: await load('players', { seasonId }),
    lineConfigs: await load('lineConfigs', { seasonId }),
    games,
    sessions: await load('sessions', { gameId: idsOf(games) }),
  };
  const changes = deleteSeason(data, seasonId, cover);
  return { ...changes, setAside: (db) => setSeasonAside(db, team, seasonId) };
}
