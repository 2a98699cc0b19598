import {
  changedPlayerFields,
  nearestFreeJersey,
  NO_STATS,
  playerFields,
  shortName,
  statsLine,
  updatePlayer,
} from '../src';
import { playerWith, uuid } from './sample';

const typed = (fields) =>
  playerFields.safeParse({
    firstName: 'Ana',
    lastName: 'Novak',
    jersey: '9',
    position: 'C',
    ...fields,
  });

describe('typed input', () => {
  test.each([
    ['#12', 12],
    [' 12 ', 12],
    ['# 12', 12],
    ['07', 7],
    ['00', 0],
    ['１２', 12],
  ])('"%s" is number %d', (jersey, read) => expect(typed({ jersey }).data?.jersey).toBe(read));

  test.each(['', '100', '-1', '1.5', '1 2', 'twelve'])('"%s" is no number', (jersey) => {
    expect(typed({ jersey }).error?.issues[0].message).toBe(
      'Jersey number must be a whole number from 0 to 99',
    );
  });

  test('only +/- can be negative, and a blank stat is zero', () => {
    expect(typed({ stats: { plusMinus: '−3', G: '' } }).data?.stats).toEqual({
      plusMinus: -3,
      G: 0,
    });
    expect(typed({ stats: { PIM: '-2' } }).success).toBe(false);
  });

  test('names lose stray spaces, and keep accents and apostrophes', () => {
    expect(typed({ firstName: ' Le\u0301o ', lastName: 'de  l’Île' }).data).toMatchObject({
      firstName: 'Léo',
      lastName: 'de l’Île',
    });
  });
});

test('a restore checks the number, 0 included', () => {
  const data = {
    players: [playerWith(1, { jersey: 0, archived: true }), playerWith(2, { jersey: 0 })],
    lineConfigs: [],
  };
  const restore = (patch) =>
    updatePlayer(data, uuid(1), { archived: false, ...patch }, { userId: '', now: '' });
  expect(() => restore({})).toThrow('Number 0 is already taken');
  expect(restore({ jersey: 1 }).changed?.players).toMatchObject([{ jersey: 1, archived: false }]);
});

test('a save carries only the fields and stats that changed', () => {
  const before = playerWith(9, { firstName: 'Ana', lastName: 'Novak', notes: 'Captain' });
  const changesOf = (fields) => changedPlayerFields(before, typed(fields).data!);
  expect(changesOf({ notes: ' Captain ', stats: NO_STATS })).toEqual({});
  expect(changesOf({ jersey: '0', notes: '', stats: { ...NO_STATS, G: '2' } })).toEqual({
    jersey: 0,
    notes: null,
    stats: { G: 2 },
    was: { notes: 'Captain', stats: { G: 0 } },
  });
});

test.each([
  [12, [12], 13],
  [12, [12, 13], 11],
  [99, [99], 98],
  [1, [1, 2], 3],
])('the free number nearest %d, with %j worn, is %d', (wanted, worn, free) => {
  expect(nearestFreeJersey(wanted, new Set(worn))).toBe(free);
});

test.each([
  ['C', { GP: 14, G: 3, A: 5, PIM: 2, plusMinus: 4 }, '14 GP · 3 G · 5 A · 2 PIM · +4'],
  ['D', { plusMinus: -2 }, '0 GP · 0 G · 0 A · 0 PIM · −2'],
  ['G', { GP: 10, A: 1 }, '10 GP · 1 A'],
])('the summary of a %s with %j is "%s"', (position, stats, line) => {
  const player = playerWith(1, { position, stats: { ...NO_STATS, ...stats } });
  expect(statsLine(player).replaceAll('\u00a0', ' ')).toBe(line);
});

test.each([
  [['Ana Novak', 'Ida Berg'], 'Novak'],
  [['Émile Roy', 'Max ROY'], 'É. Roy'],
  [['Ana Roy', 'alex Roy'], 'Ana Roy'],
  [['𠮷子 田中', '花子 田中'], '𠮷. 田中'],
  [['किरण शर्मा', 'अमन शर्मा'], 'कि. शर्मा'],
])('among %j, the first is shortened to "%s"', (names, short) => {
  const roster = names.map((name, index) => {
    const [firstName, lastName] = name.split(' ');
    return playerWith(index, { firstName, lastName });
  });
  expect(shortName(roster[0], roster)).toBe(short);
});
