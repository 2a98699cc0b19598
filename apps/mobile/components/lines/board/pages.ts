import {
  groupOfLine,
  LINE_KEYS,
  LINE_SLOTS,
  UNIT_KINDS,
  UNIT_SPOTS,
  type LineOrUnit,
  type SpotKey,
  type Spots,
  type UnitKind,
} from '@hlm/shared';

/** The rink shows the 20 slots, or the two units of one kind. */
export type RinkPage = 'lines' | UnitKind;

/** A line, a pair, a unit or the goalies, as they stand on the rink. */
export interface Formation {
  label: string;
  /** Absent for the goalies, who can't be moved as one. */
  line?: LineOrUnit;
  rows: (readonly SpotKey[])[];
}

const LINES: Formation[] = [
  ...LINE_KEYS.filter((line) => groupOfLine(line) !== 'G').map((line) => ({
    label: line,
    line,
    rows: [LINE_SLOTS[line]],
  })),
  { label: 'G', rows: [['G1', 'G2']] },
];

const unitsOfKind = (kind: UnitKind): Formation[] =>
  UNIT_KINDS[kind].map((unit) => ({
    label: unit,
    line: unit,
    rows: [UNIT_SPOTS[unit].F, UNIT_SPOTS[unit].D],
  }));

export const FORMATIONS: Record<RinkPage, Formation[]> = {
  lines: LINES,
  PP: unitsOfKind('PP'),
  PK: unitsOfKind('PK'),
  '3v3': unitsOfKind('3v3'),
};

export const RINK_PAGES = Object.keys(FORMATIONS) as RinkPage[];

export const spotsOnPage = (page: RinkPage): SpotKey[] =>
  FORMATIONS[page].flatMap(({ rows }) => rows.flat());

export const pageOfSpot = (spot: SpotKey): RinkPage =>
  RINK_PAGES.find((page) => spotsOnPage(page).includes(spot)) ?? 'lines';

/** Every line, and the units that have anyone in them. */
export const formationsInUse = (spots: Spots): Formation[] =>
  RINK_PAGES.flatMap((page) =>
    FORMATIONS[page].filter(
      ({ rows }) => page === 'lines' || rows.flat().some((spot) => spots[spot]),
    ),
  );
