import type { Action } from '../../schemas/entry';
import type { Tap } from '../../schemas/tap';
import { periodLengthMs } from '../../schemas/format';
import type { Move } from '../bench/benchState';
import { listOf } from '../chain';
import { onTheSecond } from '../clock/marks';
import type { Replay } from '../log/replay';
import { inLogOrder } from '../log/standing';
import type { ClockReading } from '../spans';

/** One device's taps that changed who is on the ice within 5 s of each other, or one other tap. */
export interface Change extends ClockReading {
  /** In the order tapped. Each has its entry and taps in `mark`. */
  moves: Move[];
  taps: Tap[];
  incoming: string[];
  outgoing: string[];
}

const ONE_CHANGE_MS = 5000;

const movesPlayers = ({ incoming, outgoing }: Pick<Move, 'incoming' | 'outgoing'>) =>
  incoming.length + outgoing.length > 0;

const isSameChange = (earlier: Move, later: Move) =>
  [earlier, later].every((move) => move.mark.entry.type === 'change' && movesPlayers(move)) &&
  earlier.period === later.period &&
  later.mark.entry.at - earlier.mark.entry.at <= ONE_CHANGE_MS;

function changeOf(moves: Move[]): Change {
  const [incoming, outgoing] = [new Set<string>(), new Set<string>()];
  for (const move of moves) {
    for (const playerId of move.outgoing) if (!incoming.delete(playerId)) outgoing.add(playerId);
    for (const playerId of move.incoming) if (!outgoing.delete(playerId)) incoming.add(playerId);
  }
  const { period, clockMs } = moves[0] as Move;
  const taps = moves.flatMap(({ mark }) => mark.taps ?? []);
  return { period, clockMs, moves, taps, incoming: [...incoming], outgoing: [...outgoing] };
}

/** A session's changes, or one period's, in playing order. */
export function changesOf({ bench }: Replay, period?: number): Change[] {
  const played = listOf(bench.moves).filter(({ mark }) => mark.entry.type !== 'claim');
  const latestOf = new Map<string, Move[]>();
  const byFirstMove = new Map<Move, Move[]>();
  for (const move of [...played].sort((a, b) => inLogOrder(a.mark.entry, b.mark.entry))) {
    const { deviceId } = move.mark.entry;
    const latest = latestOf.get(deviceId);
    if (latest && isSameChange(latest.at(-1) as Move, move)) latest.push(move);
    else {
      const moves = [move];
      byFirstMove.set(move, moves);
      if (movesPlayers(move)) latestOf.set(deviceId, moves);
    }
  }
  return played.flatMap((move) => {
    const moves = byFirstMove.get(move);
    return moves && move.period === (period ?? move.period) ? changeOf(moves) : [];
  });
}

/** The change that the device tapped last in this period, and how much earlier it can move. */
export function latestChange(replay: Replay, deviceId: string) {
  const changes = changesOf(replay, replay.bench.period);
  const tappedLast = (change: Change) => (change.moves.at(-1) as Move).mark.entry;
  const change = changes
    .filter((each) => tappedLast(each).deviceId === deviceId && tappedLast(each).type === 'change')
    .filter(movesPlayers)
    .sort((a, b) => inLogOrder(tappedLast(a), tappedLast(b)))
    .at(-1);
  if (!change) return undefined;
  // It stops where an outgoing player came on, or an incoming one came off.
  const earlier = changes.slice(0, changes.indexOf(change)).flatMap(({ moves }) => moves);
  const roomsMs = change.moves.map((move) => {
    const players = [...move.incoming, ...move.outgoing];
    const limit = earlier
      .filter((other) => [...other.incoming, ...other.outgoing].some((id) => players.includes(id)))
      .reduce((latestMs, { mark }) => Math.max(latestMs, mark.playedMs), 0);
    return onTheSecond(move.mark.playedMs) - onTheSecond(limit);
  });
  return { change, roomMs: Math.max(0, Math.min(...roomsMs)) };
}

/** Moves all of a change by the same amount. A negative one moves it later. */
export const moveChange = ({ moves }: Change, earlierMs: number): Action => ({
  type: 'retime',
  moves: moves.map(({ mark }) => ({
    entryId: mark.entry.id,
    earlierMs: (mark.earlierMs ?? 0) + earlierMs,
  })),
});

/** Moves a change to a reading of its period, even one that was tapped past 0:00. */
export function retimeChange({ bench }: Replay, change: Change, clockMs: number): Action {
  const wantedMs = onTheSecond(periodLengthMs(bench.format, change.period) - clockMs);
  return moveChange(change, onTheSecond((change.moves[0] as Move).mark.playedMs) - wantedMs);
}

/** Undefined if there is no change to move, or no room. */
export function lateTap(replay: Replay, deviceId: string, byMs: number): Action | undefined {
  const latest = latestChange(replay, deviceId);
  const earlierMs = Math.min(byMs, latest?.roomMs ?? 0);
  return latest && earlierMs > 0 ? moveChange(latest.change, earlierMs) : undefined;
}

export const removeChange = ({ moves }: Change): Action => ({
  type: 'remove',
  entryIds: moves.map(({ mark }) => mark.entry.id),
});
