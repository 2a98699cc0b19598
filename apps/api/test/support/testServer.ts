import { clientOf, signUp, type Client } from './client';
import { dump, newDatabase } from './database';
import { startStandIn, type StandIn, type StandInOptions } from './standIn';

/** A server for the tests around the call, on a database of its own, with a clock they can move. */
export function testServer(options: StandInOptions | (() => StandInOptions) = {}) {
  let aheadMs = 0;
  let database: Awaited<ReturnType<typeof newDatabase>>;
  const server = {
    signUp: (displayName?: string, email?: string) => signUp(server.url, displayName, email),
    wait: (ms: number) => void (aheadMs += ms),
    dump: (except?: string[]) => dump(server.context.storage.db, except),
  } as StandIn & {
    anonymous: Client;
    signUp(displayName?: string, email?: string): ReturnType<typeof signUp>;
    wait(ms: number): void;
    dump(except?: string[]): Promise<string>;
  };

  beforeAll(async () => {
    database = await newDatabase();
    const standIn = await startStandIn({
      databaseUrl: database.databaseUrl,
      now: () => new Date(Date.now() + aheadMs).toISOString(),
      ...(typeof options === 'function' ? options() : options),
    });
    Object.assign(server, standIn, { anonymous: clientOf(standIn.url) });
  });
  afterAll(async () => {
    await server.close();
    await database.drop();
  });
  return server;
}
