import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { openRecording, record, STANDARD_FORMAT, stateAt, summarise, totalMs } from '@hlm/shared';
import { seedSampleTeam } from '../../../apps/api/src/demo/sampleTeam';
import { clientOf } from '../../../apps/api/test/support/client';
import { startStandIn } from '../../../apps/api/test/support/standIn';
import { GAME } from '../../../apps/api/test/support/team';
import { openDevice, type Device } from './support/device';

let server, device: Device;
beforeEach(async () => (server = await startStandIn()));
afterEach(async () => {
  device?.kill();
  await server.close();
});

/** Written by the first release. It is never edited: later formats migrate it. */
const formatOne = () =>
  new Map<string, string>(
    Object.entries(JSON.parse(readFileSync(`${__dirname}/fixtures/device-format-1.json`, 'utf8'))),
  );

function openOffline(items: Map<string, string>, options = {}) {
  server.switchboard.set(() => ({ drop: 'before' }));
  const id = [...items.keys()][0].split('/')[2];
  return openDevice(
    server.url,
    { token: 'token', user: { id, displayName: 'Sam Rivera' } },
    { items, ...options },
  );
}

test('a device store of format 1 opens whole', async () => {
  device = await openOffline(formatOne());
  const { teams, queue, refused, recordings, unreadable } = device.state();
  const [data] = Object.values(teams);
  const idOf = (jersey) => data.players.findLast((player) => player.jersey === jersey)!.id;
  expect(unreadable).toEqual([]);
  expect([data.team.name, data.players.length, data.games.length]).toEqual(['Wolves U15', 41, 3]);
  expect(new Set(queue.map(({ write }) => write.type)).size).toBe(18);
  expect(refused).toMatchObject([{ reason: 'Number 50 is already taken', dependants: [{}] }]);

  const { recording } = Object.values(recordings).find((local) => !local.recording.continues)!;
  expect(new Set(recording.taps.map(({ type }) => type)).size).toBe(13);
  const game = stateAt(recording, recording.seenAt);
  expect([9, 11, 30].map((jersey) => totalMs(game, idOf(jersey)))).toEqual([
    5000, 115_000, 120_000,
  ]);

  const finished = data.games.find(({ opponent }) => opponent === 'Bears')!;
  await device.syncClient.loadShifts(data.team.id, finished.id);
  expect(
    device.sessionsOf(finished.id).map((session) => summarise(session, data.players).playedMs),
  ).toEqual([3_600_000, 3_600_000]);
});

test.each([
  ['cut short', (text) => text.slice(0, 200)],
  ['of another shape', () => '{"format":1,"value":{"queue":7}}'],
])('a value %s is set aside and reported, and the rest opens', async (_, damage) => {
  const items = formatOne();
  const key = [...items.keys()].find((name) => name.endsWith('/outbox'))!;
  const damaged = damage(items.get(key));
  device = await openOffline(items.set(key, damaged));
  await device.syncClient.refresh();
  expect(device.state().unreadable).toEqual(['outbox']);
  expect([...items].filter(([, text]) => text === damaged).map(([name]) => name)).toEqual([
    expect.stringMatching(/\/unreadable\/\d+\/outbox$/),
  ]);
  expect(device.state().queue.map(({ write }) => write.type)).toEqual([
    'uploadRecording',
    'uploadRecording',
  ]);
});

test('a value from a later release asks for an update, and nothing is touched', async () => {
  const items = formatOne();
  const key = [...items.keys()].find((name) => name.endsWith('/outbox'))!;
  const before = new Map(items.set(key, items.get(key)!.replace('"format":1', '"format":99')));
  await expect(openOffline(items)).rejects.toThrow('Update the app');
  expect(items).toEqual(before);
});

test('a read that fails is tried again, and one that keeps failing moves nothing', async () => {
  const items = formatOne();
  let failuresLeft = Infinity;
  const beforeRead = (key) => {
    if (key.endsWith('/outbox') && failuresLeft-- > 0) throw new Error('I/O error');
  };
  await expect(openOffline(items, { beforeRead })).rejects.toThrow('I/O error');
  expect(items).toEqual(formatOne());
  failuresLeft = 2;
  device = await openOffline(items, { beforeRead });
  expect(device.state()).toMatchObject({ unreadable: [], refused: [{}] });
});

test('an unreadable value that can’t be copied aside is not overwritten', async () => {
  const items = formatOne();
  const key = [...items.keys()].find((name) => name.endsWith('/outbox'))!;
  const beforeSave = (name) => {
    if (name.includes('unreadable')) throw new Error('Disk full');
  };
  device = await openOffline(items.set(key, '{'), { beforeSave });
  await device.syncClient.refresh();
  expect([items.get(key), device.state().unsaved]).toEqual(['{', ['outbox']]);
});

test('after 300 games a device holds under 4 MB, no key holds 1 MB, and every summary opens', async () => {
  const sample = await seedSampleTeam(server.url);
  const { teamId, seasonId, slots } = sample;
  const api = clientOf(server.url, sample.coach.token);
  const gameIds = Array.from({ length: 300 }, () => randomUUID());
  for (const id of gameIds) {
    await api.post('/line-configs', {
      id,
      seasonId,
      name: 'vs Hawks, Jan 31, 2026',
      kind: 'game',
      slots,
    });
    await api.post('/games', {
      ...GAME,
      id,
      seasonId,
      lineConfigId: id,
      location: 'Northside Arena',
    });
  }
  device = await openDevice(server.url, sample.coach);
  await device.syncClient.refresh();

  const rotation = ['F2', 'D2', 'F3', 'F4', 'D3', 'F1', 'D1'] as const;
  let played = record(
    openRecording({ id: '', gameId: '', deviceId: randomUUID() }, STANDARD_FORMAT, slots, 0),
    { type: 'start' },
    0,
  );
  for (let change = 0; change < 154; change++)
    played = record(played, { type: 'line', line: rotation[change % 7] }, (change + 1) * 7000);
  for (const gameId of gameIds) {
    const recording = { ...played, id: randomUUID(), gameId };
    device.syncClient.beginRecording(
      teamId,
      device.state().teams[teamId].games.find(({ id }) => id === gameId)!,
      recording,
    );
    device.syncClient.saveRecording(recording.id, record(recording, { type: 'end' }, 1_200_000));
    await device.syncClient.refresh();
  }
  for (const gameId of gameIds) {
    await device.syncClient.loadShifts(teamId, gameId);
    expect(device.sessionsOf(gameId)[0].shifts).toHaveLength(402);
  }
  const sizes = [...device.items].map(([key, text]) => Buffer.byteLength(key + text));
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(4_000_000);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
}, 180_000);
