import { remembered } from '@hlm/shared';
import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore, type ContextType } from 'react';
import { useSync, type SyncState } from '../stores/sync/sync';

const { getState, subscribe: onChange } = useSync;

type Screen = NonNullable<ContextType<typeof NavigationContext>>;

/** A screen asks once whether it is in view, however many of its parts are listening. */
const subscribeIn = remembered((screen: Screen) => {
  const checks = new Set<() => void>();
  const checkAll = () => checks.forEach((check) => check());
  let stops: (() => void)[] = [];
  return (check: () => void) => {
    if (checks.size === 0)
      stops = [
        onChange(() => screen.isFocused() && checkAll()),
        screen.addListener('focus', checkAll),
      ];
    checks.add(check);
    return () => {
      checks.delete(check);
      if (checks.size === 0) stops.forEach((stop) => stop());
    };
  };
});

/** Like `useSync`, but a screen that another covers is not redrawn until it is back in view. */
export function useSyncInView<Value>(select: (state: SyncState) => Value): Value {
  const screen = use(NavigationContext);
  return useSyncExternalStore(screen ? subscribeIn(screen) : onChange, () => select(getState()));
}
