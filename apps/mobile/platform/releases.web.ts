import { onWake } from './wakeEvents';

/** A sheet, or anything to fill in, whose contents a reload would lose. */
const DRAFTS = '[aria-modal], input, textarea, [role=checkbox]';

/** Coming to the front sends requests, and Chromium puts off a change of worker that meets one. */
const QUIET_AFTER_MS = 1000;

const isPageInUse = () =>
  new URLSearchParams(location.search).get('screen') === 'GameMode' ||
  [...document.querySelectorAll(DRAFTS)].some((element) => element.getClientRects().length > 0);

/**
 * Looks for a new release whenever the app comes to the front, and restarts in it if that would lose
 * nothing. A Home Screen app is seldom closed, so it would otherwise keep its old one for weeks.
 */
export function takeNewReleases(mayRestart: () => boolean): () => void {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (!workers) return () => undefined;
  let ownWorker = workers.controller;

  async function restartIfNew() {
    const { waiting } = await navigator.serviceWorker.ready;
    // The first worker to take the page over serves the release that it is running.
    ownWorker ??= navigator.serviceWorker.controller;
    if (!mayRestart() || isPageInUse()) return;
    if (navigator.serviceWorker.controller !== ownWorker) location.reload();
    else waiting?.postMessage({ type: 'SKIP_WAITING' });
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(restartIfNew, QUIET_AFTER_MS);
  };

  workers.oncontrollerchange = restartIfNew;
  void workers.ready.then((registration) => {
    const watchDownload = () =>
      registration.installing?.addEventListener('statechange', restartSoon);
    registration.onupdatefound = watchDownload;
    watchDownload();
  });
  return onWake(async () => {
    restartSoon();
    // It fails with no signal.
    await (await workers.ready).update().catch(() => undefined);
  });
}
