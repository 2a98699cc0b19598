import { expectTotals } from './expectTotals';

const units = {
  PP1: { F: [11, 12, 23], D: [22, 2] },
  PK1: { F: [21, 22], D: [4, 5] },
  PK2: { F: [31, 32], D: [6, 7] },
  '3A': { F: [12, 22], D: [4] },
};

test('a line goes out a forward short during a kill', () => {
  expectTotals(
    'start, wait 30, penalty 13 2:00, line F3, wait 40, line F4, wait 20, end',
    { '2 3 30': [90, 1], '11 12 13': [30, 1], '31 32': [40, 1], '41 42': [20, 1] },
    { units },
  );
});

test('a goal ends the minor, and nobody steps on', () => {
  expectTotals(
    'start, wait 30, pause, penalty 12 2:00, line PK1, start, wait 40, pause, release 12, line F3, line D3, start, wait 100, line F1, wait 20, end',
    {
      '2 3': [30, 1],
      '4 5 21 22': [40, 1],
      '6 7': [120, 1],
      '11 12 13': [50, 2],
      '30': [190, 1],
      '31 32 33': [100, 1],
    },
    { units },
  );
});

test('the player steps on when the minor runs out', () => {
  expectTotals(
    'start, wait 30, pause, penalty 12 2:00, line PK1, wait 20, start, wait 60, line PK2, restart, wait 70, line F4, line D1, wait 20, end',
    {
      '2 3': [50, 2],
      '4 5 21 22': [60, 1],
      '6 7 31 32': [70, 1],
      '11 13': [30, 1],
      '12': [40, 2],
      '30': [180, 1],
      '41 42 43': [20, 1],
    },
    { units },
  );
});

test('a minor carries into the next period', () => {
  expectTotals(
    'start, wait 1150, penalty 2 2:00, line PK1, wait 50, next, wait 900, start, wait 80, end',
    { '2': [1160, 2], '3 11 12 13': [1150, 1], '4 5 21 22': [130, 2], '30': [1280, 2] },
    { units },
  );
});

test('a timed sit leaves the team at full strength, and ends by itself', () => {
  expectTotals(
    'start, wait 30, sit 12 10:00, line F2, wait 300, line F1, on 22, wait 60, line F3, wait 300, line F1, wait 20, end',
    {
      '2 3 30': [710, 1],
      '11 13': [110, 3],
      '12': [50, 2],
      '21 23 31 32 33': [300, 1],
      '22': [360, 1],
    },
    { units },
  );
});

test('a unit with a forward on the point', () => {
  expectTotals(
    'start, wait 30, line PP1, wait 60, line F3, line D2, wait 30, end',
    { '2 11 12': [90, 1], '3 4 5 13 31 32 33': [30, 1], '22 23': [60, 1], '30': [120, 1] },
    { units },
  );
});

test('three on three, by unit and by line', () => {
  expectTotals(
    'start, wait 30, skaters 3, line 3A, wait 40, line F3, line D3, wait 30, end',
    { '2 3 6 11 13 31 32': [30, 1], '4 22': [40, 1], '12': [70, 1], '30': [100, 1] },
    { units },
  );
});

test('a third penalty waits, and its player leaves the box only into an open spot', () => {
  expectTotals(
    'start, penalty 11 2:00, wait 10, penalty 12 2:00, wait 10, penalty 13 2:00, on 22, wait 230, end',
    { '2 3 30': [250, 1], 12: [130, 2], 13: [30, 2], 22: [230, 1] },
  );
});

test('a player’s two minors run one after the other', () => {
  expectTotals('start, penalty 12 2:00, penalty 12 2:00, wait 250, end', {
    '2 3 11 13 30': [250, 1],
    12: [10, 1],
  });
});

test('a penalty follows a corrected clock', () => {
  expectTotals('start, penalty 12 2:00, wait 130, clock 18:10, wait 15, end', {
    '2 3 11 13 30': [125, 1],
    12: [5, 1],
  });
});

test('a line whose centre is in the box sends both wingers', () => {
  expectTotals('start, penalty 22 2:00, line F2, wait 30, end', { '2 3 21 23 30': [30, 1] });
});
