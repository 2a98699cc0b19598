import { IN_MEMORY } from '../../src/db/sqlite';
import type { AppOptions } from '../../src/http/app';
import { RATES, type Rates } from '../../src/rates';
import { startServer, type RunningServer } from '../../src/server';
import type { Mailer } from '../../src/services/accounts/mail';
import { argon2Passwords } from '../../src/services/accounts/passwords';
import { readSettings, type Settings } from '../../src/settings';
import { attachSwitchboard, type Switchboard } from './switchboard';

export type { Call, ChooseFault, Fault, Switchboard } from './switchboard';

export interface StandInOptions extends Partial<Settings & AppOptions> {
  rates?: Partial<Rates>;
  now?: () => string;
}

export interface StandIn extends RunningServer {
  switchboard: Switchboard;
  /** The latest sign-in code sent to each address. */
  codes: Map<string, string>;
}

const GENEROUS_RATES = Object.fromEntries(
  Object.entries(RATES).map(([name, rate]) => [name, { ...rate, max: 1_000_000_000 }]),
) as Rates;

/** The real server, in memory and behind a switchboard. It serves the browser build if there is one. */
export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const { rates, now, ...settings } = options;
  const codes = new Map<string, string>();
  const mailer: Mailer = {
    delivery: 'email',
    sendCode: async (email, code) => void codes.set(email, code),
  };
  const server = await startServer(
    {
      ...readSettings({ PORT: '0', DATA_DIR: IN_MEMORY }),
      ...settings,
    },
    {
      passwords: argon2Passwords({ memoryCost: 8, timeCost: 1 }),
      rates: { ...GENEROUS_RATES, ...rates },
      ...(!settings.smtpUrl && { mailer }),
      ...(now && { now }),
    },
  );
  const switchboard = attachSwitchboard(server.app.server);
  return {
    ...server,
    switchboard,
    codes,
    async close() {
      const closing = server.close();
      switchboard.dropSockets();
      server.app.server.closeAllConnections();
      await closing;
    },
  };
}
