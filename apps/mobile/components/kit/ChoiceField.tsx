import { useController } from 'react-hook-form';
import { Chips } from './Chips';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Select } from './Select';
import type { Option } from './selectProps';

interface ChoiceFieldProps extends FieldProps {
  /** The option whose value is '' stands for null. */
  options: readonly Option[];
  /** Shows every option at once, instead of a picker. */
  chips?: boolean;
}

export function ChoiceField({
  control,
  name,
  label,
  options,
  chips,
  disabled,
  className,
}: ChoiceFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const Chooser = chips ? Chips : Select;
  return (
    <FieldFrame label={label} error={fieldState.error?.message} className={className}>
      <Chooser
        label={label}
        options={options}
        value={field.value ?? ''}
        onChange={(value) => field.onChange(value || null)}
        disabled={disabled}
      />
    </FieldFrame>
  );
}
