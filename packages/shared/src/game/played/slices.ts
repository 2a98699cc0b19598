import type { BenchState, PlayedShift } from '../bench/benchState';
import type { GameLog } from '../log/gameLog';
import type { Replay } from '../log/replay';
import { joinedReplays, leadingReplay } from '../log/sessions';
import { lengthOf, type Span } from '../spans';
import { accrue, type Deployment, type Tally } from './fairShare';
import { joinSessions, type PlayedGame } from './playedGame';

export type Slice = Span & Deployment;

const NOBODY = { strength: 5, available: {}, out: {} };

/** The recorded game, cut wherever anything changes. */
export function slicesOf({ periods, shifts, phases }: PlayedGame): Slice[] {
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

export const tallyOf = (game: PlayedGame): Tally =>
  slicesOf(game).reduce((tally, slice) => accrue(tally, slice, lengthOf(slice)), {});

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
  return game ? tallyOf(game) : bench.tally;
}
