import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idField } from '@hlm/shared';
import type { Writer } from '../services/teams/teamWrites';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const nothing = z.object({});
export const idInPath = z.object({ id: idField('id') });
export const teamInQuery = z.object({ teamId: idField('teamId') });

export const writeHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/, 'Idempotency-Key must be 1 to 200 ASCII characters')
    .optional(),
});

export const writerOf = ({
  caller,
  headers,
}: Pick<FastifyRequest, 'caller' | 'headers'>): Writer => ({
  caller,
  idempotencyKey: headers['idempotency-key'] as string | undefined,
});
