import { numberInCell, positionInCell, sideInCell, wordsInCell } from './cells';
import { most } from './listed';
import { countNames, isPlainlySurname } from './listedNames';
import { jerseyColumnIn } from './numbering';
import { readLine } from './readLine';
import { headingOf, lookUp, sideOfWord } from './vocabulary';

export type Row = readonly string[];

/** The index of each column that is read. Every other column is dropped. */
export type Columns = Partial<Record<Field, number>>;

const fieldOfTitle = lookUp({
  name: 'name names fullname displayname nom nomcomplet firstlast firstnamelastname prenomnom',
  surnameFirst: 'lastfirst namelastfirst lastnamefirstname surnamefirstname nomprenom',
  first: 'first firstname firstnames fname given givenname givennames forename prenom',
  last: 'last lastname lname surname family familyname nomfamille',
  jersey: `jersey jerseynumber jerseyno jerseynum sweater sweaternumber sweaterno uniform
    uniformnumber uniformno shirt shirtnumber shirtno chandail numerochandail nochandail dossard`,
  number: 'number no num nr nbr numero',
  position: 'position positions pos posn po p poste role',
  shoots:
    'shoots shoot shot sh s sc shootscatches catches hand handed handedness side lr lance tir',
});
type Field = NonNullable<ReturnType<typeof fieldOfTitle>>;

/** "Player's first name" is "First name". "Parent's first name" is not. */
const WHOSE =
  /\b(?:(?:player|skater|athlete|child|kid|participant|member|student|joueu(?:r|se))(?:'?s)?|du|de|et|and|primary|preferred|legal|stick|shooting)\b/gi;

function fieldOf(title: string): Field | undefined {
  const words = title.replace(/([a-z])([A-Z])|_/g, '$1 $2').replace(/#|n°/gi, ' number ');
  const rest = words.replace(WHOSE, '');
  if (/\p{L}/u.test(rest)) return fieldOfTitle(rest) ?? (isGroup(title) ? 'name' : undefined);
  return rest === words || /\d/.test(rest) ? undefined : 'name';
}

/** A league's page may head its names "Goalies". "G" and "W" head stats. */
const isGroup = (title: string) =>
  title.length > 3 && !/^goals?$/i.test(title) && (headingOf(title) ?? 'staff') !== 'staff';

const NAME_FIELDS: (Field | undefined)[] = ['name', 'surnameFirst', 'first', 'last'];

/** A player's own row may say "Player", "Defence", "No" or, of their shirt, "S". */
const mayBeValue = (cell: string) => isGroup(cell) || /^(?:player|joueur|no|[sp])$/i.test(cell);

/** The indexes of a table's headers. A league's page has one for each position. */
export function headersIn(rows: readonly Row[]): number[] {
  const likely = rows.flatMap((row, at) => {
    const titles = row.filter(fieldOf);
    const namesNames = titles.some((title) => NAME_FIELDS.includes(fieldOf(title)));
    const hasNumber = row.some((cell) => numberInCell(cell) !== undefined);
    if (!namesNames || row.filter(Boolean).length < 2) return [];
    const isSure = !titles.every(mayBeValue) && (titles.length > 1 || !hasNumber);
    return isSure || !(hasNumber || titles.every(isGroup)) ? { at, isSure } : [];
  });
  return likely.filter(({ isSure }) => isSure || likely.length === 1).map(({ at }) => at);
}

const cellsAt = (rows: readonly Row[], index: number) =>
  rows.map((row) => row[index] ?? '').filter((cell) => !/^(?:-*|n\/?a|tb[ad]|\?)$/i.test(cell));

const isNumber = (cell: string) => numberInCell(cell) !== undefined;

function jerseysAmong(rows: readonly Row[], indexes: readonly number[]): number | undefined {
  const marked = indexes.find((index) => most(cellsAt(rows, index), (cell) => cell[0] === '#'));
  const columns = indexes.map((index) => cellsAt(rows, index).map(numberInCell));
  return marked ?? indexes[jerseyColumnIn(columns)];
}

/** The columns by their titles. Undefined if the rows don't line up with them. */
export function titledColumns(header: Row, rows: readonly Row[]): Columns | undefined {
  const fields = header.map(fieldOf);
  const titled = (field: Field) => fields.flatMap((each, index) => (each === field ? index : []));
  const holding = (indexes: number[], fits: (cell: string) => unknown) =>
    indexes.filter((index) => most(cellsAt(rows, index), fits));
  const named = (field: Field) => holding(titled(field), (cell) => wordsInCell(cell).length)[0];
  const untitled = header.flatMap((title, index) => (title ? [] : index));
  const unknown = fields.flatMap((field, index) => (field ? [] : index));
  // F and G alone may be genders.
  const isPlainlyPositions = (index: number) =>
    cellsAt(rows, index).every(positionInCell) &&
    cellsAt(rows, index).some((cell) => positionInCell(cell) === 'D');
  const numbers = holding(titled('number'), isNumber);

  const [name, first, last] = [named('name'), named('first'), named('last')];
  const columns: Columns = {
    name,
    surnameFirst: named('surnameFirst'),
    // Beside "Prénom", "Nom" is the last name.
    first: first ?? (last === undefined ? undefined : name),
    last: last ?? (first === undefined ? undefined : name),
    jersey:
      holding(titled('jersey'), isNumber)[0] ??
      jerseysAmong(rows, numbers) ??
      numbers[0] ??
      jerseysAmong(rows, holding(untitled, isNumber)),
    position:
      holding([...titled('position'), ...untitled], positionInCell)[0] ??
      unknown.find(isPlainlyPositions),
    shoots: holding(titled('shoots'), sideInCell)[0],
  };
  const hasName = (name ?? columns.surnameFirst ?? first ?? last) !== undefined;
  const hasNamesForNumbers = holding([...titled('jersey'), ...titled('number')], (cell) =>
    /^\D{2,}$/.test(cell),
  );
  return hasName && (columns.jersey !== undefined || hasNamesForNumbers.length === 0)
    ? columns
    : undefined;
}

function isName(cell: string): boolean {
  const { nameWords, isProse } = readLine(cell);
  return nameWords.join('').length > 1 && !isProse && !positionInCell(cell) && !sideOfWord(cell);
}

/** The columns of a table with no header, by what they hold. Undefined if none holds names. */
export function guessedColumns(rows: readonly Row[]): Columns | undefined {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  const cells = Array.from({ length: width }, (_, index) => cellsAt(rows, index));
  const holding = (fits: (cell: string) => unknown) =>
    cells.flatMap((column, index) => (most(column, fits) ? index : []));

  // A team's name stands on every row.
  const [one, ...others] = holding(isName).filter(
    (index) =>
      most(rows, (row) => row[index]) && (rows.length < 3 || new Set(cells[index]).size > 1),
  );
  if (one === undefined) return undefined;
  const isHalf = (index: number) =>
    most(cells[index] ?? [], (cell) => countNames(wordsInCell(cell)) === 1);
  const other = isHalf(one) ? others.slice(0, 1).find(isHalf) : undefined;
  const hasSurnames = (index: number) => cells[index]?.some(isPlainlySurname);
  const isReversed = other !== undefined && hasSurnames(one) && !hasSurnames(other);

  const shoots = holding(sideOfWord).find((index) => cells[index]?.every(sideOfWord));
  return {
    ...(other === undefined
      ? { name: one }
      : { first: isReversed ? other : one, last: isReversed ? one : other }),
    jersey: jerseysAmong(rows, holding(isNumber)),
    position: holding(positionInCell).find((index) => index !== shoots),
    shoots,
  };
}
