import { z } from 'zod';
import { idField, teamDataSchema } from '@hlm/shared';
import { pagesOfRecords, type Collection, type RecordOf } from '../db/records';
import { Paged } from '../http/longAnswers';
import type { TeamScope } from '../services/teams/teamAccess';
import { teamInQuery } from './shapes';
import { bySeasonId, byTeamId, type TeamRouter } from './teamRouter';

const OF_TEAM = [
  ['/memberships', 'memberships', 'staff'],
  ['/seasons', 'seasons', 'seasons'],
] as const;

const OF_SEASON = [
  ['/players', 'players', 'players'],
  ['/line-configs', 'lineConfigs', 'line configurations'],
  ['/games', 'games', 'games'],
] as const;

const parentInQuery = z
  .object({ teamId: idField('teamId'), seasonId: idField('seasonId') })
  .partial()
  .refine(({ teamId, seasonId }) => teamId ?? seasonId, 'teamId or seasonId is required');

export const allOf = <C extends Collection>(
  { db, team }: TeamScope,
  collection: C,
  seasonId?: string,
) =>
  new Paged(
    pagesOfRecords(db, collection, seasonId ? ['seasonId', seasonId] : ['teamId', team.id]),
  );

/** Every collection is listed and read in the same way. */
export function collectionReadRoutes(team: TeamRouter): void {
  for (const [url, collection, words] of OF_TEAM) {
    team.read(url, {
      summary: `List a team’s ${words}`,
      needs: 'read',
      query: teamInQuery,
      anchor: ({ query }) => byTeamId(query),
      answer: teamDataSchema.shape[collection],
      run: ({ load }) => load(collection),
    });
  }
  for (const [url, collection, words] of OF_SEASON) {
    team.readInPages(url, {
      summary: `List a season’s or a team’s ${words}`,
      needs: 'read',
      query: parentInQuery,
      anchor: ({ query: { seasonId, teamId = '' } }) =>
        seasonId ? bySeasonId({ seasonId }) : byTeamId({ teamId }),
      answer: teamDataSchema.shape[collection] as z.ZodType<RecordOf<typeof collection>[]>,
      run: (scope, { query: { seasonId } }) => allOf(scope, collection, seasonId),
    });
  }
  for (const [url, collection, words] of [...OF_TEAM, ...OF_SEASON]) {
    team.read(`${url}/:id`, {
      summary: `Read one of a team’s ${words}`,
      needs: 'read',
      anchor: collection,
      answer: teamDataSchema.shape[collection].element,
      run: ({ find }, { id }) => find(collection, id),
    });
  }
}
