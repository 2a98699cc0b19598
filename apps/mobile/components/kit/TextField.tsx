import { useImperativeHandle, useRef, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { palette } from '../../theme/tokens';
import { FieldFrame, INPUT_BOX, type FieldProps } from './FieldFrame';
import { useAutoFocus } from './useAutoFocus';

/** A bare text box, for use outside a form. */
export function TextBox({
  ref,
  autoFocus,
  invalid,
  className = '',
  ...rest
}: TextInputProps & { invalid?: boolean; ref?: Ref<TextInput> }) {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  const focusesItself = useAutoFocus(input, autoFocus);
  return (
    <TextInput
      ref={input}
      autoFocus={focusesItself}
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
