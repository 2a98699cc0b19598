import { mustFitInGame } from '../../logSize';
import type { Action, ActionOf, Entry } from '../../schemas/entry';
import type { Player } from '../../schemas/player';
import type { Dressed } from '../../schemas/tap';
import { hasNextPeriod } from '../advice/benchFigures';
import { benchAt, replayAlone, type Replay } from '../bench/replay';
import { applyTap } from '../bench/taps';
import { clockAt } from '../clock/timeline';
import { isLive, outlineOf } from '../standing/entryKinds';
import { entriesOf, withEntries, type GameLog } from '../standing/gameLog';
import { mustBeSoundAction } from './checks';

/** Who enters something, and the moment that it speaks of. */
export type Signature = Pick<Entry, 'userId' | 'deviceId' | 'at'> & { newId: () => string };

export const dressedOf = (
  players: readonly Pick<Player, 'id' | 'jersey' | 'position'>[],
): Dressed =>
  Object.fromEntries(players.map(({ id, jersey, position }) => [id, { jersey, position }]));

/** A new session's first entry. The session takes its id. */
export function openingEntry(
  opening: Omit<ActionOf<'open'>, 'type'>,
  { newId, ...author }: Signature,
) {
  const id = newId();
  return { ...author, ...opening, type: 'open', id, sessionId: id, serial: 0 } satisfies Entry;
}

/** A game that has not begun, as it would open. Nothing is stored until something is entered. */
export const draftReplay = (log: GameLog, opening: Entry): Replay =>
  replayAlone(withEntries(log, [opening]), opening.sessionId) as Replay;

function changesNothing(replay: Replay, action: Action, { deviceId, at }: Signature): boolean {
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
      // A colleague's taps may still be on their way, so the players on show may not be those on.
      const isShared = () => [...outlineOf(replay.entries).deviceIds].some((id) => id !== deviceId);
      const before = benchAt(replay, at);
      const isIdle = action.taps.every((tap) => applyTap(before, tap, '') === before);
      return isIdle && !(action.taps.some(({ type }) => type === 'ice') && isShared());
    }
    default:
      return false;
  }
}

/** A tap follows the device's own. A mend or a claim follows everything that its author has seen. */
function placeFor({ log }: Replay, entry: Entry): Pick<Entry, 'at' | 'serial'> {
  let { at, serial } = entry;
  for (const { entries } of Object.values(log.sessions)) {
    let index = entries.length - 1;
    while (isLive(entry) && index >= 0 && entries[index]?.deviceId !== entry.deviceId) index--;
    at = Math.max(at, entries[index]?.at ?? at);
    serial = Math.max(serial, (entries[index]?.serial ?? -1) + 1);
  }
  return { at, serial };
}

/**
 * The entries for one thing that a coach does, which one Undo takes back. There are none if it would
 * change nothing. Throws a `Refusal` if it can't be so.
 */
export function entriesFor(
  replay: Replay,
  actions: readonly Action[],
  signature: Signature,
): Entry[] {
  const { newId, ...author } = signature;
  const own = replay.recordings.find(({ opening }) => opening.deviceId === author.deviceId);
  const sessionId = (own?.opening.upload ? undefined : own?.sessionId) ?? replay.sessionId;
  const entries = actions.map((action): Entry => ({
    ...action,
    ...author,
    id: newId(),
    sessionId,
    serial: 0,
  }));
  const [first] = entries;
  if (!first || (isLive(first) && (replay.end || changesNothing(replay, first, signature))))
    return [];
  for (const action of actions) mustBeSoundAction(replay, action);
  const { at, serial } = placeFor(replay, first);
  const placed = entries.map((entry, index) => {
    return { ...entry, at, serial: serial + index, ...(index > 0 && { partOf: first.id }) };
  });
  mustFitInGame(entriesOf(replay.log).concat(placed));
  return placed;
}
