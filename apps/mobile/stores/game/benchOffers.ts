import {
  isUnit,
  nextUnit,
  nextUp,
  sendLine,
  sendUnit,
  SKATER_GROUPS,
  type Duty,
  type GameSoFar,
  type LineOrUnit,
  type Sending,
  type SkaterGroup,
  type UnitKind,
} from '@hlm/shared';
import { dequal } from 'dequal/lite';

const NOBODY: Sending = { taps: [], playerIds: [] };

function once<Key>(sendingOf: (key: Key) => Sending) {
  const known = new Map<Key, Sending>();
  return (key: Key): Sending => {
    if (!known.has(key)) known.set(key, sendingOf(key));
    return known.get(key) as Sending;
  };
}

export interface Offers {
  /** All that may change a button's names. The coach has called them, so the clock may not. */
  grounds: object;
  next: (group: SkaterGroup | 'both') => Sending;
  nextUnit: (kind: UnitKind) => Sending;
  card: (key: LineOrUnit) => Sending;
}

/** Whom each button sends. It is worked out once, so a tap sends the players that were on show. */
export function offersOf(game: GameSoFar, duties: readonly Duty[], shown?: Offers): Offers {
  const { onIce, order, fillIns, sent, penalties, sitting, skaters, period, lineup, format } =
    game.bench;
  const grounds = {
    onIce,
    order,
    fillIns,
    changes: [sent.F.count, sent.F.as, sent.D.count, sent.D.as],
    skaters,
    period,
    lineup,
    format,
    duties,
    boxedIds: penalties.map(({ playerId }) => playerId),
    sittingIds: Object.keys(sitting),
  };
  if (shown && dequal(grounds, shown.grounds)) return shown;
  const doors = SKATER_GROUPS.filter((door) => duties.includes(door));
  return {
    grounds,
    next: once((group) => nextUp(game, group === 'both' ? SKATER_GROUPS : [group], doors)),
    nextUnit: once((kind) => nextUnit(game, kind, doors) ?? NOBODY),
    card: once((key) => (isUnit(key) ? sendUnit(game, key, doors) : sendLine(game, key, doors))),
  };
}
