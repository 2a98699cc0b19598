import type { Action } from '../../schemas/entry';
import { settingsOf, type GameFormat } from '../../schemas/format';
import type { Tap } from '../../schemas/tap';
import { runningPenalties, strengthOf } from '../bench/availability';
import type { BenchState, Penalty } from '../bench/benchState';
import { SKATER_GROUPS, skatersOnIce } from '../bench/ice';
import { openGroup } from '../bench/passTime';
import type { Replay } from '../bench/replay';
import { applyTap } from '../bench/taps';
import type { IceSpot } from './choices';

export const PENALTY_KINDS = ['minor', 'double', 'major', 'misconduct'] as const;
export type PenaltyKind = (typeof PENALTY_KINDS)[number];

export function penaltyLengthMs(format: GameFormat, kind: PenaltyKind): number {
  const { minorSec, majorSec, misconductSec } = settingsOf(format);
  const lengths = {
    minor: minorSec,
    double: 2 * minorSec,
    major: majorSec,
    misconduct: misconductSec,
  };
  return 1000 * lengths[kind];
}

/**
 * `playerId` is whoever serves it, which for a goalie's or the bench's penalty is a skater. A
 * double minor is two minors, and a misconduct leaves the strength alone.
 */
export function penaltyTaps(playerId: string, kind: PenaltyKind, forMs: number): Tap[] {
  if (kind === 'misconduct') return [{ type: 'sit', playerId, forMs }];
  const count = kind === 'double' ? 2 : 1;
  const tap: Tap = { type: 'penalty', playerId, forMs: forMs / count, isMajor: kind === 'major' };
  return Array<Tap>(count).fill(tap);
}

/** A goal against ends the running minor with the least time left, and never a major. */
export const penaltyEndedByGoal = ({ penalties }: BenchState): Penalty | undefined =>
  runningPenalties(penalties)
    .filter(({ isMajor }) => !isMajor)
    .sort((a, b) => a.remainingMs - b.remainingMs)[0];

/** The penalty that an open spot stands for. Forwards' spots are taken first. */
export function penaltyAt({ onIce, penalties }: BenchState, place: IceSpot): Penalty | undefined {
  const open = SKATER_GROUPS.flatMap((group) =>
    onIce[group].flatMap((playerId, spot) => (playerId ? [] : { group, spot })).reverse(),
  );
  const index = open.findIndex(({ group, spot }) => group === place.group && spot === place.spot);
  return runningPenalties(penalties)[index];
}

/** For a penalty that has just run out on the phone: the player never left the box. */
export function stillInTheBox({ marks }: Replay, bench: BenchState, playerId: string): Action[] {
  const { entryId } = bench.served.filter((each) => each.playerId === playerId).at(-1) ?? {};
  const taps = marks.find(({ entry, taps }) => entry.id === entryId && taps)?.taps ?? [];
  const last = taps
    .map((tap) => tap.type === 'penalty' && tap.playerId === playerId)
    .lastIndexOf(true);
  const held = taps.map((tap, index) => (index === last ? { ...tap, isHeld: true } : tap));
  return entryId && last >= 0 ? [{ type: 'replace', entryId, taps: held }] : [];
}

/** The player leaves the box now, for the open spot if there is one. */
export function backOnTaps(bench: BenchState, playerId: string): Tap[] {
  const release: Tap = { type: 'release', playerId };
  const after = applyTap(bench, release, '');
  const isFree =
    !after.sitting[playerId] && !after.penalties.some((each) => each.playerId === playerId);
  const stepsOn = isFree && skatersOnIce(after.onIce).length < strengthOf(after);
  return stepsOn ? [release, { type: 'on', playerId, group: openGroup(after) }] : [release];
}
