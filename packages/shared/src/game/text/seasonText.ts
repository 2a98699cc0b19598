import { countOf } from '../../roster/names';
import type { Game } from '../../schemas/game';
import { SKATER_GROUPS } from '../bench/ice';
import type { Appearance, SeasonRow } from '../totals/season';
import { shownBehindMs } from '../totals/tally';
import { behindText, formatDuration, minutesAndSeconds } from './clockText';
import { doorName } from './entryText';
import { BEHIND_MEANING } from './summaryText';

/** "no record of the defence for 40:00", or "no record of 20:00 of the game". */
export function describeMissing({ totals }: Game): string {
  const [F = 0, D = F] = SKATER_GROUPS.map((door) => {
    const row = totals?.find(({ group }) => group === door);
    return row && (row.unrecordedSec ?? 0);
  });
  const doors = SKATER_GROUPS.filter((door) => ({ F, D })[door] > 0).map(
    (door) => `the ${doorName(door)} for ${minutesAndSeconds({ F, D }[door])}`,
  );
  return `no record of ${F === D ? `${minutesAndSeconds(F)} of the game` : doors.join(', or ')}`;
}

/** "12 games, average 14:20 a game, 2:10 behind". */
export const describeSeasonRow = (row: SeasonRow): string =>
  [
    [
      ...(row.gameCount > 0 || row.partCount === 0 ? [countOf(row.gameCount, 'game')] : []),
      ...(row.partCount > 0 ? [countOf(row.partCount, 'partly recorded game')] : []),
    ].join(' and '),
    ...(row.averageMs === null ? [] : [`average ${formatDuration(row.averageMs)} a game`]),
    ...(row.behindMs === null ? [] : [behindText(row.behindMs)]),
  ].join(', ');

/** "14:02 in 18 shifts, late, 1:10 behind", or "absent". */
export function describeAppearance(appearance: Appearance): string {
  const { iceSec, shareSec, shifts, attendance, unrecordedSec, game } = appearance;
  if (iceSec === 0 && attendance === 'absent') return 'absent';
  const behindMs = shownBehindMs({ iceMs: iceSec * 1000, shareMs: shareSec * 1000 }, game.format);
  const idle = unrecordedSec ? [] : ['did not play'];
  return [
    ...(iceSec === 0 ? idle : [`${minutesAndSeconds(iceSec)} in ${countOf(shifts, 'shift')}`]),
    ...(attendance && attendance !== 'absent' ? [attendance] : []),
    ...(behindMs === null ? [] : [behindText(behindMs)]),
    ...(unrecordedSec ? [describeMissing(game)] : []),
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
  const key = roles.some((text) => text.includes(' behind')) ? [BEHIND_MEANING] : [];
  return [heading, ...roles, ...key].join('\n\n');
}
