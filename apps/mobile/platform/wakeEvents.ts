import { AppState } from 'react-native';

/** Calls back whenever it is worth trying the server at once. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  );
  return () => subscription.remove();
}

/** Calls back at once, then as the app goes out of sight and as it returns. */
export function onSightChange(listener: (isInFront: boolean) => void): () => void {
  listener(AppState.currentState === 'active');
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
