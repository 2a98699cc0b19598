import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@hlm/shared';
import { TooManyTries } from '../services/accounts/attempts';

const PLAIN_WORDS: Record<string, string> = {
  FST_ERR_CTP_BODY_TOO_LARGE: 'This request is too large',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request’s body is not valid JSON',
};

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Refusal(500, 'Something went wrong on the server. Try again');
  return new Refusal(status, PLAIN_WORDS[error.code] ?? error.message);
}

/** Every error answer has one shape, and a message fit to show a coach. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: loggable(error) }, request.routeOptions.url);
  if (refusal instanceof TooManyTries) {
    reply.header('retry-after', Math.ceil(refusal.waitMs / 1000));
    if (refusal.justReached)
      request.log.warn({ ip: request.ip }, `The limit on ${refusal.justReached} was reached`);
  }
  void reply.code(refusal.status).send({ message: refusal.message, field: refusal.field });
}

/** PostgreSQL's errors quote the failing row in their other fields. */
const loggable = ({ message, stack, cause }: Error) =>
  Object.assign(new Error(message, { cause }), { stack });
