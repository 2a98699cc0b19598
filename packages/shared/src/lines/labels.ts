import { LIMITS } from '../limits';
import { groupOfLine, type LineKey, type SlotKey } from './slots';

const GOALIES: Record<string, string> = { G1: 'Starter', G2: 'Backup' };
const PLACES: Record<string, string> = {
  LW: 'left wing',
  C: 'centre',
  RW: 'right wing',
  L: 'left defence',
  R: 'right defence',
};

/** "Line 2", "Pair 1", "Backup". */
export const lineTitle = (line: LineKey): string =>
  GOALIES[line] ?? `${groupOfLine(line) === 'F' ? 'Line' : 'Pair'} ${line[1]}`;

/** "Line 2 centre", "Pair 1 left defence", "Backup goalie". */
export const slotTitle = (slot: SlotKey): string =>
  `${lineTitle(slot.slice(0, 2) as LineKey)} ${PLACES[slot.slice(2)] ?? 'goalie'}`;

/** What an empty slot shows: "C", "LD", "Backup". */
export const slotMark = (slot: SlotKey): string =>
  GOALIES[slot] ?? `${slot.slice(2)}${groupOfLine(slot) === 'D' ? 'D' : ''}`;

/** `stem` and `ending`, numbered if that is taken, with the stem cut so that the name fits. */
export function freeLinesName(stem: string, ending: string, taken: readonly string[]): string {
  for (let serial = 1; ; serial++) {
    const tail = serial === 1 ? ending : `${ending} (${serial})`;
    const head = stem.slice(0, LIMITS.nameLength - tail.length).replace(/\p{Cs}$/u, '');
    const name = head.trimEnd() + tail;
    if (!taken.includes(name)) return name;
  }
}
