import { undoOf } from '../src';
import { line, next, Phone, start } from './sampleGame';

/** A fit that carries no spread, which the replay works out. */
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
      replay.entries.find(({ type }) => type === 'next'),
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
