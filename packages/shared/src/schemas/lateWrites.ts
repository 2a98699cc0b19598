import { z } from 'zod';
import { idField } from './fields';

/** For a write that was checked when it was made, and may meet a colleague's on arriving. */
export const clashQuery = z.object({
  settleClashes: z.literal('true', { error: 'settleClashes must be true, or left out' }).optional(),
});

/** The ids of everything that the caller agreed would go with a deleted record. */
const coveredIds = z.array(idField('An entry of covers'), {
  error: 'covers must be a list',
});
export const coverSchema = z.object({
  covers: coveredIds.optional(),
  /** A digest of each player's notes and stats, as the caller saw them. */
  typed: z
    .array(z.int({ error: 'An entry of typed must be a whole number' }), {
      error: 'typed must be a list',
    })
    .optional(),
});
export type Cover = z.infer<typeof coverSchema>;
export const deleteInput = coverSchema.nullish();
