import { wholeSeconds } from '../spans';

export const minutesAndSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The game clock rounds up, so it shows 0:00 only when time has run out. Past that it is "+3:10". */
export const formatClock = (ms: number): string =>
  ms <= -1000 ? `+${formatDuration(-ms)}` : minutesAndSeconds(Math.max(0, Math.ceil(ms / 1000)));

export const behindText = (ms: number): string => `${formatDuration(ms)} behind`;

export const formatDuration = (ms: number | null): string =>
  ms === null ? '–' : minutesAndSeconds(wholeSeconds(ms));

export const periodLengthText = (seconds: number): string =>
  minutesAndSeconds(seconds).replace(/:00$/, '');
