import {
  groupOfLine,
  LINE_KEYS,
  LINE_SLOTS,
  type Group,
  type LineKey,
  type Slots,
} from '../../lines/slots';
import { settingsOf } from '../../schemas/format';
import { playersOfLine } from '../bench/availability';
import type { BenchState } from '../bench/benchState';
import { playersIn, skatersOnIce, spotsAt, type SkaterGroup } from '../bench/ice';
import { doorOf, isPool } from '../bench/lines';
import type { PlayedGame } from '../corrections/playedGame';
import { sum } from '../spans';
import { behindMs, tallyOf } from '../totals/tally';

export const filledLines = (slots: Slots, group: Group): LineKey[] =>
  LINE_KEYS.filter((line) => groupOfLine(line) === group && playersOfLine(slots, line).length > 0);

/** With even time, someone this much further behind than a chosen player goes in their place. */
const WORTH_A_SWAP_MS = 20_000;

/**
 * A group at its door. Everyone who waits falls behind at one rate, so comparing them gives the
 * same answer from one change to the next.
 */
function queueOf(game: PlayedGame, group: SkaterGroup, count: number, taken: readonly string[]) {
  const { bench } = game;
  const door = doorOf(bench, group);
  const members = door.members.filter((id) => !taken.includes(id));
  const on = skatersOnIce(bench.onIce).filter((id) => members.includes(id));
  // Filling in is no turn, unless the whole group went on one by one.
  const sent = on.filter((id) => !bench.fillIns.includes(id));
  const waiting = members.filter((id) => !(sent.length > 0 ? sent : on).includes(id));
  const behind = (id: string) => behindMs(tallyOf(game)[id]);
  const furtherBy = (one: string, other: string) => Math.round(behind(one) - behind(other));
  const mostBehindFirst = (ids: readonly string[]) => [...ids].sort((a, b) => furtherBy(b, a));
  const waited = (id: string) => bench.sent[group].count - (bench.cameOn[id]?.turn ?? 0);
  const twoRounds = 2 * Math.ceil(members.length / count);
  const isDue = (id: string, place: number) =>
    waited(id) + Math.floor(place / count) >= twoRounds - 1;
  const overdue = waiting.slice(0, Math.min(count, waiting.map(isDue).lastIndexOf(true) + 1));
  const isEven = settingsOf(bench.format).rotation !== 'position';
  return { ...door, members, waiting, overdue, isEven, behind, furtherBy, mostBehindFirst, waited };
}
type Queue = ReturnType<typeof queueOf>;

interface Line {
  key: LineKey;
  ids: string[];
}

/** The lines that take turns, if enough of them are whole for that to be fair. */
function turnTakers(bench: BenchState, group: SkaterGroup, { members }: Queue) {
  const { slots } = bench.lineup;
  const size = spotsAt(bench.skaters)[group];
  const lines = filledLines(slots, group)
    .map((key) => ({ key, ids: playersOfLine(slots, key).filter((id) => members.includes(id)) }))
    .filter(({ ids }) => ids.length > 0);
  const broken = lines.filter(({ ids }) => ids.length < size);
  const whole = lines.length - broken.length;
  const lostOne = ({ key, ids }: Line) =>
    ids.length === size - 1 && playersOfLine(slots, key).length === LINE_SLOTS[key].length;
  const takeTurns = whole >= 3 || (whole === 2 && broken.length <= 1 && broken.every(lostOne));
  return takeTurns && size > 1 && !isPool(bench) ? lines.filter(({ ids }) => ids.length > 1) : [];
}

/** The rested lines, next first. One player's extra shift doesn't cost a line its place. */
function inTurn(lines: readonly Line[], queue: Queue): Line[] {
  const { members, waiting, overdue, isEven, behind } = queue;
  const place = ({ ids }: Line) =>
    ids.map((id) => members.indexOf(id)).sort((a, b) => b - a)[1] ?? 0;
  const lag = ({ ids }: Line) => (isEven ? sum(ids.map(behind)) / ids.length : 0);
  const isDue = ({ ids }: Line) => Number(ids.includes(overdue[0] ?? ''));
  return lines
    .filter(({ ids }) => ids.every((id) => waiting.includes(id)))
    .sort((a, b) => isDue(b) - isDue(a) || Math.round(lag(b) - lag(a)) || place(a) - place(b));
}

/** A hole goes to whoever is furthest behind and whose own line isn't about to go. */
function fromLine({ ids }: Line, following: Line | undefined, queue: Queue, count: number) {
  const { waiting, isEven, mostBehindFirst } = queue;
  const own = waiting.filter((id) => ids.includes(id));
  const others = mostBehindFirst(waiting.filter((id) => !ids.includes(id)));
  const isFollowing = (id: string) => Number(following?.ids.includes(id) ?? false);
  const fillers = others.sort((a, b) => isFollowing(a) - isFollowing(b));
  return [...(isEven ? mostBehindFirst(own) : own), ...fillers].slice(0, count);
}

function fromDoor({ waiting, centres, wingers, isByPosition }: Queue, count: number): string[] {
  const [centre] = centres.filter((id) => waiting.includes(id));
  const wings = wingers.filter((id) => waiting.includes(id)).slice(0, 2);
  const isLine = isByPosition && count === 3 && centre && wings.length === 2;
  return isLine ? playersIn([wings[0], centre, wings[1]]) : waiting.slice(0, count);
}

/** Each claimant in turn takes the place of the chosen player who is furthest ahead, if they should. */
function swappedIn(
  chosen: readonly string[],
  claimants: readonly string[],
  { mostBehindFirst, overdue }: Queue,
  shouldSwap: (claimant: string, leader: string) => boolean,
): string[] {
  return claimants.reduce(
    (going, claimant) => {
      const leader = mostBehindFirst(going.filter((id) => !overdue.includes(id))).at(-1);
      const swaps = leader && !going.includes(claimant) && shouldSwap(claimant, leader);
      return swaps ? going.map((id) => (id === leader ? claimant : id)) : going;
    },
    [...chosen],
  );
}

/** Who of a group goes on next, leaving out `taken`, and the line that they go as. */
export function nextOfGroup(
  game: PlayedGame,
  group: SkaterGroup,
  count: number,
  taken: readonly string[] = [],
): { playerIds: string[]; line?: LineKey } {
  const queue = queueOf(game, group, count, taken);
  const { members, waiting, overdue, isEven, furtherBy, mostBehindFirst, waited } = queue;
  const lines = count > 1 ? turnTakers(game.bench, group, queue) : [];
  const [line, following] = inTurn(lines, queue);
  if (waiting.length < count) {
    const on = members.filter((id) => !waiting.includes(id));
    return { playerIds: [...waiting, ...(isEven ? mostBehindFirst(on) : on)].slice(0, count) };
  }

  let going = line ? fromLine(line, following, queue, count) : fromDoor(queue, count);
  const loners = waiting.filter((id) => !lines.some(({ ids }) => ids.includes(id)));
  const inLines = sum(lines.map(({ ids }) => ids.length));
  const keepsLines =
    line && inLines === members.length && lines.length >= 3 && keptWhole(game, lines);
  if (isEven && !keepsLines) {
    const isWorthIt = (one: string, other: string) => furtherBy(one, other) > WORTH_A_SWAP_MS;
    going = swappedIn(going, mostBehindFirst(waiting), queue, isWorthIt);
  } else if (line) {
    const lineWaited = Math.min(...line.ids.map(waited));
    const isOwed = (one: string, other: string) =>
      waited(one) >= lineWaited && furtherBy(one, other) > 0 && !loners.includes(other);
    going = swappedIn(going, loners, queue, isOwed);
  }
  going = swappedIn(going, overdue, queue, () => true);
  const isAsLine =
    line && going.filter((id) => line.ids.includes(id)).length >= Math.min(count, line.ids.length);
  return { playerIds: going, line: isAsLine ? line.key : undefined };
}

/** Lines that were drawn whole, and have lost one player at most, stay together under even time too. */
function keptWhole({ bench }: PlayedGame, lines: readonly Line[]): boolean {
  const size = spotsAt(bench.skaters)[groupOfLine(lines[0]?.key ?? 'F1')];
  const short = lines.filter(({ ids }) => ids.length < size);
  return (
    short.length <= 1 &&
    short.every(({ key }) => playersOfLine(bench.lineup.slots, key).length >= size)
  );
}
