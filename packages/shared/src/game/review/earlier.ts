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

/** What the phone's clock showed when a reading was typed or a period was ended. */
export const clockBefore = (replay: Replay, entry: Entry): Clock =>
  clockAt(replayUntil(replay, justBefore(entry)), momentOf(entry));
