import { BlockList, isIPv6 } from 'node:net';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const NEARBY = new BlockList();
NEARBY.addSubnet('127.0.0.0', 8);
NEARBY.addSubnet('10.0.0.0', 8);
NEARBY.addSubnet('172.16.0.0', 12);
NEARBY.addSubnet('192.168.0.0', 16);
NEARBY.addAddress('::1', 'ipv6');
NEARBY.addSubnet('fc00::', 7, 'ipv6');

/** The client that a nearby proxy names, when TRUST_PROXY doesn't vouch for that proxy. */
function unvouchedClient({ headers, ip, socket }: FastifyRequest): string | undefined {
  const forwarded = headers['x-forwarded-for'];
  if (!forwarded || ip !== socket.remoteAddress) return undefined;
  const client = String(forwarded).split(',').at(-1)?.trim();
  return client !== ip && NEARBY.check(ip, isIPv6(ip) ? 'ipv6' : 'ipv4') ? client : undefined;
}

/**
 * Tells apart those who try passwords, so that one can't lock out another behind the same proxy.
 * A forged name gains little, since the count for the email alone still holds.
 */
export const guesserOf = (request: FastifyRequest): string =>
  `${request.ip} ${unvouchedClient(request) ?? ''}`;

export function warnOfUntrustedProxy(app: FastifyInstance): void {
  let hasWarned = false;
  app.addHook('onRequest', async (request) => {
    if (hasWarned || !request.ip || !unvouchedClient(request)) return;
    hasWarned = true;
    request.log.warn(
      `Requests come through a proxy at ${request.ip}, so its clients share the rate limits of one address. Set TRUST_PROXY`,
    );
  });
}
