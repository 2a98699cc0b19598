import { dequal } from 'dequal/lite';
import type { Stretch } from '../bench/benchState';
import type { SkaterGroup } from '../bench/ice';
import { lengthOf } from '../spans';

export interface PlayerTally {
  /** On the ice and out of the net. */
  iceMs: number;
  netMs: number;
  /** What they would have had if their group's time were shared evenly among those available. */
  shareMs: number;
  /** Where they last counted. Someone who only played in net has none. */
  group?: SkaterGroup;
}
export type Tally = Readonly<Record<string, PlayerTally>>;

export const NO_TIME: PlayerTally = { iceMs: 0, netMs: 0, shareMs: 0 };

type Run = [Stretch, ...Stretch[]];

/** Stretches in which the same players share the ice time. */
function runsOf(stretches: readonly Stretch[]): Run[] {
  const runs: Run[] = [];
  let open: Run | undefined;
  for (const stretch of stretches) {
    const { squad, skaterIds, goalieIds } = stretch;
    const isOfSquad = skaterIds.every((playerId) => playerId in squad.available);
    const goesOn = isOfSquad && open?.[0].squad === squad && dequal(open[0].goalieIds, goalieIds);
    if (goesOn) open?.push(stretch);
    else runs.push([stretch]);
    open = isOfSquad ? runs.at(-1) : undefined;
  }
  return runs;
}

/** Adds stretches to everyone's ice time and fair share. A group's shares add up to its ice time. */
export function accrue(before: Tally, stretches: readonly Stretch[]): Tally {
  const tally = new Map(Object.entries(before).map(([playerId, own]) => [playerId, { ...own }]));
  const timeOf = (playerId: string) => {
    if (!tally.has(playerId)) tally.set(playerId, { ...NO_TIME });
    return tally.get(playerId) as PlayerTally;
  };
  for (const run of runsOf(stretches)) {
    const [{ squad, goalieIds, skaterIds }] = run;
    // A corrected shift can put someone on who was sitting, or in net.
    const groups = { ...squad.available };
    for (const playerId of skaterIds) groups[playerId] ??= tally.get(playerId)?.group ?? 'F';
    const members = Object.entries(groups).filter(([playerId]) => !goalieIds.includes(playerId));
    const groupMs = { F: 0, D: 0 };
    for (const stretch of run) {
      const lengthMs = lengthOf(stretch);
      for (const playerId of goalieIds) timeOf(playerId).netMs += lengthMs;
      for (const playerId of stretch.skaterIds) {
        if (goalieIds.includes(playerId)) continue;
        timeOf(playerId).iceMs += lengthMs;
        groupMs[groups[playerId] as SkaterGroup] += lengthMs;
      }
    }
    const sizes = { F: 0, D: 0 };
    for (const [, group] of members) sizes[group] += 1;
    for (const [playerId, group] of members) {
      timeOf(playerId).group = group;
      timeOf(playerId).shareMs += groupMs[group] / sizes[group];
    }
  }
  return Object.fromEntries(tally);
}

// The minute keeps lines that are merely waiting their turn from being marked.
const WELL_UNDER = { part: 0.2, atLeastMs: 60_000 };

/** The whole percent by which ice time is well under the fair share, or null if it is not. */
export function percentUnder(time: Pick<PlayerTally, 'iceMs' | 'shareMs'>): number | null {
  const shareMs = Math.round(time.shareMs);
  const gapMs = shareMs - time.iceMs;
  const isWellUnder = gapMs >= Math.max(WELL_UNDER.atLeastMs, shareMs * WELL_UNDER.part);
  return isWellUnder ? Math.floor((100 * gapMs) / shareMs) : null;
}
