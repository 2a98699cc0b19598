import type { Duty, Entry } from '../../schemas/entry';
import type { Tap } from '../../schemas/tap';

/** An entry, placed on the game clock. Between two marks the clock either runs or stands. */
export interface Mark {
  entry: Entry;
  /** The moment that it stands for, which for a mended change is not when it was entered. */
  at: number;
  period: number;
  /** Since the period began. It passes the period's length while the clock runs on past 0:00. */
  playedMs: number;
  /** Whether the clock runs from here on. */
  running: boolean;
  /** The clock is known to have matched the rink's here. */
  agreed?: boolean;
  taps?: Tap[];
  /** What the device held when it tapped. A mend needs none. */
  duties?: Duty[];
  /** How far it has been retimed. */
  earlierMs?: number;
}

export const lastOf = (marks: readonly Mark[]): Mark => marks.at(-1) as Mark;

export const playedAt = (mark: Mark, at: number): number =>
  mark.playedMs + (mark.running ? Math.max(0, at - mark.at) : 0);

/** The time played, to the second that the clock shows. */
export const onTheSecond = (playedMs: number): number => Math.floor(playedMs / 1000) * 1000;

/** Where the clock stands when the entry is made. */
export function markOf(marks: readonly Mark[], entry: Entry): Mark {
  const last = lastOf(marks);
  const { period, running } = last;
  const at = Math.max(entry.at, last.at);
  return { entry, at, period, playedMs: playedAt(last, at), running };
}

/** Time past `playedMs` never happened, so whatever was tapped in it moves there. */
export function rewind(marks: Mark[], playedMs: number): void {
  const { period } = lastOf(marks);
  for (let index = marks.length - 1; index >= 0; index--) {
    const mark = marks[index] as Mark;
    if (mark.period !== period || mark.playedMs <= playedMs) return;
    marks[index] = { ...mark, playedMs };
  }
}
