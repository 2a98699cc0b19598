import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useFormatMoment } from './dates';
import { INPUT_BOX } from './FieldFrame';
import type { MomentInputProps } from './momentProps';
import { Text } from './Text';
import { Box, Touchable } from './primitives';

/** Android has one dialog for the date and another for the time. */
export function MomentInput({ value, onChange }: MomentInputProps) {
  const formatMoment = useFormatMoment();
  const choose = (mode: 'date' | 'time') =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      onValueChange: (_, date) => onChange(date.toISOString()),
    });
  return (
    <Box className="flex-row gap-2">
      {(['date', 'time'] as const).map((mode) => (
        <Touchable
          key={mode}
          aria-label={`Change the ${mode}, ${formatMoment(value, mode)}`}
          onPress={() => choose(mode)}
          className={`${INPUT_BOX} flex-1 justify-center border-edge`}
        >
          <Text variant="plain" className="text-16">
            {formatMoment(value, mode)}
          </Text>
        </Touchable>
      ))}
    </Box>
  );
}
