import {
  changeOfShift,
  chartRowsOf,
  describeEvent,
  formatClock,
  latestMend,
  mendsOfChange,
  missedChange,
  momentToMend,
  nearestShift,
  periodEvents,
  removeEntry,
  undoOf,
} from '../src';
import { slots } from './sample';
import { at, end, line, next, Phone, start, tap, undo } from './sampleGame';

const eventsOf = (phone, seconds, period = 1) => periodEvents(phone.game(seconds), period);

const listOf = (phone, seconds, period = 1) =>
  eventsOf(phone, seconds, period).map((event) => {
    const { text, doubt } = describeEvent(event, phone.replay.bench.lineup.players);
    return [formatClock(event.clockMs), text, doubt].filter(Boolean).join(' ');
  });

function edit(phone, seconds, { change }, { clockMs = change.clockMs, taps = change.taps }) {
  const edited = { time: { period: change.period, clockMs }, taps };
  return phone.play([seconds, mendsOfChange(phone.replay, change, edited, at(seconds))]);
}

const twoChanges = () =>
  new Phone().open().play([0, start], [40, line('F2')], [42, line('D2')], [90, line('F3', 'D3')]);

describe('a period’s list', () => {
  test('has taps within 5 s as one change, and clock settings, the latest first', () => {
    const phone = twoChanges().play([100, { type: 'set', clockMs: 1_105_000 }]);
    expect(listOf(phone, 110)).toEqual([
      '18:25 Clock matched, after one stoppage',
      '18:30 F3 and D3 on',
      '19:20 F2 and D2 on',
    ]);
  });

  test('says of a long shift that a change was missed, and points halfway through it', () => {
    const phone = new Phone()
      .open()
      .play(
        [0, start],
        [40, line('F2', 'D2')],
        [100, line('D3')],
        [160, line('D1')],
        [190, line('F4')],
      );
    expect(listOf(phone, 200).at(-1)).toBe('19:20 F2 and D2 on: 4 5 6 on for 2:30. Missed one?');
    const moment = momentToMend(eventsOf(phone, 200).at(-1)!.mistake);
    expect(formatClock(moment.clockMs)).toBe('18:05');
    phone.play([200, missedChange(phone.replay, moment, line('F3').taps, at(200))]);
    expect(listOf(phone, 200).join()).not.toContain('Missed');
  });

  test('names a wrong head count at the change that caused it', () => {
    const phone = new Phone().open();
    phone.play([0, start], [10, tap({ type: 'on', playerId: slots.F2C, group: 'F' })]);
    expect(listOf(phone, 55)).toEqual(['19:50 5 on: 6 skaters for 0:45. Right?']);
  });

  test('has a change that two devices recorded once, and the rest of both', () => {
    const second = new Phone('second').open(1);
    second.play([1, start], [43, line('F2', 'D2')], [200, line('F1', 'D2')], [220, end]);
    expect(
      listOf(twoChanges().hear(second), 210).flatMap((row) => row.match(/^.* and D\d on/) ?? []),
    ).toEqual(['16:40 F1 and D2 on', '18:30 F3 and D3 on', '19:20 F2 and D2 on']);
  });
});

describe('editing a change', () => {
  test('retimes all of it, replaces one tap and drops another, and one Undo takes that back', () => {
    const phone = twoChanges();
    edit(phone, 120, eventsOf(phone, 120)[1], {
      clockMs: 1_170_000,
      taps: [{ type: 'line', line: 'F4' }, null],
    });
    expect(phone.times(120, 'F1C', 'F2C', 'F4C', 'D1L', 'D2L')).toEqual([30, 0, 60, 90, 0]);
    expect(phone.play([120, undo]).game(120).shifts).toEqual(
      twoChanges()
        .game(120)
        .shifts.map((shift) => ({ ...shift, id: expect.any(String) })),
    );
  });

  test('saves nothing when nothing was changed', () => {
    const phone = twoChanges();
    const { change } = eventsOf(phone, 120)[0];
    expect(
      mendsOfChange(phone.replay, change, { time: change, taps: change.taps }, at(120)),
    ).toEqual([]);
  });

  test('refuses a time that the game has not reached', () => {
    const phone = twoChanges();
    expect(() => edit(phone, 120, eventsOf(phone, 120)[0], { clockMs: 600_000 })).toThrow(
      'The game didn’t get that far',
    );
  });

  test('the latest mend is taken back even after later taps', () => {
    const phone = twoChanges();
    edit(phone, 100, eventsOf(phone, 100)[1], { clockMs: 1_170_000 }).play([110, line('F1')]);
    expect(latestMend(phone.replay, 'another phone')).toBeUndefined();
    const mend = latestMend(phone.replay, phone.deviceId);
    phone.play([115, undoOf(phone.replay, mend)]);
    expect(phone.times(120, 'F1C', 'F2C')).toEqual([50, 50]);
    expect(listOf(phone, 120)).toEqual(['18:10 F1 on', '18:30 F3 and D3 on', '19:20 F2 and D2 on']);
  });
});

describe('removing a clock entry', () => {
  test('a mistaken fit gives the changes their times back, and can be undone', () => {
    const phone = twoChanges().play([120, { type: 'fit', clockMs: 120_000 }]);
    const fitted = phone.times(120, 'F1C', 'F2C', 'F3C');
    phone.play([120, removeEntry(phone.replay, eventsOf(phone, 120).find((e) => e.entry).entry)]);
    expect(phone.times(120, 'F1C', 'F2C', 'F3C')).toEqual([40, 50, 30]);
    phone.play([120, undoOf(phone.replay, latestMend(phone.replay, phone.deviceId))]);
    expect(phone.times(120, 'F1C', 'F2C', 'F3C')).toEqual(fitted);
  });

  test('only the latest period’s end can be taken back', () => {
    const phone = twoChanges().play([100, next], [110, start], [130, next]);
    const endOf = (period) => eventsOf(phone, 140, period).filter(({ kind }) => kind === 'clock');
    expect([...endOf(1), ...endOf(2)].map(({ canRemove }) => canRemove)).toEqual([false, true]);
  });
});

test('a touch on the chart finds the nearest shift, and the change that began it', () => {
  const phone = twoChanges();
  const rows = chartRowsOf(phone.game(120));
  expect(rows.map(({ jersey }) => jersey)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 13, 14, 15, 16, 17, 18, 19,
  ]);
  const changeNear = (row, clockMs) => {
    const shift = nearestShift(rows[row].shifts, { period: 1, clockMs }, 10_000);
    return shift && changeOfShift(eventsOf(phone, 120), shift)?.clockMs;
  };
  expect(changeNear(6, 1_115_000)).toBe(1_110_000);
  expect(changeNear(6, 1_150_000)).toBeUndefined();
  // The opening line came on with the period, so it is the change that took them off.
  expect(changeNear(0, 1_190_000)).toBe(1_160_000);
});
