import {
  codeRequestInput,
  codeSentSchema,
  codeSignInInput,
  passwordSignInInput,
  signInSchema,
  signUpInput,
} from '@hlm/shared';
import { guesserOf } from '../http/proxies';
import { requestCode, signInByCode } from '../services/accounts/codeSignIn';
import type { Context } from '../services/context';
import { signInByPassword, signOut, signUp } from '../services/accounts/passwordSignIn';
import { nothing, type Api } from './shapes';

export function authRoutes(api: Api, context: Context): void {
  const config = { public: true, rateLimit: context.rates.signInsFromNetwork };

  api.post(
    '/auth/signup',
    {
      config,
      schema: { summary: 'Create an account', body: signUpInput, response: { 201: signInSchema } },
    },
    async ({ body }, reply) => reply.code(201).send(await signUp(context, body)),
  );

  api.post(
    '/auth/login',
    {
      config,
      schema: {
        summary: 'Sign in with a password',
        body: passwordSignInInput,
        response: { 200: signInSchema },
      },
    },
    (request) => signInByPassword(context, request.body, guesserOf(request)),
  );

  api.post(
    '/auth/code/request',
    {
      config: { ...config, rateLimit: context.rates.codesFromNetwork },
      schema: {
        summary: 'Send a one-time code',
        body: codeRequestInput,
        response: { 200: codeSentSchema },
      },
    },
    ({ body }) => requestCode(context, body.email),
  );

  api.post(
    '/auth/code/verify',
    {
      config,
      schema: {
        summary: 'Sign in or sign up with a one-time code',
        body: codeSignInInput,
        response: { 200: signInSchema },
      },
    },
    ({ body }) => signInByCode(context, body),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'End this sign-in', response: { 200: nothing } } },
    async ({ caller }) => {
      await signOut(context, caller);
      return {};
    },
  );
}
