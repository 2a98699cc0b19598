import { importInput, importOfPasted, previewPasted, readPastedList } from '../src';
import { playerWith, uuid } from './sample';

const SEASON_ID = uuid(902);
const here = (serial, fields = {}) => playerWith(serial, { seasonId: SEASON_ID, ...fields });
const preview = (text: string, { roster = [], id = SEASON_ID, ...edits } = {}) =>
  previewPasted(readPastedList(text), { id, roster }, { fixes: {}, choices: {}, ...edits });
const importOf = (rows, serial = 500) =>
  importInput.parse(importOfPasted(rows, () => uuid(serial++)));

test('what the list leaves out is guessed, and marked', () => {
  const text = 'Ida Berg F\n2 Max Roy\nJun Park D\nEli Fox W\n9 Ana Novak C\nBo Li';
  const rows = preview(text, { roster: [here(1)] });
  expect(rows.map(({ jersey, source, guesses }) => [jersey, source.position, ...guesses])).toEqual([
    [3, 'LW', 'number', 'position'],
    [2, 'C', 'position'],
    [4, 'D', 'number'],
    [5, 'RW', 'number', 'position'],
    [9, 'C'],
    [6, 'LW', 'number', 'position'],
  ]);
  expect(rows.filter(({ problem }) => problem)).toEqual([]);
});

test('a guess gives way to what the coach enters', () => {
  const text = 'Ida Berg\nMax Roy';
  const [, { source, lineKey }] = preview(text);
  const edits = {
    choices: { [source.id]: { typedJersey: '1' } },
    fixes: { [lineKey]: { position: 'G' } },
  };
  expect(preview(text, edits)).toMatchObject([
    { jersey: 2 },
    { jersey: 1, problem: undefined, source: { position: 'G' }, guesses: [] },
  ]);
});

test('a number twice, one over 99 and a one-word name each stop their own row, until put right', () => {
  const text = '4 Ida Berg D\n4 Max Roy D\n104 Jun Park G\n8 Bo C';
  const rows = preview(text);
  expect(rows).toMatchObject([
    { jersey: 4 },
    { problem: 'Number 4 is already taken', suggestion: 5 },
    { problem: 'Jersey number must be a whole number from 0 to 99', suggestion: 99, jersey: 104 },
    { problem: 'Last name is required', badName: 'lastName' },
  ]);

  expect(rows[0].problem).toBeUndefined();

  const settled = preview(`Otters U12\n${text}`, {
    choices: {
      [rows[1].source.id]: { typedJersey: '5' },
      [rows[2].source.id]: { typedJersey: '14' },
    },
    fixes: { [rows[3].lineKey]: { lastName: ' Li ' } },
  });
  expect(settled.filter(({ problem }) => problem)).toEqual([]);
  expect(importOf(settled).players.map(({ jersey, source }) => [jersey, source.lastName])).toEqual([
    [4, 'Berg'],
    [5, 'Roy'],
    [14, 'Park'],
    [8, 'Li'],
  ]);
});

test('a line that was passed over can be made a player, in its place', () => {
  const text = 'Ida Berg\n\n4 Max Roy D\n5 Jun Park D';
  const [{ key, isPlayer }] = readPastedList(text);
  const rows = preview(text, { fixes: { [key]: { isPlayer: true } } });
  expect([isPlayer, rows.map(({ source }) => source.firstName)]).toEqual([
    false,
    ['Ida', 'Max', 'Jun'],
  ]);
});

test('last names that came first can be swapped', () => {
  expect(preview('4 Berg Ida D', { isSwapped: true })).toMatchObject([
    { source: { firstName: 'Ida', lastName: 'Berg' } },
  ]);
});

test('an import holds the players’ own fields, and nothing else of the text', () => {
  const text =
    '#,Name,Pos,Shoots,DOB,Parent,Email,G\n4,Ida Berg,D,L,2014-03-02,Ann Berg,a@example.test,7';
  const source = { firstName: 'Ida', lastName: 'Berg', jersey: 4, position: 'D', shoots: 'L' };
  expect(importOfPasted(preview(text), () => uuid(500))).toEqual({
    players: [{ id: uuid(500), jersey: 4, source: { ...source, lineageId: expect.any(String) } }],
  });
});

test('a player is one person in any list pasted into the season, and another in any other', () => {
  const lineageOf = (text, options?) => preview(text, options)[0].source.lineageId;
  const lineageId = lineageOf('4 Ida Berg D');
  expect(lineageOf('Name;No\nBERG, IDA;04')).toBe(lineageId);
  expect(lineageOf('5 Ida Berg D')).not.toBe(lineageId);
  expect(lineageOf('4 Ida Berg D', { id: uuid(903) })).not.toBe(lineageId);
  expect(preview('4 Ida Berg D', { roster: [here(7, { lineageId })] })).toMatchObject([
    { ticked: false, copy: { jersey: 7 } },
  ]);
});

test('someone who was typed in is recognised, or asked about', () => {
  const roster = [
    here(4, { firstName: 'Ida', lastName: 'Berg' }),
    here(11, { firstName: 'Michael', lastName: 'Smith' }),
  ];
  expect(preview('Ida Berg D\n11 Mike Smith C', { roster })).toMatchObject([
    { ticked: false, isSame: true },
    { asksIfSame: true, problem: 'Is this 11 Michael Smith?' },
  ]);
});
