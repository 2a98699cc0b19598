import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { changeSetSchema, teamDataSchema } from '@hlm/shared';
import { z } from 'zod';
import { seedSampleTeam } from '../../../apps/api/src/demo/sampleTeam';
import { clientOf } from '../../../apps/api/test/support/client';
import { startStandIn } from '../../../apps/api/test/support/standIn';
import { ENDED_AT, GAME, newTeam, PLAYER } from '../../../apps/api/test/support/team';
import { createHttp, Unreachable } from '../src';
import { openDevice, until, type Device } from './support/device';

let server, sample, api, device: Device;

async function launch(options = {}) {
  device?.kill();
  device = await openDevice(server.url, sample.coach, options);
  await sync();
}

beforeEach(async () => {
  server = await startStandIn();
  sample = await seedSampleTeam(server.url);
  api = clientOf(server.url, sample.coach.token);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(async () => {
  device?.kill();
  await server.close();
  jest.restoreAllMocks();
});

const sync = () => device.syncClient.refresh();
const edit = (write, teamId = sample.teamId) => device.syncClient.edit(teamId, write);
const noteOnGoalie = (notes) => ({ type: 'updatePlayer', id: sample.slots.G1, body: { notes } });
const goalie = () =>
  device.state().teams[sample.teamId].players.find(({ id }) => id === sample.slots.G1)!;

test('a bug in the client is reported as one, and withdrawn once the write has gone', async () => {
  let hasBug = true;
  await launch({
    beforeRequest({ method }) {
      if (hasBug && method) throw new TypeError('x is not a function');
    },
  });
  edit(noteOnGoalie('kept'));
  await sync();
  expect(device.state()).toMatchObject({
    connection: 'online',
    problem: expect.stringMatching(/The app has a fault.*x is not a function/),
    queue: [{}],
  });
  hasBug = false;
  await sync();
  expect(device.state()).toMatchObject({ problem: undefined, queue: [] });
});

test('a write that always gets a 500 holds up no other team and no game', async () => {
  const other = await newTeam(api);
  await launch();
  server.switchboard.set(({ url }) => (url.startsWith('/players/') ? { refuse: 500 } : undefined));
  const gameId = randomUUID();
  edit(noteOnGoalie('stuck'));
  edit({ type: 'updateTeam', id: sample.teamId, body: { name: 'In its turn' } });
  edit({ type: 'createGame', body: { ...GAME, id: gameId, seasonId: sample.seasonId } });
  edit({ type: 'updateTeam', id: other.id, body: { name: 'Not held up' } }, other.id);
  await sync();
  expect((await api.get(`/teams/${other.id}`)).name).toBe('Not held up');
  expect((await api.get(`/games/${gameId}`)).id).toBe(gameId);
  expect(device.state()).toMatchObject({
    connection: 'online',
    problem: expect.stringContaining('The server has a fault'),
    queue: [{ write: { type: 'updatePlayer' } }, { write: { type: 'updateTeam' } }],
  });
});

test('writes settle and stay in view while a snapshot that lacks them is on its way', async () => {
  await launch();
  await api.patch(`/teams/${sample.teamId}`, { name: 'Missed' });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  server.switchboard.set(({ url }) =>
    url.endsWith('/snapshot') ? held.then(() => ({ delayAnswerMs: 300 })) : undefined,
  );
  edit(noteOnGoalie('first'));
  await until(() => device.state().queue.length === 0);
  expect(goalie().notes).toBe('first');

  release();
  await sleep(20);
  edit(noteOnGoalie('second'));
  const shown = new Set();
  const stop = device.store.subscribe(() => shown.add(goalie().notes));
  await sync();
  stop();
  expect([...shown]).toEqual(['second']);
  expect(device.state().teams[sample.teamId].team.name).toBe('Missed');
});

test('a team’s snapshot is compressed', async () => {
  const { headers } = await fetch(`${server.url}/teams/${sample.teamId}/snapshot`, {
    headers: { authorization: `Bearer ${sample.coach.token}` },
  });
  expect(headers.get('content-encoding')).toBe('gzip');
});

test('a transfer that is making progress outlasts the limit, and a stalled one does not', async () => {
  const slow = createServer(async ({ url }, response) => {
    response.write('[');
    if (url === '/stalled') return;
    for (let part = 0; part < 25; part++) await sleep(100).then(() => response.write('0,'));
    response.end('0]');
  });
  await new Promise<void>((resolve) => slow.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${(slow.address() as { port: number }).port}`;
  const http = createHttp({ baseUrl, getToken: () => '', onTokenRefused() {}, stallMs: 1500 });
  const [moving, stalled] = await Promise.all(
    ['/moving', '/stalled'].map((url) => http.request(z.int().array(), { url }).catch((e) => e)),
  );
  slow.close().closeAllConnections();
  expect(moving).toHaveLength(26);
  expect(stalled).toBeInstanceOf(Unreachable);
});

describe('when storage is short', () => {
  const sizeOf = (items: Map<string, string>) => [...items.values()].join('').length;
  const stored = (kind) => [...device.items.keys()].filter((key) => key.includes(`/${kind}/`));

  async function launchWithRoomFor(room: number, items = new Map<string, string>()) {
    const beforeSave = (key, text) => {
      if (text && sizeOf(new Map(items).set(key, text)) > room) throw new Error('Quota exceeded');
    };
    await launch({ items, beforeSave });
  }

  test('old seasons give way to an unsent edit, and come back from the server', async () => {
    await launch();
    await launchWithRoomFor(sizeOf(device.items), device.items);
    server.switchboard.set(() => ({ drop: 'before' }));
    edit({
      type: 'createPlayer',
      body: { ...PLAYER, id: randomUUID(), seasonId: sample.seasonId, jersey: 50 },
    });
    await sync();
    expect([device.state().unsaved, stored('old-seasons')]).toEqual([[], []]);

    await launch({ items: device.items });
    const team = () => device.state().teams[sample.teamId];
    expect(team().seasons.map(({ id }) => id)).toEqual([sample.seasonId]);
    expect(team().players.some(({ jersey }) => jersey === 50)).toBe(true);
    server.switchboard.clear();
    await sync();
    expect(team().seasons).toHaveLength(2);
  });

  test('a launch with 30 teams fetches those that changed, and a team’s past when it is opened', async () => {
    const teams = [];
    for (let count = 1; count < 30; count++) {
      const team = await newTeam(api);
      await team.addPlayer(1, { seasonId: await team.addSeason({ label: '2024–25' }) });
      await team.addSession(await team.addGame(), { endedAt: ENDED_AT });
      await team.addGame({ opponent: 'Owls' });
      teams.push(team);
    }
    await launch();
    const room = sizeOf(new Map([...device.items].filter(([key]) => key.includes('/team/')))) + 100;
    await launchWithRoomFor(room);
    expect([stored('team').length, stored('played-games').length]).toEqual([30, 0]);

    const [changed, opened] = teams;
    await changed.addPlayer(2);
    const fetched: string[] = [];
    server.switchboard.set(
      ({ url }) => void (url.endsWith('/snapshot') && fetched.push(url.split('/')[2])),
    );
    await launchWithRoomFor(room, device.items);
    expect(fetched).toEqual([changed.id]);
    const team = () => device.state().teams[opened.id];
    expect(team().games).toMatchObject([{ opponent: 'Owls' }]);
    device.syncClient.watchTeam(opened.id);
    await until(() => team().games.length === 2 && team().seasons.length === 2);
    expect(fetched).toEqual([changed.id, opened.id]);
  });

  test('signing in keeps every team’s current season before any old one, and warns of nothing', async () => {
    for (let count = 0; count < 3; count++) {
      const team = await newTeam(api);
      for (let jersey = 0; jersey < 10; jersey++) await team.addPlayer(jersey);
      await api.patch(`/seasons/${await team.addSeason()}`, { isCurrent: true });
    }
    await launch();
    const teamsOnly = new Map([...device.items].filter(([key]) => key.includes('/team/')));
    await launchWithRoomFor(sizeOf(teamsOnly) + 100);
    expect([stored('team').length, stored('old-seasons'), device.state().unsaved]).toEqual([
      4,
      [],
      [],
    ]);
  });
});

describe('between releases', () => {
  test('app and server ignore fields that they don’t know', async () => {
    const answer = await api.patch(`/players/${sample.slots.G1}`, { notes: 'n', stick: 'wood' });
    const later = { ...answer, removed: { drills: ['d'] }, weather: 'cold' };
    expect(changeSetSchema.parse(later)).toEqual({ ...answer, removed: {} });
    const snapshot = await api.get(`/teams/${sample.teamId}/snapshot`);
    const players = snapshot.players.map((player) => ({ ...player, stick: 'wood' }));
    expect(teamDataSchema.parse({ ...snapshot, players, drills: [] })).toEqual(snapshot);
  });

  test('an app that can’t read the server asks for an update, and keeps its data', async () => {
    await launch();
    const { items } = device;
    await launch({ items, beforeRequest: (config) => (config.transformResponse = () => ({})) });
    edit(noteOnGoalie('kept'));
    await sync();
    expect(device.state()).toMatchObject({
      problem: expect.stringContaining('Update the app'),
      queue: [{}],
      refused: [],
    });
    expect(goalie().notes).toBe('kept');
  });
});

test('a late refusal of an ended sign-in does not stop the one that replaced it', async () => {
  await launch();
  const { token } = sample.coach;
  let answerLate;
  server.switchboard.set(({ headers }) =>
    headers.authorization === 'Bearer ended'
      ? new Promise((resolve) => (answerLate = resolve))
      : undefined,
  );
  sample.coach.token = 'ended';
  edit(noteOnGoalie('Starts'));
  await until(() => answerLate);

  sample.coach.token = token;
  const resumed = device.syncClient.resume();
  answerLate();
  await resumed;

  expect(device.state()).toMatchObject({ connection: 'online', queue: [] });
  expect(device.state().problem).toBeUndefined();
  const { players } = await api.get(`/teams/${sample.teamId}/snapshot`);
  expect(players.find(({ id }) => id === sample.slots.G1).notes).toBe('Starts');
});
