import { groupOfLine, groupOfPosition, GROUPS, slotOfPlayer, type Group } from '../lines/slots';
import type { Player } from '../schemas/player';
import type { RecordedGame, Shift } from '../schemas/session';
import { percentUnder, sum } from './balance';
import { wholeSeconds } from './clockText';

export type TimedShift = Shift & { endClockMs: number };

export interface PlayerIceTime {
  playerId: string;
  /** Missing once the player has been deleted. */
  player: Player | undefined;
  shifts: TimedShift[];
  totalMs: number;
  averageShiftMs: number | null;
  percentUnder: number | null;
}

export interface GroupIceTime {
  group: Group;
  /** Most ice time first. */
  players: PlayerIceTime[];
  averageMs: number;
  gapMs: number;
}

export interface IceTimeSummary {
  playedMs: number;
  averageSkaterShiftMs: number | null;
  widestGapMs: number;
  groups: GroupIceTime[];
}

export const shiftsLengthMs = (shifts: readonly TimedShift[]): number =>
  sum(shifts.map((shift) => shift.startClockMs - shift.endClockMs));

const averageShiftMs = (shifts: readonly TimedShift[]) =>
  shifts.length ? shiftsLengthMs(shifts) / shifts.length : null;

/** Shifts in playing order. An open one counts up to the session's clock. */
const timedShifts = (game: RecordedGame): TimedShift[] =>
  game.shifts
    .map((shift) => ({ ...shift, endClockMs: shift.endClockMs ?? game.clockMs }))
    .filter((shift) => shift.startClockMs > shift.endClockMs)
    .sort((a, b) => a.period - b.period || b.startClockMs - a.startClockMs);

/** The clock time during which anyone was on the ice. */
function coveredMs(shifts: readonly TimedShift[]): number {
  const coveredTo = new Map<number, number>();
  let total = 0;
  for (const { period, startClockMs, endClockMs } of shifts) {
    const fromMs = Math.min(startClockMs, coveredTo.get(period) ?? Infinity);
    total += Math.max(0, fromMs - endClockMs);
    coveredTo.set(period, Math.min(fromMs, endClockMs));
  }
  return total;
}

function summariseGroup(
  group: Group,
  players: PlayerIceTime[],
  sitting: readonly string[],
): GroupIceTime {
  // Someone who sat out the whole game was absent, not short-changed.
  const isCompared = (row: PlayerIceTime) =>
    row.totalMs > 0 || (group !== 'G' && !sitting.includes(row.playerId));
  const totalsMs = players.filter(isCompared).map((row) => row.totalMs);
  const averageMs = sum(totalsMs) / (totalsMs.length || 1);
  // In the seconds shown, so that the gap is the difference of two rows.
  const shown = totalsMs.map(wholeSeconds);
  return {
    group,
    averageMs,
    gapMs: shown.length ? (Math.max(...shown) - Math.min(...shown)) * 1000 : 0,
    players: players
      .map((row) => ({
        ...row,
        percentUnder:
          group !== 'G' && isCompared(row) ? percentUnder(row.totalMs, averageMs) : null,
      }))
      .sort(
        (a, b) =>
          wholeSeconds(b.totalMs) - wholeSeconds(a.totalMs) ||
          (a.player?.jersey ?? 100) - (b.player?.jersey ?? 100),
      ),
  };
}

export function summarise(game: RecordedGame, players: readonly Player[]): IceTimeSummary {
  const { slots, sitting } = game.bench;
  const shifts = timedShifts(game);
  const shiftsByPlayer = new Map<string, TimedShift[]>();
  for (const playerId of [...Object.values(slots), ...shifts.map((shift) => shift.playerId)]) {
    if (playerId && !shiftsByPlayer.has(playerId)) shiftsByPlayer.set(playerId, []);
  }
  for (const shift of shifts) shiftsByPlayer.get(shift.playerId)?.push(shift);

  const rows = [...shiftsByPlayer]
    .map(([playerId, own]): PlayerIceTime => ({
      playerId,
      player: players.find(({ id }) => id === playerId),
      shifts: own,
      totalMs: shiftsLengthMs(own),
      averageShiftMs: averageShiftMs(own),
      percentUnder: null,
    }))
    .filter((row) => row.player || row.shifts.length > 0);
  const groupOf = ({ playerId, player }: PlayerIceTime): Group => {
    const slot = slotOfPlayer(slots, playerId);
    return slot ? groupOfLine(slot) : groupOfPosition(player?.position ?? 'C');
  };
  const groups = GROUPS.map((group) =>
    summariseGroup(
      group,
      rows.filter((row) => groupOf(row) === group),
      sitting,
    ),
  ).filter((group) => group.players.length > 0);
  const skaterGroups = groups.filter(({ group }) => group !== 'G');
  return {
    playedMs: coveredMs(shifts),
    averageSkaterShiftMs: averageShiftMs(
      skaterGroups.flatMap((group) => group.players).flatMap((row) => row.shifts),
    ),
    widestGapMs: Math.max(0, ...skaterGroups.map(({ gapMs }) => gapMs)),
    groups,
  };
}
