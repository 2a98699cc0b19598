import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { seedSampleTeam } from '../../src/demo/sampleTeam';
import { clientOf } from '../support/client';
import { newDatabase, POSTGRES_URL } from '../support/database';
import { newSite, runServer } from '../support/serverProcess';

let site, sample, coach, backedUp;

async function readAll(url) {
  const client = clientOf(url, sample.coach.token);
  return {
    ...(await client.get(`/teams/${sample.teamId}/snapshot`)),
    recordings: await client.get(`/games/${sample.finishedGameId}/sessions`),
  };
}

async function startSite(engine) {
  site = await newSite(engine);
  const { url } = await site.start();
  sample = await seedSampleTeam(url);
  coach = clientOf(url, sample.coach.token);
  backedUp = await readAll(url);
}
afterEach(() => site.clear());

async function expectRestored(changes) {
  const lost = await coach.delete(`/games/${sample.finishedGameId}`);
  const restored = await readAll((await site.start(changes)).url);
  expect({ ...restored, revision: 0 }).toEqual({ ...backedUp, revision: 0 });
  expect(restored.revision).toBeGreaterThan(lost.revision);
}

describe('SQLite', () => {
  let file, elsewhere;
  beforeEach(async () => {
    await startSite('sqlite');
    file = join(site.folder, 'it’s a "backup".db');
    elsewhere = { DATA_DIR: join(site.folder, 'restored') };
    expect(await runServer(site.env, 'backup', file).exited).toMatchObject({ code: 0 });
  });

  test('a backup of a running server restores whole', async () => {
    expect(await runServer(elsewhere, 'restore', file).exited).toMatchObject({ code: 0 });
    await expectRestored(elsewhere);
  });

  test('neither command replaces a file', async () => {
    for (const command of ['backup', 'restore']) {
      expect(await runServer(site.env, command, file).exited).toMatchObject({
        code: 1,
        output: expect.stringContaining('already exists'),
      });
    }
  });

  test('a backup that was cut short is refused, and leaves nothing', async () => {
    writeFileSync(file, readFileSync(file).subarray(0, 100_000));
    expect(await runServer(elsewhere, 'restore', file).exited).toMatchObject({ code: 1 });
    expect(readdirSync(elsewhere.DATA_DIR)).toEqual([]);
  });
});

(POSTGRES_URL ? test : test.skip)(
  'PostgreSQL restores whole, by the documented commands',
  async () => {
    await startSite('any');
    const file = join(site.folder, 'hockey.dump');
    const { databaseUrl, drop } = await newDatabase();
    execFileSync('pg_dump', ['--format=custom', '--file', file, site.env.DATABASE_URL]);
    execFileSync('pg_restore', ['--no-owner', '--dbname', databaseUrl, file]);
    execFileSync('psql', ['-c', 'update teams set revision = revision + 1000000', databaseUrl]);
    await expectRestored({ DATABASE_URL: databaseUrl });
    await drop();
  },
);
