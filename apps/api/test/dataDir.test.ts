import { chmodSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signUp } from './support/client';
import { newDatabase } from './support/database';
import { startStandIn } from './support/standIn';

let dataDir;
beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'hockey-'));
  chmodSync(dataDir, 0o755);
});
afterEach(() => rmSync(dataDir, { recursive: true }));

const files = () => readdirSync(dataDir).map((name) => join(dataDir, name));
const modes = () => files().map((file) => statSync(file).mode & 0o777);

test('the files are private in a folder that is not, and older ones are made so', async () => {
  for (let start = 0; start < 2; start++) {
    const server = await startStandIn({ dataDir });
    await signUp(server.url);
    const whileRunning = modes();
    await server.close();
    expect(whileRunning).toEqual([0o600, 0o600, 0o600, 0o600]);
    for (const file of files()) chmodSync(file, 0o644);
  }
});

test('a second server on one folder is refused until the first has stopped', async () => {
  const first = await startStandIn({ dataDir });
  await expect(startStandIn({ dataDir })).rejects.toThrow(`Another server is using ${dataDir}`);
  await signUp(first.url);
  await first.close();
  await (await startStandIn({ dataDir })).close();
});

test('only the start that makes the database reports it as new', async () => {
  const { databaseUrl, drop } = await newDatabase();
  for (const isNew of [true, false]) {
    const server = await startStandIn({ dataDir, databaseUrl });
    await server.close();
    expect(server.isDatabaseNew).toBe(isNew);
  }
  await drop();
});
