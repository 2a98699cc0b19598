import type { Entry } from '../../schemas/entry';
import type { Dressed, Tap } from '../../schemas/tap';
import { playersIn } from '../bench/ice';
import { isBackdated } from '../standing/entryKinds';
import { formatClock } from './clockText';

/** "F2", "F2 and D2", "F2, D2 and G2". */
export const inWords = (items: readonly string[]): string =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');

export const doorName = (door: 'F' | 'D'): string => (door === 'F' ? 'forwards' : 'defence');

export const jerseysOf = (playerIds: readonly (string | null)[], players: Dressed): string =>
  playersIn(playerIds)
    .map((playerId) => players[playerId]?.jersey ?? '?')
    .join(' ');

/** Whom a tap sends on, if that is all that it does. */
function sentBy(tap: Tap, players: Dressed): string | undefined {
  if (tap.type === 'line') return tap.line;
  if (tap.type === 'unit') return tap.unit;
  if (tap.type === 'send') return jerseysOf(tap.spots, players);
  if (tap.type === 'ice') return tap.as ?? jerseysOf(Object.values(tap.onIce).flat(), players);
  return tap.type === 'on' ? jerseysOf([tap.playerId], players) : undefined;
}

function describeOther(tap: Tap, players: Dressed): string {
  const jersey = 'playerId' in tap ? jerseysOf([tap.playerId], players) : '';
  switch (tap.type) {
    case 'sub':
      return `${jersey} for ${jerseysOf([tap.replaces], players)}`;
    case 'sit':
      return `${jersey} ${tap.reason === 'hurt' || tap.reason === 'absent' ? tap.reason : 'sits'}`;
    case 'penalty':
      return `${jersey} ${tap.isMajor ? 'major' : 'penalty'}`;
    case 'release':
      return `${jersey} out of the box`;
    case 'skaters':
      return `${tap.skaters} skaters`;
    case 'lineup':
      return 'lines changed';
    default:
      return `${jersey} ${tap.type}`;
  }
}

/** "F2 and D2 on", "14 for 9" or "17 penalty, PK1 on". */
export function describeTaps(taps: readonly Tap[], players: Dressed): string {
  const sent = taps.flatMap((tap) => sentBy(tap, players) ?? []);
  const others = taps.filter((tap) => sentBy(tap, players) === undefined);
  return [
    ...new Set(others.map((tap) => describeOther(tap, players))),
    ...(sent.length > 0 ? [`${inWords(sent) || 'nobody'} on`] : []),
  ].join(', ');
}

const ENTRY_NAMES: Record<Entry['type'], string> = {
  open: 'opening',
  snapshot: 'upload',
  start: 'start',
  pause: 'pause',
  set: 'clock',
  nudge: 'clock',
  fit: 'clock',
  next: 'next period',
  end: 'end game',
  change: 'change',
  claim: 'takeover',
  format: 'settings',
  missed: 'missed change',
  retime: 'retiming',
  replace: 'replacement',
  remove: 'removal',
  correct: 'shift edit',
  saveShift: 'shift edit',
  deleteShift: 'shift edit',
  discard: 'discard',
  undo: 'undo',
};

/** What Undo will take back, short enough for its button. */
export function describeEntry(entry: Entry, players: Dressed): string {
  if (entry.type === 'change') return describeTaps(entry.taps, players);
  if (entry.type === 'start' && isBackdated(entry)) return ENTRY_NAMES.next;
  if (entry.type === 'replace' && entry.taps.some((tap) => 'isHeld' in tap))
    return 'still in the box';
  if (entry.type === 'claim' && !entry.duties.includes('clock'))
    return doorName(entry.duties.includes('F') ? 'F' : 'D');
  const name = ENTRY_NAMES[entry.type];
  if (entry.type === 'nudge')
    return `${name} ${entry.byMs < 0 ? '−' : '+'}${Math.abs(entry.byMs) / 1000}s`;
  return entry.type === 'set' || entry.type === 'fit'
    ? `${name} ${formatClock(entry.clockMs)}`
    : name;
}
