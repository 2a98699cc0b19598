import { Picker } from '@react-native-picker/picker';
import { palette } from '../../theme/tokens';
import { Box } from './primitives';
import type { SelectProps } from './selectProps';

const LOOK = {
  minHeight: 46,
  color: palette.white,
  backgroundColor: palette.input,
  fontSize: 16,
  borderWidth: 0,
};

/** The system's drop-down, on Android and in a browser. */
export function Select({ label, options, value, onChange, disabled }: SelectProps) {
  return (
    <Box
      className={`overflow-hidden rounded-md border border-edge bg-input px-2 ${disabled ? 'opacity-60' : ''}`}
    >
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        enabled={!disabled}
        dropdownIconColor={palette.soft}
        style={LOOK}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </Box>
  );
}
