import { remembered } from '../../remembered';
import { settingsOf, type GameFormat } from '../../schemas/format';
import type { Phase } from '../bench/benchState';
import type { SkaterGroup } from '../bench/ice';
import { isPool } from '../bench/lines';
import type { PlayedGame } from '../corrections/playedGame';
import { groupBy, inPlayingOrder, lengthOf, overlapMs, sum } from '../spans';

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

/** Each player's time in net, and out of it in all and in each phase. */
function timesOf({ shifts, phases }: PlayedGame) {
  const times = new Map<string, { netMs: number; iceMs: number; phasesMs: number[] }>();
  let first = 0;
  for (const shift of shifts) {
    let own = times.get(shift.playerId);
    if (!own) times.set(shift.playerId, (own = { netMs: 0, iceMs: 0, phasesMs: [] }));
    own[shift.inNet ? 'netMs' : 'iceMs'] += lengthOf(shift);
    if (shift.inNet) continue;
    while (first + 1 < phases.length && inPlayingOrder(phases[first + 1] as Phase, shift) <= 0)
      first++;
    for (let index = first; index < phases.length; index++) {
      const lengthMs = overlapMs(phases[index] as Phase, shift);
      if (lengthMs === 0 && index > first) break;
      own.phasesMs[index] = (own.phasesMs[index] ?? 0) + lengthMs;
    }
  }
  return times;
}

/** Everyone's ice time and fair share. A group's shares add up to its ice time. */
export const tallyOf = remembered((game: PlayedGame): Tally => {
  const times = timesOf(game);
  const sharing = (group: SkaterGroup = 'F') => (isPool(game) ? 'F' : group);
  const tally: Record<string, PlayerTally> = {};
  // A correction can put on someone who was not available. Time that nobody shared stays theirs.
  for (const [playerId, { iceMs, netMs }] of times) {
    const group = iceMs > 0 ? sharing(game.bench.groups[playerId]) : undefined;
    tally[playerId] = { iceMs, netMs, shareMs: iceMs, group };
  }
  game.phases.forEach(({ squad: { available } }, index) => {
    const iceMsOf = (playerId: string) => times.get(playerId)?.phasesMs[index] ?? 0;
    for (const [group, playerIds] of groupBy(Object.keys(available), (id) =>
      sharing(available[id]),
    )) {
      const eachMs = sum(playerIds.map(iceMsOf)) / playerIds.length;
      for (const playerId of playerIds) {
        const own = (tally[playerId] ??= { ...NO_TIME });
        own.group = group;
        own.shareMs = own.shareMs - iceMsOf(playerId) + eachMs;
      }
    }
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
