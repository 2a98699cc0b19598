import { SLOT_KEYS } from '@hlm/shared';
import { expectTotals } from './expectTotals';

const rolls = (count, seconds) => Array(count).fill(`wait ${seconds}, roll`).join(', ');

/** Lines from the numbers in slot order, in which 0 is an empty slot. */
const bench = (forwards: number[], defence: number[]) => ({
  periodsSec: [1440, 1440],
  lines: {
    G1: 30,
    ...Object.fromEntries(forwards.map((jersey, index) => [SLOT_KEYS[index], jersey || null])),
    ...Object.fromEntries(defence.map((jersey, index) => [SLOT_KEYS[12 + index], jersey || null])),
  },
});

test('two centres, three pairs of wingers and five defence', () => {
  expectTotals(
    `start, ${rolls(29, 40)}, wait 40, end`,
    { '2 3 4 5 6': [480, 12], '11 13 21 23 31 33': [400, 10], '12 22': [600, 15], '30': [1200, 1] },
    bench([11, 12, 13, 21, 22, 23, 31, 0, 33], [2, 3, 4, 5, 6]),
  );
});

test('with one centre, all forwards share one order', () => {
  expectTotals(
    `start, ${rolls(11, 60)}, wait 60, end`,
    { '2 4': [480, 4], '3': [480, 5], '11 21': [540, 3], '12 13': [540, 4], '30': [720, 1] },
    bench([11, 12, 13, 21], [2, 3, 4]),
  );
});

test('a winger arrives late, and goes on next', () => {
  expectTotals(
    `sit 33, start, ${rolls(5, 120)}, back 33, restart, ${rolls(5, 120)}, wait 120, end`,
    {
      '2 3 22': [600, 5],
      '4 5 6 11 13 21 23 31': [480, 4],
      '12': [720, 6],
      '30': [1320, 1],
      '33': [240, 2],
    },
    bench([11, 12, 13, 21, 22, 23, 31, 0, 33], [2, 3, 4, 5, 6]),
  );
});

test('even time: seven forwards share three spots', () => {
  expectTotals(
    `start, ${rolls(34, 40)}, wait 40, end`,
    { '2 3 4 5 6': [560, 14], '11 12 13 21 22 23 31': [600, 15], '30': [1400, 1] },
    { ...bench([11, 12, 13, 21, 22, 23, 31], [2, 3, 4, 5, 6]), rotation: 'even' },
  );
});

test('five wingers share two spots, and three defence share two', () => {
  expectTotals(
    `start, ${rolls(29, 40)}, wait 40, end`,
    {
      '2 4': [800, 10],
      '3': [800, 11],
      '11 13 21 23 31': [480, 12],
      '12 22': [600, 15],
      '30': [1200, 1],
    },
    bench([11, 12, 13, 21, 22, 23, 31], [2, 3, 4]),
  );
});

test('whole lines roll as lines, the longest rested first', () => {
  expectTotals(
    'start, wait 40, roll, wait 40, line F4, wait 40, roll, wait 40, roll F, wait 10, roll D, wait 30, end',
    {
      '2 3': [70, 2],
      '4 5': [80, 1],
      '6 7': [50, 1],
      '11 12 13': [80, 2],
      '21 22 23 31 32 33 41 42 43': [40, 1],
      '30': [200, 1],
    },
  );
});

test('an absent starter’s spot is filled from the order, by position', () => {
  expectTotals('sit 12, sit 2, start, wait 40, end', { '3 4 11 13 22 30': [40, 1] });
});

test('with the clock standing, Next still goes through every line', () => {
  expectTotals('roll F, roll F, roll F, start, wait 40, end', { '2 3 30 41 42 43': [40, 1] });
});

test('a four-on-four game opens and rolls with four', () => {
  expectTotals('skaters 4, start, wait 40, roll, wait 30, end', {
    '2 3 11 12': [40, 1],
    '4 5 21 22': [30, 1],
    30: [70, 1],
  });
});

test('a skater in net stays there when their line is sent', () => {
  expectTotals('start, sub 30 22, wait 10, line F2, wait 20, end', {
    '2 3 22': [30, 1],
    '11 12 13': [10, 1],
    '21 23': [20, 1],
  });
});
