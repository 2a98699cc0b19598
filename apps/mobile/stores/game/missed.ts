import {
  goaliesInLines,
  groupOnIce,
  jerseysOf,
  missedChange,
  penaltyLengthMs,
  penaltyTaps,
  playedUpTo,
  playersIn,
  tapsIntoNet,
  tapsToPutOn,
  type BenchState,
  type ChangeTime,
  type PenaltyKind,
  type PlayedGame,
  type SkaterGroup,
  type Tap,
} from '@hlm/shared';
import { gameNow } from './gameLog';
import { mend, withPlayersNamed, type ShownGame } from './mends';

/** What a coach has chosen so far of something that nobody tapped. */
export type Missed =
  | { kind: 'change'; sent: Partial<Record<SkaterGroup | 'unit', Tap | null>> }
  | { kind: 'penalty'; playerId?: string; penalty: PenaltyKind }
  | { kind: 'goalie'; playerId?: string };

/** A goalie goes in net, and a skater goes on for the one who is there. */
function goalieTaps(bench: BenchState, playerId: string): Tap[] {
  const [inNet] = playersIn(bench.onIce.G);
  if (groupOnIce(bench.onIce, playerId))
    throw new Error(`${jerseysOf([playerId], bench.lineup.players)} was already on then`);
  if (goaliesInLines(bench).includes(playerId)) return tapsIntoNet(bench, playerId);
  if (!inNet) throw new Error('The net was already empty then');
  return tapsToPutOn(bench, { group: 'G', playerId: inNet }, playerId);
}

function tapsOf(missed: Missed, then: PlayedGame): Tap[] {
  if (missed.kind === 'change')
    return Object.values(missed.sent).flatMap((tap) => (tap ? withPlayersNamed(then, tap) : []));
  if (!missed.playerId) return [];
  return missed.kind === 'goalie'
    ? goalieTaps(then.bench, missed.playerId)
    : penaltyTaps(missed.playerId, missed.penalty, penaltyLengthMs(then.format, missed.penalty));
}

export function addMissed({ game, played }: ShownGame, time: ChangeTime, missed: Missed): void {
  const [{ replay }, now] = [played, gameNow()];
  const taps = tapsOf(missed, playedUpTo(replay, time, now));
  if (taps.length === 0)
    throw new Error(`Choose who ${missed.kind === 'penalty' ? 'sat in the box' : 'went on'}`);
  mend(game, replay, [missedChange(replay, time, taps, now)]);
}
