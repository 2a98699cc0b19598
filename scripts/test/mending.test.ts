import { expectTotals } from './expectTotals';

test('five players changed, and both taps were 10 s late', () => {
  expectTotals('start, wait 50, line F2, wait 1, line D2, earlier 10, wait 9, end', {
    '2 3': [41, 1],
    '4 5': [19, 1],
    '11 12 13': [40, 1],
    '21 22 23': [20, 1],
    '30': [60, 1],
  });
});

test('one change of three taps moves together', () => {
  expectTotals(
    'start, wait 50, sub 11 21, wait 2, sub 12 22, wait 2, sub 2 4, wait 3, earlier 10, wait 13, end',
    {
      '2': [44, 1],
      '3 13 30': [70, 1],
      '4': [26, 1],
      '11': [40, 1],
      '12': [42, 1],
      '21': [30, 1],
      '22': [28, 1],
    },
  );
});

test('an earlier, separate change stays where it is', () => {
  expectTotals('start, wait 30, line F2, wait 20, line D2, earlier 10, wait 10, end', {
    '2 3': [40, 1],
    '4 5': [20, 1],
    '11 12 13 21 22 23': [30, 1],
    '30': [60, 1],
  });
});

test('a line change was never tapped', () => {
  expectTotals('start, wait 120, line F3, wait 10, missed 19:00 line F2, wait 20, end', {
    '2 3 30': [150, 1],
    '11 12 13 21 22 23': [60, 1],
    '31 32 33': [30, 1],
  });
});

test('a single change was never tapped', () => {
  expectTotals('start, wait 60, line D2, wait 10, missed 19:30 sub 2 6, wait 20, end', {
    '2 4 5 6': [30, 1],
    '3': [60, 1],
    '11 12 13 30': [90, 1],
  });
});

test('the clock was never started, and the lines were changed twice', () => {
  expectTotals(
    'wait 600, wait 45, line F2, line D2, wait 45, line F3, line D3, wait 30, fit 18:00, end',
    { '2 3 4 5 11 12 13 21 22 23': [45, 1], '6 7 31 32 33': [30, 1], '30': [120, 1] },
  );
});

test('the clock stayed paused after a whistle', () => {
  expectTotals(
    'start, wait 60, pause, wait 20, line F2, wait 55, line F3, wait 20, fit 18:00, end',
    { '2 3 30': [120, 1], '11 12 13': [60, 1], '21 22 23': [40, 1], '31 32 33': [20, 1] },
  );
});

test('the clock was started 50 s late, and put right afterwards', () => {
  expectTotals(
    'start, wait 60, pause, wait 20, line F2, wait 55, line F3, wait 10, start, wait 10, restart, fit 18:00, wait 5, end',
    { '2 3 30': [125, 1], '11 12 13': [60, 1], '21 22 23': [40, 1], '31 32 33': [25, 1] },
  );
});

test('the wrong line for part of a second is no shift', () => {
  expectTotals('start, wait 45.2, line F3, wait 0.4, line F2, wait 44.4, end', {
    '2 3 30': [90, 1],
    '11 12 13 21 22 23': [45, 1],
  });
});

test('the scoreboard shows tenths in the last minute', () => {
  expectTotals('start, wait 1100, pause, clock 45.0, line F2, clock 0:08.0, end', {
    '2 3 30': [1192, 1],
    '11 12 13': [1155, 1],
    '21 22 23': [37, 1],
  });
});

test('undo takes back a mistyped reading', () => {
  expectTotals('start, wait 45, line F2, wait 45, fit 19:30, undo, wait 10, end', {
    '2 3 30': [100, 1],
    '11 12 13': [45, 1],
    '21 22 23': [55, 1],
  });
});

test('a 15-minute period was begun as 20:00', () => {
  expectTotals('start, wait 45, line F2, line D2, wait 30, length 15:00, wait 1200, end', {
    '2 3 11 12 13': [45, 1],
    '4 5 21 22 23': [855, 1],
    '30': [900, 1],
  });
});

test('changes tapped past 0:00 are kept, and the horn fits them in', () => {
  expectTotals(
    'start, wait 60, line F2, wait 60, line F3, wait 60, fit 0:00, end',
    { '2 3 30': [120, 1], '11 12 13': [41, 1], '21 22 23': [37, 1], '31 32 33': [42, 1] },
    { periodsSec: [120] },
  );
});

test('a clock that ran through a whistle gives the time up from both sides of the change', () => {
  expectTotals('start, wait 55, line F2, wait 35, fit 19:00, end', {
    '2 3 30': [60, 1],
    '11 12 13': [35, 1],
    '21 22 23': [25, 1],
  });
});

test('a fit leaves alone what was played before the clock was last set', () => {
  expectTotals('start, wait 60, line F2, wait 10, clock 18:45, wait 60, fit 18:15, end', {
    '2 3 30': [105, 1],
    '11 12 13': [60, 1],
    '21 22 23': [45, 1],
  });
});

test('a right reading after a mistyped one puts the game back', () => {
  expectTotals('start, wait 40, line F2, wait 20, clock 9:00, fit 19:00, end', {
    '2 3 30': [60, 1],
    '11 12 13': [40, 1],
    '21 22 23': [20, 1],
  });
});

test('the clock matched under the wrong length invents no time once the length is right', () => {
  expectTotals('start, wait 45, line F2, wait 30, clock 13:45, length 15:00, wait 5, end', {
    '2 3 30': [80, 1],
    '11 12 13': [45, 1],
    '21 22 23': [35, 1],
  });
});

test('a change can’t be added where the game has not been', () => {
  expect(() => expectTotals('start, wait 30, missed 19:00 line F2', {})).toThrow(
    'The game didn’t get that far',
  );
});
