import type { Entry } from '../../schemas/entry';
import { periodLengthMs } from '../../schemas/format';
import type { PlayedShift } from '../bench/benchState';
import type { Replay } from '../bench/replay';
import { marksOf, onTheSecond, type Mark } from '../clock/marks';
import type { PlayedGame } from '../corrections/playedGame';
import type { ClockReading } from '../spans';
import { changesOf, type Change } from './changes';
import { likelyMistakes, type LikelyMistake } from './likelyMistakes';

/** One line of a period's list. */
export type PeriodEvent = ClockReading & { key: string } & (
    | { kind: 'change'; change: Change; mistake?: LikelyMistake }
    | { kind: 'clock'; entry: Entry; canRemove: boolean }
    | { kind: 'mistake'; mistake: LikelyMistake }
  );
export type ChangeEvent = Extract<PeriodEvent, { kind: 'change' }>;
export type ClockEvent = Extract<PeriodEvent, { kind: 'clock' }>;

const CLOCK_SETTINGS: Entry['type'][] = ['set', 'fit', 'nudge'];

function clockEvent({ format, bench }: Replay, { entry, period, playedMs }: Mark): ClockEvent[] {
  const isSetting = CLOCK_SETTINGS.includes(entry.type);
  if (!isSetting && entry.type !== 'next' && entry.type !== 'end') return [];
  const clockMs = periodLengthMs(format, period) - onTheSecond(playedMs);
  // Taking back an earlier period's end would run two played periods together.
  const canRemove = isSetting || period === bench.period - 1;
  const shownMs = isSetting ? clockMs : Math.max(0, clockMs);
  return [{ kind: 'clock', key: entry.id, period, clockMs: shownMs, entry, canRemove }];
}

function enteredEvents(replay: Replay, period: number): PeriodEvent[] {
  const changes = new Map(
    changesOf(replay, period)
      .filter(({ taps }) => taps.some(({ type }) => type !== 'lineup'))
      .map((change) => [change.moves[0].mark.entry.id, change]),
  );
  // A period's first mark is the end of the one before.
  return marksOf(replay.marks, period)
    .slice(1)
    .flatMap((mark): PeriodEvent[] => {
      const change = changes.get(mark.entry.id);
      if (!change) return clockEvent(replay, mark);
      return [{ kind: 'change', key: mark.entry.id, period, clockMs: change.clockMs, change }];
    });
}

/** One device's changes in the whole game, the latest first. */
export const ownChangeEvents = (replay: Replay, deviceId: string): ChangeEvent[] =>
  Array.from({ length: replay.bench.period }, (_, index) => enteredEvents(replay, index + 1))
    .flat()
    .filter((event) => event.kind === 'change')
    .filter(({ change }) => change.moves[0].mark.entry.deviceId === deviceId)
    .sort((a, b) => b.change.at - a.change.at);

function beginsWith({ change, clockMs }: ChangeEvent, mistake: LikelyMistake): boolean {
  if (clockMs !== mistake.startClockMs || mistake.kind === 'unrecorded') return false;
  if (mistake.kind === 'headCount') return true;
  return mistake.shifts.some(({ playerId }) => change.incoming.includes(playerId));
}

/** A period's changes, clock settings and likely mistakes, the latest first. */
export function periodEvents(game: PlayedGame, period: number): PeriodEvent[] {
  const events = enteredEvents(game.replay, period);
  likelyMistakes(game).forEach((mistake, index) => {
    if (mistake.period !== period) return;
    const cause = events.find(
      (event) => event.kind === 'change' && !event.mistake && beginsWith(event, mistake),
    );
    const clockMs = mistake.startClockMs;
    if (cause?.kind === 'change') cause.mistake = mistake;
    else events.push({ kind: 'mistake', key: `mistake ${index}`, period, clockMs, mistake });
  });
  return events.reverse().sort((a, b) => a.clockMs - b.clockMs);
}

/** The change that began a shift, or for one that began with the period, the change that ended it. */
export function changeOfShift(events: readonly PeriodEvent[], shift: PlayedShift) {
  const changes = events.filter((event) => event.kind === 'change');
  const at = (clockMs: number, side: 'incoming' | 'outgoing') =>
    changes.find(({ change }) =>
      change.moves.some((move) => move.clockMs === clockMs && move[side].includes(shift.playerId)),
    );
  return at(shift.startClockMs, 'incoming') ?? at(shift.endClockMs, 'outgoing');
}

/** Where a missed change most likely belongs: halfway through a long shift, or where a stretch begins. */
export const momentToMend = (mistake: LikelyMistake): ClockReading => ({
  period: mistake.period,
  clockMs:
    mistake.kind === 'longShift'
      ? onTheSecond((mistake.startClockMs + mistake.endClockMs) / 2)
      : mistake.startClockMs,
});
