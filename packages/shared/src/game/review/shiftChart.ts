import { GROUPS, SLOT_KEYS, type Group } from '../../lines/slots';
import { ownGroup } from '../bench/availability';
import type { PlayedShift } from '../bench/benchState';
import { playersIn } from '../bench/ice';
import type { ClockReading } from '../spans';
import { shiftsByPlayer, type PlayedGame } from '../corrections/playedGame';

export interface ChartRow {
  playerId: string;
  jersey: number | undefined;
  group: Group;
  shifts: PlayedShift[];
}

/** A row for everyone who played, with linemates together. It is the same in every period. */
export function chartRowsOf(game: PlayedGame): ChartRow[] {
  const { lineup } = game;
  const byPlayer = shiftsByPlayer(game);
  return [
    ...new Set([...playersIn(SLOT_KEYS.map((slot) => lineup.slots[slot])), ...byPlayer.keys()]),
  ]
    .map((playerId) => ({
      playerId,
      jersey: lineup.players[playerId]?.jersey,
      group: ownGroup(lineup, playerId),
      shifts: byPlayer.get(playerId) ?? [],
    }))
    .filter(({ shifts }) => shifts.length > 0)
    .sort((a, b) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group));
}

/** The shift closest to a reading, if any is within `reachMs` of it. */
export function nearestShift(
  shifts: readonly PlayedShift[],
  { period, clockMs }: ClockReading,
  reachMs: number,
): PlayedShift | undefined {
  const distanceMs = ({ startClockMs, endClockMs }: PlayedShift) =>
    Math.max(0, clockMs - startClockMs, endClockMs - clockMs);
  return shifts
    .filter((shift) => shift.period === period && distanceMs(shift) <= reachMs)
    .sort((a, b) => distanceMs(a) - distanceMs(b))[0];
}
