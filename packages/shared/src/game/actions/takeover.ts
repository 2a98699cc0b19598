import { DUTIES, type Action, type ActionOf } from '../../schemas/entry';
import { replayAlone, replayOf, type Replay } from '../bench/replay';
import { gapsOf, playedAsOf } from '../corrections/playedGame';
import { lengthOf, sum } from '../spans';
import { withEntries } from '../standing/gameLog';
import { entriesFor, type Signature } from './record';

/** This device records everything. With no `rink`, the bench carries on as it is shown. */
export const takeover = (rink?: ActionOf<'claim'>['rink']): Action => ({
  type: 'claim',
  duties: [...DUTIES],
  ...(rink && { rink }),
});

/** What a takeover does to the clock time recorded so far. It throws what entering it would. */
export function takeoverEffect(replay: Replay, claim: Action, signature: Signature) {
  const log = withEntries(replay.log, entriesFor(replay, [claim], signature));
  const after = replayOf(log, replay.sessionId) ?? replayAlone(log, replay.sessionId) ?? replay;
  const unrecordedMs = (of: Replay) => sum(gapsOf(playedAsOf(of, signature.at)).map(lengthOf));
  return {
    removedMs: Math.max(0, replay.bench.gameMs - after.bench.gameMs),
    unrecordedMs: Math.max(0, unrecordedMs(after) - unrecordedMs(replay)),
  };
}
