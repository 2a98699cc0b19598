import { z } from 'zod';
import type { Context } from '../services/context';
import { checkHealth } from '../services/health';
import type { Api } from './shapes';

export function healthRoute(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(context),
  );
}
