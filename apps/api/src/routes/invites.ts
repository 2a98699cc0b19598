import { z } from 'zod';
import { changeSetSchema, inviteInput, inviteSchema, redeemInput } from '@hlm/shared';
import type { Context } from '../services/context';
import {
  addInvite,
  editInvite,
  findInvite,
  listInvites,
  redeemInvite,
} from '../services/teams/invites';
import { teamInQuery, writeHeaders, writerOf, type Api } from './shapes';
import { byTeamId, type TeamRouter } from './teamRouter';

const invitePatch = z
  .object({
    role: inviteInput.shape.role,
    status: z.literal('revoked', 'An invite’s status can only be set to revoked'),
  })
  .partial();

export function inviteRoutes(team: TeamRouter): void {
  const oneInvite = { needs: 'manage', anchor: 'invites', answer: inviteSchema } as const;

  team.read('/invites', {
    summary: 'List a team’s invites',
    needs: 'manage',
    query: teamInQuery,
    anchor: ({ query }) => byTeamId(query),
    answer: z.array(inviteSchema),
    run: listInvites,
  });

  team.read('/invites/:id', {
    ...oneInvite,
    summary: 'Read an invite',
    run: (scope, { id }) => findInvite(scope, id),
  });

  team.writeQuietly('POST', '/invites', {
    ...oneInvite,
    summary: 'Make an invite',
    body: inviteInput,
    anchor: ({ body }) => byTeamId(body),
    status: 201,
    run: (scope, { body }) => addInvite(scope, body.role),
  });

  team.writeQuietly('PATCH', '/invites/:id', {
    ...oneInvite,
    summary: 'Change an open invite’s role, or revoke it',
    body: invitePatch,
    run: (scope, { id, body }) => editInvite(scope, id, body),
  });

  team.writeQuietly('DELETE', '/invites/:id', {
    ...oneInvite,
    summary: 'Revoke an invite',
    run: (scope, { id }) => editInvite(scope, id, { status: 'revoked' }),
  });
}

export function redeemRoutes(api: Api, context: Context): void {
  // An invite's code is the only way to make a membership.
  for (const [url, status] of [
    ['/invites/redeem', 200],
    ['/memberships', 201],
  ] as const) {
    api.post(
      url,
      {
        schema: {
          summary: 'Join a team with an invite’s code',
          headers: writeHeaders,
          body: redeemInput,
          response: { [status]: changeSetSchema },
        },
      },
      async (request, reply) =>
        reply.code(status).send(await redeemInvite(context, writerOf(request), request.body.code)),
    );
  }
}
