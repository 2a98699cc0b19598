import { networkInterfaces } from 'node:os';
import { renderANSI } from 'uqr';

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host);

/** How a phone finds a server that listens on every interface. Any other server has nothing to say. */
export function directionsForPhones(
  host: string,
  port: string,
  interfaces = networkInterfaces,
): string[] {
  if (host !== '0.0.0.0' && host !== '::') return [];
  const urls = Object.values(interfaces())
    .flatMap((addresses = []) => addresses)
    .filter(
      ({ family, internal, address }) =>
        family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    )
    .map(({ address }) => `http://${address}:${port || 80}`);
  // Containers and VPNs add addresses too, so the QR code takes the likeliest to be Wi-Fi.
  const likeliest = urls.find((url) => url.startsWith('http://192.168.')) ?? urls[0];
  if (!likeliest) return ['This computer is on no network, so no phone can reach it'];
  return [
    `On a phone on the same network, open ${likeliest} or scan this:`,
    renderANSI(likeliest, { border: 2 }),
    ...urls.filter((url) => url !== likeliest).map((url) => `Or try ${url}`),
    'For games it needs an https address, or it won’t reopen without a signal.',
  ];
}
