import { remembered } from '../../remembered';
import { settingsOf, type GameFormat } from '../../schemas/format';
import type { SkaterGroup } from '../bench/ice';
import { isPool } from '../bench/lines';
import type { PlayedGame } from '../corrections/playedGame';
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

/** Everyone's ice time and fair share. A group's shares add up to its ice time. */
export const tallyOf = remembered((game: PlayedGame): Tally => {
  const { shifts, phases, bench } = game;
  const tally: Record<string, PlayerTally> = {};
  const timeOf = (playerId: string) => (tally[playerId] ??= { ...NO_TIME });
  const isOneGroup = isPool(game);
  const sharing = (group: SkaterGroup) => (isOneGroup ? 'F' : group);
  const shared = phases.map((phase) => ({ phase, F: 0, D: 0 }));

  for (const shift of shifts) {
    const own = timeOf(shift.playerId);
    own[shift.inNet ? 'netMs' : 'iceMs'] += lengthOf(shift);
    if (shift.inNet) continue;
    // A correction can put on someone who was not available, and that time is theirs alone.
    let unsharedMs = lengthOf(shift);
    const first = Math.max(0, countBefore(phases, (phase) => inPlayingOrder(phase, shift) > 0) - 1);
    for (let index = first, each = shared[index]; each; each = shared[++index]) {
      const lengthMs = overlapMs(each.phase, shift);
      if (lengthMs === 0 && index > first) break;
      const group = each.phase.squad.available[shift.playerId];
      if (!group) continue;
      each[sharing(group)] += lengthMs;
      unsharedMs -= lengthMs;
    }
    own.shareMs += unsharedMs;
    own.group ??= sharing(bench.groups[shift.playerId] ?? 'F');
  }

  for (const each of shared) {
    const members = Object.entries(each.phase.squad.available);
    const sizes = { F: 0, D: 0 };
    for (const [, group] of members) sizes[sharing(group)] += 1;
    for (const [playerId, group] of members) {
      timeOf(playerId).group = sharing(group);
      timeOf(playerId).shareMs += each[sharing(group)] / sizes[sharing(group)];
    }
  }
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
