import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { SERVER_TIME_HEADER } from '@hlm/shared';
import type { Rates } from '../rates';
import { TooManyTries } from '../services/accounts/attempts';
import { warnOfUntrustedProxy } from './proxies';

export async function protect(app: FastifyInstance, rates: Rates): Promise<void> {
  warnOfUntrustedProxy(app);
  await app.register(helmet, {
    // A club may serve plain http on its own network, where these three only get in the way.
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        // Safari before 15.4 doesn't count a WebSocket to the same host as 'self'.
        connectSrc: ["'self'", 'ws:', 'wss:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  // Any origin may call, since a browser adds no credentials of its own: there are no cookies.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after', SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    ...rates.requests,
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) => new TooManyTries(ttl),
  });
}
