import {
  isUnit,
  nextUnit,
  nextUp,
  sendLine,
  sendUnit,
  SKATER_GROUPS,
  type Duty,
  type LineOrUnit,
  type PlayedGame,
  type Sending,
  type SkaterGroup,
  type UnitKind,
} from '@hlm/shared';

const NOBODY: Sending = { taps: [], playerIds: [] };

function once<Key>(sendingOf: (key: Key) => Sending) {
  const known = new Map<Key, Sending>();
  return (key: Key): Sending => {
    if (!known.has(key)) known.set(key, sendingOf(key));
    return known.get(key) as Sending;
  };
}

/** Whom each button sends. It is worked out once, so a tap sends the players that were on show. */
export function offersOf(game: PlayedGame, duties: readonly Duty[]) {
  const doors = SKATER_GROUPS.filter((door) => duties.includes(door));
  return {
    next: once((group: SkaterGroup | 'both') =>
      nextUp(game, group === 'both' ? SKATER_GROUPS : [group], doors),
    ),
    nextUnit: once((kind: UnitKind) => nextUnit(game, kind, doors) ?? NOBODY),
    card: once((key: LineOrUnit) =>
      isUnit(key) ? sendUnit(game, key, doors) : sendLine(game, key, doors),
    ),
  };
}
export type Offers = ReturnType<typeof offersOf>;
