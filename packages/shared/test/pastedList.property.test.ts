import fc from 'fast-check';
import Papa from 'papaparse';
import { importInput, importOfPasted, previewPasted, readPastedList, Refusal } from '../src';
import { uuid } from './sample';

const FIRST_NAMES =
  "Noah Maëlle Mary-Kate Sam AJ Léo Jean-Luc Wen Chidi Søren May Will Al Zoë D'Arcy Иван".split(
    ' ',
  );
const LAST_NAMES = [
  ..."Tremblay D'Amico Okafor Li Ng McDonald Côté Smith-Jones O'Neil Lane Page Young Петров".split(
    ' ',
  ),
  ...['St. Pierre', 'van der Berg', 'De La Cruz'],
];
const POSITIONS = {
  C: ['C', 'Centre', 'center'],
  LW: ['LW', 'Left Wing', 'ailier gauche'],
  RW: ['RW', 'right wing', 'AD'],
  D: ['D', 'LD', 'Defense', 'défenseur'],
  G: ['G', 'Goalie', 'gardien'],
};
const HEADINGS = { C: 'Centres', LW: 'Left wings', RW: 'RW:', D: 'DEFENCE', G: '*Goalies*' };

const one = <Value>(...values: Value[]) => fc.constantFrom(...values);

const rosters = fc.uniqueArray(
  fc.record({
    firstName: one(...FIRST_NAMES),
    lastName: one(...LAST_NAMES),
    jersey: fc.integer({ min: 0, max: 99 }),
    position: one(...Object.keys(POSITIONS)),
    spelling: fc.nat(),
  }),
  { minLength: 3, maxLength: 25, size: 'max', selector: ({ jersey }) => jersey },
);

const positionOf = ({ position, spelling }) =>
  POSITIONS[position][spelling % POSITIONS[position].length];
const fullName = ({ firstName, lastName }) => `${firstName} ${lastName}`;
const lastFirst = ({ firstName, lastName }) => `${lastName}, ${firstName}`;

const column = (cellOf, ...titles: string[]) => one(...titles).map((title) => ({ title, cellOf }));
const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });

const nameColumns = fc.oneof(
  fc.tuple(column(fullName, 'Name', 'PLAYER', 'Player name', 'Joueur')),
  fc.tuple(column(lastFirst, 'Name', 'Athlete')),
  fc.tuple(
    column(({ firstName }) => firstName, 'First name', 'first_name', 'Prénom', 'Given Name'),
    column(({ lastName }) => lastName, 'Last', 'Surname', 'LastName', 'Nom'),
  ),
);
const ownColumns = fc.tuple(
  column(({ jersey }) => jersey, '#', 'No.', 'Jersey Number', 'Numéro', 'Sweater'),
  column(positionOf, 'Pos', 'POSITION', 'Poste'),
);
const DETAILS = [
  { title: 'DOB', cellOf: ({ jersey }) => `2014-03-${10 + (jersey % 18)}` },
  { title: 'Email', cellOf: ({ jersey }) => `p${jersey}@example.test` },
  { title: 'Phone number', cellOf: ({ jersey }) => `(416) 555-${1000 + jersey}` },
];
const OTHER_COLUMNS = [
  ...DETAILS,
  { title: 'Parent name', cellOf: ({ lastName }) => `Marie ${lastName}` },
  { title: 'Address', cellOf: ({ jersey }) => `${jersey + 1} Centre Street, Ottawa` },
  { title: 'G', cellOf: ({ spelling }) => spelling % 30 },
  { title: 'GP', cellOf: () => 20 },
];

const tableOf = (columns, delimiter: string, hasHeader: boolean) => (players) =>
  Papa.unparse(
    [
      ...(hasHeader ? [columns.map(({ title }) => title)] : []),
      ...players.map((player) => columns.map(({ cellOf }) => cellOf(player))),
    ],
    { delimiter },
  );
const delimiters = one('\t', ',', ';');

const titledTables = fc
  .tuple(nameColumns, ownColumns, fc.subarray(OTHER_COLUMNS))
  .chain((columns) => fc.tuple(shuffled(columns.flat()), delimiters))
  .map(([columns, delimiter]) => tableOf(columns, delimiter, true));

const untitledTables = fc
  .tuple(nameColumns, ownColumns, fc.subarray(DETAILS))
  .chain(([names, ...others]) => fc.tuple(shuffled([names, ...others.flat()]), delimiters))
  .map(([columns, delimiter]) => tableOf(columns.flat(), delimiter, false));

const lineForms = fc
  .tuple(
    one(fullName, lastFirst),
    one('n', '#n', 'No. n'),
    one('jnp', 'njp', 'npj', 'pjn', 'jpn'),
    one(' ', ' - ', ', ', ' | ', ' – '),
    fc.subarray(DETAILS),
  )
  .map(([nameOf, number, order, joint, details]) => (player, hasPosition: boolean) => {
    const parts = {
      j: number.replace(/n$/, player.jersey),
      n: nameOf(player),
      p: hasPosition && positionOf(player),
    };
    const own = [...order].map((part) => parts[part]).filter(Boolean);
    return [...own, ...details.map(({ cellOf }) => cellOf(player))].join(joint);
  });
const bullets = one(
  () => '',
  () => '• ',
  () => '- ',
  (at: number) => `${at + 1}. `,
  (at: number) => `${at + 1}) `,
);

const messages = fc
  .tuple(fc.array(lineForms, { minLength: 1, maxLength: 3 }), bullets, fc.boolean())
  .map(([forms, bulletAt, hasHeadings]) => (players) => {
    const linesOf = (some) =>
      some.map((player, at) => bulletAt(at) + forms[at % forms.length](player, !hasHeadings));
    if (!hasHeadings) return linesOf(players).join('\n');
    return Object.entries(HEADINGS)
      .flatMap(([key, heading]) => [heading, ...linesOf(players.filter((p) => p.position === key))])
      .join('\n');
  });

const before = one('', 'Otters U12\n\n', 'Hi all, here is our team!\n', 'Riverside Otters\n\n');
const after = one('', '\n', '\n\nThanks, Coach Dave', '\n\nSee you at 6 on Saturday');

const RUNS = { seed: Number(process.env.FIRST_SEED ?? 1), numRuns: 200 };

test.each([
  ['a table with a header', titledTables],
  ['a table without one', untitledTables],
  ['a message', messages],
])('any roster written as %s is read back', (_, forms) => {
  const written = (players) =>
    players.map((p) => `${p.jersey} ${p.firstName}|${p.lastName} ${p.position}`).sort();
  for (const [players, write, title, ending] of fc.sample(
    fc.tuple(rosters, forms, before, after),
    RUNS,
  )) {
    const text = title + write(players) + ending;
    const read = readPastedList(text).flatMap((line) => (line.isPlayer ? line.player : []));
    expect({ text, players: written(read) }).toEqual({ text, players: written(players) });
  }
});

const SCRAPS = [
  ...'\n\n\n\t,;|"\'#.-()@:/ 019',
  ...['Name', 'Pos', 'First', 'Goalies', 'D', 'L', 'Noah', 'St.', 'Roy', '\u0301', '\ud83c', '\0'],
  ...['__proto__', 'constructor', '<b>', 'x'.repeat(70), '104'],
];
const scraps = fc.string({ unit: one(...SCRAPS), maxLength: 120, size: 'max' });

test('any text gives a checklist whose settled rows can be imported, or else a refusal', () => {
  const runs = fc.tuple(scraps, fc.integer({ min: 1, max: 40 })).map(([text, n]) => text.repeat(n));
  fc.assert(
    fc.property(fc.oneof(scraps, runs, fc.string({ unit: 'binary' })), (text) => {
      let lines;
      try {
        lines = readPastedList(text);
      } catch (error) {
        return expect(error).toBeInstanceOf(Refusal);
      }
      const fixes = Object.fromEntries(lines.map(({ key }) => [key, { isPlayer: true }]));
      const rows = previewPasted(lines, { id: uuid(1), roster: [] }, { fixes, choices: {} });
      expect(new Set(rows.map(({ source }) => source.id)).size).toBe(lines.length);
      const settled = rows.filter(({ problem }) => !problem);
      if (settled.length > 0) importInput.parse(importOfPasted(settled, () => uuid(2)));
    }),
    RUNS,
  );
});
