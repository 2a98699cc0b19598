import type { Group } from '../../lines/slots';
import { countOf, numberAndName } from '../../roster/names';
import type { Player } from '../../schemas/player';
import type { IceTimeSummary, PlayerIceTime } from '../played/summary';
import { formatDuration } from './clockText';

export const GROUP_NAMES: Record<Group, string> = { F: 'Forwards', D: 'Defence', G: 'In net' };

/** Why a player's time differs from the others': "late", "hurt", "22% under". */
export function labelsOf(row: PlayerIceTime): string[] {
  const { attendance, shifts, percentUnder } = row;
  if (shifts.length === 0)
    return [attendance === 'late' || !attendance ? 'did not play' : attendance];
  return [
    ...(attendance && attendance !== 'absent' ? [attendance] : []),
    ...(percentUnder === null ? [] : [`${percentUnder}% under`]),
  ];
}

function playerLine(row: PlayerIceTime, roster: readonly Player[]): string {
  const { playerId, jersey, shifts, totalMs, averageShiftMs } = row;
  const player = roster.find(({ id }) => id === playerId);
  const name = numberAndName(player && { ...player, jersey: jersey ?? player.jersey });
  const time = `${formatDuration(totalMs)} (${countOf(shifts.length, 'shift')}, avg ${formatDuration(averageShiftMs)})`;
  return `${name}: ${[...(shifts.length > 0 ? [time] : []), ...labelsOf(row)].join(', ')}`;
}

export const FAIR_SHARE_MEANING =
  'A fair share is the ice time of a player’s group, split evenly among those available at the time.';

/** One short line a player, since chat apps don't keep columns aligned. */
export function summaryText(
  heading: string,
  summary: IceTimeSummary,
  roster: readonly Player[],
  notes: readonly string[] = [],
): string {
  const top = [heading, `Ice time over ${formatDuration(summary.playedMs)} played`, ...notes];
  const groups = summary.groups.map(({ group, averageMs, players }) => [
    GROUP_NAMES[group] + (group === 'G' ? '' : ` (average ${formatDuration(averageMs)})`),
    ...players.map((row) => playerLine(row, roster)),
  ]);
  const isAnyUnder = summary.groups.some(({ players }) =>
    players.some((row) => row.shifts.length > 0 && row.percentUnder !== null),
  );
  const key = isAnyUnder ? [[`“Under” is under a fair share. ${FAIR_SHARE_MEANING}`]] : [];
  return [top, ...groups, ...key].map((lines) => lines.join('\n')).join('\n\n');
}
