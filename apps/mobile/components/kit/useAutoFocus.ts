import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';
import { modalSettled } from '../../stores/shell/overlays';

/** For a dialog's window to be given the focus, once it has been shown. */
const WINDOW_FOCUS_MS = 100;

/**
 * Returns the input's own `autoFocus`. On Android that asks for the keyboard as the view is attached
 * (ReactEditText.kt), while a Modal's window is still FLAG_NOT_FOCUSABLE (ReactModalHostView.kt), and
 * none comes. So there the input is focused once the Modal has shown.
 */
export function useAutoFocus(input: RefObject<TextInput | null>, autoFocus = false): boolean {
  const isLate = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (isLate)
      void modalSettled().then(() => setTimeout(() => input.current?.focus(), WINDOW_FOCUS_MS));
  }, [input, isLate]);
  return autoFocus && !isLate;
}
