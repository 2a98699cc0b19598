import { LIMITS } from '../limits';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import { sortSeasons } from '../roster/seasons';
import type { Season, SeasonInput, SeasonPatch } from '../schemas/season';
import type { Changes, TeamData } from '../schemas/sync';
import { idsOf, inSeason, patched, type Stamp } from './changes';

type Seasons = Pick<TeamData, 'seasons'>;

function saveSeason({ seasons }: Seasons, season: Season): Changes {
  const displaced = seasons
    .filter((other) => season.isCurrent && other.isCurrent && other.id !== season.id)
    .map((other) => ({ ...other, isCurrent: false }));
  return { changed: { seasons: [...displaced, season] } };
}

export function createSeason(data: Seasons, input: SeasonInput, { now }: Stamp): Changes {
  mustBeNew(data.seasons, input.id);
  mustFit(data.seasons.length + 1, LIMITS.seasonsPerTeam, 'seasons in a team');
  const { id, teamId, label, startDate = null, isCurrent = false } = input;
  return saveSeason(data, { id, teamId, label, startDate, isCurrent, createdAt: now });
}

export function updateSeason(data: Seasons, id: string, patch: SeasonPatch): Changes {
  const season = mustFind(data.seasons, id, 'season');
  if (season.isCurrent && patch.isCurrent === false) {
    throw new Refusal(409, 'Mark another season as the current one instead', 'isCurrent');
  }
  return saveSeason(data, patched(season, patch));
}

export function deleteSeason(
  data: Pick<TeamData, 'seasons' | 'players' | 'lineConfigs' | 'games' | 'sessions'>,
  id: string,
): Changes {
  const season = mustFind(data.seasons, id, 'season');
  const latestOther = sortSeasons(data.seasons.filter((other) => other !== season)).at(-1);
  if (!latestOther) throw new Refusal(409, 'A team needs at least one season');
  const gameIds = new Set(idsOf(inSeason(data.games, id)));
  return {
    changed: { seasons: season.isCurrent ? [{ ...latestOther, isCurrent: true }] : [] },
    removed: {
      seasons: [id],
      players: idsOf(inSeason(data.players, id)),
      lineConfigs: idsOf(inSeason(data.lineConfigs, id)),
      games: [...gameIds],
      sessions: idsOf(data.sessions.filter(({ gameId }) => gameIds.has(gameId))),
    },
  };
}
