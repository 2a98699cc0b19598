import {
  discardsWith,
  dutiesOf,
  entriesOf,
  isInForce,
  partsOf,
  recordingsOf,
  replayAlone,
  type Action,
  type Entry,
  type Game,
  type GameLog,
} from '@hlm/shared';
import { deviceId } from '../account/device';
import { gameNow, logOf } from './gameLog';
import { mustBeFreeToRecord } from './gameMode';
import { mend } from './mends';

const isOwn = (entry: Entry) => entry.deviceId === deviceId();

/** What this device has recorded of a game, and what others have. */
export function partsIn(log: GameLog) {
  const parts = recordingsOf(log).filter(isInForce).flatMap(partsOf);
  return { own: parts.filter(isOwn), others: parts.filter((entry) => !isOwn(entry)) };
}

/** The entries share one moment, by which they are restored together. */
function enterInEach(game: Game, sessionIds: readonly string[], action: Action): void {
  const log = logOf(game.id);
  const at = entriesOf(log).reduce((latest, entry) => Math.max(latest, entry.at), gameNow());
  for (const sessionId of new Set(sessionIds)) {
    const replay = replayAlone(log, sessionId);
    if (replay) mend(game, replay, [action], at);
  }
}

const sessionIdsOf = (all: readonly { sessionId: string }[]) => all.map((each) => each.sessionId);

/** Whatever a colleague recorded stands, even if it has not yet reached this device. */
export const discardOwnPart = (game: Game): void =>
  enterInEach(game, sessionIdsOf(partsIn(logOf(game.id)).own), { type: 'discard', onlyOwn: true });

export const discardRecording = (game: Game, sessionId: string): void =>
  enterInEach(game, [sessionId], { type: 'discard' });

export function discardWholeGame(game: Game): void {
  const sessionIds = sessionIdsOf(recordingsOf(logOf(game.id)).filter(isInForce));
  enterInEach(game, sessionIds, { type: 'discard' });
}

/** Brings back all that one Discard took. */
export function restoreDiscarded(game: Game, discard: Entry): void {
  const log = logOf(game.id);
  const replay = replayAlone(log, discard.sessionId);
  if (!replay) return;
  if (!replay.end && dutiesOf(replay, deviceId()).length > 0) mustBeFreeToRecord(game);
  mend(game, replay, [{ type: 'undo', entryIds: discardsWith(log, discard).map(({ id }) => id) }]);
}
