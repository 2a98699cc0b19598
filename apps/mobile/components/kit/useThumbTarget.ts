import { NavigationContext } from '@react-navigation/native';
import { use, type RefCallback } from 'react';
import type { View } from 'react-native';
import { useLatest } from '../../hooks/useLatest';
import { controls } from '../../platform/thumbs';
import { OverlayId, useOverlays } from '../../stores/shell/overlays';

/** A ref that lets a view be pressed while another finger is down. */
export function useThumbTarget(press: (() => void) | undefined): RefCallback<View> {
  const screen = use(NavigationContext);
  const overlayId = use(OverlayId);
  const latestPress = useLatest(press);
  return (view) => {
    if (!view) return;
    controls.set(view, {
      isInView: () =>
        useOverlays.getState().open.at(-1)?.id === overlayId && screen?.isFocused() !== false,
      press: () => latestPress.current?.(),
    });
    return () => void controls.delete(view);
  };
}
