import { z } from 'zod';
import { LIMITS } from '../limits';
import { idField } from './fields';
import { lineConfigFields } from './lineConfig';
import { jerseyField, playerFields } from './player';

/** What an import copies from a player. */
const importedFields = playerFields
  .pick({ firstName: true, lastName: true, jersey: true, position: true, shoots: true })
  .extend({ lineageId: idField('lineageId') });
export type ImportedFields = z.infer<typeof importedFields>;

const importPick = z
  .object({
    id: idField('id'),
    sourcePlayerId: idField('sourcePlayerId').optional(),
    jersey: jerseyField.optional(),
    /** The source as the caller saw it, which is copied if it has been deleted or isn't named. */
    source: importedFields.optional(),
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

export const importInput = z
  .object({
    players: listOf('players', importPick, LIMITS.playersPerSeason, 'players'),
    /** Lines to add with them, which place the copies by their new ids. */
    lineConfigs: listOf(
      'lineConfigs',
      lineConfigFields.extend({ id: idField('id') }),
      LIMITS.lineConfigsPerSeason,
      'line configurations',
    ).optional(),
  })
  .refine(({ players, lineConfigs = [] }) => players.length + lineConfigs.length > 0, {
    error: 'Choose at least one player',
    path: ['players'],
  });
export type ImportInput = z.infer<typeof importInput>;
