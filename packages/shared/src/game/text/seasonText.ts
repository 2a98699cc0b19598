import { countOf } from '../../roster/names';
import type { Game } from '../../schemas/game';
import type { Appearance, SeasonRow } from '../played/season';
import { formatDuration, minutesAndSeconds } from './clockText';
import { FAIR_SHARE_MEANING } from './summaryText';

/** "12 games, average 14:20 a game, 98% of a fair share". */
export const describeSeasonRow = ({ gameCount, averageMs, percentOfShare }: SeasonRow): string =>
  [
    countOf(gameCount, 'game'),
    ...(averageMs === null ? [] : [`average ${formatDuration(averageMs)} a game`]),
    ...(percentOfShare === null ? [] : [`${percentOfShare}% of a fair share`]),
  ].join(', ');

/** "14:02 in 18 shifts, fair share 14:30, late", or "absent". */
export function describeAppearance({ iceSec, shareSec, shifts, attendance }: Appearance): string {
  if (iceSec === 0 && attendance === 'absent') return 'absent';
  return [
    iceSec === 0 ? 'did not play' : `${minutesAndSeconds(iceSec)} in ${countOf(shifts, 'shift')}`,
    ...(shareSec > 0 ? [`fair share ${minutesAndSeconds(shareSec)}`] : []),
    ...(attendance && attendance !== 'absent' ? [attendance] : []),
  ].join(', ');
}

/** For one player's parent. It is made from that player's rows alone, so it names no other child. */
export function playerSeasonText(
  heading: string,
  rows: readonly SeasonRow[],
  nameGame: (game: Game) => string,
): string {
  const roles = rows.map((row) =>
    [
      `${row.inNet ? 'In net' : 'Ice time'}: ${describeSeasonRow(row)}`,
      ...row.appearances.map((each) => `${nameGame(each.game)}: ${describeAppearance(each)}`),
    ].join('\n'),
  );
  const key = rows.some(({ percentOfShare }) => percentOfShare !== null)
    ? [FAIR_SHARE_MEANING]
    : [];
  return [heading, ...roles, ...key].join('\n\n');
}
