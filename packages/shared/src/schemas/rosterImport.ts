import { z } from 'zod';
import { LIMITS } from '../limits';
import { flag, idField } from './fields';
import { lineConfigInput } from './lineConfig';
import { firstNameOrBlank, heldPlayer, jerseyField, playerFields } from './player';
import { seasonInput } from './season';

/** What an import copies from a player. */
const importedFields = playerFields
  .pick({ lastName: true, jersey: true, position: true, shoots: true })
  .extend({ firstName: firstNameOrBlank, lineageId: idField('lineageId') });
export type ImportedFields = z.infer<typeof importedFields>;

const importPick = z
  .object({
    id: idField('id'),
    sourcePlayerId: idField('sourcePlayerId').optional(),
    jersey: jerseyField.optional(),
    /** The source as the caller saw it, which is copied if it has been deleted or isn't named. */
    source: importedFields.optional(),
    /** A player of the season who is this person. The copy is made only if they have gone. */
    sameAsId: idField('sameAsId').optional(),
  })
  .refine(({ sourcePlayerId, source }) => sourcePlayerId ?? source, {
    error: 'sourcePlayerId is required',
    path: ['sourcePlayerId'],
  });
export type ImportPick = z.infer<typeof importPick>;

const listOf = <Item extends z.ZodType>(name: string, item: Item, limit: number, noun: string) =>
  z
    .array(item, { error: `${name} must be a list` })
    .max(limit, `The limit is ${limit} ${noun} in a season`);

const importedLines = lineConfigInput.omit({ seasonId: true }).extend({
  /** Only fills the lines that came from the same source, if the season has them. */
  fillsOnly: flag('fillsOnly').optional(),
});
export type ImportedLines = z.infer<typeof importedLines>;

const linesList = listOf(
  'lineConfigs',
  importedLines,
  LIMITS.lineConfigsPerSeason,
  'line configurations',
).optional();

export const importInput = z
  .object({
    players: listOf('players', importPick, LIMITS.playersPerSeason, 'players'),
    /** Lines to add with them, which place the copies by their new ids. */
    lineConfigs: linesList,
  })
  .refine(({ players, lineConfigs = [] }) => players.length + lineConfigs.length > 0, {
    error: 'Choose at least one player',
    path: ['players'],
  });
export type ImportInput = z.infer<typeof importInput>;

/** A season as a device last held it. */
export const restoreInput = z.object({
  season: z.object(seasonInput.omit({ isCurrent: true }).shape, { error: 'season is required' }),
  players: listOf('players', heldPlayer, LIMITS.playersPerSeason, 'players'),
  lineConfigs: linesList,
  /** Takes only the players whom the server has never known, as after a backup was restored. */
  unlessDeleted: flag('unlessDeleted').optional(),
});
export type RestoreInput = z.infer<typeof restoreInput>;
