/** Calls back whenever it is worth trying the server at once. */
export function onWake(listener: () => void): () => void {
  const ifVisible = () => document.hidden || listener();
  const events = ['visibilitychange', 'online', 'offline'];
  events.forEach((event) => addEventListener(event, ifVisible));
  return () => events.forEach((event) => removeEventListener(event, ifVisible));
}

/** Calls back at once, then as the app goes out of sight and as it returns. */
export function onSightChange(listener: (isInFront: boolean) => void): () => void {
  const report = () => listener(!document.hidden);
  report();
  addEventListener('visibilitychange', report);
  return () => removeEventListener('visibilitychange', report);
}
