import type { Stats } from '@hlm/shared';
import { useController, useFormState, type FieldError } from 'react-hook-form';
import { Platform } from 'react-native';
import { Box, ErrorText, FieldFrame, TextBox, type FieldProps } from '../kit';

const LABELS: Record<keyof Stats, string> = {
  GP: 'GP',
  G: 'G',
  A: 'A',
  PIM: 'PIM',
  plusMinus: '+/-',
};

/** The number pad on iOS has no minus sign. */
const SIGNED_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

const NARROW_BOX = { textAlign: 'center', paddingLeft: 0, paddingRight: 0 } as const;

function StatField({ control, name, label, disabled }: FieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name: `stats.${name}` });
  return (
    <FieldFrame label={label} className="flex-1">
      <TextBox
        ref={ref}
        aria-label={label}
        aria-disabled={disabled}
        readOnly={disabled}
        invalid={invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        keyboardType={name === 'plusMinus' ? SIGNED_KEYPAD : 'number-pad'}
        selectTextOnFocus
        className={disabled ? 'opacity-60' : ''}
        style={NARROW_BOX}
      />
    </FieldFrame>
  );
}

/** Five boxes in a row. They are too narrow for an error each, so errors go beneath the row. */
export function StatsFields({ control, disabled }: Pick<FieldProps, 'control' | 'disabled'>) {
  const errors = useFormState({ control }).errors.stats as Record<string, FieldError> | undefined;
  return (
    <Box className="gap-1.5">
      <Box className="flex-row gap-2">
        {Object.entries(LABELS).map(([name, label]) => (
          <StatField key={name} control={control} name={name} label={label} disabled={disabled} />
        ))}
      </Box>
      {Object.keys(LABELS).map((name) => (
        <ErrorText key={name} message={errors?.[name]?.message} />
      ))}
    </Box>
  );
}
