import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { Refusal, SERVER_TIME_HEADER } from '@hlm/shared';
import { registerRoutes } from '../routes';
import type { Context } from '../services/context';
import { requireToken } from './authentication';
import { answerError } from './errors';
import { BODY_BYTES, readInput } from './input';
import { describeRoutes } from './openApi';
import { protect } from './protection';
import { serveWebApp } from './webApp';

export interface AppOptions {
  /** The folder of the browser build. */
  webDir: string;
  trustProxy?: string | false;
  logLevel?: 'warn' | 'silent';
}

const SOCKET_MESSAGE_BYTES = 1024;

export async function buildApp(context: Context, options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: options.logLevel ?? 'warn' },
    trustProxy: options.trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: answerError,
    // Fastify's own 503 has another shape. Requests that come in time are served instead.
    return503OnClosing: false,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw new Refusal(404, 'There is nothing at this address');
  });
  // Answers' schemas are for the OpenAPI document and the tests. Parsing each answer costs too much.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  readInput(app);

  await protect(app, context.rates);
  await app.register(websocket, {
    options: { maxPayload: SOCKET_MESSAGE_BYTES },
    // A broken frame is the sender's fault, and `ws` is already closing their socket.
    errorHandler: () => undefined,
  });
  await describeRoutes(app);
  await serveWebApp(app, options.webDir);
  await app.register(async (api) => {
    await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
    api.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    api.addHook('onSend', async (_request, reply) => {
      reply.header(SERVER_TIME_HEADER, Date.parse(context.now()));
    });
    requireToken(api, context);
    registerRoutes(api.withTypeProvider(), context);
  });
  return app;
}
