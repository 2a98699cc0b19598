import { GROUPS, type Group } from '../../lines/slots';
import { remembered } from '../../remembered';
import { settingsOf } from '../../schemas/format';
import type { GameTotals } from '../../schemas/gameTotals';
import { ownGroup } from '../bench/availability';
import type { PlayedShift } from '../bench/benchState';
import { playersIn } from '../bench/ice';
import { isPool } from '../bench/lines';
import { gapsOf, shiftsByPlayer, type PlayedGame } from '../corrections/playedGame';
import { lengthOf, sum, unionOf, wholeSeconds } from '../spans';
import { NO_TIME, shownBehindMs, tallyOf } from './tally';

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
  /** Null under one shift length. */
  behindMs: number | null;
  attendance: Attendance | undefined;
  /** How much of the game has no record for their group, if that is a shift or more. */
  unrecordedMs: number;
}

export interface GroupIceTime {
  group: Group;
  name: string;
  /** Most ice time first. */
  players: PlayerIceTime[];
  averageMs: number;
}

export interface IceTimeSummary {
  playedMs: number;
  averageSkaterShiftMs: number | null;
  groups: GroupIceTime[];
}

export const GROUP_NAMES: Record<Group, string> = { F: 'Forwards', D: 'Defence', G: 'In net' };

export const shiftsLengthMs = (shifts: readonly PlayedShift[]): number => sum(shifts.map(lengthOf));

const averageShiftMs = (shifts: readonly PlayedShift[]) =>
  shifts.length ? shiftsLengthMs(shifts) / shifts.length : null;

const squadsOf = remembered(({ phases }: PlayedGame) => [
  ...new Set(phases.map(({ squad }) => squad)),
]);

function attendanceOf(game: PlayedGame, playerId: string): Attendance | undefined {
  const reasons = squadsOf(game).map(({ out }) => out[playerId]);
  const isAway = (reason: (typeof reasons)[number]) => reason === 'absent' || reason === 'sitting';
  if (reasons.includes('hurt')) return 'hurt';
  if (!isAway(reasons[0])) return undefined;
  return reasons.every(isAway) ? 'absent' : 'late';
}

/** What is left of a finished game whose recording ends before its last period. */
export function untrackedMs({ periods, format, isLive }: PlayedGame): number {
  const last = periods.filter((period) => lengthOf(period) > 0).at(-1);
  const laterSec = last && !isLive ? format.periodsSec.slice(last.period) : [];
  return last && laterSec.length > 0 ? last.endClockMs + 1000 * sum(laterSec) : 0;
}

function unrecordedMsOf(game: PlayedGame, group: Group): number {
  const gaps = gapsOf(game).filter(({ door = group }) => door === group);
  const totalMs = sum(gaps.map(lengthOf)) + untrackedMs(game);
  return totalMs >= settingsOf(game.format).shiftSec * 1000 ? totalMs : 0;
}

function summariseGroup(game: PlayedGame, group: Group, playerIds: string[]): GroupIceTime {
  const [inNet, unrecordedMs] = [group === 'G', unrecordedMsOf(game, group)];
  const players = playerIds.map((playerId): PlayerIceTime => {
    const shifts = (shiftsByPlayer(game).get(playerId) ?? []).filter((own) => own.inNet === inNet);
    const time = inNet ? NO_TIME : (tallyOf(game)[playerId] ?? NO_TIME);
    return {
      playerId,
      jersey: game.lineup.players[playerId]?.jersey,
      shifts,
      totalMs: shiftsLengthMs(shifts),
      averageShiftMs: averageShiftMs(shifts),
      shareMs: Math.round(time.shareMs),
      behindMs: shownBehindMs(time, game.format),
      attendance: attendanceOf(game, playerId),
      unrecordedMs,
    };
  });
  const compared = players.filter((row) => row.totalMs > 0 || row.shareMs > 0);
  return {
    group,
    name: group === 'F' && isPool(game) ? 'Skaters' : GROUP_NAMES[group],
    averageMs: sum(compared.map((row) => row.totalMs)) / (compared.length || 1),
    players: players.sort(
      (a, b) =>
        wholeSeconds(b.totalMs) - wholeSeconds(a.totalMs) ||
        (a.jersey ?? 100) - (b.jersey ?? 100) ||
        (a.playerId < b.playerId ? -1 : 1),
    ),
  };
}

export const summarise = remembered((game: PlayedGame): IceTimeSummary => {
  const tally = tallyOf(game);
  const members = { F: new Set<string>(), D: new Set<string>(), G: new Set<string>() };
  for (const [playerId, { group, netMs }] of Object.entries(tally)) {
    if (group) members[group].add(playerId);
    if (netMs > 0) members.G.add(playerId);
  }
  const outIds = squadsOf(game).flatMap(({ out }) => Object.keys(out));
  for (const playerId of new Set(playersIn([...Object.values(game.lineup.slots), ...outIds]))) {
    const group = ownGroup(game.lineup, playerId);
    if (!tally[playerId]) members[group === 'D' && isPool(game) ? 'F' : group].add(playerId);
  }
  return {
    playedMs: sum(unionOf(game.shifts).map(lengthOf)),
    averageSkaterShiftMs: averageShiftMs(game.shifts.filter(({ inNet }) => !inNet)),
    groups: GROUPS.filter((group) => members[group].size > 0).map((group) =>
      summariseGroup(game, group, [...members[group]]),
    ),
  };
});

export const totalsOf = (game: PlayedGame): GameTotals =>
  summarise(game).groups.flatMap(({ group, players }) =>
    players.map(({ playerId, totalMs, shareMs, shifts, attendance, unrecordedMs }) => ({
      playerId,
      group,
      iceSec: wholeSeconds(totalMs),
      shareSec: wholeSeconds(shareMs),
      shifts: shifts.length,
      ...(attendance && { attendance }),
      ...(unrecordedMs > 0 && { unrecordedSec: wholeSeconds(unrecordedMs) }),
    })),
  );
