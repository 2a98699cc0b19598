import { Pressable, type PressableProps } from 'react-native';

/** Anything tappable: a button to screen readers, and dimmed while pressed. */
export function Touchable({ className = '', ...rest }: PressableProps) {
  return (
    <Pressable role="button" className={`select-none active:opacity-70 ${className}`} {...rest} />
  );
}
