import { playScript } from '../gameScript/play';
import { gameScriptSchema } from '../gameScript/schema';

export const players = {
  '2': 'D',
  '3': 'D',
  '4': 'D',
  '5': 'D',
  '6': 'D',
  '7': 'D',
  '11': 'LW',
  '12': 'C',
  '13': 'RW',
  '21': 'LW',
  '22': 'C',
  '23': 'RW',
  '30': 'G',
  '31': 'LW',
  '32': 'C',
  '33': 'RW',
  '35': 'G',
  '41': 'LW',
  '42': 'C',
  '43': 'RW',
} as const;
export const lines = {
  G1: 30,
  G2: 35,
  F1LW: 11,
  F1C: 12,
  F1RW: 13,
  F2LW: 21,
  F2C: 22,
  F2RW: 23,
  F3LW: 31,
  F3C: 32,
  F3RW: 33,
  F4LW: 41,
  F4C: 42,
  F4RW: 43,
  D1L: 2,
  D1R: 3,
  D2L: 4,
  D2R: 5,
  D3L: 6,
  D3R: 7,
};

/** `totals` maps jersey numbers to [seconds on the ice, shifts]. */
export function expectTotals(steps, totals: Record<string, number[]>, setup = {}) {
  const expected = Object.entries(totals).flatMap(([jerseys, [toiSec, shifts]]) =>
    jerseys
      .split(' ')
      .map((jersey) => [jersey, { toiSec, shifts, avgShiftSec: Math.floor(toiSec / shifts) }]),
  );
  const script = {
    periodsSec: [1200, 1200, 1200, 300],
    players,
    lines,
    steps: steps.split(', '),
    ...setup,
  };
  expect(playScript(gameScriptSchema.parse(script))).toEqual(Object.fromEntries(expected));
}
