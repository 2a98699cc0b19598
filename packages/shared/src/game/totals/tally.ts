import { remembered } from '../../remembered';
import { resumed } from '../../resumed';
import { settingsOf, type GameFormat } from '../../schemas/format';
import type { Phase, PlayedShift, Squad } from '../bench/benchState';
import { SKATER_GROUPS, type SkaterGroup } from '../bench/ice';
import { isPool } from '../bench/lines';
import type { GameSoFar } from '../corrections/gameSoFar';
import { countBefore, inPlayingOrder, lengthOf, overlapMs } from '../spans';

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

interface OwnTime {
  iceMs: number;
  netMs: number;
  /** The part of `iceMs` in which they were available, and so the group shares. */
  sharedMs: number;
}

/** What shifts come to for each player, and in each phase for each group's available players. */
interface Sums {
  players: Map<string, OwnTime>;
  phasesMs: Record<SkaterGroup, number[]>;
}

function withShifts(
  shifts: readonly PlayedShift[],
  before: Sums | undefined,
  phases: Phase[],
): Sums {
  const players = new Map(before?.players);
  const phasesMs = { F: before?.phasesMs.F.slice() ?? [], D: before?.phasesMs.D.slice() ?? [] };
  for (const shift of shifts) {
    const { playerId, inNet } = shift;
    let { iceMs = 0, netMs = 0, sharedMs = 0 } = players.get(playerId) ?? {};
    if (inNet) netMs += lengthOf(shift);
    else iceMs += lengthOf(shift);
    const first = Math.max(0, countBefore(phases, (phase) => inPlayingOrder(phase, shift) > 0) - 1);
    for (let index = first; !inNet && index < phases.length; index++) {
      const phase = phases[index] as Phase;
      const lengthMs = overlapMs(phase, shift);
      if (lengthMs === 0 && index > first) break;
      const group = phase.squad.available[playerId];
      if (!group) continue;
      sharedMs += lengthMs;
      phasesMs[group][index] = (phasesMs[group][index] ?? 0) + lengthMs;
    }
    players.set(playerId, { iceMs, netMs, sharedMs });
  }
  return { players, phasesMs };
}

/** A shift that has ended is the same object from tap to tap, for as long as its phases stand. */
const sumsOfEnded = resumed(withShifts);

function sumsOf({ replay, shifts, phases }: GameSoFar): Sums {
  const ended = replay.history.shifts.length;
  return withShifts(shifts.slice(ended), sumsOfEnded(shifts.slice(0, ended), phases), phases);
}

const membersOf = remembered(({ available }: Squad) => {
  const all = Object.keys(available);
  const ofGroup = (group: SkaterGroup) => all.filter((id) => available[id] === group);
  return { all, F: ofGroup('F'), D: ofGroup('D') };
});

/** Everyone's ice time and fair share. A group's shares add up to its ice time. */
export const tallyOf = remembered((game: GameSoFar): Tally => {
  const { players, phasesMs } = sumsOf(game);
  const isOneGroup = isPool(game);
  const tally: Record<string, PlayerTally> = {};
  // A correction can put on someone who was not available. Time that nobody shared stays theirs.
  players.forEach(({ iceMs, netMs, sharedMs }, playerId) => {
    const own = (!isOneGroup && game.bench.groups[playerId]) || 'F';
    tally[playerId] = {
      iceMs,
      netMs,
      shareMs: iceMs - sharedMs,
      group: iceMs > 0 ? own : undefined,
    };
  });
  function share(playerIds: readonly string[], group: SkaterGroup, totalMs: number): void {
    for (const playerId of playerIds) {
      const own = (tally[playerId] ??= { ...NO_TIME });
      own.group = group;
      own.shareMs += totalMs / playerIds.length;
    }
  }
  game.phases.forEach(({ squad }, index) => {
    const members = membersOf(squad);
    const msOf = (group: SkaterGroup) => phasesMs[group][index] ?? 0;
    if (isOneGroup) share(members.all, 'F', msOf('F') + msOf('D'));
    else for (const group of SKATER_GROUPS) share(members[group], group, msOf(group));
  });
  return tally;
});

type Times = Pick<PlayerTally, 'iceMs' | 'shareMs'>;

/** A skater's fair share less their ice time. It is the one measure of fairness. */
export const behindMs = ({ iceMs, shareMs }: Times = NO_TIME): number => shareMs - iceMs;

/** How far behind a skater is shown to be. Under one shift, they are only waiting their turn. */
export function shownBehindMs(times: Times, format: GameFormat): number | null {
  const wholeMs = Math.floor(Math.round(behindMs(times)) / 1000) * 1000;
  return wholeMs >= settingsOf(format).shiftSec * 1000 ? wholeMs : null;
}
