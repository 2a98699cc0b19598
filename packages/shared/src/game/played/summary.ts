import { GROUPS, type Group } from '../../lines/slots';
import { remembered } from '../../remembered';
import type { GameTotals } from '../../schemas/gameTotals';
import type { PlayedShift } from '../bench/benchState';
import { ownGroup } from '../bench/availability';
import { playersIn } from '../bench/ice';
import { lengthOf, sum, unionOf } from '../spans';
import { wholeSeconds } from '../text/clockText';
import { NO_TIME, percentUnder } from './fairShare';
import { shiftsByPlayer, type PlayedGame } from './playedGame';
import { tallyOf } from './slices';

/** Why a player was available for less than the whole game. */
export type Attendance = 'absent' | 'late' | 'hurt';

/** A player's time in one role. Someone who both skated and played in net has a row for each. */
export interface PlayerIceTime {
  playerId: string;
  /** The number worn that night. It is missing if the log never knew the player. */
  jersey: number | undefined;
  shifts: PlayedShift[];
  totalMs: number;
  averageShiftMs: number | null;
  /** 0 for a goalie. */
  shareMs: number;
  percentUnder: number | null;
  attendance: Attendance | undefined;
}

export interface GroupIceTime {
  group: Group;
  /** Most ice time first. */
  players: PlayerIceTime[];
  averageMs: number;
  /** Between the skaters furthest over and furthest under their fair shares. */
  gapMs: number;
}

export interface IceTimeSummary {
  playedMs: number;
  averageSkaterShiftMs: number | null;
  widestGapMs: number;
  groups: GroupIceTime[];
}

export const shiftsLengthMs = (shifts: readonly PlayedShift[]): number => sum(shifts.map(lengthOf));

const averageShiftMs = (shifts: readonly PlayedShift[]) =>
  shifts.length ? shiftsLengthMs(shifts) / shifts.length : null;

function attendanceOf({ phases }: PlayedGame, playerId: string): Attendance | undefined {
  const reasons = phases.map(({ squad }) => squad.out[playerId]);
  const isAway = (reason: (typeof reasons)[number]) => reason === 'absent' || reason === 'sitting';
  if (reasons.includes('hurt')) return 'hurt';
  if (!isAway(reasons[0])) return undefined;
  return reasons.every(isAway) ? 'absent' : 'late';
}

function summariseGroup(group: Group, players: PlayerIceTime[]): GroupIceTime {
  const compared = players.filter((row) => row.totalMs > 0 || row.shareMs > 0);
  // In the seconds shown, so that with equal shares the gap is the difference of two rows.
  const overSec = compared.map((row) => wholeSeconds(row.totalMs) - row.shareMs / 1000);
  const gapSec = group !== 'G' && overSec.length ? Math.max(...overSec) - Math.min(...overSec) : 0;
  return {
    group,
    averageMs: sum(compared.map((row) => row.totalMs)) / (compared.length || 1),
    gapMs: Math.round(gapSec) * 1000,
    players: players.sort(
      (a, b) =>
        wholeSeconds(b.totalMs) - wholeSeconds(a.totalMs) ||
        (a.jersey ?? 100) - (b.jersey ?? 100) ||
        (a.playerId < b.playerId ? -1 : 1),
    ),
  };
}

export const summarise = remembered((game: PlayedGame): IceTimeSummary => {
  const { slots, players } = game.lineup;
  const tally = tallyOf(game);
  const members = { F: new Set<string>(), D: new Set<string>(), G: new Set<string>() };
  for (const [playerId, { group, netMs }] of Object.entries(tally)) {
    if (group) members[group].add(playerId);
    if (netMs > 0) members.G.add(playerId);
  }
  const outIds = game.phases.flatMap(({ squad }) => Object.keys(squad.out));
  for (const playerId of playersIn([...Object.values(slots), ...outIds])) {
    if (!tally[playerId]) members[ownGroup(game.lineup, playerId)].add(playerId);
  }

  const byPlayer = shiftsByPlayer(game);
  const rowOf = (playerId: string, inNet: boolean): PlayerIceTime => {
    const shifts = (byPlayer.get(playerId) ?? []).filter((own) => own.inNet === inNet);
    const time = inNet ? NO_TIME : (tally[playerId] ?? NO_TIME);
    return {
      playerId,
      jersey: players[playerId]?.jersey,
      shifts,
      totalMs: shiftsLengthMs(shifts),
      averageShiftMs: averageShiftMs(shifts),
      shareMs: Math.round(time.shareMs),
      percentUnder: percentUnder(time),
      attendance: attendanceOf(game, playerId),
    };
  };
  const groups = GROUPS.filter((group) => members[group].size > 0).map((group) =>
    summariseGroup(
      group,
      [...members[group]].map((playerId) => rowOf(playerId, group === 'G')),
    ),
  );
  return {
    playedMs: sum(unionOf(game.shifts).map(lengthOf)),
    averageSkaterShiftMs: averageShiftMs(game.shifts.filter(({ inNet }) => !inNet)),
    widestGapMs: Math.max(0, ...groups.map(({ gapMs }) => gapMs)),
    groups,
  };
});

export const totalsOf = (game: PlayedGame): GameTotals =>
  summarise(game).groups.flatMap(({ group, players }) =>
    players.map(({ playerId, totalMs, shareMs, shifts, attendance }) => ({
      playerId,
      group,
      iceSec: wholeSeconds(totalMs),
      shareSec: wholeSeconds(shareMs),
      shifts: shifts.length,
      ...(attendance && { attendance }),
    })),
  );
