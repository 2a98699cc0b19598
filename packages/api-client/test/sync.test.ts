import { randomUUID } from 'node:crypto';
import { seedSampleTeam } from '../../../apps/api/src/demo/sampleTeam';
import { clientOf } from '../../../apps/api/test/support/client';
import { startStandIn } from '../../../apps/api/test/support/standIn';
import { GAME, PLAYER } from '../../../apps/api/test/support/team';
import { benchOf } from './support/bench';
import { openDevice, until, type Device } from './support/device';

let server, sample, api, device: Device;

async function launch(options = {}) {
  device?.kill();
  device = await openDevice(server.url, sample.coach, options);
  await device.syncClient.refresh();
}

beforeEach(async () => {
  server = await startStandIn();
  sample = await seedSampleTeam(server.url);
  api = clientOf(server.url, sample.assistant.token);
  await launch();
});

afterEach(async () => {
  device.kill();
  await server.close();
});

const team = () => device.state().teams[sample.teamId];
const edit = (write) => device.syncClient.edit(sample.teamId, write);
const sync = () => device.syncClient.refresh();
const failMine = (fault) =>
  server.switchboard.set(({ headers }) =>
    headers.authorization?.endsWith(sample.coach.token) ? fault : undefined,
  );
const noteOn = (id, notes) => ({ type: 'updatePlayer', id, body: { notes } });
const notesOf = (id) => team().players.find((player) => player.id === id)!.notes;

function startGame(gameId = sample.todayGameId) {
  const bench = benchOf(device, sample.teamId, gameId);
  bench.open(sample.slots);
  return { tap: (...actions) => actions.forEach((action) => bench.enter(action)) };
}
const A_MINUTE_IN = { type: 'set', clockMs: 1_140_000 };
const sessions = () => api.get(`/games/${sample.todayGameId}/sessions`);

test('a retry after a lost answer does not overwrite a colleague’s newer edit', async () => {
  failMine({ drop: 'after' });
  edit(noteOn(sample.slots.G1, 'mine'));
  await sync();
  await api.patch(`/players/${sample.slots.G1}`, { notes: 'theirs' });
  server.switchboard.clear();
  await sync();
  expect([device.state().queue, notesOf(sample.slots.G1)]).toEqual([[], 'theirs']);
});

test.each([
  { drop: 'before' },
  { refuse: 408 },
  { refuse: 429 },
  { refuse: 502 },
  { wifiPage: true },
])('%j keeps the queue, across a restart', async (fault) => {
  failMine(fault);
  edit(noteOn(sample.slots.G1, 'kept'));
  await sync();
  await launch({ items: device.items });
  expect(device.state()).toMatchObject({ connection: 'offline', refused: [] });
  expect(notesOf(sample.slots.G1)).toBe('kept');
  server.switchboard.clear();
  await sync();
  expect((await api.get(`/players/${sample.slots.G1}`)).notes).toBe('kept');
});

test('a push changes the confirmed copy and leaves pending edits on top', async () => {
  device.syncClient.watchTeam(sample.teamId);
  server.switchboard.set(({ method, headers }) =>
    method === 'PATCH' && headers['idempotency-key'] ? { refuse: 500 } : undefined,
  );
  edit(noteOn(sample.slots.G1, 'pending'));
  await until(async () => {
    await api.patch(`/players/${sample.slots.G1}`, { firstName: 'Pushed' });
    return team().players.some(({ firstName }) => firstName === 'Pushed');
  });
  expect(notesOf(sample.slots.G1)).toBe('pending');
});

const refuseNewPlayers = () =>
  server.switchboard.set(({ url }) => (url.startsWith('/players?') ? { refuse: 422 } : undefined));

test('a refused player is set aside with its dependants, and holds up no game behind it', async () => {
  const id = randomUUID();
  const player = (jersey) => ({
    type: 'createPlayer' as const,
    body: { ...PLAYER, id, seasonId: sample.seasonId, jersey },
  });
  failMine({ drop: 'before' });
  edit(player(50));
  edit({ type: 'updateLineConfig', id: sample.lineConfigId, body: { slots: { F4C: id } } });
  startGame().tap(
    { type: 'change', taps: [{ type: 'on', playerId: id, group: 'F' }] },
    A_MINUTE_IN,
    { type: 'end' },
  );
  await sync();
  refuseNewPlayers();
  await sync();

  const [refused] = device.state().refused;
  expect(refused).toMatchObject({
    write: player(50),
    dependants: [{ write: { type: 'updateLineConfig' } }],
  });
  expect((await sessions())[0].shifts).toHaveLength(7);
  server.switchboard.clear();
  device.syncClient.retryRefused(refused.key, player(51) as never);
  await sync();
  expect((await api.get(`/line-configs/${sample.lineConfigId}`)).slots.F4C).toBe(id);
});

test('a game on new lines that hold a refused player still uploads', async () => {
  const [playerId, lineConfigId, gameId] = [randomUUID(), randomUUID(), randomUUID()];
  const { seasonId, slots } = sample;
  refuseNewPlayers();
  edit({ type: 'createPlayer', body: { ...PLAYER, id: playerId, seasonId, jersey: 50 } });
  edit({
    type: 'createLineConfig',
    body: {
      id: lineConfigId,
      seasonId,
      name: 'New',
      kind: 'game',
      slots: { F1C: playerId, G1: slots.G1 },
    },
  });
  edit({ type: 'createGame', body: { ...GAME, id: gameId, seasonId, lineConfigId } });
  startGame(gameId).tap(A_MINUTE_IN, { type: 'end' });
  await sync();
  expect((await api.get(`/games/${gameId}`)).status).toBe('final');
  expect((await api.get(`/line-configs/${lineConfigId}`)).slots).toMatchObject({
    F1C: null,
    G1: slots.G1,
  });
  expect(device.state().refused).toMatchObject([
    { dependants: [{ write: { body: { slots: { F1C: playerId } } } }] },
  ]);
});

test('discarding a refused game keeps its ice time, and schedules it without the lines that are gone', async () => {
  const gameId = randomUUID();
  await api.delete(`/line-configs/${sample.lineConfigId}`);
  edit({
    type: 'createGame',
    body: { ...GAME, id: gameId, seasonId: sample.seasonId, lineConfigId: sample.lineConfigId },
  });
  const game = startGame(gameId);
  game.tap(A_MINUTE_IN, { type: 'end' });
  await sync();
  expect(device.statusOf(gameId).state).toBe('refused');
  device.syncClient.discardRefused(device.state().refused[0].key);
  await sync();
  expect(await api.get(`/games/${gameId}`)).toMatchObject({ status: 'final', lineConfigId: null });
});

test('signing out clears the cache, and keeps the queue and unsent games for that account only', async () => {
  await device.syncClient.loadLog(sample.teamId, sample.finishedGameId);
  failMine({ drop: 'before' });
  edit(noteOn(sample.slots.G1, 'unsent'));
  const game = startGame();
  game.tap(A_MINUTE_IN);
  await device.syncClient.close('cache');
  expect([...device.items.keys()].map((key) => key.split('/').slice(3).join('/')).sort()).toEqual([
    'clock',
    'email',
    `entries/${sample.todayGameId}/00000`,
    'kept-seasons',
    `log/${sample.todayGameId}`,
    'outbox',
  ]);

  const other = await openDevice(server.url, sample.assistant, { items: device.items });
  expect(other.state()).toMatchObject({ queue: [], logs: {} });
  other.kill();
  server.switchboard.clear();
  await launch({ items: device.items });
  expect([notesOf(sample.slots.G1), (await sessions()).length]).toEqual(['unsent', 1]);
});

test('a fetch under way at sign-out leaves nothing on the device', async () => {
  await api.patch(`/players/${sample.slots.G1}`, { notes: 'new' });
  let closing;
  server.switchboard.set(
    ({ url }) =>
      void (url.endsWith('/snapshot') && (closing = device.syncClient.close('everything'))),
  );
  await sync();
  await closing;
  expect([...device.items.keys()]).toEqual([]);
});

test('a failed save is reported, the edit still reaches the server, and the save is tried again', async () => {
  let isFull = false;
  await launch({
    beforeSave() {
      if (isFull) throw new Error('Disk full');
    },
  });
  isFull = true;
  edit(noteOn(sample.slots.G1, 'sent anyway'));
  await sync();
  expect(device.state().unsaved).toContain('outbox');
  expect((await api.get(`/players/${sample.slots.G1}`)).notes).toBe('sent anyway');
  isFull = false;
  await sync();
  await until(() => device.state().unsaved.length === 0);
  await device.syncClient.close();
  expect([...device.items.values()].join()).toContain('sent anyway');
});
