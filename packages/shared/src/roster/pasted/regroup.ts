// Lists that don't give each player one line are rewritten so that they do.
import { countNames } from './listedNames';
import { hasText } from './plainText';
import { readLine, type LineFacts } from './readLine';
import {
  headingOf,
  kindOfWord,
  positionOfWord,
  sideOfWord,
  withShortPositions,
} from './vocabulary';

const isFullName = ({ nameWords, isProse }: LineFacts) => countNames(nameWords) >= 2 && !isProse;

const hasNumber = ({ opening, markedNumber, otherNumbers }: LineFacts) =>
  (opening ?? markedNumber ?? otherNumbers[0]) !== undefined;

/** Two names, or a few that share the first one's surname, are a child and their parents. */
function areTeamMates(players: readonly LineFacts[]): boolean {
  const [child, ...others] = players;
  const isFamily = others.length < 4 && others.some(({ lastName }) => lastName === child?.lastName);
  return others.length > 1 && !isFamily && !players.some(hasNumber);
}

/** Splits "Defence: 4 Noah Tremblay, 5 Ida Berg and 6 Max Roy" at each player. */
export function splitRun(line: string): string[] {
  const [, label = '', run = ''] = /^([^:,;]*:)?(.*)$/.exec(line) ?? [];
  const pieces = run.split(/[,;/|&]| - | and | et /).filter(hasText);
  const isRun = pieces.length > 1 && pieces.every((piece) => /\S +\S/.test(piece));
  if (!isRun || line.includes('\t')) return [line];
  const players = pieces.map((piece) => readLine(piece));
  const heading = headingOf(label);
  const areSeveral =
    heading !== undefined ||
    areTeamMates(players) ||
    players.every(hasNumber) ||
    players.every(({ position }) => position);
  if (!areSeveral || !players.every(isFullName) || readLine(label).isAdult) return [line];
  return heading ? pieces.map((piece) => `${label} ${piece}`) : [label, ...pieces];
}

/** A quick look, which spares most lists a second reading. */
const mayLackName = (line: string) =>
  (withShortPositions(line).match(/\p{L}{4,}/gu) ?? []).every(
    (word) => positionOfWord(word) ?? sideOfWord(word) ?? kindOfWord(word),
  );

/**
 * A league's page, copied on a phone, gives a player's number, name and position a line each.
 * This joins each name with the lines around it that have no name. Undefined for any other list.
 */
export function joinCards(lines: readonly string[]): string[] | undefined {
  const filled = lines.filter(hasText);
  if (filled.filter(mayLackName).length < 2) return undefined;
  const facts = filled.map((line) => readLine(line));
  const nameCount = facts.filter(isFullName).length;
  const isNumber = facts.map((line) => line.nameWords.length === 0 && hasNumber(line));
  const isPosition = filled.map((line) => !!positionOfWord(withShortPositions(line)));
  const areAsMany = (marks: boolean[]) =>
    marks.filter(Boolean).length >= Math.max(2, nameCount * 0.6);
  const numberedAt = facts.flatMap((line, at) => (isFullName(line) && hasNumber(line) ? at : []));
  const areCards =
    numberedAt.length === 0
      ? areAsMany(isNumber)
      : numberedAt.length > 1 &&
        numberedAt.every((at) => isPosition[at + 1]) &&
        !isPosition[(numberedAt[0] ?? 0) - 1];
  if (!areCards) return undefined;

  // A position stands on most cards, or else it is a heading.
  const hasPositions = areAsMany(isPosition);
  const isDetail = facts.map((line, at) =>
    isPosition[at]
      ? hasPositions
      : line.nameWords.length === 0 && (isNumber[at] || !headingOf(filled[at] ?? '')),
  );
  function detailsFrom(start: number, step: number): number {
    let count = 0;
    while (isDetail[start + step * (count + 1)]) count++;
    return count;
  }
  const cards = facts
    .flatMap((line, at) => (isFullName(line) ? { at, before: detailsFrom(at, -1) } : []))
    .map((card) => ({ ...card, after: detailsFrom(card.at, 1) }))
    .filter(({ before, after }) => before + after > 0);
  const [first, last] = [cards[0], cards.at(-1)];
  if (!first || !last) return undefined;
  // A title can pass for the first name, but then the last card lacks the next one's opening lines.
  const leadCount = first.before || Math.max(0, (cards.at(-2)?.after ?? 0) - last.after);

  const joined: string[] = [];
  let next = 0;
  for (const [index, { at, before, after }] of cards.entries()) {
    const from = at - Math.min(before, leadCount);
    const isFollowed = cards[index + 1]?.at === at + after + 1;
    const to = at + 1 + Math.max(0, isFollowed ? after - leadCount : after);
    joined.push(...filled.slice(next, from), filled.slice(from, to).join(' | '));
    next = to;
  }
  return [...joined, ...filled.slice(next)];
}
