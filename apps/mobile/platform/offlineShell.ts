/** A phone app is installed whole, so it opens offline by itself. */
export function keepAppForOffline(): void {}
