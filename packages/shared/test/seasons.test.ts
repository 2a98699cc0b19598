import {
  seasonLabelled,
  seasonLabelOn,
  seasonToImportFrom,
  sortSeasons,
  suggestSeasonLabel,
  wouldBeLatest,
} from '../src';
import { playerWith } from './sample';

const today = new Date(2025, 9, 20);

/** Seasons added on following days of October 2025. Each one's id is its label. */
const added = (...labels) =>
  labels.map((label, index) => ({
    id: label,
    teamId: 'team',
    label,
    startDate: null,
    isCurrent: false,
    createdAt: `2025-10-0${index + 1}T12:00:00.000Z`,
  }));
const order = (seasons) => sortSeasons(seasons).map(({ label }) => label);

test('a hockey year begins in June', () => {
  expect(seasonLabelOn(new Date(2026, 4, 31))).toBe('2025–26');
  expect(seasonLabelOn(new Date(2026, 5, 1))).toBe('2026–27');
});

describe('order', () => {
  test.each([
    [
      ['2025–26', '2023–24', '2026–27', '2024–25'],
      ['2023–24', '2024–25', '2025–26', '2026–27'],
    ],
    [
      ['25/26', '24/25'],
      ['24/25', '25/26'],
    ],
    [
      ['Spring 2026', '2025-2026', 'Summer 2024'],
      ['Summer 2024', '2025-2026', 'Spring 2026'],
    ],
    [
      ['Tryouts', '2025–26', 'Playoffs'],
      ['Tryouts', '2025–26', 'Playoffs'],
    ],
    [
      ['U15-16', 'U13-14'],
      ['U15-16', 'U13-14'],
    ],
  ])('added as %j, seasons sort as %j', (labels, sorted) => {
    expect(order(added(...labels))).toEqual(sorted);
    expect(order(added(...labels).reverse())).toEqual(sorted);
  });

  test('a start date outranks the label', () => {
    const [first, second] = added('2024–25', '2025–26');
    expect(order([first, { ...second, startDate: '2020-09-01' }])).toEqual(['2025–26', '2024–25']);
  });

  test('only a season that follows all others would be the latest', () => {
    const isLatest = (label) => wouldBeLatest(added('2025–26'), label, today);
    expect(['2026–27', 'Playoffs', '2024–25'].map(isLatest)).toEqual([true, true, false]);
  });
});

test.each([
  [['2025–26'], '2026–27', '2024–25'],
  [['2025–26', '2023–24'], '2026–27', '2022–23'],
  [['2025-2026'], '2026-2027', '2024-2025'],
  [['U14 25/26'], 'U14 26/27', 'U14 24/25'],
  [['1999–00'], '2000–01', '1998–99'],
  [['Fall 2025'], 'Fall 2026', 'Fall 2024'],
  [['2025–26', 'Playoffs'], '2026–27', '2024–25'],
  [['First year'], '2025–26', '2025–26'],
])('after %j comes %s, and before comes %s', (labels, next, previous) => {
  expect(suggestSeasonLabel(added(...labels), 'next', today)).toBe(next);
  expect(suggestSeasonLabel(added(...labels), 'previous', today)).toBe(previous);
});

test('a label is found whatever its dash, case or spaces', () => {
  expect(seasonLabelled(added('Fall 2025–26'), 'fall 2025 - 26')?.id).toBe('Fall 2025–26');
});

describe('the season offered for import', () => {
  const seasons = added('2025–26', '2026–27', '2023–24', '2024–25');
  const offered = (into, peopled = seasons.map(({ id }) => id)) =>
    seasonToImportFrom(
      seasons,
      peopled.map((seasonId) => playerWith(1, { seasonId })),
      into,
    )?.id;

  test('is the latest earlier one, in whatever order they were added', () => {
    expect(offered('2026–27')).toBe('2025–26');
    expect(offered('2025–26')).toBe('2024–25');
  });

  test('is the nearest later one for the oldest season', () => {
    expect(offered('2023–24')).toBe('2024–25');
  });

  test('is empty only if all are', () => {
    expect(offered('2026–27', ['2023–24'])).toBe('2023–24');
    expect(offered('2026–27', [])).toBe('2025–26');
  });

  test('is none for a team’s only season', () => {
    expect(seasonToImportFrom(added('2025–26'), [], '2025–26')).toBeUndefined();
  });
});
