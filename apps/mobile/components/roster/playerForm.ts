import {
  firstNameOrBlank,
  NO_STATS,
  notesField,
  notesLimitOf,
  playerFields,
  type PlayerFields,
} from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const schema = playerFields.omit({ archived: true, callUp: true });

/** Every value is text, as the fields hold it, so that retyping a number is no change. */
export const typedValuesOf = (player: Partial<PlayerFields> = {}) => ({
  firstName: player.firstName ?? '',
  lastName: player.lastName ?? '',
  jersey: String(player.jersey ?? ''),
  position: player.position ?? 'C',
  shoots: player.shoots ?? null,
  notes: player.notes ?? '',
  stats: Object.fromEntries(
    Object.entries({ ...NO_STATS, ...player.stats }).map(([name, value]) => [name, String(value)]),
  ),
});

export const usePlayerForm = (player?: Partial<PlayerFields>, heldNotes?: string | null) =>
  useSchemaForm(
    schema.extend({
      notes: notesField(notesLimitOf(heldNotes)),
      firstName: player?.firstName === '' ? firstNameOrBlank : schema.shape.firstName,
    }),
    typedValuesOf(player),
  );

export type PlayerForm = ReturnType<typeof usePlayerForm>;
