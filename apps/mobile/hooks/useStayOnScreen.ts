import { useIsFocused, useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { RouteName } from '../navigation/routes';
import { holdSystemBack } from '../navigation/systemBack';
import { showToast } from '../stores/shell/feedback';

/**
 * Keeps a thumb that slides off the screen's edge from leaving it. Android's and the browser's back
 * show `hint` instead. The app's own buttons still navigate.
 */
export function useStayOnScreen(hint: string, isOn = true): void {
  const screen = useRoute().name as RouteName;
  const isHeld = useIsFocused() && isOn;
  useLayoutEffect(() => {
    if (isHeld) return holdSystemBack(screen, () => showToast(hint));
  }, [isHeld, screen, hint]);
}
