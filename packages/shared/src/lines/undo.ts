import type { Player } from '../schemas/player';
import { mergeSpots } from './merge';
import { changedSpots, pickSpots, spotOfPlayer } from './moves';
import { setOfSpot, SPOT_KEYS, type SpotKey, type Spots } from './spots';

/** The spots that one edit changed, as it found them and as it left them. */
export interface SpotsChange {
  before: Spots;
  after: Spots;
}

export function changeOfPatch(spots: Spots, patch: Spots): SpotsChange {
  const patched = mergeSpots(spots, patch);
  const keys = changedSpots(spots, patched);
  return { before: pickSpots(spots, keys), after: pickSpots(patched, keys) };
}

/** Splits a change into its moves: the groups of spots that passed players to one another. */
function movesOf({ before, after }: SpotsChange): SpotKey[][] {
  const passed = (from: SpotKey, to: SpotKey) => !!before[from] && before[from] === after[to];
  let moves: SpotKey[][] = [];
  for (const spot of SPOT_KEYS.filter((key) => key in after)) {
    const joined = moves.filter((move) => move.some((at) => passed(at, spot) || passed(spot, at)));
    moves = [...moves.filter((move) => !joined.includes(move)), [...joined.flat(), spot]];
  }
  return moves;
}

/**
 * The patch that takes a change back. A move that someone has since built on stays whole,
 * because half of a swap would drop a player from the lines.
 */
export function reverseChange(spots: Spots, change: SpotsChange, roster: readonly Player[]): Spots {
  const mayReturn = (playerId: string, to: SpotKey, move: SpotKey[]) => {
    const held = spotOfPlayer(spots, playerId, setOfSpot(to));
    if (held) return move.includes(held);
    return roster.some(({ id, archived }) => id === playerId && !archived);
  };
  const isIntact = (move: SpotKey[]) =>
    move.every((spot) => {
      const returning = change.before[spot];
      const isAsLeft = (spots[spot] ?? null) === change.after[spot];
      return isAsLeft && (!returning || mayReturn(returning, spot, move));
    });
  return pickSpots(change.before, movesOf(change).filter(isIntact).flat());
}
