import type { ListedPlayer, ListedPosition } from './listed';
import { withoutDetails } from './plainText';
import { lookUp, mainPosition, positionOfWord, sideOfWord, withShortPositions } from './vocabulary';

/** A spreadsheet may save 4 as "4.0", "4.00E+00", "'04" or ="04". */
const NUMBER_CELL = /^[='"]{0,2}(?:#|n[o°]\.?)? ?(\d{1,3}(?:[.,]\d+)?(?:e\+?\d+)?)[".*]?$/i;

export function numberInCell(cell: string): number | undefined {
  const number = Number(NUMBER_CELL.exec(cell)?.[1]?.replace(',', '.'));
  return Number.isInteger(number) && number < 1000 ? number : undefined;
}

/** In a column of positions, one letter is enough. A is the French "avant". */
const positionOfLetter = lookUp({ LW: 'l left', RW: 'r right', F: 'a', G: 'goal' });

export function positionInCell(cell: string): ListedPosition | undefined {
  const words = withShortPositions(cell).match(/[^\s/,;&()]+/g) ?? [];
  const positions = words.flatMap((word) => positionOfWord(word) ?? positionOfLetter(word) ?? []);
  // "Jo Wing" is a name.
  return positions.length * 2 > words.length ? mainPosition(positions) : undefined;
}

/** For a column headed as the shooting side, where G and D are "gauche" and "droite". */
const sideOfLetter = lookUp({ L: 'g', R: 'd' });

export const sideInCell = (cell: string): ListedPlayer['shoots'] =>
  sideOfWord(cell) ?? sideOfLetter(cell);

/** A first or last name, without a nickname, a captain's "(C)" or a footnote's star. */
export const wordsInCell = (cell: string): string[] =>
  withoutDetails(cell)
    .replace(/\(.*?\)|".*?"/g, ' ')
    .split(/[\s,;*]+/)
    .filter((word) => /\p{L}/u.test(word));
