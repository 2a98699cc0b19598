import { z } from 'zod';
import { LIMITS } from '../limits';
import { GROUPS, LINE_KEYS, SLOT_KEYS } from '../lines/slots';
import { UNIT_KEYS } from '../lines/units';
import { idField, integerBetween } from './fields';
import { skatersSchema } from './format';
import { slotsSchema, unitsSchema } from './lineConfig';
import { MAX_JERSEY, POSITIONS } from './player';
import { clockReading, onIceSchema, spotsSchema } from './shift';

const playerId = idField('playerId');

/** Numbers and positions as they were that night. A log holds no names. */
export const dressedSchema = z
  .record(
    playerId,
    z.object({ jersey: integerBetween('jersey', 0, MAX_JERSEY), position: z.enum(POSITIONS) }),
  )
  .refine(
    (players) => Object.keys(players).length <= LIMITS.playersPerSeason,
    `The limit is ${LIMITS.playersPerSeason} players in a game`,
  );
export type Dressed = z.infer<typeof dressedSchema>;

export const lineupSchema = z.object({
  slots: slotsSchema,
  units: unitsSchema,
  players: dressedSchema,
});
export type GameLineup = z.infer<typeof lineupSchema>;

export const SIT_REASONS = ['sitting', 'hurt', 'absent'] as const;
export type SitReason = (typeof SIT_REASONS)[number];

const tap = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

/** One thing done on the bench. */
export const tapSchema = z.discriminatedUnion('type', [
  tap('line', { line: z.enum(LINE_KEYS) }),
  tap('unit', { unit: z.enum(UNIT_KEYS) }),
  /** Next, from the order at the door. It names the players whom the coach saw on the button. */
  tap('send', { group: z.enum(['F', 'D']), spots: spotsSchema }),
  /** Everyone on the ice, as entered at a takeover. */
  tap('ice', { onIce: onIceSchema }),
  tap('sub', { playerId, replaces: playerId }),
  /** Without a spot, the player takes the group's first open one, or goes on as an extra. */
  tap('on', { playerId, group: z.enum(GROUPS), spot: z.int().min(0).optional() }),
  tap('off', { playerId }),
  /** With `forMs` it is a timed sit, which ends by itself. */
  tap('sit', {
    playerId,
    reason: z.enum(SIT_REASONS).optional(),
    forMs: clockReading('forMs').optional(),
  }),
  tap('back', { playerId }),
  tap('penalty', { playerId, forMs: clockReading('forMs') }),
  tap('release', { playerId }),
  tap('skaters', { skaters: skatersSchema }),
  /** A change to tonight's lines, naming only what changed. */
  tap('lineup', {
    slots: z.partialRecord(z.enum(SLOT_KEYS), playerId.nullable()).optional(),
    units: unitsSchema.optional(),
    players: dressedSchema.optional(),
  }),
]);
export type Tap = z.infer<typeof tapSchema>;
