import { z } from 'zod';
import {
  changeSetSchema,
  listedTeamSchema,
  teamDataSchema,
  teamInput,
  teamPatch,
  updateTeam,
} from '@hlm/shared';
import type { Context } from '../services/context';
import type { TeamScope } from '../services/teams/teamAccess';
import { createTeam, deleteTeam, listTeams } from '../services/teams/teams';
import { allOf } from './collectionReads';
import { writeHeaders, writerOf, type Api } from './shapes';
import type { TeamRouter } from './teamRouter';

export function ownTeamsRoutes(api: Api, context: Context): void {
  api.get(
    '/teams',
    { schema: { summary: 'List your teams', response: { 200: z.array(listedTeamSchema) } } },
    ({ caller }) => listTeams(context.storage.db, caller),
  );

  api.post(
    '/teams',
    {
      schema: {
        summary: 'Create a team with its first season',
        headers: writeHeaders,
        body: teamInput,
        response: { 201: changeSetSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createTeam(context, writerOf(request), request.body)),
  );
}

const snapshotOf = (scope: TeamScope) => ({
  revision: scope.revision,
  team: scope.team,
  memberships: allOf(scope, 'memberships'),
  seasons: allOf(scope, 'seasons'),
  players: allOf(scope, 'players'),
  lineConfigs: allOf(scope, 'lineConfigs'),
  games: allOf(scope, 'games'),
  sessions: allOf(scope, 'sessions'),
});

export function teamRoutes(team: TeamRouter): void {
  team.read('/teams/:id', {
    summary: 'Read a team',
    needs: 'read',
    anchor: 'teams',
    answer: listedTeamSchema,
    run: (scope) => ({ ...scope.team, role: scope.member.role, revision: scope.revision }),
  });

  team.readInPages('/teams/:id/snapshot', {
    summary: 'Read all of a team but its logs and invites',
    needs: 'read',
    anchor: 'teams',
    answer: teamDataSchema,
    run(scope, _input, reply) {
      const etag = `"${scope.revision}"`;
      reply.header('etag', etag);
      // A proxy that compresses the answer puts W/ before the tag.
      if (!reply.request.headers['if-none-match']?.includes(etag)) return snapshotOf(scope);
      reply.code(304);
      return null;
    },
  });

  team.write('PATCH', '/teams/:id', {
    summary: 'Change a team’s name or level',
    needs: 'edit',
    anchor: 'teams',
    body: teamPatch,
    run: (scope, { body }) => updateTeam(scope, body),
  });

  team.write('DELETE', '/teams/:id', {
    summary: 'Delete a team',
    needs: 'manage',
    anchor: 'teams',
    run: deleteTeam,
  });
}
