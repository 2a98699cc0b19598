import { dequal } from 'dequal/lite';
import { remembered } from '../../remembered';
import { periodLengthMs, settingsOf, type GameFormat } from '../../schemas/format';
import type { Shift } from '../../schemas/shift';
import type { GameLineup } from '../../schemas/tap';
import type { BenchState, Phase, PlayedShift } from '../bench/benchState';
import { passTime } from '../bench/passTime';
import { listOf } from '../chain';
import type { Mark } from '../clock/marks';
import type { GameLog } from '../log/gameLog';
import { benchAt } from '../log/liveBench';
import type { Replay } from '../log/replay';
import { joinedReplays, lastAttendedBench, leadingReplay } from '../log/sessions';
import { inPlayingOrder, lengthOf, unionOf, without, type Span } from '../spans';
import { cutShift, withCorrections } from './corrections';

/** The part of a period that was played. One ended early stops short of 0:00. */
export interface PlayedPeriod extends Span {
  isFitted: boolean;
}

/** A game as it was played, or as far as it has got. */
export interface PlayedGame {
  /** The sessions that it is made of, the counted one first. */
  sessionIds: string[];
  isLive: boolean;
  format: GameFormat;
  lineup: GameLineup;
  periods: PlayedPeriod[];
  /** In playing order. */
  shifts: PlayedShift[];
  phases: Phase[];
  /** Played, but by nobody whom the log knows of. */
  unrecorded: Span[];
}

export const shiftsByPlayer = remembered(({ shifts }: PlayedGame) => {
  const byPlayer = new Map<string, PlayedShift[]>();
  for (const shift of shifts)
    if (!byPlayer.get(shift.playerId)?.push(shift)) byPlayer.set(shift.playerId, [shift]);
  return byPlayer;
});

const shiftsOf = (bench: BenchState): PlayedShift[] => [
  ...listOf(bench.closedShifts),
  ...bench.openShifts,
];

/** The stretches, joined for as long as the squad stays the same. */
function phasesOf(bench: BenchState): Phase[] {
  const phases: Phase[] = [];
  for (const { period, startClockMs, endClockMs, squad } of listOf(bench.stretches)) {
    const last = phases.at(-1);
    if (last?.period === period && last.endClockMs === startClockMs && dequal(last.squad, squad))
      last.endClockMs = endClockMs;
    else phases.push({ period, startClockMs, endClockMs, squad });
  }
  return phases;
}

const isFit = ({ entry, playedMs }: Mark) =>
  entry.type === 'fit' || ('finish' in entry && entry.finish === 'fit' && playedMs > 0);

/** A session that stopped short goes on to where another begins, if that is within one shift. */
function benchUpTo(replay: Replay, others: readonly Span[]): BenchState {
  const bench = lastAttendedBench(replay);
  const { format, period, clockMs } = bench;
  const next = others.find((span) => span.period === period && span.endClockMs < clockMs);
  const gapMs = clockMs - (next?.startClockMs ?? -Infinity);
  const wasEndedThere = replay.timeline.endedAt !== null && bench === replay.bench;
  if (wasEndedThere || gapMs > settingsOf(format).shiftSec * 1000) return bench;
  return passTime(bench, period, periodLengthMs(format, period) - clockMs + gapMs);
}

/** Adds another session's shifts. One that goes on across the join stays one shift. */
function joinShifts(shifts: readonly PlayedShift[], added: readonly PlayedShift[]): PlayedShift[] {
  const keyOf = ({ playerId, inNet, period }: PlayedShift, clockMs: number) =>
    [playerId, inNet, period, clockMs].join();
  const byStart = new Map(added.map((shift) => [keyOf(shift, shift.startClockMs), shift]));
  const lengthened = shifts.map((shift) => {
    const key = keyOf(shift, shift.endClockMs);
    const { endClockMs } = byStart.get(key) ?? shift;
    byStart.delete(key);
    return { ...shift, endClockMs };
  });
  return [...lengthened, ...byStart.values()];
}

/** Each session counts wherever those before it recorded nobody. */
function partsOf(replays: readonly Replay[], leading: Replay, current: BenchState) {
  let shifts: PlayedShift[] = [];
  const [phases, counted]: [Phase[], Replay[]] = [[], []];
  for (const replay of replays) {
    const bench = replay === leading ? current : benchUpTo(replay, unionOf(shiftsOf(current)));
    const covered = unionOf(shifts);
    const own = shiftsOf(bench)
      .filter((shift) => lengthOf(shift) > 0)
      .flatMap((shift) => cutShift(shift, covered))
      .sort(inPlayingOrder);
    if (own.length === 0 && counted.length > 0) continue;
    counted.push(replay);
    shifts = counted.length > 1 ? joinShifts(shifts, own) : own;
    const recorded = unionOf(own);
    phases.push(...phasesOf(bench).flatMap((phase) => without(phase, without(phase, recorded))));
  }
  return { counted, phases, shifts: withCorrections(shifts, counted, current.lineup) };
}

function gameOf(replays: readonly Replay[], leading: Replay, current: BenchState): PlayedGame {
  const { counted, shifts, phases } = partsOf(replays, leading, current);
  const { format } = current;
  const covered = unionOf(shifts.sort(inPlayingOrder));
  const ranges = [...covered, ...phasesOf(current)];
  const lastPeriod = ranges.reduce((last, { period }) => Math.max(last, period), current.period);
  const fits = counted.flatMap(({ timeline }) => timeline.marks.filter(isFit));
  const periods = Array.from({ length: lastPeriod }, (_, index): PlayedPeriod => {
    const period = index + 1;
    const startClockMs = periodLengthMs(format, period);
    const endClockMs = ranges
      .filter((span) => span.period === period)
      .reduce((lowestMs, span) => Math.min(lowestMs, span.endClockMs), startClockMs);
    return { period, startClockMs, endClockMs, isFitted: fits.some((f) => f.period === period) };
  });
  const players = Object.assign({}, ...replays.map(({ bench }) => bench.lineup.players).reverse());
  return {
    sessionIds: counted.map(({ sessionId }) => sessionId),
    isLive: leading.timeline.endedAt === null,
    format,
    lineup: { ...current.lineup, players },
    periods,
    shifts,
    phases: phases.sort(inPlayingOrder),
    unrecorded: periods
      .flatMap(({ isFitted: _, ...span }) => without(span, covered))
      .filter((span) => lengthOf(span) >= 1000),
  };
}

/** While the clock stands, a screen and the game's totals ask for the same game. */
const latestGames = new WeakMap<BenchState, { replays: readonly Replay[]; game: PlayedGame }>();

/** The game that some sessions come to together, the counted one first. */
export function joinSessions(replays: readonly Replay[], now: number): PlayedGame | undefined {
  const leading = leadingReplay(replays);
  if (!leading) return undefined;
  const current = benchAt(leading, now);
  const latest = latestGames.get(current);
  if (
    latest?.replays.length === replays.length &&
    replays.every((each, index) => each === latest.replays[index])
  )
    return latest.game;
  const game = gameOf(replays, leading, current);
  latestGames.set(current, { replays, game });
  return game;
}

/** The game that a log comes to. `countedId` is the game's `sessionId`. */
export const playedGameOf = (log: GameLog, countedId: string | null, now: number) =>
  joinSessions(joinedReplays(log, countedId), now);

/** One session's `Shift` records, as the spec has them. Those of players on the ice have no end. */
export function shiftRecordsOf(replay: Replay): Shift[] {
  const { bench, opening, timeline, sessionId } = replay;
  const isUploadOnly = opening.type === 'snapshot' && timeline.marks.length === 1;
  // Time must pass for the latest change to show as shifts.
  const ahead =
    isUploadOnly || timeline.endedAt !== null
      ? bench
      : passTime(bench, bench.period, bench.playedMs + 1000);
  const isGivenAnEnd = (shiftId: string) =>
    replay.corrections.some(
      (entry) => entry.type === 'saveShift' && entry.shift.id === shiftId && !entry.keepsEnd,
    );
  const isOpen = (shift: PlayedShift) =>
    (isUploadOnly || timeline.endedAt === null) &&
    !isGivenAnEnd(shift.id) &&
    ahead.openShifts.some(
      ({ id, endClockMs }) => id === shift.id && endClockMs === shift.endClockMs,
    );
  return withCorrections(shiftsOf(ahead), [replay], bench.lineup)
    .sort(inPlayingOrder)
    .map((shift) => {
      const { id, playerId, period, startClockMs, endClockMs } = shift;
      return {
        id,
        sessionId,
        playerId,
        period,
        startClockMs,
        endClockMs: isOpen(shift) ? null : endClockMs,
      };
    });
}
