import { z } from 'zod';
import { LIMITS } from '../limits';
import { flag, idField, requiredLine } from './fields';

export const seasonSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  label: z.string(),
  startDate: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: z.string(),
});
export type Season = z.infer<typeof seasonSchema>;

export const seasonLabel = requiredLine('Season', LIMITS.nameLength);

export const seasonPatch = z
  .object({
    label: seasonLabel,
    startDate: z.iso.date({ error: 'Start date must be a date, such as 2026-09-01' }).nullable(),
    isCurrent: flag('isCurrent'),
  })
  .partial();
export const seasonInput = seasonPatch.extend({
  id: idField('id'),
  teamId: idField('teamId'),
  label: seasonLabel,
  /** The seasons that the writer knew. Whatever they are called now, this is none of them. */
  apartFrom: z
    .array(idField('An entry of apartFrom'), { error: 'apartFrom must be a list' })
    .optional(),
});
export type SeasonInput = z.infer<typeof seasonInput>;
export type SeasonPatch = z.infer<typeof seasonPatch>;
