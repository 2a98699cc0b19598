import { execFileSync } from 'node:child_process';
import { chmodSync, cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_COACH, seedSampleTeam } from '../../src/demo/sampleTeam';
import { clientOf } from '../support/client';
import { newDatabase, POSTGRES_URL } from '../support/database';
import { newSite, runServer } from '../support/serverProcess';

const SAYS_WHAT_TO_RECHECK = { code: 0, output: expect.stringMatching(/password.*\n.*staff/) };

let site, sample, coach, backedUp, invite;

async function readAll(client) {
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
  invite = await coach.post('/invites', { teamId: sample.teamId, role: 'editor' });
  backedUp = await readAll(coach);
}
afterEach(() => site.clear());

async function expectRestored(changes) {
  const lost = await coach.delete(`/games/${sample.finishedGameId}`);
  const { url } = await site.start(changes);
  const device = clientOf(url, sample.coach.token);
  expect((await device.send('GET', '/teams')).status).toBe(401);
  expect(await device.get(`/accounts/${sample.coach.user.id}/deleted`)).toEqual({ deleted: false });
  const { token } = await device.post('/auth/login', SAMPLE_COACH);
  expect((await clientOf(url, token).get(`/invites/${invite.id}`)).status).toBe('revoked');
  const restored = await readAll(clientOf(url, token));
  const team = { ...backedUp.team, staffUnconfirmed: true };
  expect({ ...restored, revision: 0 }).toEqual({ ...backedUp, team, revision: 0 });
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
    chmodSync(file, 0o644);
    expect(await runServer(elsewhere, 'restore', file).exited).toMatchObject(SAYS_WHAT_TO_RECHECK);
    expect(statSync(join(elsewhere.DATA_DIR, 'hockey.db')).mode & 0o777).toBe(0o600);
    await expectRestored(elsewhere);
  });

  test('a file that was put back by hand is finished by after-restore', async () => {
    expect(await runServer(elsewhere, 'after-restore').exited).toMatchObject({ code: 1 });
    cpSync(file, join(elsewhere.DATA_DIR, 'hockey.db'));
    expect(await runServer(elsewhere, 'after-restore').exited).toMatchObject(SAYS_WHAT_TO_RECHECK);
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
    expect(await runServer({ DATABASE_URL: databaseUrl }, 'after-restore').exited).toMatchObject(
      SAYS_WHAT_TO_RECHECK,
    );
    await expectRestored({ DATABASE_URL: databaseUrl });
    await drop();
  },
);
