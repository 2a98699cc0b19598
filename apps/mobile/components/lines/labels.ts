import { matchup, type Game, type LineKind } from '@hlm/shared';
import type { FormatMoment, Tone } from '../kit';

export const KIND_LABELS: Record<LineKind, string> = { game: 'Game', practice: 'Practice' };
export const KIND_TONES: Record<LineKind, Tone> = { game: 'teal', practice: 'purple' };

const GAMES_NAMED = 5;

/** "vs Hawks (Jan 6, 2027), at Lynx (Jan 13, 2027) and 4 more". */
export function listOfGames(games: readonly Game[], formatMoment: FormatMoment): string {
  const named = [...games]
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
    .slice(0, GAMES_NAMED)
    .map((game) => `${matchup(game)} (${formatMoment(game.startsAt, 'date')})`)
    .join(', ');
  return games.length > GAMES_NAMED ? `${named} and ${games.length - GAMES_NAMED} more` : named;
}
