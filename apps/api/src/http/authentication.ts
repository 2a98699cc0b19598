import type { FastifyInstance } from 'fastify';
import type { Context } from '../services/context';
import { identify, signedOut, type Caller } from '../services/accounts/tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

/** A route needs a token unless it says that it is public. */
export function requireToken(app: FastifyInstance, { storage }: Context): void {
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw signedOut();
    request.caller = await identify(storage.db, token);
  });
}
