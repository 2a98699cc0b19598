import { remembered } from '../../remembered';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import type { GameLineup } from '../../schemas/tap';
import type { BenchState, Phase, PlayedShift } from '../bench/benchState';
import { uploadedShifts } from '../bench/opening';
import { playOn, replayOf, type Replay } from '../bench/replay';
import { marksOf } from '../clock/marks';
import { groupBy, inPlayingOrder, lengthOf, unionOf, without, type Span } from '../spans';
import type { GameLog } from '../standing/gameLog';
import { shiftWithout, withCorrections } from './corrections';
import { unwatchedSpans, type Gap } from './gaps';

/** The part of a period that was played. One ended early stops short of 0:00. */
export interface PlayedPeriod extends Span {
  isFitted: boolean;
}

/** A game as it was played, or as far as it has got. */
export interface PlayedGame {
  replay: Replay;
  /** The bench at its last moment. */
  bench: BenchState;
  isLive: boolean;
  format: GameFormat;
  lineup: GameLineup;
  periods: PlayedPeriod[];
  /** In playing order. */
  shifts: PlayedShift[];
  phases: Phase[];
  unwatched: Gap[];
}

export const shiftsByPlayer = remembered(({ shifts }: PlayedGame) =>
  groupBy(shifts, ({ playerId }) => playerId),
);

/** Plain shifts that count stand wherever they have anyone, and other sessions' taps fill the rest. */
function withUploaded({ opening, recordings }: Replay, tapped: PlayedShift[]): PlayedShift[] {
  if (!opening.upload) return tapped;
  if (recordings.length === 1) return tapped.filter((shift) => lengthOf(shift) > 0);
  const uploaded = uploadedShifts(opening).filter((shift) => lengthOf(shift) > 0);
  const covered = unionOf(uploaded);
  return [...uploaded, ...tapped.flatMap((shift) => shiftWithout(shift, covered))];
}

function periodsOf({ format, marks }: Replay, bench: BenchState, spans: Span[]): PlayedPeriod[] {
  const reached = new Map(unionOf(spans).map(({ period, endClockMs }) => [period, endClockMs]));
  return Array.from({ length: Math.max(bench.period, ...reached.keys()) }, (_, index) => {
    const [period, startClockMs] = [index + 1, periodLengthMs(format, index + 1)];
    const isFitted = marksOf(marks, period).some((mark) => mark.isFitted && mark.playedMs > 0);
    return { period, startClockMs, endClockMs: reached.get(period) ?? startClockMs, isFitted };
  });
}

function gameOf(replay: Replay, { bench, shifts: tapped, phases }: ReturnType<typeof playOn>) {
  const { format, recordings, end, opening } = replay;
  const unwatched = unwatchedSpans(replay, bench);
  const watched = unwatched.reduce((all, gap) => {
    const isCut = ({ playerId, inNet }: PlayedShift) =>
      !gap.door || (!inNet && bench.groups[playerId] === gap.door);
    return all.flatMap((shift) => (isCut(shift) ? shiftWithout(shift, [gap]) : shift));
  }, tapped);
  const recorded = withUploaded(replay, watched);
  const periods = periodsOf(replay, bench, opening.upload ? [...phases, ...recorded] : phases);
  const corrected = withCorrections(replay, recorded);
  const dressed = recordings.map((each) => each.opening.lineup.players);
  return {
    replay,
    bench,
    format,
    phases,
    unwatched,
    isLive: !end,
    lineup: { ...bench.lineup, players: Object.assign({}, ...dressed, bench.lineup.players) },
    periods:
      corrected === recorded ? periods : periodsOf(replay, bench, [...periods, ...corrected]),
    shifts: corrected.sort(inPlayingOrder),
  };
}

/** While the clock stands, every screen asks for the same game. */
const latestGames = new WeakMap<Replay, PlayedGame>();

export function playedAsOf(replay: Replay, now: number): PlayedGame {
  const played = playOn(replay, now);
  if (latestGames.get(replay)?.bench.gameMs !== played.bench.gameMs)
    latestGames.set(replay, gameOf(replay, played));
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
