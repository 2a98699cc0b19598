import type { Entry } from '../../schemas/entry';
import type { GameFormat } from '../../schemas/format';
import type { Holders } from './duties';
import { beginsGame, besideChanges, isBackdated, momentOf } from './entryKinds';
import { inLogOrder, type GameLog } from './gameLog';
import { overlapsOf, type Overlaps } from './overlaps';
import type { Opening } from './plainShifts';
import { earlyClaims, type Recording } from './recordings';

/** What counts of a game's log. */
export interface Standing extends Overlaps {
  log: GameLog;
  /** The counted one first. The game opens as that one does. */
  recordings: readonly Recording[];
  sessionId: string;
  opening: Opening;
  hasBegun: boolean;
  /** The latest settings. A period's length holds from its beginning, whenever it was put right. */
  format: GameFormat;
  /** In the order that they were made. */
  entries: Entry[];
  /** Those that tell the game, in the order of the moments that they speak of. */
  told: Entry[];
  /** Devices that have discarded their part of a game that others recorded too. */
  leavers: string[];
}

/** A leaver's changes go, but their clock stays, since the others' changes are placed by it. */
function leaversOf(entries: readonly Entry[]): string[] {
  const discards = besideChanges(entries).filter(
    (entry) => entry.type === 'discard' && entry.onlyOwn,
  );
  const hasCarriedOn = ({ deviceId, at }: Entry) =>
    entries.some((entry) => entry.deviceId === deviceId && entry.at > at && beginsGame(entry));
  return discards.filter((discard) => !hasCarriedOn(discard)).map(({ deviceId }) => deviceId);
}

export const inOrderTold = (entries: Entry[]): Entry[] =>
  besideChanges(entries).some(isBackdated)
    ? [...entries].sort((a, b) => momentOf(a) - momentOf(b))
    : entries;

export function standingOf(
  log: GameLog,
  recordings: readonly [Recording, ...Recording[]],
): Standing {
  const [{ sessionId, opening, hasBegun, entries: own }, ...others] = recordings;
  const more = [...others.flatMap(({ entries }) => entries), ...earlyClaims(log)];
  const entries = more.length > 0 ? [...new Set([...own, ...more])].sort(inLogOrder) : own;
  const leavers = leaversOf(entries);
  const isLeft = ({ type, deviceId }: Entry) => type === 'change' && leavers.includes(deviceId);
  const kept = leavers.length > 0 ? entries.filter((entry) => !isLeft(entry)) : entries;
  const { holders, overruled } = overlapsOf(kept, opening);
  const stayers = Object.entries(holders).filter(([, { deviceId }]) => !leavers.includes(deviceId));
  return {
    log,
    recordings,
    sessionId,
    opening,
    hasBegun,
    entries,
    leavers,
    overruled,
    format:
      besideChanges(entries)
        .filter((entry) => entry.type === 'format')
        .at(-1)?.format ?? opening.format,
    told: inOrderTold(kept),
    holders: Object.fromEntries(stayers) as Holders,
  };
}
