import {
  EMPTY_SLOTS,
  fillEmptySlots,
  inSeason,
  LINE_KEYS,
  lineupPatch,
  ownLinesId,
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
  const slots = (id = sample.lineConfigId) =>
    team().lineConfigs.find((config) => config.id === id)!.slots;
  return {
    syncClient,
    store,
    team,
    slots,
    roster: () => inSeason(team().players, sample.seasonId),
    edit(patch) {
      const body = { slots: patch };
      syncClient.edit(sample.teamId, { type: 'updateLineConfig', id: sample.lineConfigId, body });
      patches.set(store.getState().queue.at(-1)!.key, patch);
    },
    /** As the app saves it, with who it saw. */
    move(patch, id = sample.lineConfigId, fields = {}) {
      const body = { ...lineupPatch(slots(id), patch), ...fields };
      syncClient.edit(sample.teamId, { type: 'updateLineConfig', id, body });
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

async function startAfresh(slots = sample.slots) {
  await api.patch(`/line-configs/${sample.lineConfigId}`, { slots });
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

test('three devices that send plain slots at random end with the same lines, the last write winning per slot', () =>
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

describe('a coach’s waiting edit lands after a colleague’s', () => {
  const swap = (one, other) => (slots) => placePlayer(slots, slots[one], other);
  const trade = (one, other) => (slots) => tradeLines(slots, one, other);
  const remove = (slot) => (slots) => placePlayer(slots, slots[slot], null);
  const put = (slot) => (slots) => placePlayer(slots, sample.slots.F4C, slot);
  const centres = (slots) => {
    const names = {
      [sample.slots.F1C]: 2,
      [sample.slots.F2C]: 5,
      [sample.slots.F3C]: 8,
      [sample.slots.F4C]: 21,
    };
    return ['F1C', 'F2C', 'F3C', 'F4C'].map((slot) => names[slots[slot]] ?? '–').join(' ');
  };

  async function meet(waiting, meanwhile) {
    const [a, b] = devices;
    await startAfresh({ ...sample.slots, F4C: null });
    a.disconnect();
    for (const make of waiting) a.move(make(a.slots()));
    b.move(meanwhile(b.slots()));
    await converge([b, a, devices[2]]);
    for (const device of devices) expect(device.slots()).toEqual(await serverSlots());
    return a.slots();
  }

  test.each([
    ['both swap the first centre', [swap('F1C', 'F2C')], swap('F1C', 'F3C'), '5 2 8 –'],
    ['one removes whom the other swapped', [remove('F1C')], swap('F1C', 'F2C'), '– 5 8 –'],
    ['one swaps whom the other removed', [swap('F1C', 'F2C')], remove('F1C'), '5 2 8 –'],
    ['one swaps whom the other replaced', [swap('F1C', 'F2C')], put('F1C'), '5 21 8 –'],
    ['one swaps and swaps back', [swap('F1C', 'F2C'), swap('F1C', 'F2C')], put('F1C'), '21 5 8 –'],
    ['one replaces whom the other swapped', [put('F1C')], swap('F1C', 'F2C'), '21 5 8 –'],
    ['both take the empty slot', [put('F4C')], swap('F3C', 'F4C'), '2 5 8 21'],
  ])('%s', async (_, waiting, meanwhile, expected) => {
    expect(centres(await meet(waiting, meanwhile))).toBe(expected);
  });

  test.each([
    ['never left the device', 'before', remove('F1C'), '– 5 8 –'],
    ['never left the device', 'before', swap('F1C', 'F3C'), '8 5 2 –'],
    ['never left the device', 'before', put('F2C'), '2 21 8 –'],
    ['landed unanswered', 'after', put('F3C'), '2 5 21 –'],
    ['landed unanswered', 'after', put('F1C'), '21 2 8 –'],
  ])('a move that %s and was undone erases nothing (%#)', async (_, drop, meanwhile, expected) => {
    const [a, b] = devices;
    await startAfresh({ ...sample.slots, F4C: null });
    a.disconnect(drop);
    a.move(swap('F1C', 'F2C')(a.slots()));
    await a.syncClient.refresh();
    a.disconnect();
    a.move(swap('F1C', 'F2C')(a.slots()), sample.lineConfigId, { undo: true });
    await b.reconnect();
    b.move(meanwhile(b.slots()));
    await converge([b, a, devices[2]]);
    expect(centres(await serverSlots())).toBe(expected);
    expect(centres(a.slots())).toBe(expected);
  });

  test('both trade the first line, and all three lines stay whole', async () => {
    const start = { ...sample.slots, F4C: null };
    expect(await meet([trade('F1', 'F2')], trade('F1', 'F3'))).toEqual({
      ...start,
      ...tradeLines(start, 'F1', 'F2'),
    });
  });

  test('both customise one game’s lines, which makes one configuration with both edits', async () => {
    await startAfresh();
    const [a, b] = devices;
    const before = a.team().lineConfigs.map(({ id }) => id);
    const game = a.team().games.find(({ status }) => status === 'scheduled');
    const id = ownLinesId(game, before);
    a.disconnect();
    for (const [device, slot] of [
      [a, 'G2'],
      [b, 'D3R'],
    ]) {
      const fields = { seasonId: sample.seasonId, name: 'Own', kind: 'game', slots: sample.slots };
      const body = { ...fields, id, madeForGameId: game.id };
      device.syncClient.edit(sample.teamId, { type: 'createLineConfig', body });
      device.syncClient.edit(sample.teamId, {
        type: 'updateGame',
        id: game.id,
        body: { lineConfigId: id },
      });
      device.move({ [slot]: null }, id);
    }
    await converge([b, a, devices[2]]);
    expect(b.team().lineConfigs).toHaveLength(before.length + 1);
    expect(b.slots(id)).toEqual({ ...sample.slots, G2: null, D3R: null });
    expect(ownLinesId(game, [...before, id])).not.toBe(id);
  });

  test('a delete is set aside if the lines were attached to a game meanwhile', async () => {
    const [a] = devices;
    const game = a.team().games.findLast(({ status }) => status === 'scheduled');
    const id = sample.practiceLinesId;
    a.disconnect();
    a.syncClient.edit(sample.teamId, { type: 'deleteLineConfig', id, covers: [] });
    await api.patch(`/games/${game.id}`, { lineConfigId: id });
    await a.reconnect();
    const { refused } = a.store.getState();
    expect(refused).toMatchObject([{ field: 'covers' }]);
    expect((await api.get(`/games/${game.id}`)).lineConfigId).toBe(id);
    a.syncClient.discardRefused(refused[0].key);
  });
});

describe('three devices, on and off line', () => {
  const FORWARDS = SLOT_KEYS.slice(0, 12);
  const placedIn = (slots) => Object.values(slots).filter(Boolean).sort();
  const forward = fc.constantFrom(...FORWARDS.slice(0, 6), ...FORWARDS);
  const forwardLine = fc.constantFrom('F1', 'F2', 'F3', 'F4');
  const rearranging = [
    {
      weight: 8,
      arbitrary: typed('move', {
        from: forward,
        to: fc.oneof(forward, fc.constantFrom('D1L', 'G1')),
      }),
    },
    { weight: 2, arbitrary: typed('trade', { one: forwardLine, other: forwardLine }) },
    { weight: 4, arbitrary: typed('disconnect', { drop: fc.constantFrom('before', 'after') }) },
    typed('reconnect'),
  ];

  /** Eight forwards start, and three more wait in the drawer. Returns who was knowingly taken off. */
  async function playAll(start, steps, order) {
    await startAfresh({ ...EMPTY_SLOTS, ...start });
    const everPlaced = new Set(placedIn(start));
    const takenOff = new Set();
    for (const { type, device: index, ...given } of steps) {
      const device = devices[index];
      if (type === 'disconnect') device.disconnect(given.drop);
      else if (type === 'reconnect') await device.reconnect();
      else {
        const slots = device.slots();
        const playerId = type === 'add' ? sample.slots[given.from] : slots[given.from];
        if (type !== 'trade' && !playerId) continue;
        device.move(
          type === 'trade'
            ? tradeLines(slots, given.one, given.other)
            : placePlayer(slots, playerId, given.to ?? null),
        );
        const now = placedIn(device.slots());
        for (const id of placedIn(slots)) if (!now.includes(id)) takenOff.add(id);
        for (const id of now) everPlaced.add(id);
        await device.syncClient.refresh();
      }
    }
    await converge(order.map((index) => devices[index]));
    const slots = await serverSlots();
    for (const device of devices) expect(device.slots()).toEqual(slots);
    return { placed: placedIn(slots), kept: [...everPlaced].filter((id) => !takenOff.has(id)) };
  }

  const check = (kinds, expectOf) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(...kinds), { minLength: 10, maxLength: 24 }),
        fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
        async (steps, order) => {
          const start = Object.fromEntries(
            FORWARDS.slice(0, 8).map((slot) => [slot, sample.slots[slot]]),
          );
          expectOf(await playAll(start, steps, order), start);
        },
      ),
      { seed: 20260102, numRuns: 25 },
    );

  test('swaps, moves and trades never change who is placed', () =>
    check(rearranging, ({ placed }, start) => expect(placed).toEqual(placedIn(start))));

  test('a player leaves the lines only if someone took them off', () =>
    check(
      [
        ...rearranging,
        { weight: 2, arbitrary: typed('remove', { from: forward }) },
        {
          weight: 4,
          arbitrary: typed('add', { from: fc.constantFrom(...FORWARDS.slice(8, 11)), to: forward }),
        },
      ],
      ({ placed, kept }) => expect(placed).toEqual(expect.arrayContaining(kept)),
    ));
});
