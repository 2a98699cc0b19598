import type { Group } from '../../lines/slots';
import { countOf, numberAndName } from '../../roster/names';
import type { Player } from '../../schemas/player';
import { formatDuration } from './clockText';
import type { IceTimeSummary, PlayerIceTime } from '../played/summary';

export const GROUP_NAMES: Record<Group, string> = { F: 'Forwards', D: 'Defence', G: 'Goalies' };

function playerLine(row: PlayerIceTime, roster: readonly Player[]): string {
  const { playerId, jersey, shifts, totalMs, averageShiftMs } = row;
  const player = roster.find(({ id }) => id === playerId);
  const name = numberAndName(player && { ...player, jersey: jersey ?? player.jersey });
  if (shifts.length === 0) return `${name}: did not play`;
  return `${name}: ${formatDuration(totalMs)} (${countOf(shifts.length, 'shift')}, avg ${formatDuration(averageShiftMs)})`;
}

/** One short line a player, since chat apps don't keep columns aligned. */
export function summaryText(
  heading: string,
  summary: IceTimeSummary,
  roster: readonly Player[],
): string {
  const groups = summary.groups.map(({ group, averageMs, players }) => {
    const average = group === 'G' ? '' : ` (average ${formatDuration(averageMs)})`;
    return [GROUP_NAMES[group] + average, ...players.map((row) => playerLine(row, roster))].join(
      '\n',
    );
  });
  return [`${heading}\nIce time over ${formatDuration(summary.playedMs)} played`, ...groups].join(
    '\n\n',
  );
}
