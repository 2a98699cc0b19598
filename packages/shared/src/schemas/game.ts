import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  choice,
  flag,
  idField,
  integerBetween,
  moment,
  optionalLine,
  requiredLine,
  typedNumber,
} from './fields';
import { gameFormatSchema } from './format';
import { gameTotalsSchema } from './gameTotals';
import { linesSchema } from './lineConfig';
import { jerseyField } from './player';

const VENUES = ['home', 'away'] as const;

/** `jersey` is a number that the call-up wears in place of their own. */
const callUpSchema = z.object(
  { jersey: jerseyField.optional() },
  { error: 'A call-up is {} or { jersey }, or null to take them out of the game' },
);

export const gameSchema = z.object({
  id: z.string(),
  seasonId: z.string(),
  startsAt: z.string(),
  opponent: z.string(),
  location: z.string().nullable(),
  homeAway: z.enum(VENUES),
  lineConfigId: z.string().nullable(),
  format: gameFormatSchema,
  /** The session that counts. It, the status and the totals follow from the game's log. */
  sessionId: z.string().nullable(),
  status: z.enum(['scheduled', 'live', 'final']),
  /** Null until the game is final. */
  totals: gameTotalsSchema.nullable().default(null),
  /** Players who are known beforehand to miss the game. */
  absentIds: z.array(z.string()).default([]),
  /** The call-ups who are in this game, by player id. */
  callUps: z.record(z.string(), callUpSchema).default({}),
  /** The attached lines as they stood when the score was entered. */
  playedLines: linesSchema.nullable().default(null),
  scoreFor: z.int().nullable(),
  scoreAgainst: z.int().nullable(),
});
export type Game = z.infer<typeof gameSchema>;

const score = typedNumber(integerBetween('Score', 0, LIMITS.score).nullable());
const goals = z.object({ scoreFor: score, scoreAgainst: score });

function mustBeWholeScore(
  { scoreFor = null, scoreAgainst = null }: Partial<z.infer<typeof goals>>,
  context: z.RefinementCtx,
): void {
  if ((scoreFor === null) === (scoreAgainst === null)) return;
  const path = [scoreFor === null ? 'scoreFor' : 'scoreAgainst'];
  context.addIssue({ code: 'custom', path, message: 'Enter both teams’ goals, or neither' });
}

export const scoreFields = goals.superRefine(mustBeWholeScore);

const gameFields = goals.partial().extend({
  startsAt: moment('Start time'),
  opponent: requiredLine('Opponent', LIMITS.nameLength),
  location: optionalLine('Location', LIMITS.locationLength).optional(),
  homeAway: choice('Home or away', VENUES),
  lineConfigId: idField('lineConfigId').nullable().optional(),
  format: gameFormatSchema.optional(),
});
export const gameForm = gameFields.superRefine(mustBeWholeScore);
export const gameInput = gameFields.extend({ id: idField('id'), seasonId: idField('seasonId') });
export const gamePatch = gameFields
  .extend({
    sessionId: idField('sessionId'),
    /** Only the players who changed, so that two coaches' marks merge. */
    absent: z.record(idField('An absent player'), flag('absent'), {
      error: 'absent maps players’ ids to true or false',
    }),
    /** Likewise only those who changed. */
    callUps: z.record(idField('A call-up'), callUpSchema.nullable(), {
      error: 'callUps maps players’ ids to {}, { jersey } or null',
    }),
    /** Only the fields of `format` that changed. */
    settings: z
      .object(gameFormatSchema.shape, { error: 'settings holds fields of a format' })
      .partial(),
  })
  .partial();
export type GameInput = z.infer<typeof gameInput>;
export type GamePatch = z.infer<typeof gamePatch>;
