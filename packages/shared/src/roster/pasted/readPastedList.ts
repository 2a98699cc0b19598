import { LIMITS } from '../../limits';
import { mustFit } from '../../refusal';
import { looseSpelling, playerName } from '../names';
import type { Heading, ListedLine, Reading } from './listed';
import { plainText, withoutChatPrefixes } from './plainText';
import { readLines } from './readLines';
import { readTable } from './readTable';
import { joinCards, splitRun } from './regroup';

export interface PastedLine extends Omit<ListedLine, 'mayBeCaptain'> {
  /** The same for as long as the line's name and number are, whatever is edited around it. */
  key: string;
}

function mustBeFew(lines: string[]): string[] {
  mustFit(lines.filter(Boolean).length, LIMITS.pastedLines, 'lines of pasted text');
  return lines;
}

function readingsOf(pasted: string): Reading[] {
  const text = withoutChatPrefixes(plainText(pasted)).replace(/\n(?:[\t ,;]*\n)+/g, '\n\n');
  const lines = mustBeFew(mustBeFew(text.split('\n')).flatMap(splitRun));
  const cards = joinCards(lines);
  return cards ? readLines(cards) : (readTable(lines.join('\n')) ?? readLines(lines));
}

function underHeading({ mayBeCaptain, ...line }: ListedLine, heading: Heading) {
  const { player, isPlayer } = line;
  if (heading === 'players') return line;
  if (heading === 'staff')
    return { ...line, isPlayer: isPlayer && player.jersey !== undefined && !!player.position };
  const isCaptain = mayBeCaptain && heading !== 'F';
  const position = isCaptain ? heading : (player.position ?? heading);
  return { ...line, player: { ...player, position } };
}

/**
 * The lines with text in a list from a spreadsheet, a league's page or a message, each with the
 * player that it gives. Throws a `Refusal` past the limits.
 */
export function readPastedList(pasted: string): PastedLine[] {
  mustFit(pasted.length / 1000, LIMITS.pastedKb, 'KB of pasted text');
  const lines: PastedLine[] = [];
  const seenCounts = new Map<string, number>();
  let heading: Heading = 'players';
  for (const reading of readingsOf(pasted)) {
    if ('heading' in reading) {
      ({ heading } = reading);
      continue;
    }
    const { text, player, isPlayer } = underHeading(reading, heading);
    const who = `${looseSpelling(playerName(player))} ${player.jersey} ${isPlayer}`;
    const seenCount = seenCounts.get(who) ?? 0;
    seenCounts.set(who, seenCount + 1);
    // An export may list a child once for each parent. Two Noahs with no last name are two children.
    const isRepeat = seenCount > 0 && (!!player.lastName || player.jersey !== undefined);
    const key = `${who} ${seenCount}`;
    lines.push({ key, text: text.trim(), player, isPlayer: isPlayer && !isRepeat });
  }
  const playerCount = lines.filter(({ isPlayer }) => isPlayer).length;
  mustFit(playerCount, LIMITS.pastedPlayers, 'players in a pasted list');
  return lines;
}
