import { BackHandler } from 'react-native';
import type { RouteName } from './routes';

/** Calls back instead of leaving the screen on Android's back gesture. Returns the way to stop. */
export function holdSystemBack(_screen: RouteName, onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

/** A phone hears of every back gesture, whatever lies beneath. */
export function putPageBeneath(): void {}
