import type { Action, Entry } from '../../schemas/entry';
import { replayOfStanding, type Replay } from '../bench/replay';
import { clockAt, type Clock } from '../clock/timeline';
import { isBackdated, momentOf } from '../standing/entryKinds';
import { inOrderTold } from '../standing/standing';

/** The game as it stood at a moment, with some backdated actions in it. */
export function replayUntil(replay: Replay, when: number, added: readonly Action[] = []): Replay {
  const entries = added.map((action) => ({ ...replay.opening, ...action }) as Entry);
  const told = inOrderTold([...replay.told, ...entries]).filter((entry) => momentOf(entry) <= when);
  return replayOfStanding({ ...replay, told });
}

export const justBefore = (entry: Entry) => (isBackdated(entry) ? entry.when : entry.at - 1);

/** The game that an entry found, even one that was itself backdated. */
export const replayBefore = (replay: Replay, entry: Entry, added?: readonly Action[]): Replay =>
  replayUntil(
    { ...replay, told: replay.told.filter(({ id }) => id !== entry.id) },
    justBefore(entry),
    added,
  );

/** What the phone's clock showed when a reading was typed or a period was ended. */
export const clockBefore = (replay: Replay, entry: Entry): Clock =>
  clockAt(replayBefore(replay, entry), momentOf(entry));
