import {
  changesOf,
  closingAtHorn,
  entryToUndo,
  fitTo,
  lateTap,
  likelyClosing,
  matchingFor,
  missedChange,
  nextPeriodBeganAt,
  otherWay,
  periodLengthField,
  periodLengthMs,
  playedAsOf,
  playedUpTo,
  stillInTheBox,
  undoOf,
  type Action,
  type GameFormat,
  type Replay,
  type SkaterGroup,
} from '@hlm/shared';
import { playerOf, type GameScript } from './schema';
import { tapsOf } from './taps';
import { checked, readingOf, secondsToMs } from './words';

/** A script's first three periods are regulation, and any more are overtimes. */
export function formatOf(lengthsSec: number[], script: GameScript): GameFormat {
  const { rotation, skaters, shiftSec, minorSec, majorSec, misconductSec } = script;
  const settings = { rotation, skaters, shiftSec, minorSec, majorSec, misconductSec };
  return { periodsSec: lengthsSec.slice(0, 3), overtimesSec: lengthsSec.slice(3), ...settings };
}

interface Device {
  replay: Replay;
  deviceId: string;
  doors: readonly SkaterGroup[];
  at: number;
}

/** Counted from 1 in the game's order, or from the end with a minus. */
function changeNumbered(replay: Replay, word = '') {
  const periods = Array.from({ length: replay.bench.period }, (_, index) => index + 1);
  const number = Number(word);
  const change = periods
    .flatMap((period) => changesOf(replay, period))
    .at(number > 0 ? number - 1 : number);
  if (!change || !number) throw new Error(`There is no change "${word}"`);
  return change;
}

/** What the bench screen would enter for a step. */
export function actionsOf(script: GameScript, words: string[], device: Device): Action[] {
  const { replay, deviceId, doors, at } = device;
  const [verb, first] = words;
  const { format, period } = replay.bench;
  const rinkMs = () => Math.max(0, Math.min(readingOf(first), periodLengthMs(format, period)));
  switch (verb) {
    case 'start':
    case 'pause':
      return [{ type: verb }];
    case 'next':
    case 'end': {
      // Where the bench would ask, the period ended early unless the step says "horn".
      const closing =
        first === 'horn' ? closingAtHorn(replay, verb, at) : likelyClosing(replay, verb, at);
      return [closing ?? { type: verb }];
    }
    case 'clock':
      return [{ type: 'set', clockMs: rinkMs() }];
    case 'fit':
      return [fitTo(replay, rinkMs(), at)];
    case 'rink':
      return [matchingFor(replay, rinkMs(), at)];
    case 'otherwise': {
      const latest = replay.told
        .filter(({ type }) => ['set', 'fit', 'next', 'end'].includes(type))
        .at(-1);
      return latest ? otherWay(replay, latest) : [];
    }
    case 'began':
      return nextPeriodBeganAt(replay, changeNumbered(replay, first));
    case 'length': {
      const lengthsSec = [...format.periodsSec, ...format.overtimesSec];
      lengthsSec[period - 1] = checked(periodLengthField.safeParse(first));
      return [{ type: 'format', format: formatOf(lengthsSec, script) }];
    }
    case 'earlier':
      return lateTap(replay, deviceId, secondsToMs(first));
    case 'missed': {
      const time = { period, clockMs: readingOf(first) };
      const taps = tapsOf(script, words.slice(2), playedUpTo(replay, time, at), doors);
      return taps.length > 0 ? [missedChange(replay, time, taps, at)] : [];
    }
    case 'still':
      return stillInTheBox(replay, playedAsOf(replay, at).bench, playerOf(script, first).playerId);
    case 'undo': {
      const entry = entryToUndo(replay, deviceId, at);
      return entry ? undoOf(replay, entry) : [];
    }
    default: {
      const taps = tapsOf(script, words, playedAsOf(replay, at), doors);
      return taps.length > 0 ? [{ type: 'change', taps }] : [];
    }
  }
}
