import type { ListedPlayer, ListedPosition } from './listed';
import { countNames, isLowerCase, nameOf, namePartOf, splitName, type Name } from './listedNames';
import { isAttribute, isGap, isPlainWord, tokensOf, type Token } from './tokens';
import { headingOf, mainPosition } from './vocabulary';

/** What one line holds. Whether it is a player, and which number is theirs, depends on the list. */
export interface LineFacts extends Name, Pick<ListedPlayer, 'position' | 'shoots'> {
  nameWords: string[];
  /** The number that opens the line, which may count the lines. */
  opening?: { number: number; isPunctuated: boolean };
  /** Written with "#" or "No.". */
  markedNumber?: number;
  otherNumbers: number[];
  mayBeCaptain: boolean;
  /** Its name holds a word that no name has. */
  isProse: boolean;
  /** It is about a coach or a parent. */
  isAdult: boolean;
  /** More words follow the name directly, as in a sentence. */
  runsOn: boolean;
  isLastFirst: boolean;
}

const MOST_WORDS = 8;
const CLOSERS: Record<string, string> = { '(': ')', '"': '"', "'": "'" };
const numberOf = ({ text }: Token) => Number(text.replace('#', ''));

/** The name that begins at `start`, and the index of the token after it. */
function nameAt(tokens: readonly Token[], start: number) {
  const words: string[] = [];
  let end = start;
  for (let token = tokens[end]; token && words.length < MOST_WORDS; token = tokens[++end]) {
    const [next, isWhole] = [tokens[end + 1], countNames(words) >= 2];
    const isBeforeName = isPlainWord(next) && !next?.kind;
    const isUnfinished = !isWhole || namePartOf(words.at(-1) ?? '') === 'particle';
    if (isGap(token) && isUnfinished && next?.type === 'word') continue;
    const closer = words.length === 1 && CLOSERS[token.text];
    const isNickname = closer && tokens[end + 2]?.text === closer && isPlainWord(tokens[end + 3]);
    if (isNickname) end += 2;
    else if (token.type !== 'word') break;
    else {
      // "John C Reilly" and "Amy Wing D" are names, whereas "Sam goalie" and "Sam G L" are not.
      const isSurname = token.text.length > 3 && token.position && next?.position;
      if (isAttribute(token) && (isWhole || token.kind || !(isBeforeName || isSurname))) break;
      const isAside = isLowerCase(token.text) && !isLowerCase(words.join(''));
      if (isWhole && (token.kind || (isAside && !namePartOf(token.text)))) break;
      words.push(token.text);
    }
  }
  return { words, end };
}

interface NameStyle {
  /** A comma after several words parts the last name from the first, rather than from a note. */
  isLastFirst?: boolean;
  isSurnameFirst?: boolean;
}

function wholeNameAt(tokens: readonly Token[], start: number, style: NameStyle) {
  const { words, end } = nameAt(tokens, start);
  const pastGap = (at: number) => (isGap(tokens[at]) ? at + 1 : at);
  const joint = tokens[pastGap(end)]?.text;
  const restAt = pastGap(pastGap(end) + 1);
  const canJoin = /^[,;|\t]$/.test(joint ?? '') && isPlainWord(tokens[restAt]);
  const rest = canJoin && !tokens[restAt]?.kind ? nameAt(tokens, restAt) : undefined;
  if (rest) {
    const joined = { words: [...words, ...rest.words], end: rest.end, isLastFirst: false };
    const isHalf = countNames(words) === 1;
    // A second whole name is a parent's.
    const isOtherHalf = isHalf && joint !== ',' && countNames(rest.words) === 1;
    if (isOtherHalf || namePartOf(rest.words.join('')) === 'suffix')
      return { ...joined, ...splitName(joined.words) };
    if (joint === ',' && (isHalf || style.isLastFirst))
      return { ...joined, ...nameOf(rest.words, words), isLastFirst: true };
  }
  return { words, end, ...splitName(words, style.isSurnameFirst), isLastFirst: false };
}

/** The tokens after a name that are about the player: those before any stats, address or remark. */
function ownTokens(tail: readonly Token[]): Token[] {
  const own: Token[] = [];
  for (const [index, token] of tail.entries()) {
    const [before, after] = [tail[index - 1], tail[index + 1]];
    const isNumber = token.type === 'number';
    const isMarked = isNumber && token.text.startsWith('#');
    const isAddress =
      isNumber &&
      isPlainWord(after) &&
      tail
        .slice(index + 1, index + 5)
        .some(({ kind, text }) => kind === 'street' || /^(?:st|dr|lane|way|court)\.?$/i.test(text));
    if (isAddress && !isMarked) break;
    const isLabelled = before?.text === ':' && isPlainWord(tail[index - 2]);
    const followsUnit = before?.kind === 'measure' && tail[index - 2]?.type === 'number';
    const isInRemark =
      isLabelled ||
      (isPlainWord(before) && !followsUnit && (isNumber || before?.kind !== 'prose')) ||
      (after && isPlainWord(after) && (isLowerCase(after.text) || after.kind === 'measure'));
    const isSpeltOut = token.position && token.text.length > 3 && after?.kind !== 'street';
    if (isMarked || isSpeltOut || !isInRemark) own.push(token);
  }
  return own;
}

/** "Goalie: Sam" and "Forwards - Noah" open with a heading of their own. */
function isHeadingAt(tokens: readonly Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  return /^[:-]$/.test(next?.text ?? '') && !!headingOf(token?.text ?? '');
}

export function readLine(line: string, style: NameStyle = {}): LineFacts {
  const tokens = tokensOf(line);
  const found = tokens.findIndex((token, at) => isPlainWord(token) && !isHeadingAt(tokens, at));
  const start = found < 0 ? tokens.length : found;
  const { words: nameWords, end, ...name } = wholeNameAt(tokens, start, style);
  const [head, tail] = [tokens.slice(0, start), tokens.slice(end)];
  const own = [...head, ...ownTokens(tail)];

  const first = head.find(({ type }) => type !== 'mark');
  const opener = first?.type === 'number' && !first.text.startsWith('#') ? first : undefined;
  const numbers = own.filter((token) => token.type === 'number' && token !== opener);
  const marked = numbers.find(({ text }) => text.startsWith('#'));
  // From a second number on, letters label stats: "10 W 4 L".
  const statsAt = numbers.filter((token) => token !== marked)[1];
  const attributes = statsAt && !head.includes(statsAt) ? own.slice(0, own.indexOf(statsAt)) : own;

  const isCaptaincy = (token: Token) =>
    token.text === 'C' &&
    tokens[tokens.indexOf(token) - 1]?.text === '(' &&
    tokens[tokens.indexOf(token) + 1]?.text === ')';
  const positionOf = (token: Token): ListedPosition[] => {
    const said = token.position ?? (head.includes(token) ? headingOf(token.text) : undefined);
    return said && said !== 'players' && said !== 'staff' ? [said] : [];
  };
  const position = mainPosition(attributes.filter((t) => !isCaptaincy(t)).flatMap(positionOf));
  const mayBeCaptain = !position && attributes.some(isCaptaincy);
  const kinds = tokens.slice(start, end).map(({ kind }) => kind);
  const isStreet = kinds.includes('street') || /^(?:st|dr)\.?$/i.test(nameWords.at(-1) ?? '');
  const hasNumber = !!(opener ?? numbers[0]);

  return {
    ...name,
    nameWords,
    opening: opener && {
      number: numberOf(opener),
      isPunctuated: /^[.)\]]$/.test(tokens[tokens.indexOf(opener) + 1]?.text ?? ''),
    },
    markedNumber: marked && numberOf(marked),
    otherNumbers: numbers.filter((token) => token !== marked).map(numberOf),
    position: mayBeCaptain ? 'C' : position,
    shoots: attributes.find(({ side }) => side)?.side,
    mayBeCaptain,
    // "12 Maple Street" is an address, and "Kim Street 12" a player.
    isProse: kinds.some((kind) => kind && kind !== 'street') || (!!opener && isStreet),
    isAdult:
      kinds.some((kind) => kind === 'staff' || kind === 'family') ||
      head.some(({ text }) => headingOf(text) === 'staff') ||
      (!hasNumber && !position && tail.some(({ kind }) => kind === 'staff')),
    runsOn: isPlainWord(tail[0]) || (tail[0]?.type === 'number' && !own.includes(tail[0])),
    isLastFirst: name.isLastFirst,
  };
}
