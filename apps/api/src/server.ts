import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { openStorage } from './db/open';
import { buildApp, type AppOptions } from './http/app';
import { RATES } from './rates';
import type { Context } from './services/context';
import { purgeExpired } from './services/housekeeping';
import { consoleMailer, smtpMailer } from './services/accounts/mail';
import { argon2Passwords } from './services/accounts/passwords';
import { isShared, type Settings } from './settings';
import { HOUR_MS } from './time';

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  isDatabaseNew: boolean;
  /** Finishes the requests under way, then closes the sockets and the database. */
  close(): Promise<void>;
}

/** The bundle lies as deep under the package's root as this file does. */
const WEB_DIR = join(__dirname, '../../../dist/web');

const GRACE_MS = 5000;

/** Stops waiting for peers that neither finish nor hang up. */
async function closeApp(app: FastifyInstance): Promise<void> {
  const idleSweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, GRACE_MS);
  await app.close();
  clearInterval(idleSweep);
  clearTimeout(deadline);
}

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(
  settings: Settings & Partial<AppOptions>,
  replacements: Partial<Omit<Context, 'storage'>> = {},
): Promise<RunningServer> {
  const { smtpUrl, mailFrom, host, port } = settings;
  const storage = await openStorage(settings);
  const context: Context = {
    mailer: smtpUrl ? smtpMailer(smtpUrl, mailFrom) : consoleMailer,
    passwords: replacements.passwords ?? argon2Passwords(),
    rates: RATES,
    isShared: isShared(settings),
    now: () => new Date().toISOString(),
    ...replacements,
    storage,
  };
  try {
    const app = await buildApp(context, { webDir: WEB_DIR, ...settings });
    await app.listen({ host, port });

    const purge = () => purgeExpired(context).catch((error: unknown) => app.log.error(error));
    let purging = purge();
    const timer = setInterval(() => (purging = purge()), HOUR_MS);
    return {
      url: urlOf(app.server.address() as AddressInfo),
      app,
      context,
      isDatabaseNew: storage.isNew,
      async close() {
        clearInterval(timer);
        await closeApp(app);
        await purging;
        await context.storage.close();
      },
    };
  } catch (error) {
    await context.storage.close();
    throw error;
  }
}
