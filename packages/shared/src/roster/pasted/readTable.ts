import Papa from 'papaparse';
import { numberInCell, positionInCell, sideInCell, wordsInCell } from './cells';
import { guessedColumns, headersIn, titledColumns, type Columns, type Row } from './columns';
import { most, type ListedLine, type Reading } from './listed';
import { countNames, nameOf } from './listedNames';
import { hasText } from './plainText';
import { readLine } from './readLine';
import { readLines } from './readLines';
import { headingOf, kindOfWord, positionOfWord } from './vocabulary';

const DELIMITERS = ['\t', ';', '|', ','];
const MOST_COLUMNS = 200;
const LONGEST_CELL = 200;
const ROWS_TO_GUESS_FROM = 50;

interface Table {
  rows: Row[];
  headersAt: number[];
  /** A space follows each delimiter, as a writer leaves it and a spreadsheet doesn't. */
  isSpaced: boolean;
}

function tableOf(text: string, delimiter: string): Table {
  const parse = (part: string) => Papa.parse<string[]>(part, { delimiter, newline: '\n' });
  const { data, errors } = parse(text);
  // A quote that never closes must not take the players below it along.
  const raw = errors.length > 0 ? text.split('\n').map((line) => parse(line).data[0] ?? []) : data;
  const tidy = (cell: string) => cell.replace(/\s+/g, ' ').trim().slice(0, LONGEST_CELL);
  const rows = raw.map((row) => row.slice(0, MOST_COLUMNS).map(tidy));
  const headers = new Set(headersIn(rows));
  return {
    rows,
    headersAt: rows.flatMap((row, at) => (headers.has(at) || isSideBySide(row) ? at : [])),
    isSpaced: delimiter !== '\t' && most(raw.filter(isWide), (row) => row[1]?.startsWith(' ')),
  };
}

const filledCells = (row: Row) => row.filter(hasText);
const isWide = (row: Row) => filledCells(row).length > 1;
const textOf = (row: Row) => row.filter(Boolean).join(', ');

function readRow(row: Row, columns: Columns): ListedLine {
  const cell = (field: keyof Columns) => row[columns[field] ?? -1] ?? '';
  const isSurnameFirst = columns.surnameFirst !== undefined;
  const isInHalves = (columns.first ?? columns.last) !== undefined;
  const [first, last] = [wordsInCell(cell('first')), wordsInCell(cell('last'))];
  // One half alone may hold the whole name, and any name may have its number and position with it.
  const whole = isInHalves
    ? `${cell('first')} ${cell('last')}`
    : cell(isSurnameFirst ? 'surnameFirst' : 'name');
  const facts = readLine(whole, { isLastFirst: true, isSurnameFirst });
  const hasBoth = first.length > 0 && last.length > 0;
  const isLastAlone = first.length === 0 && countNames(last) === 1;
  const { firstName, lastName } = hasBoth || isLastAlone ? nameOf(first, last) : facts;
  const beside = hasBoth ? undefined : facts;

  const jerseyBeside = beside?.markedNumber ?? beside?.opening?.number ?? beside?.otherNumbers[0];
  const jersey = numberInCell(cell('jersey')) ?? jerseyBeside;
  const ownPosition = positionInCell(cell('position'));
  const position = ownPosition ?? beside?.position;
  const shoots = sideInCell(cell('shoots')) ?? beside?.shoots;
  const isStaff = (text: string) => wordsInCell(text).some((word) => kindOfWord(word) === 'staff');
  const isBare = jersey === undefined && !position;
  const isRemark = () =>
    filledCells(row).length > 2 ? facts.isProse && !hasBoth : readLine(textOf(row)).isProse;
  const isOther = isBare
    ? isRemark() || row.some(isStaff)
    : facts.isAdult || isStaff(cell('position')) || /^(?:team )?totals?$/i.test(whole.trim());
  return {
    text: textOf(row),
    player: { firstName, lastName, jersey, position, shoots },
    isPlayer: !!(firstName || lastName) && !isOther,
    mayBeCaptain: !ownPosition && beside?.mayBeCaptain,
  };
}

/** The rows under one header, or those of a table that has none. */
function readSection(rows: readonly Row[], columns: Columns): Reading[] {
  const isEveryRowWide = most(
    rows.filter((row) => row.some(hasText)),
    isWide,
  );
  return rows.flatMap((row, at): Reading[] => {
    const [only = '', second] = filledCells(row);
    const heading = headingOf(second === undefined ? only : (row[columns.name ?? -1] ?? ''));
    if (heading) return [{ heading }];
    if (!only) return [];
    const reading = readRow(row, columns);
    if (second !== undefined) return [reading];
    // A lone cell is a title or a note, unless it is a player by itself or stands among the names.
    const [alone] = readLines([only]);
    const isAmongNames = !isEveryRowWide || rows[at - 1]?.some(hasText);
    if (!alone || 'heading' in alone) return [];
    if (reading.isPlayer && alone.isPlayer && isAmongNames) return [reading];
    const { jersey, position } = alone.player;
    return [{ ...alone, isPlayer: alone.isPlayer && jersey !== undefined && !!position }];
  });
}

/** Lines side by side, under "Forwards", "Defence" and "Goalies". */
function readSideBySide(header: Row, rows: readonly Row[]): Reading[] {
  return header.flatMap((title, index) =>
    headingOf(title) ? readLines([title, ...rows.map((row) => row[index] ?? '')]) : [],
  );
}

const isSideBySide = (row: Row) => {
  const headings = filledCells(row).map(headingOf);
  return headings.length > 1 && headings.every(Boolean);
};

const passedOver = (readings: Reading[]): Reading[] =>
  readings.map((reading) => ('heading' in reading ? reading : { ...reading, isPlayer: false }));

function readTitled({ rows, headersAt }: Table): Reading[] {
  const above = rows.slice(0, headersAt[0]).map(textOf);
  const sections = headersAt.flatMap((at, index): Reading[] => {
    const [header = [], ...body] = rows.slice(at, headersAt[index + 1]);
    if (isSideBySide(header)) return readSideBySide(header, body);
    const wide = body.filter(isWide);
    const columns = titledColumns(header, wide.length > 0 ? wide : body);
    if (!columns) return readLines(body.map(textOf));
    const heading = headingOf(header[columns.name ?? -1] ?? '');
    return [...(heading ? [{ heading }] : []), ...readSection(body, columns)];
  });
  return [...passedOver(readLines(above)), ...sections];
}

/** In a message, what stands between the commas differs from line to line. */
function linesUp(rows: readonly Row[], { jersey, position, name, first, last }: Columns): boolean {
  const holdsMore = (cell = '') => {
    const [, ...laterWords] = cell.split(' ');
    return /\d/.test(cell) || laterWords.some(positionOfWord);
  };
  const isElsewhere = (row: Row, index: number | undefined, read: (cell: string) => unknown) =>
    index !== undefined &&
    !!row[index] &&
    read(row[index]) === undefined &&
    row.some((cell) => read(cell) !== undefined);
  const hasOwnColumn = (jersey ?? position) !== undefined;
  return !rows.some(
    (row) =>
      /^\d+[.)]$/.test(row[0] ?? '') ||
      [first, last, hasOwnColumn ? name : -1].some((index) => holdsMore(row[index ?? -1])) ||
      isElsewhere(row, jersey, numberInCell) ||
      isElsewhere(row, position, positionInCell),
  );
}

function readUntitled({ rows, isSpaced }: Table): Reading[] | undefined {
  const wide = rows.filter(isWide);
  const filledCount = rows.filter((row) => row.some(hasText)).length;
  const isTable = !isSpaced && wide.length > 1 && wide.length * 3 > filledCount;
  const columns = isTable && guessedColumns(wide.slice(0, ROWS_TO_GUESS_FROM));
  if (!columns || !linesUp(wide, columns)) return undefined;
  // A header in words that we don't know has one above the numbers.
  const firstAt = rows.findIndex(
    (row) => isWide(row) && !/^\D{4}/.test(row[columns.jersey ?? -1] ?? ''),
  );
  const above = readLines(rows.slice(0, firstAt).map(textOf));
  return [...passedOver(above), ...readSection(rows.slice(firstAt), columns)];
}

/** Undefined unless the text is a table, since a list of lines has commas too. */
export function readTable(text: string): Reading[] | undefined {
  const tables = DELIMITERS.filter((mark) => text.includes(mark)).map((mark) =>
    tableOf(text, mark),
  );
  const titled = tables.find(({ headersAt }) => headersAt.length > 0);
  return titled ? readTitled(titled) : tables.map(readUntitled).find(Boolean);
}
