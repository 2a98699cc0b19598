import { z } from 'zod';
import { LIMITS } from '../limits';
import { SLOT_KEYS } from '../lines/slots';
import { SPARE_KEYS } from '../lines/spares';
import { SPOT_KEYS, SPOT_SETS, type Spots } from '../lines/spots';
import { UNIT_SPOT_KEYS } from '../lines/units';
import { choice, flag, idField, requiredLine } from './fields';

export const LINE_KINDS = ['game', 'practice'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

const holder = idField('A slot’s player').nullable();

const placesNobodyTwice = (spots: Spots) =>
  SPOT_SETS.every((set) => {
    const placed = set.flatMap((spot) => spots[spot] ?? []);
    return new Set(placed).size === placed.length;
  });

/** Unlike an input, a stored record may name spots that only a later release knows. */
const knownSpots = <Key extends string, Value extends z.ZodType>(keys: Key[], value: Value) =>
  z.object(Object.fromEntries(keys.map((key) => [key, value])) as Record<Key, Value>);

export const slotsSchema = knownSpots(SLOT_KEYS, holder.default(null));

export const unitsSchema = z
  .partialRecord(z.enum(UNIT_SPOT_KEYS), holder, {
    error: `Unit spots are named ${UNIT_SPOT_KEYS.join(', ')}`,
  })
  .refine(placesNobodyTwice, 'A player can fill only one spot in a unit');

export const linesSchema = z.object({
  slots: slotsSchema,
  spareSpots: knownSpots(SPARE_KEYS, holder.optional()).default({}),
  units: knownSpots(UNIT_SPOT_KEYS, holder.optional()).default({}),
});

export const lineConfigSchema = z.object({
  id: z.string(),
  seasonId: z.string(),
  name: z.string(),
  kind: z.enum(LINE_KINDS),
  ...linesSchema.shape,
  /** Set on lines that were built or customised for one game. */
  madeForGameId: z.string().nullable().default(null),
  /** The lines of another season that these were imported from. */
  sourceId: z.string().nullable().default(null),
  updatedAt: z.string(),
  updatedBy: z.string(),
  /** The latest edit by anyone but `updatedBy`, for a device whose own edit came after it. */
  earlierEdit: z.object({ at: z.string(), by: z.string() }).nullable().default(null),
});
export type LineConfig = z.infer<typeof lineConfigSchema>;

const slotsPatchSchema = z
  .partialRecord(z.enum(SLOT_KEYS), holder, {
    error: 'Slots are named F1LW to F4RW, D1L to D3R, G1 and G2',
  })
  .refine(placesNobodyTwice, 'A player can fill only one slot');

const sparesPatchSchema = z
  .partialRecord(z.enum(SPARE_KEYS), holder, {
    error: `Spares’ spots are named S1 to S${LIMITS.spares}`,
  })
  .refine(placesNobodyTwice, 'A player can be a spare only once');

export const lineConfigFields = z.object({
  name: requiredLine('Name', LIMITS.nameLength),
  kind: choice('Type', LINE_KINDS),
  slots: slotsPatchSchema.optional(),
  spareSpots: sparesPatchSchema.optional(),
  units: unitsSchema.optional(),
});
export const lineConfigInput = lineConfigFields.extend({
  id: idField('id'),
  seasonId: idField('seasonId'),
  madeForGameId: idField('madeForGameId').optional(),
  sourceId: idField('sourceId').optional(),
});
export const lineConfigPatch = lineConfigFields.partial().extend({
  /** Who the writer saw in the spots that the patch names. */
  was: z
    .partialRecord(z.enum(SPOT_KEYS), holder, {
      error: 'was must name slots, spares’ spots or unit spots',
    })
    .optional(),
  /** The patch is an Undo. It changes only spots that still hold what `was` says. */
  undo: flag('undo').optional(),
});
export type LineConfigInput = z.infer<typeof lineConfigInput>;
export type LineConfigPatch = z.infer<typeof lineConfigPatch>;
