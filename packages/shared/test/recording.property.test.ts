import fc from 'fast-check';
import {
  GROUPS,
  LINE_KEYS,
  mustBeSoundShifts,
  observe,
  openRecording,
  playersOnIce,
  record,
  recordedGameOf,
  recordingSchema,
  replay,
  sessionUpload,
  shiftChanges,
  stateAt,
  sum,
  takeOver,
  tapToUndo,
  undo,
} from '../src';
import { ids, roster, slots, T0, uuid } from './sample';

fc.configureGlobal({ seed: 20260101, numRuns: 300 });

const format = { periodsSec: [120, 90, 120], overtimesSec: [60] };
const playerId = fc.constantFrom(...roster.map(({ id }) => id), uuid(77));
const typed = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const lineChange = typed('line', { line: fc.constantFrom(...LINE_KEYS) });
const change = fc.oneof(
  lineChange,
  lineChange,
  typed('sub', { playerId, replaces: playerId }),
  typed('on', { playerId, group: fc.constantFrom(...GROUPS) }),
  ...['off', 'sit', 'back'].map((type) => typed(type, { playerId })),
);
const correction = fc.oneof(
  typed('clock', { clockMs: fc.integer({ min: 0, max: 130 }).map((seconds) => seconds * 1000) }),
  typed('earlier', { byMs: fc.integer({ min: 1, max: 40_000 }) }),
);
const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const plainAction = weighted(
  [10, change],
  [4, typed('start')],
  [2, typed('pause')],
  [1, typed('next')],
);
const anyAction = weighted(
  [16, plainAction],
  [4, correction],
  [2, typed('undo')],
  [1, typed('end')],
);
const waitMs = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 20_000 }));
const stepsOf = (action) => fc.array(fc.tuple(waitMs, action), { maxLength: 60, size: 'max' });

const opened = () => ({ recording: openRecording(ids, format, slots, T0), now: T0 });
const run = (steps, from = opened()) =>
  steps.reduce(
    ({ recording, now }, [wait, action]) => ({
      now: now + wait,
      recording: action.type === 'undo' ? undo(recording) : record(recording, action, now + wait),
    }),
    from,
  );
const gameOf = ({ recording, now }) => recordedGameOf(recording, now);
const iceTime = (game) =>
  sum(game.shifts.map((shift) => shift.startClockMs - (shift.endClockMs ?? game.clockMs)));
const restarted = (recording) => recordingSchema.parse(JSON.parse(JSON.stringify(recording)));

test('shifts are never negative, overlapping or touching, and the open ones are those on the ice', () => {
  fc.assert(
    fc.property(stepsOf(anyAction), (steps) => {
      const game = gameOf(run(steps));
      mustBeSoundShifts(game.shifts, format);
      sessionUpload.parse(game);
      const edges = (key) =>
        game.shifts.map((shift) => `${shift.playerId} ${shift.period} ${shift[key]}`);
      expect(edges('startClockMs').filter((start) => edges('endClockMs').includes(start))).toEqual(
        [],
      );
      expect(new Set(game.shifts.map(({ id }) => id)).size).toBe(game.shifts.length);
      const open = game.shifts
        .filter((shift) => shift.endClockMs === null)
        .map((shift) => shift.playerId);
      expect(open.sort()).toEqual(game.endedAt ? [] : playersOnIce(game.bench.onIce).sort());
    }),
  );
});

test('total time equals head count × clock run', () => {
  fc.assert(
    fc.property(stepsOf(plainAction), (steps) => {
      let game = opened();
      let expectedMs = 0;
      for (const step of steps) {
        const { onIce, clockMs, running } = stateAt(game.recording, game.now);
        if (running) expectedMs += playersOnIce(onIce).length * Math.min(step[0], clockMs);
        game = run([step], game);
      }
      expect(iceTime(gameOf(game))).toBe(expectedMs);
    }),
  );
});

test('with whole lines, corrections leave six players on for all of the clock run', () => {
  const action = weighted(
    [6, lineChange],
    [3, typed('start')],
    [1, typed('pause')],
    [4, correction],
    [2, typed('undo')],
  );
  fc.assert(
    fc.property(stepsOf(action), (steps) => {
      const game = gameOf(run(steps));
      expect(iceTime(game)).toBe(6 * (120_000 - game.clockMs));
    }),
  );
});

test('a restart changes nothing, shift ids included', () => {
  fc.assert(
    fc.property(stepsOf(anyAction), stepsOf(anyAction), (before, after) => {
      const half = run(before);
      expect(gameOf(run(after, { ...half, recording: restarted(half.recording) }))).toEqual(
        gameOf(run(after, half)),
      );
    }),
  );
});

test('the changes between two moments turn the earlier shifts into the later ones', () => {
  const byId = (shifts) => Object.fromEntries(shifts.map((shift) => [shift.id, shift]));
  fc.assert(
    fc.property(stepsOf(anyAction), stepsOf(anyAction), fc.nat(60), (first, then, count) => {
      const before = run(first);
      const known = replay(before.recording);
      const after = run(then.slice(0, count), before);
      const { shifts, removedShiftIds } = shiftChanges(ids.id, replay(after.recording), known);
      const kept = gameOf(before).shifts.filter(({ id }) => !removedShiftIds.includes(id));
      expect(byId([...kept, ...shifts])).toEqual(byId(gameOf(after).shifts));
    }),
  );
});

test('a line change late in a game touches only its own six shifts', () => {
  const send = (line) => [1000, { type: 'line', line }];
  const rotation = Array.from({ length: 20 }, () => ['F2', 'F3', 'F1'].map(send)).flat();
  const before = run([[0, { type: 'start' }], ...rotation]);
  const after = run([send('F2')], before);
  const changes = shiftChanges(ids.id, replay(after.recording), replay(before.recording));
  expect([changes.shifts.length, changes.removedShiftIds]).toEqual([6, []]);
});

test('undo equals never having tapped', () => {
  const whistles = fc.array(fc.tuple(waitMs, fc.oneof(typed('start'), typed('pause'))), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      stepsOf(plainAction),
      fc.oneof(change, correction),
      whistles,
      (steps, mistake, since) => {
        const before = run(steps);
        const mistaken = run([[0, mistake]], before);
        fc.pre(tapToUndo(mistaken.recording) !== tapToUndo(before.recording));
        expect(gameOf(run([...since, [0, { type: 'undo' }]], mistaken))).toEqual(
          gameOf(run(since, before)),
        );
      },
    ),
  );
});

test('a wall clock set back loses nothing, and the game carries on from where it was', () => {
  fc.assert(
    fc.property(
      stepsOf(anyAction),
      fc.integer({ min: 1, max: 7_200_000 }),
      stepsOf(anyAction),
      (before, backMs, after) => {
        const { recording, now } = run(before);
        const seen = restarted(observe(recording, now));
        const setBack = { recording: observe(seen, now - backMs), now: now - backMs };
        expect(gameOf({ recording: seen, now: now - backMs })).toEqual(gameOf({ recording, now }));
        expect(gameOf(run(after, setBack))).toEqual(gameOf(run(after, { recording, now })));
      },
    ),
  );
});

test('taking over at the same reading keeps every player’s time and shifts', () => {
  const played = (game) =>
    game.shifts
      .map((shift) => [
        shift.playerId,
        shift.period,
        shift.startClockMs,
        shift.endClockMs ?? game.clockMs,
      ])
      .filter((shift) => shift[2] > shift[3])
      .sort();
  fc.assert(
    fc.property(stepsOf(anyAction), (steps) => {
      const earlier = gameOf(run(steps));
      const taken = takeOver(
        { ...ids, id: uuid(802) },
        earlier,
        { period: earlier.period, clockMs: earlier.clockMs },
        T0,
      );
      expect(played(recordedGameOf(restarted(taken), T0))).toEqual(played(earlier));
    }),
  );
});
