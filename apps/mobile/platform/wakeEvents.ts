import { AppState } from 'react-native';

/** Calls back whenever it is worth trying the server at once. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  );
  return () => subscription.remove();
}
