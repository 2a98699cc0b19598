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
import { skatersOnIce, spotsAt, type SkaterGroup } from '../bench/ice';
import { doorsOf, isPool, positionsAt } from '../bench/lines';
import type { GameSoFar } from '../corrections/gameSoFar';
import { sum } from '../spans';
import { behindMs, tallyOf } from '../totals/tally';

export const filledLines = (slots: Slots, group: Group): LineKey[] =>
  LINE_KEYS.filter((line) => groupOfLine(line) === group && playersOfLine(slots, line).length > 0);

/** With even time, linemates are parted only for someone this much further behind. */
const WORTH_A_SWAP_MS = 20_000;

interface Line {
  key: LineKey;
  ids: string[];
}

/** The lines that take turns, if enough are whole for that to be fair, and whether none may be parted. */
function linesOf(bench: BenchState, group: SkaterGroup, members: readonly string[]) {
  const { slots } = bench.lineup;
  const size = spotsAt(bench.skaters)[group];
  const all: Line[] = filledLines(slots, group)
    .map((key) => ({ key, ids: playersOfLine(slots, key).filter((id) => members.includes(id)) }))
    .filter(({ ids }) => ids.length > 0);
  const broken = all.filter(({ ids }) => ids.length < size);
  const whole = all.length - broken.length;
  const lostOne = ({ key, ids }: Line) =>
    ids.length === size - 1 && playersOfLine(slots, key).length === LINE_SLOTS[key].length;
  const isAsDrawn = broken.length <= 1 && broken.every(lostOne);
  const takeTurns = (whole >= 3 || (whole === 2 && isAsDrawn)) && size > 1 && !isPool(bench);
  const lines = takeTurns ? all.filter(({ ids }) => ids.length > 1) : [];
  const holdAll = sum(lines.map(({ ids }) => ids.length)) === members.length;
  return { lines, staysWhole: isAsDrawn && holdAll && lines.length >= 3 };
}

/**
 * A group at its door. Everyone who waits falls behind at one rate, so comparing them gives the
 * same answer from one change to the next.
 */
function queueOf(game: GameSoFar, group: SkaterGroup, count: number, taken: readonly string[]) {
  const { bench } = game;
  const members = doorsOf(bench)[group].filter((id) => !taken.includes(id));
  const { lines, staysWhole } = linesOf(bench, group, count > 1 ? members : []);
  const on = skatersOnIce(bench.onIce).filter((id) => members.includes(id));
  // Filling in is no turn, unless the whole group went on one by one.
  const sent = on.filter((id) => !bench.fillIns.includes(id));
  const waiting = members.filter((id) => !(sent.length > 0 ? sent : on).includes(id));

  const tally = tallyOf(game);
  const behind = (id: string) => behindMs(tally[id]);
  const furtherBy = (one: string, other: string) => Math.round(behind(one) - behind(other));
  const mostBehindFirst = (ids: readonly string[]) => [...ids].sort((a, b) => furtherBy(b, a));
  const waited = (id: string) => bench.sent[group].count - (bench.cameOn[id]?.turn ?? 0);
  const linePlaces = lines.map(({ ids }) => waiting.findIndex((id) => ids.includes(id)));
  const changesUntil = (place: number) =>
    staysWhole
      ? linePlaces.filter((first) => first >= 0 && first <= place).length
      : Math.ceil((place + 1) / count);
  const twoRounds = 2 * Math.ceil(members.length / count);
  const isDue = (id: string, place: number) => waited(id) + changesUntil(place) >= twoRounds;
  return {
    members,
    waiting,
    lines,
    staysWhole,
    overdue: waiting.slice(0, Math.min(count, waiting.map(isDue).lastIndexOf(true) + 1)),
    isEven: settingsOf(bench.format).rotation !== 'position',
    behind,
    furtherBy,
    mostBehindFirst,
    waited,
  };
}
type Queue = ReturnType<typeof queueOf>;

/** The rested lines, next first. One player's extra shift doesn't cost a line its place. */
function linesInTurn({ lines, members, waiting, overdue, isEven, behind }: Queue): Line[] {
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
  const rested = waiting.filter((id) => ids.includes(id));
  const own = isEven ? mostBehindFirst(rested) : rested;
  if (own.length >= count) return own.slice(0, count);
  const others = mostBehindFirst(waiting.filter((id) => !ids.includes(id)));
  const isFollowing = (id: string) => Number(following?.ids.includes(id) ?? false);
  const fillers = others.sort((a, b) => isFollowing(a) - isFollowing(b));
  return [...own, ...fillers].slice(0, count);
}

function fromDoor(bench: BenchState, group: SkaterGroup, waiting: string[], count: number) {
  const { centres = [], wingers = [] } = (count === 3 && positionsAt(bench, group)) || {};
  const centre = centres.find((id) => waiting.includes(id));
  const [left, right] = wingers.filter((id) => waiting.includes(id));
  return left && centre && right ? [left, centre, right] : waiting.slice(0, count);
}

/** Who of a group goes on next, leaving out `taken`, and the line that they go as. */
export function nextOfGroup(
  game: GameSoFar,
  group: SkaterGroup,
  count: number,
  taken: readonly string[] = [],
): { playerIds: string[]; line?: LineKey } {
  const queue = queueOf(game, group, count, taken);
  const { members, waiting, lines, overdue, isEven, furtherBy, mostBehindFirst, waited } = queue;
  if (waiting.length < count) {
    const on = members.filter((id) => !waiting.includes(id));
    return { playerIds: [...waiting, ...(isEven ? mostBehindFirst(on) : on)].slice(0, count) };
  }
  const [line, following] = linesInTurn(queue);
  let going = line
    ? fromLine(line, following, queue, count)
    : fromDoor(game.bench, group, waiting, count);

  /** Each claimant may take the place of the chosen player who is furthest ahead. */
  function offerTo(claimants: readonly string[], isOwed: (one: string, over: string) => boolean) {
    for (const claimant of claimants) {
      const leader = mostBehindFirst(going.filter((id) => !overdue.includes(id))).at(-1);
      if (leader && !going.includes(claimant) && isOwed(claimant, leader))
        going = going.map((id) => (id === leader ? claimant : id));
    }
  }

  const keptLine = queue.staysWhole ? line : undefined;
  if (isEven && !keptLine) {
    const leastMs = isPool(game) ? 0 : WORTH_A_SWAP_MS;
    offerTo(mostBehindFirst(waiting), (one, over) => furtherBy(one, over) > leastMs);
  } else if (line) {
    const loners = waiting.filter((id) => !lines.some(({ ids }) => ids.includes(id)));
    const lineWaited = Math.min(...line.ids.map(waited));
    offerTo(loners, (one, over) => waited(one) >= lineWaited && furtherBy(one, over) > 0);
  }
  offerTo(overdue, (one) => !keptLine || keptLine.ids.includes(one));
  const ofLine = going.filter((id) => line?.ids.includes(id)).length;
  const isAsLine = line && ofLine >= Math.min(count, line.ids.length);
  return { playerIds: going, line: isAsLine ? line.key : undefined };
}
