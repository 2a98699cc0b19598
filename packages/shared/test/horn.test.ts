import { likelyEnding, undoOf } from '../src';
import { at, line, next, Phone, start } from './sampleGame';

const nextFitted = { type: 'next', finish: 'fit' };
const FORWARDS = ['F1C', 'F2C', 'F3C', 'F4C'];

/** A line a minute for 25 minutes, on a clock that is never paused. The last is F1, at 24:00. */
const neverPaused = () =>
  new Phone()
    .open()
    .play(
      [0, start],
      ...Array.from({ length: 24 }, (_, turn) => [
        60 * (turn + 1),
        line(`F${((turn + 1) % 4) + 1}`),
      ]),
    );

describe('the likely ending', () => {
  const ranOut = () => new Phone().open().play([0, start], [1150, line('F2')]);

  test('is a fit once a whole shift has been tapped past 0:00', () => {
    const phone = ranOut().play([1210, line('F3')], [1260, line('F4')]);
    expect(likelyEnding(phone.replay, at(1300))).toBe('fit');
  });

  test('is not guessed from the next period’s starters', () => {
    expect(likelyEnding(ranOut().replay, at(1500))).toBe('asItStands');
    const phone = ranOut().play([1500, line('F3')], [1508, line('F1')], [1530, line('D2')]);
    expect(likelyEnding(phone.replay, at(1540))).toBeUndefined();
  });

  test('is a fit for a period whose clock was never started', () => {
    const phone = new Phone().open().play([0, start], [1200, next], [1500, line('F2')]);
    expect(likelyEnding(phone.replay, at(1560))).toBeUndefined();
    expect(likelyEnding(phone.play([1560, line('F3')]).replay, at(1600))).toBe('fit');
  });
});

describe('a period ended late in the intermission', () => {
  const onTime = neverPaused()
    .play([1500, nextFitted])
    .times(1500, ...FORWARDS);

  test('is fitted as if it had been ended at the horn', () => {
    const late = neverPaused().play([2100, nextFitted]);
    expect(late.times(2100, ...FORWARDS)).toEqual(onTime);
  });

  test('gives the next period’s starters none of it, and leaves them ready', () => {
    const late = neverPaused().play([2050, line('F3')], [2060, line('D2')], [2100, nextFitted]);
    const times = late.times(2100, ...FORWARDS);
    times.forEach((seconds, index) => expect(Math.abs(seconds - onTime[index])).toBeLessThan(5));
    expect(late.times(2100, 'D2L')).toEqual([0]);
    expect(late.play([2110, start]).times(2140, 'D2L')).toEqual([30]);
  });
});

test('a period begun while the rink still played is taken back with its changes', () => {
  const [ranOut, changes] = [
    [
      [0, start],
      [1150, line('F2')],
    ],
    [
      [1230, line('F3')],
      [1290, line('F4')],
    ],
  ];
  const takeBackNext = (replay) =>
    undoOf(
      replay,
      replay.standing.find(({ type }) => type === 'next'),
    );
  const mended = new Phone()
    .open()
    .play(...ranOut, [1201, next], [1201, start], ...changes, [1300, takeBackNext]);
  const right = new Phone().open().play(...ranOut, ...changes);
  const timesOf = (phone) => phone.play([1350, nextFitted]).times(1350, 'F3C', 'F4C');
  const wanted = timesOf(right);
  expect(Math.min(...wanted)).toBeGreaterThan(45);
  expect(timesOf(mended)).toEqual(wanted);
});
