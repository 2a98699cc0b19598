import { most, type Reading } from './listed';
import { countNames, isLowerCase, isPlainlySurname, namePartOf } from './listedNames';
import { countsLines, jerseyColumnIn } from './numbering';
import { hasContact, hasText } from './plainText';
import { readLine, type LineFacts } from './readLine';
import { headingOf } from './vocabulary';

interface Line extends LineFacts {
  text: string;
  /** Among all the lines, blank ones included. */
  at: number;
  jersey?: number;
}

const MOST_NAMES = 4;

const hasName = ({ nameWords }: Line) =>
  nameWords.length > 0 && countNames(nameWords) <= MOST_NAMES;

function withJerseys(lines: readonly Line[]): Line[] {
  const named = lines.filter((line) => hasName(line) && !line.isProse);
  const openings = named.map(({ opening }) => opening?.number);
  const isPunctuated = most(named, ({ opening }) => opening?.isPunctuated);
  const seconds = named.map((line) => line.markedNumber ?? line.otherNumbers[0]);
  const isCounted =
    countsLines(openings) &&
    (isPunctuated ||
      (most(seconds, (number) => number !== undefined) &&
        jerseyColumnIn([openings, seconds]) === 1));
  return lines.map((line) => {
    const { opening, markedNumber, otherNumbers } = line;
    const counts = isCounted || (opening?.isPunctuated && otherNumbers.length === 1);
    const jersey = markedNumber ?? (counts ? undefined : opening?.number) ?? otherNumbers[0];
    return { ...line, jersey };
  });
}

const isBare = ({ jersey, position }: Line) => jersey === undefined && !position;
const isOneWord = ({ nameWords }: Line) => nameWords.length === 1;
const hasSmallLetter = ({ nameWords }: Line) =>
  nameWords.some((word) => isLowerCase(word) && !namePartOf(word));

/** Signs of a title, a remark or a parent, unless most of the list has them too. */
const DOUBTS: ((line: Line) => boolean)[] = [
  hasSmallLetter,
  ({ runsOn }) => runsOn,
  ({ text }) => hasContact(text),
  ({ text }) => /[!?:]\W*$/.test(text),
  ({ text }) => /\b(?:[UM]-?\d\d?|\d\d?U|20\d\d)\b/i.test(text),
  ({ text, opening }) => !opening?.isPunctuated && !/^\s*[-•*·>]\s/.test(text),
];

function mayBePlayer(line: Line): boolean {
  const { jersey, position, markedNumber, isProse, isAdult, nameWords } = line;
  // A real name can be a word of our prose: "#9 Theo Good".
  const isVouchedFor = markedNumber !== undefined || (jersey !== undefined && !!position);
  return hasName(line) && !isAdult && (!isProse || (isVouchedFor && nameWords.length <= 3));
}

/** The lines that are players. One with only a name is judged by the company that it keeps. */
function playersAmong(lines: readonly Line[], headingsAt: ReadonlySet<number>): Set<Line> {
  const candidates = lines.filter(mayBePlayer);
  const candidatesAt = new Set(candidates.map(({ at }) => at));
  const doubts = DOUBTS.filter((doubt) => !most(candidates, doubt));
  const isSure = (line: Line) =>
    !isBare(line) &&
    (line.markedNumber !== undefined || !!line.position || !(isOneWord(line) || line.runsOn));
  const sure = candidates.filter((line) => isSure(line) && !hasSmallLetter(line));
  const [firstSure = Infinity, lastSure = -1] = [sure[0]?.at, sure.at(-1)?.at];
  const hasNeighbour = ({ at }: Line) =>
    candidatesAt.has(at - 1) || candidatesAt.has(at + 1) || headingsAt.has(at - 1);
  const isSpacedOut = !most(candidates, hasNeighbour);
  const isDoubtful = (line: Line) => doubts.some((doubt) => doubt(line));
  const likely = candidates.filter((line) => !isBare(line) || !isDoubtful(line));
  const [areBare, areOneWord] = [!most(likely, (line) => !isBare(line)), most(likely, isOneWord)];

  function isPlayer(line: Line, index: number): boolean {
    const isAtAnEnd = index === 0 || index === candidates.length - 1;
    const isInList = isSpacedOut || hasNeighbour(line) || !isAtAnEnd;
    if (!isBare(line))
      return !!(line.jersey !== undefined && line.position) || isSure(line) || isInList;
    if (isDoubtful(line)) return false;
    if (headingsAt.has(line.at - 1)) return true;
    if (areBare) return isInList && (areOneWord || !isOneWord(line) || !isAtAnEnd);
    const followsList = candidatesAt.has(line.at - 1) && !isOneWord(line);
    return line.at > firstSure && (line.at < lastSure || followsList);
  }
  return new Set(candidates.filter(isPlayer));
}

/** Reads a list of one player to a line, with any titles, headings and remarks among them. */
export function readLines(texts: readonly string[]): Reading[] {
  const headings = texts.map(headingOf);
  const headingsAt = new Set(headings.flatMap((heading, at) => (heading ? at : [])));
  const filled = texts.flatMap((text, at) => (hasText(text) && !headings[at] ? { text, at } : []));
  const read = (isLastFirst: boolean) =>
    filled.map((line): Line => ({ ...line, ...readLine(line.text, { isLastFirst }) }));
  const plain = read(false);
  const isLastFirst = most(plain.filter(mayBePlayer), (line) => line.isLastFirst);
  const lines = withJerseys(isLastFirst ? read(true) : plain);
  const players = playersAmong(lines, headingsAt);

  // In "9, Maëlle, St. Pierre" the commas part columns.
  const hasSurnameIn = (half: 'firstName' | 'lastName') =>
    lines.some((line) => line.isLastFirst && isPlainlySurname(line[half]));
  const areColumns = hasSurnameIn('firstName') && !hasSurnameIn('lastName');

  const readings: (Reading | undefined)[] = headings.map((heading) => heading && { heading });
  for (const line of lines) {
    const { text, firstName, lastName, jersey, position, shoots, mayBeCaptain } = line;
    const isTurned = areColumns && line.isLastFirst;
    const name = isTurned ? { firstName: lastName, lastName: firstName } : { firstName, lastName };
    const player = { ...name, jersey, position, shoots };
    readings[line.at] = { text, player, isPlayer: players.has(line), mayBeCaptain };
  }
  return readings.filter((reading) => reading !== undefined);
}
