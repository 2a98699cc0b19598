import { countOf, numberAndName } from '../../roster/names';
import type { Player } from '../../schemas/player';
import type { IceTimeSummary, PlayerIceTime } from '../totals/summary';
import { behindText, formatDuration } from './clockText';

/** Why a player's time differs from the others': "late", "hurt", "2:10 behind". */
export function labelsOf({ attendance, shifts, behindMs, unrecordedMs }: PlayerIceTime): string[] {
  const idle = unrecordedMs > 0 ? 'no shift recorded' : 'did not play';
  const away = attendance === 'late' || attendance === 'hurt' ? [attendance] : [];
  return [
    ...(shifts.length > 0 ? away : [attendance === 'late' || !attendance ? idle : attendance]),
    ...(behindMs === null ? [] : [behindText(behindMs)]),
  ];
}

function playerLine(row: PlayerIceTime, roster: readonly Player[]): string {
  const { playerId, jersey, shifts, totalMs, averageShiftMs } = row;
  const player = roster.find(({ id }) => id === playerId);
  const name = numberAndName(player && { ...player, jersey: jersey ?? player.jersey });
  const time = `${formatDuration(totalMs)} (${countOf(shifts.length, 'shift')}, avg ${formatDuration(averageShiftMs)})`;
  return `${name}: ${[...(shifts.length > 0 ? [time] : []), ...labelsOf(row)].join(', ')}`;
}

export const BEHIND_MEANING =
  '“Behind” is the time short of a fair share: the ice time of a player’s group, split evenly among those who could play. Only recorded time counts.';

/** One short line a player, since chat apps don't keep columns aligned. */
export function summaryText(
  heading: string,
  summary: IceTimeSummary,
  roster: readonly Player[],
  notes: readonly string[] = [],
): string {
  const top = [heading, `Ice time over ${formatDuration(summary.playedMs)} played`, ...notes];
  const groups = summary.groups.map(({ group, name, averageMs, players }) => [
    name + (group === 'G' || averageMs === 0 ? '' : ` (average ${formatDuration(averageMs)})`),
    ...players.map((row) => playerLine(row, roster)),
  ]);
  const isAnyBehind = summary.groups.some(({ players }) => players.some((row) => row.behindMs));
  const key = isAnyBehind ? [[BEHIND_MEANING]] : [];
  return [top, ...groups, ...key].map((lines) => lines.join('\n')).join('\n\n');
}
