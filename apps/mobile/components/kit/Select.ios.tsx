import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { palette } from '../../theme/tokens';
import { INPUT_BOX } from './FieldFrame';
import type { SelectProps } from './selectProps';
import { Text } from './Text';
import { Box, Icon, Touchable } from './primitives';

/** On iOS the picker is a tall wheel, so it unfolds from a field when tapped. */
export function Select({ label, options, value, onChange, disabled }: SelectProps) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  const toggle = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };
  return (
    <Box>
      <Touchable
        aria-label={label}
        aria-valuetext={chosen}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={toggle}
        className={`${INPUT_BOX} flex-row items-center border-edge ${disabled ? 'opacity-60' : ''}`}
      >
        <Text variant="plain" className="flex-1 text-16" numberOfLines={1}>
          {chosen}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour="soft" />
      </Touchable>
      {isOpen && (
        <Picker
          selectedValue={value}
          onValueChange={(picked) => onChange(picked)}
          itemStyle={{ color: palette.white }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      )}
    </Box>
  );
}
