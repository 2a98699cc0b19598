import { lineConfigFields, type LineConfig } from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, ChoiceField, ErrorText, optionsOf, Sheet, TextField } from '../kit';
import { KIND_LABELS } from './labels';

const schema = lineConfigFields.pick({ name: true, kind: true });

type Fields = Pick<LineConfig, 'name' | 'kind'>;

interface LinesFormSheetProps {
  title: string;
  submitLabel: string;
  initial: Fields;
  onSave: (fields: Fields) => void;
  onClose: () => void;
}

/** The name and type of a configuration. */
export function LinesFormSheet({
  title,
  submitLabel,
  initial,
  onSave,
  onClose,
}: LinesFormSheetProps) {
  const { control, submit, error, isDirty } = useSchemaForm(schema, initial);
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
        placeholder="Home lines, Power play…"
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
