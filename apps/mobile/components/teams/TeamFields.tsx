import type { FormControl } from '../../hooks/useSchemaForm';
import { ChoiceField, optionsOf, TextField } from '../kit';
import { LEVEL_LABELS } from './labels';

export function TeamFields({ control, onSubmit }: { control: FormControl; onSubmit: () => void }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Team name"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
      <ChoiceField control={control} name="level" label="Level" options={optionsOf(LEVEL_LABELS)} />
    </>
  );
}
