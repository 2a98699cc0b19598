import type { LineOrUnit } from '../../lines/moves';
import { groupOfLine, LINE_SLOTS, slotOfPlayer, type LineKey } from '../../lines/slots';
import { isUnitFilled, spotsOfUnit } from '../../lines/spots';
import { UNIT_KINDS, type UnitKey, type UnitKind } from '../../lines/units';
import { remembered } from '../../remembered';
import type { OnIce } from '../../schemas/shift';
import type { Tap } from '../../schemas/tap';
import { strengthOf } from '../bench/availability';
import type { BenchState } from '../bench/benchState';
import {
  playersIn,
  playersOnIce,
  SKATER_GROUPS,
  skatersOnIce,
  spotsAt,
  USUAL_SPOTS,
  type SkaterGroup,
} from '../bench/ice';
import { availableOfLine, availableOfUnit, doorsOf, isPool, poolSpots } from '../bench/lines';
import type { GameSoFar } from '../corrections/gameSoFar';
import { nextOfGroup } from './rotation';

/** A button's players, and the taps that send just them. */
export interface Sending {
  taps: Tap[];
  playerIds: string[];
  as?: LineOrUnit;
}

type Spots = OnIce['F'];
type Doors = readonly SkaterGroup[];

function sending(onIce: Partial<OnIce>, as?: LineOrUnit): Sending {
  const playerIds = playersOnIce(onIce);
  return {
    taps: playerIds.length > 0 ? [{ type: 'ice', onIce, ...(as && { as }) }] : [],
    playerIds,
    as,
  };
}

const otherThan = (group: SkaterGroup): SkaterGroup => (group === 'F' ? 'D' : 'F');

/** The skater who is on for a pulled goalie. */
function extraAttacker(bench: BenchState): string | undefined {
  const isPulled =
    !bench.onIce.G.some(Boolean) && skatersOnIce(bench.onIce).length > strengthOf(bench);
  return isPulled ? playersIn(bench.onIce.F).at(-1) : undefined;
}

const skatersWanted = (bench: BenchState) => strengthOf(bench) + (extraAttacker(bench) ? 1 : 0);

/** The usual shape. A group that hasn't the players leaves its spots to the other. */
const shapeOf = remembered((bench: BenchState): Record<SkaterGroup, number> => {
  const total = skatersWanted(bench);
  const { F: forwards, D: defence } = doorsOf(bench);
  const usual = spotsAt(strengthOf(bench)).D;
  const D = Math.min(defence.length, Math.max(usual, total - forwards.length));
  return { F: total - D, D };
});

/** When one group changes short-handed, it makes up the count, whichever group is missing a player. */
function countAlone(bench: BenchState, group: SkaterGroup): number {
  const usual = shapeOf(bench)[group];
  if (strengthOf(bench) === bench.skaters) return usual;
  const leftOver = skatersWanted(bench) - playersIn(bench.onIce[otherThan(group)]).length;
  return Math.max(1, Math.min(leftOver, Math.max(usual, USUAL_SPOTS[group])));
}

/** Puts players in the open spots, and any more after them. */
function filled(spots: Spots, playerIds: readonly string[]): Spots {
  const left = [...playerIds];
  return [...spots.map((id) => id ?? left.shift() ?? null), ...left];
}

/** Each player stands where their slot is, if nobody else does. */
function inSpots({ lineup }: BenchState, group: SkaterGroup, playerIds: string[]): Spots {
  const places = playerIds.map((id) => slotOfPlayer(lineup.slots, id)?.slice(2));
  const own = LINE_SLOTS[`${group}1`].map(
    (slot) => playerIds[places.indexOf(slot.slice(2))] ?? null,
  );
  return filled(
    own,
    playerIds.filter((id) => !own.includes(id)),
  );
}

/** Fills a group up to `count` from the order. */
function toppedUp(
  game: GameSoFar,
  group: SkaterGroup,
  spots: Spots,
  count: number,
  taken: Spots = [],
) {
  const short = count - playersIn(spots).length;
  if (short <= 0) return spots;
  return filled(spots, nextOfGroup(game, group, short, playersIn([...spots, ...taken])).playerIds);
}

/** Adds the taps that bring the other group, of whom `stay` may stay, to the right count. */
function withOtherGroup(game: GameSoFar, group: SkaterGroup, own: Sending, stay: Spots): Sending {
  const { bench } = game;
  const other = otherThan(group);
  const count = Math.min(skatersWanted(bench) - own.playerIds.length, shapeOf(bench)[other] + 1);
  const staying = playersIn(stay).filter((id) => !own.playerIds.includes(id));
  const kept = stay.map((id) => (id && staying.slice(0, count).includes(id) ? id : null));
  const spots = toppedUp(game, other, kept, count, own.playerIds);
  const added = playersIn(spots).filter((id) => !kept.includes(id));
  const leaving = playersIn(bench.onIce[other]).filter(
    (id) => ![...kept, ...own.playerIds].includes(id),
  );
  const taps = [
    ...own.taps,
    ...leaving.map((playerId): Tap => ({ type: 'off', playerId })),
    ...added.map((playerId): Tap => ({ type: 'on', playerId, group: other })),
  ];
  return { ...own, taps, playerIds: [...own.playerIds, ...added] };
}

/** One group changes. A player who came out of the box into the other's spot gives it back. */
function nextAlone(game: GameSoFar, group: SkaterGroup, doors: Doors): Sending {
  const { bench } = game;
  const hasBoth = doors.includes(otherThan(group));
  const isOutOfPlace = (id: string) =>
    bench.fillIns.includes(id) && bench.groups[id] !== otherThan(group) && isFromBox(game, id);
  const stay = bench.onIce[otherThan(group)].map((id) =>
    id && hasBoth && isOutOfPlace(id) ? null : id,
  );
  const { playerIds, line } = nextOfGroup(game, group, countAlone(bench, group), playersIn(stay));
  const own = sending({ [group]: inSpots(bench, group, playerIds) }, line);
  return hasBoth ? withOtherGroup(game, group, own, stay) : own;
}

const isFromBox = ({ bench, replay }: GameSoFar, playerId: string): boolean =>
  replay.history.moves.some(
    ({ mark }) =>
      mark.entry.id === bench.cameOn[playerId]?.entryId &&
      mark.taps?.some((tap) => tap.type === 'penalty' || tap.type === 'release'),
  );

/** What Next sends for one group or both, on a device that runs `doors`. */
export function nextUp(game: GameSoFar, groups: Doors, doors: Doors = SKATER_GROUPS): Sending {
  const { bench } = game;
  if (isPool(bench)) {
    const { playerIds } = nextOfGroup(game, 'F', skatersWanted(bench));
    return sending(poolSpots(playerIds, strengthOf(bench)));
  }
  if (groups.length === 1) return nextAlone(game, groups[0] as SkaterGroup, doors);
  const shape = shapeOf(bench);
  const [F, D] = SKATER_GROUPS.map((group) => {
    const { playerIds, line } = nextOfGroup(game, group, shape[group]);
    return sending({ [group]: inSpots(bench, group, playerIds) }, line);
  }) as [Sending, Sending];
  return { taps: [...F.taps, ...D.taps], playerIds: [...F.playerIds, ...D.playerIds] };
}

/** A line goes out as it is, holes and all. Short-handed, it is cut down or filled to the right count. */
export function sendLine(game: GameSoFar, line: LineKey, doors: Doors = SKATER_GROUPS): Sending {
  const { bench } = game;
  const group = groupOfLine(line);
  if (group === 'G') return sending({ G: availableOfLine(bench, line) }, line);
  const extra = group === 'F' ? extraAttacker(bench) : undefined;
  const isShort = strengthOf(bench) < bench.skaters;
  if (!isShort && !extra) return sending({ [group]: availableOfLine(bench, line) }, line);
  const count = countAlone(bench, group);
  const own = availableOfLine(bench, line, count - (extra ? 1 : 0));
  const others = bench.onIce[otherThan(group)];
  const spots = extra && !own.includes(extra) ? filled(own, [extra]) : own;
  const sent = sending({ [group]: toppedUp(game, group, spots, count, others) }, line);
  return doors.includes(otherThan(group)) ? withOtherGroup(game, group, sent, others) : sent;
}

/** A unit is cut down to the strength, and its unavailable players are replaced from the order. */
export function sendUnit(game: GameSoFar, unit: UnitKey, doors: Doors = SKATER_GROUPS): Sending {
  const { bench } = game;
  const isOvertime = bench.period > bench.format.periodsSec.length;
  // Three skaters, when no two penalties call for them, mean that the game is three a side.
  const beginsThree = unit[0] === '3' && bench.skaters > 3 && (strengthOf(bench) > 3 || isOvertime);
  const strength = beginsThree ? 3 : strengthOf(bench);
  const size = spotsOfUnit(unit).filter((spot) => bench.lineup.units[spot]).length;
  const total = !beginsThree && strength < bench.skaters ? strength : Math.min(size, strength);
  const own = availableOfUnit(bench, unit);
  const defence = playersIn(own.D).slice(0, spotsAt(total).D);
  const forwards = playersIn(own.F).slice(0, Math.min(spotsAt(total).F, total - defence.length));
  const D = toppedUp(
    game,
    'D',
    defence,
    Math.min(spotsAt(total).D, total - forwards.length),
    forwards,
  );
  const extra = extraAttacker(bench);
  const kept = extra && ![...forwards, ...D].includes(extra) ? [extra] : [];
  const F = toppedUp(game, 'F', [...forwards, ...kept], total - D.length + (extra ? 1 : 0), D);
  const sent = sending(Object.fromEntries(doors.map((door) => [door, { F, D }[door]])), unit);
  return beginsThree ? { ...sent, taps: [{ type: 'skaters', skaters: 3 }, ...sent.taps] } : sent;
}

export const filledUnits = ({ lineup }: Pick<BenchState, 'lineup'>, kind: UnitKind): UnitKey[] =>
  UNIT_KINDS[kind].filter((unit) => isUnitFilled(lineup.units, unit));

/** The units of a kind take turns. After any line has been sent, the first unit starts again. */
export function nextUnit(game: GameSoFar, kind: UnitKind, doors: Doors = SKATER_GROUPS) {
  const units = filledUnits(game.bench, kind);
  const unit =
    units.find((each) => doors.some((door) => game.bench.sent[door].as !== each)) ?? units[0];
  return unit && sendUnit(game, unit, doors);
}

/** The units to show: the kind that is on, or else the kind that the strength calls for. */
export function unitKindFor(bench: BenchState): UnitKind | undefined {
  const strength = strengthOf(bench);
  const isPowerPlay = strength === bench.skaters && bench.sent.F.as?.startsWith('PP');
  const kinds: (UnitKind | false | undefined)[] = [
    strength === 3 && '3v3',
    strength < bench.skaters && 'PK',
    isPowerPlay && 'PP',
  ];
  return kinds.find((kind): kind is UnitKind => !!kind && filledUnits(bench, kind).length > 0);
}
