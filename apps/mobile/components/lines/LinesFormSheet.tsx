import { isNameTaken, lineConfigFields, type LineConfig } from '@hlm/shared';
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

type Fields = Pick<LineConfig, 'name' | 'kind'>;

interface LinesFormSheetProps {
  title: string;
  submitLabel: string;
  initial: Fields;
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
  const { control, submit, error, isDirty } = useSchemaForm(schemaAmong(takenNames), initial);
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
        autoFocus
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
