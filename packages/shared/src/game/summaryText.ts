import type { Group } from '../lines/slots';
import { countOf, numberAndName } from '../roster/names';
import { formatDuration } from './clockText';
import type { IceTimeSummary, PlayerIceTime } from './summary';

export const GROUP_NAMES: Record<Group, string> = { F: 'Forwards', D: 'Defence', G: 'Goalies' };

function playerLine({ player, shifts, totalMs, averageShiftMs }: PlayerIceTime): string {
  const name = numberAndName(player);
  if (shifts.length === 0) return `${name}: did not play`;
  return `${name}: ${formatDuration(totalMs)} (${countOf(shifts.length, 'shift')}, avg ${formatDuration(averageShiftMs)})`;
}

/** One short line a player, since chat apps don't keep columns aligned. */
export function summaryText(heading: string, summary: IceTimeSummary): string {
  const groups = summary.groups.map(({ group, averageMs, players }) => {
    const average = group === 'G' ? '' : ` (average ${formatDuration(averageMs)})`;
    return [GROUP_NAMES[group] + average, ...players.map(playerLine)].join('\n');
  });
  return [`${heading}\nIce time over ${formatDuration(summary.playedMs)} played`, ...groups].join(
    '\n\n',
  );
}
