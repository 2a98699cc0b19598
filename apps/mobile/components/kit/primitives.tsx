import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, Text, View, type TextStyle } from 'react-native';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { palette } from '../../theme/tokens';
import type { BareTextProps, BoxProps, IconProps, TouchableProps } from './primitiveProps';
import { useThumbTarget } from './useThumbTarget';

/** A view that is styled by classes. Use `View` for refs and layout events. */
export const Box = ({ 'data-testid': testID, onPointerDown, ...rest }: BoxProps) => (
  <View testID={testID} accessible={rest.role === 'img'} onTouchStart={onPointerDown} {...rest} />
);

export const Icon = ({ name, size = 22, colour = 'teal' }: IconProps) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={palette[colour]}
    style={{ width: size, height: size, lineHeight: size }}
  />
);

export function drawText({ tabular, fixedSize, ...rest }: BareTextProps, className: string) {
  const style: TextStyle = {
    ...(tabular && { fontVariant: ['tabular-nums'] }),
    ...(fixedSize && { fontSize: fixedSize, lineHeight: fixedSize * 1.05 }),
  };
  return <Text allowFontScaling={!fixedSize} style={style} {...rest} className={className} />;
}

/** Anything tappable: a button to screen readers, and dimmed while pressed. */
export function Touchable({ className = '', onPress, guardMs, ...rest }: TouchableProps) {
  const press = useGuardedPress(onPress, guardMs);
  const ref = useThumbTarget(rest.disabled ? undefined : press);
  return (
    <Pressable
      ref={ref}
      role="button"
      // The button keeps a touch when its content is redrawn under the finger.
      pointerEvents="box-only"
      onPress={press}
      className={`active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
