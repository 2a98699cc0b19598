import { gameFormatSchema, groupOfPosition, POSITIONS, SLOT_KEYS, UNIT_KEYS } from '@hlm/shared';
import { z } from 'zod';

const totalsSchema = z.record(
  z.string(),
  z.object({ toiSec: z.number(), shifts: z.number(), avgShiftSec: z.number() }),
);
export type Totals = z.infer<typeof totalsSchema>;

const jerseys = z.array(z.coerce.number().nullable()).default([]);

/** One game as a coach would tap it. docs/game-scripts.md describes the form. */
export const gameScriptSchema = z.object({
  periodsSec: z.array(z.int().positive()).min(1),
  players: z.record(z.string().regex(/^\d{1,2}$/), z.enum(POSITIONS)),
  lines: z.partialRecord(z.enum(SLOT_KEYS), z.coerce.number().nullable()).default({}),
  spares: z.array(z.coerce.number()).default([]),
  ...gameFormatSchema.pick({
    rotation: true,
    skaters: true,
    shiftSec: true,
    minorSec: true,
    majorSec: true,
    misconductSec: true,
  }).shape,
  units: z.partialRecord(z.enum(UNIT_KEYS), z.object({ F: jerseys, D: jerseys })).optional(),
  steps: z.array(z.string()),
  expect: totalsSchema.optional(),
  /** The real totals of a game that was tapped imperfectly. They can only be approached. */
  truth: totalsSchema.optional(),
});
export type GameScript = z.infer<typeof gameScriptSchema>;

export const idOfJersey = (jersey: number): string =>
  `00000000-0000-4000-8000-${String(jersey).padStart(12, '0')}`;
export const jerseyOfId = (playerId: string): number => Number(playerId.slice(-12));

export function playerOf(script: GameScript, word = '') {
  const jersey = Number(word.replace(/^#/, '') || NaN);
  const position = Object.entries(script.players).find(([key]) => Number(key) === jersey)?.[1];
  if (!position) throw new Error(`No player has the number "${word}"`);
  return { playerId: idOfJersey(jersey), group: groupOfPosition(position) };
}
