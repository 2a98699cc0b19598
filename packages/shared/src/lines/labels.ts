import { isUnit, type LineOrUnit } from './moves';
import { groupOfLine, type LineKey } from './slots';
import { isSpare } from './spares';
import { groupOfSpot, isSlot, unitOfSpot, type SpotKey } from './spots';
import type { UnitKind } from './units';

const GOALIES: Record<string, string> = { G1: 'Starter', G2: 'Backup' };
const PLACES: Record<string, string> = {
  LW: 'left wing',
  C: 'centre',
  RW: 'right wing',
  L: 'left defence',
  R: 'right defence',
};

export const UNIT_KIND_TITLES: Record<UnitKind, string> = {
  PP: 'Power play',
  PK: 'Penalty kill',
  '3v3': 'Three-on-three',
};

/** "Line 2", "Pair 1", "Backup", "PP1". */
export function lineTitle(line: LineOrUnit): string {
  if (isUnit(line)) return line;
  return GOALIES[line] ?? `${groupOfLine(line) === 'F' ? 'Line' : 'Pair'} ${line[1]}`;
}

/** "Line 2 centre", "Pair 1 left defence", "Backup goalie", "PP1 forward 2", "Spare". */
export function slotTitle(spot: SpotKey): string {
  if (isSpare(spot)) return 'Spare';
  if (!isSlot(spot))
    return `${unitOfSpot(spot)} ${groupOfSpot(spot) === 'F' ? 'forward' : 'defence'} ${spot.at(-1)}`;
  return `${lineTitle(spot.slice(0, 2) as LineKey)} ${PLACES[spot.slice(2)] ?? 'goalie'}`;
}

/** What an empty spot shows: "C", "LD", "Backup", "F". */
export function slotMark(spot: SpotKey): string {
  if (!isSlot(spot)) return groupOfSpot(spot) ?? 'Spare';
  return GOALIES[spot] ?? `${spot.slice(2)}${groupOfLine(spot) === 'D' ? 'D' : ''}`;
}
