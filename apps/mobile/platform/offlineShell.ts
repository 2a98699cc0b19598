// A phone app is installed whole, so it opens offline and keeps its data by itself.

export function keepAppForOffline(): void {}

export function keepDataForOffline(): void {}

export const OFFLINE_ADVICE: string | undefined = undefined;
