import {
  arrivalTaps,
  backOnTaps,
  isUnit,
  nextUp,
  PENALTY_KINDS,
  penaltyEndedByGoal,
  penaltyLengthMs,
  penaltyTaps,
  playersIn,
  sendLine,
  sendUnit,
  SKATER_GROUPS,
  skatersSchema,
  tapsIntoNet,
  tapsToPutOn,
  type BenchState,
  type PenaltyKind,
  type PlayedGame,
  type SkaterGroup,
  type Tap,
} from '@hlm/shared';
import { playerOf, type GameScript } from './schema';
import { checked, lineOf, readingOf } from './words';

/** A length says its kind: two minors' is a double minor, and any other over 2:00 is a major. */
function penaltyOf({ format }: BenchState, word?: string): [PenaltyKind, number] {
  const named = PENALTY_KINDS.find((kind) => kind === word);
  if (named) return [named, penaltyLengthMs(format, named)];
  const forMs = readingOf(word);
  const kind = (['double', 'major'] as const).find(
    (each) => penaltyLengthMs(format, each) === forMs,
  );
  return [kind ?? (forMs > 120_000 ? 'major' : 'minor'), forMs];
}

/** The taps that the bench makes for a step. */
export function tapsOf(
  script: GameScript,
  [verb, first = '', second, third]: string[],
  game: PlayedGame,
  doors: readonly SkaterGroup[],
): Tap[] {
  const { bench } = game;
  const playerId = (word = first) => playerOf(script, word).playerId;
  switch (verb) {
    case 'line': {
      const key = lineOf(first);
      return (isUnit(key) ? sendUnit(game, key) : sendLine(game, key)).taps;
    }
    case 'roll': {
      const groups = SKATER_GROUPS.filter((group) => !first || group === first.toUpperCase());
      if (groups.length === 0) throw new Error(`"${first}" is not F or D`);
      return nextUp(game, groups, doors).taps;
    }
    case 'sub':
      return [{ type: 'sub', replaces: playerId(), playerId: playerId(second ?? '') }];
    case 'on':
      return [{ type: 'on', ...playerOf(script, first) }];
    case 'off':
    case 'release':
      return [{ type: verb, playerId: playerId() }];
    case 'back':
      return arrivalTaps(bench, playerId());
    case 'sit':
      return [{ type: 'sit', playerId: playerId(), forMs: second ? readingOf(second) : undefined }];
    case 'hurt':
      return [{ type: 'sit', playerId: playerId(), reason: 'hurt' }];
    case 'pull':
      return tapsToPutOn(bench, { group: 'G', playerId: playersIn(bench.onIce.G)[0] }, playerId());
    case 'net':
      return tapsIntoNet(bench, playerId());
    case 'penalty': {
      const [kind, forMs] = penaltyOf(bench, second);
      const staysInNet = bench.onIce.G.includes(playerId()) && kind !== 'misconduct';
      const standIn = staysInNet ? playersIn(bench.onIce.F).at(-1) : undefined;
      return penaltyTaps(third ? playerId(third) : (standIn ?? playerId()), kind, forMs);
    }
    case 'goal': {
      const ended = penaltyEndedByGoal(bench);
      return ended ? [{ type: 'release', playerId: ended.playerId }] : [];
    }
    case 'return':
      return backOnTaps(bench, playerId());
    case 'skaters':
      return [{ type: 'skaters', skaters: checked(skatersSchema.safeParse(Number(first))) }];
    default:
      throw new Error('There is no such step');
  }
}
