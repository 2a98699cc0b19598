import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  choice,
  flag,
  idField,
  integerBetween,
  lineOrBlank,
  optionalParagraphs,
  requiredLine,
  typedNumber,
} from './fields';

export const POSITIONS = ['C', 'LW', 'RW', 'D', 'G'] as const;
export type Position = (typeof POSITIONS)[number];
const SIDES = ['L', 'R'] as const;

const statsSchema = z.object({
  GP: z.int(),
  G: z.int(),
  A: z.int(),
  PIM: z.int(),
  plusMinus: z.int(),
});
export type Stats = z.infer<typeof statsSchema>;
export const NO_STATS: Stats = { GP: 0, G: 0, A: 0, PIM: 0, plusMinus: 0 };

export const playerSchema = z.object({
  id: z.string(),
  seasonId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  jersey: z.int(),
  position: z.enum(POSITIONS),
  shoots: z.enum(SIDES).nullable(),
  notes: z.string().nullable(),
  stats: statsSchema,
  archived: z.boolean(),
  /** Borrowed for a game or two, so not ticked in next season's import. */
  callUp: z.boolean().default(false),
  sourcePlayerId: z.string().nullable(),
  /** Shared by all of one person's imported copies, so it outlives renames and deleted sources. */
  lineageId: z.string(),
  /** Ids that were merged into this player, or that an import skipped for them. Games keep them. */
  formerIds: z.array(z.string()).default([]),
  /** The number that was asked for and taken. `jersey` stands in until someone decides. */
  wantedJersey: z.int().nullable().default(null),
  /** Someone who was already in the season, and may be the same person. */
  namesakeId: z.string().nullable().default(null),
  updatedAt: z.string(),
});
export type Player = z.infer<typeof playerSchema>;

export const MAX_JERSEY = 99;
export const jerseyField = typedNumber(integerBetween('Jersey number', 0, MAX_JERSEY));

const stat = (label: string, min = 0) =>
  typedNumber(integerBetween(label, min, LIMITS.statValue), 0);

export const notesField = (maxLength: number) => optionalParagraphs('Notes', maxLength).optional();
const joinedNotes = notesField(LIMITS.joinedNotesLength);

/** What the player editor fills in. */
export const playerFields = z.object({
  firstName: requiredLine('First name', LIMITS.nameLength),
  lastName: requiredLine('Last name', LIMITS.nameLength),
  jersey: jerseyField,
  position: choice('Position', POSITIONS),
  shoots: choice('Shoots', SIDES).nullable().optional(),
  notes: notesField(LIMITS.notesLength),
  stats: z
    .object(
      {
        GP: stat('GP'),
        G: stat('G'),
        A: stat('A'),
        PIM: stat('PIM'),
        plusMinus: stat('+/-', -LIMITS.statValue),
      },
      { error: 'Stats must hold GP, G, A, PIM or plusMinus' },
    )
    .partial()
    .optional(),
  archived: flag('archived').optional(),
  callUp: flag('callUp').optional(),
});
/** A call-up may be known by one name, which is kept as the last. */
export const firstNameOrBlank = lineOrBlank('First name', LIMITS.nameLength);
export const playerInput = playerFields
  .extend({ id: idField('id'), seasonId: idField('seasonId'), firstName: firstNameOrBlank })
  .refine(({ firstName, callUp }) => firstName || callUp, {
    error: 'First name is required',
    path: ['firstName'],
  });
export const playerPatch = playerFields
  .extend({
    notes: joinedNotes,
    namesakeId: z.null({ error: 'namesakeId can only be cleared' }),
    /** What the writer saw in the notes and stats that the patch names. */
    was: z.object(
      { notes: joinedNotes, stats: playerFields.shape.stats },
      { error: 'was must hold notes or stats' },
    ),
  })
  .partial();
export type PlayerInput = z.infer<typeof playerInput>;
export type PlayerPatch = z.infer<typeof playerPatch>;

export const callUpFields = z.object({
  jersey: jerseyField,
  name: requiredLine('Name', LIMITS.nameLength),
});

export const mergeInput = z.object({
  intoId: idField('intoId'),
  /** It answers "Is this the same player?", so an earlier No refuses it. */
  ifInDoubt: flag('ifInDoubt').optional(),
});
export type MergeInput = z.infer<typeof mergeInput>;

/** A player as a device last held them. */
export const heldPlayer = playerFields.extend({
  id: idField('id'),
  firstName: firstNameOrBlank,
  notes: joinedNotes,
  lineageId: idField('lineageId'),
  sourcePlayerId: idField('sourcePlayerId').nullable().default(null),
  formerIds: z.array(idField('A former id'), { error: 'formerIds must be a list' }).default([]),
  wantedJersey: jerseyField.nullable().default(null),
  namesakeId: idField('namesakeId').nullable().default(null),
});
