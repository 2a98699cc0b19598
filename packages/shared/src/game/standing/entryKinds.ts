import { remembered } from '../../remembered';
import { resumed } from '../../resumed';
import type { Entry } from '../../schemas/entry';
import { settingsOf, type GameFormat } from '../../schemas/format';
import type { Tap } from '../../schemas/tap';

const CLOCK_TYPES = new Set(['start', 'pause', 'set', 'nudge', 'fit', 'next', 'end']);
const PREPARATIONS: Tap['type'][] = ['lineup', 'sit', 'back', 'skaters'];

/** A tap or a use of the clock. The rest are mends, and say nothing of who is recording. */
export const isLive = (entry: Entry): boolean =>
  entry.type === 'change' || (CLOCK_TYPES.has(entry.type) && !isBackdated(entry));

interface Outline {
  /** Nearly all entries are changes, so whatever looks for another kind looks among these. */
  besideChanges: Entry[];
  deviceIds: Set<string>;
}

export const outlineOf = remembered(
  resumed((added: readonly Entry[], before: Outline | undefined): Outline => {
    const outline = {
      besideChanges: before?.besideChanges.slice() ?? [],
      deviceIds: new Set(before?.deviceIds),
    };
    for (const entry of added) {
      outline.deviceIds.add(entry.deviceId);
      if (entry.type !== 'change') outline.besideChanges.push(entry);
    }
    return outline;
  }),
);

export const besideChanges = (entries: readonly Entry[]): Entry[] =>
  outlineOf(entries).besideChanges;

/** A use of the clock that was entered afterwards. */
export const isBackdated = (entry: Entry): entry is Entry & { when: number } =>
  entry.type !== 'missed' && 'when' in entry && entry.when !== undefined;

export const momentOf = (entry: Entry): number => (isBackdated(entry) ? entry.when : entry.at);

export function beginsGame(entry: Entry): boolean {
  if (entry.type === 'change') return entry.taps.some(({ type }) => !PREPARATIONS.includes(type));
  return entry.type === 'claim' ? !!entry.rink : entry.type !== 'pause' && isLive(entry);
}

/** A device that taps nothing for this long is no longer following the play. */
export const quietMs = (format: GameFormat): number => 3 * settingsOf(format).shiftSec * 1000;
