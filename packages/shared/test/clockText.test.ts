import {
  describeFormat,
  formatClock,
  formatDuration,
  parseClock,
  periodLengthField,
  periodName,
  STANDARD_FORMAT,
} from '../src';

describe('clock text', () => {
  test.each([
    ['12:34', 754],
    ['1234', 754],
    ['12.34', 754],
    [' 12,34 ', 754],
    ['12 34', 754],
    ['１２：３４', 754],
    ['934', 574],
    ['09:34', 574],
    ['45', 45],
    [':45', 45],
    ['5', 5],
    ['0', 0],
    ['2000', 1200],
    ['45.3', 45.3],
    ['0:08.4', 8.4],
    ['9,0', 9],
    [':08.4', 8.4],
  ])('%p is %p s', (typed, seconds) => {
    expect(parseClock(typed)).toBe(Math.round(seconds * 1000));
  });

  test.each(['', '12:60', '1299', '12:3', '12345', 'ten', '-1:00', '75', '75.3'])(
    '%p is refused',
    (typed) => {
      expect(parseClock(typed)).toBeNull();
    },
  );

  test('the clock rounds up and totals round down', () => {
    expect([
      formatClock(59_001),
      formatClock(1),
      formatDuration(59_999),
      formatDuration(null),
    ]).toEqual(['1:00', '0:01', '0:59', '–']);
  });

  test('periods are named after the format', () => {
    const halves = { periodsSec: [1500, 1320], overtimesSec: [480, 480] };
    expect([1, 2, 3, 4].map((period) => periodName(halves, period))).toEqual([
      '1st half',
      '2nd half',
      'overtime',
      '2nd overtime',
    ]);
    expect([STANDARD_FORMAT, halves].map(describeFormat)).toEqual([
      '3 × 20:00, OT 5:00',
      '25:00, 22:00, OT 2 × 8:00',
    ]);
  });
});

test('a period’s length is never read as tenths of a second', () => {
  expect(['15', '12:30', '12.5'].map((typed) => periodLengthField.safeParse(typed).data)).toEqual([
    900,
    750,
    undefined,
  ]);
});
