import fc from 'fast-check';
import {
  changesOf,
  clockAt,
  EMPTY_LOG,
  entriesOf,
  entrySchema,
  fitTo,
  gameSoFar,
  lateTap,
  lengthOf,
  likelyClosing,
  LINE_KEYS,
  matchingFor,
  mendsOfChange,
  missedChange,
  mustBeSoundShifts,
  nextPeriodBeganAt,
  otherWay,
  overlapMs,
  playedAsOf,
  playedGameOf,
  Refusal,
  replayAlone,
  replayOf,
  shiftEdit,
  shiftRecordsOf,
  sizeOfLog,
  sum,
  tallyOf,
  withEntries,
  withMergedPlayers,
} from '../src';
import { roster, slots } from './sample';
import {
  at,
  claim,
  line,
  next,
  pause,
  Phone,
  roll,
  send,
  start,
  takeOver,
  tap,
  undo,
} from './sampleGame';

const numRuns = Number(process.env.SEEDS ?? 50);
const check = (...given) =>
  fc.assert(fc.property(...given), { seed: 11, numRuns, endOnFailure: !process.env.SHRINK });
const format = { periodsSec: [400, 400, 400], overtimesSec: [] };

const player = fc.constantFrom(...roster.map(({ id }) => id));
const skaterLine = fc.constantFrom(...LINE_KEYS.filter((key) => key[0] !== 'G'));
const reading = fc.integer({ min: 0, max: 400 }).map((seconds) => seconds * 1000);
const pick = (list, index) => list[index % list.length];
const anyChange = (replay, index) =>
  pick(
    [1, 2, 3].flatMap((p) => changesOf(replay, p)),
    index,
  );

const wholeLines = fc.oneof(
  { weight: 4, arbitrary: skaterLine.chain((key) => fc.constantFrom(send(key), line(key))) },
  fc.constantFrom(start, start, pause),
);
const singleTap = fc
  .oneof(
    fc.record({ type: fc.constantFrom('off', 'sit', 'back', 'release'), playerId: player }),
    fc.record({ type: fc.constant('sub'), playerId: player, replaces: player }),
    fc.record({ type: fc.constant('on'), playerId: player, group: fc.constantFrom('F', 'D', 'G') }),
    fc.record({
      type: fc.constantFrom('penalty', 'sit'),
      playerId: player,
      forMs: fc.constantFrom(0, 60_000),
    }),
  )
  .map((one) => tap(one));
const clockAction = fc.oneof(
  fc.constantFrom(next, { type: 'next', finish: 'fit' }, { type: 'nudge', byMs: 5000 }),
  fc.constant((replay, now) => likelyClosing(replay, 'next', now)),
  fc.record({ type: fc.constantFrom('set', 'fit'), clockMs: reading }),
  reading.map((clockMs) => (replay, now) => matchingFor(replay, clockMs, now)),
);
const mend = fc.tuple(fc.nat(), reading, skaterLine).chain(([index, clockMs, key]) => {
  const edited = (edit) => (replay, now) => {
    const change = anyChange(replay, index);
    return (
      change &&
      mendsOfChange(replay, change, { time: change, taps: change.taps, ...edit(change) }, now)
    );
  };
  const corrected = (edit) => (replay, now) => {
    const game = playedAsOf(replay, now);
    const shift = pick(
      game.shifts.filter(({ endClockMs }) => endClockMs >= 0),
      index,
    );
    return shift && shiftEdit(game, shift.playerId, shift, edit(shift));
  };
  return fc.constantFrom(
    (replay, _, deviceId) => lateTap(replay, deviceId, 10_000),
    edited(({ period }) => ({ time: { period, clockMs }, taps: line(key).taps })),
    edited(({ taps }) => ({ taps: taps.map(() => null) })),
    (replay, now) => missedChange(replay, { period: 1, clockMs }, line(key).taps, now),
    corrected(() => undefined),
    corrected((shift) => ({ ...shift, startClockMs: clockMs })),
    (replay) => anyChange(replay, index) && nextPeriodBeganAt(replay, anyChange(replay, index)),
    (replay) => (replay.told.length > 0 ? otherWay(replay, pick(replay.told, index)) : []),
    {
      type: 'format',
      format: {
        ...format,
        periodsSec: [400, 400, 400].map((sec) => sec + pick([-100, 100], index)),
      },
    },
  );
});
const sharing = fc.oneof(
  fc.constantFrom(claim('F'), claim('D'), claim('clock', 'F', 'D')),
  fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 0, max: 300 }))
    .map((where) => takeOver(...where)),
);
const undoLatest = (...given) => {
  try {
    return undo(...given);
  } catch {
    return [];
  }
};
const anyAction = fc.oneof(
  { weight: 8, arbitrary: wholeLines },
  { weight: 3, arbitrary: singleTap },
  { weight: 2, arbitrary: clockAction },
  { weight: 4, arbitrary: mend },
  fc.constant(roll),
  fc.constant(undoLatest),
  sharing,
);

/** Each step is made on one of three phones, which may first have heard from the others. */
const stepsOf = (action, phones = 3) =>
  fc.array(
    fc.record({ waitMs: fc.nat(40_000), action, phone: fc.nat(phones - 1), hears: fc.boolean() }),
    { minLength: 5, maxLength: 50, size: 'max' },
  );

function attempt(phone, step) {
  try {
    phone.play(step);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** The third phone opens a session of its own. */
function played(steps) {
  const first = new Phone('a').open(0, { format }).play([0, start], [0, line('F2')]);
  const phones = [
    first,
    new Phone('b').hear(first),
    new Phone('c').open(1, { format }).play([2, line('F3')]),
  ];
  let now = 2;
  for (const { waitMs, action, phone, hears } of steps)
    attempt(
      phones[phone].hear(...(hears ? phones.slice(0, steps.some((s) => s.phone) ? 3 : 1) : [])),
      [(now += waitMs / 1000), action],
    );
  if (steps.some(({ phone }) => phone)) first.hear(...phones);
  return { phone: first, now: now + 5 };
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
    while (shuffled.length) {
      log = withEntries(log, shuffled.splice(0, 1 + (dice.next().value % 20)));
      playedGameOf(log, null, at(now));
    }
    const shown = (game) => game && [game.shifts, game.phases, game.periods, game.bench];
    expect(shown(playedGameOf(log, null, at(now)))).toEqual(shown(phone.game(now)));
    expect(log.sessions[phone.sessionId].digest).toBe(phone.log.sessions[phone.sessionId].digest);
  });
});

test('no player has two spans that overlap, or one outside the time played, even after a merge', () => {
  check(stepsOf(anyAction), fc.boolean(), (steps, merges) => {
    const { phone, now } = played(steps);
    if (merges) phone.log = withMergedPlayers(phone.log, { [slots.F1C]: slots.F2C });
    const game = phone.game(now);
    fc.pre(game !== undefined);
    const until = new Map();
    for (const shift of game.shifts) {
      const [key, period] = [`${shift.playerId} ${shift.period}`, game.periods[shift.period - 1]];
      expect(shift.startClockMs).toBeLessThanOrEqual(until.get(key) ?? period.startClockMs);
      expect(shift.endClockMs).toBeGreaterThanOrEqual(period.endClockMs);
      expect([lengthOf(shift) > 0, Math.abs(lengthOf(shift) % 1000)]).toEqual([true, 0]);
      until.set(key, shift.endClockMs);
    }
    const alone = replayAlone(phone.log, phone.sessionId);
    mustBeSoundShifts(shiftRecordsOf(alone), alone.format);
    const times = Object.values(tallyOf(game));
    expect(sum(times.map(({ shareMs }) => shareMs))).toBeCloseTo(
      sum(times.map(({ iceMs }) => iceMs)),
      0,
    );
  });
});

/** A fair share by its definition: in each phase, an even part of the available players' time. */
function shareMsOf({ shifts, phases }, playerId) {
  const iceMs = (id, span) =>
    sum(shifts.map((s) => (s.playerId === id && !s.inNet ? overlapMs(s, span ?? s) : 0)));
  const gainsMs = phases.map(({ squad: { available }, ...span }) => {
    const group = Object.keys(available).filter((id) => available[id] === available[playerId]);
    if (group.length === 0) return 0;
    return sum(group.map((id) => iceMs(id, span))) / group.length - iceMs(playerId, span);
  });
  return iceMs(playerId) + sum(gainsMs);
}

test('totals kept up entry by entry are those of the same log read afresh', () => {
  check(stepsOf(anyAction), (steps) => {
    const entries = entriesOf(played(steps).phone.log).sort((a, b) => a.at - b.at);
    let log = EMPTY_LOG;
    for (const entry of entries) {
      log = withEntries(log, [entry]);
      const copy = withEntries(EMPTY_LOG, structuredClone(entriesOf(log)));
      expect(sizeOfLog(entriesOf(log))).toEqual(sizeOfLog(entriesOf(copy)));
      const [replay, now] = [replayOf(log, null), entry.at + 3000];
      if (!replay) continue;
      const [tally, afresh] = [tallyOf(gameSoFar(replay, now)), playedGameOf(copy, null, now)];
      expect(tally).toEqual(tallyOf(afresh));
      const { id } = pick(roster, entries.indexOf(entry));
      expect(tally[id]?.shareMs ?? 0).toBeCloseTo(shareMsOf(afresh, id), 0);
    }
  });
});

test('an action followed by Undo leaves the game as it was', () => {
  check(stepsOf(anyAction), anyAction, (steps, action) => {
    const { phone, now } = played(steps);
    const [before, heldIds] = [phone.game(now), new Set(entriesOf(phone.log).map(({ id }) => id))];
    attempt(phone, [now, action]);
    const added = entriesOf(phone.log).find(({ id }) => !heldIds.has(id));
    fc.pre(!!added && (!['start', 'pause', 'undo'].includes(added.type) || 'when' in added));
    // An undone period's end leaves a pause, which can outrank a colleague's use of the clock.
    fc.pre(added.type !== 'next' || steps.every((step) => step.phone === 0));
    expect(spansOf(phone.play([now, undo]).game(now))).toEqual(spansOf(before));
  });
});

test('after any fit, total time is the head count times the clock played, and no change is reordered', () => {
  const fit = reading.map((clockMs) => (replay, now) => fitTo(replay, clockMs, now));
  check(stepsOf(fc.oneof({ weight: 9, arbitrary: wholeLines }, fit), 1), fit, (steps, last) => {
    const { phone, now } = played(steps);
    const { clockMs } = last(phone.replay, at(now));
    const game = phone.play([now, last]).game(now);
    expect(clockAt(phone.replay, at(now)).clockMs).toBe(clockMs);
    expect(sum(game.shifts.map(lengthOf))).toBe(6 * (400_000 - clockMs));
    const { marks } = phone.replay;
    expect(marks.map(({ entry }) => entry)).toEqual(entriesOf(phone.log));
    expect(marks.filter((mark, index) => mark.playedMs < marks[index - 1]?.playedMs)).toEqual([]);
  });
});

test('a log read through a merge again, as the server does at each tap, replays only the tap', () => {
  const phone = new Phone().open().play([0, start], [5, line('F2')], [10, line('F3')]);
  const movesRead = () =>
    replayOf(withMergedPlayers(phone.log, { [slots.F1C]: slots.F2C }), null).history.moves;
  const before = movesRead();
  phone.play([15, line('F4')]);
  expect(movesRead()[1]).toBe(before[1]);
});

test('a tap, or its undo, late in a game works out nothing early in it again', () => {
  const phone = new Phone().open().play([0, start]);
  for (let turn = 1; turn < 200; turn++) phone.play([turn * 5, line(`F${(turn % 4) + 1}`)]);
  const before = phone.replay.history.moves;
  expect(phone.play([1100, line('F1')]).replay.history.moves[198]).toBe(before[198]);
  const { history, marks } = phone.play([1100, undo], [1100, undo]).replay;
  expect(history.moves[197]).toBe(before[197]);
  expect(marks.at(-1)).toBe(before[197].mark);
});
