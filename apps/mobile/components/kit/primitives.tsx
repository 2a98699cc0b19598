import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, Text, View, type TextStyle } from 'react-native';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import type { BareTextProps, BoxProps, GlyphProps, TouchableProps } from './primitiveProps';

/** A view that is styled by classes. Use `View` for refs and layout events. */
export const Box = (props: BoxProps) => <View accessible={props.role === 'img'} {...props} />;

export const Glyph = ({ size, ...rest }: GlyphProps) => (
  <Ionicons
    aria-hidden
    size={size}
    style={{ width: size, height: size, lineHeight: size }}
    {...rest}
  />
);

export function BareText({ tabular, fixedSize, ...rest }: BareTextProps) {
  const style: TextStyle = {
    ...(tabular && { fontVariant: ['tabular-nums'] }),
    ...(fixedSize && { fontSize: fixedSize, lineHeight: fixedSize * 1.05 }),
  };
  return <Text allowFontScaling={!fixedSize} style={style} {...rest} />;
}

/** Anything tappable: a button to screen readers, and dimmed while pressed. */
export function Touchable({ className = '', onPress, guardMs, ...rest }: TouchableProps) {
  const press = useGuardedPress(onPress, guardMs);
  return (
    <Pressable
      role="button"
      // The button keeps a touch when its content is redrawn under the finger.
      pointerEvents="box-only"
      onPress={press}
      className={`active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
