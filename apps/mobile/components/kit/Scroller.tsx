import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/**
 * For every scroll view. By default iOS bounces even content that fits (ScrollView.js), and so takes
 * a tap that slides a little for a scroll.
 */
export const KEEPS_TAPS = {
  alwaysBounceVertical: false,
  alwaysBounceHorizontal: false,
  keyboardShouldPersistTaps: 'handled',
} as const;

interface ScrollerProps {
  children: ReactNode;
  className?: string;
  contentClassName?: string;
  horizontal?: boolean;
  /** It fills a screen, whose fields have to scroll clear of the keyboard. */
  avoidsKeyboard?: boolean;
  testID?: string;
}

/** Scrolls whatever doesn't fit, such as the body of a screen or a sheet. */
export const Scroller = ({ contentClassName, avoidsKeyboard, ...rest }: ScrollerProps) => (
  <ScrollView
    {...KEEPS_TAPS}
    contentContainerClassName={contentClassName}
    automaticallyAdjustKeyboardInsets={avoidsKeyboard}
    showsHorizontalScrollIndicator={false}
    tabIndex={0}
    {...rest}
  />
);
