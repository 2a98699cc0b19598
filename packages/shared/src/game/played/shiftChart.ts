import { GROUPS, SLOT_KEYS, type Group } from '../../lines/slots';
import { ownGroup } from '../bench/availability';
import type { PlayedShift } from '../bench/benchState';
import type { ClockReading } from '../spans';
import type { PlayedGame } from './playedGame';

export interface ChartRow {
  playerId: string;
  jersey: number | undefined;
  group: Group;
  shifts: PlayedShift[];
}

/** A row for everyone who played, with linemates together. It is the same in every period. */
export function chartRowsOf({ lineup, shifts }: PlayedGame): ChartRow[] {
  const byPlayer = new Map<string | null, PlayedShift[]>(
    SLOT_KEYS.map((slot) => [lineup.slots[slot], []]),
  );
  for (const shift of shifts) {
    const own = byPlayer.get(shift.playerId) ?? [];
    byPlayer.set(shift.playerId, own);
    own.push(shift);
  }
  return [...byPlayer]
    .flatMap(([playerId, own]) =>
      playerId && own.length > 0
        ? {
            playerId,
            jersey: lineup.players[playerId]?.jersey,
            group: ownGroup(lineup, playerId),
            shifts: own,
          }
        : [],
    )
    .sort((a, b) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group));
}

/** The shifts that run on from a reading. */
export const shiftsAt = (shifts: readonly PlayedShift[], { period, clockMs }: ClockReading) =>
  shifts.filter(
    (shift) =>
      shift.period === period && shift.startClockMs >= clockMs && shift.endClockMs < clockMs,
  );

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
