import type { Game } from '../../schemas/game';

/** "vs Hawks" at home, "at Hawks" away. */
export const matchup = ({ homeAway, opponent }: Game): string =>
  `${homeAway === 'home' ? 'vs' : 'at'} ${opponent}`;

/** A game has a result once both scores are in and it is not being played. */
export function resultOf({ scoreFor, scoreAgainst, status }: Game) {
  if (scoreFor === null || scoreAgainst === null || status === 'live') return undefined;
  const outcome = scoreFor > scoreAgainst ? 'W' : scoreFor < scoreAgainst ? 'L' : 'T';
  return { outcome, score: `${scoreFor}–${scoreAgainst}` } as const;
}

/** "4–2 vs Hawks", or "vs Hawks" with no result. */
export const scoreAndMatchup = (game: Game): string =>
  [resultOf(game)?.score, matchup(game)].filter(Boolean).join(' ');

/** "Wolves 4–2 Hawks", or "Wolves vs Hawks" with no result. */
export function gameHeading(teamName: string, game: Game): string {
  const result = resultOf(game);
  return `${teamName} ${result ? `${result.score} ${game.opponent}` : matchup(game)}`;
}
