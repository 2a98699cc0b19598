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
  held = { screen, onBack };
  return () => (held = undefined);
}

/** An app that opens on the bench has no page beneath it, so Back would close it unheard. */
export function putPageBeneath(): void {
  if (history.state !== null) return;
  const { href } = location;
  history.replaceState(null, '', '/');
  history.pushState(null, '', href);
}
