import { z } from 'zod';
import { LIMITS } from '../limits';
import { GROUPS, LINE_KEYS, SLOT_KEYS } from '../lines/slots';
import { UNIT_KEYS } from '../lines/units';
import { idField, integerBetween } from './fields';
import { skatersSchema } from './format';
import { slotsSchema, unitsSchema } from './lineConfig';
import { MAX_JERSEY, POSITIONS } from './player';
import { clockReading, spotsSchema } from './shift';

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

const spares = z.array(playerId).max(LIMITS.playersPerSeason).optional();

export const lineupSchema = z.object({
  slots: slotsSchema,
  units: unitsSchema,
  /** Dressed skaters, who take their turn even with no slot. */
  spares,
  players: dressedSchema,
});
export type GameLineup = z.infer<typeof lineupSchema>;

export const SIT_REASONS = ['sitting', 'hurt', 'absent'] as const;
export type SitReason = (typeof SIT_REASONS)[number];

const tap = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

/** One thing done on the bench. */
export const tapSchema = z.discriminatedUnion('type', [
  /** Whoever the line or the unit holds at that point of the game. */
  tap('line', { line: z.enum(LINE_KEYS) }),
  tap('unit', { unit: z.enum(UNIT_KEYS) }),
  /** Those of the players who are available. */
  tap('send', { group: z.enum(['F', 'D']), spots: spotsSchema }),
  /** The players whom the coach saw go on, by group, and the line or unit that they went as. */
  tap('ice', {
    onIce: z.partialRecord(z.enum(GROUPS), spotsSchema),
    as: z.enum([...LINE_KEYS, ...UNIT_KEYS]).optional(),
  }),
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
  tap('penalty', {
    playerId,
    forMs: clockReading('forMs'),
    /** Left out, it is a major if it is longer than 2:00. */
    isMajor: z.boolean().optional(),
    /** The player was still in the box when it ran out, so it lasts until they are released. */
    isHeld: z.boolean().optional(),
  }),
  tap('release', { playerId }),
  tap('skaters', { skaters: skatersSchema }),
  /** A change to tonight's lines, naming only what changed. */
  tap('lineup', {
    slots: z.partialRecord(z.enum(SLOT_KEYS), playerId.nullable()).optional(),
    units: unitsSchema.optional(),
    spares,
    players: dressedSchema.optional(),
  }),
]);
export type Tap = z.infer<typeof tapSchema>;
export type TapOf<Type extends Tap['type']> = Extract<Tap, { type: Type }>;
