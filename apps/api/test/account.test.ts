import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import Libsql from 'libsql';
import { SOCKET_CLOSE } from '@hlm/shared';
import { beginErasingAccount } from '../src/services/accounts/account';
import { purgeExpired } from '../src/services/housekeeping';
import { DAY_MS } from '../src/time';
import { signUp } from './support/client';
import { fullTeam } from './support/routes';
import { follow } from './support/socket';
import { startStandIn } from './support/standIn';
import { newTeam, refusal } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();

const filesIn = (dataDir) =>
  readdirSync(dataDir)
    .map((name) => readFileSync(join(dataDir, name), 'latin1'))
    .join();

test('a new name reaches each of the coach’s teams as a change set', async () => {
  const coach = await server.signUp('Sam');
  const teams = [await newTeam(coach), await newTeam(coach)];
  const sockets = [await follow(coach, teams[0].id), await follow(coach, teams[1].id)];
  await coach.patch('/account', { displayName: ' Sam  Rivera ' });
  for (const { next } of sockets) {
    expect(await next()).toMatchObject({
      revision: 2,
      changed: { memberships: [{ userId: coach.id, displayName: 'Sam Rivera' }] },
    });
  }
  const { author } = await coach.patch(`/teams/${teams[0].id}`, { name: 'Lynx' });
  expect(author).toEqual({ id: coach.id, displayName: 'Sam Rivera' });
});

test('the push token is stored, kept and cleared', async () => {
  const coach = await server.signUp();
  await coach.patch('/account', { pushToken: 'local' });
  expect((await coach.patch('/account', {})).pushToken).toBe('local');
  expect((await coach.patch('/account', { pushToken: null })).pushToken).toBeNull();
});

test('an account lists its own purchases', async () => {
  const [buyer, other] = [await server.signUp(), await server.signUp()];
  const purchase = {
    id: 'receipt-1',
    userId: buyer.id,
    productId: 'season-pass',
    purchasedAt: '2026-09-01T00:00:00.000Z',
  };
  await server.context.storage.db.insertInto('purchases').values(purchase).execute();
  expect((await buyer.get('/account')).purchases).toEqual([purchase]);
  expect((await other.get('/account')).purchases).toEqual([]);
  await buyer.delete('/account');
  expect(await server.dump()).not.toContain('season-pass');
});

test('deleting an account removes the person, and the teams they own with all their data', async () => {
  const owned = await fullTeam(server.url);
  const { owner, staff } = owned;
  await owner.patch('/account', { displayName: 'Quentin Unique' });
  const deletedEarlier = await newTeam(owner);
  await owner.delete(`/teams/${deletedEarlier.id}`, undefined, { 'idempotency-key': 'k' });
  const helped = await newTeam(staff);
  await owner.post('/invites/redeem', { code: (await helped.invite()).code });
  await server.anonymous.post('/auth/code/request', { email: owner.email });
  const [ownSocket, onOwned, onHelped] = [
    await follow(owner, helped.id),
    await follow(staff, owned.id),
    await follow(staff, helped.id),
  ];

  expect(await owner.delete('/account')).toEqual({});

  expect(await ownSocket.closed).toBe(SOCKET_CLOSE.signedOut);
  expect(await onOwned.closed).toBe(SOCKET_CLOSE.notMember);
  expect((await onHelped.next()).removed.memberships).toHaveLength(1);
  expect(await staff.get('/teams')).toMatchObject([{ id: helped.id }]);
  const stored = await server.dump();
  const traces = [owner.id, owner.email, 'Quentin', owned.id, owned.playerId, deletedEarlier.id];
  for (const trace of traces) expect(stored).not.toContain(trace);
  await server.signUp('Quentin', owner.email);
});

test('only an account that was deleted is said to be', async () => {
  const [leaver, stayer] = [await server.signUp(), await server.signUp()];
  await leaver.delete('/account');
  const fateOf = async (id) => (await server.anonymous.get(`/accounts/${id}/deleted`)).deleted;
  expect(await Promise.all([leaver.id, stayer.id, randomUUID()].map(fateOf))).toEqual([
    true,
    false,
    false,
  ]);
});

test('deleting an account takes no team that the coach did not agree to', async () => {
  const handed = await newTeam(await server.signUp());
  const coach = await handed.addStaff();
  const named = await newTeam(coach);
  await handed.owner.patch(`/memberships/${coach.membershipId}`, { role: 'owner' });

  for (const agreed of ['', named.id]) {
    expect(await coach.send('DELETE', `/account?ownedTeamIds=${agreed}`)).toMatchObject(
      refusal(409, 'You now own Wolves U14 too, so nothing was deleted'),
    );
  }
  expect(await coach.get('/teams')).toHaveLength(2);
  await coach.delete(`/account?ownedTeamIds=${named.id},${handed.id}`);
  expect(await handed.owner.get('/teams')).toEqual([]);
});

test.each(['/account', '/memberships/'])(
  'a former owner’s open invites pass to the new one after DELETE %s',
  async (path) => {
    const team = await newTeam(await server.signUp());
    const heir = await team.addStaff();
    const { id, code } = await team.invite();
    await team.owner.patch(`/memberships/${heir.membershipId}`, { role: 'owner' });
    await team.owner.delete(path === '/account' ? path : path + team.id);
    expect(await heir.get(`/invites/${id}`)).toMatchObject({ status: 'open', createdBy: heir.id });
    const newcomer = await server.signUp();
    expect(await newcomer.post('/invites/redeem', { code })).toMatchObject({ teamId: team.id });
  },
);

test('a deleted team is gone at once, and its data after 30 days', async () => {
  const team = await fullTeam(server.url);
  const kept = await fullTeam(server.url);
  const { closed } = await follow(team.staff, team.id);
  await team.owner.delete(`/teams/${team.id}`);

  expect(await closed).toBe(SOCKET_CLOSE.notMember);
  expect(await team.owner.get('/teams')).toEqual([]);
  expect((await team.owner.send('GET', `/players/${team.playerId}`)).status).toBe(404);
  expect((await team.owner.send('PATCH', `/teams/${team.id}`, {})).status).toBe(404);

  server.wait(29 * DAY_MS);
  await purgeExpired(server.context);
  expect(await server.dump()).toContain(team.playerId);
  server.wait(2 * DAY_MS);
  await purgeExpired(server.context);
  const stored = await server.dump();
  expect(stored).not.toContain(team.id);
  expect(stored).not.toContain(team.playerId);
  expect(stored).toContain(kept.playerId);
});

test('an idempotency key is kept for 180 days, and an unused code until it expires', async () => {
  const team = await newTeam(await server.signUp());
  const rename = () => team.owner.patch(`/teams/${team.id}`, {}, { 'idempotency-key': 'old' });
  await rename();
  await server.anonymous.post('/auth/code/request', { email: 'never.came@example.com' });

  server.wait(179 * DAY_MS);
  await purgeExpired(server.context);
  expect((await rename()).repeated).toBe(true);
  expect(await server.dump()).not.toContain('never.came');
  server.wait(2 * DAY_MS);
  await purgeExpired(server.context);
  expect((await rename()).repeated).toBeUndefined();
});

test('deleted names leave no bytes behind in SQLite’s files', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'hockey-'));
  const files = () => filesIn(dataDir);
  const onDisk = await startStandIn({ dataDir });
  try {
    const team = await newTeam(await signUp(onDisk.url, 'Quentin'));
    const playerId = await team.addPlayer(1, { lastName: 'Zzyzx' });
    expect(files()).toContain('Zzyzx');
    await team.owner.delete(`/players/${playerId}`);
    await purgeExpired(onDisk.context);
    expect(files()).not.toContain('Zzyzx');
    await team.owner.delete('/account');
    expect(files()).not.toContain('Quentin');
  } finally {
    await onDisk.close();
    rmSync(dataDir, { recursive: true });
  }
});

test('a backup that is being made delays the erasing of those bytes, and not the server', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'hockey-'));
  const onDisk = await startStandIn({ dataDir });
  const backup = new Libsql(join(dataDir, 'hockey.db'));
  try {
    const coach = await signUp(onDisk.url, 'Quentin');
    backup.exec('begin; select count(*) from users');
    await coach.delete('/account');
    expect(filesIn(dataDir)).toContain('Quentin');
    backup.exec('commit');
    while (filesIn(dataDir).includes('Quentin')) await sleep(50);
  } finally {
    backup.close();
    await onDisk.close();
    rmSync(dataDir, { recursive: true });
  }
});

test('an account is erased in steps, and a server that stopped half way finishes it', async () => {
  const team = await fullTeam(server.url);
  for (let count = 0; count < 10; count++) await team.addSession(await team.addGame());
  const { db } = server.context.storage;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', team.owner.id)
    .executeTakeFirstOrThrow();
  await beginErasingAccount(db, user);
  expect(await server.dump()).not.toContain(team.owner.email);

  const purging = purgeExpired(server.context);
  const seen = new Set<number>();
  while (!seen.has(0)) {
    seen.add(
      (await db.selectFrom('sessions').select('id').where('teamId', '=', team.id).execute()).length,
    );
    await nextTurn();
  }
  await purging;
  expect(seen.size).toBeGreaterThan(2);
  const stored = await server.dump();
  for (const trace of [team.owner.id, team.id, team.sessionId]) expect(stored).not.toContain(trace);
});

test('a deleted season leaves nothing but the ids of its players and games', async () => {
  const team = await fullTeam(server.url);
  const teamCount = async () =>
    (await server.context.storage.db.selectFrom('teams').select('id').execute()).length;
  await purgeExpired(server.context);
  const before = await teamCount();
  await team.owner.delete(`/seasons/${team.seasonId}`);
  const stored = await server.dump(['deletedPlayers', 'deletedGames']);
  for (const trace of [team.seasonId, team.playerId, team.gameId, team.sessionId])
    expect(stored).not.toContain(trace);
  expect(await teamCount()).toBe(before);
  expect((await team.owner.send('GET', `/games/${team.gameId}/log`)).status).toBe(410);
});
