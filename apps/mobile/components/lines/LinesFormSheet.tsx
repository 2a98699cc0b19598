import {
  freeLinesName,
  isNameTaken,
  LINE_KINDS,
  lineConfigFields,
  type LineConfig,
  type LineKind,
} from '@hlm/shared';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, ChoiceField, ErrorText, optionsOf, Sheet, TextField } from '../kit';
import { KIND_LABELS } from './labels';

const schemaAmong = (takenNames: readonly string[]) =>
  lineConfigFields
    .pick({ name: true, kind: true })
    .refine(({ name }) => !isNameTaken(name, takenNames), {
      path: ['name'],
      error: 'Other lines of this season have that name',
    });

const usualName = (kind: LineKind, takenNames: readonly string[]) =>
  freeLinesName(`${KIND_LABELS[kind]} lines`, '', takenNames);

type Fields = Pick<LineConfig, 'name' | 'kind'>;

interface LinesFormSheetProps {
  title: string;
  submitLabel: string;
  /** Without them, the lines are new, and are named after their type until a name is typed. */
  initial?: Fields;
  takenNames: readonly string[];
  onSave: (fields: Fields) => void;
  onClose: () => void;
}

/** The name and type of a configuration. */
export function LinesFormSheet({
  title,
  submitLabel,
  initial,
  takenNames,
  onSave,
  onClose,
}: LinesFormSheetProps) {
  const { control, submit, error, isDirty, getValues, setValue } = useSchemaForm(
    schemaAmong(takenNames),
    initial ?? { name: usualName('game', takenNames), kind: 'game' },
  );
  const kind: LineKind = useWatch({ control, name: 'kind' });
  const followType = useEffectEvent((chosen: LineKind) => {
    const isUntyped = LINE_KINDS.some(
      (other) => getValues('name') === usualName(other, takenNames),
    );
    if (!initial && isUntyped) setValue('name', usualName(chosen, takenNames));
  });
  useEffect(() => followType(kind), [kind]);
  const save = submit((fields) => {
    onSave(fields);
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label={submitLabel} onPress={save} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Home lines, Tuesday practice…"
        autoFocus={!!initial}
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <ChoiceField
        control={control}
        name="kind"
        label="Type"
        options={optionsOf(KIND_LABELS)}
        chips
      />
      <ErrorText message={error} />
    </Sheet>
  );
}
