/** An update waits until every tab has closed, so it never reloads a game. */
export function keepAppForOffline(): void {
  // Browsers offer service workers only on https and localhost.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(console.warn);
}
