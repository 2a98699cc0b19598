export function keepAppForOffline(): void {
  // Browsers offer service workers only on https and localhost.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(console.warn);
}

/** Asks the browser not to clear the teams and unsent games when it is short of space. */
export function keepDataForOffline(): void {
  navigator.storage?.persist?.().catch(console.warn);
}

// Only Safari has `standalone`.
const isSafariTab =
  'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;

/** What the coach must know before a game depends on this browser. */
export const OFFLINE_ADVICE = !isSecureContext
  ? 'At this address the app can’t reopen without a signal, or keep the screen awake. For games, ask whoever runs the server for an https address.'
  : isSafariTab
    ? 'Before a game, tap Share, then Add to Home Screen, and sign in there. Safari clears what a website keeps after seven days without a visit.'
    : undefined;
