export const minutesAndSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The game clock rounds up, so it shows 0:00 only when time has run out. */
export const formatClock = (ms: number): string => minutesAndSeconds(Math.ceil(ms / 1000));

/** Totals and averages round down, as in the NHL's reports. */
export const wholeSeconds = (ms: number): number => Math.floor(ms / 1000);

export const formatDuration = (ms: number | null): string =>
  ms === null ? '–' : minutesAndSeconds(wholeSeconds(ms));

export const periodLengthText = (seconds: number): string =>
  minutesAndSeconds(seconds).replace(/:00$/, '');
