import type { Entry } from '../../schemas/entry';
import type { Dressed } from '../../schemas/tap';
import { countOf } from '../../roster/names';
import type { LikelyMistake } from '../review/likelyMistakes';
import type { PeriodEvent } from '../review/periodEvents';
import { lengthOf } from '../spans';
import { formatDuration } from './clockText';
import { describeTaps, doorName, jerseysOf } from './entryText';

function describeClockEntry(entry: Entry): string {
  if (entry.type === 'set') return 'Matched the rink’s clock, in that shift';
  if (entry.type === 'fit') return 'Matched the rink’s clock, over the period';
  if (entry.type === 'nudge')
    return `${Math.abs(entry.byMs) / 1000} s ${entry.byMs > 0 ? 'put back on' : 'taken off'} the clock`;
  const ended = entry.type === 'end' ? 'Game ended' : 'Period ended';
  return 'finish' in entry && entry.finish === 'fit' ? `${ended}, fitted to the horn` : ended;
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
