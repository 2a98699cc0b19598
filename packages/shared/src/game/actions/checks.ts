import { LIMITS } from '../../limits';
import { mustFit, Refusal } from '../../refusal';
import type { Action } from '../../schemas/entry';
import { periodLengthMs, type GameFormat } from '../../schemas/format';
import { onTheSecond } from '../clock/marks';
import type { GameLog } from '../log/gameLog';
import { benchAt } from '../log/liveBench';
import type { Replay } from '../log/replay';
import { playedGameOf } from '../played/playedGame';
import { mustBeSoundShifts } from '../shiftRules';
import type { ClockReading } from '../spans';
import { formatClock } from '../text/clockText';
import { periodName } from '../text/periodNames';

function mustBeOnTheClock(format: GameFormat, { period, clockMs }: ClockReading): void {
  const lengthMs = periodLengthMs(format, period);
  if (lengthMs === 0) throw new Refusal(422, `This game has no period ${period}`, 'period');
  if (clockMs > lengthMs) {
    const message = `The ${periodName(format, period)} is ${formatClock(lengthMs)} long`;
    throw new Refusal(422, message, 'clockMs');
  }
}

/** Throws unless the session's taps have reached the reading. */
export function mustHaveBeenTapped(replay: Replay, reading: ClockReading, now: number): void {
  const { format, marks } = replay.timeline;
  mustBeOnTheClock(format, reading);
  const bench = benchAt(replay, now);
  const timesMs = marks.filter((mark) => mark.period === reading.period).map((m) => m.playedMs);
  const endMs = reading.period === bench.period ? bench.playedMs : timesMs.at(-1);
  const playedMs = onTheSecond(periodLengthMs(format, reading.period) - reading.clockMs);
  if (reading.period > bench.period || playedMs > (endMs ?? Infinity))
    throw new Refusal(422, 'The game didn’t get that far', 'clockMs');
  if (playedMs < (timesMs[0] ?? Infinity))
    throw new Refusal(
      422,
      'That stretch has shifts but no changes. Correct the shifts.',
      'clockMs',
    );
}

function mustBeSoundCorrection(
  log: GameLog,
  replay: Replay,
  { shift }: Extract<Action, { type: 'saveShift' }>,
  now: number,
): void {
  const { shifts = [], periods = [] } = playedGameOf(log, replay.sessionId, now) ?? {};
  const { format } = replay.timeline;
  const others = shifts.filter(
    ({ id, playerId }) => id !== shift.id && playerId === shift.playerId,
  );
  mustBeSoundShifts([...others, { ...shift, sessionId: replay.sessionId }], format);
  const played = periods.find(({ period }) => period === shift.period);
  if (!played || played.endClockMs === played.startClockMs)
    throw new Refusal(422, `The ${periodName(format, shift.period)} was never played`, 'period');
}

/** Throws the `Refusal` to show if what a coach entered can't be so. Any stored entry is readable. */
export function mustBeSoundAction(log: GameLog, replay: Replay, action: Action, now: number): void {
  const { format } = replay.timeline;
  const { period } = replay.bench;
  mustFit(replay.standing.length + 1, LIMITS.entriesPerSession, 'taps in a game');
  switch (action.type) {
    case 'set':
    case 'fit':
      return mustBeOnTheClock(format, { period, clockMs: action.clockMs });
    case 'claim':
      if (!action.rink) return;
      if (action.rink.period < period)
        throw new Refusal(422, 'The recording is already past that period', 'period');
      return mustBeOnTheClock(format, action.rink);
    case 'format':
      if (periodLengthMs(action.format, period) === 0)
        throw new Refusal(409, 'A period that has begun can’t be removed', 'format');
      return;
    case 'missed': {
      const clockMs = periodLengthMs(format, action.period) - action.playedMs;
      return mustHaveBeenTapped(replay, { period: action.period, clockMs }, now);
    }
    case 'saveShift':
      return mustBeSoundCorrection(log, replay, action, now);
  }
}
