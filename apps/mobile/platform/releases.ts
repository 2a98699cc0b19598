/** A phone app is updated by whoever installed it. */
export function takeNewReleases(_mayRestart: () => boolean): () => void {
  return () => undefined;
}
