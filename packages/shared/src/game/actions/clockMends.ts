import { Refusal } from '../../refusal';
import type { Action, Entry } from '../../schemas/entry';
import { periodLengthMs, settingsOf } from '../../schemas/format';
import { closingAtHorn, likelyClosing, type Closing } from '../advice/periodEnd';
import { fitTo } from '../advice/rinkReading';
import type { Replay } from '../bench/replay';
import { lastOf, marksOf } from '../clock/marks';
import type { PlayedGame } from '../corrections/playedGame';
import { changesOf, type Change } from '../review/changes';
import { justBefore, replayBefore, replayUntil } from '../review/earlier';
import { lengthOf } from '../spans';
import { momentOf } from '../standing/entryKinds';

/** The same reading, or the same end of a period, taken the other way: as of its own moment. */
export function otherWay(replay: Replay, entry: Entry): Action[] {
  const when = justBefore(entry);
  const instead = (action: Action): Action[] => [
    { type: 'remove', entryIds: [entry.id] },
    { ...action, when } as Action,
  ];
  const before = () => replayBefore(replay, entry);
  if (entry.type === 'fit') return instead({ type: 'set', clockMs: entry.clockMs });
  if (entry.type === 'set') return instead(fitTo(before(), entry.clockMs, when));
  if (entry.type !== 'next' && entry.type !== 'end') return [];
  return instead(entry.finish ? { type: entry.type } : closingAtHorn(before(), entry.type, when));
}

/** A horn that nobody marked went about one shift after the last change before it. */
function closingAsOf(
  replay: Replay,
  type: Closing['type'],
  when: number,
  isUnmarked: boolean,
): Action {
  const lastAt =
    marksOf(replay.marks, replay.bench.period)
      .filter(({ taps }) => taps)
      .at(-1)?.at ?? when;
  const horn = isUnmarked
    ? Math.min(when, lastAt + settingsOf(replay.format).shiftSec * 1000)
    : undefined;
  return {
    ...(likelyClosing(replay, type, when, horn) ?? closingAtHorn(replay, type, when, horn)),
    when,
  };
}

/** The next period began with this change. Both periods are fitted, and the intermission is nobody's. */
export function nextPeriodBeganAt(replay: Replay, { moves: [{ mark }], period }: Change): Action[] {
  const lengthMs = periodLengthMs(replay.format, period + 1);
  if (lengthMs === 0) throw new Refusal(422, 'This game has no later period', 'period');
  const when = mark.entry.type === 'change' ? justBefore(mark.entry) : mark.at - 1;
  const closing = closingAsOf(replayUntil(replay, when - 1), 'next', when - 1, true);
  const begun: Action[] = [{ type: 'start', when }, closing];

  const { entry: later } = lastOf(marksOf(replay.marks, period));
  if (later.type !== 'next' && later.type !== 'end') return begun;
  const remove: Action = { type: 'remove', entryIds: [later.id] };
  const wasLate = later.type === 'next' && momentOf(later) - when < lengthMs / 2;
  if (wasLate) return [...begun, remove, { type: 'start', when: momentOf(later) }];
  const until = replayBefore(replay, later, begun);
  return [...begun, remove, closingAsOf(until, later.type, justBefore(later), false)];
}

/** Where a finished game lacks a period and another ran for two, the change that most likely began it. */
export function likelyPeriodStart({
  replay,
  format,
  periods,
  isLive,
}: PlayedGame): Change | undefined {
  const missing = format.periodsSec.length - periods.filter((span) => lengthOf(span) > 0).length;
  if (isLive || missing <= 0) return undefined;
  const shiftMs = settingsOf(format).shiftSec * 1000;
  const candidates = periods.flatMap(({ period, startClockMs: lengthMs }) => {
    const changes = changesOf(replay, period);
    const fromAt =
      marksOf(replay.marks, period).find(({ running }) => running)?.at ?? changes[0]?.at ?? 0;
    const toAt = (changes.at(-1)?.at ?? 0) + shiftMs;
    const dueAt =
      fromAt + (toAt - fromAt) / Math.min(missing + 1, Math.round((toAt - fromAt) / lengthMs));
    // The longest wait for a change is the likeliest intermission.
    const scoreOf = ({ at }: Change, index: number) =>
      at - (changes[index - 1]?.at ?? fromAt) - Math.abs(at - dueAt) / 20;
    return changes
      .map((change, index) => ({ change, score: scoreOf(change, index) }))
      .filter(({ change: { at } }) => Math.min(at - fromAt, toAt - at) >= 0.75 * lengthMs);
  });
  return candidates.sort((a, b) => b.score - a.score)[0]?.change;
}
