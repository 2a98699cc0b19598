import { z } from 'zod';
import type { Context } from '../services/context';
import { Health } from '../services/health';
import type { Api } from './shapes';

export function healthRoute(api: Api, context: Context): void {
  const health = new Health(context);
  api.addHook('onError', async (_request, _reply, error) => health.noteFailure(error));
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Check that the database answers, and can save',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => health.check(),
  );
}
