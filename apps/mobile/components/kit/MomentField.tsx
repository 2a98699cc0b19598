import { useController } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { MomentInput } from './MomentInput';

export function MomentField({ control, name, label }: FieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error && 'Choose a date and a time'}>
      <MomentInput label={label} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
