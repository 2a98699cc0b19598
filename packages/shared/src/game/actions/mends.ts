import { dequal } from 'dequal/lite';
import type { Action, Entry } from '../../schemas/entry';
import type { Tap } from '../../schemas/tap';
import type { Replay } from '../log/replay';
import { inLogOrder } from '../log/standing';
import { retimeChange, type Change } from './changes';
import { mustHaveBeenTapped } from './checks';
import { undoOf } from './undo';

/** A change as a coach has rewritten it. `taps` matches the change's own, with null for one dropped. */
export interface ChangeEdit {
  clockMs: number;
  taps: readonly (Tap | null)[];
}

/** The mends that make a change read as edited. Throws a `Refusal` for a time that can't be so. */
export function mendsOfChange(replay: Replay, change: Change, edit: ChangeEdit, now: number) {
  const actions: Action[] = [];
  const removedIds: string[] = [];
  const edited = [...edit.taps];
  for (const { mark } of change.moves) {
    const taps = edited.splice(0, mark.taps?.length).filter((tap) => tap !== null);
    if (taps.length === 0) removedIds.push(mark.entry.id);
    else if (!dequal(taps, mark.taps))
      actions.push({ type: 'replace', entryId: mark.entry.id, taps });
  }
  if (edit.clockMs !== change.clockMs && removedIds.length < change.moves.length) {
    mustHaveBeenTapped(replay, { period: change.period, clockMs: edit.clockMs }, now);
    actions.push(retimeChange(replay, change, edit.clockMs));
  }
  if (removedIds.length > 0) actions.push({ type: 'remove', entryIds: removedIds });
  return actions;
}

/** Removes a clock setting, or a period's end. Unlike an undo, it can be taken back. */
export function removeEntry(replay: Replay, entry: Entry): Action {
  const undo = undoOf(replay, entry);
  return undo.type === 'undo' ? { ...undo, type: 'remove' } : undo;
}

const MENDS: Entry['type'][] = [
  'missed',
  'retime',
  'replace',
  'remove',
  'format',
  'saveShift',
  'deleteShift',
];

/** The device's latest mend. Period lengths are changed in each session of a game, so there may be several. */
export function latestMends(replays: readonly Replay[], deviceId: string): Entry[] {
  const latest = replays
    .flatMap(({ standing }) =>
      standing
        .filter((entry) => entry.deviceId === deviceId && MENDS.includes(entry.type))
        .slice(-1),
    )
    .sort(inLogOrder);
  return latest.at(-1)?.type === 'format'
    ? latest.filter(({ type }) => type === 'format')
    : latest.slice(-1);
}

/** The entry that ended the session, if the device made it. */
export const ownEnd = ({ standing, timeline }: Replay, deviceId: string): Entry | undefined =>
  standing.find(
    (entry) => entry.type === 'end' && entry.at === timeline.endedAt && entry.deviceId === deviceId,
  );

/** False for a period that was uploaded as plain shifts, which has no changes to mend. */
export const recordsTaps = ({ opening, timeline: { marks } }: Replay, period: number): boolean =>
  marks.slice(opening.type === 'open' ? 0 : 1).some((mark) => mark.period === period);
