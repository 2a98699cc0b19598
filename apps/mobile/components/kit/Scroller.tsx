import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ScrollerProps {
  children: ReactNode;
  className?: string;
  contentClassName: string;
  /** It fills a screen, whose fields have to scroll clear of the keyboard. */
  avoidsKeyboard?: boolean;
}

/** The scrolling body of a screen or a sheet. */
export const Scroller = ({ contentClassName, avoidsKeyboard, ...rest }: ScrollerProps) => (
  <ScrollView
    contentContainerClassName={contentClassName}
    keyboardShouldPersistTaps="handled"
    automaticallyAdjustKeyboardInsets={avoidsKeyboard}
    tabIndex={0}
    {...rest}
  />
);
