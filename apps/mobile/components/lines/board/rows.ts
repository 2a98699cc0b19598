import { LINE_KEYS, LINE_SLOTS, groupOfLine, type LineKey, type SlotKey } from '@hlm/shared';

export interface SlotRow {
  label: string;
  /** Absent for the goalies, who share a row. */
  line?: LineKey;
  slots: readonly SlotKey[];
}

/** The lines as coaches write them, from the top line down to the goalies. */
export const SLOT_ROWS: SlotRow[] = [
  ...LINE_KEYS.filter((line) => groupOfLine(line) !== 'G').map((line) => ({
    label: line,
    line,
    slots: LINE_SLOTS[line],
  })),
  { label: 'G', slots: ['G1', 'G2'] },
];
