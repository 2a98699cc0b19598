import { remembered } from '../../remembered';
import type { BenchState, Phase, PlayedShift, Stretch } from '../bench/benchState';
import { listOf, type Chain } from '../chain';
import type { GameLog } from '../log/gameLog';
import type { Replay } from '../log/replay';
import { joinedReplays, leadingReplay } from '../log/sessions';
import type { Span } from '../spans';
import { accrue, type Tally } from './fairShare';
import { joinSessions, type PlayedGame } from './playedGame';

const NOBODY = { strength: 5, available: {}, out: {} };

function slicesOfPeriod(period: number, shifts: PlayedShift[], phases: Phase[]): Stretch[] {
  const cuts = new Set<number>();
  for (const span of [...shifts, ...phases]) cuts.add(span.startClockMs).add(span.endClockMs);
  const slices: Stretch[] = [];
  let on: PlayedShift[] = [];
  let [startClockMs, nextShift, nextPhase] = [Infinity, 0, 0];
  for (const endClockMs of [...cuts].sort((a, b) => b - a)) {
    on = on.filter((shift) => shift.endClockMs < startClockMs);
    while (shifts[nextShift]?.startClockMs === startClockMs)
      on.push(shifts[nextShift++] as PlayedShift);
    while (phases[nextPhase]?.startClockMs === startClockMs) nextPhase++;
    const squad = phases[Math.max(0, nextPhase - 1)]?.squad ?? NOBODY;
    const slice: Stretch = {
      period,
      startClockMs,
      endClockMs,
      squad,
      skaterIds: [],
      goalieIds: [],
    };
    for (const { inNet, playerId } of on)
      (inNet ? slice.goalieIds : slice.skaterIds).push(playerId);
    if (on.length > 0) slices.push(slice);
    startClockMs = endClockMs;
  }
  return slices;
}

/** The recorded game, cut wherever anything changes. */
export const slicesOf = remembered(({ periods, shifts, phases }: PlayedGame): Stretch[] =>
  periods.flatMap(({ period }) => {
    const isOwn = (span: Span) => span.period === period;
    return slicesOfPeriod(period, shifts.filter(isOwn), phases.filter(isOwn));
  }),
);

export const tallyOf = (game: PlayedGame): Tally => accrue({}, slicesOf(game));

const tallies = new WeakMap<NonNullable<Chain<Stretch>>, Tally>();

/** Carries on from the last bench that was added up, so that a tap or a second adds only itself. */
export function tallyOfBench({ stretches }: BenchState): Tally {
  let known = stretches;
  while (known && !tallies.has(known)) known = known.earlier;
  const tally = accrue((known && tallies.get(known)) ?? {}, listOf(stretches, known));
  if (stretches) tallies.set(stretches, tally);
  return tally;
}

/**
 * The totals to show on a bench, which is `benchAt(replay, now)`. A session that is all taps has
 * kept them as it went. Any other needs the whole game added up.
 */
export function benchTally(
  log: GameLog,
  countedId: string | null,
  replay: Replay,
  bench: BenchState,
  now: number,
): Tally {
  const joined = joinedReplays(log, countedId);
  const replays = leadingReplay(joined) === replay ? joined : [replay];
  const isAllTaps =
    replays.length === 1 && replay.opening.type === 'open' && replay.corrections.length === 0;
  const game = isAllTaps ? undefined : joinSessions(replays, now);
  if (game) return tallyOf(game);
  // Every second from here on starts from the last tap's totals.
  tallyOfBench(replay.bench);
  return tallyOfBench(bench);
}
