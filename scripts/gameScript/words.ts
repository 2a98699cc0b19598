import { LINE_KEYS, parseClock, UNIT_KEYS, type LineOrUnit } from '@hlm/shared';

export function secondsToMs(word = ''): number {
  if (!/^\d+(\.\d+)?$/.test(word)) throw new Error(`"${word}" is not a number of seconds`);
  return Math.round(Number(word) * 1000);
}

/** `+3:10` is that far past 0:00. */
export function readingOf(word = ''): number {
  const clockMs = parseClock(word.replace(/^\+/, ''));
  if (clockMs === null) throw new Error(`"${word}" is not a clock reading`);
  return word.startsWith('+') ? -clockMs : clockMs;
}

export function lineOf(word = ''): LineOrUnit {
  const keys = [...LINE_KEYS, ...UNIT_KEYS];
  const key = keys.find((each) => each === word.toUpperCase());
  if (!key) throw new Error(`"${word}" is not one of ${keys.join(', ')}`);
  return key;
}

export function checked<T>(result: { data?: T; error?: { issues: { message: string }[] } }): T {
  if (result.error) throw new Error(result.error.issues[0]?.message);
  return result.data as T;
}
