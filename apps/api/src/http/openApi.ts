import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { refusalSchema } from '@hlm/shared';
import { version } from '../../package.json';

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hockey Lineup Manager', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.config?.public ? [] : [{ token: [] }],
          response: { ...(document.schema?.response as object), default: refusalSchema },
        },
      }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
