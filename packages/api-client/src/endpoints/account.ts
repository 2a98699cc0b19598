import {
  accountFateSchema,
  accountSchema,
  codeSentSchema,
  signInSchema,
  type AccountPatch,
  type CodeRequestInput,
  type CodeSignInInput,
  type PasswordSignInInput,
  type SignUpInput,
} from '@hlm/shared';
import { z } from 'zod';
import type { Http } from '../http';

const emptyAnswer = z.object({});

// Without a token, a 401 here means wrong credentials and not an ended sign-in.
const anonymousPost = (url: string, data: object) => ({
  method: 'POST',
  url,
  data,
  headers: { Authorization: false },
});

const bearing = (token: string) => ({ Authorization: `Bearer ${token}` });

export const accountEndpoints = ({ request }: Http) => ({
  signUp: (input: SignUpInput) => request(signInSchema, anonymousPost('/auth/signup', input)),
  signInWithPassword: (input: PasswordSignInInput) =>
    request(signInSchema, anonymousPost('/auth/login', input)),
  requestCode: (input: CodeRequestInput) =>
    request(codeSentSchema, anonymousPost('/auth/code/request', input)),
  signInWithCode: (input: CodeSignInInput) =>
    request(signInSchema, anonymousPost('/auth/code/verify', input)),
  revokeToken: (token: string, deviceKey?: string) =>
    request(emptyAnswer, {
      method: 'POST',
      url: '/auth/logout',
      data: { deviceKey },
      headers: bearing(token),
    }),
  /** Straight after a code sign-in, before its token is the app's own. */
  choosePassword: (token: string, password: string) =>
    request(accountSchema, {
      method: 'PATCH',
      url: '/account',
      data: { password },
      headers: bearing(token),
    }),
  read: () => request(accountSchema, { url: '/account' }),
  update: (data: AccountPatch) =>
    request(accountSchema, { method: 'PATCH', url: '/account', data }),
  /** Refused if the account owns any other team. */
  delete: (ownedTeamIds: string[]) =>
    request(emptyAnswer, { method: 'DELETE', url: `/account?ownedTeamIds=${ownedTeamIds.join()}` }),
  wasDeleted: async (userId: string) =>
    (await request(accountFateSchema, { url: `/accounts/${userId}/deleted` })).deleted,
});
