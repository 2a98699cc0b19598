import { accountPatch, accountSchema } from '@hlm/shared';
import { deleteAccount, readAccount, updateAccount } from '../services/account';
import type { Context } from '../services/context';
import { nothing, type Api } from './shapes';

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
      schema: { summary: 'Delete your account and the teams you own', response: { 200: nothing } },
    },
    async ({ caller }) => {
      await deleteAccount(context, caller);
      return {};
    },
  );
}
