import type { Entry } from '../../schemas/entry';
import type { Tap } from '../../schemas/tap';
import type { Move } from '../bench/benchState';
import type { Replay } from '../bench/replay';
import type { ClockReading } from '../spans';
import { inLogOrder } from '../standing/gameLog';

/** One device's taps that changed who is on the ice within 5 s of each other, or one other tap. */
export interface Change extends ClockReading {
  /** The moment that it stands for. */
  at: number;
  /** In the order tapped. Each has its entry and taps in `mark`. */
  moves: [Move, ...Move[]];
  taps: Tap[];
  incoming: string[];
  outgoing: string[];
}

const ONE_CHANGE_MS = 5000;

export const movesPlayers = ({ incoming, outgoing }: Pick<Move, 'incoming' | 'outgoing'>) =>
  incoming.length + outgoing.length > 0;

const isSameChange = (earlier: Move, later: Move) =>
  [earlier, later].every((move) => move.mark.entry.type === 'change' && movesPlayers(move)) &&
  earlier.period === later.period &&
  later.mark.entry.at - earlier.mark.entry.at <= ONE_CHANGE_MS;

function changeOf(moves: Change['moves']): Change {
  const [incoming, outgoing] = [new Set<string>(), new Set<string>()];
  for (const move of moves) {
    for (const playerId of move.outgoing) if (!incoming.delete(playerId)) outgoing.add(playerId);
    for (const playerId of move.incoming) if (!outgoing.delete(playerId)) incoming.add(playerId);
  }
  const [{ period, clockMs, mark }] = moves;
  const taps = moves.flatMap((move) => move.mark.taps ?? []);
  return {
    period,
    clockMs,
    at: mark.at,
    moves,
    taps,
    incoming: [...incoming],
    outgoing: [...outgoing],
  };
}

/** A period's changes, in playing order. One that another device recorded too is listed once. */
export function changesOf({ history, overruled }: Replay, period: number): Change[] {
  const isListed = (move: Move) =>
    move.mark.entry.type !== 'claim' && (movesPlayers(move) || !overruled.has(move.mark.entry.id));
  const played = history.moves.filter((move) => move.period === period && isListed(move));
  const latestOf = new Map<string, Move[]>();
  const byFirstMove = new Map<Move, Change['moves']>();
  for (const move of [...played].sort((a, b) => inLogOrder(a.mark.entry, b.mark.entry))) {
    const { deviceId } = move.mark.entry;
    const latest = latestOf.get(deviceId);
    if (latest && isSameChange(latest.at(-1) as Move, move)) latest.push(move);
    else {
      const moves: Change['moves'] = [move];
      byFirstMove.set(move, moves);
      if (movesPlayers(move)) latestOf.set(deviceId, moves);
    }
  }
  return played.flatMap((move) => {
    const moves = byFirstMove.get(move);
    return moves ? changeOf(moves) : [];
  });
}

/** False for a period that was uploaded as plain shifts, which has no changes to mend. */
export const recordsTaps = ({ opening, marks }: Replay, period: number): boolean =>
  marks.slice(opening.upload ? 1 : 0).some((mark) => mark.period === period);

/** The device's changes that don't count: another recorded the same door, or had ended the game. */
export function uncountedChanges({ told, overruled, end }: Replay, deviceId: string): Entry[] {
  if (overruled.size === 0 && !end) return [];
  return told.filter(
    (entry) =>
      entry.type === 'change' &&
      entry.deviceId === deviceId &&
      (overruled.has(entry.id) || (!!end && entry.at > end.at)),
  );
}
