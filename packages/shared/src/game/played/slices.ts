import type { BenchState, PlayedShift, Stretch } from '../bench/benchState';
import { listOf, type Chain } from '../chain';
import type { GameLog } from '../log/gameLog';
import type { Replay } from '../log/replay';
import { joinedReplays, leadingReplay } from '../log/sessions';
import { accrue, type Tally } from './fairShare';
import { joinSessions, type PlayedGame } from './playedGame';

const NOBODY = { strength: 5, available: {}, out: {} };

/** The recorded game, cut wherever anything changes. */
export function slicesOf({ periods, shifts, phases }: PlayedGame): Stretch[] {
  return periods.flatMap(({ period }) => {
    const own = shifts.filter((shift) => shift.period === period);
    const ownPhases = phases.filter((phase) => phase.period === period);
    const cuts = [
      ...new Set([...own, ...ownPhases].flatMap((span) => [span.startClockMs, span.endClockMs])),
    ].sort((a, b) => b - a);
    let on: PlayedShift[] = [];
    let [nextShift, nextPhase] = [0, 0];
    return cuts.slice(1).flatMap((endClockMs, index) => {
      const startClockMs = cuts[index] as number;
      on = on.filter((shift) => shift.endClockMs < startClockMs);
      while (own[nextShift]?.startClockMs === startClockMs)
        on.push(own[nextShift++] as PlayedShift);
      while (ownPhases[nextPhase]?.startClockMs === startClockMs) nextPhase++;
      if (on.length === 0) return [];
      const { squad = NOBODY } = ownPhases[Math.max(0, nextPhase - 1)] ?? {};
      const idsWhere = (inNet: boolean) =>
        on.filter((shift) => shift.inNet === inNet).map(({ playerId }) => playerId);
      const [skaterIds, goalieIds] = [idsWhere(false), idsWhere(true)];
      return { period, startClockMs, endClockMs, skaterIds, goalieIds, squad };
    });
  });
}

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
