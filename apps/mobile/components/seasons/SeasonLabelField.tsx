import { seasonInput } from '@hlm/shared';
import { useSchemaForm, type FormControl } from '../../hooks/useSchemaForm';
import { TextField } from '../kit';

const schema = seasonInput.pick({ label: true });

export const useSeasonForm = (label: string) => useSchemaForm(schema, { label });

export function SeasonLabelField({
  control,
  onSubmit,
  autoFocus,
}: {
  control: FormControl;
  onSubmit: () => void;
  autoFocus?: boolean;
}) {
  return (
    <TextField
      control={control}
      name="label"
      label="Season"
      autoCorrect={false}
      autoFocus={autoFocus}
      onSubmitEditing={onSubmit}
    />
  );
}
