import {
  benchAt,
  entryToUndo,
  lateTap,
  LINE_KEYS,
  missedChange,
  nextUp,
  parseClock,
  periodLengthField,
  periodLengthMs,
  SKATER_GROUPS,
  skatersSchema,
  undoOf,
  UNIT_KEYS,
  type Action,
  type GameFormat,
  type Replay,
  type Tap,
} from '@hlm/shared';
import { playerOf, type GameScript } from './schema';

export function secondsToMs(word = ''): number {
  if (!/^\d+(\.\d+)?$/.test(word)) throw new Error(`"${word}" is not a number of seconds`);
  return Math.round(Number(word) * 1000);
}

function readingOf(word = ''): number {
  const clockMs = parseClock(word);
  if (clockMs === null) throw new Error(`"${word}" is not a clock reading`);
  return clockMs;
}

function checked<T>(result: { data?: T; error?: { issues: { message: string }[] } }): T {
  if (result.error) throw new Error(result.error.issues[0]?.message);
  return result.data as T;
}

function tapOf(script: GameScript, [verb, first = '', second]: string[]): Tap {
  const playerId = () => playerOf(script, first).playerId;
  switch (verb) {
    case 'line': {
      const line = LINE_KEYS.find((key) => key === first.toUpperCase());
      const unit = UNIT_KEYS.find((key) => key === first.toUpperCase());
      if (line) return { type: 'line', line };
      if (unit) return { type: 'unit', unit };
      throw new Error(`"${first}" is not one of ${[...LINE_KEYS, ...UNIT_KEYS].join(', ')}`);
    }
    case 'sub':
      return { type: 'sub', replaces: playerId(), playerId: playerOf(script, second).playerId };
    case 'on':
      return { type: 'on', ...playerOf(script, first) };
    case 'off':
    case 'back':
    case 'release':
      return { type: verb, playerId: playerId() };
    case 'sit':
      return { type: 'sit', playerId: playerId(), forMs: second ? readingOf(second) : undefined };
    case 'penalty':
      return { type: 'penalty', playerId: playerId(), forMs: readingOf(second) };
    case 'skaters':
      return { type: 'skaters', skaters: checked(skatersSchema.safeParse(Number(first))) };
    default:
      throw new Error('There is no such step');
  }
}

/** A script doesn't tell overtimes from periods, and the totals don't depend on it. */
export const formatOf = (lengthsSec: number[], { rotation }: GameScript): GameFormat => ({
  periodsSec: lengthsSec.slice(0, 3),
  overtimesSec: lengthsSec.slice(3),
  rotation,
});

/** What the bench screen would enter for a step, if anything. */
export function actionOf(
  script: GameScript,
  words: string[],
  { replay, deviceId, at }: { replay: Replay; deviceId: string; at: number },
): Action | undefined {
  const [verb, first] = words;
  const { format, period } = replay.bench;
  switch (verb) {
    case 'start':
    case 'pause':
    case 'next':
    case 'end':
      return { type: verb };
    case 'clock':
    case 'fit': {
      const clockMs = Math.min(readingOf(first), periodLengthMs(format, period));
      return { type: verb === 'fit' ? 'fit' : 'set', clockMs };
    }
    case 'length': {
      const lengthsSec = [...format.periodsSec, ...format.overtimesSec];
      lengthsSec[period - 1] = checked(periodLengthField.safeParse(first));
      return { type: 'format', format: formatOf(lengthsSec, script) };
    }
    case 'earlier':
      return lateTap(replay, deviceId, secondsToMs(first));
    case 'missed': {
      const reading = { period, clockMs: readingOf(first) };
      return missedChange(format, reading, [tapOf(script, words.slice(2))]);
    }
    case 'undo': {
      const entry = entryToUndo(replay, deviceId, at);
      return entry && undoOf(replay, entry);
    }
    case 'roll': {
      const groups = SKATER_GROUPS.filter((group) => !first || group === first.toUpperCase());
      if (groups.length === 0) throw new Error(`"${first}" is not F or D`);
      const bench = benchAt(replay, at);
      return { type: 'change', taps: groups.flatMap((group) => nextUp(bench, group)?.tap ?? []) };
    }
    default:
      return { type: 'change', taps: [tapOf(script, words)] };
  }
}
