import { formatForTeam, isYearOff, settingsOf, STANDARD_FORMAT, suggestedStart } from '../src';

const at = (month, day, hour = 8) => new Date(2027, month - 1, day, hour);

test.each([
  ['a season’s first game is tonight', undefined, false, at(1, 10, 19)],
  ['the next is a week after the last entered', at(3, 9), false, at(3, 16)],
  ['also if that is earlier today', at(1, 3), false, at(1, 10)],
  ['after a break, it is tonight again', at(1, 2), false, at(1, 10, 19)],
  ['unless the past is being entered', at(1, 2), true, at(1, 9)],
])('%s', (_, last, isJustEntered, expected) => {
  const game = last && { startsAt: last.toISOString() };
  expect(suggestedStart(game, isJustEntered, at(1, 10, 12))).toBe(expected.toISOString());
});

test.each([
  ['2026-01-03', true],
  ['2028-01-03', true],
  ['2027-04-20', false],
  ['2026-09-01', false],
  ['', false],
])('when late December 2026 is expected, “%s” is a year off: %s', (date, expected) => {
  expect(isYearOff(date, '2026-12-27T19:00:00Z')).toBe(expected);
});

test('a youth team starts with even time, unless it chose otherwise', () => {
  const rotationOf = (level, chosen = {}) =>
    formatForTeam({ ...STANDARD_FORMAT, ...chosen }, { level }).rotation;
  expect(rotationOf('youth')).toBe('even');
  expect(rotationOf('high_school')).toBe('position');
  expect(rotationOf('youth', { rotation: 'position' })).toBe('position');
  expect(settingsOf(STANDARD_FORMAT)).toMatchObject({
    rotation: 'position',
    minorSec: 120,
    majorSec: 300,
    misconductSec: 600,
  });
});
