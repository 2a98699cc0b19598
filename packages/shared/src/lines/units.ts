/** Special teams. They are apart from the 20 slots, and a player may be in several. */
export const UNIT_SPOTS = {
  PP1: { F: ['PP1F1', 'PP1F2', 'PP1F3'], D: ['PP1D1', 'PP1D2'] },
  PP2: { F: ['PP2F1', 'PP2F2', 'PP2F3'], D: ['PP2D1', 'PP2D2'] },
  PK1: { F: ['PK1F1', 'PK1F2'], D: ['PK1D1', 'PK1D2'] },
  PK2: { F: ['PK2F1', 'PK2F2'], D: ['PK2D1', 'PK2D2'] },
  '3A': { F: ['3AF1', '3AF2'], D: ['3AD1'] },
  '3B': { F: ['3BF1', '3BF2'], D: ['3BD1'] },
} as const;
export type UnitKey = keyof typeof UNIT_SPOTS;
export type UnitSpotKey = (typeof UNIT_SPOTS)[UnitKey]['F' | 'D'][number];

export const UNIT_KEYS = Object.keys(UNIT_SPOTS) as UnitKey[];
export const UNIT_SPOT_KEYS: UnitSpotKey[] = Object.values(UNIT_SPOTS).flatMap(({ F, D }) => [
  ...F,
  ...D,
]);

/** Who holds each spot. One that is missing or null is open. */
export type Units = Partial<Record<UnitSpotKey, string | null>>;

export const UNIT_KINDS = { PP: ['PP1', 'PP2'], PK: ['PK1', 'PK2'], '3v3': ['3A', '3B'] } as const;
export type UnitKind = keyof typeof UNIT_KINDS;
