import { remembered } from '../../remembered';
import { periodLengthMs } from '../../schemas/format';
import type { GameLineup } from '../../schemas/tap';
import { uploadedShifts } from '../bench/opening';
import { benchAt, replayOf, type Replay } from '../bench/replay';
import { marksOf } from '../clock/marks';
import { groupBy, inPlayingOrder, lengthOf, unionOf, without, type Span } from '../spans';
import type { GameLog } from '../standing/gameLog';
import { gameSoFar, type GameSoFar } from './gameSoFar';
import type { Gap } from './gaps';

/** The part of a period that was played. One ended early stops short of 0:00. */
export interface PlayedPeriod extends Span {
  isFitted: boolean;
}

/** A game as it was played, or as far as it has got, with its shifts in playing order. */
export interface PlayedGame extends GameSoFar {
  isLive: boolean;
  lineup: GameLineup;
  periods: PlayedPeriod[];
}

export const shiftsByPlayer = remembered(({ shifts }: PlayedGame) =>
  groupBy(shifts, ({ playerId }) => playerId),
);

function periodsOf({ replay, bench, format, phases, shifts }: GameSoFar): PlayedPeriod[] {
  const reached = new Map<number, number>();
  const uploaded = uploadedShifts(replay.opening).filter((shift) => lengthOf(shift) > 0);
  for (const { period, endClockMs } of Array<Span>().concat(phases, uploaded, shifts))
    reached.set(period, Math.min(endClockMs, reached.get(period) ?? Infinity));
  return Array.from({ length: Math.max(bench.period, ...reached.keys()) }, (_, index) => {
    const [period, startClockMs] = [index + 1, periodLengthMs(format, index + 1)];
    const marks = marksOf(replay.marks, period);
    const isFitted = marks.some((mark) => mark.isFitted && mark.playedMs > 0);
    return { period, startClockMs, endClockMs: reached.get(period) ?? startClockMs, isFitted };
  });
}

function playedOf(game: GameSoFar): PlayedGame {
  const { replay, bench, shifts } = game;
  const dressed = replay.recordings.map(({ opening }) => opening.lineup.players);
  return {
    ...game,
    isLive: !replay.end,
    lineup: { ...bench.lineup, players: Object.assign({}, ...dressed, bench.lineup.players) },
    periods: periodsOf(game),
    shifts: shifts.sort(inPlayingOrder),
  };
}

/** While the clock stands, every screen asks for the same game. */
const latestGames = new WeakMap<Replay, PlayedGame>();

export function playedAsOf(replay: Replay, now: number): PlayedGame {
  if (latestGames.get(replay)?.bench.gameMs !== benchAt(replay, now).gameMs)
    latestGames.set(replay, playedOf(gameSoFar(replay, now)));
  return latestGames.get(replay) as PlayedGame;
}

/** The game that a log comes to. `countedId` is the game's `sessionId`. */
export function playedGameOf(log: GameLog, countedId: string | null, now: number) {
  const replay = replayOf(log, countedId);
  return replay && playedAsOf(replay, now);
}

/** Every stretch that was played and has no record, in playing order. */
export const gapsOf = remembered(({ periods, shifts, unwatched }: PlayedGame): Gap[] => {
  const covered = unionOf(shifts);
  const empty = periods.flatMap(({ isFitted: _, ...span }) => without(span, covered));
  const unplayed = periods.map(({ period, endClockMs }) => ({
    period,
    startClockMs: endClockMs,
    endClockMs: -Infinity,
  }));
  const cuts = [...empty, ...unplayed].sort(inPlayingOrder);
  const atDoors = unwatched.flatMap((gap) => (gap.door ? without(gap, cuts) : []));
  return [...empty, ...atDoors].filter((gap) => lengthOf(gap) >= 1000).sort(inPlayingOrder);
});
