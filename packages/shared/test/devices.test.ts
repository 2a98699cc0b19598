import {
  entryToUndo,
  gameStatusOf,
  lateTap,
  LINE_SLOTS,
  recordedByDevice,
  undoOf,
  withMergedPlayers,
} from '../src';
import { slots, uuid } from './sample';
import { at, end, line, next, pause, Phone, start } from './sampleGame';

const spotsOf = (key) => LINE_SLOTS[key].map((slot) => slots[slot]);
const takeOver = (period, clockSec, F = 'F1') => ({
  type: 'claim',
  duties: ['clock', 'F', 'D'],
  rink: {
    period,
    clockMs: clockSec * 1000,
    onIce: { F: spotsOf(F), D: spotsOf('D1'), G: spotsOf('G1') },
  },
});
const undoBy = (deviceId) => (replay, now) => undoOf(replay, entryToUndo(replay, deviceId, now));
const statusOf = (phone) => gameStatusOf(phone.log, null).status;

describe('a takeover', () => {
  /** The coach loses signal after the first change, and taps on. */
  function lostSignal() {
    const coach = new Phone().open().play([0, start], [60, line('F2')]);
    const assistant = new Phone('assistant').hear(coach);
    return { assistant, coach: coach.play([120, line('F3')], [200, line('F1')]) };
  }

  test('gives nobody a stretch that nobody recorded, until the first phone’s taps fill it', () => {
    const { coach, assistant } = lostSignal();
    assistant.play([230, takeOver(1, 970)], [230, start], [260, end]);
    expect(assistant.times(300, 'F1C', 'F2C', 'F3C')).toEqual([90, 0, 0]);
    expect(assistant.game(300).unrecorded).toEqual([
      { period: 1, startClockMs: 1_140_000, endClockMs: 970_000 },
    ]);
    expect(assistant.hear(coach).times(300, 'F1C', 'F2C', 'F3C', 'G1')).toEqual([120, 60, 80, 260]);
    expect(assistant.game(300).unrecorded).toEqual([]);
  });

  test('leaves the first phone’s later taps uncounted', () => {
    const { coach, assistant } = lostSignal();
    assistant.play([230, takeOver(1, 970)], [230, start]);
    coach.play([240, line('F4')], [250, end]).hear(assistant);
    expect([
      coach.times(260, 'F4C', 'G1'),
      coach.replay.timeline.uncounted.length,
      statusOf(coach),
    ]).toEqual([[0, 260], 2, 'live']);
  });

  test('in a later period names the rest of the one before', () => {
    const { assistant } = lostSignal();
    expect(
      assistant.play([3000, takeOver(2, 600)], [3000, start], [3010, end]).game(3010).unrecorded,
    ).toEqual([
      { period: 1, startClockMs: 1_140_000, endClockMs: 0 },
      { period: 2, startClockMs: 1_200_000, endClockMs: 600_000 },
    ]);
  });

  test('at a mistyped clock can be undone', () => {
    const { coach, assistant } = lostSignal();
    assistant.hear(coach).play([230, takeOver(1, 1170)]);
    expect(assistant.times(230, 'G1')).toEqual([30]);
    expect(assistant.play([235, undoBy('assistant')]).times(240, 'F2C', 'G1')).toEqual([60, 240]);
  });

  test('is refused at a clock longer than the period', () => {
    expect(() => lostSignal().assistant.play([230, takeOver(4, 600)])).toThrow(
      'The overtime is 5:00 long',
    );
  });
});

describe('two doors', () => {
  test('merge by time, with only the holder’s taps counting', () => {
    const coach = new Phone().open().play([0, start]);
    const assistant = new Phone('assistant')
      .hear(coach)
      .play([10, { type: 'claim', duties: ['D'] }], [50, line('D2')], [140, line('D3', 'F4')]);
    coach.play([30, line('F2', 'D3')], [60, pause], [100, start], [160, end]).hear(assistant);
    expect(coach.times(200, 'F1C', 'F2C', 'F4C', 'D1L', 'D2L', 'D3L')).toEqual([
      30, 90, 0, 50, 50, 20,
    ]);
  });

  test('each mend their own latest change', () => {
    const coach = new Phone().open().play([0, start]);
    const assistant = new Phone('assistant')
      .hear(coach)
      .play([1, { type: 'claim', duties: ['D'] }], [41, line('D2')]);
    coach
      .play([40, line('F2')])
      .hear(assistant)
      .play([45, (replay) => lateTap(replay, 'phone', 10_000)]);
    expect(coach.times(50, 'F1C', 'D1L')).toEqual([30, 41]);
  });
});

describe('a device that didn’t know the game had started', () => {
  const first = () => new Phone().open().play([0, start], [60, line('F2')], [100, line('F3')]);

  test('counts from where the first one’s taps end', () => {
    const second = new Phone('assistant')
      .open(110)
      .play([120, takeOver(1, 1080, 'F3')], [120, start], [150, line('F4')], [200, end]);
    const both = first().hear(second);
    expect(both.times(999, 'F1C', 'F2C', 'F3C', 'F4C', 'G1')).toEqual([60, 40, 50, 50, 200]);
    expect([both.game(999).unrecorded, both.game(999).shifts.length, statusOf(both)]).toEqual([
      [],
      15,
      'final',
    ]);
  });

  describe('when the first phone comes back to life', () => {
    const second = () =>
      new Phone('assistant')
        .open(110)
        .play(
          [120, takeOver(1, 1080, 'F3')],
          [120, start],
          [150, line('F4')],
          [1100, line('F1')],
          [1200, end],
        );

    test('it is no longer recording the game that the other finished', () => {
      const revived = first();
      expect(recordedByDevice(revived.log, 'phone')).toBeDefined();
      expect(recordedByDevice(revived.hear(second()).log, 'phone')).toBeUndefined();
    });

    test.each([
      ['ending the game', [[5000, end]]],
      ['pausing', [[700, pause]]],
    ])('%s there gives its last line nothing', (_, steps) => {
      const both = first()
        .play(...steps)
        .hear(second());
      expect(both.times(9999, 'F1C', 'F2C', 'F3C', 'F4C')).toEqual([160, 40, 50, 950]);
    });
  });

  test('doesn’t stop the first by ending its own recording', () => {
    const second = new Phone('assistant').open(5).play([5, start], [110, end]);
    expect(recordedByDevice(first().hear(second).log, 'phone')).toBeDefined();
  });

  test('keeps its part when a shift is added there through the first', () => {
    const second = new Phone('assistant')
      .open(110)
      .play([120, takeOver(1, 1080, 'F3')], [120, start], [200, end]);
    const shift = {
      id: uuid(600),
      playerId: slots.F4C,
      period: 1,
      startClockMs: 1_050_000,
      endClockMs: 1_020_000,
    };
    const both = first()
      .hear(second)
      .play([300, { type: 'saveShift', shift, keepsEnd: false }]);
    expect(both.times(999, 'F3C', 'F4C', 'G1')).toEqual([100, 30, 200]);
  });

  test('is kept where the two overlap, and counts once it is picked', () => {
    const second = new Phone('assistant').open(1).play([1, start], [31, line('F4')], [121, end]);
    const both = first().play([120, end]).hear(second);
    const played = (countedId) =>
      both.game(999, countedId).shifts.some(({ playerId }) => playerId === slots.F4C);
    expect([played(both.sessionId), played(second.sessionId), both.times(999, 'G1')]).toEqual([
      false,
      true,
      [120],
    ]);
  });
});

describe('a stray tap', () => {
  test('is undone or discarded, and the game is scheduled again', () => {
    expect(statusOf(new Phone().open().play([0, line('F2')], [1, undoBy('phone')]))).toBe(
      'scheduled',
    );
    expect(
      statusOf(
        new Phone()
          .open()
          .play([0, start], [30, next], [40, end], ...Array(3).fill([50, undoBy('phone')])),
      ),
    ).toBe('scheduled');
    const phone = new Phone().open().play([0, start], [30, end], [40, { type: 'discard' }]);
    expect(statusOf(phone)).toBe('scheduled');
    expect(statusOf(phone.play([50, (replay) => undoOf(replay, replay.discard)]))).toBe('final');
  });

  test('restored beside the real recording is not what the device records', () => {
    const phone = new Phone().open().play([0, start], [20, { type: 'discard' }]);
    const strayId = phone.sessionId;
    const realId = phone.open(100).play([100, start], [200, line('F2')]).sessionId;
    phone.sessionId = strayId;
    phone.play([210, (replay) => undoOf(replay, replay.discard)]);
    expect(recordedByDevice(phone.log, 'phone')?.sessionId).toBe(realId);
    phone.sessionId = realId;
    expect(recordedByDevice(phone.play([240, end]).log, 'phone')).toBeUndefined();
  });

  test('that was ended doesn’t end the real recording when it is restored', () => {
    const phone = new Phone()
      .open()
      .play([0, start], [5, next], [9, end], [20, { type: 'discard' }]);
    const strayId = phone.sessionId;
    const realId = phone.open(100).play([100, start]).sessionId;
    phone.sessionId = strayId;
    phone.play([110, (replay) => undoOf(replay, replay.discard)]);
    expect(recordedByDevice(phone.log, 'phone')?.sessionId).toBe(realId);
  });

  test('after a mistaken discard gives way to the restored recording', () => {
    const phone = new Phone()
      .open()
      .play([0, start], [100, line('F2')], [110, { type: 'discard' }]);
    const realId = phone.sessionId;
    phone.open(120).play([120, line('F3')]).sessionId = realId;
    phone.play([130, (replay) => undoOf(replay, replay.discard)]);
    expect(recordedByDevice(phone.log, 'phone')?.sessionId).toBe(realId);
  });

  test('discarded by a colleague doesn’t hide a game that is still being recorded', () => {
    const coach = new Phone().open().play([0, start]);
    const colleague = new Phone('other').hear(coach).play([20, { type: 'discard' }]);
    expect(
      coach
        .play([40, line('F2')])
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
