import type { Player } from '../../schemas/player';
import type { GameLineup } from '../../schemas/tap';

/** The roster with the numbers and positions that a game was played with. */
export const withNumbersWorn = (roster: readonly Player[], { players }: GameLineup): Player[] =>
  roster.map((player) => ({ ...player, ...players[player.id] }));
