import type { FastifyInstance, FastifyRequest } from 'fastify';
import { isLoopback } from '../networkAddress';

const PROXY_HEADERS = ['x-forwarded-for', 'x-real-ip', 'forwarded', 'via'];

const namesThisMachine = (url: string) => URL.canParse(url) && isLoopback(new URL(url).hostname);

/** A proxy or a tunnel can open a server on loopback to others, with no setting to say so. */
export const wasRelayed = ({ headers }: FastifyRequest): boolean =>
  PROXY_HEADERS.some((name) => name in headers) ||
  ![`http://${headers.host}`, headers.origin ?? []].flat().every(namesThisMachine);

export function warnOfUntrustedProxy(app: FastifyInstance): void {
  let hasWarned = false;
  app.addHook('onRequest', async ({ headers, ip, socket, log }) => {
    const client = headers['x-forwarded-for'];
    if (hasWarned || !ip || !client || client === ip || ip !== socket.remoteAddress) return;
    hasWarned = true;
    log.warn(
      `X-Forwarded-For from ${ip} is ignored. If that is your proxy, its clients share the rate limits of one address. Set TRUST_PROXY`,
    );
  });
}
