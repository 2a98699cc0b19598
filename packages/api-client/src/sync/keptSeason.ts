import {
  idsOf,
  inSeason,
  seasonSchema,
  teamDataSchema,
  type Season,
  type TeamData,
} from '@hlm/shared';
import { z } from 'zod';
import { labelIn } from './recordNames';
import { subjectIdOf, seasonAddedTo, type QueuedWrite } from './writes';

/** A season as the device last had it from the server. */
export const keptSeasonSchema = teamDataSchema
  .pick({ players: true, lineConfigs: true, games: true })
  .extend({
    season: seasonSchema
      .omit({ isCurrent: true, createdAt: true })
      .extend({ apartFrom: z.string().array() }),
  });
export type KeptSeason = z.infer<typeof keptSeasonSchema>;

export const copyOfSeason = (data: TeamData, season: Season): KeptSeason => ({
  season: { ...season, apartFrom: idsOf(data.seasons) },
  players: inSeason(data.players, season.id),
  lineConfigs: inSeason(data.lineConfigs, season.id),
  games: inSeason(data.games, season.id),
});

export const idsIn = ({ season, players, lineConfigs, games }: KeptSeason): string[] =>
  idsOf([season, ...players, ...lineConfigs, ...games]);

interface Held {
  teams: Record<string, TeamData>;
  keptSeasons: KeptSeason[];
}

/** A season that its team no longer has. If the device has no copy of it either, it is an empty one. */
export function lostSeason(
  { teams, keptSeasons }: Held,
  teamId: string,
  id: string,
  label = 'Restored season',
): KeptSeason | undefined {
  const data = teams[teamId];
  if (!data || idsOf(data.seasons).includes(id)) return undefined;
  const bare = { id, teamId, label, startDate: null, isCurrent: false, createdAt: '' };
  return keptSeasons.find(({ season }) => season.id === id) ?? copyOfSeason(data, bare);
}

/** The deleted season that a write was made in, if it was. */
export function lostSeasonOf(held: Held, { teamId, write, subjectName }: QueuedWrite) {
  const subjectId = subjectIdOf(write);
  const id =
    held.keptSeasons.find((kept) => idsIn(kept).includes(subjectId))?.season.id ??
    seasonAddedTo(write);
  return id ? lostSeason(held, teamId, id, subjectName && labelIn(subjectName)) : undefined;
}
