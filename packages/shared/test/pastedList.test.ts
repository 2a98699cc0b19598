import { readdirSync, readFileSync } from 'node:fs';
import { readPastedList } from '../src';

/** Each player as "number first|last position side", with "-" for what the list doesn't say. */
const playersIn = (text: string) =>
  readPastedList(text)
    .filter(({ isPlayer }) => isPlayer)
    .map(({ player: { jersey = '-', firstName, lastName, position = '-', shoots = '' } }) =>
      `${jersey} ${firstName}|${lastName} ${position} ${shoots}`.trim(),
    );
const passedOverIn = (text: string) =>
  readPastedList(text).flatMap(({ isPlayer, text }) => (isPlayer ? [] : text));
const lines = (...texts: string[]) => texts.join('\n');
/** A table whose cells are written with "|" between them. */
const tabbed = (...rows: string[]) => lines(...rows).replaceAll('|', '\t');

const [NOAH, MAELLE, SAM, MARY] = [
  '4 Noah|Tremblay D',
  '9 Maëlle|St. Pierre C',
  "31 Sam|D'Amico G",
  '17 Mary-Kate|Okafor RW',
];
const FOUR = [NOAH, MAELLE, SAM, MARY];
const unnumbered = (players: string[]) => players.map((player) => player.replace(/^\d+/, '-'));
const unplaced = (players: string[]) => players.map((player) => player.replace(/\S+$/, '-'));

const FOLDER = `${__dirname}/fixtures/pasted`;
const SAVED_AS: Record<string, (text: string) => string> = {
  'as it is': (text) => text,
  'from Windows': (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  'with old line ends': (text) => text.replaceAll('\n', '\r'),
  'with hard spaces': (text) => text.replaceAll(' ', '\u00A0'),
  'with doubled spaces': (text) => text.replaceAll(' ', '  '),
  'with typeset marks': (text) => text.replaceAll("'", '’').replaceAll('-', '–'),
  'with loose accents': (text) => text.normalize('NFD'),
  'with unseen marks': (text) => text.replace(/^|\b(?=[A-Z])/gm, '\u200E'),
  'with empty lines': (text) => text.replaceAll('\n', '\n\n'),
  'in capitals': (text) => text.toUpperCase(),
  'without capitals': (text) => text.toLowerCase(),
  'under a title': (text) => `Riverside Otters\nExported 2026-09-01\n\n${text}\n\nThanks, Dave`,
};

describe.each(readdirSync(FOLDER))('%s', (name) => {
  const text = readFileSync(`${FOLDER}/${name}`, 'utf8');
  test.each(Object.entries(SAVED_AS))('gives the four players %s', (_, savedAs) => {
    expect(playersIn(savedAs(text)).sort()).toEqual([...FOUR].sort());
  });
});

describe('a line', () => {
  test.each([
    '4 Noah Tremblay D',
    'Noah Tremblay 4 D',
    'D 4 Noah Tremblay',
    'D - Noah Tremblay (4)',
    'Noah Tremblay (#4, defense)',
    'Noah Tremblay, No. 4, Defenceman',
    'Tremblay, Noah #4 D',
    '04 TREMBLAY, NOAH LD',
    'TREMBLAY Noah n° 4 défenseur',
    '4-Noah Tremblay-D',
    '4.Noah Tremblay/D',
    '#4Noah Tremblay — left defence',
    '🏒 4️⃣ *Noah Tremblay* 🔥 D',
    '> 4 Noah "Wall" Tremblay D',
    '4 Noah Tremblay (C) D',
    '4 Noah Tremblay D (A)',
    '4 Noah Tremblay D/F',
    'Defence: Noah Tremblay #4',
    'Defenders - 4 Noah Tremblay',
    'Noah Tremblay is #4 and plays defence',
    '4 Noah Tremblay D 18 1 6 7 -2',
    '4 Noah Tremblay D 10 W 4 L',
    '4 Noah Tremblay D Toronto, ON',
    'Noah Tremblay D, age 11, #4',
    'Noah Tremblay, 2014-03-02, 4, D',
    'Noah Tremblay - March 2, 2014 - 4 - D',
    `Noah Tremblay 4'11" 85 lbs 4 D`,
    'Noah Tremblay (416) 555-0199 4 D t@example.test',
    '4 Noah Tremblay, D, 12 Centre Street, mom: Marie Tremblay',
    '[10/01/2027, 09:15] Coach Dave: 4 Noah Tremblay D',
    '1/10/27, 9:15 AM - Marie Tremblay: Noah Tremblay #4 D',
  ])('%s', (line) => expect(playersIn(line)).toEqual([NOAH]));

  test.each([
    ['0 Jun Park G', '0 Jun|Park G'],
    ['00 Jun Park G', '0 Jun|Park G'],
    ['104 Jun Park G', '104 Jun|Park G'],
    ['8 Jan van der Berg LW', '8 Jan|van der Berg LW'],
    ['van der Berg, Jan 8', '8 Jan|van der Berg -'],
    ['8 Ana Garcia Lopez', '8 Ana|Garcia Lopez -'],
    ['8 Lee, Mary Kate', '8 Mary Kate|Lee -'],
    ['8 Ken Griffey, Jr. F', '8 Ken|Griffey Jr. F'],
    ['8 AJ McDonald W', '8 AJ|McDonald F'],
    ['8 AJ MCDONALD forward (LW)', '8 AJ|McDonald LW'],
    ['8 John C Reilly', '8 John|C Reilly -'],
    ['8 Sam D.', '8 Sam|D. -'],
    ['8 Amy Wing D', '8 Amy|Wing D'],
    ['8 May Chen 2014', '8 May|Chen -'],
    ['Ida Martin 8 2014', '8 Ida|Martin -'],
    ['Chen, May 8 2014-03-02', '8 May|Chen -'],
    ['#8 Theo Rink', '8 Theo|Rink -'],
    ['Kim Street 8', '8 Kim|Street -'],
    ['Ida Berg, Ann Berg, Tom Hart', '- Ida|Berg -'],
    ['8 Bo', '8 Bo| -'],
    ['8 Bo goalie', '8 Bo| G'],
    ['8 Иван Петров', '8 Иван|Петров -'],
    ['8 Ida Berg RW shoots left', '8 Ida|Berg RW L'],
    ['8 Ida Berg (R) D', '8 Ida|Berg D R'],
    ['8 Ida Berg - left early', '8 Ida|Berg -'],
    ['8 Ida Berg - 6 G, 4 A', '8 Ida|Berg -'],
    ['Ida Berg, 12 Maple St', '- Ida|Berg -'],
    ['Ida Berg, 11 years old', '- Ida|Berg -'],
    ['8 Léa Côté ailier droit', '8 Léa|Côté RW'],
  ])('%s', (line, player) => expect(playersIn(line)).toEqual([player]));
});

describe('a message', () => {
  const NAMES = ['Noah Tremblay', 'Maëlle St. Pierre', "Sam D'Amico", 'Mary-Kate Okafor'];
  const BARE = unplaced(unnumbered(FOUR));

  test('its greeting, remarks, staff and signature are passed over, and listed', () => {
    const others = [
      'Riverside Otters',
      'Hi everyone! Here is the U12 roster for 2026-27:',
      'Head Coach: Dave Smith',
      'Ann Lee - manager',
      'Mom: Marie Tremblay 555-0199',
      'Practice is at 6 on Saturday, rink 2',
      'Bring 2 jerseys',
      '12 Maple Street',
      'Go Otters!',
      'Dave Smith',
    ];
    const text = lines(
      ...others.slice(0, 4),
      '4 Noah Tremblay D',
      others[4],
      '9 Maëlle St. Pierre C',
      '',
      ...others.slice(5, 9),
      '',
      others[9],
    );
    expect([playersIn(text), passedOverIn(text)]).toEqual([[NOAH, MAELLE], others]);
  });

  test.each([
    ['alone', lines(...NAMES)],
    ['spaced out', NAMES.join('\n\n')],
    ['between a title and a signature', lines('Riverside Otters', '', ...NAMES, '', 'Dave Smith')],
    ['under a one-word title', lines('Otters', ...NAMES, 'Bring water bottles')],
    ['with bullets', lines('Riverside Otters', ...NAMES.map((name) => `- ${name}`), 'Dave Smith')],
    ['numbered', lines('Riverside Otters', ...NAMES.map((name, at) => `${at + 1}. ${name}`))],
    ['on one line', `Our team: ${NAMES.join(', ')}`],
    [
      'in threes',
      `Line 1: ${NAMES.slice(0, 3).join(' - ')}\n${NAMES[3]}\nHead coach: Ann Lee, Bo Li, Max Roy`,
    ],
    ['with emails', lines(...NAMES.map((name, at) => `${name} <p${at}@example.test>`))],
  ])('names %s', (_, text) => expect(playersIn(text)).toEqual(BARE));

  test('first names alone are all kept, to be completed', () => {
    expect(playersIn(lines('Noah', 'Sam', 'Noah'))).toEqual(['- Noah| -', '- Sam| -', '- Noah| -']);
  });

  test('a name with no number counts among those that have one', () => {
    const text = lines('4 Noah Tremblay D', 'Ida Berg', "31 Sam D'Amico G", 'Max Roy');
    expect(playersIn(text)).toEqual([NOAH, '- Ida|Berg -', SAM, '- Max|Roy -']);
  });

  test.each([
    [
      ['1 Ida Berg', '2 Max Roy', '3 Jun Park'],
      [1, 2, 3],
    ],
    [
      ['4. Ida Berg', '9. Max Roy', '17. Jun Park'],
      [4, 9, 17],
    ],
    [
      ['1. Ida Berg', '9. Max Roy', '17. Jun Park'],
      [1, 9, 17],
    ],
    [
      ['1 Ida Berg 12', '2 Max Roy 7', '3 Jun Park 30'],
      [12, 7, 30],
    ],
    [
      ['1. 12 Ida Berg', '2. 7 Max Roy', '3. Jun Park'],
      [12, 7, '-'],
    ],
    [
      ['(1) Ida Berg 12', 'Defence', '(1) Max Roy 7', '(2) Jun Park'],
      [12, 7, '-'],
    ],
    [
      ['1 Ida Berg 20 3', '2 Max Roy 20 1', '3 Jun Park 20 0'],
      [1, 2, 3],
    ],
  ])('the jerseys of %j are %j', (texts, jerseys) => {
    const read = playersIn(lines(...texts)).map((player) => player.split(' ')[0]);
    expect(read).toEqual(jerseys.map(String));
  });

  test('headings give the position, until the next one', () => {
    const text = lines(
      ...['*Our goalies* 🥅', "Sam D'Amico", '— D —', '4 Noah Tremblay (C)', '5 Ida Berg LW'],
      ...['Forwards (2):', '9 Maëlle St. Pierre (C)', '8 Max Roy', 'Left wings', '7 Jun Park'],
      ...['Call-ups', '6 Eli Fox', 'Coaching staff', 'Dave Smith', 'Gardiens de but', '1 Léa Côté'],
    );
    expect(playersIn(text)).toEqual([
      ...["- Sam|D'Amico G", NOAH, '5 Ida|Berg LW', MAELLE, '8 Max|Roy F', '7 Jun|Park LW'],
      ...['6 Eli|Fox -', '1 Léa|Côté G'],
    ]);
    expect(passedOverIn(text)).toEqual(['Dave Smith']);
  });

  test('several players on a line are all read', () => {
    const text = lines(
      'Defence: 4 Noah Tremblay and Ida Berg',
      "9 Maëlle St. Pierre C, 31 Sam D'Amico G",
    );
    expect(playersIn(text)).toEqual([NOAH, '- Ida|Berg D', MAELLE, SAM]);
  });

  test('a comma after two words is a last name’s only in a list of such names', () => {
    expect(playersIn(lines('4 Tremblay, Noah D', 'Garcia Lopez, Ana #8'))[1]).toBe(
      '8 Ana|Garcia Lopez -',
    );
    expect(playersIn(lines('4 Noah Tremblay D', '#8 Ana Garcia, Ottawa'))[1]).toBe(
      '8 Ana|Garcia -',
    );
  });
});

describe('a table', () => {
  test.each([
    [
      'from a team app, with parents',
      lines(
        'First,Last,Address,City,Birthdate,Jersey Number,Position,Email,Contact 1 First,Contact 1 Last,Contact 1 Phone Number',
        'Noah,Tremblay,"12 Maple St,\nApt 3",Ottawa,03/02/2014,4,Defense,t@example.test,Marie,Roy,555-0199',
        'Dave,Smith,,,,,Head Coach,d@example.test,,,',
        'Maëlle,St. Pierre,,,11/19/2014,9.0,Center,,Luc,St. Pierre,',
        'Maëlle,St. Pierre,,,11/19/2014,9.0,Center,,Eve,St. Pierre,',
      ),
    ],
    [
      'with the parents first',
      tabbed(
        "Parent First Name|Parent Last Name|Phone #|Player's First Name|Player's Last Name|Jersey Size|Jersey #|Pos.",
        'Marie|Roy|5550199|Noah|Tremblay|14|4|D',
        'Luc|Roy|5550198|Maëlle|St. Pierre|12|#9|C/LW',
      ),
    ],
    [
      'in French',
      lines(
        'sep=;',
        'N°;Nom;Prénom;Position;PJ;B;A',
        '4;TREMBLAY;Noah;DG;18;1;6',
        '9;ST. PIERRE;Maëlle;Centre;20;11;7',
      ),
    ],
    [
      'with the surname first in one column',
      lines('Nom Prénom;Numéro;Poste', 'Tremblay Noah;4;Défenseur', 'St. Pierre Maëlle;9;Centre'),
    ],
    [
      'with a rank and totals',
      tabbed(
        'Rk|#|Player|Pos|GP|G|A|P',
        '1|4|Noah Tremblay (C)|D|18|1|6|7',
        '2|9|Maëlle St. Pierre *|C|20|11|7|18',
        '||Team totals||20|12|13|25',
      ),
    ],
    [
      'whose "#" counts the rows',
      tabbed('#|Name|Number|Position', '1|Noah Tremblay|4|D', '2|Maëlle St. Pierre|9|C'),
    ],
    [
      'with the positions beside the names',
      tabbed(
        '|Player|Age|Birthplace',
        '#4|Noah Tremblay (D)|11|Ottawa, ON',
        '#9|Maëlle St. Pierre (C)|11|Laval, QC',
      ),
    ],
    [
      'in parts, each with its header',
      tabbed(
        'Defence',
        '#|Name|GP',
        '4|Noah Tremblay|18',
        '',
        'Centres|#|GP',
        'Maëlle St. Pierre|9|20',
        'Staff',
        'Name|Role',
        'Dave Smith|Bench',
      ),
    ],
    [
      'whose header lost its first cell',
      tabbed('#|Name|Pos', '|4|Noah Tremblay|D', '|9|Maëlle St. Pierre|C'),
    ],
    [
      'whose names have commas and no quotes',
      lines('Player,#,Pos', 'Tremblay, Noah,4,D', 'St. Pierre, Maëlle,9,C'),
    ],
    [
      'with a quote that never closes',
      lines('#,Pos,Name,Notes', '4,D,Noah Tremblay,"tall', '9,C,Maëlle St. Pierre,'),
    ],
    [
      'in Markdown',
      lines(
        '| No. | Name | Pos |',
        '|---|---|---|',
        '| 4 | Noah Tremblay | D |',
        '| 9 | Maëlle St. Pierre | C |',
      ),
    ],
    [
      'lined up with spaces',
      lines(
        '#   Name                Pos  GP',
        '4   Noah Tremblay       D    18',
        '9   Maëlle St. Pierre   C    20',
      ),
    ],
    ['side by side', tabbed('Defence|Centres', '4 Noah Tremblay|9 Maëlle St. Pierre')],
    ['with no header', lines('Noah,Tremblay,4,D', 'Maëlle,St. Pierre,9,C')],
    ['typed with commas', lines('4, Noah, Tremblay, D', '9, Maëlle, St. Pierre, C')],
    ['typed with bars', lines('4 | Noah  | Tremblay | D', '9 | Maëlle | St. Pierre | C')],
    ['numbered by a word processor', tabbed('1.|Noah Tremblay|4|D', '2.|Maëlle St. Pierre|9|C')],
    ['with no header, and last names first', tabbed('D|Tremblay|Noah|4', 'C|St. Pierre|Maëlle|9')],
    [
      'with no header, and parents',
      tabbed(
        'Otters U12',
        '4|Noah Tremblay|Marie Roy|D|t@example.test',
        '9|Maëlle St. Pierre|Luc Roy|C|',
      ),
    ],
    [
      'with no header, a rank and stats',
      tabbed('1|Noah Tremblay|4|D|18|1|6', '2|Maëlle St. Pierre|9|C|20|11|7'),
    ],
    [
      'with an unknown header',
      tabbed('Who|Wears|Spot', 'Noah Tremblay|4|D', 'Maëlle St. Pierre|9|C'),
    ],
    [
      'with numbers in full',
      lines('#,Name,Pos', '4.00E+00,Noah Tremblay,D', `"=""09""",Maëlle St. Pierre,C`),
    ],
    [
      'broken at each name',
      tabbed('#|Name|Pos|GP', '4|', 'Noah Tremblay', 'D|18', '9|', 'Maëlle St. Pierre', 'C|20'),
    ],
    ['broken after each name', tabbed('4|Noah Tremblay', '|D', '9|Maëlle St. Pierre', '|C')],
    [
      'whose rows say "Player"',
      lines(
        'Type,Name,Injured,Size,Jersey,Position',
        'Player,Noah Tremblay,No,S,4,Defence',
        'Player,Maëlle St. Pierre,No,S,9,Centre',
      ),
    ],
    [
      'whose rows say "Player", with no header',
      tabbed('Noah Tremblay|Player|#4|D', 'Maëlle St. Pierre|Player|#9|C'),
    ],
    [
      'with a title that we don’t know',
      tabbed('Kid|Shirt|Spot', 'Noah Tremblay|4|D', 'Maëlle St. Pierre|9|C'),
    ],
    ['as cards', lines('4', 'Noah Tremblay', 'D', '18', '9', 'Maëlle St. Pierre', 'C', '20')],
    [
      'as cards under a title',
      lines(
        'Riverside Otters',
        '4',
        'Noah Tremblay',
        'Defence',
        '9',
        'Maëlle St. Pierre',
        'Centre',
      ),
    ],
    [
      'as cards, name first',
      lines('Noah Tremblay', '#4 · Defence', '', 'Maëlle St. Pierre', '#9 · Centre'),
    ],
    [
      'as cards under headings',
      lines('Defence', '#4', 'Noah Tremblay', 'Centres', '#9', 'Maëlle St. Pierre'),
    ],
  ])('%s', (_, text) => expect(playersIn(text)).toEqual([NOAH, MAELLE]));

  test.each([
    [tabbed('#|Name|Pos|S/C', '8|Ida Berg|L|R', '7|Max Roy|R|Left'), ['LW R', 'RW L']],
    [lines('No;Joueur;Pos;Lance', '8;Ida Berg;AG;D', '7;Max Roy;A;G'), ['LW R', 'F L']],
    [tabbed('8|Ida Berg|R|LW', '7|Max Roy|L|D'), ['LW R', 'D L']],
    [tabbed('#|Name|Gender|G|W', '8|Ida Berg|F|3|1', '7|Max Roy|M|0|2'), ['-', '-']],
  ])('positions and sides of %j', (text, [ida, max]) => {
    expect(playersIn(text)).toEqual([`8 Ida|Berg ${ida}`, `7 Max|Roy ${max}`]);
  });

  test('a row may lack its number, its position or half its name', () => {
    const text = lines(
      '#,First,Last,Pos',
      ',Ida,Berg,',
      'TBD,Max,Roy,D',
      '7,Bo,,G',
      '8,,Li,G',
      '9,Jun Park,,C',
    );
    expect(playersIn(text)).toEqual([
      ...['- Ida|Berg -', '- Max|Roy D', '7 Bo| G', '8 |Li G', '9 Jun|Park C'],
    ]);
  });

  test('a row that says "Player" and has no number is no header', () => {
    const text = lines('Name,Type', 'Ida Berg,Player', 'Ann Berg,Manager', 'Max Roy,Player');
    expect(playersIn(text)).toEqual(['- Ida|Berg -', '- Max|Roy -']);
  });

  test('ages and games played are not taken for numbers', () => {
    const text = tabbed('Ida Berg|11|20', 'Max Roy|11|20', 'Jun Park|12|19', 'Eli Fox|11|20');
    expect(playersIn(text).map((player) => player[0])).toEqual(['-', '-', '-', '-']);
  });

  test('the columns say which words are the first name', () => {
    expect(playersIn('First name,Last name\nMary Kate,Garcia Lopez')).toEqual([
      '- Mary Kate|Garcia Lopez -',
    ]);
  });
});

describe('the limits', () => {
  const list = (count: number) =>
    lines(
      ...Array.from(
        { length: count },
        (_, at) => `${at % 100} Ana ${at < 100 ? 'Roy' : at < 200 ? 'Fox' : 'Li'} C`,
      ),
    );

  test('200 players are read, and one more is refused', () => {
    expect(playersIn(list(200))).toHaveLength(200);
    expect(() => readPastedList(list(201))).toThrow('The limit is 200 players in a pasted list');
  });

  test('more lines than any roster needs are refused', () => {
    expect(() => readPastedList('a\n'.repeat(3001))).toThrow('The limit is 3000 lines');
  });

  test('100 KB is read, and more is refused', () => {
    expect(playersIn('4 Noah Tremblay D'.padEnd(100_000))).toEqual([NOAH]);
    expect(() => readPastedList(' '.repeat(100_001))).toThrow('The limit is 100 KB of pasted text');
  });
});
