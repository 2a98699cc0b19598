import { placePlayer } from '../../lines/moves';
import { groupOfLine, slotOfPlayer, type Group } from '../../lines/slots';
import type { Tap, TapOf } from '../../schemas/tap';
import { isAvailable, ownGroup } from '../bench/availability';
import type { BenchState } from '../bench/benchState';
import { groupOnIce, playersIn, playersOnIce, USUAL_SPOTS } from '../bench/ice';
import { lineupAfter } from '../bench/taps';
import { headCount } from './benchFigures';

/** A place on the ice: a player's, an open one, or (with neither player nor spot) an extra one. */
export interface IceSpot {
  group: Group;
  spot?: number;
  playerId?: string;
}

export const goaliesInLines = ({ lineup: { slots } }: BenchState): string[] =>
  playersIn([slots.G1, slots.G2]);

/** A team that dresses no goalie has no net to leave empty. */
export const dressesGoalie = (state: BenchState): boolean =>
  state.onIce.G.some(Boolean) ||
  goaliesInLines(state).some((id) => state.sitting[id]?.reason !== 'absent');

/** The goalies who could go in: for the one in net, or for a skater while the net is empty. */
export function goaliesFor(state: BenchState, { group }: IceSpot): string[] {
  if (group !== 'G' && state.onIce.G.some(Boolean)) return [];
  const on = playersOnIce(state.onIce);
  return goaliesInLines(state).filter((id) => !on.includes(id) && isAvailable(state, id));
}

/** A change to tonight's lines. Any skater whom it leaves with no slot, a newcomer too, is a spare. */
export function lineupTap(state: BenchState, change: Omit<TapOf<'lineup'>, 'type'>): Tap {
  const { slots, players } = lineupAfter(state, { type: 'lineup', ...change });
  const newcomers = Object.keys(change.players ?? {}).filter((id) => players[id]?.position !== 'G');
  const spares = [...state.order, ...newcomers].filter((id) => !slotOfPlayer(slots, id));
  return { type: 'lineup', ...change, spares };
}

/** Whoever goes in net is the goalie. A skater trades places with the last one, in the lines too. */
export function tapsIntoNet(state: BenchState, playerId: string): Tap[] {
  const { onIce, lineup } = state;
  const [replaces] = playersIn(onIce.G);
  if (!replaces) {
    const { skaters, strength } = headCount(state);
    const extra = playersIn(onIce.F.slice(USUAL_SPOTS.F))[0] ?? playersIn(onIce.F).at(-1);
    const isExtraOver = extra && skaters > strength && !groupOnIce(onIce, playerId);
    const on: Tap = { type: 'on', playerId, group: 'G' };
    return isExtraOver ? [{ type: 'off', playerId: extra }, on] : [on];
  }
  const taps: Tap[] = [{ type: 'sub', playerId, replaces }];
  const group = groupOnIce(onIce, playerId);
  if (group)
    taps.push({ type: 'on', playerId: replaces, group, spot: onIce[group].indexOf(playerId) });
  const [from, to] = [playerId, replaces].map((id) => slotOfPlayer(lineup.slots, id));
  if (from && to && groupOfLine(from) !== 'G')
    taps.push({ type: 'lineup', slots: placePlayer(lineup.slots, playerId, to) });
  return taps;
}

/** One player goes on. A skater for the goalie pulls the goalie, and the reverse brings one back. */
export function tapsToPutOn(state: BenchState, place: IceSpot, playerId: string): Tap[] {
  const { group, spot, playerId: replaces } = place;
  const isGoalie = goaliesFor(state, place).includes(playerId);
  if (group === 'G' && (isGoalie || !replaces)) return tapsIntoNet(state, playerId);
  if (!replaces)
    return [{ type: 'on', playerId, ...(isGoalie ? { group: 'G' } : { group, spot }) }];
  if (group !== 'G' && !isGoalie) return [{ type: 'sub', playerId, replaces }];
  return [
    { type: 'off', playerId: replaces },
    { type: 'on', playerId, group: isGoalie ? 'G' : 'F' },
  ];
}

/** A player can play again, or has arrived. A skater who has no slot becomes a spare. */
export function arrivalTaps({ lineup, groups }: BenchState, playerId: string): Tap[] {
  const back: Tap = { type: 'back', playerId };
  const hasPlace = groups[playerId] || ownGroup(lineup, playerId) === 'G';
  return hasPlace ? [back] : [back, { type: 'lineup', spares: [playerId] }];
}
