import fc from 'fast-check';
import {
  benchAt,
  canSkate,
  changesOf,
  clockAt,
  EMPTY_LOG,
  EMPTY_SLOTS,
  entriesOf,
  entrySchema,
  entryToUndo,
  lateTap,
  lengthOf,
  LINE_KEYS,
  missedChange,
  moveChange,
  mustBeSoundShifts,
  nextUp,
  playedGameOf,
  Refusal,
  removeChange,
  shiftRecordsOf,
  SLOT_KEYS,
  slicesOf,
  STANDARD_FORMAT,
  sum,
  tallyOf,
  tallyOfBench,
  undoOf,
  withEntries,
} from '../src';
import { roster, slots } from './sample';
import { at, end, line, next, pause, Phone, start, tap } from './sampleGame';

const check = (...given) => fc.assert(fc.property(...given), { seed: 11, numRuns: 150 });
const format = { periodsSec: [400, 400, 400], overtimesSec: [] };

const player = fc.constantFrom(...roster.map(({ id }) => id));
const skaterLine = fc.constantFrom(...LINE_KEYS.filter((key) => key[0] !== 'G'));
const reading = fc.integer({ min: 0, max: 400_000 });
const anyChange = (replay, index) => changesOf(replay)[index % changesOf(replay).length];

const wholeLines = fc.oneof(
  { weight: 4, arbitrary: skaterLine.map((key) => line(key)) },
  fc.constantFrom(start, start, pause),
);
const anyAction = fc.oneof(
  { weight: 8, arbitrary: wholeLines },
  fc.constantFrom(next, { type: 'next', finish: 'fit' }, { type: 'nudge', byMs: 5000 }),
  fc.record({ type: fc.constantFrom('set', 'fit'), clockMs: reading }),
  fc
    .record({ type: fc.constantFrom('off', 'sit', 'back', 'release'), playerId: player })
    .map((one) => tap(one)),
  fc
    .record({ type: fc.constant('sub'), playerId: player, replaces: player })
    .map((one) => tap(one)),
  fc
    .record({ type: fc.constant('on'), playerId: player, group: fc.constantFrom('F', 'D', 'G') })
    .map((one) => tap(one)),
  fc
    .record({
      type: fc.constantFrom('penalty', 'sit'),
      playerId: player,
      forMs: fc.constantFrom(0, 60_000),
    })
    .map((one) => tap(one)),
  fc.constant((replay, now) => {
    const entry = entryToUndo(replay, 'phone', now);
    return entry && undoOf(replay, entry);
  }),
  fc.constant((replay) => lateTap(replay, 'phone', 10_000)),
  fc.tuple(fc.nat(), fc.integer({ min: -60, max: 60 })).map(
    ([index, seconds]) =>
      (replay) =>
        anyChange(replay, index) && moveChange(anyChange(replay, index), seconds * 1000),
  ),
  fc
    .tuple(reading, skaterLine)
    .map(([clockMs, key]) => missedChange(format, { period: 1, clockMs }, line(key).taps)),
);
const stepsOf = (action) =>
  fc
    .array(fc.tuple(fc.integer({ min: 0, max: 40_000 }), action), {
      minLength: 5,
      maxLength: 60,
      size: 'max',
    })
    .map((steps) => {
      let seconds = 0;
      return steps.map(([waitMs, each]) => [(seconds += waitMs / 1000), each]);
    });

function played(steps) {
  const phone = new Phone().open(0, { format }).play([0, start], [0, line('F2')]);
  for (const step of steps) {
    try {
      phone.play(step);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return { phone, now: steps.at(-1)[0] + 5 };
}
const spansOf = (game) =>
  (game?.shifts ?? [])
    .map((s) => [s.period, s.playerId, s.startClockMs, s.endClockMs].join())
    .sort();

test('devices that hold the same entries show the same game, whatever the order, repeats and splits', () => {
  check(stepsOf(anyAction), fc.infiniteStream(fc.nat()), (steps, dice) => {
    const { phone, now } = played(steps);
    const sent = entrySchema.array().parse(JSON.parse(JSON.stringify(entriesOf(phone.log))));
    const shuffled = [...sent, ...sent.slice(0, 5)]
      .map((entry) => [dice.next().value, entry])
      .sort(([a], [b]) => a - b)
      .map(([, entry]) => entry);
    let log = EMPTY_LOG;
    while (shuffled.length)
      log = withEntries(log, shuffled.splice(0, 1 + (dice.next().value % 20)));
    expect(playedGameOf(log, null, at(now))).toEqual(phone.game(now));
    expect(log.sessions[phone.sessionId].digest).toBe(phone.log.sessions[phone.sessionId].digest);
  });
});

test('a long game that is mended step by step comes to the same as one played through afresh', () => {
  const rolling = Array.from({ length: 70 }, (_, index) => [
    1 + 5 * index,
    line(['F3', 'D2', 'F4', 'F1', 'D3', 'F2', 'D1'][index % 7]),
  ]);
  const removal = fc
    .nat()
    .map((index) => (replay) => anyChange(replay, index) && removeChange(anyChange(replay, index)));
  check(stepsOf(fc.oneof(removal, anyAction)), (steps) => {
    const { phone, now } = played([...rolling, ...steps.map(([sec, each]) => [sec + 350, each])]);
    const afresh = withEntries(EMPTY_LOG, entriesOf(phone.log));
    const { replay } = afresh.sessions[phone.sessionId];
    const moved = (each) => changesOf(each).map(({ moves: _, ...change }) => change);
    expect(phone.game(now)).toEqual(playedGameOf(afresh, null, at(now)));
    expect(moved(phone.replay)).toEqual(moved(replay));
    expect({ ...phone.replay.bench, moves: 0 }).toEqual({ ...replay.bench, moves: 0 });
  });
});

test('shifts lie on whole seconds, never overlap, have their own ids, and add up to the bench’s totals', () => {
  check(stepsOf(anyAction), (steps) => {
    const { phone, now } = played(steps);
    const game = phone.game(now);
    fc.pre(game !== undefined);
    mustBeSoundShifts(game.shifts, format);
    mustBeSoundShifts(shiftRecordsOf(phone.replay), format);
    expect(game.shifts.filter((s) => s.startClockMs % 1000 || s.endClockMs % 1000)).toEqual([]);
    expect(new Set(game.shifts.map(({ id }) => id)).size).toBe(game.shifts.length);
    const rounded = (tally) =>
      Object.entries(tally)
        .map(([id, own]) => [id, own.iceMs, own.netMs, Math.round(own.shareMs / 7)])
        .filter(([, ...times]) => times.some(Boolean))
        .sort();
    expect(rounded(tallyOf(game))).toEqual(rounded(tallyOfBench(phone.bench(now))));
    const times = Object.values(tallyOf(game));
    expect(sum(times.map(({ shareMs }) => shareMs))).toBeCloseTo(
      sum(times.map(({ iceMs }) => iceMs)),
      0,
    );
  });
});

test('after any fit, total time is the head count times the clock played, and no change is reordered', () => {
  const fit = reading.map((clockMs) => ({ type: 'fit', clockMs }));
  check(stepsOf(fc.oneof({ weight: 9, arbitrary: wholeLines }, fit)), reading, (steps, clockMs) => {
    const { phone, now } = played(steps);
    phone.play([now, { type: 'fit', clockMs }]);
    const game = phone.game(now);
    expect(clockAt(phone.replay, at(now)).clockMs).toBe(clockMs);
    expect(sum(game.shifts.map(lengthOf))).toBe(6 * Math.floor((400_000 - clockMs) / 1000) * 1000);
    expect(slicesOf(game).every(({ skaterIds }) => skaterIds.length === 5)).toBe(true);
    const { marks } = phone.replay.timeline;
    expect(marks.map(({ entry }) => entry)).toEqual(entriesOf(phone.log));
    expect(marks.filter((mark, index) => mark.playedMs < marks[index - 1]?.playedMs)).toEqual([]);
  });
});

test('a mended game equals the same game tapped right', () => {
  const mishap = fc.constantFrom('none', 'missed', 'late', 'wrong', 'extra');
  const change = fc.record({
    mishap,
    step: fc.integer({ min: 1, max: 3 }),
    waitSec: fc.integer({ min: 15, max: 50 }),
  });
  check(fc.array(change, { minLength: 1, maxLength: 15 }), (changes) => {
    const [right, mended] = [0, 1].map(() => new Phone().open().play([0, start]));
    const mends = [];
    let [seconds, number] = [0, 0];
    for (const { mishap, step, waitSec } of changes) {
      const [when, key] = [(seconds += waitSec), `F${((number += step) % 4) + 1}`];
      right.play([when, line(key)]);
      // The goalies tell the mistaken taps from idle ones, which would leave no entry to mend.
      const wrong = tap(
        { type: 'on', playerId: roster[18 + (mends.length % 2)].id, group: 'F' },
        { type: 'skaters', skaters: 3 + (mends.length % 2) },
      );
      const count = entriesOf(mended.log).length;
      if (mishap === 'late') mended.play([when + 7, line(key)]);
      else if (mishap === 'wrong') mended.play([when, wrong]);
      else if (mishap !== 'missed') mended.play([when, line(key)]);
      const entry = entriesOf(mended.log)[count];
      if (!entry)
        mends.push(
          missedChange(
            STANDARD_FORMAT,
            { period: 1, clockMs: (1200 - when) * 1000 },
            line(key).taps,
          ),
        );
      else if (mishap === 'late')
        mends.push({ type: 'retime', moves: [{ entryId: entry.id, earlierMs: 7000 }] });
      else if (mishap === 'wrong')
        mends.push({ type: 'replace', entryId: entry.id, taps: line(key).taps });
      if (mishap === 'extra') {
        const [extra] = entriesOf(mended.play([when + 7, wrong]).log).slice(
          count + (entry ? 1 : 0),
        );
        if (extra) mends.push({ type: 'remove', entryIds: [extra.id] });
      }
    }
    for (const phone of [right, mended]) phone.play([seconds + 20, end]);
    mended.play(...mends.map((mend) => [2000, mend]));
    expect(spansOf(mended.game(3000))).toEqual(spansOf(right.game(3000)));
  });
});

test('undoing a tap or a mend restores the game', () => {
  const mend = fc
    .nat()
    .map((index) => (replay) => anyChange(replay, index) && removeChange(anyChange(replay, index)));
  check(stepsOf(anyAction), fc.oneof(anyAction, mend), (steps, action) => {
    const { phone, now } = played(steps);
    const [before, count] = [phone.game(now), entriesOf(phone.log).length];
    const added = entriesOf(played([...steps, [now, action]]).phone.log)[count];
    fc.pre(added !== undefined && !['start', 'pause', 'undo'].includes(added.type));
    phone.play(
      [now, action],
      [now, (replay) => undoOf(replay, entryToUndo(replay, 'phone', at(now)))],
    );
    expect(spansOf(phone.game(now))).toEqual(spansOf(before));
  });
});

test('a tap late in a game takes one step: nothing before it is worked out again', () => {
  const phone = new Phone().open().play([0, start]);
  for (let turn = 1; turn < 200; turn++) phone.play([turn * 5, line(`F${(turn % 4) + 1}`)]);
  const before = phone.replay.bench;
  expect(phone.play([1100, line('F1')]).replay.bench.moves.earlier).toBe(before.moves);
});

test('an undo late in a game works out only the last few taps again', () => {
  const phone = new Phone().open().play([0, start]);
  for (let turn = 1; turn < 200; turn++) phone.play([turn * 5, line(`F${(turn % 4) + 1}`)]);
  const before = phone.replay.checkpoints;
  phone.play([1100, (replay, now) => undoOf(replay, entryToUndo(replay, 'phone', now))]);
  expect(phone.replay.checkpoints.at(-2)).toBe(before.at(-2));
});

test('a mend early in a game works out only the taps near it again', () => {
  const phone = new Phone().open().play([0, start]);
  for (let turn = 1; turn < 150; turn++) phone.play([turn * 7, line(`F${(turn % 4) + 1}`)]);
  const movesOf = (replay) => changesOf(replay).flatMap(({ moves }) => moves);
  const before = new Set(movesOf(phone.replay));
  phone.play([1100, (replay) => removeChange(changesOf(replay)[10])]);
  const after = movesOf(phone.replay);
  expect(after.length).toBeLessThan(before.size);
  expect(after.filter((move) => before.has(move)).length).toBeGreaterThan(125);
});

describe('Next, with 4 to 13 forwards and 2 to 7 defence', () => {
  // The lines hold 12 forwards and 6 defence. One more is dressed, but has no slot.
  const bench = fc.record({
    forwards: fc.integer({ min: 4, max: 13 }).chain((count) =>
      fc.shuffledSubarray(SLOT_KEYS.slice(0, 12), {
        minLength: Math.min(count, 12),
        maxLength: Math.min(count, 12),
      }),
    ),
    defence: fc.integer({ min: 2, max: 7 }).chain((count) =>
      fc.shuffledSubarray(SLOT_KEYS.slice(12, 18), {
        minLength: Math.min(count, 6),
        maxLength: Math.min(count, 6),
      }),
    ),
    skaters: fc.constantFrom(5, 4, 3),
  });
  const open = ({ forwards, defence, skaters }, rotation) =>
    new Phone()
      .open(0, {
        format: { periodsSec: [3600], overtimesSec: [], rotation, skaters },
        lines: {
          ...EMPTY_SLOTS,
          ...Object.fromEntries([...forwards, ...defence].map((key) => [key, slots[key]])),
        },
      })
      .play([0, start]);
  const roll = (replay, now) =>
    tap(...['F', 'D'].flatMap((group) => nextUp(benchAt(replay, now), group)?.tap ?? []));

  test('never sends a sitting player, and fills every spot that it can', () => {
    const sitOrBack = fc.record({ type: fc.constantFrom('sit', 'back'), playerId: player });
    check(
      bench,
      fc.constantFrom('position', 'even'),
      fc.array(sitOrBack, { minLength: 20, maxLength: 20 }),
      (given, rotation, comings) => {
        const phone = open(given, rotation);
        comings.forEach((coming, turn) => {
          const after = phone
            .play([turn * 40 + 20, tap(coming)], [turn * 40 + 40, roll])
            .bench(turn * 40 + 40);
          for (const [group, keys, spots] of [
            ['F', given.forwards, given.skaters === 5 ? 3 : 2],
            ['D', given.defence, given.skaters === 3 ? 1 : 2],
          ]) {
            const on = after.onIce[group].filter(Boolean);
            expect(on.filter((id) => after.sitting[id])).toEqual([]);
            expect(on).toHaveLength(
              Math.min(spots, keys.filter((key) => canSkate(after, slots[key])).length),
            );
          }
        });
      },
    );
  });

  test('with even time leaves the players of a group within one shift of each other', () => {
    check(bench, fc.integer({ min: 1, max: 40 }), (given, turns) => {
      const phone = open(given, 'even');
      for (let turn = 1; turn <= turns; turn++) phone.play([turn * 40, roll]);
      for (const keys of [given.forwards, given.defence]) {
        const times = phone.times(turns * 40 + 40, ...keys);
        expect(Math.max(...times) - Math.min(...times)).toBeLessThanOrEqual(40);
      }
    });
  });
});
