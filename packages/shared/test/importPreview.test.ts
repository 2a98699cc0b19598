import fc from 'fast-check';
import { importOfRows, importPlayers, inSeason, linesToImport, previewImport } from '../src';
import { playerWith, uuid } from './sample';

const [fromId, intoId] = [uuid(901), uuid(902)];
const old = (serial, fields = {}) => playerWith(serial, { seasonId: fromId, ...fields });
const here = (serial, fields = {}) =>
  playerWith(serial, { seasonId: intoId, firstName: 'Newcomer', ...fields });
const copyOf = (serial, fields = {}) => here(serial + 50, { lineageId: uuid(serial), ...fields });
const preview = (players, choices = {}) => previewImport(players, { fromId, intoId }, choices);
const typing = (serial, typedJersey) => ({ [uuid(serial)]: { ticked: true, typedJersey } });
const idMaker =
  (serial = 500) =>
  () =>
    uuid(serial++);

test('rows go by number with 0 first, and only active players start ticked', () => {
  const rows = preview([old(10), old(2, { archived: true }), old(7, { jersey: 0 })]);
  expect(rows.map(({ jersey, ticked }) => [jersey, ticked])).toEqual([
    [0, true],
    [2, false],
    [10, true],
  ]);
});

test('a player already imported cannot be ticked, archived or not', () => {
  const players = [old(1), old(2), copyOf(1), copyOf(2, { archived: true })];
  expect(preview(players, { ...typing(1, '5'), ...typing(2, '6') })).toMatchObject([
    { ticked: false, copy: { id: uuid(51) } },
    { ticked: false, copy: { archived: true } },
  ]);
});

test('a player typed in by hand starts unticked, whatever the case, accents or punctuation', () => {
  const players = [
    old(1, { firstName: 'Jean-Léo', lastName: 'O’Neil' }),
    here(8, { firstName: 'jean leo', lastName: "O'NEIL" }),
  ];
  expect(preview(players)).toMatchObject([{ ticked: false, namesake: { jersey: 8 } }]);
  expect(preview(players, typing(1, undefined))).toMatchObject([{ ticked: true }]);
});

describe('a near name', () => {
  const michael = here(60, { firstName: 'Michael', lastName: 'Smith', jersey: 11 });
  const players = [old(11, { firstName: 'Mike', lastName: 'Smith' }), michael];
  const answer = (isSame) => preview(players, { [uuid(11)]: { isSame } });

  test('on the same number holds the import up with a question', () => {
    expect(preview(players)).toEqual([
      expect.objectContaining({ asksIfSame: true, problem: 'Is this 11 Michael Smith?' }),
    ]);
  });

  test('answered Yes is sent as that player, and answered No needs a number', () => {
    expect(importOfRows(answer(true), [], idMaker()).players).toMatchObject([
      { sameAsId: michael.id },
    ]);
    expect(answer(false)).toMatchObject([
      { problem: 'Number 11 is already taken', suggestion: 12 },
    ]);
  });

  test('is not asked about on another number, or for someone whose whole name is in the list', () => {
    expect(preview([players[0], { ...michael, jersey: 12 }])[0].namesake).toBeUndefined();
    const brother = old(12, { firstName: 'Michael', lastName: 'Smith' });
    expect(preview([...players, brother]).map((row) => row.namesake)).toEqual([undefined, michael]);
  });

  test('is asked about for a call-up of one name, on any number', () => {
    const callUp = here(61, { firstName: '', lastName: 'Smith', callUp: true });
    expect(preview([players[0], callUp])).toMatchObject([{ asksIfSame: true }]);
  });
});

test('of two team-mates with one name, importing one leaves the other ticked', () => {
  const name = { firstName: 'Sam', lastName: 'Lee' };
  expect(preview([old(1, name), old(2, name), copyOf(1, name)])[1]).toMatchObject({
    ticked: true,
    namesake: undefined,
  });
});

test('names in other scripts are told apart', () => {
  const players = [
    old(1, { firstName: '明', lastName: '李' }),
    here(8, { firstName: '伟', lastName: '李' }),
  ];
  expect(preview(players)).toMatchObject([{ ticked: true }]);
});

describe('a clash', () => {
  const players = [old(12), old(13), here(60, { jersey: 12 })];

  test('shows on its row with a free number, which is not applied unasked', () => {
    expect(preview(players)).toMatchObject([
      { jersey: 12, problem: 'Number 12 is already taken', suggestion: 11 },
      { jersey: 13, ticked: true },
    ]);
  });

  test('is settled by unticking', () => {
    expect(preview(players, { [uuid(12)]: { ticked: false } })[0].problem).toBeUndefined();
  });

  test.each([
    ['#7', 7],
    [' 7 ', 7],
    ['07', 7],
    ['0', 0],
  ])('is settled by typing "%s"', (typed, jersey) => {
    expect(preview(players, typing(12, typed))[0]).toMatchObject({ jersey, problem: undefined });
  });

  test.each([
    ['', 'Number 12 is already taken'],
    ['100', 'Jersey number must be a whole number from 0 to 99'],
    ['x', 'Jersey number must be a whole number from 0 to 99'],
    ['13', 'Number 13 is already taken'],
  ])('is not settled by typing "%s", and troubles no other row', (typed, problem) => {
    expect(preview(players, typing(12, typed)).map((row) => row.problem)).toEqual([
      problem,
      undefined,
    ]);
  });

  test('between an archived player and their successor falls on the archived one', () => {
    const rows = preview([old(1, { jersey: 9, archived: true }), old(9)], typing(1, undefined));
    expect(rows.map((row) => row.problem)).toEqual(['Number 9 is already taken', undefined]);
  });

  test('is not offered the number of an unticked player', () => {
    expect(preview([...players, old(11, { archived: true })])[1].suggestion).toBe(14);
  });

  test('has no suggestion when every number is worn', () => {
    const full = Array.from({ length: 100 }, (_, jersey) => here(100 + jersey, { jersey }));
    expect(preview([old(12), ...full])).toMatchObject([
      { problem: 'Number 12 is already taken', suggestion: undefined },
    ]);
  });
});

test('lines come with holes where players don’t return, and games’ own copies stay behind', () => {
  const typedIn = here(60, { firstName: 'Player', lastName: 'No3' });
  const players = [old(1), old(2), old(3), old(4, { callUp: true }), copyOf(2), typedIn];
  const rows = preview(players);
  const slots = { F1LW: uuid(1), F1C: uuid(2), F1RW: uuid(3), G1: uuid(4) };
  const saved = { id: uuid(70), name: 'Home', kind: 'game', slots, units: { PP1F1: uuid(1) } };
  const from = [saved, { ...saved, name: 'Hawks', madeForGameId: uuid(9) }, { name: 'Away' }];
  const lines = linesToImport(from as never, [{ name: 'away' }] as never);
  const input = importOfRows(rows, lines, idMaker());
  const data = { seasons: [{ id: intoId }], players, lineConfigs: [], games: [] };
  const { changed } = importPlayers(data as never, intoId, input, { userId: '', now: '' });
  expect(changed?.lineConfigs).toMatchObject([
    {
      name: 'Home',
      slots: { F1LW: uuid(500), F1C: uuid(52), F1RW: typedIn.id, G1: null },
      units: { PP1F1: uuid(500) },
    },
  ]);
});

test('the preview objects exactly when the server would, and its suggestions always import', () => {
  const jersey = fc.integer({ min: 0, max: 15 });
  const sources = fc.array(
    fc.record({ jersey, archived: fc.boolean(), ticked: fc.boolean(), typed: fc.option(jersey) }),
    { maxLength: 20 },
  );
  const property = fc.property(sources, fc.uniqueArray(jersey), (drawn, worn) => {
    const players = [
      ...drawn.map(({ jersey, archived }, index) => old(index + 1, { jersey, archived })),
      ...worn.map((jersey) => here(100 + jersey, { jersey })),
    ];
    const choices = Object.fromEntries(
      drawn.map(({ ticked, typed }, index) => [
        uuid(index + 1),
        { ticked, typedJersey: typed?.toString() },
      ]),
    );
    const run = (rows) =>
      importPlayers(
        { seasons: [{ id: intoId }], players, lineConfigs: [], games: [] } as never,
        intoId,
        importOfRows(rows, [], idMaker()),
        { userId: '', now: '' },
      );

    const rows = preview(players, choices);
    const unsettled = rows.filter(({ problem }) => problem);
    if (unsettled.length > 0) expect(() => run(rows)).toThrow('is already taken');
    for (const { source, suggestion } of unsettled)
      choices[source.id].typedJersey = `${suggestion}`;

    const settled = preview(players, choices);
    expect(settled.filter(({ problem }) => problem)).toEqual([]);
    expect(inSeason(run(settled).changed!.players!, intoId).map((copy) => copy.jersey)).toEqual(
      settled.filter(({ ticked }) => ticked).map((row) => row.jersey),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});
