import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { SOCKET_CLOSE } from '@hlm/shared';
import { clientOf, signUp } from '../support/client';
import { iceSecOf, playPeriod, recorder } from '../support/recorder';
import { newSite, ROOT } from '../support/serverProcess';
import { follow } from '../support/socket';
import { newTeam, PLAYER, statusesOf } from '../support/team';

const PGDATA = process.env.TEST_PGDATA;

const postgres = (...args) =>
  promisify(execFile)(join(ROOT, '.ci/postgres-ctl'), ['pg_ctl', '-D', PGDATA, ...args]);

async function eventually(check) {
  for (let tries = 0; ; tries++) {
    try {
      return await check();
    } catch (error) {
      if (tries === 200) throw error;
      await sleep(100);
    }
  }
}

(PGDATA ? describe : describe.skip)('instances on one PostgreSQL', () => {
  let site, first, second, team;
  const onSecond = ({ token }) => clientOf(second.url, token);

  // Each test also shows that they can start at the same moment on an empty database.
  beforeEach(async () => {
    site = await newSite();
    [first, second] = await Promise.all([site.start(), site.start(), site.start()]);
    team = await newTeam(await signUp(first.url));
  });
  afterEach(() => site.clear());

  test('writes through both reach a socket on either, in order', async () => {
    const clients = [team.owner, onSecond(team.owner)];
    const sockets = await Promise.all(clients.map((client) => follow(client, team.id)));
    const save = (client, jersey) =>
      client.send('POST', '/players', {
        id: randomUUID(),
        seasonId: team.seasonId,
        jersey,
        ...PLAYER,
      });
    const races = await Promise.all(
      Array.from({ length: 40 }, (_, jersey) => Promise.all(clients.map((by) => save(by, jersey)))),
    );
    for (const race of races) expect(statusesOf(race)).toEqual([201, 409]);
    const written = races
      .flatMap((race) => race.filter(({ status }) => status === 201).map(({ body }) => body))
      .sort((a, b) => a.revision - b.revision);
    for (const { next } of sockets) {
      for (const changeSet of written) expect(await next()).toEqual(changeSet);
    }
  });

  test('a game tapped through both is one log, and each tap reaches a socket in one push', async () => {
    const clients = [team.owner, onSecond(team.owner)];
    const [ana, ben, gameId] = [
      await team.addPlayer(9),
      await team.addPlayer(4),
      await team.addGame(),
    ];
    const device = playPeriod(recorder(team.owner, { gameId, slots: { F1C: ana, F2C: ben } }));
    const { next } = await follow(clients[1], team.id);
    for (const [index, entry] of device.entries().entries()) {
      await device.upload([entry], clients[index % 2]);
      expect((await next()).entries).toEqual({ gameId, added: [entry] });
    }

    const entryId = device.entries()[2].id;
    for (let second = 1; second <= 200; second++)
      device.enter(600 + second, { type: 'retime', moves: [{ entryId, earlierMs: second * 200 }] });
    const mends = device.entries().slice(-200);
    const parts = [mends.slice(0, 120), mends.slice(80), mends.slice(60, 140), mends];
    const answers = await Promise.all(
      parts.map((part, index) => device.upload(part, clients[index % 2])),
    );
    expect(statusesOf(answers)).toEqual([200, 200, 200, 200]);
    for (const { body } of answers.sort((a, b) => a.body.revision - b.body.revision))
      expect(await next()).toEqual(body);
    for (const client of clients) {
      expect((await client.get(`/games/${gameId}/log`)).entries).toEqual(device.entries());
      expect(iceSecOf(await client.get(`/games/${gameId}`))).toEqual({ [ana]: 380, [ben]: 220 });
    }
  });

  test('sign-out, removal and team deletion through one close sockets on the other', async () => {
    const [leaving, removed] = [await team.addStaff(), await team.addStaff()];
    const sockets = await Promise.all(
      [leaving, removed, team.owner].map((coach) => follow(onSecond(coach), team.id)),
    );
    await leaving.post('/auth/logout');
    expect(await sockets[0].closed).toBe(SOCKET_CLOSE.signedOut);
    await team.owner.delete(`/memberships/${removed.membershipId}`);
    expect(await sockets[1].closed).toBe(SOCKET_CLOSE.notMember);
    await team.owner.delete(`/teams/${team.id}`);
    expect(await sockets[2].closed).toBe(SOCKET_CLOSE.notMember);
  });

  test.each(['fast', 'immediate'])('both recover from a database restart (%s)', async (mode) => {
    const clients = [team.owner, onSecond(team.owner)];
    const path = `/teams/${team.id}`;
    const before = await follow(clients[1], team.id);
    let acknowledged = 0;
    const writers = [...clients, ...clients].map(async (client) => {
      for (;;) {
        const { status, body } = await client.send('PATCH', path, { name: 'Busy' });
        if (status !== 200) return status;
        acknowledged = Math.max(acknowledged, body.revision);
      }
    });
    await before.next();

    await postgres('stop', '-m', mode);
    try {
      expect(await Promise.all(writers)).toEqual([500, 500, 500, 500]);
      for (const client of clients) expect((await client.send('GET', '/health')).status).toBe(503);
      expect(await before.closed).toBe(1013);
    } finally {
      await postgres('start', '-l', join(PGDATA, '../log'));
    }

    for (const [writer, reader] of [clients, [...clients].reverse()]) {
      await eventually(async () => {
        const { next, heartbeat } = await follow(reader, team.id);
        expect(heartbeat.revision).toBeGreaterThanOrEqual(acknowledged);
        const changeSet = await writer.patch(path, { name: 'Back' });
        expect(await next()).toEqual(changeSet);
      });
    }
  });
});
