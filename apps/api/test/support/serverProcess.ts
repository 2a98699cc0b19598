import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newDatabase } from './database';

export const ROOT = join(__dirname, '../../../..');

type Env = Record<string, string | undefined>;

/** Runs the built server with these settings and no others, so never on a real database. */
export function runServer(env: Env, ...args: string[]) {
  const child = spawn(process.execPath, [join(ROOT, 'dist/api/src/main.js'), ...args], {
    env: { PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code, signal]) => ({ code, signal, output }));
  return { child, exited, output: () => output };
}

export async function startProcess(env: Env) {
  const { child, exited, output } = runServer(env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)/.exec(output())?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start: ${output()}`)));
  });
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, pid: child.pid!, stop };
}

/** A lasting database for server processes: PostgreSQL if TEST_DATABASE_URL is set, else SQLite. */
export async function newSite(engine: 'any' | 'sqlite' = 'any') {
  const folder = mkdtempSync(join(tmpdir(), 'hockey-'));
  const database = engine === 'any' ? await newDatabase() : undefined;
  const env = { DATA_DIR: join(folder, 'data'), DATABASE_URL: database?.databaseUrl };
  const started: Awaited<ReturnType<typeof startProcess>>[] = [];
  return {
    folder,
    env,
    async start(changes: Env = {}) {
      const server = await startProcess({ ...env, ...changes });
      started.push(server);
      return server;
    },
    async clear() {
      await Promise.all(started.map((server) => server.stop('SIGKILL')));
      await database?.drop();
      rmSync(folder, { recursive: true });
    },
  };
}
