import type { Season } from '../schemas/season';
import type { TeamData } from '../schemas/sync';
import { inSeason } from '../writes/changes';
import { seasonToImportFrom, sortSeasons } from './seasons';

type Rosters = Pick<TeamData, 'team' | 'seasons' | 'players'>;

export interface ImportSource<Data> {
  data: Data;
  season: Season;
  playerCount: number;
}

/**
 * The seasons that `into` can import from, grouped by team and latest first. Its own team leads.
 * Of the others, only seasons with players are listed.
 */
export function importSourcesFor<Data extends Rosters>(
  into: Pick<Season, 'id' | 'teamId'>,
  editableTeams: readonly Data[],
): ImportSource<Data>[] {
  const isOwn = ({ team }: Data) => team.id === into.teamId;
  return [...editableTeams]
    .sort((a, b) => Number(isOwn(b)) - Number(isOwn(a)) || a.team.name.localeCompare(b.team.name))
    .flatMap((data) =>
      sortSeasons(data.seasons)
        .reverse()
        .map((season) => ({ data, season, playerCount: inSeason(data.players, season.id).length }))
        .filter(({ season, playerCount }) => season.id !== into.id && (isOwn(data) || playerCount)),
    );
}

/** The team's own nearest roster, or else the latest of the other teams'. */
export function likeliestSource<Data extends Rosters>(
  into: Season,
  sources: readonly ImportSource<Data>[],
): ImportSource<Data> | undefined {
  const own = sources.find(({ season }) => season.teamId === into.teamId)?.data;
  const sourceOf = (wanted?: Season) => sources.find(({ season }) => season.id === wanted?.id);
  const nearest = own && sourceOf(seasonToImportFrom(own.seasons, own.players, into.id));
  if (nearest?.playerCount) return nearest;
  const others = sources.map(({ season }) => season).filter(({ teamId }) => teamId !== into.teamId);
  return sourceOf(sortSeasons(others).at(-1)) ?? nearest;
}
