import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import { useSync, type SyncState } from '../stores/sync';

const { getState, subscribe: onChange } = useSync;

/** Like `useSync`, but a screen that another covers is not redrawn until it is back in view. */
export function useSyncInView<Value>(select: (state: SyncState) => Value): Value {
  const screen = use(NavigationContext);
  const subscribe = (check: () => void) => {
    if (!screen) return onChange(check);
    const stops = [
      onChange(() => screen.isFocused() && check()),
      screen.addListener('focus', check),
    ];
    return () => stops.forEach((stop) => stop());
  };
  return useSyncExternalStore(subscribe, () => select(getState()));
}
