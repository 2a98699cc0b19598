import { linesForGame, lineupForGame, rosterForGame, type Game } from '@hlm/shared';
import { useRecords } from '../../hooks/useTeam';

/** A game's one lineup, with its saved lines and its players as they are numbered in it. */
export function useGameLineup(game: Game) {
  const data = { players: useRecords('players'), lineConfigs: useRecords('lineConfigs') };
  return {
    lineup: lineupForGame(data, game),
    lines: linesForGame(data, game),
    roster: rosterForGame(data, game),
  };
}
