import type { SelectProps } from './selectProps';
import { Text } from './Text';
import { Box, Touchable } from './primitives';

/** A choice among a few, all in view. */
export function Chips({ label, options, value, onChange, disabled }: SelectProps) {
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${disabled ? 'opacity-60' : ''}`}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-1 items-center justify-center rounded-md border px-1 ${isChosen ? 'border-teal bg-teal' : 'border-edge bg-input'}`}
          >
            <Text variant="name" tone={isChosen ? 'page' : 'soft'} className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
