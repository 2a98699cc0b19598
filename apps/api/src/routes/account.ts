import { z } from 'zod';
import { accountFateSchema, accountPatch, accountSchema } from '@hlm/shared';
import {
  deleteAccount,
  readAccount,
  updateAccount,
  wasAccountDeleted,
} from '../services/accounts/account';
import type { Context } from '../services/context';
import { idInPath, nothing, type Api } from './shapes';

const deletionQuery = z.object({
  ownedTeamIds: z.string().toLowerCase().optional(),
});

export function accountRoutes(api: Api, context: Context): void {
  const response = { 200: accountSchema };

  api.get(
    '/account',
    { schema: { summary: 'Read your account and its purchases', response } },
    ({ caller }) => readAccount(context, caller),
  );

  api.patch(
    '/account',
    {
      schema: { summary: 'Change your name, password or push token', body: accountPatch, response },
    },
    ({ caller, body }) => updateAccount(context, caller, body),
  );

  api.delete(
    '/account',
    {
      schema: {
        summary: 'Delete your account and the teams you own',
        querystring: deletionQuery,
        response: { 200: nothing },
      },
    },
    async ({ caller, query }) => {
      await deleteAccount(context, caller, query.ownedTeamIds?.split(','));
      return {};
    },
  );

  api.get(
    '/accounts/:id/deleted',
    {
      // The devices that ask have lost their sign-in.
      config: { public: true },
      schema: {
        summary: 'Learn whether an account was deleted',
        params: idInPath,
        response: { 200: accountFateSchema },
      },
    },
    async ({ params }) => ({ deleted: await wasAccountDeleted(context, params.id) }),
  );
}
