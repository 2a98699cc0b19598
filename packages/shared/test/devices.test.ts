import {
  changesOf,
  clockAt,
  dutiesOf,
  entryToUndo,
  gameNotes,
  gapsOf,
  isOffTheClock,
  isRecordedBy,
  lateTap,
  likelyClosing,
  mendsOfChange,
  missedChange,
  recordingsOf,
  replayAlone,
  summarise,
  totalsOf,
  uncountedChanges,
  undoOf,
  withMergedPlayers,
} from '../src';
import { slots, uuid } from './sample';
import { at, claim, end, next, pause, Phone, send, start, takeOver, undo } from './sampleGame';

const format = { periodsSec: [600, 600], overtimesSec: [] };
const [CENTRES, PAIRS] = [
  ['F1C', 'F2C', 'F3C'],
  ['D1L', 'D2L', 'D3L'],
];
const closing = (type) => (replay, now) => likelyClosing(replay, type, now) ?? { type };

/** A change every 50 s of two periods, with 5 minutes between them. Each line plays 400 s. */
const changesAt = (...doors) =>
  Array.from({ length: 23 }, (_, turn) => [
    50 * (turn + 1) + (turn >= 11 ? 300 : 0),
    send(...doors.map((door) => `${door}${((turn + 1) % 3) + 1}`)),
  ]);
const CLOCK = [
  [0, start],
  [600, closing('next')],
  [900, start],
  [1500, closing('end')],
];
const inOrder = (...steps) => steps.sort(([a], [b]) => a - b);
const WHOLE_GAME = inOrder(...CLOCK, ...changesAt('F', 'D'));
const between = (from, to) => WHOLE_GAME.filter(([seconds]) => seconds >= from && seconds < to);
const opened = (deviceId) => new Phone(deviceId).open(-600, { format });
const expectRight = (phone) =>
  expect([phone.times(9999, ...CENTRES, ...PAIRS, 'G1'), phone.status]).toEqual([
    [400, 400, 400, 400, 400, 400, 1200],
    'final',
  ]);

describe('a colleague who pockets the phone takes nothing from the coach’s taps', () => {
  test.each([
    ['after claiming the defence', [[40, claim('D')]]],
    [
      'after one change of the defence',
      [
        [40, claim('D')],
        [52, send('D2')],
      ],
    ],
    ['after taking over', [[40, claim('clock', 'F', 'D')]]],
    ['after taking over with a rough reading', [[40, takeOver(1, 540, 'F3')]]],
    [
      'and ends the game on it an hour later',
      [
        [40, claim('clock', 'F', 'D')],
        [5000, end],
      ],
    ],
  ])('%s', (_, steps) => {
    const coach = opened('coach').play(...between(0, 40));
    const colleague = new Phone('colleague').hear(coach).play(...steps);
    coach.play(...between(40, 9999)).hear(colleague);
    const late = steps.length > 1 && steps[1][0] === 52 ? 2 : 0;
    expect(coach.times(9999, ...CENTRES, ...PAIRS)).toEqual([
      400,
      400,
      400,
      400 + late,
      400 - late,
      400,
    ]);
    expect([coach.status, gapsOf(coach.game(9999))]).toEqual(['final', []]);
    expect(uncountedChanges(coach.replay, 'coach')).toHaveLength(late ? 1 : 0);
  });

  test('and the controls come back to the coach', () => {
    const coach = opened('coach').play(...between(0, 40));
    const colleague = new Phone('colleague').hear(coach).play([40, claim('D')]);
    expect(dutiesOf(coach.play(...between(40, 120)).hear(colleague).replay, 'coach')).toEqual([
      'clock',
      'F',
    ]);
    expect(dutiesOf(coach.play(...between(120, 300)).replay, 'coach')).toEqual(['clock', 'F', 'D']);
  });
});

describe('two doors with no signal', () => {
  const forwards = (...first) =>
    opened('coach').play(...first, ...inOrder(...CLOCK, ...changesAt('F')));
  const defence = (...clock) =>
    opened('door').play([-300, claim('D')], ...inOrder(...clock, ...changesAt('D')));

  test('picking one begins nothing, and leaves the clock to whoever taps Start', () => {
    const door = opened('door').play([-300, claim('D')]);
    const coach = opened('coach').hear(door);
    expect([coach.status, dutiesOf(door.replay, 'door')]).toEqual(['scheduled', ['clock', 'D']]);
    const { replay } = door.hear(coach.play([0, start]));
    expect([dutiesOf(replay, 'coach'), dutiesOf(replay, 'door')]).toEqual([['clock', 'F'], ['D']]);
  });

  test.each([
    ['runs no clock', []],
    ['taps Start and nothing else', [[2, start]]],
    [
      'ends the game on its own phone',
      [
        [2, start],
        [1495, closing('end')],
      ],
    ],
    ['runs a clock of its own', CLOCK.map(([seconds, action]) => [seconds + 3, action])],
  ])('join door by door when the second %s', (_, clock) => {
    const both = forwards().hear(defence(...clock));
    expectRight(both);
    const doorFirst = recordingsOf(both.log).find(({ opening }) => opening.deviceId === 'door');
    expect(totalsOf(both.game(9999, doorFirst.sessionId))).toEqual(totalsOf(both.game(9999)));
  });

  test('join even if neither picked a door', () => {
    expectRight(forwards().hear(opened('door').play(...changesAt('D'))));
  });

  test('the door that has not arrived is named, and nobody is behind for it', () => {
    const game = forwards([-300, claim('F')]).game(9999);
    expect(gameNotes(game, true).join()).toMatch(/^Partial: .*defence/);
    const [F, D] = summarise(game).groups.map(({ players }) => players[0]);
    expect([F.unrecordedMs, D.unrecordedMs, D.totalMs]).toEqual([0, 1_200_000, 0]);
    expect(summarise(game).groups[1].players.filter(({ behindMs }) => behindMs)).toEqual([]);
    expectRight(forwards([-300, claim('F')]).hear(defence()));
  });

  test('a door that lost its signal is missing from there on', () => {
    const door = opened('door').play([-300, claim('D')], ...changesAt('D').slice(0, 5));
    expect(gapsOf(forwards().hear(door).game(9999))).toEqual([
      { period: 1, startClockMs: 290_000, endClockMs: 0, door: 'D' },
      { period: 2, startClockMs: 600_000, endClockMs: 0, door: 'D' },
    ]);
  });

  test('a door’s mends land where they were meant', () => {
    const [missed, late] = [changesAt('D')[14], changesAt('D')[17]];
    const tapped = changesAt('D').flatMap(([seconds, action]) =>
      seconds === missed[0] ? [] : [[seconds === late[0] ? seconds + 20 : seconds, action]],
    );
    const door = opened('door').play([-300, claim('D')], ...tapped);
    expect(isOffTheClock(door.replay, 'door')).toBe(true);
    const change = changesOf(door.replay, 1).find((each) => each.at === at(late[0] + 20));
    const edit = { time: { when: at(late[0]) }, taps: change.taps };
    door.play(
      [1480, (replay, now) => mendsOfChange(replay, change, edit, now)],
      [
        1485,
        (replay, now) =>
          missedChange(replay, { when: at(missed[0]) }, missed[1](replay, now).taps, now),
      ],
    );
    expectRight(forwards().hear(door));
  });

  test('each moves its own late tap', () => {
    const door = opened('door').play([-300, claim('D')], [41, send('D2')]);
    const coach = opened('coach').play([0, start], [40, send('F2')]);
    door.play([45, (replay) => lateTap(replay, 'door', 5000)]);
    coach.hear(door).play([45, (replay) => lateTap(replay, 'coach', 10_000)]);
    expect(coach.times(50, 'F1C', 'D1L')).toEqual([30, 36]);
  });
});

test('an assistant who taps a line before the game doesn’t hold the clock', () => {
  const coach = opened('coach').hear(opened('assistant').play([-60, send('F2')]));
  expect(dutiesOf(coach.replay, 'coach')).toEqual(['clock', 'F', 'D']);
  expect(dutiesOf(coach.play([0, start]).replay, 'assistant')).toEqual([]);
  expect(coach.times(30, 'F2C')).toEqual([30]);
});

describe('two who each record the whole game', () => {
  const other = () =>
    opened('other').play(...WHOLE_GAME.map(([seconds, step]) => [seconds + (seconds % 7), step]));

  test('count it once, and the second says so', () => {
    const first = new Phone('coach')
      .open(-700, { format })
      .play(...WHOLE_GAME)
      .hear(other());
    expectRight(first);
    expect(uncountedChanges(first.replay, 'other')).toHaveLength(23);
  });

  test('can pick which leads where they differ', () => {
    const first = new Phone().open().play([0, start], [60, send('F2')], [120, end]);
    const second = new Phone('other').open(1).play([1, start], [31, send('F4')], [121, end]);
    const played = (countedId) =>
      first
        .hear(second)
        .game(999, countedId)
        .shifts.some(({ playerId }) => playerId === slots.F4C);
    expect([played(first.sessionId), played(second.sessionId)]).toEqual([false, true]);
  });

  test('are not stopped by the other’s End game', () => {
    const coach = opened('coach').play(...between(0, 120));
    coach.hear(new Phone('other').open(5).play([5, start], [110, end]));
    expect(isRecordedBy(coach.log, null, 'coach')).toBe(true);
  });
});

describe('a takeover', () => {
  /** The coach loses signal after the first change, and taps on. */
  function lostSignal() {
    const coach = new Phone().open().play([0, start], [60, send('F2')]);
    const assistant = new Phone('assistant').hear(coach);
    return { assistant, coach: coach.play([120, send('F3')], [200, send('F1')]) };
  }

  test('keeps the clock running', () => {
    const { replay } = lostSignal().assistant.play([230, takeOver(1, 970)]);
    expect(clockAt(replay, at(240))).toMatchObject({ running: true, clockMs: 960_000 });
  });

  test('gives nobody a stretch that nobody recorded, until the first phone’s taps fill it', () => {
    const { coach, assistant } = lostSignal();
    assistant.play([230, takeOver(1, 970)], [260, end]);
    expect(assistant.times(300, ...CENTRES)).toEqual([90, 0, 0]);
    expect(gapsOf(assistant.game(300))).toEqual([
      { period: 1, startClockMs: 1_140_000, endClockMs: 970_000 },
    ]);
    expect(assistant.hear(coach).times(300, ...CENTRES, 'G1')).toEqual([120, 60, 80, 260]);
    expect(gapsOf(assistant.game(300))).toEqual([]);
  });

  test('by the other door leaves the clock before it as the coach ran it', () => {
    const coach = opened('coach').play([-10, claim('F')], [0, start]);
    const door = new Phone('door').hear(coach).play([5, claim('D')], [40, send('D2')]);
    coach.play([60, pause], [90, start]);
    door.play([100, send('D3')], [150, takeOver(1, 480, 'F1', 'D3')]);
    door.play([160, pause], [170, start], [180, pause], [190, start], [200, end]);
    expect(door.hear(coach).times(200, ...PAIRS)).toEqual([40, 30, 80]);
  });

  test('in a later period names the rest of the one before', () => {
    const { assistant } = lostSignal();
    expect(gapsOf(assistant.play([3000, takeOver(2, 600)], [3010, end]).game(3010))).toEqual([
      { period: 1, startClockMs: 1_140_000, endClockMs: 0 },
      { period: 2, startClockMs: 1_200_000, endClockMs: 600_000 },
    ]);
  });

  test('at a mistyped clock can be undone', () => {
    const { coach, assistant } = lostSignal();
    expect(
      assistant
        .hear(coach)
        .play([230, takeOver(1, 1170)])
        .times(230, 'G1'),
    ).toEqual([30]);
    expect(assistant.play([235, undo]).times(240, 'F2C', 'G1')).toEqual([60, 240]);
  });

  test('is refused at a clock longer than the period', () => {
    expect(() => lostSignal().assistant.play([230, takeOver(4, 600)])).toThrow(
      'The overtime is 5:00 long',
    );
  });
});

describe.each([
  ['that had heard of the game', (coach) => new Phone('second').hear(coach)],
  ['that had not', () => new Phone('second').open(100, { format })],
])('after the coach’s phone died, a second %s', (_, secondFor) => {
  function died() {
    const coach = opened('coach').play(...between(0, 120));
    const second = secondFor(coach).play(
      [120, takeOver(1, 480, 'F3', 'D3')],
      ...between(120, 9999),
    );
    return { coach, second };
  }

  test('finishes the game, and the first is no longer recording it', () => {
    const { coach, second } = died();
    expect(isRecordedBy(coach.log, null, 'coach')).toBe(true);
    expectRight(coach.hear(second));
    expect(isRecordedBy(coach.log, null, 'coach')).toBe(false);
  });

  test.each([
    ['pauses', [420, pause]],
    ['ends the period', [420, next]],
    ['ends the game in the intermission', [800, end]],
    ['ends the game afterwards', [5000, end]],
  ])('loses nothing when the first wakes and %s', (__, step) => {
    const { coach, second } = died();
    expectRight(coach.play(step).hear(second));
  });

  test('keeps its part when the first discards its own', () => {
    const { coach, second } = died();
    const both = coach.play([5000, { type: 'discard', onlyOwn: true }]).hear(second);
    expect([both.times(9999, ...CENTRES), both.status]).toEqual([[350, 350, 380], 'final']);
    expect(gapsOf(both.game(9999))).toEqual([
      { period: 1, startClockMs: 600_000, endClockMs: 480_000 },
    ]);
  });
});

describe('a stray tap', () => {
  const restore = (phone, sessionId, seconds) => {
    const replay = replayAlone(phone.log, sessionId);
    const [action] = undoOf(replay, replay.recordings[0].discard);
    return phone.play([seconds, action]);
  };

  test('is undone or discarded, and the game is scheduled again', () => {
    expect(new Phone().open().play([0, send('F2')], [1, undo]).status).toBe('scheduled');
    const ended = () => new Phone().open().play([0, start], [30, next], [40, end]);
    expect(ended().play(...Array(3).fill([50, undo])).status).toBe('scheduled');
    const phone = ended().play([45, { type: 'discard', onlyOwn: true }]);
    expect(phone.status).toBe('scheduled');
    expect(restore(phone, phone.sessionId, 50).status).toBe('final');
  });

  test.each([
    ['left running', [[-3000, start]]],
    [
      'ended',
      [
        [-3000, start],
        [-3000, end],
      ],
    ],
  ])('that was %s on another phone doesn’t harm the real recording', (_, steps) => {
    const stray = new Phone('stray').open(-3000, { format }).play(...steps);
    expectRight(
      opened('coach')
        .play(...WHOLE_GAME)
        .hear(stray),
    );
  });

  test('that was discarded doesn’t end the real recording when it is restored', () => {
    const phone = new Phone().open().play([0, start], [9, end], [20, { type: 'discard' }]);
    const strayId = phone.sessionId;
    restore(phone.open(100).play([100, start]), strayId, 110);
    expect(isRecordedBy(phone.log, null, 'phone')).toBe(true);
  });

  test('discarded by a colleague doesn’t hide a game that is still being recorded', () => {
    const coach = new Phone().open().play([0, start]);
    const colleague = new Phone('other').hear(coach).play([20, { type: 'discard' }]);
    expect(
      coach
        .play([40, send('F2')])
        .hear(colleague)
        .times(50, 'F1C'),
    ).toEqual([40]);
  });

  test('is not taken back once the game is under way', () => {
    expect(
      entryToUndo(new Phone().open().play([0, start]).replay, 'phone', at(30)),
    ).toBeUndefined();
  });
});

test('a player who was merged into another keeps their time', () => {
  const phone = new Phone().open().play([0, start], [30, end]);
  phone.log = withMergedPlayers(phone.log, { [slots.F1C]: uuid(555) });
  expect(phone.game(30).shifts.map(({ playerId }) => playerId)).toContain(uuid(555));
});
