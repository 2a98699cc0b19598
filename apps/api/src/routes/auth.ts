import type { FastifyRequest } from 'fastify';
import {
  codeRequestInput,
  codeSentSchema,
  codeSignInInput,
  passwordSignInInput,
  signInSchema,
  signOutInput,
  signUpInput,
} from '@hlm/shared';
import { wasRelayed } from '../http/proxies';
import type { Rate } from '../rates';
import { signInByCode } from '../services/accounts/codeSignIn';
import { isKnownDevice, type Applicant } from '../services/accounts/knownDevices';
import { requestCode } from '../services/accounts/signInCodes';
import type { Context } from '../services/context';
import { signInByPassword, signOut, signUp } from '../services/accounts/passwordSignIn';
import { nothing, type Api } from './shapes';

export function authRoutes(api: Api, context: Context): void {
  /** Strangers on a rink's Wi-Fi can't use up the rate of a device that the account knows. */
  async function keyGenerator({ body, ip }: FastifyRequest) {
    const applicant = body as Applicant;
    return (await isKnownDevice(context.storage.db, applicant)) ? applicant.email : ip;
  }
  const publicAt = (rate: Rate) => ({
    public: true,
    rateLimit: { ...rate, keyGenerator, hook: 'preHandler' as const },
  });
  const config = publicAt(context.rates.signInsFromNetwork);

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
    (request) => signInByPassword(context, request.body, request.ip),
  );

  api.post(
    '/auth/code/request',
    {
      config: publicAt(context.rates.codesFromNetwork),
      schema: {
        summary: 'Send a one-time code',
        body: codeRequestInput,
        response: { 200: codeSentSchema },
      },
    },
    (request) => requestCode(context, request.body, !context.isShared && !wasRelayed(request)),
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
    { schema: { summary: 'End this sign-in', body: signOutInput, response: { 200: nothing } } },
    async ({ caller, body }) => {
      await signOut(context, caller, body?.deviceKey);
      return {};
    },
  );
}
