import { countOf } from './names';

/** "15 players", "15 players and lines" or "the lines". */
export function describeImport(playerCount: number, lineCount: number): string {
  if (lineCount === 0) return countOf(playerCount, 'player');
  return playerCount === 0 ? 'the lines' : `${countOf(playerCount, 'player')} and lines`;
}
