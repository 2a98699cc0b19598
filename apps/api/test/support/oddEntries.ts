import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { EMPTY_SLOTS, LINE_KEYS, UNIT_KEYS } from '@hlm/shared';
import { FACE_OFF } from './recorder';
import { ENDED_AT, GAME } from './team';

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
const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
const at = fc.oneof(
  { weight: 10, arbitrary: fc.nat(200_000).map((ms) => FACE_OFF + ms) },
  oneOf(Date.UTC(1900, 0), Date.UTC(3000, 0) - 1),
);
const when = maybe(at);
const spread = maybe(listOf(fc.tuple(oneOf(0, 1000, 90_000, Number.MAX_SAFE_INTEGER), clockMs), 1));
const point = fc.record({ period, playedMs: clockMs, when });

const taps = listOf(
  fc.oneof(
    typed('line', { line: oneOf(...LINE_KEYS) }),
    typed('unit', { unit: oneOf(...UNIT_KEYS) }),
    typed('send', { group: oneOf('F', 'D'), spots }),
    typed('ice', {
      onIce: fc.dictionary(oneOf('F', 'D', 'G'), spots),
      as: maybe(oneOf('F2', 'PP1')),
    }),
    typed('sub', { playerId, replaces: playerId }),
    typed('on', { playerId, group: oneOf('F', 'D', 'G'), spot: oneOf(undefined, 0, 7, 2 ** 40) }),
    ...['off', 'back', 'release'].map((type) => typed(type, { playerId })),
    typed('sit', { playerId, forMs: maybe(clockMs) }),
    typed('penalty', { playerId, forMs: clockMs, isHeld: fc.boolean() }),
    typed('skaters', { skaters: oneOf(3, 4, 5) }),
    typed('lineup', { slots: someSlots, players, spares: listOf(playerId) }),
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
  ...['start', 'start', 'pause'].map((type) => typed(type, { when })),
  typed('discard', { onlyOwn: fc.boolean() }),
  ...['set', 'fit'].map((type) => typed(type, { clockMs, spread, when })),
  ...['next', 'end'].map((type) => typed(type, { finish, spread, when })),
  ...['undo', 'remove'].map((type) => typed(type, { entryIds: listOf(entryId) })),
  typed('nudge', { byMs: offsetMs }),
  typed('claim', {
    duties: fc.subarray(['clock', 'F', 'D'], { minLength: 1 }),
    rink: maybe(fc.record({ period, clockMs, onIce, running: fc.boolean() })),
  }),
  typed('format', { format }),
  typed('missed', { period, playedMs: clockMs, when, taps }),
  typed('retime', { moves: listOf(fc.record({ entryId, earlierMs: offsetMs, when })) }),
  typed('replace', { entryId, taps }),
  typed('correct', {
    playerId,
    was: oneOf('on', 'inNet', 'off'),
    from: point,
    to: point,
    changeIds: fc.array(entryId, { maxLength: 2 }),
  }),
  typed('saveShift', { shift: shift(clockMs), keepsEnd: fc.boolean() }),
  typed('deleteShift', { shiftId }),
);

const stamped = (unstamped) =>
  fc
    .tuple(
      unstamped,
      at,
      oneOf('phone', 'phone', 'phone', 'tablet'),
      fc.option(entryId, { nil: undefined }),
    )
    .map(([fields, at, deviceId, partOf]) => ({ ...fields, at, deviceId, partOf, serial: 0 }));

/** Entries that are each well formed, and together make no sense. */
export const oddSession = fc
  .tuple(stamped(fc.oneof(open, open, snapshot)), fc.array(stamped(action), { size: 'medium' }))
  .map(([first, rest]) => [first, ...rest.slice(0, 30)]);

/** Gives the entries a new session. The first ten have the ids that others name. */
export function namedEntries(entries, userId: string) {
  const sessionId = randomUUID();
  return entries.map((entry, index) => {
    return { ...entry, id: index < 10 ? idOf('e', index) : randomUUID(), sessionId, userId };
  });
}
