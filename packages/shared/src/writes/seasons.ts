import { LIMITS } from '../limits';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import { seasonLabelled, sortSeasons } from '../roster/seasons';
import { typedDigestsOf } from '../roster/typedValues';
import type { Cover } from '../schemas/lateWrites';
import type { Season, SeasonInput, SeasonPatch } from '../schemas/season';
import type { Changes, TeamData } from '../schemas/sync';
import { idsOf, inSeason, mustBeCovered, patched, type Stamp } from './changes';

type Seasons = Pick<TeamData, 'seasons'>;

function saveSeason({ seasons }: Seasons, season: Season): Changes {
  const displaced = seasons
    .filter((other) => season.isCurrent && other.isCurrent && other.id !== season.id)
    .map((other) => ({ ...other, isCurrent: false }));
  return { changed: { seasons: [...displaced, season] } };
}

export function createSeason(
  data: Seasons,
  input: SeasonInput,
  { now, settlesClashes }: Stamp,
): Changes {
  mustBeNew(data.seasons, input.id);
  const unseen = data.seasons.filter(({ id }) => !input.apartFrom?.includes(id));
  const twin = settlesClashes && seasonLabelled(unseen, input.label);
  if (twin) {
    const changes = input.isCurrent ? saveSeason(data, { ...twin, isCurrent: true }) : {};
    return { ...changes, skipped: { [input.id]: twin.id } };
  }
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

type SeasonData = Pick<TeamData, 'players' | 'lineConfigs' | 'games' | 'sessions'>;

/** The ids of all that is deleted with a season. */
export function contentsOfSeason(data: SeasonData, seasonId: string) {
  const games = idsOf(inSeason(data.games, seasonId));
  const gameIds = new Set(games);
  return {
    players: idsOf(inSeason(data.players, seasonId)),
    lineConfigs: idsOf(inSeason(data.lineConfigs, seasonId)),
    games,
    sessions: idsOf(data.sessions.filter(({ gameId }) => gameIds.has(gameId))),
  };
}

/** The season that becomes current if the current one is deleted. */
export const latestOtherSeason = ({ seasons }: Seasons, id: string): Season | undefined =>
  sortSeasons(seasons.filter((other) => other.id !== id)).at(-1);

/** `covers` holds the ids of the contents that the delete was confirmed for. */
export function deleteSeason(
  data: Seasons & SeasonData,
  id: string,
  { covers, typed }: Cover = {},
): Changes {
  const season = mustFind(data.seasons, id, 'season');
  const latestOther = latestOtherSeason(data, id);
  if (!latestOther) throw new Refusal(409, 'A team needs at least one season');
  const contents = contentsOfSeason(data, id);
  const message = `A colleague has added to ${season.label} since you chose to delete it`;
  mustBeCovered(Object.values(contents).flat(), covers, message);
  mustBeCovered(typedDigestsOf(inSeason(data.players, id)), typed, message);
  return {
    changed: { seasons: season.isCurrent ? [{ ...latestOther, isCurrent: true }] : [] },
    removed: { seasons: [id], ...contents },
  };
}
