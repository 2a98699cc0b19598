import { randomUUID } from 'node:crypto';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from '../src/commands';
import { isKnownDevice } from '../src/services/accounts/knownDevices';
import { readSettings } from '../src/settings';
import { clientOf, PASSWORD, signUp } from './support/client';
import { dump, newDatabase, POSTGRES_URL } from './support/database';
import { startStandIn } from './support/standIn';
import { newTeam, refusal } from './support/team';

let folder, settings, server, databases, team, owner, assistant;

const backupFile = () => join(folder, 'backup');
const anyone = () => clientOf(server.url);
const login = ({ email }, fields = {}) =>
  anyone().send('POST', '/auth/login', { email, password: PASSWORD, ...fields });
const signedIn = async (person, fields?) =>
  clientOf(server.url, (await login(person, fields)).body.token);

async function emailedCode({ email }) {
  await anyone().post('/auth/code/request', { email });
  return server.codes.get(email);
}

async function switchToNewDatabase() {
  databases.push(await newDatabase());
  const { databaseUrl } = databases.at(-1);
  settings = readSettings({ PORT: '0', DATA_DIR: join(folder, 'data'), DATABASE_URL: databaseUrl });
}

async function backUp() {
  rmSync(backupFile(), { force: true });
  if (!settings.databaseUrl) return runCommand(settings, ['backup', backupFile()]);
  return execFileSync('pg_dump', ['--format=custom', '--file', backupFile(), settings.databaseUrl]);
}

/** By the documented steps. Resolves to what the operator is told. */
async function restore(replaced: 'kept' | 'lost') {
  await server.close();
  const old = settings.databaseUrl;
  await switchToNewDatabase();
  let args = ['restore', backupFile()];
  if (old) {
    execFileSync('pg_restore', ['--no-owner', '--dbname', settings.databaseUrl, backupFile()]);
    args = replaced === 'kept' ? ['after-restore', old] : ['after-restore'];
  } else if (replaced === 'kept') renameSync(settings.dataDir, `${settings.dataDir}.old`);
  else rmSync(settings.dataDir, { recursive: true });
  const told = await runCommand(settings, args);
  server = await startStandIn(settings);
  return told;
}

beforeEach(async () => {
  [folder, databases] = [mkdtempSync(join(tmpdir(), 'hockey-')), []];
  await switchToNewDatabase();
  server = await startStandIn(settings);
  owner = await signUp(server.url, 'Quentin');
  team = await newTeam(owner);
  assistant = await team.addStaff();
  await backUp();
});
afterEach(async () => {
  await server.close();
  for (const { drop } of databases) await drop();
  rmSync(folder, { recursive: true });
});

describe('with the replaced database at hand', () => {
  test('a changed password stays changed, and removed staff stay out', async () => {
    await owner.patch('/account', { password: 'new secret', currentPassword: PASSWORD });
    await owner.delete(`/memberships/${assistant.membershipId}`);
    expect(await restore('kept')).toContain('are carried over');

    expect((await login(owner)).status).toBe(401);
    expect(await (await signedIn(owner, { password: 'new secret' })).get('/teams')).toHaveLength(1);
    expect(await (await signedIn(assistant)).get('/teams')).toEqual([]);
  });

  test('a deleted account stays deleted, with its teams, though its address has a new one', async () => {
    await owner.delete('/account');
    await signUp(server.url, 'Sam', owner.email);
    await restore('kept');

    expect(await anyone().get(`/accounts/${owner.id}/deleted`)).toEqual({ deleted: true });
    expect(await (await signedIn(owner)).get('/teams')).toEqual([]);
    const stored = await dump(server.context.storage.db);
    for (const trace of [owner.id, 'Quentin', team.id]) expect(stored).not.toContain(trace);
  });

  test('a team that was handed to a newcomer outlives its founder’s account', async () => {
    const heir = await team.addStaff();
    await owner.patch(`/memberships/${assistant.membershipId}`, { role: 'viewer' });
    await owner.patch(`/memberships/${heir.membershipId}`, { role: 'owner' });
    await owner.delete('/account');
    await restore('kept');

    expect(await (await signedIn(heir)).get(`/memberships?teamId=${team.id}`)).toMatchObject([
      { userId: assistant.id, role: 'viewer' },
      { userId: heir.id, role: 'owner' },
    ]);
  });

  test('a team that was deleted by mistake is back', async () => {
    await owner.delete(`/teams/${team.id}`);
    await restore('kept');
    expect(await (await signedIn(assistant)).get('/teams')).toMatchObject([{ id: team.id }]);
  });

  test('a known device stays known', async () => {
    const deviceKey = randomUUID();
    await login(owner, { deviceKey });
    await restore('kept');
    const { db } = server.context.storage;
    expect(await isKnownDevice(db, { email: owner.email, deviceKey })).toBe(true);
  });
});

describe('with the replaced database lost', () => {
  test('the first password sign-in needs an emailed code, and later ones don’t', async () => {
    expect(await restore('lost')).toContain('as they were at the backup');
    expect(await login(owner)).toMatchObject(refusal(403, /emailed code/, 'code'));

    const code = await emailedCode(owner);
    const wrong = code === '000000' ? '111111' : '000000';
    expect(await login(owner, { code: wrong })).toMatchObject(
      refusal(401, /code is wrong/, 'code'),
    );
    expect((await login(owner, { code, password: 'a guess' })).status).toBe(401);
    expect((await login(owner, { code })).status).toBe(200);
    expect((await login(owner)).status).toBe(200);
  });

  test('a code alone doesn’t put the old password back in force, but a new password is', async () => {
    const byCode = async () => {
      const input = { email: owner.email, code: await emailedCode(owner) };
      return clientOf(server.url, (await anyone().post('/auth/code/verify', input)).token);
    };
    await (await byCode()).patch('/account', { password: PASSWORD });
    await backUp();
    await restore('lost');

    const device = await byCode();
    expect((await login(owner)).status).toBe(403);
    await device.patch('/account', { password: 'new secret' });
    expect((await login(owner, { password: 'new secret' })).status).toBe(200);
  });

  test('a server with no mail takes the password alone', async () => {
    await restore('lost');
    server.context.mailer.delivery = 'console';
    expect((await login(owner)).status).toBe(200);
  });

  test('the owner is asked to confirm the staff, until they have', async () => {
    await restore('lost');
    const device = await signedIn(owner, { code: await emailedCode(owner) });
    expect(await device.get('/teams')).toMatchObject([{ staffUnconfirmed: true }]);
    await device.post(`/teams/${team.id}/confirm-staff`);
    expect(await device.get('/teams')).toMatchObject([{ staffUnconfirmed: false }]);
  });
});

(POSTGRES_URL ? describe.skip : describe)('SQLite’s data.old', () => {
  test('is passed over when an earlier restore left it', async () => {
    await restore('kept');
    const device = await signedIn(owner);
    await device.patch('/account', { password: 'new secret', currentPassword: PASSWORD });
    await backUp();
    expect(await restore('lost')).toContain('older than the backup');
    expect((await login(owner)).status).toBe(401);
  });

  test('stops the restore if it was named and can’t be read', async () => {
    const broken = mkdtempSync(join(folder, 'broken-'));
    writeFileSync(join(broken, 'hockey.db'), 'not a database');
    const elsewhere = { ...settings, dataDir: join(folder, 'restored') };
    await expect(runCommand(elsewhere, ['restore', backupFile(), broken])).rejects.toThrow(
      'can’t be used',
    );
    expect(readdirSync(elsewhere.dataDir)).toEqual([]);
  });
});
