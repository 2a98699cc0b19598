import {
  fillEmptySlots,
  inSeason,
  LINE_KEYS,
  placePlayer,
  SLOT_KEYS,
  tradeLines,
} from '@hlm/shared';
import fc from 'fast-check';
import { seedSampleTeam } from '../../../apps/api/src/demo/sampleTeam';
import { clientOf } from '../../../apps/api/test/support/client';
import { startStandIn } from '../../../apps/api/test/support/standIn';
import { openDevice, until } from './support/device';

let server, sample, api, devices;
/** Each device's fault, by its token. */
const faults = new Map();
/** The keys of writes, in the order that the server first took them in. */
const arrivals = new Set();
const patches = new Map();

async function openEditor({ email, password }) {
  const { token, user } = await clientOf(server.url).post('/auth/login', { email, password });
  const { syncClient, store } = await openDevice(server.url, { token, user });
  await syncClient.refresh();
  const team = () => store.getState().teams[sample.teamId];
  const slots = () => team().lineConfigs.find(({ id }) => id === sample.lineConfigId)!.slots;
  return {
    syncClient,
    store,
    slots,
    roster: () => inSeason(team().players, sample.seasonId),
    edit(patch) {
      const body = { slots: patch };
      syncClient.edit(sample.teamId, { type: 'updateLineConfig', id: sample.lineConfigId, body });
      patches.set(store.getState().queue.at(-1)!.key, patch);
    },
    /** With `after`, its writes land but their answers are lost. */
    disconnect(drop = 'before') {
      faults.set(`Bearer ${token}`, { drop });
      syncClient.watchTeam(undefined);
    },
    async reconnect() {
      await syncClient.refresh();
      faults.delete(`Bearer ${token}`);
      syncClient.watchTeam(sample.teamId);
      await syncClient.refresh();
    },
  };
}

const serverSlots = async () => (await api.get(`/line-configs/${sample.lineConfigId}`)).slots;

/** Reconnects in turn. Those who went first must hear of the others' edits through the socket. */
async function converge(order = devices) {
  for (const device of order) await device.reconnect();
  const { revision } = await api.get(`/teams/${sample.teamId}/snapshot`);
  for (const { store } of devices) {
    await until(() => store.getState().confirmed[sample.teamId].revision === revision);
    expect(store.getState()).toMatchObject({ queue: [], refused: [] });
  }
}

async function startAfresh() {
  await api.patch(`/line-configs/${sample.lineConfigId}`, { slots: sample.slots });
  await converge();
  arrivals.clear();
}

beforeAll(async () => {
  server = await startStandIn();
  sample = await seedSampleTeam(server.url);
  api = clientOf(server.url, sample.coach.token);
  server.switchboard.set(({ headers }) => {
    const fault = faults.get(headers.authorization);
    const key = headers['idempotency-key'];
    if (key && fault?.drop !== 'before') arrivals.add(key);
    return fault;
  });
  devices = await Promise.all([sample.coach, sample.assistant, sample.coach].map(openEditor));
});

afterAll(async () => {
  for (const { syncClient } of devices) await syncClient.close();
  await server.close();
});

test('two offline devices place the same player differently, and each edit of their own stands', async () => {
  await startAfresh();
  const [first, second] = devices;
  const { F1C, D1L, D1R } = sample.slots;
  first.edit({ F3C: null, F4C: null });
  await converge();

  first.disconnect();
  second.disconnect();
  first.edit(placePlayer(first.slots(), F1C, 'F3C'));
  first.edit(placePlayer(first.slots(), sample.slots.G2, null));
  second.edit(placePlayer(second.slots(), F1C, 'F4C'));
  second.edit(placePlayer(second.slots(), D1L, 'D1R'));
  await converge();

  const expected = {
    ...sample.slots,
    F1C: null,
    F3C: null,
    F4C: F1C,
    G2: null,
    D1L: D1R,
    D1R: D1L,
  };
  expect([first.slots(), second.slots(), await serverSlots()]).toEqual([
    expected,
    expected,
    expected,
  ]);
});

/** The rule stated afresh: a slot holds its last write, unless that player was placed again later. */
function lastWritesWin(writes) {
  const lastWith = (isMatch) => writes.findLastIndex(isMatch);
  return Object.fromEntries(
    SLOT_KEYS.map((slot) => {
      const written = lastWith((patch) => slot in patch);
      const playerId = writes[written][slot];
      const placed = lastWith((patch) => Object.values(patch).includes(playerId));
      return [slot, placed > written ? null : playerId];
    }),
  );
}

const typed = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), device: fc.nat(2), ...fields });
const line = fc.constantFrom(...LINE_KEYS);
// Few players and slots, so that devices often contend for the same ones.
const target = fc.option(fc.constantFrom(...SLOT_KEYS.slice(0, 6)));
const step = fc.oneof(
  { weight: 8, arbitrary: typed('place', { player: fc.nat(5), target }) },
  { weight: 2, arbitrary: typed('disconnect', { drop: fc.constantFrom('before', 'after') }) },
  typed('trade', { one: line, other: line }),
  typed('fill'),
  typed('reconnect'),
);

async function play({ type, device: index, ...given }) {
  const device = devices[index];
  if (type === 'disconnect') return device.disconnect(given.drop);
  if (type === 'reconnect') return device.reconnect();
  const slots = device.slots();
  const playerId = sample.slots[SLOT_KEYS[given.player]];
  if (type === 'place') device.edit(placePlayer(slots, playerId, given.target));
  if (type === 'trade') device.edit(tradeLines(slots, given.one, given.other));
  if (type === 'fill') device.edit(fillEmptySlots(slots, device.roster()));
  await device.syncClient.refresh();
}

test('three devices that edit at random end with the same lines, the last write winning per slot', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 24 }),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      async (steps, order) => {
        await startAfresh();
        for (const next of steps) await play(next);
        await converge(order.map((index) => devices[index]));

        const expected = lastWritesWin([
          sample.slots,
          ...[...arrivals].map((key) => patches.get(key)),
        ]);
        const placed = Object.values(expected).filter(Boolean);
        expect(new Set(placed).size).toBe(placed.length);
        expect(await serverSlots()).toEqual(expected);
        for (const device of devices) expect(device.slots()).toEqual(expected);
      },
    ),
    { seed: 20260101, numRuns: 30 },
  ));
