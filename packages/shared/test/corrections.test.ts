import {
  changesOf,
  closingAtHorn,
  lengthOf,
  mendsOfChange,
  otherWay,
  shiftEdit,
  STANDARD_FORMAT,
  withMergedPlayers,
} from '../src';
import { slots, uuid } from './sample';
import { end, Phone, send, start, undo } from './sampleGame';

/** F2's change off was missed, so it reads 1:00 to 6:55. */
const ended = (closing = end) =>
  new Phone()
    .open()
    .play([0, start], [30, send('F3')], [60, send('F2')], [415, send('F1')], [450, closing]);
const shiftsOf = (phone, playerId = slots.F2C) =>
  phone.game(9999).shifts.filter((shift) => shift.playerId === playerId);
const secondsOf = (...given) => shiftsOf(...given).map((shift) => lengthOf(shift) / 1000);
const correct = (phone, fields) => {
  const [shift] = shiftsOf(phone);
  return phone.play([
    500,
    shiftEdit(phone.game(500), slots.F2C, shift, fields && { ...shift, ...fields }),
  ]);
};
const cutShort = () => correct(ended(), { endClockMs: 1_085_000 });
const retime = (index, clockMs) => (replay, now) => {
  const change = changesOf(replay, 1)[index];
  return mendsOfChange(replay, change, { time: { period: 1, clockMs }, taps: change.taps }, now);
};
const periodsOf = (seconds) => ({
  type: 'format',
  format: { ...STANDARD_FORMAT, periodsSec: [seconds] },
});

describe('a correction holds', () => {
  test('when an earlier change is mended', () => {
    expect(secondsOf(cutShort().play([600, retime(0, 1_180_000)]))).toEqual([55]);
  });

  test('when its player is merged into another', () => {
    const phone = cutShort();
    phone.log = withMergedPlayers(phone.log, { [slots.F2C]: uuid(555) });
    expect(secondsOf(phone, uuid(555))).toEqual([55]);
  });

  test('when the period’s length changes', () => {
    expect(secondsOf(cutShort().play([600, periodsOf(900)]))).toEqual([55]);
  });

  test('and moves with the changes around it when the period is fitted anew', () => {
    const fitted = () => ended((replay, now) => closingAtHorn(replay, 'end', now));
    const deleted = correct(fitted(), undefined);
    expect(secondsOf(deleted.play([600, periodsOf(900)]))).toEqual([]);
    const ending = (replay) => otherWay(replay, replay.end);
    expect(secondsOf(deleted.play([700, ending]))).toEqual([]);
  });

  test('when the end is undone and the game goes on', () => {
    const coach = ended();
    const colleague = new Phone('other').hear(coach);
    const shift = shiftsOf(coach, slots.F1C).at(-1);
    colleague.play([
      460,
      shiftEdit(colleague.game(460), slots.F1C, shift, { ...shift, startClockMs: 780_000 }),
    ]);
    coach.play([480, undo], [480, start], [490, end]).hear(colleague);
    expect(secondsOf(coach, slots.F1C)).toEqual([30, 40]);
  });

  test('if it names its shift, through a merge and a new length', () => {
    const phone = ended();
    const { inNet: _, ...shift } = shiftsOf(phone)[0];
    phone.play([
      500,
      { type: 'saveShift', shift: { ...shift, endClockMs: 1_085_000 }, keepsEnd: false },
    ]);
    phone.play([600, periodsOf(900)]);
    phone.log = withMergedPlayers(phone.log, { [slots.F2C]: uuid(555) });
    expect(secondsOf(phone, uuid(555))).toEqual([55]);
  });
});

test('of a correction and a mend of the change that began the shift, the later wins', () => {
  const lateOn = () => correct(ended(), { startClockMs: 1_130_000 });
  expect(secondsOf(lateOn())).toEqual([345]);
  expect(secondsOf(lateOn().play([600, retime(1, 1_145_000)]))).toEqual([360]);
  expect(secondsOf(lateOn().play([600, retime(1, 1_145_000)], [610, undo]))).toEqual([345]);
  expect(secondsOf(cutShort().play([600, retime(1, 1_145_000)]))).toEqual([60]);
  expect(
    secondsOf(correct(ended().play([460, retime(1, 1_145_000)]), { startClockMs: 1_130_000 })),
  ).toEqual([345]);
});

test('both ends of a shift change in one step', () => {
  const phone = correct(ended(), { startClockMs: 1_150_000, endClockMs: 1_100_000 });
  expect([secondsOf(phone), secondsOf(phone.play([600, undo]))]).toEqual([[50], [355]]);
});

describe('an added shift', () => {
  const add = (span) => {
    const phone = ended();
    return phone.play([
      500,
      shiftEdit(phone.game(500), slots.F1C, undefined, { period: 1, ...span }),
    ]);
  };

  test('joins those that it touches', () => {
    expect(secondsOf(add({ startClockMs: 1_170_000, endClockMs: 785_000 }), slots.F1C)).toEqual([
      450,
    ]);
  });

  test.each([
    [{ startClockMs: 1_180_000, endClockMs: 1_160_000 }, 'overlaps'],
    [{ period: 2, startClockMs: 9000, endClockMs: 0 }, 'The 2nd period was never played'],
    [{ startClockMs: 600_000, endClockMs: 550_000 }, 'The 1st period stopped at 12:30'],
  ])('is refused with the reason: %j', (span, reason) => {
    expect(() => add(span)).toThrow(reason);
  });
});
