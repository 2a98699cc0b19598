import DateTimePicker from '@react-native-community/datetimepicker';
import { palette } from '../../theme/tokens';
import type { MomentInputProps } from './momentProps';

export function MomentInput({ label, value, onChange }: MomentInputProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      themeVariant="dark"
      accentColor={palette.teal}
      value={new Date(value)}
      onValueChange={(_, date) => onChange(date.toISOString())}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
