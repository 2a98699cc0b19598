import { z } from 'zod';
import { LIMITS } from '../limits';
import { SLOT_KEYS } from '../lines/slots';
import { choice, idField, requiredLine } from './fields';

export const LINE_KINDS = ['game', 'practice'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const slotsSchema = z.record(z.enum(SLOT_KEYS), idField('A slot’s player').nullable());

export const lineConfigSchema = z.object({
  id: z.string(),
  seasonId: z.string(),
  name: z.string(),
  kind: z.enum(LINE_KINDS),
  slots: slotsSchema,
  updatedAt: z.string(),
  updatedBy: z.string(),
});
export type LineConfig = z.infer<typeof lineConfigSchema>;

const slotsPatchSchema = z
  .partialRecord(z.enum(SLOT_KEYS), idField('A slot’s player').nullable(), {
    error: 'Slots are named F1LW to F4RW, D1L to D3R, G1 and G2',
  })
  .refine((slots) => {
    const placed = Object.values(slots).filter(Boolean);
    return new Set(placed).size === placed.length;
  }, 'A player can fill only one slot');

export const lineConfigFields = z.object({
  name: requiredLine('Name', LIMITS.nameLength),
  kind: choice('Type', LINE_KINDS),
  slots: slotsPatchSchema.optional(),
});
export const lineConfigInput = lineConfigFields.extend({
  id: idField('id'),
  seasonId: idField('seasonId'),
});
export const lineConfigPatch = lineConfigFields.partial();
export type LineConfigInput = z.infer<typeof lineConfigInput>;
export type LineConfigPatch = z.infer<typeof lineConfigPatch>;
