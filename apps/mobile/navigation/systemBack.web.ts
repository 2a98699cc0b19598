import { stackFromAddress } from './addressBar';
import type { RouteName } from './routes';

let held: { screen: RouteName; onBack: () => void } | undefined;

// Added before the navigator's own listener, so that the navigator never hears of the step back.
addEventListener('popstate', (event) => {
  if (!held || stackFromAddress()?.routes.some(({ name }) => name === held?.screen)) return;
  event.stopImmediatePropagation();
  history.forward();
  held.onBack();
});

/** Calls back instead of leaving the screen on the browser's Back. Returns the way to stop. */
export function holdSystemBack(screen: RouteName, onBack: () => void): () => void {
  // An app that opened on this screen has no page beneath it, so Back would close the app.
  if (history.state === null) {
    const { href } = location;
    history.replaceState(null, '', '/');
    history.pushState(null, '', href);
  }
  held = { screen, onBack };
  return () => (held = undefined);
}
