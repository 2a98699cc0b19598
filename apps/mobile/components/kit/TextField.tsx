import type { Ref } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { palette } from '../../theme/tokens';
import { FieldFrame, INPUT_BOX, type FieldProps } from './FieldFrame';

/** A bare text box, for use outside a form. */
export function TextBox({
  invalid,
  className = '',
  ...rest
}: TextInputProps & { invalid?: boolean; ref?: Ref<TextInput> }) {
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={palette.muted}
      keyboardAppearance="dark"
      className={`${INPUT_BOX} py-2 text-16 text-white web:outline-none ${invalid ? 'border-red' : 'border-edge focus:border-teal'} ${className}`}
      {...rest}
    />
  );
}

export function TextField({
  control,
  name,
  label,
  disabled,
  className,
  ...input
}: FieldProps & TextInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} error={error?.message} className={className}>
      <TextBox
        ref={ref}
        aria-label={label}
        aria-disabled={disabled}
        readOnly={disabled}
        invalid={!!error}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        className={`${disabled ? 'opacity-60' : ''} ${input.multiline ? 'min-h-20 align-top' : ''}`}
        {...input}
      />
    </FieldFrame>
  );
}
