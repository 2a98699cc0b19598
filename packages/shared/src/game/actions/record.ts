import { DUTIES, type Action, type Entry } from '../../schemas/entry';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import type { Player } from '../../schemas/player';
import type { Dressed, Tap } from '../../schemas/tap';
import { applyTap } from '../bench/taps';
import { onTheSecond } from '../clock/marks';
import { dutiesOf, isLiveEntry } from '../clock/timeline';
import type { GameLog, SessionLog } from '../log/gameLog';
import { benchAt, clockAt, hasNextPeriod } from '../log/liveBench';
import type { Replay } from '../log/replay';
import type { ClockReading } from '../spans';
import { mustBeSoundAction } from './checks';

/** Who enters something, and the moment that it speaks of. */
export type Signature = Pick<Entry, 'id' | 'userId' | 'deviceId' | 'at'>;

export const dressedOf = (
  players: readonly Pick<Player, 'id' | 'jersey' | 'position'>[],
): Dressed =>
  Object.fromEntries(players.map(({ id, jersey, position }) => [id, { jersey, position }]));

/** A new session's first entry. The session takes its id. */
export const openingEntry = (
  opening: Omit<Extract<Action, { type: 'open' }>, 'type'>,
  signature: Signature,
): Entry => ({ ...signature, ...opening, type: 'open', sessionId: signature.id, serial: 0 });

export const missedChange = (format: GameFormat, reading: ClockReading, taps: Tap[]): Action => ({
  type: 'missed',
  period: reading.period,
  playedMs: onTheSecond(periodLengthMs(format, reading.period) - reading.clockMs),
  taps,
});

function changesNothing(replay: Replay, action: Action, { id, deviceId, at }: Signature): boolean {
  const duties = dutiesOf(replay.timeline, deviceId);
  const { running, clockMs, overrunMs } = clockAt(replay, at);
  switch (action.type) {
    case 'start':
    case 'pause':
      return running === (action.type === 'start');
    case 'set':
      return action.clockMs === clockMs && overrunMs === 0;
    case 'next':
      return !hasNextPeriod(replay.bench);
    case 'change': {
      // A colleague's taps may still be on their way, so the line on show may not be the one on.
      const hasSharedDoor = () =>
        replay.standing.some((e) => e.type === 'claim' && e.duties.length < DUTIES.length);
      if (action.taps.some(({ type }) => type === 'line') && hasSharedDoor()) return false;
      const before = benchAt(replay, at);
      return action.taps.every((tap) => applyTap(before, tap, id, duties) === before);
    }
    default:
      return false;
  }
}

/** A tap follows the device's own. A mend or a claim follows everything that its author has seen. */
function inItsPlace(entry: Entry, { entries }: SessionLog): Entry {
  for (let index = entries.length - 1; index >= 0; index--) {
    const { deviceId, at, serial } = entries[index] as Entry;
    if (deviceId === entry.deviceId || !isLiveEntry(entry))
      return { ...entry, at: Math.max(entry.at, at), serial: serial + 1 };
  }
  return entry;
}

/**
 * The entry to add for an action, or none if it would change nothing and so take an undo step.
 * Throws a `Refusal` if the action can't be so.
 */
export function entryFor(
  log: GameLog,
  sessionId: string,
  action: Action,
  signature: Signature,
): Entry | undefined {
  const session = log.sessions[sessionId];
  if (!session?.replay) return undefined;
  const entry: Entry = { ...action, ...signature, sessionId, serial: 0 };
  if (isLiveEntry(entry) && session.replay.timeline.endedAt !== null) return undefined;
  if (changesNothing(session.replay, action, signature)) return undefined;
  mustBeSoundAction(log, session.replay, action, signature.at);
  return inItsPlace(entry, session);
}
