import type { Entry } from '../../schemas/entry';
import type { Dressed } from '../../schemas/tap';
import { countOf } from '../../roster/names';
import type { Replay } from '../bench/replay';
import { clockBefore } from '../review/earlier';
import type { LikelyMistake } from '../review/likelyMistakes';
import type { PeriodEvent } from '../review/periodEvents';
import { lengthOf } from '../spans';
import { formatClock, formatDuration } from './clockText';
import { describeTaps, doorName, jerseysOf } from './entryText';

function describeClockEntry(entry: Entry): string {
  if (entry.type === 'set') return 'Clock matched, after one stoppage';
  if (entry.type === 'fit') return 'Clock matched, after drifting';
  if (entry.type === 'nudge')
    return `${Math.abs(entry.byMs) / 1000} s ${entry.byMs > 0 ? 'put back on' : 'taken off'} the clock`;
  const ended = entry.type === 'end' ? 'Game ended' : 'Period ended';
  return 'finish' in entry && entry.finish === 'fit' ? `${ended} at the horn` : ended;
}

/** What else may have happened at the rink, for `otherWay`. Undefined where it makes no difference. */
export function describeOtherWay(replay: Replay, entry: Entry) {
  const way = (label: string, detail: string) => ({ label, detail });
  if (entry.type === 'set')
    return way(
      'The clocks drifted apart',
      'All shifts since they last agreed share the difference.',
    );
  if (entry.type === 'fit')
    return way('It was one stoppage, just then', 'Only the last shifts before it change.');
  if (entry.type !== 'next' && entry.type !== 'end') return undefined;
  const { clockMs, overrunMs } = clockBefore(replay, entry);
  if (clockMs + overrunMs < 1000) return undefined;
  if (overrunMs > 0) {
    const over = formatDuration(overrunMs);
    return entry.finish
      ? way('The horn went at the phone’s 0:00', `The ${over} after it was not play.`)
      : way('Play went on past the phone’s 0:00', `The shifts in the ${over} after it count.`);
  }
  const left = formatClock(clockMs);
  return entry.finish
    ? way(`It ended early, with ${left} left`, 'Nobody played that time.')
    : way('The horn went', `The phone was ${left} slow, and that time was played.`);
}

function describeMistake(mistake: LikelyMistake, players: Dressed): string {
  const length = formatDuration(lengthOf(mistake));
  if (mistake.kind === 'unrecorded')
    return `Nobody recorded ${mistake.door ? `the ${doorName(mistake.door)} ` : ''}for ${length}`;
  if (mistake.kind === 'headCount')
    return `${countOf(mistake.skaters, 'skater')} for ${length}. Right?`;
  const playerIds = mistake.shifts.map(({ playerId }) => playerId);
  return `${jerseysOf(playerIds, players)} on for ${length}. Missed one?`;
}

/** What happened, and after it whatever looks wrong. */
export function describeEvent(
  event: PeriodEvent,
  players: Dressed,
): { text?: string; doubt?: string } {
  if (event.kind === 'clock') return { text: describeClockEntry(event.entry) };
  if (event.kind === 'mistake') return { doubt: describeMistake(event.mistake, players) };
  const { change, mistake } = event;
  const text = describeTaps(change.taps, players);
  if (!mistake) return { text };
  return mistake.kind === 'longShift' && mistake.shifts.length === change.incoming.length
    ? { text, doubt: `for ${formatDuration(lengthOf(mistake))}. Missed one?` }
    : { text: `${text}:`, doubt: describeMistake(mistake, players) };
}
