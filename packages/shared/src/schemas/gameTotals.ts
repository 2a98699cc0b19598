import { z } from 'zod';
import { GROUPS } from '../lines/slots';

/** A finished game in a few bytes a player: enough for the season's table, with no log at hand. */
export const gameTotalsSchema = z.array(
  z.object({
    playerId: z.string(),
    /** G is time in net. */
    group: z.enum(GROUPS),
    iceSec: z.int(),
    shareSec: z.int(),
    shifts: z.int(),
    /** How much of the game has no record for their group. */
    unrecordedSec: z.int().optional(),
    attendance: z.enum(['absent', 'late', 'hurt']).optional(),
  }),
);
export type GameTotals = z.infer<typeof gameTotalsSchema>;
