import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { clockAt, entriesOf, recordingsOf, replayAlone, shiftRecordsOf } from '@hlm/shared';
import { playSampleGame } from '../../../apps/api/src/demo/sampleGame';
import { seedSampleTeam } from '../../../apps/api/src/demo/sampleTeam';
import { clientOf } from '../../../apps/api/test/support/client';
import { startStandIn } from '../../../apps/api/test/support/standIn';
import { GAME } from '../../../apps/api/test/support/team';
import { heldAccounts } from '../src';
import { benchOf } from './support/bench';
import { openDevice, type Device } from './support/device';

let server, device: Device;
beforeEach(async () => (server = await startStandIn()));
afterEach(async () => {
  device?.kill();
  await server.close();
});

/** Each was written by a release. They are never edited: later formats migrate them. */
const fixture = (format: number) =>
  new Map<string, string>(
    Object.entries(
      JSON.parse(readFileSync(`${__dirname}/fixtures/device-format-${format}.json`, 'utf8')),
    ),
  );
const formatOne = () => fixture(1);
const keyOf = (items: Map<string, string>, part: string) =>
  [...items.keys()].find((name) => name.includes(part))!;
const HAWKS_RECORDING = '/recording/8e4e7ed3';

function benchAgainst(opponent: string) {
  const [{ team, games, players }] = Object.values(device.state().teams);
  const bench = benchOf(device, team.id, games.find((game) => game.opponent === opponent)!.id);
  const idOf = (jersey) => players.findLast((player) => player.jersey === jersey)!.id;
  return { ...bench, secondsOf: (...jerseys) => jerseys.map((n) => bench.iceSec()[idOf(n)]) };
}

function openOffline(items: Map<string, string>, options = {}) {
  server.switchboard.set(() => ({ drop: 'before' }));
  const id = [...items.keys()][0].split('/')[2];
  return openDevice(
    server.url,
    { token: 'token', user: { id, displayName: 'Sam Rivera' } },
    { items, deviceId: 'tablet', ...options },
  );
}

test.each([1, 2])(
  'a device store of format %i opens whole, and again after that',
  async (format) => {
    const items = fixture(format);
    for (let launch = 0; launch < 2; launch++) {
      device = await openOffline(items);
      const { teams, queue, refused, unreadable } = device.state();
      const [data] = Object.values(teams);
      expect(unreadable).toEqual([]);
      // The players include the one who is set aside.
      expect([data.team.name, data.players.length, data.games.length]).toEqual([
        'Wolves U15',
        42,
        3,
      ]);
      expect(new Set(queue.map(({ write }) => write.type)).size).toBe(15);
      expect(refused).toMatchObject([{ reason: 'Number 50 is already taken', dependants: [{}] }]);

      const hawks = benchAgainst('Hawks');
      expect([hawks.game().status, device.statusOf(hawks.game().id).state]).toEqual([
        'final',
        'onDevice',
      ]);
      expect(hawks.secondsOf(9, 11, 30)).toEqual([5, 115, 120]);

      const log = benchAgainst('Bears').log();
      const [corrected, resumed] = recordingsOf(log);
      const shifts = new Map(
        shiftRecordsOf(replayAlone(log, corrected.sessionId)!).map((shift) => [
          shift.id.slice(0, 8),
          shift,
        ]),
      );
      expect([shifts.get('00000001')?.startClockMs, shifts.has('00000004')]).toEqual([
        1_199_000,
        false,
      ]);
      expect(resumed.opening.upload).toMatchObject({
        continues: corrected.sessionId,
        endedAt: null,
      });
      await device.syncClient.close();
    }
    expect([...items.keys()].filter((key) => /\/(recording\/|shift)/.test(key))).toEqual([]);
  },
);

test('a device store of format 3 opens whole', async () => {
  device = await openOffline(fixture(3));
  const { teams, queue, unreadable } = device.state();
  const [{ games, lineConfigs }] = Object.values(teams);
  expect([unreadable, queue.map(({ write }) => write.type)]).toEqual([
    [],
    ['updateLineConfig', 'updateGame'],
  ]);
  expect(lineConfigs.flatMap(({ spareSpots }) => Object.values(spareSpots))).toHaveLength(1);
  expect(games.flatMap(({ callUps }) => Object.values(callUps))).toEqual([{ jersey: 77 }]);
  const hawks = benchAgainst('Hawks');
  expect([hawks.game().status, device.statusOf(hawks.game().id).state]).toEqual([
    'final',
    'onDevice',
  ]);
  expect(hawks.secondsOf(17, 9, 11, 30)).toEqual([55, 60, 60, 120]);
});

test('a format 1 correction left by a sign-out is sent once its game has been fetched', async () => {
  const { coach, teamId, finishedGameId: gameId } = await seedSampleTeam(server.url);
  const shifts = async () =>
    (await clientOf(server.url, coach.token).get(`/games/${gameId}/sessions`))[0].shifts;
  const [{ id, sessionId }, ...rest] = await shifts();
  const write = { type: 'deleteShift', gameId, sessionId, id };
  const queue = [{ key: randomUUID(), teamId, at: new Date().toISOString(), write }];
  const outbox = JSON.stringify({ format: 1, value: { queue, refused: [] } });
  const items = new Map([[`hlm/user/${coach.user.id}/outbox`, outbox]]);
  await (await openOffline(items)).syncClient.close();
  server.switchboard.clear();
  device = await openDevice(server.url, coach, { items });
  await device.syncClient.refresh();
  expect(await shifts()).toEqual(rest);
  expect(keyOf(items, '/format1/')).toBeUndefined();
});

test('listing the accounts on a device leaves a format 1 queue as it is', async () => {
  const items = formatOne();
  const accounts = await heldAccounts({
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
    removeItem: async (key) => void items.delete(key),
  }).list();
  expect([accounts.length, items]).toEqual([1, formatOne()]);
});

test('a format 1 game that was running and unsent runs on', async () => {
  const items = formatOne();
  const key = keyOf(items, HAWKS_RECORDING);
  const stored = JSON.parse(items.get(key)!);
  const taps = stored.value.recording.taps.splice(2);
  let wallMs = taps[0].at + 10_000;
  device = await openOffline(items.set(key, JSON.stringify(stored)), { wallClock: () => wallMs });
  const hawks = benchAgainst('Hawks');
  expect(clockAt(hawks.replay()!, wallMs)).toMatchObject({ running: true, clockMs: 1_170_000 });
  hawks.line('F1');
  wallMs += 15_000;
  hawks.enter({ type: 'end' });
  expect(hawks.secondsOf(9, 11, 30)).toEqual([25, 20, 45]);
});

test('format 1 values stay until their logs are saved, and a recording that was set aside is read', async () => {
  const items = formatOne();
  const key = keyOf(items, HAWKS_RECORDING);
  items.set(key.replace('/recording/', '/unreadable/17/recording/'), items.get(key)!).delete(key);
  const before = [...items.keys()];
  const beforeSave = (_key, text) => {
    if (text) throw new Error('Disk full');
  };
  device = await openOffline(items, { beforeSave });
  await device.syncClient.close();
  expect([...items.keys()]).toEqual(before);
  device = await openOffline(items);
  expect(benchAgainst('Hawks').secondsOf(11)).toEqual([115]);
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
  expect(benchAgainst('Hawks').secondsOf(11)).toEqual([115]);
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

test('after 300 games a device holds under 4 MB, no key holds 1.5 MB, and old summaries open', async () => {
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

  const [data] = Object.values(device.state().teams);
  const lineup = { slots, units: {}, players: {} };
  const plan = { format: data.team.lastFormat, lineup, absentIds: [], startsAtMs: Date.now() };
  const played = playSampleGame({ ...plan, userId: device.userId });
  for (const gameId of gameIds) {
    const entries = JSON.parse(JSON.stringify(played).replaceAll(played[0].id, randomUUID()));
    device.syncClient.addEntries(teamId, benchOf(device, teamId, gameId).game(), entries);
    await device.syncClient.refresh();
  }
  for (const gameId of gameIds.filter((_, index) => index % 10 === 0)) {
    await device.syncClient.loadLog(teamId, gameId);
    expect(entriesOf(device.logOf(gameId))).toHaveLength(played.length);
  }
  await device.syncClient.close();
  const sizes = [...device.items].map(([key, text]) => Buffer.byteLength(key + text));
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(4_000_000);
  expect(Math.max(...sizes)).toBeLessThan(1_500_000);
  expect(device.items.get(keyOf(device.items, '/team/'))).toContain(gameIds.at(-1));
}, 600_000);
