import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { z } from 'zod';
import {
  changeSetSchema,
  EMPTY_LOG,
  EMPTY_SLOTS,
  gameLogSchema,
  LINE_KEYS,
  playedGameOf,
  sessionDetailSchema,
  summarise,
  teamDataSchema,
  UNIT_KEYS,
  withEntries,
} from '@hlm/shared';
import { anyValue, expectNoFault, pathsIn, replaced, SEEDED } from './support/badValues';
import { FACE_OFF } from './support/recorder';
import { ENDED_AT, GAME, newTeam } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team;
beforeEach(async () => void (team = await newTeam(await server.signUp())));

const idOf = (kind, number) => `${kind}${number}000000-0000-4000-8000-00000000${kind}00${number}`;
const oneOf = fc.constantFrom;
const listOf = (item, minLength = 0) => fc.array(item, { minLength, maxLength: 4 });
const typed = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

// Few ids and extreme values, so that entries name each other and clash in ways no bench would.
const playerId = fc.nat(7).map((number) => idOf('a', number));
const entryId = fc.nat(9).map((number) => idOf('e', number));
const shiftId = fc.nat(3).map((number) => idOf('f', number));
const clockMs = oneOf(0, 1, 999, 1000, 30_500, 60_000, 1_200_000, 5_400_000);
const offsetMs = oneOf(-5_400_000, -1, 0, 5000, 5_400_000);
const period = oneOf(1, 1, 2, 3, 18);
const spots = listOf(fc.option(playerId));
const onIce = fc.record({ F: spots, D: spots, G: spots });
const lengths = (minLength) => listOf(oneOf(1, 60, 1200, 5400), minLength);
const format = fc.record({ periodsSec: lengths(1), overtimesSec: lengths(0) });
const someSlots = fc.dictionary(oneOf(...Object.keys(EMPTY_SLOTS)), fc.option(playerId));
const slots = someSlots.map((some) => ({ ...EMPTY_SLOTS, ...some }));
const players = fc.dictionary(
  playerId,
  fc.record({ jersey: fc.nat(99), position: oneOf('C', 'G') }),
);
const shift = (endClockMs) =>
  fc.record({ id: shiftId, playerId, period, startClockMs: clockMs, endClockMs });
const finish = oneOf(undefined, 'fit', 'runOut');

const taps = listOf(
  fc.oneof(
    typed('line', { line: oneOf(...LINE_KEYS) }),
    typed('unit', { unit: oneOf(...UNIT_KEYS) }),
    typed('send', { group: oneOf('F', 'D'), spots }),
    typed('ice', { onIce }),
    typed('sub', { playerId, replaces: playerId }),
    typed('on', { playerId, group: oneOf('F', 'D', 'G'), spot: oneOf(undefined, 0, 7, 2 ** 40) }),
    ...['off', 'back', 'release'].map((type) => typed(type, { playerId })),
    typed('sit', { playerId, forMs: fc.option(clockMs, { nil: undefined }) }),
    typed('penalty', { playerId, forMs: clockMs }),
    typed('skaters', { skaters: oneOf(3, 4, 5) }),
    typed('lineup', { slots: someSlots, players }),
  ),
  1,
);

const open = typed('open', {
  format,
  lineup: fc.record({ slots, units: fc.dictionary(oneOf('PP1F1', 'PK1D1'), playerId), players }),
  absentIds: listOf(playerId),
});
const snapshot = typed('snapshot', {
  version: oneOf(0, 1, 1_000_000_000),
  period,
  clockMs,
  running: fc.boolean(),
  onIceForward: oneOf(1, 4),
  onIceDefense: oneOf(1, 3),
  startedAt: oneOf(GAME.startsAt),
  endedAt: oneOf(null, ENDED_AT),
  continues: oneOf(null),
  bench: fc.record({ format, slots, onIce, sitting: listOf(playerId) }),
  players,
  shifts: listOf(shift(fc.option(clockMs))),
  removedShiftIds: listOf(shiftId),
  whole: fc.boolean(),
});
const action = fc.oneof(
  { weight: 4, arbitrary: typed('change', { taps }) },
  ...['start', 'start', 'pause', 'discard'].map((type) => typed(type)),
  ...['set', 'fit'].map((type) => typed(type, { clockMs })),
  ...['next', 'end'].map((type) => typed(type, { finish })),
  ...['undo', 'remove'].map((type) => typed(type, { entryIds: listOf(entryId) })),
  typed('nudge', { byMs: offsetMs }),
  typed('claim', {
    duties: fc.subarray(['clock', 'F', 'D'], { minLength: 1 }),
    rink: fc.option(fc.record({ period, clockMs, onIce }), { nil: undefined }),
  }),
  typed('format', { format }),
  typed('missed', { period, playedMs: clockMs, taps }),
  typed('retime', { moves: listOf(fc.record({ entryId, earlierMs: offsetMs })) }),
  typed('replace', { entryId, taps }),
  typed('saveShift', { shift: shift(clockMs), keepsEnd: fc.boolean() }),
  typed('deleteShift', { shiftId }),
);

const at = fc.oneof(
  { weight: 10, arbitrary: fc.nat(200_000).map((ms) => FACE_OFF + ms) },
  oneOf(Date.UTC(1900, 0), Date.UTC(3000, 0) - 1),
);
const stamped = (unstamped) =>
  fc
    .tuple(unstamped, at, oneOf('phone', 'phone', 'phone', 'tablet'))
    .map(([fields, at, deviceId]) => ({ ...fields, at, deviceId, serial: 0 }));
const session = fc
  .tuple(stamped(fc.oneof(open, open, snapshot)), fc.array(stamped(action), { size: 'medium' }))
  .map(([first, rest]) => [first, ...rest.slice(0, 30)]);

function uploadOf(gameId, unnamed) {
  const [sessionId, userId] = [randomUUID(), team.owner.id];
  const entries = unnamed.map((entry, index) => {
    return { ...entry, id: index < 10 ? idOf('e', index) : randomUUID(), sessionId, userId };
  });
  return [`/sessions/${sessionId}`, { gameId, entries }];
}

async function expectReadable(gameId) {
  teamDataSchema.parse(await team.snapshot());
  z.array(sessionDetailSchema).parse(await team.owner.get(`/games/${gameId}/sessions`));
  const { entries } = gameLogSchema.parse(await team.owner.get(`/games/${gameId}/log`));
  const played = playedGameOf(withEntries(EMPTY_LOG, entries), null, FACE_OFF + 100_000);
  for (const row of played ? summarise(played).groups.flatMap((group) => group.players) : [])
    expect(row.totalMs).toBeGreaterThanOrEqual(0);
  await team.owner.delete(`/games/${gameId}`);
}

test('any well-formed entries are taken, and leave a game that the app can read', async () => {
  const sessions = fc.array(session, { minLength: 1, maxLength: 2 });
  const property = fc.asyncProperty(sessions, async (generated) => {
    const gameId = await team.addGame();
    for (const entries of generated)
      changeSetSchema.parse(await team.owner.put(...uploadOf(gameId, entries)));
    await expectReadable(gameId);
  });
  await fc.assert(property, SEEDED);
});

test('a bad value anywhere in an upload gives no 5xx, and is stored only if readable', async () => {
  const property = fc.asyncProperty(session, fc.nat(), anyValue, async (entries, choice, value) => {
    const gameId = await team.addGame();
    const [path, body] = uploadOf(gameId, entries.slice(0, 4));
    const paths = pathsIn(body);
    const bad = JSON.stringify(replaced(body, paths[choice % paths.length], value));
    const answer = await team.owner.send('PUT', path, bad);
    expectNoFault(answer);
    if (answer.status >= 400)
      expect(await team.owner.get(`/games/${gameId}/log`)).toEqual({ entries: [] });
    await expectReadable(gameId);
  });
  await fc.assert(property, SEEDED);
});
