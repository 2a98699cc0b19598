import type { ListedPlayer, ListedPosition } from './listed';
import { withoutDetails } from './plainText';
import { kindOfWord, positionOfWord, sideOfWord, withShortPositions } from './vocabulary';

export interface Token {
  /** A code mixes letters and digits, as "U12" does. A mark is punctuation, a tab or a wide gap. */
  type: 'word' | 'number' | 'code' | 'mark';
  text: string;
  position?: ListedPosition;
  side?: ListedPlayer['shoots'];
  kind?: ReturnType<typeof kindOfWord>;
}

/** A player's own part of a line is at its start, and far shorter than this. */
const LONGEST_LINE = 300;

const NUMBER_SIGN = /(?:\b(?:n[or°]|num|number|num[eé]ro|jersey)[.:]? ?#?|#) ?(?=\d)/gi;
const TOKEN = /#?\d+(?![\p{L}\d])|[\p{L}\d]+(?:['.-]?[\p{L}\p{M}]|\d)*\.?|\t| {2,}|\S/gu;

function wordToken(text: string): Token {
  // With its full stop, a letter is an initial.
  if (/^(?:.\.)+$/.test(text)) return { type: 'word', text };
  const [position, side, kind] = [positionOfWord(text), sideOfWord(text), kindOfWord(text)];
  return { type: 'word', text, position, side, kind };
}

function tokensOfPiece(text: string): Token[] {
  if (/^#?\d{1,3}$/.test(text)) return [{ type: 'number', text }];
  if (/\d/.test(text)) return [{ type: 'code', text }];
  if (!/^\p{L}/u.test(text)) return [{ type: 'mark', text }];
  // A dash without spaces joins two names, or else a name and a position.
  const parts = text.split('-');
  const isPosition = (part = '') => part.toLowerCase() !== 'wing' && positionOfWord(part);
  if (parts.length === 1 || positionOfWord(text)) return [wordToken(text)];
  if (isPosition(parts.at(-1)))
    return [parts.slice(0, -1).join('-'), '-', ...parts.slice(-1)].flatMap(tokensOfPiece);
  if (isPosition(parts[0]))
    return [...parts.slice(0, 1), '-', parts.slice(1).join('-')].flatMap(tokensOfPiece);
  return [wordToken(text)];
}

/** A line's words, numbers and marks. Its dates, phone numbers and emails are already gone. */
export function tokensOf(line: string): Token[] {
  const text = withShortPositions(withoutDetails(line.slice(0, LONGEST_LINE)))
    .replace(NUMBER_SIGN, ' #')
    .replace(/(\d)(?=[A-ZÀ-Þ][a-zß-ÿ]{2})|([a-zß-ÿ]{2})(?=\d\d?\b)/g, '$1$2 ')
    .trim();
  return (text.match(TOKEN) ?? []).flatMap(tokensOfPiece);
}

export const isAttribute = (token?: Token): boolean =>
  !!token && !!(token.position ?? token.side ?? token.kind === 'label');

/** A word that is no position, side or label for one. */
export const isPlainWord = (token?: Token): boolean =>
  token?.type === 'word' && !isAttribute(token);

export const isGap = (token?: Token): boolean => token?.text.startsWith('  ') ?? false;
