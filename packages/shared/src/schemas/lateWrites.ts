import { z } from 'zod';
import { idField } from './fields';

/** For a write that was checked when it was made, and may meet a colleague's on arriving. */
export const clashQuery = z.object({
  settleClashes: z.literal('true', { error: 'settleClashes must be true, or left out' }).optional(),
});

/** The ids of everything that the caller agreed would go with a deleted record. */
export const coveredIds = z.array(idField('An entry of covers'), {
  error: 'covers must be a list',
});
export const deleteInput = z.object({ covers: coveredIds.optional() }).nullish();
