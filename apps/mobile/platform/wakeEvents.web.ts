/** Calls back whenever it is worth trying the server at once. */
export function onWake(listener: () => void): () => void {
  const ifVisible = () => document.hidden || listener();
  const events = ['visibilitychange', 'online', 'offline'];
  events.forEach((event) => addEventListener(event, ifVisible));
  return () => events.forEach((event) => removeEventListener(event, ifVisible));
}
