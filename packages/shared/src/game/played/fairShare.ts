import type { Squad } from '../bench/benchState';
import type { SkaterGroup } from '../bench/ice';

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

/** Who is where, over a stretch in which nothing changes. */
export interface Deployment {
  skaterIds: string[];
  goalieIds: string[];
  squad: Squad;
}

/** Adds a stretch to everyone's ice time and fair share. A group's shares add up to its ice time. */
export function accrue(before: Tally, deployment: Deployment, lengthMs: number): Tally {
  const { skaterIds, goalieIds, squad } = deployment;
  const tally = { ...before };
  // A corrected shift can put someone on who was sitting, or in net.
  const groups = { ...squad.available };
  for (const playerId of skaterIds) groups[playerId] ??= before[playerId]?.group ?? 'F';
  for (const playerId of goalieIds) {
    const own = tally[playerId] ?? NO_TIME;
    tally[playerId] = { ...own, netMs: own.netMs + lengthMs };
  }
  const counts = { F: { on: 0, available: 0 }, D: { on: 0, available: 0 } };
  const members = Object.entries(groups).filter(([playerId]) => !goalieIds.includes(playerId));
  for (const [playerId, group] of members) {
    counts[group].available += 1;
    if (skaterIds.includes(playerId)) counts[group].on += 1;
  }
  for (const [playerId, group] of members) {
    const { iceMs, netMs, shareMs } = tally[playerId] ?? NO_TIME;
    tally[playerId] = {
      group,
      netMs,
      iceMs: iceMs + (skaterIds.includes(playerId) ? lengthMs : 0),
      shareMs: shareMs + (lengthMs * counts[group].on) / counts[group].available,
    };
  }
  return tally;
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
