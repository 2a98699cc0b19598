import { Pressable, Text, View, type TextStyle } from 'react-native';
import type { BareTextProps, BoxProps, TouchableProps } from './primitiveProps';

/** A view that is styled by classes alone. Use `View` for refs, layout events and `style`. */
export const Box = (props: BoxProps) => <View {...props} />;

export function BareText({ tabular, fixedSize, ...rest }: BareTextProps) {
  const style: TextStyle = {
    ...(tabular && { fontVariant: ['tabular-nums'] }),
    ...(fixedSize && { fontSize: fixedSize, lineHeight: fixedSize * 1.05 }),
  };
  return <Text allowFontScaling={!fixedSize} style={style} {...rest} />;
}

/** Anything tappable: a button to screen readers, and dimmed while pressed. */
export function Touchable({ className = '', onPress, eager, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      // The button keeps a touch when its content is redrawn under the finger.
      pointerEvents="box-only"
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
